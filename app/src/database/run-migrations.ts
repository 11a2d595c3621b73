import { type Kysely, sql } from 'kysely';

/** The SQL statements that raise a schema by one version. A released migration is never edited. */
export type Migration = string[];

/**
 * Applies each migration past SQLite's `user_version` in its own transaction.
 * `kysely/migration` is not used because it contains a dynamic `import()`, which Hermes cannot compile.
 */
export async function runMigrations<Schema>(connection: Kysely<Schema>, migrations: Migration[]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(connection);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`Schema version ${storedVersion} is newer than the latest known version ${migrations.length}`);
  }
  for (const [index, statements] of migrations.slice(storedVersion).entries()) {
    await connection.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `pragma user_version = ${storedVersion + index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
