import { type LibraryItem, selectLibraryItems, toLibraryItem } from '../../database/library-item';
import { queryPlaylistTracks } from '../../database/playlist-entries';
import type { ServerConnection } from '../../database/server-database';

/** Returns the server's entries, or the downloaded ones when offline or when the server has deleted the playlist. */
export async function queryAvailablePlaylistTracks(
  connection: ServerConnection,
  playlistId: string,
  isDownloadedOnly: boolean,
): Promise<LibraryItem[]> {
  const playlist = await connection
    .selectFrom('items')
    .select('removedAtMs')
    .where('id', '=', playlistId)
    .executeTakeFirst();
  if (!isDownloadedOnly && playlist?.removedAtMs === null) {
    return queryPlaylistTracks(connection, playlistId);
  }
  const downloadRows = await selectLibraryItems(connection)
    .innerJoin('downloadTracks', 'downloadTracks.trackId', 'items.id')
    .where('downloadItemId', '=', playlistId)
    .orderBy('trackIndex')
    .execute();
  const tracks =
    downloadRows.length > 0 ? downloadRows.map(toLibraryItem) : await queryPlaylistTracks(connection, playlistId);
  return tracks.filter((track) => track.downloadState === 'done');
}
