import type { RepeatMode } from '../../../adapters/audio-engine';
import type { Queue } from './queue';

export interface NavigationState {
  queue: Queue;
  repeatMode: RepeatMode;
  /** The downloaded tracks while the server is unreachable. `null` while every track is available. */
  availableRowIds: ReadonlySet<number> | null;
}

/** Returns the index that plays when the current track ends, or `null` at the end of the queue. */
export function findIndexAfterTrackEnd(state: NavigationState): number | null {
  return state.repeatMode === 'one' ? state.queue.currentIndex : findNextIndex(state);
}

/**
 * Returns the index of the next available track. Without one it returns the next index, where playback waits for
 * the server, so that a dropout between two tracks does not end the queue.
 */
export function findNextIndex(state: NavigationState, firstIndex = state.queue.currentIndex + 1): number | null {
  return findAvailableIndex(state, firstIndex) ?? findAvailableIndex({ ...state, availableRowIds: null }, firstIndex);
}

export function findPreviousIndex(state: NavigationState): number | null {
  return findAvailableIndex(state, state.queue.currentIndex - 1, -1);
}

/** Searches from `firstIndex` in the direction of `step`, and wraps around unless repeat is off. */
export function findAvailableIndex(state: NavigationState, firstIndex: number, step: 1 | -1 = 1): number | null {
  const { playOrder, trackRowIds } = state.queue;
  const { availableRowIds, repeatMode } = state;
  const { length } = playOrder;
  const countUntilBoundary = step === 1 ? length - firstIndex : firstIndex + 1;
  const candidateCount = repeatMode === 'off' ? countUntilBoundary : length;
  for (let offset = 0; offset < candidateCount; offset++) {
    const index = (firstIndex + offset * step + length) % length;
    if (availableRowIds === null || availableRowIds.has(trackRowIds[playOrder[index] ?? 0] ?? 0)) {
      return index;
    }
  }
  return null;
}
