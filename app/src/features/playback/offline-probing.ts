import type { CancelTimer } from '../../adapters/clock';
import { getNavigationState, type PlaybackContext } from './playback-context';
import { getQueueItem } from './queue/queue';
import { findIndexAfterTrackEnd } from './queue/queue-navigation';

const OFFLINE_PROBE_INTERVAL_MS = 15_000;

/**
 * Probes an offline server while music plays and the next track is not downloaded. The connection monitor does not
 * poll in the background, so after one dropout playback would pass over every streamed track of the queue.
 */
export function startOfflineProbing(context: PlaybackContext): void {
  const { availability, session, store } = context;
  const { clock, logError, networkMonitor } = context.adapters;
  let cancelProbe: CancelTimer | undefined;

  function isProbeNeeded(): boolean {
    if (!store.getState().playWhenReady || session.connection.store.getState().status !== 'offline') {
      return false;
    }
    const navigation = getNavigationState(context);
    const nextIndex = findIndexAfterTrackEnd({ ...navigation, availableRowIds: null });
    const nextItem = nextIndex === null ? null : getQueueItem(navigation.queue, nextIndex);
    return nextItem !== null && !availability.isTrackAvailable(nextItem.trackRowId);
  }

  function probeServer(): void {
    cancelProbe = undefined;
    if (isProbeNeeded() && networkMonitor.getState().isConnected) {
      session.connection.checkConnection().catch(logError);
    }
    scheduleProbe();
  }

  function scheduleProbe(): void {
    if (isProbeNeeded()) {
      cancelProbe ??= clock.setTimer(probeServer, OFFLINE_PROBE_INTERVAL_MS);
    }
  }

  context.addDisposer(store.subscribe(scheduleProbe));
  context.addDisposer(availability.subscribe(scheduleProbe));
  context.addDisposer(() => cancelProbe?.());
}
