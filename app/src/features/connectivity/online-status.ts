import type { Unsubscribe } from '../../utilities/event-emitter';
import type { ConnectionMonitor } from './connection-state';

export function isOnline(connection: ConnectionMonitor): boolean {
  return connection.store.getState().status === 'online';
}

/** Calls `listener` each time the status of `connection` changes to `online`. */
export function subscribeToOnlineTransition(connection: ConnectionMonitor, listener: () => void): Unsubscribe {
  return connection.store.subscribe(({ status }, previousState) => {
    if (status === 'online' && previousState.status !== 'online') {
      listener();
    }
  });
}
