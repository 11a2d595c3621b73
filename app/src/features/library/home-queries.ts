import { type RawBuilder, sql } from 'kysely';
import { ITEM_JSON, type LibraryItem, toLibraryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { type ListFilter, planFilteredItems } from './list-filter';
import { planSortedRows, queryFirstItems } from './list-queries';

export const CAROUSEL_KEYS = [
  'recentlyAdded',
  'recentlyPlayed',
  'mostPlayed',
  'favorites',
  'playlists',
  'randomAlbums',
] as const;
export type CarouselKey = (typeof CAROUSEL_KEYS)[number];

export interface CarouselScope extends Pick<ListFilter, 'libraryId' | 'isDownloadedOnly'> {
  /** A number in [0, 1). The same seed gives the same random albums, so they stay put while the library syncs. */
  randomSeed: number;
}

const CAROUSEL_ITEM_COUNT = 18;
/** Enough recent tracks to fill the carousel with albums that were played whole. */
const RECENT_TRACK_COUNT = 300;
const HASH_MODULUS = 2_147_483_647;

export interface CarouselSetting {
  key: CarouselKey;
  isEnabled: boolean;
}

/** Returns the enabled carousels that have items, in the order of `layout`. */
export async function queryCarousels(
  connection: ServerConnection,
  layout: CarouselSetting[],
  scope: CarouselScope,
): Promise<{ key: CarouselKey; items: LibraryItem[] }[]> {
  const enabledKeys = layout.filter((setting) => setting.isEnabled).map((setting) => setting.key);
  const carousels = await Promise.all(
    enabledKeys.map(async (key) => ({ key, items: await queryCarouselItems(connection, key, scope) })),
  );
  return carousels.filter((carousel) => carousel.items.length > 0);
}

export function queryCarouselItems(
  connection: ServerConnection,
  key: CarouselKey,
  scope: CarouselScope,
): Promise<LibraryItem[]> {
  switch (key) {
    case 'recentlyAdded':
      return queryFirstItems(
        connection,
        { ...scope, type: 'album', sort: 'dateAdded', isDescending: true },
        CAROUSEL_ITEM_COUNT,
      );
    case 'recentlyPlayed':
      return queryRecentlyPlayed(connection, scope);
    case 'mostPlayed':
      return queryFirstItems(
        connection,
        { ...scope, type: 'track', sort: 'playCount', isDescending: true },
        CAROUSEL_ITEM_COUNT,
      );
    case 'favorites':
      return queryFavorites(connection, scope);
    case 'playlists':
      return queryFirstItems(
        connection,
        { ...scope, type: 'playlist', sort: 'name', isDescending: false },
        CAROUSEL_ITEM_COUNT,
      );
    case 'randomAlbums':
      return queryRandomAlbums(connection, scope);
  }
}

/** Servers record plays only on tracks, so each track stands for its album, or for itself when it has none. */
async function queryRecentlyPlayed(connection: ServerConnection, scope: CarouselScope): Promise<LibraryItem[]> {
  const recentTracks = await planSortedRows(connection, {
    ...scope,
    type: 'track',
    sort: 'lastPlayed',
    isDescending: true,
  });
  return queryRankedItems(
    connection,
    sql`select coalesce(album.rowId, track.rowId) as itemRowId, -max(recent.sortKey) as rank
      from (${recentTracks} limit ${RECENT_TRACK_COUNT}) as recent
      cross join items as track on track.rowId = recent.rowId
      left join items as album on album.id = track.albumId
      group by itemRowId`,
  );
}

async function queryFavorites(connection: ServerConnection, scope: CarouselScope): Promise<LibraryItem[]> {
  let items: LibraryItem[] = [];
  for (const type of ['album', 'playlist', 'artist', 'genre', 'track'] as const) {
    if (items.length < CAROUSEL_ITEM_COUNT) {
      const query = { ...scope, type, isFavoritesOnly: true, sort: 'dateAdded', isDescending: true } as const;
      items = items.concat(await queryFirstItems(connection, query, CAROUSEL_ITEM_COUNT - items.length));
    }
  }
  return items;
}

async function queryRandomAlbums(connection: ServerConnection, scope: CarouselScope): Promise<LibraryItem[]> {
  const multiplier = Math.floor(((1 + scope.randomSeed) / 2) * HASH_MODULUS);
  // Squaring the product hides the regular spacing of a linear hash.
  const product = sql.raw(`(items.rowId * ${multiplier} % ${HASH_MODULUS})`);
  const albums = await planFilteredItems(connection, { ...scope, type: 'album' });
  return queryRankedItems(
    connection,
    sql`select items.rowId as itemRowId, ${product} * ${product} % ${sql.lit(HASH_MODULUS)} as rank from ${albums}`,
  );
}

/** Returns the items of the rows of `rankedRows` with the lowest `rank`. */
async function queryRankedItems(connection: ServerConnection, rankedRows: RawBuilder<unknown>): Promise<LibraryItem[]> {
  const { rows } = await sql<{ itemJson: string }>`
    select ${ITEM_JSON} as itemJson
    from (${rankedRows} order by rank limit ${CAROUSEL_ITEM_COUNT}) as ranked
    cross join items on items.rowId = ranked.itemRowId
    order by ranked.rank`.execute(connection);
  return rows.map(toLibraryItem);
}
