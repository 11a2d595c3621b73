import type { i18n as I18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import type { ProgressNotification } from '../../adapters/background-task-runner';
import type { CancelTimer } from '../../adapters/clock';
import { MINUTE_MS } from '../../utilities/time-units';
import type { DownloadContext } from './download-context';
import type { DownloadStore } from './download-store';

export const BACKGROUND_POLL_INTERVAL_MS = 15_000;
/** The foreground service holds a wake lock, so it does not wait longer than this for Wi-Fi or the server. */
export const MAX_BACKGROUND_WAIT_MS = 30 * MINUTE_MS;

/**
 * Runs Android's foreground service while downloads are pending. It stays on while they wait, because Android refuses
 * to start it again from the background, and it polls the server, which the connection monitor does not do there.
 */
export function startBackgroundDownloads(context: DownloadContext, store: DownloadStore, i18n: I18n): void {
  const { appStateMonitor, backgroundTaskRunner, clock, logError, networkMonitor } = context.adapters;
  const { connection } = context.session;
  let shownNotification: ProgressNotification | null = null;
  let cancelPoll: CancelTimer | undefined;
  let waitedMs = 0;

  function createNotification(): ProgressNotification | null {
    const { activity, completedTrackCount, pendingTrackCount } = store.getState();
    if (activity === 'idle' || waitedMs >= MAX_BACKGROUND_WAIT_MS) {
      return null;
    }
    const counts = { completedCount: completedTrackCount, totalCount: completedTrackCount + pendingTrackCount };
    // Artwork alone does not start the service.
    if (counts.totalCount === 0) {
      return null;
    }
    return {
      ...counts,
      channelName: i18n.t('downloadNotification.channelName'),
      title: i18n.t(`downloadNotification.${activity}`),
      text: i18n.t('downloadNotification.progress', counts),
    };
  }

  function showNotification(notification: ProgressNotification | null): void {
    if (!shallow(notification, shownNotification)) {
      shownNotification = notification;
      backgroundTaskRunner.setProgressNotification(notification).catch(logError);
    }
  }

  function pollServer(): void {
    cancelPoll = undefined;
    waitedMs += BACKGROUND_POLL_INTERVAL_MS;
    const isOffline = connection.store.getState().status === 'offline';
    if (isOffline && store.getState().activity === 'waitingForServer' && networkMonitor.getState().isConnected) {
      void connection.checkConnection();
    }
    updateService();
  }

  function updateService(): void {
    const { activity } = store.getState();
    if (activity === 'idle' || activity === 'downloading' || appStateMonitor.getState() === 'foreground') {
      cancelPoll?.();
      cancelPoll = undefined;
      waitedMs = 0;
    } else if (waitedMs < MAX_BACKGROUND_WAIT_MS) {
      cancelPoll ??= clock.setTimer(pollServer, BACKGROUND_POLL_INTERVAL_MS);
    }
    showNotification(createNotification());
  }

  const subscriptions = [store.subscribe(updateService), appStateMonitor.subscribe(updateService)];
  context.signal.addEventListener('abort', () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelPoll?.();
    showNotification(null);
  });
}
