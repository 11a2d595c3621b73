import { sql, type SqlBool } from 'kysely';
import { type LibraryItem, selectLibraryItems, toLibraryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { getLinkKey } from '../../database/sort-key';
import { type ListQuery, queryFirstItems } from './list-queries';

const TOP_TRACK_COUNT = 5;
const MAX_APPEARANCE_COUNT = 100;

/** Orders the tracks of one album. Tracks without a number follow the numbered ones. */
export const ALBUM_TRACK_ORDER = sql`coalesce(items.discNumber, 1), items.trackNumber nulls last, items.nameSortKey`;

const IS_DOWNLOADED = sql<SqlBool>`exists (select 1 from trackFiles where trackId = items.id and state = 'done')`;

/** A downloaded track stays in its album after the server has removed it. */
export function getAvailabilityCondition(isDownloadedOnly: boolean) {
  return isDownloadedOnly ? IS_DOWNLOADED : sql<SqlBool>`(items.removedAtMs is null or ${IS_DOWNLOADED})`;
}

/** Returns `null` for a playlist that is deleted and not downloaded. Other removed items can still have downloads. */
export async function queryDetailItem(connection: ServerConnection, itemId: string): Promise<LibraryItem | null> {
  const row = await selectLibraryItems(connection).select('removedAtMs').where('id', '=', itemId).executeTakeFirst();
  if (!row) {
    return null;
  }
  const item = toLibraryItem(row);
  const isDeletedPlaylist = item.type === 'playlist' && row.removedAtMs !== null;
  return isDeletedPlaylist && item.downloadState === null ? null : item;
}

export async function queryAlbumTracks(
  connection: ServerConnection,
  albumId: string,
  isDownloadedOnly: boolean,
): Promise<LibraryItem[]> {
  const rows = await selectLibraryItems(connection)
    .where('items.albumId', '=', albumId)
    .where(getAvailabilityCondition(isDownloadedOnly))
    .orderBy(ALBUM_TRACK_ORDER)
    .execute();
  return rows.map(toLibraryItem);
}

type Credit = Pick<LibraryItem, 'type' | 'name'>;

/** Returns the query of an artist's own albums, newest first, or of a genre's albums. */
export function getCreditAlbumsQuery({ type, name }: Credit, isDownloadedOnly: boolean): ListQuery {
  return type === 'genre'
    ? { type: 'album', genreName: name, sort: 'name', isDescending: false, isDownloadedOnly }
    : { type: 'album', credit: { name, kinds: ['albumArtist'] }, sort: 'year', isDescending: true, isDownloadedOnly };
}

/** Returns the query of all tracks of an artist or a genre, album by album. */
export function getCreditTracksQuery({ type, name }: Credit, isDownloadedOnly: boolean): ListQuery {
  const tracks = { type: 'track', isDescending: false, isDownloadedOnly } as const;
  return type === 'genre'
    ? { ...tracks, genreName: name, sort: 'artist' }
    : { ...tracks, credit: { name, kinds: ['artist', 'albumArtist'] }, sort: 'year' };
}

export interface CreditOverview {
  /** The most played tracks, or the first ones when `hasPlays` is false. */
  topTracks: LibraryItem[];
  hasPlays: boolean;
  /** Albums of other artists that have a track by this one. */
  appearances: LibraryItem[];
}

export async function queryCreditOverview(
  connection: ServerConnection,
  credit: Credit,
  isDownloadedOnly: boolean,
): Promise<CreditOverview> {
  const tracksQuery = getCreditTracksQuery(credit, isDownloadedOnly);
  const playedTracks = await queryFirstItems(
    connection,
    { ...tracksQuery, sort: 'playCount', isDescending: true },
    TOP_TRACK_COUNT,
  );
  const hasPlays = playedTracks.length > 0;
  return {
    hasPlays,
    topTracks: hasPlays ? playedTracks : await queryFirstItems(connection, tracksQuery, TOP_TRACK_COUNT),
    appearances: credit.type === 'artist' ? await queryAppearances(connection, credit.name, isDownloadedOnly) : [],
  };
}

async function queryAppearances(
  connection: ServerConnection,
  artistName: string,
  isDownloadedOnly: boolean,
): Promise<LibraryItem[]> {
  const links = sql`select itemRowId from itemLinks where linkKey = ${getLinkKey(artistName)}`;
  const rows = await selectLibraryItems(connection)
    .where(
      sql<SqlBool>`items.id in (
          select albumId from items
          where rowId in (${links} and itemType = 'track' and kind = 'artist')
            and ${getAvailabilityCondition(isDownloadedOnly)})
        and items.rowId not in (${links} and itemType = 'album' and kind = 'albumArtist')`,
    )
    .orderBy('items.yearSortKey', 'desc')
    .limit(MAX_APPEARANCE_COUNT)
    .execute();
  return rows.map(toLibraryItem);
}

/** Returns the artists that an album or a track shows in its `artistName`. */
export async function queryCreditedArtists(connection: ServerConnection, item: LibraryItem): Promise<LibraryItem[]> {
  for (const kind of item.type === 'track' ? ['artist', 'albumArtist'] : ['albumArtist', 'artist']) {
    const rows = await selectLibraryItems(connection)
      .where(
        sql<SqlBool>`+items.type = 'artist' and items.removedAtMs is null and items.linkKey in (
          select value ->> 1 from items as source, json_each(source.links)
          where source.rowId = ${item.rowId} and value ->> 0 = ${kind})`,
      )
      .execute();
    if (rows.length > 0) {
      return rows.map(toLibraryItem);
    }
  }
  return [];
}
