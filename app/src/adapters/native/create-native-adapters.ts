import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { fetch as expoFetch } from 'expo/fetch';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';
import type { Adapters } from '../adapters';
import { systemClock } from '../clock';
import { createFetch } from '../fetch';
import { createAppStateMonitor } from './create-app-state-monitor';
import { createAudioEngine } from './create-audio-engine';
import { createBackgroundTaskRunner } from './create-background-task-runner';
import { createCarBridge } from './create-car-bridge';
import { createCredentialStore } from './create-credential-store';
import { createDeviceInfo } from './create-device-info';
import { createFileStore } from './create-file-store';
import { createFileTransfer } from './create-file-transfer';
import { createNetworkMonitor } from './create-network-monitor';
import { createSsdpClient } from './create-ssdp-client';
import { createSystemUi } from './create-system-ui';
import { isCertificateError } from './is-certificate-error';
import { deleteDatabase, openDatabase } from './open-database';

/** Returns the phone's adapters. None needs a screen, so the car can start the app. */
export async function createNativeAdapters(): Promise<Adapters> {
  const logError = (error: unknown) => console.error(error);
  const appStateMonitor = createAppStateMonitor();
  const transferFile = createFileTransfer({
    blobUtil,
    standardFetch: expoFetch,
    clock: systemClock,
    hasBackgroundSession: Platform.OS === 'ios',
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
    clock: systemClock,
    credentialStore: createCredentialStore(),
    deleteDatabase,
    deviceInfo: createDeviceInfo(),
    fetch: createFetch({ standardFetch: expoFetch, isCertificateError, clock: systemClock }),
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
