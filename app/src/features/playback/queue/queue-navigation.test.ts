import type { RepeatMode } from '../../../adapters/audio-engine';
import { createQueue } from './queue';
import { findIndexAfterTrackEnd, findNextIndex, findPreviousIndex, type NavigationState } from './queue-navigation';

function createState(currentIndex: number, repeatMode: RepeatMode, downloadedRowIds?: number[]): NavigationState {
  const queue = { ...createQueue([10, 11, 12, 13]), currentIndex };
  return { queue, repeatMode, availableRowIds: downloadedRowIds ? new Set(downloadedRowIds) : null };
}

it.each([
  ['off', null],
  ['all', 0],
  ['one', 3],
] as const)('follows the last track under repeat %s with index %s', (repeatMode, expectedIndex) => {
  expect(findIndexAfterTrackEnd(createState(3, repeatMode))).toBe(expectedIndex);
});

it('leaves a repeated track when next is pressed', () => {
  expect(findNextIndex(createState(1, 'one'))).toBe(2);
});

it.each([
  ['off', null],
  ['all', 3],
] as const)('precedes the first track under repeat %s with index %s', (repeatMode, expectedIndex) => {
  expect(findPreviousIndex(createState(0, repeatMode))).toBe(expectedIndex);
});

it('passes over unavailable tracks in both directions', () => {
  expect(findNextIndex(createState(0, 'off', [10, 13]))).toBe(3);
  expect(findPreviousIndex(createState(3, 'off', [10, 13]))).toBe(0);
});

it('returns the next index when no later track is available', () => {
  expect(findNextIndex(createState(1, 'off', [10]))).toBe(2);
});

it('finds no index in an empty queue', () => {
  expect(findNextIndex({ queue: createQueue([]), repeatMode: 'all', availableRowIds: null })).toBeNull();
});
