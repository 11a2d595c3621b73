import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Creates an empty schema in the database at `DATABASE_URL`. `databaseUrl` and `client` use only that schema. */
export async function createTestSchema() {
  const environment: Record<string, string | undefined> = process.env;
  if (!environment.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is not set. Set it to a PostgreSQL URL, such as postgres://postgres@127.0.0.1/postgres',
    );
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(environment.DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${name}`);
  url.searchParams.set('application_name', name);
  const client = new pg.Client(url.href);
  await client.connect().catch((cause: unknown) => {
    throw new Error(`PostgreSQL at DATABASE_URL (${url.host}) accepted no connection`, { cause });
  });
  await client.query(`create schema ${name}`);

  return {
    name,
    client,
    databaseUrl: url.href,
    async drop() {
      await client.query(`drop schema ${name} cascade`);
      await client.end();
    },
  };
}
