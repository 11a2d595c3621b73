import { waitForDelay } from '../../adapters/clock';
import { getNavigationState, type PlaybackContext, refuseOfflineCommand } from './playback-context';
import type { PlaybackController } from './playback-controller';
import type { PlayOptions, QueueCommands } from './playback-service';
import { createQueue, findItemIndex, getNextUid, getQueueLength, type Queue } from './queue/queue';
import {
  appendTracks,
  clampIndex,
  insertNextTracks,
  insertSurroundingTracks,
  moveQueueItem,
  removeOtherItems,
  removeQueueItem,
} from './queue/queue-edits';
import { findAvailableIndex, findNextIndex } from './queue/queue-navigation';
import { disableShuffle, enableShuffle, shuffleWholeQueue } from './queue/queue-shuffle';
import { createUndoHistory } from './undo-history';

/** Lets the first track's own queries precede the long query of its list on the read connection. */
const LIST_LOAD_DELAY_MS = 50;

export interface RadioQueueCommands {
  /** Replaces the queue, turns radio on and repeat off, as one undoable edit. Returns false if that is refused. */
  playWithRadio: (trackRowIds: readonly number[]) => boolean;
}

export function createQueueCommands(
  context: PlaybackContext,
  controller: PlaybackController,
): QueueCommands & RadioQueueCommands {
  const { adapters, availability, store, updateState } = context;
  const history = createUndoHistory(context, controller);

  function getQueue(): Queue {
    return store.getState().queue;
  }

  /** Applies an edit that keeps the current item and cannot be undone. */
  function applyEdit(queue: Queue): void {
    history.discardEdit();
    if (store.getState().status === 'idle') {
      controller.startQueue(queue, { playWhenReady: false });
    } else {
      updateState({ queue });
    }
  }

  /** Returns false, and changes nothing, if `trackRowIds` is empty or playback is refused. */
  function replaceQueue(trackRowIds: readonly number[], options: PlayOptions = {}): boolean {
    if (trackRowIds.length === 0) {
      return false;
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
      return false;
    }
    const orderedQueue = { ...queue, currentIndex };
    const newQueue = isShuffleEnabled ? shuffleWholeQueue(orderedQueue, adapters.getRandom) : orderedQueue;
    return controller.startQueue(newQueue, { playWhenReady: true });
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
      controller.startQueue(queue, { playWhenReady: false });
    } else {
      controller.startQueue({ ...queue, currentIndex: nextIndex }, { playWhenReady });
    }
  }

  function playTracks(trackRowIds: readonly number[], options?: PlayOptions): void {
    history.recordEdit('replace', () => replaceQueue(trackRowIds, options));
  }

  async function playFromList(
    trackRowId: number,
    loadListRowIds: () => Promise<number[]>,
    isShuffleEnabled?: boolean,
  ): Promise<void> {
    const uid = getNextUid(getQueue());
    playTracks([trackRowId], { isShuffleEnabled });
    await waitForDelay(adapters.clock, LIST_LOAD_DELAY_MS);
    const listRowIds = await loadListRowIds();
    const listIndex = listRowIds.indexOf(trackRowId);
    if (store.getState().currentItem?.uid === uid && listIndex !== -1) {
      const queue = insertSurroundingTracks(getQueue(), listRowIds, listIndex);
      updateState({ queue: queue.originalOrder ? shuffleWholeQueue(queue, adapters.getRandom) : queue });
    }
  }

  return {
    playTracks,
    playFromList,
    playWithRadio(trackRowIds) {
      const previousQueue = getQueue();
      history.recordEdit('replace', () => {
        if (replaceQueue(trackRowIds, { isShuffleEnabled: false })) {
          updateState({ isRadioEnabled: true, repeatMode: 'off' });
        }
      });
      return getQueue() !== previousQueue;
    },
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
