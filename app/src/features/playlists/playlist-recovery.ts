import type { Unsubscribe } from '../../utilities/event-emitter';
import { subscribeToOnlineTransition } from '../connectivity/online-status';
import type { ServerSession } from '../servers/server-session';
import { unlockPlaylist } from './stored-playlist';

interface PlaylistRecoveryOptions {
  session: ServerSession;
  /** Restores the playlist's backup if it needs that, and stores the server's content. */
  reloadPlaylist: (playlistId: string) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Reloads the playlists whose edit a kill or an outage interrupted. Call it before the first edit. */
export function startPlaylistRecovery({ session, reloadPlaylist, onError }: PlaylistRecoveryOptions): Unsubscribe {
  const { connection, database } = session;

  async function reloadPlaylists(rows: { playlistId: string }[]): Promise<void> {
    for (const { playlistId } of rows) {
      await reloadPlaylist(playlistId).catch(onError);
    }
  }

  async function releaseStaleLocks(): Promise<void> {
    const staleLocks = await database.runTransaction([], async (transaction) => {
      const locks = await transaction.selectFrom('playlistLocks').select('playlistId').execute();
      for (const { playlistId } of locks) {
        await unlockPlaylist(transaction, playlistId);
      }
      return locks;
    });
    await reloadPlaylists(staleLocks);
  }

  async function restoreBackups(): Promise<void> {
    await reloadPlaylists(await database.reader.selectFrom('playlistBackups').select('playlistId').execute());
  }

  releaseStaleLocks().then(restoreBackups).catch(onError);
  return subscribeToOnlineTransition(connection, () => {
    restoreBackups().catch(onError);
  });
}
