import { openServerDatabase, type ServerDatabase } from '../../app/src/database/server-database';
import { upsertItems } from '../../app/src/database/upsert-items';
import type { ServerItem } from '../../app/src/media-server/server-item';
import { createTemporaryDirectory, registerCleanup } from './cleanup';
import { createNodeSqlite } from './node-sqlite';

/** Returns a server database on disk that holds `items`, in row id order. */
export async function createTestDatabase(items: ServerItem[] = []): Promise<ServerDatabase> {
  const database = await openServerDatabase(createNodeSqlite(createTemporaryDirectory()).openDatabase, 'test');
  registerCleanup(database.close);
  await database.runTransaction([], (transaction) => upsertItems(transaction, items, Date.now()));
  return database;
}
