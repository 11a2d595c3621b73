import type { DeleteDatabase, OpenDatabase, SqliteValue } from '../../app/src/adapters/sqlite';

/** SQLite in a worker, stored in the origin's private file system. Only one tab can open it. */
export function createBrowserSqlite(): { openDatabase: OpenDatabase; deleteDatabase: DeleteDatabase } {
  const worker = new Worker('/sqlite-worker.js', { type: 'module' });

  /** A `sql` of `null` deletes the database. */
  function sendRequest<Row>(name: string, sql: string | null, parameters: readonly SqliteValue[] = []): Promise<Row[]> {
    const { port1, port2 } = new MessageChannel();
    worker.postMessage({ name, sql, parameters }, [port2]);
    return new Promise((resolve, reject) => {
      port1.onmessage = ({ data }: MessageEvent<{ rows: Row[] } | { errorMessage: string }>) => {
        port1.close();
        if ('rows' in data) {
          resolve(data.rows);
        } else {
          reject(new Error(data.errorMessage));
        }
      };
    });
  }

  return {
    openDatabase: (name) =>
      Promise.resolve({
        // A file has one connection here, which the reader shares with the writer, so it cannot be made read-only.
        runStatement: (sql, parameters) =>
          sql.startsWith('pragma query_only') ? Promise.resolve([]) : sendRequest(name, sql, parameters),
        close: () => Promise.resolve(),
      }),
    async deleteDatabase(name) {
      await sendRequest(name, null);
    },
  };
}
