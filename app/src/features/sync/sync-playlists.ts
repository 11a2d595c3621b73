import { isNetworkError } from '../../adapters/fetch';
import { replacePlaylistEntries } from '../../database/playlist-entries';
import { upsertItems } from '../../database/upsert-items';
import { HttpError, InvalidResponseError } from '../../media-server/media-server-errors';
import type { ServerItem } from '../../media-server/server-item';
import type { EnqueueTask } from '../../utilities/task-queue';
import { fetchAllItems, fetchTotalCount } from './fetch-pages';
import { storeItems } from './store-items';
import type { SyncContext } from './sync-context';

/** The duration and the name are included because Emby does not document when its `Etag` changes. */
function getPlaylistVersion(playlist: ServerItem): string {
  return JSON.stringify([playlist.etag, playlist.durationMs, playlist.name, playlist.image?.tag]);
}

/** Refreshes each playlist that changed or is no longer listed. Playlist edits share `enqueuePlaylistTask`. */
export async function syncPlaylists(context: SyncContext, enqueuePlaylistTask: EnqueueTask): Promise<void> {
  const { reader } = context.database;
  const playlists = await fetchAllItems(context, { listing: 'playlists' });
  const versionRows = await reader.selectFrom('playlistVersions').selectAll().execute();
  const storedVersions = new Map(versionRows.map((row) => [row.playlistId, row.version]));
  const storedPlaylists = await reader
    .selectFrom('items')
    .select('id')
    .where('type', '=', 'playlist')
    .where('removedAtMs', 'is', null)
    .execute();

  const listedIds = new Set(playlists.map((playlist) => playlist.id));
  const unlistedPlaylists = storedPlaylists.filter((playlist) => !listedIds.has(playlist.id));
  const changedPlaylists = playlists.filter(
    (playlist) => storedVersions.get(playlist.id) !== getPlaylistVersion(playlist),
  );
  for (const { id } of [...unlistedPlaylists, ...changedPlaylists]) {
    await context.waitForIdleNetwork();
    await enqueuePlaylistTask(() => refreshPlaylist(context, id)).catch((error: unknown) =>
      ignorePlaylistFailure(context, error),
    );
  }
}

/**
 * One playlist that the server cannot serve must not block the rest of the library: the next sync retries it. Rejects
 * when the connection or the whole server has failed.
 */
async function ignorePlaylistFailure(context: SyncContext, error: unknown): Promise<void> {
  const isTimeout = isNetworkError(error, 'timeout');
  if (!(isTimeout || error instanceof HttpError || error instanceof InvalidResponseError)) {
    throw error;
  }
  await fetchTotalCount(context, { listing: 'playlists' });
}

/** Stores the server's current state of one playlist and its entries. Call it inside the playlist task queue. */
export async function refreshPlaylist(
  { api, clock, database, signal }: Omit<SyncContext, 'waitForIdleNetwork'>,
  playlistId: string,
): Promise<void> {
  const requestedAtMs = clock.getNowMs();
  const [playlist] = await api.fetchItemsByIds('playlist', [playlistId], { signal });
  const { entries, totalCount } = playlist
    ? await api.fetchPlaylistEntries(playlistId, { signal })
    : { entries: [], totalCount: 0 };
  await storeItems(database, { items: entries.map((entry) => entry.track), requestedAtMs });

  await database.runTransaction(['playlists'], async (transaction) => {
    await transaction.deleteFrom('playlistVersions').where('playlistId', '=', playlistId).execute();
    if (playlist) {
      await transaction
        .insertInto('playlistVersions')
        .values({ playlistId, version: getPlaylistVersion(playlist) })
        .execute();
    }
    // Emby does not label video playlists, so they are recognized by having entries but no audio.
    const isVideoPlaylist = entries.length === 0 && totalCount > 0;
    if (!playlist || isVideoPlaylist) {
      await transaction
        .updateTable('items')
        .set({ removedAtMs: clock.getNowMs() })
        .where('id', '=', playlistId)
        .execute();
    } else {
      await upsertItems(transaction, [playlist], requestedAtMs);
    }
    await replacePlaylistEntries(
      transaction,
      playlistId,
      entries.map((entry) => entry.track.id),
    );
  });
}
