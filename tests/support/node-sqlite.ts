import { rm } from 'node:fs/promises';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { DeleteDatabase, OpenDatabase, SqliteValue } from '../../app/src/adapters/sqlite';

export interface NodeSqlite {
  openDatabase: OpenDatabase;
  deleteDatabase: DeleteDatabase;
  /** Closes every connection without a commit. Their statements never settle, as in a killed process. */
  killConnections: () => void;
  /** Runs before each statement. It can count the statement, or throw to fail it. */
  onStatement: (sql: string, parameters: readonly SqliteValue[]) => void;
}

/** Real SQLite files in `directory`. Each statement runs in a later task, as expo-sqlite's do. */
export function createNodeSqlite(directory: string): NodeSqlite {
  const connections = new Set<DatabaseSync>();
  const killedConnections = new WeakSet<DatabaseSync>();

  const sqlite: NodeSqlite = {
    onStatement: () => undefined,
    openDatabase(name) {
      const connection = new DatabaseSync(path.join(directory, name));
      connections.add(connection);
      return Promise.resolve({
        async runStatement<Row>(sql: string, parameters: readonly SqliteValue[]) {
          await waitForImmediate();
          if (killedConnections.has(connection)) {
            return new Promise<never>(() => undefined);
          }
          sqlite.onStatement(sql, parameters);
          return connection.prepare(sql).all(...parameters) as Row[];
        },
        close() {
          if (connections.delete(connection)) {
            connection.close();
          }
          return Promise.resolve();
        },
      });
    },
    async deleteDatabase(name) {
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(path.join(directory, name + suffix), { force: true });
      }
    },
    killConnections() {
      for (const connection of connections) {
        killedConnections.add(connection);
        connection.close();
      }
      connections.clear();
    },
  };
  return sqlite;
}
