import type { RendererStatus } from '../upnp/renderer-client';
import type { QueuedStream } from './next-stream-slot';
import type { RendererStream } from './renderer-streams';

/** How close to its duration a track must have come to count as finished. */
export const END_TOLERANCE_MS = 5000;
/** How far a renderer can lag behind the clock during normal playback. */
const DRIFT_TOLERANCE_MS = 2000;

/** What was known before a poll. */
export interface PlaybackExpectation {
  stream: RendererStream;
  /** The streams that the renderer can have moved on to, the latest first. */
  nextStreams: QueuedStream[];
  previousPositionMs: number;
  /** `previousPositionMs` plus the playing time since. After a suspension it can exceed the duration. */
  expectedPositionMs: number;
  /** False for a renderer that always leaves `trackUri` empty. */
  isUriReported: boolean;
}

export type StatusInterpretation =
  | { type: 'progress'; positionMs: number }
  | { type: 'handover'; nextStream: QueuedStream; positionMs: number }
  | { type: 'ended'; silenceMs: number }
  /** The renderer was stopped mid-track, or plays another controller's media. */
  | { type: 'takeover' };

/** UPnP has no event for the end of a track, so it is inferred from `status` and the time that has passed. */
export function interpretStatus(status: RendererStatus, expectation: PlaybackExpectation): StatusInterpretation {
  const { stream, nextStreams, expectedPositionMs, isUriReported } = expectation;
  const isCurrentUri = status.trackUri.includes(stream.urlPath);
  const isUriMissing = status.trackUri === '';
  const nextStream = nextStreams.find(({ urlPath }) => isUriMissing || status.trackUri.includes(urlPath));
  // An input such as line-in plays without a URI.
  const isOtherMedia = isUriMissing ? isUriReported && status.state === 'playing' : !isCurrentUri && !nextStream;
  if (isOtherMedia) {
    return { type: 'takeover' };
  }
  if (status.state === 'stopped') {
    return interpretStop(nextStream, expectation);
  }
  // Zero is no information: Rygel reports it after a seek, and some Linkplay units always do.
  const positionMs = status.positionMs === 0 ? null : status.positionMs;
  const hasLeftTrack =
    isCurrentUri || isUriMissing ? hasRestarted(positionMs, expectation) : !isFinishingTrack(positionMs, expectation);
  if (nextStream && hasLeftTrack) {
    return { type: 'handover', nextStream, positionMs: positionMs ?? Math.max(getOvertimeMs(expectation), 0) };
  }
  return { type: 'progress', positionMs: positionMs ?? expectedPositionMs };
}

/** Returns the time since the track's expected end: negative before it, and zero if the duration is unknown. */
function getOvertimeMs({ stream, expectedPositionMs }: PlaybackExpectation): number {
  return stream.durationMs === null ? 0 : expectedPositionMs - stream.durationMs;
}

function interpretStop(nextStream: QueuedStream | undefined, expectation: PlaybackExpectation): StatusInterpretation {
  const overtimeMs = getOvertimeMs(expectation);
  if (overtimeMs < -END_TOLERANCE_MS) {
    return { type: 'takeover' };
  }
  // During a suspension the renderer can also have played the next stream.
  if (nextStream && overtimeMs > END_TOLERANCE_MS) {
    return { type: 'handover', nextStream, positionMs: overtimeMs };
  }
  return { type: 'ended', silenceMs: Math.max(overtimeMs, 0) };
}

/** Detects a handover that the URI does not show, as when a track repeats. */
function hasRestarted(positionMs: number | null, expectation: PlaybackExpectation): boolean {
  const overtimeMs = getOvertimeMs(expectation);
  if (positionMs === null) {
    return overtimeMs > DRIFT_TOLERANCE_MS;
  }
  // A renderer that stalls near the end also falls behind the clock, but stays closer to the old position.
  const isCloserToRestart = Math.abs(positionMs - overtimeMs) < Math.abs(positionMs - expectation.expectedPositionMs);
  return overtimeMs >= -END_TOLERANCE_MS && isCloserToRestart;
}

/** gmediarender reports the next URI about a second early, with the position of the track that it still plays. */
function isFinishingTrack(positionMs: number | null, expectation: PlaybackExpectation): boolean {
  const overtimeMs = getOvertimeMs(expectation);
  const isNearEnd = overtimeMs >= -END_TOLERANCE_MS && overtimeMs <= DRIFT_TOLERANCE_MS;
  if (positionMs === null) {
    return isNearEnd && expectation.stream.durationMs !== null;
  }
  // Rounding down allows for a position that the clock estimated, and a renderer that reports whole seconds.
  return isNearEnd && positionMs >= Math.floor(expectation.previousPositionMs / 1000) * 1000;
}
