import type { Adapters } from '../../adapters/adapters';
import { waitForDelay } from '../../adapters/clock';
import type { SsdpDatagram } from '../../adapters/ssdp-client';
import { type CastTarget, createTargetList } from './target-list';
import { type DeviceDescription, fetchDeviceDescription } from './upnp/device-description';
import { parseLocationUrl, SEARCH_MESSAGE } from './upnp/ssdp-messages';
import { ignoreRendererError } from './upnp/upnp-error';

const SEARCH_DURATION_MS = 10_000;
const SEARCH_INTERVAL_MS = 60_000;
/** Wi-Fi does not retransmit multicast datagrams. */
const DATAGRAM_INTERVAL_MS = 2000;
/** Per search. A bridge can serve one renderer for each room from one address. */
const MAX_REQUESTS_PER_ADDRESS = 32;

/** `idle` is also the time between two searches. */
export type DiscoveryStatus = 'idle' | 'searching' | 'permissionDenied' | 'noNetwork';

export interface DiscoveryState {
  /** In the order of their first answer, so that rows do not move while the user chooses. */
  targets: CastTarget[];
  discoveryStatus: DiscoveryStatus;
}

export interface RendererDiscovery {
  /** Searches now and every minute, until every caller has called the returned function. */
  startDiscovery: () => () => void;
  getDescription: (targetId: string) => DeviceDescription | null;
  dispose: () => void;
}

interface RendererDiscoveryOptions {
  adapters: Pick<Adapters, 'appStateMonitor' | 'clock' | 'fetch' | 'logError' | 'networkMonitor' | 'ssdpClient'>;
  updateState: (state: Partial<DiscoveryState>) => void;
  getActiveTargetId: () => string | null;
}

export function createRendererDiscovery(options: RendererDiscoveryOptions): RendererDiscovery {
  const { adapters, updateState, getActiveTargetId } = options;
  const { clock, logError, ssdpClient } = adapters;
  const targetList = createTargetList(clock, (targets) => updateState({ targets }));
  const callers = new Set<symbol>();
  let searchController = new AbortController();

  function createDatagramHandler(signal: AbortSignal): (datagram: SsdpDatagram) => Promise<void> {
    const requestedUrls = new Set<string>();
    const requestCounts = new Map<string, number>();
    return async (datagram) => {
      const locationUrl = parseLocationUrl(datagram);
      const requestCount = requestCounts.get(datagram.senderAddress) ?? 0;
      if (locationUrl === null || requestedUrls.has(locationUrl) || requestCount >= MAX_REQUESTS_PER_ADDRESS) {
        return;
      }
      requestedUrls.add(locationUrl);
      requestCounts.set(datagram.senderAddress, requestCount + 1);
      const description = await fetchDeviceDescription(adapters.fetch, locationUrl, signal).catch(ignoreRendererError);
      if (description) {
        targetList.recordResponse(description);
      } else {
        // A Samsung TV's description is occasionally empty, so its next answer is tried again.
        requestedUrls.delete(locationUrl);
      }
    };
  }

  async function runSearch(signal: AbortSignal): Promise<void> {
    const handleDatagram = createDatagramHandler(signal);
    const unsubscribe = ssdpClient.subscribe((datagram) => {
      handleDatagram(datagram).catch(logError);
    });
    let discoveryStatus: DiscoveryStatus = 'searching';
    updateState({ discoveryStatus });
    try {
      for (let elapsedMs = 0; elapsedMs < SEARCH_DURATION_MS; elapsedMs += DATAGRAM_INTERVAL_MS) {
        targetList.removeExpiredTargets(getActiveTargetId());
        // iOS refuses a send while its permission prompt is open, so a refusal does not end the search.
        const result = await ssdpClient.sendDatagram(SEARCH_MESSAGE);
        signal.throwIfAborted();
        discoveryStatus = result === 'sent' ? 'searching' : result;
        updateState({ discoveryStatus });
        await waitForDelay(clock, DATAGRAM_INTERVAL_MS, signal);
      }
    } finally {
      unsubscribe();
      // After an abort, the socket and the status can already belong to the next search.
      if (!signal.aborted) {
        endSearch(discoveryStatus === 'searching' ? 'idle' : discoveryStatus);
      }
    }
  }

  function endSearch(discoveryStatus: DiscoveryStatus): void {
    updateState({ discoveryStatus });
    ssdpClient.closeSocket().catch(logError);
  }

  async function runSearches(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await runSearch(signal).catch(logError);
      await waitForDelay(clock, SEARCH_INTERVAL_MS - SEARCH_DURATION_MS, signal);
    }
  }

  function restartSearches(): void {
    if (callers.size > 0) {
      searchController.abort();
      searchController = new AbortController();
      runSearches(searchController.signal).catch(logError);
    }
  }

  function removeCaller(caller: symbol): void {
    if (callers.delete(caller) && callers.size === 0) {
      searchController.abort();
      endSearch('idle');
    }
  }

  const unsubscribeFromNetwork = adapters.networkMonitor.subscribe(restartSearches);
  const unsubscribeFromAppState = adapters.appStateMonitor.subscribe((appState) => {
    // The user can have granted the permission in the system settings.
    if (appState === 'foreground') {
      restartSearches();
    }
  });

  return {
    getDescription: targetList.getDescription,
    startDiscovery() {
      const caller = Symbol();
      callers.add(caller);
      restartSearches();
      return () => removeCaller(caller);
    },
    dispose() {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      callers.forEach(removeCaller);
    },
  };
}
