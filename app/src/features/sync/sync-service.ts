import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import { type CancelTimer, waitForDelay } from '../../adapters/clock';
import { createTaskQueue, type EnqueueTask } from '../../utilities/task-queue';
import { MINUTE_MS } from '../../utilities/time-units';
import { logUnexpectedError } from '../connectivity/log-unexpected-error';
import { subscribeToOnlineTransition } from '../connectivity/online-status';
import type { ServerSession } from '../servers/server-session';
import { type ContentRequest, fetchContent } from './fetch-content';
import { syncCatalog, type SyncProgress, type SyncRun, syncTracks } from './run-sync';
import { loadSyncSummary, type SyncSummary } from './sync-summary';

const MIN_FOREGROUND_INTERVAL_MS = 30_000;
const RETRY_DELAYS_MS = [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const IDLE_POLL_INTERVAL_MS = 100;
/** A sync that yields still makes progress at this interval, so that a stuck player cannot block it. */
const MAX_IDLE_WAIT_MS = 5000;

export interface SyncState extends SyncSummary {
  activity: 'idle' | 'syncing' | 'waitingForUnmeteredNetwork' | 'failed';
  /** Set during a pass over all albums or all tracks. */
  progress: SyncProgress | null;
}

export interface SyncService {
  store: StoreApi<SyncState>;
  /** Restarts the sync. Resolves when all but a long pass over the tracks is done, or the sync has failed. */
  refreshLibrary: () => Promise<void>;
  /** Lets the bulk track pass use the current metered network. */
  allowMeteredSync: () => void;
  /** Requests and stores what a screen shows. The sync pauses meanwhile. */
  fetchContent: (request: ContentRequest, signal: AbortSignal) => Promise<void>;
  /** Serializes playlist edits with the sync's playlist refreshes, so that a stale response never follows an edit. */
  enqueuePlaylistTask: EnqueueTask;
  dispose: () => Promise<void>;
}

interface SyncServiceOptions {
  session: ServerSession;
  adapters: Pick<Adapters, 'appStateMonitor' | 'clock' | 'logError' | 'networkMonitor'>;
  /** Returns true while audio is waiting for the network. */
  isPlaybackBuffering: () => boolean;
}

/** Syncs now, and again on foreground, when the server returns and when the network stops being metered. */
export async function createSyncService({
  session,
  adapters,
  isPlaybackBuffering,
}: SyncServiceOptions): Promise<SyncService> {
  const { api, connection, database } = session;
  const { appStateMonitor, clock, networkMonitor } = adapters;
  const summary = await loadSyncSummary(database);
  const store = createStore<SyncState>(() => ({ activity: 'idle', progress: null, ...summary.store.getState() }));
  const enqueueRun = createTaskQueue();
  const enqueuePlaylistTask = createTaskQueue();
  let runController = new AbortController();
  let cancelRetry: CancelTimer | undefined;
  let lastStartedAtMs = 0;
  let userRequestCount = 0;
  let isMeteredSyncAllowed = false;
  let isDisposed = false;

  async function waitForIdleNetwork(signal: AbortSignal): Promise<void> {
    const deadlineMs = clock.getMonotonicMs() + MAX_IDLE_WAIT_MS;
    while ((userRequestCount > 0 || isPlaybackBuffering()) && clock.getMonotonicMs() < deadlineMs) {
      await waitForDelay(clock, IDLE_POLL_INTERVAL_MS, signal);
    }
  }

  function createRun(signal: AbortSignal): SyncRun {
    return {
      api,
      clock,
      database,
      signal,
      enqueuePlaylistTask,
      canFetchBulk: isMeteredSyncAllowed || !networkMonitor.getState().isMetered,
      waitForIdleNetwork: () => waitForIdleNetwork(signal),
      reportProgress: (progress) => store.setState({ progress }),
      reportComplete: (itemTypes) =>
        summary.updateValues({ completeTypes: [...new Set([...store.getState().completeTypes, ...itemTypes])] }),
      reportIncomplete: (itemTypes) =>
        summary.updateValues({
          completeTypes: store.getState().completeTypes.filter((type) => !itemTypes.includes(type)),
        }),
    };
  }

  async function executeRun(signal: AbortSignal, onCatalogSynced: () => void): Promise<void> {
    const run = createRun(signal);
    signal.throwIfAborted();
    await syncCatalog(run);
    onCatalogSynced();
    const isComplete = await syncTracks(run);
    await summary.updateValues({ lastSyncedAtMs: clock.getNowMs() });
    signal.throwIfAborted();
    store.setState({ activity: isComplete ? 'idle' : 'waitingForUnmeteredNetwork' });
  }

  function handleFailure(error: unknown, retryCount: number): void {
    logUnexpectedError(adapters, error);
    store.setState({ activity: 'failed', progress: null });
    const delayMs = RETRY_DELAYS_MS[retryCount];
    if (delayMs !== undefined && appStateMonitor.getState() === 'foreground') {
      cancelRetry = clock.setTimer(() => void startRun(retryCount + 1), delayMs);
    }
  }

  function stopRun(): void {
    cancelRetry?.();
    runController.abort();
  }

  function refreshLibrary(): Promise<void> {
    return isDisposed ? Promise.resolve() : startRun(0);
  }

  function startRun(retryCount: number): Promise<void> {
    stopRun();
    runController = new AbortController();
    lastStartedAtMs = clock.getNowMs();
    store.setState({ activity: 'syncing' });
    const { signal } = runController;
    return new Promise((resolve) => {
      enqueueRun(() => executeRun(signal, resolve)).catch((error: unknown) => {
        if (!signal.aborted) {
          handleFailure(error, retryCount);
        }
        resolve();
      });
    });
  }

  const subscriptions = [
    summary.store.subscribe((values) => store.setState(values)),
    subscribeToOnlineTransition(connection, () => {
      if (store.getState().activity !== 'syncing') {
        void refreshLibrary();
      }
    }),
    networkMonitor.subscribe(() => {
      isMeteredSyncAllowed = false;
      if (store.getState().activity !== 'idle') {
        void refreshLibrary();
      }
    }),
    appStateMonitor.subscribe((appState) => {
      const { activity } = store.getState();
      const isDue = activity === 'failed' || Math.abs(clock.getNowMs() - lastStartedAtMs) >= MIN_FOREGROUND_INTERVAL_MS;
      if (appState === 'foreground' && isDue && activity !== 'syncing') {
        void refreshLibrary();
      }
    }),
  ];
  void refreshLibrary();

  return {
    store,
    refreshLibrary,
    enqueuePlaylistTask,
    allowMeteredSync() {
      isMeteredSyncAllowed = true;
      void refreshLibrary();
    },
    async fetchContent(request, signal) {
      userRequestCount += 1;
      try {
        await fetchContent({ api, clock, database, signal }, request);
      } finally {
        userRequestCount -= 1;
      }
    },
    async dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopRun();
      await enqueueRun(() => Promise.resolve());
    },
  };
}
