import { type Clock, waitForDelay } from '../../adapters/clock';
import type { ServerSession } from '../servers/server-session';
import { isReplaceRequired, writeAdd, writeMove, writeRemove } from './entry-writes';
import type { PlaylistEdit } from './playlist-edit';
import { createServerPlaylist, type ServerPlaylist } from './server-playlist';

/**
 * Jellyfin refreshes a playlist in the background after a create or a change of its entries, and no route reports the
 * end. The refresh can revert a rename or a replace, and can make the next scan restore a deleted playlist.
 */
const REFRESH_DURATION_MS = 2000;
const MAX_RENAME_COUNT = 4;

/** Sends playlist edits as the requests that give the right result on the server's version. */
export interface PlaylistWriter {
  createPlaylist: (name: string) => Promise<string>;
  /** Waits for the end of a refresh that could undo `edit` unnoticed. Returns whether it waited. */
  waitForRefresh: (playlist: ServerPlaylist, edit: PlaylistEdit) => Promise<boolean>;
  /** `playlist` must have just been fetched, because its entry ids expire. */
  writeEdit: (playlist: ServerPlaylist, edit: PlaylistEdit) => Promise<void>;
}

export function createPlaylistWriter(session: ServerSession, clock: Clock): PlaylistWriter {
  const { api, signal } = session;
  /** Monotonic times, keyed by playlist id. */
  const refreshEndTimesMs = new Map<string, number>();

  function recordRefresh(playlistId: string): void {
    if (session.getServer().kind === 'jellyfin') {
      refreshEndTimesMs.set(playlistId, clock.getMonotonicMs() + REFRESH_DURATION_MS);
    }
  }

  function getRemainingRefreshMs(playlistId: string): number {
    const endTimeMs = refreshEndTimesMs.get(playlistId);
    return endTimeMs === undefined ? 0 : Math.max(endTimeMs - clock.getMonotonicMs(), 0);
  }

  async function writeRename({ item }: ServerPlaylist, name: string): Promise<void> {
    if (getRemainingRefreshMs(item.id) === 0) {
      return api.renamePlaylist(item.id, name);
    }
    for (let renameCount = 0; renameCount < MAX_RENAME_COUNT; renameCount += 1) {
      await api.renamePlaylist(item.id, name).finally(() => waitForDelay(clock, REFRESH_DURATION_MS, signal));
      const [current] = await api.fetchItemsByIds('playlist', [item.id]);
      // Only the previous name means a revert. Any other is this rename or another client's, and is kept.
      if (current?.name !== item.name) {
        return;
      }
    }
  }

  return {
    async createPlaylist(name) {
      const playlistId = await createServerPlaylist(api, name);
      recordRefresh(playlistId);
      return playlistId;
    },
    async waitForRefresh(playlist, edit) {
      const isAffected =
        edit.type === 'delete' || isReplaceRequired(playlist, edit, await api.getPlaylistCapabilities());
      const delayMs = isAffected ? getRemainingRefreshMs(playlist.item.id) : 0;
      if (delayMs > 0) {
        await waitForDelay(clock, delayMs, signal);
      }
      return delayMs > 0;
    },
    writeEdit(playlist, edit) {
      const handleEntriesWritten = () => recordRefresh(playlist.item.id);
      switch (edit.type) {
        case 'rename':
          return writeRename(playlist, edit.name);
        case 'delete':
          return api.deletePlaylist({ id: playlist.item.id, type: 'playlist' });
        case 'add':
          return writeAdd(session, playlist, edit).finally(handleEntriesWritten);
        case 'remove':
          return writeRemove(session, playlist, edit).finally(handleEntriesWritten);
        case 'move':
          return writeMove(session, playlist, edit).finally(handleEntriesWritten);
      }
    },
  };
}
