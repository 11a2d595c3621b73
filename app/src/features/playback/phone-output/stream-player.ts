import type { AudioEngineEvent } from '../../../adapters/audio-engine';
import type { CancelTimer } from '../../../adapters/clock';
import { createEventEmitter, type EventSource } from '../../../utilities/event-emitter';
import type { PlaybackContext } from '../playback-context';
import type { PlaybackProgress } from '../playback-service';
import { createEngineSlots } from './engine-slots';
import type { PhoneStream } from './stream-resolver';

/** A stream that ends earlier than this before its duration was truncated. */
const END_TOLERANCE_MS = 2000;
/** A connection can hang without an error, for example after a handover. */
const BUFFERING_TIMEOUT_MS = 30_000;
/** A restarting server and its reverse proxy answer with these. */
const TRANSIENT_HTTP_STATUSES = [408, 429, 502, 503, 504];

/** `badResponse` is an HTTP error, a truncated body or an unclassified error. */
export type FailureKind = 'network' | 'bufferingTimeout' | 'badResponse' | 'decode';

export type StreamEvent = { stream: PhoneStream } & (
  | { type: 'state'; state: 'buffering' | 'ready' }
  | { type: 'progress'; progress: PlaybackProgress }
  | { type: 'stall' }
  /** `nextStream` is the preloaded stream if the engine has moved on to it. */
  | { type: 'ended'; positionMs: number; nextStream: PhoneStream | null }
  | { type: 'failure'; kind: FailureKind }
  | { type: 'nextStreamFailure' }
);

/** The audio engine in terms of streams. It drops stale events, and reports every kind of failure as one event. */
export interface StreamPlayer extends EventSource<StreamEvent> {
  /** Returns `null` once the stream has failed, ended or been detached. */
  getActiveStream: () => PhoneStream | null;
  /** Returns the stream that the engine holds, active or not. */
  getLoadedStream: () => PhoneStream | null;
  getNextStream: () => PhoneStream | null;
  getPositionMs: () => number;
  /** Loads `stream` at the present position. */
  loadStream: (stream: PhoneStream, playWhenReady: boolean) => void;
  setNextStream: (stream: PhoneStream | null) => void;
  /** Without an active stream, it sets the position of the next `loadStream`. */
  seekToPosition: (positionMs: number) => void;
  /** Ignores the active stream's further events. */
  detachStream: () => void;
  unloadStreams: () => void;
}

export function createStreamPlayer(context: PlaybackContext): StreamPlayer {
  const { audioEngine, clock, logError, networkMonitor } = context.adapters;
  const events = createEventEmitter<StreamEvent>();
  const slots = createEngineSlots(context);
  let activeStream: PhoneStream | null = null;
  let positionMs = 0;
  let engineDurationMs: number | null = null;
  /** Set while the active stream is buffering. */
  let cancelBufferingTimeout: CancelTimer | null = null;

  function setBuffering(isBuffering: boolean): void {
    if (isBuffering) {
      cancelBufferingTimeout ??= clock.setTimer(() => failStream('bufferingTimeout'), BUFFERING_TIMEOUT_MS);
    } else {
      cancelBufferingTimeout?.();
      cancelBufferingTimeout = null;
    }
  }

  function setActiveStream(stream: PhoneStream | null): void {
    activeStream = stream;
    engineDurationMs = null;
    setBuffering(false);
  }

  function failStream(kind: FailureKind): void {
    const stream = activeStream;
    if (stream) {
      setActiveStream(null);
      events.emit({ type: 'failure', stream, kind });
    }
  }

  /** An engine that fails before it has opened the stream reports position 0 instead of the requested one. */
  function recordFinalPosition(reportedPositionMs: number): void {
    if (reportedPositionMs > 0) {
      positionMs = reportedPositionMs;
    }
  }

  /** Either duration can be an overestimate, so the shorter one counts. Returns `null` when neither is known. */
  function getRemainingMs({ track }: PhoneStream): number | null {
    const durationMs = Math.min(engineDurationMs ?? Infinity, track.durationMs ?? Infinity);
    return durationMs === Infinity ? null : durationMs - positionMs;
  }

  function handleEnd(stream: PhoneStream, nextStream: PhoneStream | null): void {
    if ((getRemainingMs(stream) ?? 0) > END_TOLERANCE_MS) {
      failStream('badResponse');
      return;
    }
    const endPositionMs = positionMs;
    positionMs = 0;
    setActiveStream(nextStream);
    events.emit({ type: 'ended', stream, positionMs: endPositionMs, nextStream });
  }

  function handleError(stream: PhoneStream, event: Extract<AudioEngineEvent, { type: 'error' }>): void {
    if (event.kind === 'network' || TRANSIENT_HTTP_STATUSES.some((status) => status === event.httpStatus)) {
      failStream('network');
    } else if (positionMs > 0 && (getRemainingMs(stream) ?? Infinity) <= END_TOLERANCE_MS) {
      // Emby can list a final HLS segment that answers 500, and trailing bytes in a file can fail to decode.
      handleEnd(stream, null);
    } else {
      failStream(event.kind === 'decode' ? 'decode' : 'badResponse');
    }
  }

  function handleActiveStreamEvent(stream: PhoneStream, event: AudioEngineEvent): void {
    if (event.type === 'progress') {
      positionMs = event.positionMs;
      engineDurationMs = event.durationMs;
      const progress = { positionMs, durationMs: engineDurationMs, bufferedPositionMs: event.bufferedPositionMs };
      events.emit({ type: 'progress', stream, progress });
    } else if (event.type === 'stall') {
      positionMs = event.positionMs;
      events.emit({ type: 'stall', stream });
    } else if (event.type === 'error') {
      recordFinalPosition(event.positionMs);
      handleError(stream, event);
    } else if (event.type === 'state' && event.state !== 'ended') {
      setBuffering(event.state === 'buffering');
      events.emit({ type: 'state', stream, state: event.state });
    } else if (event.type === 'state') {
      recordFinalPosition(event.positionMs);
      handleEnd(stream, null);
    }
  }

  function handleEngineEvent(event: AudioEngineEvent): void {
    if (event.type === 'interruption' || event.type === 'remoteCommand') {
      return;
    }
    if (event.type === 'transition') {
      slots.recordTransition(event.previousTrackKey, event.trackKey);
      if (event.previousTrackKey === activeStream?.engineTrack.key) {
        recordFinalPosition(event.previousPositionMs);
        handleEnd(activeStream, slots.getCurrentStream());
      }
    } else if (event.trackKey === activeStream?.engineTrack.key) {
      handleActiveStreamEvent(activeStream, event);
    } else if (activeStream && event.type === 'error' && event.trackKey === slots.getNextStream()?.engineTrack.key) {
      slots.setNextStream(null);
      events.emit({ type: 'nextStreamFailure', stream: activeStream });
    }
  }

  context.addDisposer(audioEngine.subscribe(handleEngineEvent));
  context.addDisposer(
    networkMonitor.subscribe(() => {
      // The connection that the engine waits on belongs to the previous network.
      if (cancelBufferingTimeout && activeStream?.type !== 'file') {
        failStream('network');
      }
    }),
  );

  return {
    subscribe: events.subscribe,
    getActiveStream: () => activeStream,
    getLoadedStream: slots.getCurrentStream,
    getNextStream: slots.getNextStream,
    getPositionMs: () => positionMs,
    loadStream(stream, playWhenReady) {
      setActiveStream(stream);
      setBuffering(true);
      slots.loadStream(stream, positionMs, playWhenReady);
    },
    setNextStream: slots.setNextStream,
    seekToPosition(newPositionMs) {
      positionMs = newPositionMs;
      if (activeStream) {
        audioEngine.seekToPosition(positionMs).catch(logError);
      }
    },
    detachStream: () => setActiveStream(null),
    unloadStreams() {
      setActiveStream(null);
      slots.unloadStreams();
    },
  };
}
