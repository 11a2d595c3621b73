import type { EventSource } from '../utilities/event-emitter';

export interface NetworkState {
  /** True on any network, with or without internet access. */
  isConnected: boolean;
  /** True on mobile data and on hotspots. */
  isMetered: boolean;
}

/** Emits on every change of network, including a move between two Wi-Fi networks. */
export interface NetworkMonitor extends EventSource<NetworkState> {
  getState: () => NetworkState;
}
