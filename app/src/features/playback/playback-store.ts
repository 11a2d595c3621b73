import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlaybackState } from './playback-service';
import { getQueueItem, getQueueLength, type QueueItem } from './queue/queue';

type DerivedField = 'currentItem' | 'playWhenReady' | 'hasNext' | 'isShuffleEnabled';
type SourceState = Omit<PlaybackState, DerivedField>;

export interface PlaybackStore {
  store: StoreApi<PlaybackState>;
  /** The only writer of `store`. It keeps the derived fields consistent with `changes`. */
  updateState: (changes: Partial<SourceState>) => void;
}

export function createPlaybackStore(
  restoredState: Pick<SourceState, 'queue' | 'currentTrack' | 'repeatMode' | 'isRadioEnabled'>,
): PlaybackStore {
  const initialState: SourceState = {
    ...restoredState,
    status: getQueueLength(restoredState.queue) === 0 ? 'idle' : 'paused',
    stream: null,
    isOutputRemote: false,
    sleepTimer: null,
    undoableEdit: null,
  };
  const store = createStore(() => addDerivedFields(initialState, null));
  return {
    store,
    updateState: (changes) => store.setState((state) => addDerivedFields({ ...state, ...changes }, state.currentItem)),
  };
}

function addDerivedFields(state: SourceState, previousItem: QueueItem | null): PlaybackState {
  const { queue, repeatMode, status } = state;
  const item = getQueueItem(queue, queue.currentIndex);
  return {
    ...state,
    // An unchanged item keeps its identity, so that selectors do not render again.
    currentItem: item?.uid === previousItem?.uid ? previousItem : item,
    playWhenReady: status === 'buffering' || status === 'playing' || status === 'reconnecting',
    hasNext: item !== null && (repeatMode !== 'off' || queue.currentIndex < getQueueLength(queue) - 1),
    isShuffleEnabled: queue.originalOrder !== null,
  };
}
