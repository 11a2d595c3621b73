import type { Adapters } from '../../adapters/adapters';
import { logUnexpectedError } from '../connectivity/log-unexpected-error';
import type { ServerSession } from '../servers/server-session';
import { refreshPlaylist } from '../sync/sync-playlists';
import type { SyncService } from '../sync/sync-service';
import { addTracks, createAddEdit, type ResolveDuplicates } from './add-tracks';
import { restoreBackup } from './playlist-backups';
import { assertOnline, isPlaylistEditError, PlaylistEditError, toPlaylistEditError } from './playlist-edit-error';
import { createPlaylistEditor } from './playlist-editor';
import { parsePlaylistName } from './playlist-limits';
import { startPlaylistRecovery } from './playlist-recovery';

export interface PlaylistAccess {
  canEdit: boolean;
  canRename: boolean;
  canDelete: boolean;
}

/**
 * An edit is stored at once, with the topic `playlists`, and resolves when the server has it. Every failure is rolled
 * back and rejects with `PlaylistEditError`. Indexes refer to `shownTrackIds`, the list that the user saw.
 * On Jellyfin, an edit straight after another can take 2 s or more to resolve.
 */
export interface PlaylistService {
  /** Creates a private playlist and returns its id. The playlist is stored as soon as the server has assigned that. */
  createPlaylist: (name: string, trackRowIds: readonly number[]) => Promise<string>;
  renamePlaylist: (playlistId: string, name: string) => Promise<void>;
  deletePlaylist: (playlistId: string) => Promise<void>;
  /** Calls `resolveDuplicates` only if the playlist already has some of the tracks. */
  addTracks: (
    playlistId: string,
    trackRowIds: readonly number[],
    resolveDuplicates: ResolveDuplicates,
  ) => Promise<{ addedCount: number }>;
  removeEntry: (playlistId: string, shownTrackIds: readonly string[], index: number) => Promise<void>;
  /** `toIndex` is the entry's index after the move. */
  moveEntry: (
    playlistId: string,
    shownTrackIds: readonly string[],
    fromIndex: number,
    toIndex: number,
  ) => Promise<void>;
  /** Stores the server's current content. */
  refreshPlaylist: (playlistId: string) => Promise<void>;
  fetchAccess: (playlistId: string) => Promise<PlaylistAccess>;
  /** Aborts refreshes, and waits for the edits that are queued. */
  dispose: () => Promise<void>;
}

interface PlaylistServiceOptions {
  session: ServerSession;
  adapters: Pick<Adapters, 'clock' | 'logError'>;
  sync: Pick<SyncService, 'enqueuePlaylistTask'>;
}

export function createPlaylistService({ session, adapters, sync }: PlaylistServiceOptions): PlaylistService {
  const { api, connection, database } = session;
  const { clock } = adapters;
  const refreshController = new AbortController();
  const editor = createPlaylistEditor(session, clock, sync.enqueuePlaylistTask);
  const stopRecovery = startPlaylistRecovery({ session, reloadPlaylist, onError: logEditError });

  function logEditError(error: unknown): void {
    if (!(error instanceof PlaylistEditError)) {
      logUnexpectedError(adapters, error);
    }
  }

  /** Makes every failure of `operation` a `PlaylistEditError`. */
  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      logEditError(error);
      throw toPlaylistEditError(error);
    }
  }

  function reloadPlaylist(playlistId: string): Promise<void> {
    return sync.enqueuePlaylistTask(async () => {
      await restoreBackup(session, playlistId);
      await refreshPlaylist({ api, clock, database, signal: refreshController.signal }, playlistId);
    });
  }

  async function createPlaylist(name: string, trackRowIds: readonly number[]): Promise<string> {
    const edit = await createAddEdit(session, trackRowIds);
    const playlistId = await editor.createEmptyPlaylist(name);
    try {
      if (edit.trackIds.length > 0) {
        await editor.runEdit(playlistId, edit);
      }
      return playlistId;
    } catch (error) {
      if (!isPlaylistEditError(error, 'partiallyAdded')) {
        await editor.runEdit(playlistId, { type: 'delete' }).catch(logEditError);
      }
      throw error;
    }
  }

  async function fetchAccess(playlistId: string): Promise<PlaylistAccess> {
    const { canEdit, canDelete } = await api.fetchPlaylistPermissions(playlistId);
    const { isRenameAdministratorOnly } = await api.getPlaylistCapabilities();
    const isAdministrator = connection.store.getState().policy?.isAdministrator ?? false;
    return { canEdit, canDelete, canRename: canEdit && (isAdministrator || !isRenameAdministratorOnly) };
  }

  return {
    createPlaylist: (name, trackRowIds) => runOperation(() => createPlaylist(parsePlaylistName(name), trackRowIds)),
    async renamePlaylist(playlistId, name) {
      await runOperation(() => editor.runEdit(playlistId, { type: 'rename', name: parsePlaylistName(name) }));
    },
    async deletePlaylist(playlistId) {
      await runOperation(() => editor.runEdit(playlistId, { type: 'delete' }));
    },
    addTracks: (playlistId, trackRowIds, resolveDuplicates) =>
      runOperation(async () => {
        const edit = await createAddEdit(session, trackRowIds);
        return addTracks(session, editor, { playlistId, edit, resolveDuplicates });
      }),
    async removeEntry(playlistId, shownTrackIds, index) {
      await runOperation(() => editor.runEdit(playlistId, { type: 'remove', shownTrackIds, index }));
    },
    async moveEntry(playlistId, shownTrackIds, fromIndex, toIndex) {
      await runOperation(() => editor.runEdit(playlistId, { type: 'move', shownTrackIds, fromIndex, toIndex }));
    },
    refreshPlaylist: (playlistId) =>
      runOperation(async () => {
        assertOnline(session);
        await reloadPlaylist(playlistId);
      }),
    fetchAccess: (playlistId) => runOperation(() => fetchAccess(playlistId)),
    async dispose() {
      stopRecovery();
      refreshController.abort();
      await editor.waitForEdits();
    },
  };
}
