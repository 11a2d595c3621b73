import type { DownloadContext } from './download-context';

/** Returns why no transfer may start, or `null` when one may. */
export function getWaitingActivity({
  adapters,
  session,
  settings,
}: DownloadContext): 'waitingForWifi' | 'waitingForServer' | null {
  const { isConnected, isMetered } = adapters.networkMonitor.getState();
  if (settings.getState().isDownloadWifiOnly && (isMetered || !isConnected)) {
    return 'waitingForWifi';
  }
  // The transcode routes do not enforce the account's policy, so the first probe must have returned it.
  const { status, policy } = session.connection.store.getState();
  return status === 'online' && policy !== null ? null : 'waitingForServer';
}

/**
 * Calls `listener` when `getWaitingActivity` can have changed, until `context.signal` is aborted. `hasRouteChanged`
 * means that running transfers have an outdated network, address or Wi-Fi rule.
 */
export function subscribeToConditions(
  context: DownloadContext,
  listener: (change: { hasRouteChanged: boolean }) => void,
): void {
  const { adapters, session, settings, signal } = context;
  let lastBaseUrl = session.connection.store.getState().address?.baseUrl;
  const subscriptions = [
    adapters.networkMonitor.subscribe(() => listener({ hasRouteChanged: true })),
    settings.subscribe(({ isDownloadWifiOnly }, previousSettings) => {
      if (isDownloadWifiOnly !== previousSettings.isDownloadWifiOnly) {
        listener({ hasRouteChanged: true });
      }
    }),
    session.connection.store.subscribe(({ address }) => {
      // Each return to the foreground clears `address` until it is verified again, which is no change of route.
      const previousBaseUrl = lastBaseUrl;
      lastBaseUrl = address?.baseUrl ?? lastBaseUrl;
      listener({ hasRouteChanged: previousBaseUrl !== undefined && previousBaseUrl !== lastBaseUrl });
    }),
  ];
  signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));
}
