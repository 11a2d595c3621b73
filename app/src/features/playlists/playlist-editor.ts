import type { Clock } from '../../adapters/clock';
import type { EnqueueTask } from '../../utilities/task-queue';
import type { ServerSession } from '../servers/server-session';
import { type ConfirmedPlaylist, createOptimisticPlaylists } from './optimistic-playlists';
import { restoreBackup } from './playlist-backups';
import { applyEdit, isSameContent, type PlaylistContent, type PlaylistEdit } from './playlist-edit';
import { assertOnline, PlaylistEditError } from './playlist-edit-error';
import { createPlaylistWriter } from './playlist-writer';
import { fetchServerPlaylist } from './server-playlist';
import { insertEmptyPlaylist } from './stored-playlist';

export interface PlaylistEditor {
  createEmptyPlaylist: (name: string) => Promise<string>;
  /** Shows `edit` at once, applies it to the server's current content after all earlier edits, and stores the result. */
  runEdit: (playlistId: string, edit: PlaylistEdit) => Promise<{ addedCount: number }>;
  /** Resolves when the edits queued so far have succeeded or failed. */
  waitForEdits: () => Promise<void>;
}

export function createPlaylistEditor(session: ServerSession, clock: Clock, enqueueTask: EnqueueTask): PlaylistEditor {
  const optimisticPlaylists = createOptimisticPlaylists(session.database, clock);
  const writer = createPlaylistWriter(session, clock);
  let lastEdit: Promise<unknown> = Promise.resolve();

  const enqueueEdit: EnqueueTask = (task) => {
    const result = enqueueTask(task);
    lastEdit = result;
    return result;
  };

  async function sendEdit(playlistId: string, edit: PlaylistEdit): Promise<{ addedCount: number }> {
    const fetchPlaylist = () => fetchServerPlaylist(session, clock, playlistId);
    let confirmed: ConfirmedPlaylist | undefined;
    try {
      assertOnline(session);
      await restoreBackup(session, playlistId);
      let original = await fetchPlaylist();
      if (original && (await writer.waitForRefresh(original, edit))) {
        original = await fetchPlaylist();
      }
      confirmed = original;
      const expected = applyEdit(original, edit);
      if (!original || isSameContent(original, expected)) {
        return { addedCount: 0 };
      }

      const [write] = await Promise.allSettled([writer.writeEdit(original, edit)]);
      confirmed = await fetchPlaylist().catch(() => (write.status === 'fulfilled' ? expected : original));
      // A write whose response was lost has succeeded, and one with an outdated entry id is answered but ignored.
      if (write.status === 'rejected' && !isSameContent(confirmed, expected)) {
        throw write.reason;
      }
      if (isSameContent(confirmed, original)) {
        throw new PlaylistEditError('serverError', `The server ignored the ${edit.type} of playlistId ${playlistId}`);
      }
      const trackCount = Math.min(getTrackCount(confirmed), getTrackCount(expected));
      return { addedCount: Math.max(trackCount - getTrackCount(original), 0) };
    } finally {
      await optimisticPlaylists.endEdit(playlistId, confirmed);
    }
  }

  return {
    async createEmptyPlaylist(name) {
      assertOnline(session);
      return enqueueEdit(async () => {
        const playlistId = await writer.createPlaylist(name);
        await session.database.runTransaction(['playlists'], (transaction) =>
          insertEmptyPlaylist(transaction, playlistId, name, clock.getNowMs()),
        );
        return playlistId;
      });
    },
    async runEdit(playlistId, edit) {
      assertOnline(session);
      await optimisticPlaylists.beginEdit(playlistId, edit);
      return enqueueEdit(() => sendEdit(playlistId, edit));
    },
    async waitForEdits() {
      await Promise.allSettled([lastEdit]);
    },
  };
}

function getTrackCount(content: PlaylistContent | null): number {
  return content?.trackIds.length ?? 0;
}
