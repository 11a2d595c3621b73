import { sql, type Transaction } from 'kysely';
import type { ServerConnection, ServerDatabase, ServerSchema } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import { UPSERT_BATCH_SIZE, upsertItems } from '../../database/upsert-items';
import type { ItemType, ServerItem } from '../../media-server/server-item';
import { splitIntoBatches } from '../../utilities/split-into-batches';

export interface FetchedItems {
  items: ServerItem[];
  requestedAtMs: number;
}

type BatchHandler = (transaction: Transaction<ServerSchema>, rowIds: number[]) => Promise<unknown>;

/**
 * Upserts `items` in short transactions, so that the user's own writes never wait long. `afterBatch` runs in each
 * transaction. Returns the row ids, keyed by item id.
 */
export async function storeItems(
  database: ServerDatabase,
  { items, requestedAtMs }: FetchedItems,
  afterBatch?: BatchHandler,
): Promise<Map<string, number>> {
  const rowIdsById = new Map<string, number>();
  for (const batch of splitIntoBatches(items, UPSERT_BATCH_SIZE)) {
    await database.runTransaction(['library'], async (transaction) => {
      const batchRowIds = await upsertItems(transaction, batch, requestedAtMs);
      await afterBatch?.(transaction, [...batchRowIds.values()]);
      batchRowIds.forEach((rowId, itemId) => rowIdsById.set(itemId, rowId));
    });
  }
  return rowIdsById;
}

export async function addToLibrary(
  transaction: ServerConnection,
  { libraryId, itemType, passNumber }: { libraryId: string; itemType: ItemType; passNumber: number },
  rowIds: number[],
): Promise<void> {
  await sql`
    insert into libraryItems (libraryId, itemType, itemRowId, passNumber)
    select ${libraryId}, ${itemType}, value, ${passNumber} from ${toSqlList(rowIds)} where true
    on conflict do update set passNumber = max(passNumber, excluded.passNumber)`.execute(transaction);
}

/** Removes the rows from every library but `exceptLibraryId`. */
export async function removeFromLibraries(
  transaction: ServerConnection,
  itemType: ItemType,
  rowIds: number[],
  exceptLibraryId = '',
): Promise<void> {
  await sql`
    delete from libraryItems
    where libraryId in (select id from libraries where id != ${exceptLibraryId})
      and itemType = ${itemType} and itemRowId in ${toSqlList(rowIds)}`.execute(transaction);
}

/** Makes the next sync list the artists and genres again, which the server derives from albums and tracks. */
export async function invalidateCredits(transaction: ServerConnection): Promise<void> {
  await transaction.updateTable('libraries').set({ creditCounts: '' }).where('creditCounts', 'is not', null).execute();
}

export async function queryAreCreditsInvalidated(connection: ServerConnection): Promise<boolean> {
  const row = await connection.selectFrom('libraries').select('id').where('creditCounts', '=', '').executeTakeFirst();
  return row !== undefined;
}
