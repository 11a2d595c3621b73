import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import type { Adapters } from '../adapters';
import { createFetch } from '../fetch';
import { createAppStateMonitor } from './create-app-state-monitor';
import { createAudioEngine } from './create-audio-engine';
import { createBackgroundTaskRunner } from './create-background-task-runner';
import { createCarBridge } from './create-car-bridge';
import { createCredentialStore } from './create-credential-store';
import { createDeviceInfo } from './create-device-info';
import { createFileStore } from './create-file-store';
import { createFileTransfer } from './create-file-transfer';
import { createNativeClock } from './create-native-clock';
import { createNetworkMonitor } from './create-network-monitor';
import { createSsdpClient } from './create-ssdp-client';
import { createSystemUi } from './create-system-ui';
import { fetchUncached } from './fetch-uncached';
import { isCertificateError } from './is-certificate-error';
import { deleteDatabase, openDatabase } from './open-database';
import { requireLocalModule } from './require-local-module';

/** Returns the phone's adapters. None needs a screen, so the car can start the app. */
export async function createNativeAdapters(): Promise<Adapters> {
  const logError = (error: unknown) => console.error(error);
  const appStateMonitor = createAppStateMonitor();
  const clock = createNativeClock(requireLocalModule('BackgroundTimer'), logError);
  const transferFile = createFileTransfer({
    blobUtil,
    standardFetch: fetchUncached,
    clock,
    // iOS may defer a background session's transfer past the idle timeout unless it starts in the foreground.
    shouldUseBackgroundSession: () => Platform.OS === 'ios' && appStateMonitor.getState() === 'foreground',
  });
  const fileStore = createFileStore({
    fileSystem: blobUtil.fs,
    rootDirectory: `${blobUtil.fs.dirs.DocumentDir}/downloads`,
    // Android's exclusion is declared in plugins/with-backup-rules.js.
    excludeFromBackup: (path) => (Platform.OS === 'ios' ? blobUtil.ios.excludeFromBackupKey(path) : Promise.resolve()),
    transferFile,
  });

  return {
    appStateMonitor,
    audioEngine: createAudioEngine(),
    backgroundTaskRunner: createBackgroundTaskRunner(logError),
    carBridge: createCarBridge(),
    clock,
    credentialStore: createCredentialStore(),
    deleteDatabase,
    deviceInfo: createDeviceInfo(),
    fetch: createFetch({ standardFetch: fetchUncached, isCertificateError, clock }),
    fileStore,
    generateId: randomUUID,
    getRandom: Math.random,
    logError,
    networkMonitor: await createNetworkMonitor({ netInfo: NetInfo, appStateMonitor, logError }),
    openDatabase,
    ssdpClient: createSsdpClient(),
    systemUi: createSystemUi(logError),
  };
}
