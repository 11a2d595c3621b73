import type { StoreApi } from 'zustand/vanilla';
import { createEventEmitter } from '../../../utilities/event-emitter';
import type { Settings } from '../../settings/settings';
import type { PlaybackContext } from '../playback-context';
import type { OutputEvent, OutputTrack, PlaybackOutput } from '../playback-output';
import { createBitrateLimiter } from './bitrate-limiter';
import { createNextStreamLoader } from './next-stream-loader';
import { subscribeToReconnection } from './reconnection';
import { createStreamPlayer, type FailureKind, type StreamEvent } from './stream-player';
import { createStreamRecovery, type StreamRecovery } from './stream-recovery';
import { createStreamResolver, type PhoneStream } from './stream-resolver';

interface CurrentTrack extends OutputTrack {
  recovery: StreamRecovery;
  /** True from a failure until a stream is ready again. */
  isRecovering: boolean;
}

/** Plays on the phone's audio engine, and replaces a failed or stalling stream at the same position. */
export function createPhoneOutput(context: PlaybackContext, settings: StoreApi<Settings>): PlaybackOutput {
  const { audioEngine, clock, logError, networkMonitor } = context.adapters;
  const events = createEventEmitter<OutputEvent>();
  const limiter = createBitrateLimiter(clock);
  const resolver = createStreamResolver(context, settings, limiter);
  const player = createStreamPlayer(context);
  const nextStreamLoader = createNextStreamLoader(context, player, resolver);
  let currentTrack: CurrentTrack | null = null;
  let playWhenReady = false;
  /** The load or the recovery that is in progress. */
  let operationController = new AbortController();

  function startOperation(runOperation: (signal: AbortSignal) => Promise<void>): void {
    operationController.abort();
    operationController = new AbortController();
    runOperation(operationController.signal).catch(logError);
  }

  function beginTrack({ listenId, track }: OutputTrack): CurrentTrack {
    operationController.abort();
    nextStreamLoader.setNextTrack(null);
    currentTrack = { listenId, track, recovery: createStreamRecovery(context, limiter, track), isRecovering: false };
    return currentTrack;
  }

  /** Keeps another track from being heard, or shown in the notification, while `track` waits for the server. */
  function unloadOtherTrack({ listenId }: CurrentTrack): void {
    if (player.getLoadedStream()?.listenId !== listenId) {
      events.emit({ type: 'stream', listenId, stream: null });
      player.unloadStreams();
    }
  }

  function loadStream(track: CurrentTrack): void {
    startOperation(async (signal) => {
      const stream = await resolver
        .resolveStream(track, track.recovery.failedTypes)
        .catch(() => 'unreachable' as const);
      if (signal.aborted) {
        return;
      }
      if (stream === 'unreachable') {
        // A stalling stream that could not be replaced keeps playing until it fails.
        if (!player.getActiveStream()) {
          recoverStream(track, 'network', null);
        }
      } else if (stream === null) {
        events.emit({ type: 'failed', listenId: track.listenId, reason: 'unplayable' });
      } else {
        player.loadStream(stream, playWhenReady);
        events.emit({ type: 'stream', listenId: track.listenId, stream: stream.info });
        nextStreamLoader.updateNextStream();
      }
    });
  }

  function recoverStream(track: CurrentTrack, kind: FailureKind, stream: PhoneStream | null): void {
    track.isRecovering = true;
    unloadOtherTrack(track);
    events.emit({ type: 'state', listenId: track.listenId, state: 'reconnecting' });
    if (!playWhenReady) {
      return;
    }
    startOperation(async (signal) => {
      const failure = { kind, stream, positionMs: player.getPositionMs() };
      const decision = await track.recovery.decideRecovery(failure, signal);
      if (signal.aborted) {
        return;
      }
      if (decision === 'retry') {
        loadStream(track);
      } else if (decision === 'pause') {
        setPlayWhenReady(false);
        events.emit({ type: 'interruption', playWhenReady: false });
      } else {
        events.emit({ type: 'failed', listenId: track.listenId, reason: decision });
      }
    });
  }

  /** Recovery runs only while the user expects audio: a pause suspends it, and play retries at once. */
  function recordPlayWhenReady(newPlayWhenReady: boolean): void {
    playWhenReady = newPlayWhenReady;
    if (!currentTrack?.isRecovering || player.getActiveStream()) {
      return;
    }
    if (playWhenReady) {
      loadStream(currentTrack);
    } else {
      operationController.abort();
    }
  }

  function setPlayWhenReady(newPlayWhenReady: boolean): void {
    audioEngine.setPlayWhenReady(newPlayWhenReady).catch(logError);
    recordPlayWhenReady(newPlayWhenReady);
  }

  function handleStreamEnd(listenId: string, positionMs: number, nextStream: PhoneStream | null): void {
    if (!nextStream) {
      operationController.abort();
      events.emit({ type: 'ended', listenId, positionMs, nextListenId: null });
      return;
    }
    beginTrack(nextStream);
    events.emit({ type: 'ended', listenId, positionMs, nextListenId: nextStream.listenId });
    events.emit({ type: 'stream', listenId: nextStream.listenId, stream: nextStream.info });
    events.emit({ type: 'state', listenId: nextStream.listenId, state: 'ready' });
  }

  function handleStreamEvent(event: StreamEvent): void {
    if (!currentTrack) {
      return;
    }
    const { listenId } = currentTrack;
    if (event.type === 'state') {
      if (event.state === 'ready') {
        currentTrack.isRecovering = false;
      }
      events.emit({ type: 'state', listenId, state: currentTrack.isRecovering ? 'reconnecting' : event.state });
    } else if (event.type === 'progress') {
      events.emit({ type: 'progress', listenId, ...event.progress });
    } else if (event.type === 'stall' && event.stream.type !== 'file') {
      const canTranscode = context.session.connection.store.getState().policy?.canTranscode ?? true;
      if (canTranscode && limiter.recordStall(event.stream.info.bitrateKbps)) {
        loadStream(currentTrack);
      }
    } else if (event.type === 'ended') {
      handleStreamEnd(listenId, event.positionMs, event.nextStream);
    } else if (event.type === 'failure') {
      recoverStream(currentTrack, event.kind, event.stream);
    }
  }

  /** Moves a stream off an address that is no longer in use. A fully buffered track needs no address. */
  function reloadAfterAddressChange(): void {
    const streamBaseUrl = player.getActiveStream()?.baseUrl;
    const { bufferedPositionMs, durationMs } = context.progressStore.getState();
    const hasMoved = streamBaseUrl && streamBaseUrl !== context.session.connection.store.getState().address?.baseUrl;
    if (currentTrack && hasMoved && bufferedPositionMs < (durationMs ?? Infinity)) {
      loadStream(currentTrack);
    }
  }

  context.addDisposer(player.subscribe(handleStreamEvent));
  context.addDisposer(subscribeToReconnection(context.session.connection, reloadAfterAddressChange));
  context.addDisposer(networkMonitor.subscribe(limiter.removeLimit));
  context.addDisposer(limiter.removeLimit);
  context.addDisposer(
    audioEngine.subscribe((event) => {
      if (event.type === 'interruption') {
        recordPlayWhenReady(event.playWhenReady);
        events.emit(event);
      }
    }),
  );

  return {
    subscribe: events.subscribe,
    loadTrack(outputTrack, positionMs, newPlayWhenReady) {
      playWhenReady = newPlayWhenReady;
      player.detachStream();
      player.seekToPosition(positionMs);
      const track = beginTrack(outputTrack);
      // Without an address, resolving a stream waits for a probe.
      if (outputTrack.track.downloadState !== 'done' && !context.session.connection.store.getState().address) {
        unloadOtherTrack(track);
      }
      loadStream(track);
    },
    setNextTrack: nextStreamLoader.setNextTrack,
    setPlayWhenReady,
    seekToPosition: player.seekToPosition,
    unloadTracks() {
      operationController.abort();
      currentTrack = null;
      player.unloadStreams();
      nextStreamLoader.setNextTrack(null);
    },
  };
}
