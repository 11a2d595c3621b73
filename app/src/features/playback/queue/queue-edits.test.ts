import { createSeededRandom } from '../../../../../tests/support/seeded-random';
import { createQueue, findItemIndex, getQueueItem, getQueueItems, type Queue } from './queue';
import { appendTracks, insertNextTracks, moveQueueItem, removeOtherItems, removeQueueItem } from './queue-edits';
import { disableShuffle, enableShuffle, shuffleWholeQueue } from './queue-shuffle';

const ROW_IDS = [10, 11, 12, 13, 14, 15];

function createQueueAtIndex(currentIndex: number): Queue {
  return { ...createQueue(ROW_IDS), currentIndex };
}

function getRowIds(queue: Queue): number[] {
  return getQueueItems(queue).map((item) => item.trackRowId);
}

function getCurrentRowId(queue: Queue): number | undefined {
  return getQueueItem(queue, queue.currentIndex)?.trackRowId;
}

describe('edits', () => {
  it('gives two copies of a track different uids', () => {
    const queue = appendTracks(createQueue([10], 5), [10], 'radio');

    expect(getQueueItems(queue)).toEqual([
      { uid: 5, trackRowId: 10, source: 'user' },
      { uid: 6, trackRowId: 10, source: 'radio' },
    ]);
  });

  it('inserts next tracks after the current item', () => {
    expect(getRowIds(insertNextTracks(createQueueAtIndex(1), [20, 21]))).toEqual([10, 11, 20, 21, 12, 13, 14, 15]);
  });

  it.each([
    { sourceIndex: 0, targetIndex: 4, expectedRowIds: [11, 12, 13, 14, 10, 15] },
    { sourceIndex: 5, targetIndex: 1, expectedRowIds: [10, 15, 11, 12, 13, 14] },
    { sourceIndex: 2, targetIndex: 5, expectedRowIds: [10, 11, 13, 14, 15, 12] },
  ])('moves index $sourceIndex to $targetIndex and keeps the current item', (move) => {
    const queue = moveQueueItem(createQueueAtIndex(2), move.sourceIndex, move.targetIndex);

    expect(getRowIds(queue)).toEqual(move.expectedRowIds);
    expect(getCurrentRowId(queue)).toBe(12);
  });

  it.each([
    { currentIndex: 2, removedIndex: 0, expectedRowId: 12 },
    { currentIndex: 2, removedIndex: 2, expectedRowId: 13 },
    { currentIndex: 5, removedIndex: 5, expectedRowId: 14 },
  ])('makes $expectedRowId current when index $removedIndex is removed at index $currentIndex', (removal) => {
    const queue = removeQueueItem(createQueueAtIndex(removal.currentIndex), removal.removedIndex);

    expect(getCurrentRowId(queue)).toBe(removal.expectedRowId);
  });

  it('no longer finds the uid of a removed item', () => {
    expect(findItemIndex(removeQueueItem(createQueueAtIndex(0), 3), 3)).toBeNull();
  });

  it('keeps only the current item when the others are removed', () => {
    expect(getRowIds(removeOtherItems(createQueueAtIndex(3)))).toEqual([13]);
  });

  it('rejects an index outside the queue', () => {
    expect(() => removeQueueItem(createQueueAtIndex(0), 6)).toThrow('index 6 is out of range for queue length 6');
  });

  it('clamps a window to the queue', () => {
    expect(getQueueItems(createQueueAtIndex(0), -5, 50)).toHaveLength(6);
  });
});

describe('shuffle', () => {
  it('randomizes only the items after the current one', () => {
    const rowIds = getRowIds(enableShuffle(createQueueAtIndex(1), createSeededRandom(1)));

    expect(rowIds.slice(0, 2)).toEqual([10, 11]);
    expect(rowIds).not.toEqual(ROW_IDS);
  });

  it('puts the chosen item first and every other item after it in a new queue', () => {
    const queue = shuffleWholeQueue(createQueueAtIndex(3), createSeededRandom(1));

    expect(queue.currentIndex).toBe(0);
    expect(getCurrentRowId(queue)).toBe(13);
    expect(getRowIds(queue).sort()).toEqual(ROW_IDS);
  });

  it('produces every permutation about equally often', () => {
    const getRandom = createSeededRandom(1);
    const orders = Array.from({ length: 6000 }, () => getRowIds(enableShuffle(createQueue([1, 2, 3, 4]), getRandom)));

    const groups = [...Map.groupBy(orders, String).values()];

    expect(groups).toHaveLength(6);
    for (const group of groups) {
      expect(Math.abs(group.length - 1000)).toBeLessThan(90);
    }
  });

  it('restores the original order with the edits made while shuffled', () => {
    const shuffledQueue = enableShuffle(createQueueAtIndex(1), createSeededRandom(1));
    const extendedQueue = appendTracks(insertNextTracks(shuffledQueue, [20]), [30], 'user');
    const editedQueue = removeQueueItem(extendedQueue, getRowIds(extendedQueue).indexOf(14));

    expect(getRowIds(disableShuffle(editedQueue))).toEqual([10, 11, 20, 12, 13, 15, 30]);
  });

  it('keeps the current item when shuffle is disabled', () => {
    const shuffledQueue = shuffleWholeQueue(createQueueAtIndex(4), createSeededRandom(1));

    expect(disableShuffle(shuffledQueue).currentIndex).toBe(4);
  });
});
