import type { Adapters } from '../../../adapters/adapters';
import type { Unsubscribe } from '../../../utilities/event-emitter';
import type { ConnectionMonitor } from '../../connectivity/connection-state';

/** Calls `listener` when the server is online again, or answers at another address. */
export function subscribeToReconnection(connection: ConnectionMonitor, listener: () => void): Unsubscribe {
  return connection.store.subscribe(({ status, address }, previous) => {
    const hasChanged = status !== previous.status || address?.baseUrl !== previous.address?.baseUrl;
    if (hasChanged && status === 'online' && address) {
      listener();
    }
  });
}

interface RetryWaitOptions {
  adapters: Pick<Adapters, 'clock' | 'networkMonitor'>;
  connection: ConnectionMonitor;
  delayMs: number;
  signal: AbortSignal;
}

/** Resolves after `delayMs`, or sooner when the network changes, the server returns or `signal` is aborted. */
export function waitForRetry({ adapters, connection, delayMs, signal }: RetryWaitOptions): Promise<void> {
  return new Promise((resolve) => {
    const cleanupCallbacks = [
      adapters.clock.setTimer(endWait, delayMs),
      adapters.networkMonitor.subscribe(endWait),
      subscribeToReconnection(connection, endWait),
      () => signal.removeEventListener('abort', endWait),
    ];
    function endWait(): void {
      cleanupCallbacks.forEach((runCleanup) => runCleanup());
      resolve();
    }
    signal.addEventListener('abort', endWait);
    if (signal.aborted) {
      endWait();
    }
  });
}
