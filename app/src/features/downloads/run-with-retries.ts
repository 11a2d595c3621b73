import { waitForDelay } from '../../adapters/clock';
import type { DownloadFailureReason } from '../../database/schema/download-tables';
import { AbortError, isAbortError } from '../../utilities/abort-error';
import type { DownloadContext } from './download-context';
import { getFailureReason } from './download-error';
import { assertCanDownload } from './download-files';

const RETRY_DELAYS_MS = [0, 1000, 5000, 15_000];
const TRANSIENT_REASONS: DownloadFailureReason[] = ['incomplete', 'invalidResponse', 'serverError'];

/** `interrupted` is an abort or an unreachable server. The transfer runs again later. */
export type TransferOutcome = 'done' | 'interrupted' | DownloadFailureReason;

/**
 * Runs `runAttempt` until it succeeds or its retries are exhausted. Only failures against a reachable server count, and
 * the count restarts whenever `getResumeOffset` reaches a new maximum.
 */
export async function runWithRetries(
  context: DownloadContext,
  runAttempt: () => Promise<void>,
  getResumeOffset: () => Promise<number> = () => Promise.resolve(0),
): Promise<TransferOutcome> {
  const { adapters, signal } = context;
  let retryCount = 0;
  let maxResumeOffset = 0;

  /** Rejects with `error` when no retry applies to it. */
  async function waitForRetry(error: unknown): Promise<void> {
    if (isAbortError(error)) {
      throw error;
    }
    await assertServerOnline(context);
    const resumeOffset = await getResumeOffset();
    if (resumeOffset > maxResumeOffset) {
      maxResumeOffset = resumeOffset;
      retryCount = 0;
    }
    const delayMs = RETRY_DELAYS_MS[retryCount];
    if (delayMs === undefined || !TRANSIENT_REASONS.includes(getFailureReason(error))) {
      throw error;
    }
    retryCount += 1;
    await waitForDelay(adapters.clock, delayMs, signal);
  }

  async function runAttempts(): Promise<void> {
    await assertCanDownload(context);
    try {
      await runAttempt();
    } catch (error) {
      await waitForRetry(error);
      await runAttempts();
    }
  }

  try {
    await runAttempts();
    return 'done';
  } catch (error) {
    if (signal.aborted || isAbortError(error)) {
      return 'interrupted';
    }
    const reason = getFailureReason(error);
    if (reason === 'unknown') {
      adapters.logError(error);
    }
    return reason;
  }
}

/** Rejects with `AbortError` when the server is not online. An abort of `signal` does not wait for the probe. */
function assertServerOnline({ session, signal }: DownloadContext): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new AbortError());
    signal.throwIfAborted();
    signal.addEventListener('abort', rejectAsAborted);
    session.connection.checkConnection().then((status) => {
      if (status === 'online') {
        resolve();
      } else {
        rejectAsAborted();
      }
    }, reject);
  });
}
