import { rm } from 'node:fs/promises';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { DeleteDatabase, OpenDatabase, SqliteValue } from '../../app/src/adapters/sqlite';
import { createTestProcess, type TestProcess } from './test-process';

export interface NodeSqlite {
  openDatabase: OpenDatabase;
  deleteDatabase: DeleteDatabase;
  /** Runs before each statement. It can count the statement, or throw to fail it. */
  onStatement: (sql: string, parameters: readonly SqliteValue[]) => void;
}

/**
 * Real SQLite files in `directory`. Each statement runs in a later task, as expo-sqlite's do. Killing `testProcess`
 * closes every connection without a commit.
 */
export function createNodeSqlite(directory: string, testProcess: TestProcess = createTestProcess()): NodeSqlite {
  const connections = new Set<DatabaseSync>();

  function closeConnection(connection: DatabaseSync): void {
    if (connections.delete(connection)) {
      connection.close();
    }
  }

  testProcess.signal.addEventListener('abort', () => connections.forEach(closeConnection));

  const sqlite: NodeSqlite = {
    onStatement: () => undefined,
    openDatabase(name) {
      const connection = new DatabaseSync(path.join(directory, name));
      connections.add(connection);
      return Promise.resolve({
        runStatement: <Row>(sql: string, parameters: readonly SqliteValue[]) =>
          testProcess.runOperation(async () => {
            await waitForImmediate();
            sqlite.onStatement(sql, parameters);
            return connection.prepare(sql).all(...parameters) as Row[];
          }),
        close: () => Promise.resolve(closeConnection(connection)),
      });
    },
    async deleteDatabase(name) {
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(path.join(directory, name + suffix), { force: true });
      }
    },
  };
  return sqlite;
}
