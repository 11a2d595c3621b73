import { sql, type SqlBool } from 'kysely';
import { queryQueuedTrackRowIds } from '../../database/queued-tracks';
import type { ListedItemType } from '../../database/schema/sync-tables';
import { toSqlList } from '../../database/sql-values';
import type { ItemType } from '../../media-server/server-item';
import { splitIntoBatches } from '../../utilities/split-into-batches';
import { DAY_MS } from '../../utilities/time-units';
import { invalidateCredits, removeFromLibraries } from './store-items';
import type { SyncContext } from './sync-context';

const REMOVAL_BATCH_SIZE = 500;
/** A removed row stays this long, for an open screen or an undo that still refers to it. */
const PURGE_DELAY_MS = DAY_MS;

export interface ItemReference {
  id: string;
  rowId: number;
}

/** Hides the rows from lists and search. */
export async function markRemoved(
  { database, clock }: SyncContext,
  itemType: ItemType,
  rowIds: number[],
): Promise<void> {
  for (const batch of splitIntoBatches(rowIds, REMOVAL_BATCH_SIZE)) {
    await database.runTransaction(['library'], async (transaction) => {
      const removedAtMs = clock.getNowMs();
      await transaction.updateTable('items').set({ removedAtMs }).where('rowId', 'in', toSqlList(batch)).execute();
      await removeFromLibraries(transaction, itemType, batch);
    });
  }
}

/** Hides albums or tracks that are gone, and makes the artists, genres and playlists that depend on them due. */
export async function removeDeletedItems(
  context: SyncContext,
  itemType: ListedItemType,
  items: ItemReference[],
): Promise<void> {
  for (const batch of splitIntoBatches(items, REMOVAL_BATCH_SIZE)) {
    await context.database.runTransaction([], async (transaction) => {
      const affectedPlaylistIds = transaction
        .selectFrom('playlistEntries')
        .select('playlistId')
        .where('trackId', 'in', toSqlList(batch.map((item) => item.id)));
      await transaction.deleteFrom('playlistVersions').where('playlistId', 'in', affectedPlaylistIds).execute();
      await invalidateCredits(transaction);
    });
    await markRemoved(
      context,
      itemType,
      batch.map((item) => item.rowId),
    );
  }
}

/** Requests `candidates` by id and removes those that the server no longer has. Returns the others. */
export async function removeMissingItems(
  context: SyncContext,
  itemType: ListedItemType,
  candidates: ItemReference[],
): Promise<ItemReference[]> {
  const existingIds = new Set<string>();
  for (const batch of splitIntoBatches(candidates, REMOVAL_BATCH_SIZE)) {
    const itemIds = batch.map((item) => item.id);
    const existingItems = await context.api.fetchItemsByIds(itemType, itemIds, { signal: context.signal });
    existingItems.forEach((item) => existingIds.add(item.id));
    await removeDeletedItems(
      context,
      itemType,
      batch.filter((item) => !existingIds.has(item.id)),
    );
  }
  return candidates.filter((item) => existingIds.has(item.id));
}

/** Hides what a screen, a playlist or the radio stored and no music library lists. Every pass must be complete. */
export async function removeUnlistedItems(context: SyncContext, itemType: ListedItemType): Promise<void> {
  const { reader } = context.database;
  const visibleItems = reader.selectFrom('items').where('type', '=', itemType).where('removedAtMs', 'is', null);
  const listedItems = reader
    .selectFrom('libraryItems')
    .where('libraryId', 'in', reader.selectFrom('libraries').select('id'))
    .where('itemType', '=', itemType);
  const rowCount = sql<number>`count(*)`.as('rowCount');
  const visible = await visibleItems.select(rowCount).executeTakeFirstOrThrow();
  const listed = await listedItems.select(rowCount).executeTakeFirstOrThrow();
  if (visible.rowCount === listed.rowCount) {
    return;
  }
  const unlistedItems = await visibleItems
    .select(['id', 'rowId'])
    .where('rowId', 'not in', listedItems.select('itemRowId'))
    .execute();
  const existingItems = await removeMissingItems(context, itemType, unlistedItems);
  await markRemoved(
    context,
    itemType,
    existingItems.map((item) => item.rowId),
  );
}

const IS_UNREFERENCED = sql<SqlBool>`
  not exists (select 1 from downloads where itemId = items.id)
  and not exists (select 1 from downloadTracks where trackId = items.id)
  and not exists (select 1 from trackFiles where trackId = items.id)
  and not exists (select 1 from playlistEntries where trackId = items.id)
  and not exists (select 1 from items as tracks where tracks.albumId = items.id)`;

/** Deletes removed rows that no download, playlist or queue refers to. */
export async function purgeRemovedItems({ database, clock }: SyncContext): Promise<void> {
  const isPurgeable = sql<SqlBool>`removedAtMs < ${clock.getNowMs() - PURGE_DELAY_MS} and ${IS_UNREFERENCED}`;
  const candidates = await database.reader.selectFrom('items').select('rowId').where(isPurgeable).execute();
  if (candidates.length === 0) {
    return;
  }
  const queuedRowIds = new Set(await queryQueuedTrackRowIds(database.reader));
  const rowIds = candidates.map((item) => item.rowId).filter((rowId) => !queuedRowIds.has(rowId));
  for (const batch of splitIntoBatches(rowIds, REMOVAL_BATCH_SIZE)) {
    await database.runTransaction([], (transaction) =>
      transaction.deleteFrom('items').where('rowId', 'in', toSqlList(batch)).where(isPurgeable).execute(),
    );
  }
}
