import { sql } from 'kysely';
import { type LibraryItem, selectLibraryItems, toLibraryItem } from './library-item';
import type { ServerConnection } from './server-database';

/** Does nothing while the playlist is in `playlistLocks`, because `trackIds` would lack the pending edit. */
export async function replacePlaylistEntries(
  transaction: ServerConnection,
  playlistId: string,
  trackIds: readonly string[],
): Promise<void> {
  const lock = await transaction
    .selectFrom('playlistLocks')
    .selectAll()
    .where('playlistId', '=', playlistId)
    .executeTakeFirst();
  if (lock) {
    return;
  }
  await transaction.deleteFrom('playlistEntries').where('playlistId', '=', playlistId).execute();
  await sql`
    insert into playlistEntries (playlistId, entryIndex, trackId)
    select ${playlistId}, key, value from json_each(${JSON.stringify(trackIds)})
  `.execute(transaction);
}

/** Returns the track of each entry, in order. A track that is in the playlist twice is returned twice. */
export async function queryPlaylistTracks(connection: ServerConnection, playlistId: string): Promise<LibraryItem[]> {
  const rows = await selectLibraryItems(connection)
    .innerJoin('playlistEntries', 'playlistEntries.trackId', 'items.id')
    .where('playlistId', '=', playlistId)
    .orderBy('entryIndex')
    .execute();
  return rows.map(toLibraryItem);
}
