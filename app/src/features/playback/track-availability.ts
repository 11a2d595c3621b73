import { createEventEmitter, type EventSource } from '../../utilities/event-emitter';
import { isOnline } from '../connectivity/online-status';
import type { ServerSession } from '../servers/server-session';
import { queryDownloadedRowIds } from './track-queries';

/** Tells which tracks can start now: all of them online, the downloaded ones otherwise. Emits when that changes. */
export interface TrackAvailability extends EventSource<void> {
  /** Returns `null` while every track is available. */
  getAvailableRowIds: () => ReadonlySet<number> | null;
  isTrackAvailable: (trackRowId: number) => boolean;
  dispose: () => void;
}

export async function loadTrackAvailability(
  { connection, database }: ServerSession,
  logError: (error: unknown) => void,
): Promise<TrackAvailability> {
  const changes = createEventEmitter<void>();
  let availableRowIds: ReadonlySet<number> | null = null;

  async function refreshRowIds(): Promise<void> {
    const downloadedRowIds = isOnline(connection) ? [] : await queryDownloadedRowIds(database.reader);
    // The server can return during the query.
    availableRowIds = isOnline(connection) ? null : new Set(downloadedRowIds);
    changes.emit();
  }

  const unsubscribeFromConnection = connection.store.subscribe((state, previousState) => {
    if (state.status !== previousState.status) {
      refreshRowIds().catch(logError);
    }
  });
  const unsubscribeFromDatabase = database.changes.subscribe((topic) => {
    if (topic === 'downloads' && !isOnline(connection)) {
      refreshRowIds().catch(logError);
    }
  });
  await refreshRowIds();

  return {
    subscribe: changes.subscribe,
    getAvailableRowIds: () => availableRowIds,
    isTrackAvailable: (trackRowId) => availableRowIds?.has(trackRowId) ?? true,
    dispose() {
      unsubscribeFromConnection();
      unsubscribeFromDatabase();
    },
  };
}
