import type { StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '../../adapters/entitlement-service';
import { createOutputConnection } from './output-connection';
import { getNavigationState, type PlaybackContext } from './playback-context';
import type { OutputTrack, PlaybackOutput, SkipReason } from './playback-output';
import { getQueueLength, type Queue } from './queue/queue';
import { findAvailableIndex, findIndexAfterTrackEnd, findNextIndex } from './queue/queue-navigation';
import { queryTrack } from './track-queries';

const MAX_CONSECUTIVE_FAILURES = 5;

interface StartOptions {
  playWhenReady: boolean;
  /** Defaults to 0. */
  positionMs?: number;
}

/** Connects the queue to an output: it decides which item is current and whether it may play. */
export interface PlaybackController {
  /** Begins a new listen of the current item of `queue`. Returns false, and changes nothing, if that is refused. */
  startQueue: (queue: Queue, options: StartOptions) => boolean;
  startItem: (index: number, options: StartOptions) => void;
  play: () => void;
  pause: () => void;
  seekToPosition: (positionMs: number) => void;
  setOutput: (output: PlaybackOutput | null) => void;
}

export function createPlaybackController(
  context: PlaybackContext,
  phoneOutput: PlaybackOutput,
  entitlement: StoreApi<Entitlement>,
): PlaybackController {
  const { adapters, availability, emitNotice, progressStore, session, store, updateState } = context;
  const connection = createOutputConnection(context, phoneOutput, {
    onTrackEnded: advanceQueue,
    onTrackFailed: skipFailedTrack,
    onOutputLost() {
      pause();
      setOutput(null);
      emitNotice({ type: 'outputLost' });
    },
  });
  let latestRequest: Promise<unknown> | null = null;
  let consecutiveFailureCount = 0;
  let isDisposed = false;

  /** Calls `handleResult` unless a later request or the end of the listen has superseded `request`. */
  function awaitLatestRequest<Result>(request: Promise<Result>, handleResult: (result: Result) => void): void {
    latestRequest = request;
    request
      .then((result) => {
        if (request === latestRequest) {
          handleResult(result);
        }
      })
      .catch((error: unknown) => {
        adapters.logError(error);
        pause();
      });
  }

  function checkEntitlement(): boolean {
    const isEntitled = entitlement.getState().active;
    if (!isEntitled) {
      emitNotice({ type: 'refused', reason: 'notEntitled' });
    }
    return isEntitled;
  }

  function endListen(): void {
    latestRequest = null;
    connection.endListen();
  }

  function loadCurrentItem(): void {
    const { currentItem } = store.getState();
    if (!currentItem) {
      return;
    }
    awaitLatestRequest(queryTrack(session.database.reader, currentItem.trackRowId), (track) => {
      progressStore.setState({ durationMs: track?.durationMs ?? null });
      updateState({ currentTrack: track });
      if (!store.getState().playWhenReady) {
        // A paused item stays unloaded, so that it needs no network and starts no transcode.
        connection.unloadTracks();
      } else if (track) {
        connection.playTrack(track);
      } else {
        skipFailedTrack('gone');
      }
    });
  }

  function startQueue(queue: Queue, { playWhenReady, positionMs = 0 }: StartOptions): boolean {
    if (isDisposed || (playWhenReady && !checkEntitlement())) {
      return false;
    }
    endListen();
    consecutiveFailureCount = 0;
    progressStore.setState({ positionMs, bufferedPositionMs: 0 });
    if (getQueueLength(queue) === 0) {
      progressStore.setState({ durationMs: null });
      updateState({ queue, status: 'idle', currentTrack: null });
      connection.unloadTracks();
    } else {
      updateState({ queue, status: playWhenReady ? 'buffering' : 'paused' });
      loadCurrentItem();
    }
    return true;
  }

  function startItem(index: number, options: StartOptions): void {
    startQueue({ ...store.getState().queue, currentIndex: index }, options);
  }

  function endQueue(): void {
    endListen();
    progressStore.setState({ positionMs: 0, bufferedPositionMs: 0 });
    updateState({ status: 'ended' });
    connection.unloadTracks();
  }

  function advanceQueue(playingTrack: OutputTrack | null): void {
    const { queue, playWhenReady, sleepTimer } = store.getState();
    const nextIndex = findIndexAfterTrackEnd(getNavigationState(context));
    consecutiveFailureCount = 0;
    if (sleepTimer?.type === 'endOfTrack') {
      startItem(nextIndex ?? queue.currentIndex, { playWhenReady: false });
      updateState({ sleepTimer: null });
    } else if (nextIndex === null) {
      endQueue();
    } else if (playingTrack) {
      endListen();
      progressStore.setState({ positionMs: 0, bufferedPositionMs: 0, durationMs: playingTrack.track.durationMs });
      updateState({ queue: { ...queue, currentIndex: nextIndex }, currentTrack: playingTrack.track });
      connection.acceptTransition(playingTrack);
    } else {
      startItem(nextIndex, { playWhenReady });
    }
  }

  function skipFailedTrack(reason: SkipReason): void {
    const { queue, currentTrack, playWhenReady } = store.getState();
    const nextIndex = findNextIndex(getNavigationState(context));
    const failureCount = consecutiveFailureCount + 1;
    emitNotice({ type: 'trackSkipped', reason, track: currentTrack });
    if (nextIndex === null) {
      endQueue();
    } else if (failureCount >= Math.min(MAX_CONSECUTIVE_FAILURES, getQueueLength(queue))) {
      startItem(nextIndex, { playWhenReady: false });
      emitNotice({ type: 'stoppedAfterFailures', failureCount });
    } else {
      startItem(nextIndex, { playWhenReady });
      consecutiveFailureCount = failureCount;
    }
  }

  function loadFirstAvailableItem(): void {
    const { queue, playWhenReady } = store.getState();
    if (!playWhenReady) {
      return;
    }
    const index = findAvailableIndex(getNavigationState(context), queue.currentIndex);
    if (index === null) {
      pause();
      emitNotice({ type: 'refused', reason: 'offline' });
    } else if (index === queue.currentIndex) {
      loadCurrentItem();
    } else {
      startItem(index, { playWhenReady: true });
    }
  }

  function play(): void {
    const { currentItem, playWhenReady } = store.getState();
    if (isDisposed || !currentItem || playWhenReady || !checkEntitlement()) {
      return;
    }
    if (connection.isLoaded()) {
      connection.setPlayWhenReady(true);
      return;
    }
    updateState({ status: 'buffering' });
    if (availability.isTrackAvailable(currentItem.trackRowId)) {
      loadCurrentItem();
    } else {
      // After a launch or a suspension, the offline status can be out of date.
      connection.unloadTracks();
      awaitLatestRequest(session.connection.checkConnection(), loadFirstAvailableItem);
    }
  }

  function pause(): void {
    const { status } = store.getState();
    // Pausing an interrupted player is not redundant: it stops the engine from resuming after a call.
    if (!isDisposed && status !== 'idle' && status !== 'ended') {
      connection.setPlayWhenReady(false);
    }
  }

  function setOutput(remoteOutput: PlaybackOutput | null): void {
    const output = remoteOutput ?? phoneOutput;
    if (isDisposed || output === connection.getOutput()) {
      return;
    }
    connection.selectOutput(output);
    updateState({ isOutputRemote: remoteOutput !== null });
    if (store.getState().playWhenReady) {
      updateState({ status: 'buffering' });
      loadCurrentItem();
    }
  }

  /** Keeps the position. The output is emptied, so that the system cannot resume it. */
  function releaseOutput(): void {
    endListen();
    pause();
    connection.unloadTracks();
  }

  context.addDisposer(
    entitlement.subscribe(({ active }, previous) => {
      if (previous.active && !active) {
        releaseOutput();
      }
    }),
  );
  context.addDisposer(() => {
    releaseOutput();
    isDisposed = true;
  });

  return { startQueue, startItem, play, pause, seekToPosition: connection.seekToPosition, setOutput };
}
