import { Kysely, sql, type Transaction } from 'kysely';
import type { OpenDatabase } from '../adapters/sqlite';
import { AbortError } from '../utilities/abort-error';
import { createEventEmitter, type EventSource } from '../utilities/event-emitter';
import { type Migration, runMigrations } from './run-migrations';
import { createSqliteDialect } from './sqlite-dialect';

/** `busy_timeout` is in milliseconds, and a negative `cache_size` is in KiB. */
const SHARED_PRAGMAS = ['busy_timeout = 5000', 'cache_size = -16000', 'temp_store = memory'];
/** `wal_autocheckpoint` is in pages. */
const WRITER_PRAGMAS = ['journal_mode = wal', 'synchronous = normal', 'wal_autocheckpoint = 8000', 'foreign_keys = on'];
const READER_PRAGMAS = ['query_only = on'];

/** What a write changed. Screens query again when a topic that they read changes. */
export type ChangeTopic = 'library' | 'userData' | 'playlists' | 'downloads';

export interface Database<Schema> {
  /** A read-only connection, which a running write never blocks. */
  reader: Kysely<Schema>;
  /** Runs `work` in a transaction, after all earlier ones, and emits `topics` when it has committed. */
  runTransaction: <Result>(
    topics: ChangeTopic[],
    work: (transaction: Transaction<Schema>) => Promise<Result>,
  ) => Promise<Result>;
  changes: EventSource<ChangeTopic>;
  /** Waits for the queries already started. Later queries reject with `AbortError`. */
  close: () => Promise<void>;
}

export async function connectDatabase<Schema>(
  openDatabase: OpenDatabase,
  name: string,
  migrations: Migration[],
): Promise<Database<Schema>> {
  const changes = createEventEmitter<ChangeTopic>();
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) {
      throw new AbortError();
    }
  }

  async function openConnection(pragmas: string[]): Promise<Kysely<Schema>> {
    const connection = new Kysely<Schema>({ dialect: createSqliteDialect(await openDatabase(name)) });
    for (const pragma of [...SHARED_PRAGMAS, ...pragmas]) {
      await sql.raw(`pragma ${pragma}`).execute(connection);
    }
    return connection;
  }

  const writer = await openConnection(WRITER_PRAGMAS);
  await runMigrations(writer, migrations);
  const reader = await openConnection(READER_PRAGMAS);

  return {
    reader: reader.withPlugin({
      transformQuery({ node }) {
        assertOpen();
        return node;
      },
      transformResult: ({ result }) => Promise.resolve(result),
    }),
    changes,
    async runTransaction(topics, work) {
      assertOpen();
      const result = await writer.transaction().execute(work);
      topics.forEach(changes.emit);
      return result;
    },
    async close() {
      isClosed = true;
      await closeConnection(reader);
      await closeConnection(writer);
    },
  };
}

async function closeConnection<Schema>(connection: Kysely<Schema>): Promise<void> {
  // Acquiring the connection waits for the queries that are queued on it.
  await connection.connection().execute(() => Promise.resolve());
  await connection.destroy();
}
