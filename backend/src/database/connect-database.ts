import { type Generated, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { PurchaseKey, SubscriptionState } from '../subscription.ts';

const CONNECTION_TIMEOUT_MS = 5000;

interface SubscriptionTable extends PurchaseKey, SubscriptionState {
  id: Generated<string>;
  /** The row of the purchase token that Google has issued in place of this one. */
  replacementId: string | null;
  refreshAt: Date;
  /** Orders the store requests of all replicas. */
  revision: string;
}

export interface Schema {
  subscriptions: SubscriptionTable;
  installs: { installId: string; subscriptionId: string };
}

export type Database = Kysely<Schema>;

export function connectDatabase(databaseUrl: string, logError: (error: unknown) => void): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without listeners, a lost connection would end the process. The pool listens only to idle clients.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
