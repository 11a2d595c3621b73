import type { Clock } from '../../../adapters/clock';
import type { RendererStatus } from '../upnp/renderer-client';
import { END_TOLERANCE_MS, interpretStatus, type StatusInterpretation } from './interpret-status';
import type { QueuedStream } from './next-stream-slot';
import type { RendererStream } from './renderer-streams';

/** How long a renderer can keep reporting its old state after Play or Pause. */
const STATE_LAG_MS = 2500;
/** One status is not enough, because a renderer can pass through STOPPED or an empty URI while it seeks. */
const TAKEOVER_POLL_COUNT = 2;
const STALL_POLL_COUNT = 12;

export type PollResult =
  | StatusInterpretation
  /** The renderer's own controls paused or resumed it. */
  | { type: 'interruption'; positionMs: number; isPlaying: boolean }
  /** The renderer claims to play, but its position has stopped, as gmediarender's does after a failed request. */
  | { type: 'stalled' }
  | { type: 'inconclusive' };

/**
 * What is known about the stream that the renderer has started. It sends no requests. It receives positions in the
 * stream, as the renderer reports them, and returns positions in the track.
 */
export interface PlayingStream {
  stream: RendererStream;
  isPlaying: () => boolean;
  /** True from the first poll that suggests a takeover until the next poll decides. */
  isTakeoverSuspected: () => boolean;
  /** Returns the position of the last poll or command. */
  getPositionMs: () => number;
  isNearEnd: () => boolean;
  recordSeek: (positionMs: number) => void;
  recordPlayState: (isPlaying: boolean) => void;
  recordStatus: (status: RendererStatus, nextStreams: QueuedStream[]) => PollResult;
}

interface PlayingStreamOptions {
  stream: RendererStream;
  startPositionMs: number;
  isPositionReported: boolean;
  clock: Clock;
}

export function createPlayingStream(options: PlayingStreamOptions): PlayingStream {
  const { stream, isPositionReported, clock } = options;
  let positionMs = options.startPositionMs;
  // The wall clock, because a monotonic clock can stop while the phone sleeps.
  let positionUpdatedAtMs = clock.getNowMs();
  let isPlaying = true;
  let stateSettlesAtMs = 0;
  let isUriReported = false;
  let reportedPositionMs: number | null = null;
  let takeoverPollCount = 0;
  let stalledPollCount = 0;

  function getExpectedPositionMs(): number {
    return positionMs + (isPlaying ? Math.max(clock.getNowMs() - positionUpdatedAtMs, 0) : 0);
  }

  function getTrackPositionMs(): number {
    return stream.offsetMs + positionMs;
  }

  function isNearEnd(): boolean {
    return positionMs >= (stream.durationMs ?? Infinity) - END_TOLERANCE_MS;
  }

  function setPosition(newPositionMs: number): void {
    positionMs = newPositionMs;
    positionUpdatedAtMs = clock.getNowMs();
  }

  function recordProgress(status: RendererStatus, newPositionMs: number): PollResult {
    const isStalled = isPositionReported && isPlaying && status.positionMs === reportedPositionMs;
    stalledPollCount = isStalled ? stalledPollCount + 1 : 0;
    reportedPositionMs = status.positionMs;
    isUriReported ||= status.trackUri !== '';
    setPosition(isStalled ? positionMs : newPositionMs);
    if (status.state === (isPlaying ? 'paused' : 'playing') && clock.getMonotonicMs() >= stateSettlesAtMs) {
      isPlaying = !isPlaying;
      return { type: 'interruption', positionMs: getTrackPositionMs(), isPlaying };
    }
    if (stalledPollCount < STALL_POLL_COUNT) {
      return { type: 'progress', positionMs: getTrackPositionMs() };
    }
    return isNearEnd() ? { type: 'ended', silenceMs: 0 } : { type: 'stalled' };
  }

  return {
    stream,
    isPlaying: () => isPlaying,
    isTakeoverSuspected: () => takeoverPollCount > 0,
    getPositionMs: getTrackPositionMs,
    isNearEnd,
    recordSeek: setPosition,
    recordPlayState(newIsPlaying) {
      setPosition(getExpectedPositionMs());
      isPlaying = newIsPlaying;
      stateSettlesAtMs = clock.getMonotonicMs() + STATE_LAG_MS;
    },
    recordStatus(status, nextStreams) {
      const positions = { previousPositionMs: positionMs, expectedPositionMs: getExpectedPositionMs() };
      const result = interpretStatus(status, { stream, nextStreams, isUriReported, ...positions });
      takeoverPollCount = result.type === 'takeover' ? takeoverPollCount + 1 : 0;
      if (result.type === 'takeover' && takeoverPollCount < TAKEOVER_POLL_COUNT) {
        return { type: 'inconclusive' };
      }
      return result.type === 'progress' ? recordProgress(status, result.positionMs) : result;
    },
  };
}
