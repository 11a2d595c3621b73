import type { Clock } from '../../adapters/clock';
import type { ServerDatabase } from '../../database/server-database';
import { upsertItems } from '../../database/upsert-items';
import { createTaskQueue } from '../../utilities/task-queue';
import { applyEdit, type PlaylistContent, type PlaylistEdit } from './playlist-edit';
import type { ServerPlaylist } from './server-playlist';
import { lockPlaylist, queryPlaylistContent, storePlaylistContent, unlockPlaylist } from './stored-playlist';

/** What the server holds: as fetched, as implied by a successful write, or `null` for a deleted playlist. */
export type ConfirmedPlaylist = ServerPlaylist | PlaylistContent | null;

/** Keeps each stored playlist equal to its confirmed content with its pending edits applied. */
export interface OptimisticPlaylists {
  beginEdit: (playlistId: string, edit: PlaylistEdit) => Promise<void>;
  /** Ends the playlist's oldest edit. Without `confirmed`, the previously confirmed content is kept. */
  endEdit: (playlistId: string, confirmed?: ConfirmedPlaylist) => Promise<void>;
}

interface PendingState {
  confirmed: PlaylistContent | null;
  edits: PlaylistEdit[];
}

export function createOptimisticPlaylists(database: ServerDatabase, clock: Clock): OptimisticPlaylists {
  const pendingStates = new Map<string, PendingState>();
  const enqueueUpdate = createTaskQueue();

  async function queryState(playlistId: string): Promise<PendingState> {
    return (
      pendingStates.get(playlistId) ?? { confirmed: await queryPlaylistContent(database.reader, playlistId), edits: [] }
    );
  }

  function storeState(playlistId: string, state: PendingState, fetched?: ServerPlaylist): Promise<void> {
    return database.runTransaction(['playlists'], async (transaction) => {
      await unlockPlaylist(transaction, playlistId);
      if (fetched) {
        await upsertItems(transaction, [fetched.item], fetched.requestedAtMs);
      }
      await storePlaylistContent(transaction, playlistId, getShownContent(state), clock.getNowMs());
      if (state.edits.length > 0) {
        await lockPlaylist(transaction, playlistId);
      }
    });
  }

  return {
    beginEdit: (playlistId, edit) =>
      enqueueUpdate(async () => {
        const { confirmed, edits } = await queryState(playlistId);
        const state = { confirmed, edits: [...edits, edit] };
        await storeState(playlistId, state);
        pendingStates.set(playlistId, state);
      }),
    endEdit: (playlistId, confirmed) =>
      enqueueUpdate(async () => {
        const state = await queryState(playlistId);
        state.edits.shift();
        if (confirmed !== undefined) {
          state.confirmed = confirmed;
        }
        if (state.edits.length === 0) {
          pendingStates.delete(playlistId);
        }
        await storeState(playlistId, state, confirmed && 'item' in confirmed ? confirmed : undefined);
      }),
  };
}

function getShownContent({ confirmed, edits }: PendingState): PlaylistContent | null {
  return edits.reduce((content, edit) => {
    try {
      return applyEdit(content, edit);
    } catch {
      // The edit's caller receives this error when the edit is applied to the server's content.
      return content;
    }
  }, confirmed);
}
