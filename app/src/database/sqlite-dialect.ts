import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqliteConnection, SqliteValue } from '../adapters/sqlite';

/** Returns a Kysely dialect over one asynchronous connection. Kysely serializes its queries and transactions. */
export function createSqliteDialect(sqlite: SqliteConnection): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: await sqlite.runStatement<Row>(sql, parameters as SqliteValue[]),
    }),
    streamQuery() {
      throw new Error('streamQuery is not supported by SqliteConnection');
    },
  };

  async function runCommand(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createDriver: () => ({
      init: () => Promise.resolve(),
      acquireConnection: () => Promise.resolve(connection),
      releaseConnection: () => Promise.resolve(),
      beginTransaction: () => runCommand('begin immediate'),
      commitTransaction: () => runCommand('commit'),
      // After a full disk SQLite has already rolled back, and this failure would hide the original error.
      rollbackTransaction: () => runCommand('rollback').catch(() => undefined),
      destroy: () => sqlite.close(),
    }),
  };
}
