import type { AppStateMonitor } from './app-state-monitor';
import type { AudioEngine } from './audio-engine';
import type { BackgroundTaskRunner } from './background-task-runner';
import type { CarBridge } from './car-bridge';
import type { Clock } from './clock';
import type { CredentialStore } from './credential-store';
import type { DeviceInfo } from './device-info';
import type { Fetch } from './fetch';
import type { FileStore } from './file-store';
import type { NetworkMonitor } from './network-monitor';
import type { DeleteDatabase, OpenDatabase } from './sqlite';
import type { SsdpClient } from './ssdp-client';
import type { SystemUi } from './system-ui';

/** Everything that the app needs from its platform. An entry point passes these to `createServices`. */
export interface Adapters {
  appStateMonitor: AppStateMonitor;
  audioEngine: AudioEngine;
  backgroundTaskRunner: BackgroundTaskRunner;
  carBridge: CarBridge;
  clock: Clock;
  credentialStore: CredentialStore;
  deleteDatabase: DeleteDatabase;
  deviceInfo: DeviceInfo;
  fetch: Fetch;
  fileStore: FileStore;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Returns a number in [0, 1), like `Math.random`. */
  getRandom: () => number;
  /** Records the failure of background work on the device. `createServices` filters out `AbortError`. */
  logError: (error: unknown) => void;
  networkMonitor: NetworkMonitor;
  openDatabase: OpenDatabase;
  ssdpClient: SsdpClient;
  systemUi: SystemUi;
}
