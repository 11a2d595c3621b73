import type { Adapters } from '../../adapters/adapters';
import type { CancelTimer } from '../../adapters/clock';
import { getBackoffDelayMs, type Backoff } from '../../utilities/backoff';
import { MINUTE_MS } from '../../utilities/time-units';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_BACKOFF: Backoff = { firstDelayMs: 15_000, maxDelayMs: CHECK_INTERVAL_MS };

interface CheckSchedulerOptions {
  adapters: Pick<Adapters, 'clock' | 'logError'>;
  runCheck: () => Promise<void>;
  getMaxDelayMs: () => number;
}

export interface CheckScheduler {
  /** Runs a check now, or once after the running one. */
  requestCheck: () => void;
}

/** Runs one check at a time, and repeats it: periodically after a success, and with backoff after a failure. */
export function createCheckScheduler({ adapters, runCheck, getMaxDelayMs }: CheckSchedulerOptions): CheckScheduler {
  let cancelTimer: CancelTimer | undefined;
  let retryCount = 0;
  let isRunning = false;
  let isRequested = false;

  /** Returns the delay to the next check. */
  async function attemptCheck(): Promise<number> {
    try {
      await runCheck();
      retryCount = 0;
      return CHECK_INTERVAL_MS;
    } catch (error) {
      adapters.logError(error);
      const delayMs = getBackoffDelayMs(RETRY_BACKOFF, retryCount);
      retryCount += 1;
      return delayMs;
    }
  }

  async function runRequestedChecks(): Promise<void> {
    isRunning = true;
    cancelTimer?.();
    let delayMs: number;
    do {
      isRequested = false;
      delayMs = await attemptCheck();
    } while (isRequested);
    isRunning = false;
    cancelTimer = adapters.clock.setTimer(requestCheck, Math.min(delayMs, getMaxDelayMs()));
  }

  function requestCheck(): void {
    isRequested = true;
    if (!isRunning) {
      void runRequestedChecks();
    }
  }

  return { requestCheck };
}
