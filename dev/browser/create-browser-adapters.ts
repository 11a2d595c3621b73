import { version } from '../../app/package.json';
import type { Adapters } from '../../app/src/adapters/adapters';
import { systemClock } from '../../app/src/adapters/clock';
import { createFetch } from '../../app/src/adapters/fetch';
import { createBrowserAudioEngine } from './browser-audio-engine';
import { createBrowserFileStore } from './browser-file-store';
import { createBrowserSqlite } from './browser-sqlite';
import { createBrowserSsdpClient } from './browser-ssdp-client';
import { browserSystemUi } from './browser-system-ui';

function createMonitor<const State>(eventNames: string[], getState: () => State) {
  return {
    getState,
    subscribe(listener: (state: State) => void) {
      const controller = new AbortController();
      eventNames.forEach((name) => window.addEventListener(name, () => listener(getState()), controller));
      return () => controller.abort();
    },
  };
}

const ignoreCall = () => Promise.resolve();

export async function createBrowserAdapters(): Promise<Adapters> {
  const isMetered = new URLSearchParams(location.search).get('network') === 'mobile';
  return {
    ...createBrowserSqlite(),
    appStateMonitor: createMonitor(['visibilitychange'], () => (document.hidden ? 'background' : 'foreground')),
    audioEngine: createBrowserAudioEngine(),
    clock: systemClock,
    credentialStore: {
      getSecret: (key) => Promise.resolve(localStorage.getItem(key)),
      setSecret: (key, secret) => Promise.resolve(localStorage.setItem(key, secret)),
      deleteSecret: (key) => Promise.resolve(localStorage.removeItem(key)),
    },
    deviceInfo: { deviceName: 'Browser preview', appVersion: version, getLanguageTags: () => [...navigator.languages] },
    // A browser does not tell a page why a request failed.
    fetch: createFetch({ clock: systemClock, standardFetch: fetch, isCertificateError: () => false }),
    fileStore: await createBrowserFileStore(),
    generateId: () => crypto.randomUUID(),
    getRandom: Math.random,
    logError: console.error,
    networkMonitor: createMonitor(['online', 'offline'], () => ({ isConnected: navigator.onLine, isMetered })),
    ssdpClient: createBrowserSsdpClient(),
    systemUi: browserSystemUi,
    // A browser tab is never suspended and has no car.
    backgroundTaskRunner: {
      canRunIndefinitely: true,
      beginTask: () => ({ end: () => undefined }),
      setProgressNotification: ignoreCall,
    },
    carBridge: {
      subscribe: () => () => undefined,
      resolveBrowseRequest: ignoreCall,
      invalidateNodes: ignoreCall,
      showError: ignoreCall,
    },
  };
}
