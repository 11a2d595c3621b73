import { clampNumber } from '../../../utilities/clamp-number';
import { createIndexRange, getQueueLength, type Queue, type QueueItemSource } from './queue';

/** Adds the tracks at the end of both orders. */
export function appendTracks(queue: Queue, trackRowIds: readonly number[], source: QueueItemSource): Queue {
  return addTracks(queue, trackRowIds, source, (order) => order.length);
}

/** Adds the tracks directly after the current item in both orders. */
export function insertNextTracks(queue: Queue, trackRowIds: readonly number[]): Queue {
  const currentEntry = queue.playOrder[queue.currentIndex];
  return addTracks(queue, trackRowIds, 'user', (order) =>
    currentEntry === undefined ? 0 : order.indexOf(currentEntry) + 1,
  );
}

/** Adds the other tracks of a list around the current item, which is at `currentListIndex` of that list. */
export function insertSurroundingTracks(queue: Queue, listRowIds: readonly number[], currentListIndex: number): Queue {
  const withFollowingTracks = insertNextTracks(queue, listRowIds.slice(currentListIndex + 1));
  const withAllTracks = addTracks(withFollowingTracks, listRowIds.slice(0, currentListIndex), 'user', () => 0);
  return { ...withAllTracks, currentIndex: queue.currentIndex + currentListIndex };
}

/** The current item stays current. A move made while shuffled leaves the original order as it was. */
export function moveQueueItem(queue: Queue, sourceIndex: number, targetIndex: number): Queue {
  const movedEntry = getEntryIndex(queue, sourceIndex);
  const playOrder = queue.playOrder.slice();
  if (sourceIndex < targetIndex) {
    playOrder.set(queue.playOrder.subarray(sourceIndex + 1, targetIndex + 1), sourceIndex);
  } else {
    playOrder.set(queue.playOrder.subarray(targetIndex, sourceIndex), targetIndex + 1);
  }
  playOrder.set([movedEntry], targetIndex);
  return { ...queue, playOrder, currentIndex: playOrder.indexOf(getEntryIndex(queue, queue.currentIndex)) };
}

/** Removing the current item makes the following one current, or the preceding one if it was last. */
export function removeQueueItem(queue: Queue, index: number): Queue {
  const removedEntry = getEntryIndex(queue, index);
  const shiftedIndex = index < queue.currentIndex ? queue.currentIndex - 1 : queue.currentIndex;
  const editedQueue = mapOrders(queue, (order) => removeEntry(order, removedEntry));
  return { ...editedQueue, currentIndex: clampIndex(editedQueue, shiftedIndex) };
}

/** Removes every item except the current one. */
export function removeOtherItems(queue: Queue): Queue {
  const currentEntry = getEntryIndex(queue, queue.currentIndex);
  return { ...mapOrders(queue, () => Int32Array.of(currentEntry)), currentIndex: 0 };
}

/** Returns the index of `queue` that is nearest to `index`, or 0 for an empty queue. */
export function clampIndex(queue: Queue, index: number): number {
  return clampNumber(index, 0, getQueueLength(queue) - 1);
}

function getEntryIndex(queue: Queue, index: number): number {
  const entryIndex = queue.playOrder[index];
  if (entryIndex === undefined) {
    throw new RangeError(`index ${index} is out of range for queue length ${getQueueLength(queue)}`);
  }
  return entryIndex;
}

function addTracks(
  queue: Queue,
  addedRowIds: readonly number[],
  source: QueueItemSource,
  getInsertionIndex: (order: Int32Array) => number,
): Queue {
  const firstEntryIndex = queue.trackRowIds.length;
  const addedEntries = createIndexRange(firstEntryIndex, addedRowIds.length);
  const radioFlags = new Uint8Array(firstEntryIndex + addedRowIds.length);
  radioFlags.set(queue.radioFlags);
  radioFlags.fill(source === 'radio' ? 1 : 0, firstEntryIndex);
  return {
    ...mapOrders(queue, (order) => insertValues(order, getInsertionIndex(order), addedEntries)),
    trackRowIds: insertValues(queue.trackRowIds, firstEntryIndex, addedRowIds),
    radioFlags,
  };
}

function mapOrders(queue: Queue, editOrder: (order: Int32Array) => Int32Array): Queue {
  return {
    ...queue,
    playOrder: editOrder(queue.playOrder),
    originalOrder: queue.originalOrder && editOrder(queue.originalOrder),
  };
}

function insertValues(values: Int32Array, index: number, insertedValues: ArrayLike<number>): Int32Array {
  const result = new Int32Array(values.length + insertedValues.length);
  result.set(values.subarray(0, index));
  result.set(insertedValues, index);
  result.set(values.subarray(index), index + insertedValues.length);
  return result;
}

function removeEntry(order: Int32Array, entryIndex: number): Int32Array {
  const index = order.indexOf(entryIndex);
  const result = order.slice(0, -1);
  result.set(order.subarray(index + 1), index);
  return result;
}
