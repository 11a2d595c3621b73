import { type Clock, waitForDelay } from '../../../adapters/clock';
import { isNetworkError } from '../../../adapters/fetch';
import type { RendererClient, RendererStatus } from '../upnp/renderer-client';
import { hasUpnpErrorCode, ignoreUpnpError, UPNP_ERROR_CODES, UpnpError } from '../upnp/upnp-error';
import type { RendererStream } from './renderer-streams';

const STATUS_INTERVAL_MS = 250;
const STOP_TIMEOUT_MS = 2000;
const START_TIMEOUT_MS = 10_000;
/** A renderer that plays at position zero for this long does not report its position. */
const POSITION_TIMEOUT_MS = 5000;
const SEEK_TIMEOUT_MS = 2500;
const SEEK_ATTEMPT_COUNT = 2;
/** Covers times that are reported in whole seconds, and seeks to a frame boundary. */
const TIME_TOLERANCE_MS = 2000;

export type StartResult = { type: 'playing'; positionMs: number } | { type: 'mimeTypeRefused' | 'notPlaying' };

/** The action sequences that real renderers need. A `signal` takes effect between requests, to keep them in order. */
export interface RendererTransport {
  /** Plays `stream` from its start, and resolves when it is audible or has failed. */
  startStream: (stream: RendererStream, signal: AbortSignal) => Promise<StartResult>;
  /** Returns whether the renderer has moved to `positionMs`. Renderers lose a seek that precedes audible playback. */
  seekInStream: (stream: RendererStream, positionMs: number, signal: AbortSignal) => Promise<boolean>;
  /** False for the Linkplay units that report position zero throughout playback. */
  isPositionReported: () => boolean;
}

export function createRendererTransport(client: RendererClient, clock: Clock): RendererTransport {
  let positionSupport: 'unknown' | 'reported' | 'missing' = 'unknown';

  /** Returns the first status that satisfies `isExpected`, or the last one before `timeoutMs`. */
  async function waitForStatus(
    isExpected: (status: RendererStatus) => boolean,
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<RendererStatus> {
    const deadlineMs = clock.getMonotonicMs() + timeoutMs;
    let status = await client.fetchStatus();
    while (!isExpected(status) && clock.getMonotonicMs() < deadlineMs) {
      await waitForDelay(clock, STATUS_INTERVAL_MS, signal);
      status = await client.fetchStatus();
    }
    signal.throwIfAborted();
    return status;
  }

  async function stopAndSetMedia(stream: RendererStream, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    // Some renderers keep playing the old track, or stay locked, without a Stop. Others refuse it while idle.
    await client.sendStop().catch(ignoreUpnpError);
    await waitForStatus(({ state }) => state === 'stopped', STOP_TIMEOUT_MS, signal).catch(ignoreUpnpError);
    await client.setMedia(stream);
  }

  async function sendStream(stream: RendererStream, signal: AbortSignal): Promise<void> {
    await stopAndSetMedia(stream, signal).catch((error: unknown) => {
      if (!hasUpnpErrorCode(error, UPNP_ERROR_CODES.transportLocked)) {
        throw error;
      }
      return stopAndSetMedia(stream, signal);
    });
    signal.throwIfAborted();
    await client.sendPlay().catch((error: unknown) => {
      // A renderer that has started by itself refuses Play.
      if (!hasUpnpErrorCode(error, UPNP_ERROR_CODES.transitionNotAvailable)) {
        throw error;
      }
    });
  }

  async function waitForPlayback(stream: RendererStream, signal: AbortSignal): Promise<StartResult> {
    const startedAtMs = clock.getMonotonicMs();
    const getElapsedMs = () => clock.getMonotonicMs() - startedAtMs;
    const initialStatus = await client.fetchStatus();

    function hasAdvanced({ state, positionMs }: RendererStatus): boolean {
      return state === 'playing' && (positionMs ?? 0) > 0 && positionMs !== initialStatus.positionMs;
    }

    function isPlayingWithoutPosition({ state, durationMs }: RendererStatus): boolean {
      if (state !== 'playing' || positionSupport === 'reported') {
        return false;
      }
      // gmediarender also plays at zero when its request has failed, but then it has not read the track's duration.
      const hasReadStream = getElapsedMs() >= POSITION_TIMEOUT_MS && areTimesClose(durationMs, stream.durationMs);
      return positionSupport === 'missing' || hasReadStream;
    }

    function hasStarted(status: RendererStatus): boolean {
      const hasShortStreamEnded = status.state === 'stopped' && areTimesClose(stream.durationMs, 0);
      return hasAdvanced(status) || isPlayingWithoutPosition(status) || hasShortStreamEnded;
    }

    const status = await waitForStatus(hasStarted, START_TIMEOUT_MS, signal);
    if (hasAdvanced(status)) {
      positionSupport = 'reported';
      return { type: 'playing', positionMs: status.positionMs ?? 0 };
    }
    if (isPlayingWithoutPosition(status)) {
      positionSupport = 'missing';
    }
    return hasStarted(status) ? { type: 'playing', positionMs: getElapsedMs() } : { type: 'notPlaying' };
  }

  return {
    async startStream(stream, signal) {
      try {
        await sendStream(stream, signal);
      } catch (error) {
        if (error instanceof UpnpError) {
          return { type: error.code === UPNP_ERROR_CODES.illegalMimeType ? 'mimeTypeRefused' : 'notPlaying' };
        }
        if (isNetworkError(error, 'timeout')) {
          // If the renderer answers this request, it was the server that did not answer the renderer.
          await client.fetchStatus();
          return { type: 'notPlaying' };
        }
        throw error;
      }
      return waitForPlayback(stream, signal);
    },

    async seekInStream(stream, positionMs, signal) {
      // After a seek to the last second, the stream can end before its position is read.
      const hasLeftStream = ({ state, trackUri }: RendererStatus) =>
        state === 'stopped' || (trackUri !== '' && !trackUri.includes(stream.urlPath));
      const hasMoved = (status: RendererStatus) =>
        areTimesClose(status.positionMs, positionMs) || hasLeftStream(status);

      for (let attemptIndex = 0; attemptIndex < SEEK_ATTEMPT_COUNT; attemptIndex += 1) {
        const isAccepted = (await client.sendSeek(positionMs).catch(ignoreUpnpError)) !== null;
        if (isAccepted && positionSupport === 'missing') {
          return true;
        }
        if (hasMoved(await waitForStatus(hasMoved, SEEK_TIMEOUT_MS, signal))) {
          return true;
        }
      }
      return false;
    },

    isPositionReported: () => positionSupport === 'reported',
  };
}

function areTimesClose(firstMs: number | null, secondMs: number | null): boolean {
  return firstMs !== null && secondMs !== null && Math.abs(firstMs - secondMs) <= TIME_TOLERANCE_MS;
}
