import type { NetInfoConfiguration } from '@react-native-community/netinfo';
import { createEventEmitter } from '../../utilities/event-emitter';
import type { Adapters } from '../adapters';
import type { NetworkMonitor, NetworkState } from '../network-monitor';

/** The fields of netinfo's state that identify a network. */
export interface NetworkInfo {
  type: string;
  isConnected: boolean | null;
  details: { isConnectionExpensive: boolean; ipAddress?: string | null } | null;
}

interface NetworkMonitorOptions extends Pick<Adapters, 'appStateMonitor' | 'logError'> {
  netInfo: {
    configure: (configuration: Partial<NetInfoConfiguration>) => void;
    refresh: () => Promise<NetworkInfo>;
    addEventListener: (listener: (network: NetworkInfo) => void) => unknown;
  };
}

export async function createNetworkMonitor({
  netInfo,
  appStateMonitor,
  logError,
}: NetworkMonitorOptions): Promise<NetworkMonitor> {
  // The default reachability check polls a Google URL.
  netInfo.configure({ reachabilityShouldRun: () => false });
  const changes = createEventEmitter<NetworkState>();
  let network = await netInfo.refresh();

  function getState(): NetworkState {
    return { isConnected: network.isConnected ?? true, isMetered: network.details?.isConnectionExpensive ?? false };
  }

  netInfo.addEventListener((nextNetwork) => {
    // Android also reports each change of signal strength.
    if (getNetworkKey(nextNetwork) !== getNetworkKey(network)) {
      network = nextNetwork;
      changes.emit(getState());
    }
  });
  // A suspended iOS app receives no network events.
  appStateMonitor.subscribe((appState) => {
    if (appState === 'foreground') {
      netInfo.refresh().catch(logError);
    }
  });

  return { subscribe: changes.subscribe, getState };
}

/** The IP address tells two Wi-Fi networks apart, because reading the SSID needs the location permission. */
function getNetworkKey({ type, isConnected, details }: NetworkInfo): string {
  return JSON.stringify([type, isConnected, details?.isConnectionExpensive, details?.ipAddress]);
}
