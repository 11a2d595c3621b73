import { sql, type SqlBool } from 'kysely';
import { getLinkKey } from '../../database/sort-key';
import type { ServerItem } from '../../media-server/server-item';
import { fetchListing, fetchTotalCount } from './fetch-pages';
import { queryLibraryIds } from './listing-queries';
import { markRemoved } from './remove-items';
import { addToLibrary, storeItems } from './store-items';
import type { SyncContext } from './sync-context';

/** No single route lists a library's artists: one covers track credits, the other album credits. */
export const CREDIT_LISTINGS = ['albumArtists', 'artists', 'genres'] as const;

interface LibraryCredits {
  libraryId: string;
  items: ServerItem[];
  creditCounts: string;
}

export function getCreditKey(item: Pick<ServerItem, 'type' | 'name'>): string {
  return `${item.type}:${getLinkKey(item.name)}`;
}

/** Returns whether the artists and genres must be listed again. */
export async function fetchAreCreditsStale(context: SyncContext): Promise<boolean> {
  const libraries = await context.database.reader.selectFrom('libraries').selectAll().execute();
  for (const { id: libraryId, creditCounts } of libraries) {
    if (!creditCounts) {
      return true;
    }
    const counts = await Promise.all(
      CREDIT_LISTINGS.map((listing) => fetchTotalCount(context, { listing, libraryId })),
    );
    if (counts.join() !== creditCounts) {
      return true;
    }
  }
  return libraries.length === 0;
}

/** Lists the artists and genres of every library, and keeps one row for each name. */
export async function syncCredits(context: SyncContext): Promise<void> {
  const { clock, database } = context;
  const requestedAtMs = clock.getNowMs();
  const libraries: LibraryCredits[] = [];
  for (const libraryId of await queryLibraryIds(database.reader)) {
    libraries.push(await fetchLibraryCredits(context, libraryId));
  }

  const itemsByKey = mergeByName(libraries.flatMap((library) => library.items));
  const rowIdsById = await storeItems(database, { items: [...itemsByKey.values()], requestedAtMs });

  function getMergedRowId(item: ServerItem): number | undefined {
    const mergedItem = itemsByKey.get(getCreditKey(item));
    return mergedItem && rowIdsById.get(mergedItem.id);
  }

  for (const itemType of ['artist', 'genre'] as const) {
    for (const { libraryId, items } of libraries) {
      const rowIds = items.filter((item) => item.type === itemType).flatMap((item) => getMergedRowId(item) ?? []);
      await database.runTransaction(['library'], async (transaction) => {
        await transaction
          .deleteFrom('libraryItems')
          .where('libraryId', '=', libraryId)
          .where('itemType', '=', itemType)
          .execute();
        await addToLibrary(transaction, { libraryId, itemType, passNumber: 0 }, rowIds);
      });
    }
    await removeUnlistedCredits(context, itemType);
  }
  await database.runTransaction([], async (transaction) => {
    for (const { libraryId, creditCounts } of libraries) {
      await transaction.updateTable('libraries').set({ creditCounts }).where('id', '=', libraryId).execute();
    }
  });
}

async function fetchLibraryCredits(context: SyncContext, libraryId: string): Promise<LibraryCredits> {
  const itemsById = new Map<string, ServerItem>();
  const totalCounts: number[] = [];
  for (const [index, listing] of CREDIT_LISTINGS.entries()) {
    await fetchListing(context, { listing, libraryId }, (page) => {
      page.items.forEach((item) => itemsById.set(item.id, item));
      totalCounts[index] = page.totalCount;
    });
  }
  return { libraryId, items: [...itemsById.values()], creditCounts: totalCounts.join() };
}

/** An artist in two libraries has two ids. The favorite one is kept, or else the one with an image. */
function mergeByName(items: ServerItem[]): Map<string, ServerItem> {
  const getPriority = (item: ServerItem) => (item.userData?.isFavorite ? 2 : 0) + (item.image ? 1 : 0);
  const itemsByKey = new Map<string, ServerItem>();
  for (const item of items) {
    const key = getCreditKey(item);
    const keptItem = itemsByKey.get(key);
    if (!keptItem || getPriority(item) > getPriority(keptItem)) {
      itemsByKey.set(key, item);
    }
  }
  return itemsByKey;
}

/** A name that an album or a track still credits is kept, so that an empty listing removes nothing. */
async function removeUnlistedCredits(context: SyncContext, itemType: 'artist' | 'genre'): Promise<void> {
  const listedRowIds = sql`(
    select itemRowId from libraryItems where libraryId in (select id from libraries) and itemType = ${itemType})`;
  const isCredited = sql`exists (
    select 1 from itemLinks cross join items as credited on credited.rowId = itemLinks.itemRowId
    where itemLinks.linkKey = items.linkKey and credited.removedAtMs is null)`;
  const isReplaced = sql`exists (
    select 1 from items as other indexed by itemsByLinkKey
    where other.linkKey = items.linkKey and other.type = items.type and +other.rowId in ${listedRowIds})`;
  const rows = await context.database.reader
    .selectFrom('items')
    .select('rowId')
    .where('type', '=', itemType)
    .where('removedAtMs', 'is', null)
    .where(sql<SqlBool>`items.rowId not in ${listedRowIds} and (not ${isCredited} or ${isReplaced})`)
    .execute();
  await markRemoved(
    context,
    itemType,
    rows.map((row) => row.rowId),
  );
}
