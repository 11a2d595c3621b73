import { sql, type SqlBool } from 'kysely';
import { toSqlList } from '../../database/sql-values';
import { isCredit, type ServerItem } from '../../media-server/server-item';
import { fetchListing, fetchPage, type ListingQuery } from './fetch-pages';
import { storeItems } from './store-items';
import type { SyncContext } from './sync-context';
import { CREDIT_LISTINGS, getCreditKey } from './sync-credits';

const PLAY_PAGE_SIZE = 50;

/** Replaces the stored favorites with the server's, because a favorite does not change an item's save date. */
export async function syncFavorites(context: SyncContext, libraryIds: string[]): Promise<void> {
  const requestedAtMs = context.clock.getNowMs();
  const favoriteIds = new Set<string>();
  const favoriteCreditKeys = new Set<string>();

  function recordFavorite(item: ServerItem): void {
    favoriteIds.add(item.id);
    if (isCredit(item)) {
      favoriteCreditKeys.add(getCreditKey(item));
    }
  }

  async function fetchFavorites(query: ListingQuery): Promise<void> {
    await fetchListing(context, { ...query, isFavorite: true }, (page) => page.items.forEach(recordFavorite));
  }

  await fetchFavorites({ listing: 'playlists' });
  for (const libraryId of libraryIds) {
    const listings = ['albums', 'tracks', ...CREDIT_LISTINGS] as const;
    await Promise.all(listings.map((listing) => fetchFavorites({ listing, libraryId })));
  }

  const favoriteRowIds = sql`(
    select rowId from items where id in ${toSqlList([...favoriteIds])}
    union
    select rowId from items
    where linkKey is not null and type || ':' || linkKey in ${toSqlList([...favoriteCreditKeys])})`;
  await context.database.runTransaction(['userData'], async (transaction) => {
    const unlockedItems = transaction.updateTable('items').where('favoriteLockedUntilMs', '<', requestedAtMs);
    await unlockedItems
      .set({ isFavorite: 0 })
      .where(sql<SqlBool>`isFavorite = 1 and rowId not in ${favoriteRowIds}`)
      .execute();
    await unlockedItems
      .set({ isFavorite: 1 })
      .where(sql<SqlBool>`isFavorite = 0 and rowId in ${favoriteRowIds}`)
      .execute();
  });
}

/** Stores the most recently played tracks, page by page, until a page brings nothing new. */
export async function syncPlays(context: SyncContext, libraryId: string): Promise<void> {
  const query = { listing: 'tracks', libraryId, sort: 'lastPlayed', isDescending: true, isPlayed: true } as const;
  let startIndex: number | null = 0;
  while (startIndex !== null) {
    const page = await fetchPage(context, { ...query, startIndex, limit: PLAY_PAGE_SIZE });
    const changedTracks = await filterChangedPlays(context, page.items);
    await storeItems(context.database, { items: changedTracks, requestedAtMs: page.requestedAtMs });
    startIndex = changedTracks.length > 0 ? page.nextIndex : null;
  }
}

async function filterChangedPlays({ database }: SyncContext, tracks: ServerItem[]): Promise<ServerItem[]> {
  const rows = await database.reader
    .selectFrom('items')
    .select(['id', 'playCount', 'lastPlayedAtMs'])
    .where('id', 'in', toSqlList(tracks.map((track) => track.id)))
    .execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return tracks.filter(({ id, userData }) => {
    const row = rowsById.get(id);
    return row?.playCount !== userData?.playCount || row?.lastPlayedAtMs !== userData?.lastPlayedAtMs;
  });
}
