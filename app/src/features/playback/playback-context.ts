import type { StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import type { ServerSession } from '../servers/server-session';
import type { ListenEvent, PlaybackNotice, PlaybackProgress } from './playback-service';
import type { PlaybackStore } from './playback-store';
import type { NavigationState } from './queue/queue-navigation';
import type { TrackAvailability } from './track-availability';

/** The state and dependencies that the modules of one `PlaybackService` share. */
export interface PlaybackContext extends PlaybackStore {
  session: ServerSession;
  adapters: Adapters;
  progressStore: StoreApi<PlaybackProgress>;
  availability: TrackAvailability;
  emitNotice: (notice: PlaybackNotice) => void;
  emitListenEvent: (event: ListenEvent) => void;
  /** Registers `callback` to run when the service is disposed. */
  addDisposer: (callback: () => void) => void;
}

export function getNavigationState({ store, availability }: PlaybackContext): NavigationState {
  const { queue, repeatMode } = store.getState();
  return { queue, repeatMode, availableRowIds: availability.getAvailableRowIds() };
}

/** Also probes the server, so that a second attempt succeeds if the offline status was out of date. */
export function refuseOfflineCommand({ adapters, emitNotice, session }: PlaybackContext): void {
  emitNotice({ type: 'refused', reason: 'offline' });
  session.connection.checkConnection().catch(adapters.logError);
}
