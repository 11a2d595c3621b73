import { AbortError } from '../utilities/abort-error';

export type CancelTimer = () => void;

export interface Clock {
  /** Returns Unix time, which the user can set backwards. */
  getNowMs: () => number;
  /** Returns the time since an arbitrary origin in this process. It never decreases. */
  getMonotonicMs: () => number;
  setTimer: (callback: () => void, delayMs: number) => CancelTimer;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

/** Resolves after `delayMs`, or rejects with `AbortError`. A `delayMs` of 0 yields to the event loop. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new AbortError());
      return;
    }
    const cancelTimer = clock.setTimer(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    function handleAbort() {
      cancelTimer();
      reject(new AbortError());
    }
    signal?.addEventListener('abort', handleAbort, { once: true });
  });
}
