import type { PlaybackContext } from './playback-context';
import type { PlaybackController } from './playback-controller';
import type { PlaybackState, UndoableEdit } from './playback-service';
import { findItemIndex, getNextUid } from './queue/queue';

/** Holds the state before the latest undoable edit. */
export interface UndoHistory {
  /** Runs `applyEdit`, and offers to undo it if it changed a queue that was not empty. */
  recordEdit: (edit: UndoableEdit, applyEdit: () => void) => void;
  /** Drops the snapshot. Call it before an edit that is not undoable, which restoring the snapshot would revert. */
  discardEdit: () => void;
  undoEdit: () => void;
}

interface Snapshot {
  edit: UndoableEdit;
  /** The state and the position before the edit. */
  state: PlaybackState;
  positionMs: number;
  /** The state directly after the edit. */
  editedState: PlaybackState;
}

export function createUndoHistory(context: PlaybackContext, controller: PlaybackController): UndoHistory {
  const { emitNotice, progressStore, store, updateState } = context;
  let snapshot: Snapshot | null = null;

  function setSnapshot(newSnapshot: Snapshot | null): void {
    snapshot = newSnapshot;
    updateState({ undoableEdit: newSnapshot?.edit ?? null });
  }

  function restoreReplacedQueue({ state, positionMs, editedState }: Snapshot): void {
    const restoredQueue = { ...state.queue, firstUid: getNextUid(store.getState().queue) };
    const hasStartedRadio =
      editedState.repeatMode !== state.repeatMode || editedState.isRadioEnabled !== state.isRadioEnabled;
    if (controller.startQueue(restoredQueue, { playWhenReady: state.playWhenReady, positionMs }) && hasStartedRadio) {
      updateState({ repeatMode: state.repeatMode, isRadioEnabled: state.isRadioEnabled });
    }
  }

  function restoreRemovedItems({ state, positionMs, editedState }: Snapshot): void {
    const { queue, currentItem } = store.getState();
    // The present entries are kept, so that the uids of tracks that radio has added since are not reused.
    const restoredQueue = { ...state.queue, trackRowIds: queue.trackRowIds, radioFlags: queue.radioFlags };
    const currentIndex = currentItem && findItemIndex(restoredQueue, currentItem.uid);
    if (editedState.currentItem !== state.currentItem || currentIndex === null) {
      controller.startQueue(restoredQueue, { playWhenReady: state.playWhenReady, positionMs });
    } else {
      updateState({ queue: { ...restoredQueue, currentIndex } });
    }
  }

  return {
    recordEdit(edit, applyEdit) {
      const state = store.getState();
      const { positionMs } = progressStore.getState();
      applyEdit();
      const editedState = store.getState();
      if (editedState.queue === state.queue) {
        return;
      }
      if (state.currentItem) {
        setSnapshot({ edit, state, positionMs, editedState });
        emitNotice({ type: 'undoableEdit', edit });
      } else {
        setSnapshot(null);
      }
    },
    discardEdit: () => setSnapshot(null),
    undoEdit() {
      if (snapshot?.edit === 'replace') {
        restoreReplacedQueue(snapshot);
      } else if (snapshot) {
        restoreRemovedItems(snapshot);
      }
      setSnapshot(null);
    },
  };
}
