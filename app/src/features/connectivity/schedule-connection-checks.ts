import type { Adapters } from '../../adapters/adapters';
import type { CancelTimer } from '../../adapters/clock';
import type { ConnectionMonitor } from './connection-state';

export const OFFLINE_RETRY_INTERVAL_MS = 4000;

/**
 * Checks `connection` now, on each network change and return to the foreground, and repeatedly while the server is
 * offline in the foreground. In the background nothing is polled. Stops when `signal` is aborted.
 */
export function scheduleConnectionChecks(
  connection: ConnectionMonitor,
  { appStateMonitor, clock, networkMonitor }: Pick<Adapters, 'appStateMonitor' | 'clock' | 'networkMonitor'>,
  signal: AbortSignal,
): void {
  let cancelRetry: CancelTimer | undefined;

  function scheduleRetry(): void {
    cancelRetry?.();
    const isOffline = connection.store.getState().status === 'offline';
    if (isOffline && appStateMonitor.getState() === 'foreground' && networkMonitor.getState().isConnected) {
      cancelRetry = clock.setTimer(() => void connection.checkConnection(), OFFLINE_RETRY_INTERVAL_MS);
    }
  }

  const subscriptions = [
    connection.store.subscribe(scheduleRetry),
    networkMonitor.subscribe(() => void connection.resetConnection()),
    // A suspended app can miss a network change, so its address is verified again.
    appStateMonitor.subscribe((appState) => {
      if (appState === 'foreground') {
        void connection.resetConnection();
      } else {
        cancelRetry?.();
      }
    }),
  ];
  signal.addEventListener('abort', () => {
    cancelRetry?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  });
  void connection.checkConnection();
}
