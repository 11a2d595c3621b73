import type { Clock } from '../clock';

const TICK_INTERVAL_MS = 5000;

interface IdleTimer {
  reset: () => void;
  cancel: () => void;
}

/**
 * Calls `onTimeout` after `timeoutMs` without a `reset`. It counts ticks instead of reading the clock, so the time
 * for which iOS suspends JavaScript is not idle time.
 */
export function startIdleTimer(clock: Clock, timeoutMs: number, onTimeout: () => void): IdleTimer {
  let idleMs = 0;
  let cancelTick = clock.setTimer(handleTick, TICK_INTERVAL_MS);

  function handleTick(): void {
    idleMs += TICK_INTERVAL_MS;
    if (idleMs >= timeoutMs) {
      onTimeout();
    } else {
      cancelTick = clock.setTimer(handleTick, TICK_INTERVAL_MS);
    }
  }

  return {
    reset() {
      idleMs = 0;
    },
    cancel: () => cancelTick(),
  };
}
