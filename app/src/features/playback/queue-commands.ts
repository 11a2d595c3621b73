import { getNavigationState, type PlaybackContext, refuseOfflineCommand } from './playback-context';
import type { PlaybackController } from './playback-controller';
import type { PlayOptions, QueueCommands } from './playback-service';
import { createQueue, findItemIndex, getNextUid, getQueueLength, type Queue } from './queue/queue';
import {
  appendTracks,
  clampIndex,
  insertNextTracks,
  moveQueueItem,
  removeOtherItems,
  removeQueueItem,
} from './queue/queue-edits';
import { findAvailableIndex, findNextIndex } from './queue/queue-navigation';
import { disableShuffle, enableShuffle, shuffleWholeQueue } from './queue/queue-shuffle';
import { createUndoHistory } from './undo-history';

export function createQueueCommands(context: PlaybackContext, controller: PlaybackController): QueueCommands {
  const { adapters, availability, store, updateState } = context;
  const history = createUndoHistory(context, controller);

  function getQueue(): Queue {
    return store.getState().queue;
  }

  /** Applies an edit that keeps the current item and cannot be undone. */
  function applyEdit(queue: Queue): void {
    history.discardEdit();
    if (store.getState().status === 'idle') {
      controller.startQueue(queue, false);
    } else {
      updateState({ queue });
    }
  }

  function playTracks(trackRowIds: readonly number[], options: PlayOptions = {}): void {
    if (trackRowIds.length === 0) {
      return;
    }
    const isShuffleEnabled = options.isShuffleEnabled ?? store.getState().isShuffleEnabled;
    const defaultIndex = isShuffleEnabled ? Math.floor(adapters.getRandom() * trackRowIds.length) : 0;
    const queue = createQueue(trackRowIds, getNextUid(getQueue()));
    const currentIndex = findAvailableIndex(
      { queue, repeatMode: 'all', availableRowIds: availability.getAvailableRowIds() },
      clampIndex(queue, options.startIndex ?? defaultIndex),
    );
    if (currentIndex === null) {
      refuseOfflineCommand(context);
      return;
    }
    const orderedQueue = { ...queue, currentIndex };
    const newQueue = isShuffleEnabled ? shuffleWholeQueue(orderedQueue, adapters.getRandom) : orderedQueue;
    history.recordEdit('replace', () => controller.startQueue(newQueue, true));
  }

  function removeItemAtIndex(index: number): void {
    const { queue: previousQueue, playWhenReady } = store.getState();
    const queue = removeQueueItem(previousQueue, index);
    if (index !== previousQueue.currentIndex) {
      updateState({ queue });
      return;
    }
    const nextIndex = findNextIndex({ ...getNavigationState(context), queue }, index);
    if (nextIndex === null) {
      controller.startQueue(queue, false);
    } else {
      controller.startQueue({ ...queue, currentIndex: nextIndex }, playWhenReady);
    }
  }

  return {
    playTracks,
    playNext(trackRowIds) {
      if (trackRowIds.length > 0) {
        applyEdit(insertNextTracks(getQueue(), trackRowIds));
      }
    },
    addToQueue(trackRowIds) {
      if (trackRowIds.length > 0) {
        applyEdit(appendTracks(getQueue(), trackRowIds, 'user'));
      }
    },
    moveItem(uid, targetIndex) {
      const queue = getQueue();
      const sourceIndex = findItemIndex(queue, uid);
      if (sourceIndex !== null && Number.isInteger(targetIndex)) {
        applyEdit(moveQueueItem(queue, sourceIndex, clampIndex(queue, targetIndex)));
      }
    },
    removeItem(uid) {
      const index = findItemIndex(getQueue(), uid);
      if (index !== null) {
        history.recordEdit('remove', () => removeItemAtIndex(index));
      }
    },
    clearQueue() {
      if (getQueueLength(getQueue()) > 1) {
        history.recordEdit('clear', () => updateState({ queue: removeOtherItems(getQueue()) }));
      }
    },
    undoEdit: history.undoEdit,
    setShuffleEnabled(isEnabled) {
      if (isEnabled !== store.getState().isShuffleEnabled) {
        applyEdit(isEnabled ? enableShuffle(getQueue(), adapters.getRandom) : disableShuffle(getQueue()));
      }
    },
  };
}
