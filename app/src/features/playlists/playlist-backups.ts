import type { ServerSession } from '../servers/server-session';
import type { ServerPlaylist } from './server-playlist';

/**
 * Replaces the playlist's items with `itemIds`. Jellyfin clears and then adds, so a backup is stored until the
 * playlist is known not to have been left empty.
 */
export async function replaceItemsWithBackup(
  session: ServerSession,
  playlist: ServerPlaylist,
  itemIds: string[],
): Promise<void> {
  const { api, database } = session;
  const playlistId = playlist.item.id;
  const backup = { playlistId, itemIds: JSON.stringify(playlist.allItemIds) };
  await database.runTransaction([], (transaction) =>
    transaction.insertInto('playlistBackups').values(backup).execute(),
  );
  try {
    await api.replacePlaylistItems(playlistId, itemIds);
  } catch (error) {
    await restoreBackup(session, playlistId);
    throw error;
  }
  await deleteBackup(session, playlistId);
}

/** Refills the playlist if it has a backup and is empty on the server. The backup stays if this rejects. */
export async function restoreBackup(session: ServerSession, playlistId: string): Promise<void> {
  const { api, database } = session;
  const backup = await database.reader
    .selectFrom('playlistBackups')
    .select('itemIds')
    .where('playlistId', '=', playlistId)
    .executeTakeFirst();
  if (!backup) {
    return;
  }
  const [playlist] = await api.fetchItemsByIds('playlist', [playlistId]);
  if (playlist && (await api.fetchPlaylistEntries(playlistId)).totalCount === 0) {
    await api.replacePlaylistItems(playlistId, JSON.parse(backup.itemIds) as string[]);
  }
  await deleteBackup(session, playlistId);
}

async function deleteBackup({ database }: ServerSession, playlistId: string): Promise<void> {
  await database.runTransaction([], (transaction) =>
    transaction.deleteFrom('playlistBackups').where('playlistId', '=', playlistId).execute(),
  );
}
