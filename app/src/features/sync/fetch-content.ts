import { getLinkKey } from '../../database/sort-key';
import { toSqlList } from '../../database/sql-values';
import type { ItemQuery } from '../../media-server/item-query';
import type { ServerItem } from '../../media-server/server-item';
import { queryLibraryIds } from './listing-queries';
import { storeItems } from './store-items';
import type { SyncContext } from './sync-context';
import { getCreditKey } from './sync-credits';

/** What a screen shows, for use while the first sync is incomplete. A query without `libraryId` covers every library. */
export type ContentRequest = { type: 'albumTracks'; albumId: string } | { type: 'queries'; queries: ItemQuery[] };

const HOME_ITEM_COUNT = 20;

export const HOME_CONTENT: ContentRequest = {
  type: 'queries',
  queries: [
    { listing: 'albums', sort: 'dateAdded', isDescending: true, limit: HOME_ITEM_COUNT },
    { listing: 'tracks', sort: 'lastPlayed', isDescending: true, isPlayed: true, limit: HOME_ITEM_COUNT },
    { listing: 'tracks', sort: 'playCount', isDescending: true, isPlayed: true, limit: HOME_ITEM_COUNT },
    { listing: 'albums', isFavorite: true, limit: HOME_ITEM_COUNT },
  ],
};

type ContentContext = Omit<SyncContext, 'waitForIdleNetwork'>;

/** Requests the content of one screen and stores it. */
export async function fetchContent(context: ContentContext, request: ContentRequest): Promise<void> {
  const { api, clock, database, signal } = context;
  const requestedAtMs = clock.getNowMs();
  if (request.type === 'albumTracks') {
    const results = await Promise.all([
      api.fetchItemsByIds('album', [request.albumId], { signal }),
      api.fetchAlbumTracks(request.albumId, { signal }),
    ]);
    await storeItems(database, { items: results.flat(), requestedAtMs });
    return;
  }
  const libraryIds = await queryLibraryIds(database.reader);
  const queries = request.queries.flatMap((query) =>
    query.libraryId ? [query] : libraryIds.map((libraryId) => ({ ...query, libraryId })),
  );
  await Promise.all(
    queries.map(async (query) => {
      const { items } = await api.fetchItemPage(query, { signal });
      await storeItems(database, { items: await omitStoredCredits(context, items), requestedAtMs });
    }),
  );
}

/** An artist in two libraries has two ids, and only one row of a name may be visible. */
async function omitStoredCredits({ database }: ContentContext, items: ServerItem[]): Promise<ServerItem[]> {
  const storedCredits = await database.reader
    .selectFrom('items')
    .select(['type', 'name'])
    .where('linkKey', 'in', toSqlList(items.map((item) => getLinkKey(item.name))))
    .where('removedAtMs', 'is', null)
    .execute();
  const storedKeys = new Set(storedCredits.map(getCreditKey));
  return items.filter((item) => !storedKeys.has(getCreditKey(item)));
}
