export type QueueItemSource = 'user' | 'radio';

export interface QueueItem {
  /** Distinguishes two copies of one track, and is never reused by a later queue. */
  uid: number;
  trackRowId: number;
  source: QueueItemSource;
}

/**
 * An immutable queue. Each track ever added is an entry, and the orders list entry indexes. Typed arrays make copying,
 * storing and restoring 100,000 items a memory copy instead of an interpreted loop.
 */
export interface Queue {
  /** The uid of entry 0. */
  firstUid: number;
  /** Indexed by entry. A removed item keeps its entry until the queue is replaced. */
  trackRowIds: Int32Array;
  /** Indexed by entry: 1 if radio added it. */
  radioFlags: Uint8Array;
  playOrder: Int32Array;
  /** The order that disabling shuffle restores. `null` while shuffle is disabled. */
  originalOrder: Int32Array | null;
  /** An index into `playOrder`. 0 in an empty queue. */
  currentIndex: number;
}

export function createQueue(trackRowIds: readonly number[], firstUid = 0): Queue {
  return {
    firstUid,
    trackRowIds: new Int32Array(trackRowIds),
    radioFlags: new Uint8Array(trackRowIds.length),
    playOrder: createIndexRange(0, trackRowIds.length),
    originalOrder: null,
    currentIndex: 0,
  };
}

export function createIndexRange(firstIndex: number, length: number): Int32Array {
  const indexes = new Int32Array(length);
  for (let offset = 0; offset < length; offset++) {
    indexes[offset] = firstIndex + offset;
  }
  return indexes;
}

export function getQueueLength(queue: Queue): number {
  return queue.playOrder.length;
}

/** Returns the lowest uid above all of those in `queue`. */
export function getNextUid(queue: Queue): number {
  return queue.firstUid + queue.trackRowIds.length;
}

export function getQueueItem(queue: Queue, index: number): QueueItem | null {
  const entryIndex = queue.playOrder[index];
  const trackRowId = entryIndex === undefined ? undefined : queue.trackRowIds[entryIndex];
  if (entryIndex === undefined || trackRowId === undefined) {
    return null;
  }
  return { uid: queue.firstUid + entryIndex, trackRowId, source: queue.radioFlags[entryIndex] ? 'radio' : 'user' };
}

/** Returns the items from `startIndex` up to but excluding `endIndex`. Both are clamped to the queue. */
export function getQueueItems(queue: Queue, startIndex = 0, endIndex = getQueueLength(queue)): QueueItem[] {
  const items: QueueItem[] = [];
  for (let index = Math.max(startIndex, 0); index < endIndex; index++) {
    const item = getQueueItem(queue, index);
    if (!item) {
      break;
    }
    items.push(item);
  }
  return items;
}

/** Returns the index of the item `uid`, or `null` if it is not queued. */
export function findItemIndex(queue: Queue, uid: number): number | null {
  const index = queue.playOrder.indexOf(uid - queue.firstUid);
  return index === -1 ? null : index;
}
