import { isDetachedId } from '../../../database/detached-items';
import type { LibraryItem } from '../../../database/library-item';
import { getBackoffDelayMs, type Backoff } from '../../../utilities/backoff';
import type { PlaybackContext } from '../playback-context';
import type { BitrateLimiter } from './bitrate-limiter';
import { waitForRetry } from './reconnection';
import type { FailureKind } from './stream-player';
import type { PhoneStream, StreamType } from './stream-resolver';

const RETRY_BACKOFF: Backoff = { firstDelayMs: 250, maxDelayMs: 8000 };
/** How often a stream fails at one position, while the server answers, before its type is abandoned. */
const MAX_RESPONSE_FAILURES = 3;
/** A failure further than this from the previous one starts the backoff again. */
const SAME_POSITION_TOLERANCE_MS = 1000;

export interface StreamFailure {
  kind: FailureKind;
  /** `null` when no stream could be resolved. */
  stream: PhoneStream | null;
  positionMs: number;
}

export type RecoveryDecision = 'retry' | 'pause' | 'gone' | 'unplayable';

/** Decides what follows each failure of one track. An unreachable server is never a reason to abandon a stream. */
export interface StreamRecovery {
  failedTypes: ReadonlySet<StreamType>;
  /** Resolves with `retry` only after the backoff delay. */
  decideRecovery: (failure: StreamFailure, signal: AbortSignal) => Promise<RecoveryDecision>;
}

export function createStreamRecovery(
  { adapters, session }: PlaybackContext,
  limiter: BitrateLimiter,
  track: LibraryItem,
): StreamRecovery {
  const { api, connection } = session;
  const failedTypes = new Set<StreamType>();
  let previousPositionMs = 0;
  let retryCount = 0;
  let responseFailureCount = 0;

  /** A proxy's error page and a captive portal look like a missing or corrupt file, so the API has to confirm it. */
  async function fetchTrackStatus(signal: AbortSignal): Promise<'exists' | 'gone' | 'unknown'> {
    if (isDetachedId(track.id)) {
      return 'gone';
    }
    try {
      return (await api.fetchItemsByIds('track', [track.id], { signal })).length > 0 ? 'exists' : 'gone';
    } catch {
      return 'unknown';
    }
  }

  function resetCounts(): void {
    retryCount = 0;
    responseFailureCount = 0;
  }

  /** Returns true if the next attempt uses a different stream. */
  function recordConfirmedFailure(kind: FailureKind, stream: PhoneStream): boolean {
    if (kind === 'bufferingTimeout') {
      return limiter.lowerLimit(stream.info.bitrateKbps);
    }
    responseFailureCount++;
    if (kind !== 'decode' && responseFailureCount < MAX_RESPONSE_FAILURES) {
      return false;
    }
    failedTypes.add(stream.type);
    resetCounts();
    return true;
  }

  async function decideRecovery(failure: StreamFailure, signal: AbortSignal): Promise<RecoveryDecision> {
    const { kind, stream, positionMs } = failure;
    if (stream?.type === 'file') {
      failedTypes.add('file');
      return (await connection.checkConnection()) === 'online' ? 'retry' : 'unplayable';
    }
    if (connection.store.getState().status === 'authFailed') {
      return 'pause';
    }
    if (Math.abs(positionMs - previousPositionMs) > SAME_POSITION_TOLERANCE_MS) {
      resetCounts();
    }
    previousPositionMs = positionMs;

    const trackStatus = kind === 'network' ? 'unknown' : await fetchTrackStatus(signal);
    if (trackStatus === 'gone') {
      return 'gone';
    }
    if (stream && trackStatus === 'exists' && recordConfirmedFailure(kind, stream)) {
      return 'retry';
    }
    if (stream && trackStatus === 'unknown') {
      // The probe can find the server at its other address. Without a stream, a probe has just failed.
      connection.checkConnection().catch(adapters.logError);
    }
    const delayMs = getBackoffDelayMs(RETRY_BACKOFF, retryCount);
    retryCount++;
    await waitForRetry({ adapters, connection, delayMs, signal });
    return 'retry';
  }

  return { failedTypes, decideRecovery };
}
