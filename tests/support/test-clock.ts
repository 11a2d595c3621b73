import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { Clock } from '../../app/src/adapters/clock';

export interface TestClock extends Clock {
  /** Moves time forward by `durationMs`, running each timer that falls due and the work that it starts. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Changes the wall clock alone, as the user can. */
  shiftWallClock: (offsetMs: number) => void;
  /** Cancels every timer, later ones too, as the end of the process does. */
  cancelTimers: () => void;
}

interface TestClockOptions {
  /** When true, time passes only in `advanceTime`. Timers with a `delayMs` of 0 still run by themselves. */
  isFrozen?: boolean;
  /** Resolves when real I/O has settled, so that `advanceTime` does not time out a request that is in flight. */
  waitForIdle?: () => Promise<void>;
}

interface Timer {
  dueMs: number;
  callback: () => void;
  timeoutId?: ReturnType<typeof setTimeout>;
}

export function createTestClock({
  isFrozen = false,
  waitForIdle = waitForImmediate,
}: TestClockOptions = {}): TestClock {
  const timers = new Set<Timer>();
  const startedAtMs = Date.now();
  let wallClockOriginMs = startedAtMs;
  let skippedMs = 0;
  let isCancelled = false;

  function getMonotonicMs(): number {
    return skippedMs + (isFrozen ? 0 : Date.now() - startedAtMs);
  }

  function cancelTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function runTimer(timer: Timer): void {
    cancelTimer(timer);
    timer.callback();
  }

  function scheduleTimer(timer: Timer): void {
    const delayMs = Math.max(timer.dueMs - getMonotonicMs(), 0);
    clearTimeout(timer.timeoutId);
    if (!isFrozen || delayMs === 0) {
      timer.timeoutId = setTimeout(() => runTimer(timer), delayMs);
    }
  }

  function findNextTimer(latestDueMs: number): Timer | undefined {
    return [...timers].filter((timer) => timer.dueMs <= latestDueMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  function skipToTime(monotonicMs: number): void {
    skippedMs += Math.max(monotonicMs - getMonotonicMs(), 0);
  }

  return {
    getMonotonicMs,
    getNowMs: () => Math.floor(wallClockOriginMs + getMonotonicMs()),
    setTimer(callback, delayMs) {
      const timer = { dueMs: getMonotonicMs() + delayMs, callback };
      if (!isCancelled) {
        timers.add(timer);
        scheduleTimer(timer);
      }
      return () => cancelTimer(timer);
    },
    async advanceTime(durationMs) {
      const targetMs = getMonotonicMs() + durationMs;
      await waitForIdle();
      for (let timer = findNextTimer(targetMs); timer; timer = findNextTimer(targetMs)) {
        skipToTime(timer.dueMs);
        runTimer(timer);
        await waitForIdle();
      }
      skipToTime(targetMs);
      timers.forEach(scheduleTimer);
    },
    shiftWallClock(offsetMs) {
      wallClockOriginMs += offsetMs;
    },
    cancelTimers() {
      isCancelled = true;
      timers.forEach(cancelTimer);
    },
  };
}
