import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Adapters } from '../../app/src/adapters/adapters';
import type { AppState } from '../../app/src/adapters/app-state-monitor';
import type { CredentialStore } from '../../app/src/adapters/credential-store';
import type { HttpRequest } from '../../app/src/adapters/fetch';
import type { NetworkState } from '../../app/src/adapters/network-monitor';
import type { SsdpClient } from '../../app/src/adapters/ssdp-client';
import { isAbortError } from '../../app/src/utilities/abort-error';
import { createSeededRandom } from '../../dev/seeded-random';
import { createTemporaryDirectory, registerCleanup } from './cleanup';
import { createFakeAudioEngine } from './fake-audio-engine';
import { createFakeBackgroundTaskRunner } from './fake-background-task-runner';
import { createFakeCarBridge } from './fake-car-bridge';
import { createFakeMonitor } from './fake-monitor';
import { createFakeSystemUi } from './fake-system-ui';
import { createNodeFetch } from './node-fetch';
import { createNodeFileStore } from './node-file-store';
import { createNodeSqlite } from './node-sqlite';
import { createTestClock } from './test-clock';
import { createTestProcess } from './test-process';

/** What a phone keeps when the app's process ends. */
export interface DeviceStorage {
  directory: string;
  secrets: Map<string, string>;
}

export interface TestAdapterOptions {
  /** The `storage` of earlier adapters, to launch the app again. */
  storage?: DeviceStorage;
  isClockFrozen?: boolean;
  languageTags?: string[];
  networkState?: NetworkState;
  ssdpClient?: SsdpClient;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;

export const WIFI: NetworkState = { isConnected: true, isMetered: false };
export const MOBILE_DATA: NetworkState = { isConnected: true, isMetered: true };
export const NO_NETWORK: NetworkState = { isConnected: false, isMetered: false };

const EMPTY_NETWORK_SSDP_CLIENT: SsdpClient = {
  subscribe: () => () => undefined,
  sendDatagram: () => Promise.resolve('sent'),
  closeSocket: () => Promise.resolve(),
};

function createMemoryCredentialStore(secrets: Map<string, string>): CredentialStore {
  return {
    getSecret: (key) => Promise.resolve(secrets.get(key) ?? null),
    setSecret(key, secret) {
      secrets.set(key, secret);
      return Promise.resolve();
    },
    deleteSecret(key) {
      secrets.delete(key);
      return Promise.resolve();
    },
  };
}

/** Returns one launch of the app on a phone: real HTTP, SQLite and files, and fakes that the test drives. */
export function createTestAdapters(options: TestAdapterOptions = {}) {
  const storage = options.storage ?? { directory: createTemporaryDirectory(), secrets: new Map<string, string>() };
  const testProcess = createTestProcess();
  const clock = createTestClock({ isFrozen: options.isClockFrozen, waitForIdle: testProcess.waitForIdle });
  const sqlite = createNodeSqlite(storage.directory, testProcess);
  const nodeFetch = createNodeFetch(clock);
  const requests: HttpRequest[] = [];
  const loggedErrors: unknown[] = [];

  const adapters = {
    appStateMonitor: createFakeMonitor<AppState>('foreground'),
    audioEngine: createFakeAudioEngine(),
    backgroundTaskRunner: createFakeBackgroundTaskRunner(),
    carBridge: createFakeCarBridge(),
    clock,
    credentialStore: createMemoryCredentialStore(storage.secrets),
    deleteDatabase: sqlite.deleteDatabase,
    deviceInfo: {
      deviceName: 'Test phone',
      appVersion: '1.0.0',
      getLanguageTags: () => options.languageTags ?? ['en-US'],
    },
    fetch(request: HttpRequest) {
      requests.push(request);
      return testProcess.runOperation((signal) => nodeFetch({ ...request, signal }), request.signal);
    },
    fileStore: createNodeFileStore(path.join(storage.directory, 'downloads'), testProcess),
    generateId: (): string => randomUUID(),
    getRandom: createSeededRandom(1),
    logError(error: unknown) {
      if (!isAbortError(error)) {
        loggedErrors.push(error);
      }
    },
    networkMonitor: createFakeMonitor(options.networkState ?? WIFI),
    openDatabase: sqlite.openDatabase,
    ssdpClient: options.ssdpClient ?? EMPTY_NETWORK_SSDP_CLIENT,
    systemUi: createFakeSystemUi(),
  } satisfies Adapters;

  /** Ends the app as the system does: nothing is disposed, and no timer, request or statement completes. */
  async function killProcess(): Promise<void> {
    testProcess.kill();
    clock.cancelTimers();
    await testProcess.waitForIdle();
  }

  registerCleanup(killProcess);
  return { ...adapters, storage, sqlite, requests, loggedErrors, killProcess, waitForIdle: testProcess.waitForIdle };
}
