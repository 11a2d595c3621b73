import type { TestAdapters } from './create-test-adapters';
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

/** Runs `action` on a full disk, lets a minute pass with free space, and removes the logged write errors. */
export async function runOnFullDisk(adapters: TestAdapters, action: () => Promise<void>): Promise<void> {
  let isDiskFull = true;
  failDatabaseWrites(adapters.sqlite, () => isDiskFull);
  await action();
  isDiskFull = false;
  await adapters.clock.advanceTime(60_000);
  const messages = new Set(adapters.loggedErrors.splice(0).map(String));
  expect([...messages]).toEqual([expect.stringContaining(DISK_FULL_MESSAGE)]);
}
