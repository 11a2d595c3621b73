import { type InferResult, sql } from 'kysely';
import type { ItemImage, ItemType } from '../media-server/server-item';
import type { DownloadState } from './schema/download-tables';
import type { ServerConnection } from './server-database';
import { toSqlList } from './sql-values';

export interface LibraryImage extends ItemImage {
  /** The downloaded copy, relative to `FileStore`. */
  filePath: string | null;
}

/** An artist, album, track, genre or playlist, as screens and playback read it. */
export interface LibraryItem {
  rowId: number;
  id: string;
  type: ItemType;
  name: string;
  albumId: string | null;
  albumName: string | null;
  artistName: string | null;
  albumArtistName: string | null;
  year: number | null;
  durationMs: number | null;
  discNumber: number | null;
  trackNumber: number | null;
  container: string | null;
  codec: string | null;
  image: LibraryImage | null;
  isFavorite: boolean;
  playCount: number;
  downloadState: DownloadState | null;
}

function getImageJson(table: string): string {
  return `json_object(
    'itemId', ${table}.imageItemId, 'tag', ${table}.imageTag, 'blurhash', ${table}.imageBlurhash,
    'filePath', (select path from artworkFiles where artworkFiles.imageItemId = ${table}.imageItemId))`;
}

/**
 * A `LibraryItem` as JSON: one column crosses the native boundary faster than twenty. An artist, a genre or a playlist
 * without an image shows the cover of its first album or track.
 */
export const ITEM_JSON = sql.raw<string>(`json_object(
  'rowId', items.rowId, 'id', items.id, 'type', items.type, 'name', items.name,
  'albumId', items.albumId, 'albumName', items.albumName,
  'artistName', items.artistName, 'albumArtistName', items.albumArtistName,
  'year', items.year, 'durationMs', items.durationMs,
  'discNumber', items.discNumber, 'trackNumber', items.trackNumber,
  'container', items.container, 'codec', items.codec,
  'image', json(case
    when items.imageTag is not null then ${getImageJson('items')}
    when items.linkKey is not null then (
      select ${getImageJson('album')} from itemLinks as cover cross join items as album on album.rowId = cover.itemRowId
      where cover.linkKey = items.linkKey and cover.itemType = 'album' and album.imageTag is not null
        and album.removedAtMs is null limit 1)
    when items.type = 'playlist' then (
      select ${getImageJson('track')} from playlistEntries as cover cross join items as track on track.id = cover.trackId
      where cover.playlistId = items.id and track.imageTag is not null limit 1)
  end),
  'isFavorite', json(case when items.isFavorite then 'true' else 'false' end),
  'playCount', items.playCount,
  'downloadState', case when items.type = 'track'
    then (select state from trackFiles where trackFiles.trackId = items.id)
    else (select state from downloads where downloads.itemId = items.id) end
)`);

/** Starts a query of `items`, removed ones included. Pass its rows to `toLibraryItem`. */
export function selectLibraryItems(connection: ServerConnection) {
  return connection.selectFrom('items').select(ITEM_JSON.as('itemJson'));
}

export function toLibraryItem(row: InferResult<ReturnType<typeof selectLibraryItems>>[number]): LibraryItem {
  return JSON.parse(row.itemJson) as LibraryItem;
}

export async function queryItem(connection: ServerConnection, itemId: string): Promise<LibraryItem | null> {
  const row = await selectLibraryItems(connection).where('items.id', '=', itemId).executeTakeFirst();
  return row ? toLibraryItem(row) : null;
}

/** Returns the stored items among `rowIds`, keyed by row id. */
export async function queryItemsByRowId(
  connection: ServerConnection,
  rowIds: readonly number[],
): Promise<Map<number, LibraryItem>> {
  const rows = await selectLibraryItems(connection).where('items.rowId', 'in', toSqlList(rowIds)).execute();
  return new Map(rows.map(toLibraryItem).map((item) => [item.rowId, item]));
}
