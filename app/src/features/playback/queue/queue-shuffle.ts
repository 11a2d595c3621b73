import type { Queue } from './queue';

/** Randomizes the items after the current one. */
export function enableShuffle(queue: Queue, getRandom: () => number): Queue {
  if (queue.originalOrder) {
    return queue;
  }
  const playOrder = queue.playOrder.slice();
  shuffleInPlace(playOrder.subarray(queue.currentIndex + 1), getRandom);
  return { ...queue, playOrder, originalOrder: queue.playOrder };
}

/** Puts the current item first and randomizes all the others, so that a new queue plays every track. */
export function shuffleWholeQueue(queue: Queue, getRandom: () => number): Queue {
  const playOrder = queue.playOrder.slice();
  playOrder.subarray(0, queue.currentIndex + 1).reverse();
  shuffleInPlace(playOrder.subarray(1), getRandom);
  return { ...queue, playOrder, originalOrder: queue.originalOrder ?? queue.playOrder, currentIndex: 0 };
}

/** Restores the original order. The current item stays current. */
export function disableShuffle(queue: Queue): Queue {
  if (!queue.originalOrder) {
    return queue;
  }
  const currentEntry = queue.playOrder[queue.currentIndex];
  const currentIndex = currentEntry === undefined ? 0 : queue.originalOrder.indexOf(currentEntry);
  return { ...queue, playOrder: queue.originalOrder, originalOrder: null, currentIndex };
}

/** The Fisher-Yates shuffle. */
function shuffleInPlace(values: Int32Array, getRandom: () => number): void {
  for (let index = values.length - 1; index > 0; index--) {
    // `| 0` truncates without the call to Math.floor, which is slow in an interpreter.
    const otherIndex = (getRandom() * (index + 1)) | 0;
    const value = values[index] ?? 0;
    values[index] = values[otherIndex] ?? 0;
    values[otherIndex] = value;
  }
}
