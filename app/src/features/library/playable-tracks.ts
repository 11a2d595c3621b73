import { type RawBuilder, sql } from 'kysely';
import { type LibraryItem, queryItemsByRowId } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { ALBUM_TRACK_ORDER, getCreditTracksQuery, getAvailabilityCondition, queryAlbumTracks } from './detail-queries';
import { type ListQuery, planSortedRows, queryListCount } from './list-queries';
import { queryAvailablePlaylistTracks } from './playlist-tracks';

/** Returns the row ids of the tracks that playing `item` queues, in order. */
export async function queryItemTrackRowIds(
  connection: ServerConnection,
  item: LibraryItem,
  isDownloadedOnly: boolean,
): Promise<number[]> {
  switch (item.type) {
    case 'track':
      return [item.rowId];
    case 'album':
      return (await queryAlbumTracks(connection, item.id, isDownloadedOnly)).map((track) => track.rowId);
    case 'playlist':
      return (await queryAvailablePlaylistTracks(connection, item.id, isDownloadedOnly)).map((track) => track.rowId);
    case 'artist':
    case 'genre':
      return queryListTrackRowIds(connection, getCreditTracksQuery(item, isDownloadedOnly));
  }
}

export async function queryListRowIds(connection: ServerConnection, query: ListQuery): Promise<number[]> {
  return queryRowIds(connection, await planSortedRows(connection, query));
}

/**
 * Returns a track from which to start the list, without the long query of all its tracks. `fraction` is in [0, 1), and
 * 0 selects the first track. Returns `null` when the item at that point has no tracks.
 */
export async function queryStartTrackRowId(
  connection: ServerConnection,
  query: ListQuery,
  fraction: number,
): Promise<number | null> {
  // The integer part of `position` selects the item, and its fractional part selects one of the item's tracks.
  const position = fraction === 0 ? 0 : fraction * (await queryListCount(connection, query));
  const sortedRows = await planSortedRows(connection, query);
  const rowIds = await queryRowIds(connection, sql`${sortedRows} limit 1 offset ${Math.floor(position)}`);
  const [item] = (await queryItemsByRowId(connection, rowIds)).values();
  const trackRowIds = item ? await queryItemTrackRowIds(connection, item, query.isDownloadedOnly) : [];
  return trackRowIds[Math.floor((position % 1) * trackRowIds.length)] ?? null;
}

/** Returns the row ids of the tracks of every item in the list, in the list's order. */
export async function queryListTrackRowIds(connection: ServerConnection, query: ListQuery): Promise<number[]> {
  if (query.type === 'track') {
    return queryListRowIds(connection, query);
  }
  const sortedRows = await planSortedRows(connection, query);
  const { join, order } = query.type === 'playlist' && query.isDownloadedOnly ? DOWNLOAD_JOIN : TRACK_JOINS[query.type];
  const direction = sql.raw(query.isDescending ? 'desc' : 'asc');
  const rowIds = await queryRowIds(
    connection,
    sql`select items.rowId from (${sortedRows}) as list cross join items as parent on parent.rowId = list.rowId ${join}
      where ${getAvailabilityCondition(query.isDownloadedOnly)}
      order by list.sortKey ${direction}, list.rowId ${direction}, ${order}`,
  );
  // A track can belong to several artists, genres or playlists.
  return [...new Set(rowIds)];
}

const CREDIT_JOIN = {
  join: sql`cross join itemLinks on itemLinks.linkKey = parent.linkKey and itemType = 'track'
    and (kind = 'genre') = (parent.type = 'genre')
    cross join items on items.rowId = itemLinks.itemRowId`,
  order: sql`items.yearSortKey`,
};

/** Offline, a playlist has the entries of the time of its download. */
const DOWNLOAD_JOIN = {
  join: sql`cross join downloadTracks on downloadItemId = parent.id cross join items on items.id = downloadTracks.trackId`,
  order: sql`trackIndex`,
};

const TRACK_JOINS = {
  album: { join: sql`cross join items on items.albumId = parent.id`, order: ALBUM_TRACK_ORDER },
  playlist: {
    join: sql`cross join playlistEntries on playlistId = parent.id cross join items on items.id = playlistEntries.trackId`,
    order: sql`entryIndex`,
  },
  artist: CREDIT_JOIN,
  genre: CREDIT_JOIN,
};

/** One JSON array is several times faster to receive than 100,000 row objects. */
async function queryRowIds(connection: ServerConnection, orderedRows: RawBuilder<unknown>): Promise<number[]> {
  const { rows } = await sql<{
    rowIds: string;
  }>`select json_group_array(rowId) as rowIds from (${orderedRows})`.execute(connection);
  return JSON.parse(rows[0]?.rowIds ?? '[]') as number[];
}
