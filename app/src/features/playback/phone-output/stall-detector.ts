import type { Clock } from '../../../adapters/clock';

const STALL_COUNT_THRESHOLD = 3;
const STALL_WINDOW_MS = 60_000;

export interface StallDetector {
  /** Returns true for the third stall within 60 s, and then counts from zero. */
  recordStall: () => boolean;
  clearStalls: () => void;
}

export function createStallDetector(clock: Clock): StallDetector {
  let stallTimesMs: number[] = [];
  return {
    recordStall() {
      const nowMs = clock.getMonotonicMs();
      const recentTimesMs = [...stallTimesMs.filter((timeMs) => nowMs - timeMs <= STALL_WINDOW_MS), nowMs];
      const hasReachedThreshold = recentTimesMs.length >= STALL_COUNT_THRESHOLD;
      stallTimesMs = hasReachedThreshold ? [] : recentTimesMs;
      return hasReachedThreshold;
    },
    clearStalls() {
      stallTimesMs = [];
    },
  };
}
