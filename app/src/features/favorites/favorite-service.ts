import type { Adapters } from '../../adapters/adapters';
import { queryItem } from '../../database/library-item';
import { storeFavorite } from '../reporting/favorite-reports';
import type { ReportQueue } from '../reporting/report-queue';
import type { ServerSession } from '../servers/server-session';

/** Each call resolves once the change is stored, offline too, and rejects with `RangeError` for an unknown item. */
export interface FavoriteService {
  setFavorite: (itemId: string, isFavorite: boolean) => Promise<void>;
  toggleFavorite: (itemId: string) => Promise<void>;
}

interface FavoriteServiceOptions {
  session: ServerSession;
  adapters: Pick<Adapters, 'logError'>;
  reportQueue: ReportQueue;
}

export function createFavoriteService({ session, adapters, reportQueue }: FavoriteServiceOptions): FavoriteService {
  const { connection, database } = session;

  async function updateFavorite(itemId: string, getIsFavorite: (wasFavorite: boolean) => boolean): Promise<void> {
    await database.runTransaction(['userData'], async (transaction) => {
      const item = await queryItem(transaction, itemId);
      if (!item) {
        throw new RangeError(`No stored item has itemId ${itemId}`);
      }
      await storeFavorite(transaction, itemId, getIsFavorite(item.isFavorite));
    });
    reportQueue.sendPendingReports();
    // An offline server is not polled in the background, where the lock screen's button is pressed.
    if (connection.store.getState().status === 'offline') {
      connection.checkConnection().catch(adapters.logError);
    }
  }

  return {
    setFavorite: (itemId, isFavorite) => updateFavorite(itemId, () => isFavorite),
    toggleFavorite: (itemId) => updateFavorite(itemId, (wasFavorite) => !wasFavorite),
  };
}
