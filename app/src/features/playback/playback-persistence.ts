import { shallow } from 'zustand/vanilla/shallow';
import type { CancelTimer } from '../../adapters/clock';
import type { PlaybackContext } from './playback-context';
import { type StoredPlayback, writeStoredPlayback } from './stored-playback';

/** The largest error of the restored position after the process is killed. */
const POSITION_SAVE_INTERVAL_MS = 5000;
const RETRY_DELAY_MS = 30_000;

export interface PlaybackPersistence {
  /** Resolves when the present state is stored, or when its write has failed and been logged. */
  saveState: () => Promise<void>;
}

/** Stores each change at once. Changes that are made during a write share the next one. */
export function startPlaybackPersistence(context: PlaybackContext, restored: StoredPlayback): PlaybackPersistence {
  const { adapters, progressStore, session, store } = context;
  let storedState = restored;
  let requestedState = restored;
  let latestWrite = Promise.resolve();
  let cancelRetry: CancelTimer | undefined;
  let isDisposed = false;

  function getSnapshot(): StoredPlayback {
    const { queue, repeatMode, isRadioEnabled } = store.getState();
    return { queue, repeatMode, isRadioEnabled, positionMs: progressStore.getState().positionMs };
  }

  async function writeChanges(): Promise<void> {
    const snapshot = getSnapshot();
    if (!shallow(snapshot, storedState)) {
      await session.database.runTransaction([], (transaction) =>
        writeStoredPlayback(transaction, snapshot, storedState.queue),
      );
      storedState = snapshot;
    }
  }

  /** A paused player makes no further change that would repeat the write. */
  function handleWriteFailure(error: unknown): void {
    adapters.logError(error);
    cancelRetry?.();
    if (!isDisposed) {
      cancelRetry = adapters.clock.setTimer(() => void saveState(), RETRY_DELAY_MS);
    }
  }

  function saveState(): Promise<void> {
    requestedState = getSnapshot();
    latestWrite = latestWrite.then(writeChanges).catch(handleWriteFailure);
    return latestWrite;
  }

  function saveIfChanged(): void {
    const { positionMs, ...settings } = getSnapshot();
    const { positionMs: requestedPositionMs, ...requestedSettings } = requestedState;
    // While not playing, every change of position is a seek and is stored.
    const minDistanceMs = store.getState().status === 'playing' ? POSITION_SAVE_INTERVAL_MS : 1;
    if (!shallow(settings, requestedSettings) || Math.abs(positionMs - requestedPositionMs) >= minDistanceMs) {
      void saveState();
    }
  }

  context.addDisposer(store.subscribe(saveIfChanged));
  context.addDisposer(progressStore.subscribe(saveIfChanged));
  // Leaving the foreground is the last event before the user can kill the app.
  context.addDisposer(adapters.appStateMonitor.subscribe(() => void saveState()));
  context.addDisposer(() => {
    isDisposed = true;
    cancelRetry?.();
  });
  return { saveState };
}
