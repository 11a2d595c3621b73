import type { NodeSqlite } from './node-sqlite';

export const DISK_FULL_MESSAGE = 'database or disk is full';

/** Fails each commit while `isDiskFull`, as SQLite does when it cannot extend the WAL file. */
export function failDatabaseWrites(sqlite: NodeSqlite, isDiskFull: () => boolean = () => true): void {
  sqlite.onStatement = (sql) => {
    if (sql === 'commit' && isDiskFull()) {
      throw new Error(DISK_FULL_MESSAGE);
    }
  };
}
