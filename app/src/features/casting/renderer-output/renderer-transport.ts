import { type Clock, waitForDelay } from '../../../adapters/clock';
import { NetworkError } from '../../../adapters/fetch';
import type { RendererClient, RendererStatus } from '../upnp/renderer-client';
import { hasUpnpErrorCode, ignoreUpnpError, UPNP_ERROR_CODES, UpnpError } from '../upnp/upnp-error';
import type { RendererStream } from './renderer-streams';

const STATUS_INTERVAL_MS = 250;
const STOP_TIMEOUT_MS = 2000;
const START_TIMEOUT_MS = 10_000;
const SEEK_TIMEOUT_MS = 2500;
const SEEK_ATTEMPT_COUNT = 2;
/** Covers times that are reported in whole seconds, and seeks to a frame boundary. */
const TIME_TOLERANCE_MS = 2000;

export type StartResult = 'playing' | 'mimeTypeRefused' | 'notPlaying';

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
    let status = await fetchStatusWithRetry();
    while (!isExpected(status) && clock.getMonotonicMs() < deadlineMs) {
      await waitForDelay(clock, STATUS_INTERVAL_MS, signal);
      status = await fetchStatusWithRetry();
    }
    signal.throwIfAborted();
    return status;
  }

  function fetchStatusWithRetry(): Promise<RendererStatus> {
    return client.fetchStatus().catch(client.fetchStatus);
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
    const initialStatus = await fetchStatusWithRetry();
    const hasAdvanced = ({ state, positionMs }: RendererStatus) =>
      state === 'playing' && (positionMs ?? 0) > 0 && positionMs !== initialStatus.positionMs;
    const canEndUnobserved = stream.durationMs !== null && stream.durationMs <= TIME_TOLERANCE_MS;
    const hasStarted = (status: RendererStatus) =>
      hasAdvanced(status) ||
      (status.state === 'playing' && positionSupport === 'missing') ||
      (status.state === 'stopped' && canEndUnobserved);

    const status = await waitForStatus(hasStarted, START_TIMEOUT_MS, signal);
    if (hasAdvanced(status)) {
      positionSupport = 'reported';
    } else if (positionSupport === 'unknown' && status.state === 'playing') {
      // gmediarender also plays at zero when its request has failed, but then it has not read the track's duration.
      positionSupport = areTimesClose(status.durationMs, stream.durationMs) ? 'missing' : 'unknown';
    }
    return hasStarted(status) ? 'playing' : 'notPlaying';
  }

  return {
    async startStream(stream, signal) {
      try {
        await sendStream(stream, signal);
      } catch (error) {
        if (error instanceof UpnpError) {
          return error.code === UPNP_ERROR_CODES.illegalMimeType ? 'mimeTypeRefused' : 'notPlaying';
        }
        if (error instanceof NetworkError && error.kind === 'timeout') {
          // If the renderer answers this request, it was the server that did not answer the renderer.
          await client.fetchStatus();
          return 'notPlaying';
        }
        throw error;
      }
      return waitForPlayback(stream, signal);
    },

    async seekInStream(stream, positionMs, signal) {
      // A transcode has no Range support.
      if (stream.type !== 'original') {
        return false;
      }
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
