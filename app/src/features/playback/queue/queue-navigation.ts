import type { RepeatMode } from '../../../adapters/audio-engine';
import { getQueueLength, type Queue } from './queue';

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
  const startIndex = step === 1 ? 0 : getQueueLength(state.queue) - 1;
  const endIndex = step === 1 ? getQueueLength(state.queue) : -1;
  const index = searchRange(state, firstIndex, endIndex, step);
  return index === null && state.repeatMode !== 'off' ? searchRange(state, startIndex, firstIndex, step) : index;
}

/** Searches from `startIndex` up to but excluding `endIndex`. */
function searchRange(state: NavigationState, startIndex: number, endIndex: number, step: 1 | -1): number | null {
  const { playOrder, trackRowIds } = state.queue;
  const { availableRowIds } = state;
  for (let index = startIndex; index !== endIndex; index += step) {
    const entryIndex = playOrder[index];
    if (entryIndex === undefined) {
      break;
    }
    if (availableRowIds === null || availableRowIds.has(trackRowIds[entryIndex] ?? 0)) {
      return index;
    }
  }
  return null;
}
