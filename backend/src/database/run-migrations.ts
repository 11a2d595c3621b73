import { type Kysely, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './connect-database.ts';

async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`create sequence revisions`.execute(database);
  await database.schema
    .createTable('subscriptions')
    .addColumn('id', 'bigserial', (column) => column.primaryKey())
    .addColumn('store', 'text', (column) => column.notNull())
    .addColumn('reference', 'text', (column) => column.notNull())
    .addColumn('hasAccess', 'boolean', (column) => column.notNull())
    .addColumn('inTrial', 'boolean', (column) => column.notNull())
    .addColumn('willRenew', 'boolean', (column) => column.notNull())
    .addColumn('replacementId', 'bigint')
    .addColumn('expiresAt', 'timestamptz', (column) => column.notNull())
    .addColumn('refreshAt', 'timestamptz', (column) => column.notNull())
    .addColumn('revision', 'bigint', (column) => column.notNull())
    .addUniqueConstraint('subscriptionsByReference', ['store', 'reference'])
    .execute();
  await database.schema
    .createTable('installs')
    .addColumn('installId', 'uuid')
    .addColumn('subscriptionId', 'bigint', (column) => column.references('subscriptions.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('installsByInstallId', ['installId', 'subscriptionId'])
    .execute();
  await database.schema.createIndex('installsBySubscriptionId').on('installs').column('subscriptionId').execute();
}

const MIGRATIONS: Record<string, Migration> = { '001-create-tables': { up: createTables } };

/** Kysely holds an advisory lock meanwhile, so replicas can start together. */
export async function runMigrations(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(database);
  const { error } = await new Migrator({
    db: database,
    // Without this, Kysely accepts a migration table of any schema as its own.
    migrationTableSchema: rows[0]?.name,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  }).migrateToLatest();
  if (error) {
    throw error instanceof Error ? error : new Error('A migration failed', { cause: error });
  }
}
