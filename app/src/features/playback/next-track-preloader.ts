import { getNavigationState, type PlaybackContext } from './playback-context';
import type { OutputTrack, PlaybackOutput } from './playback-output';
import { getQueueItem, type QueueItem } from './queue/queue';
import { findIndexAfterTrackEnd } from './queue/queue-navigation';
import { queryTrack } from './track-queries';

/** Keeps an output's next track equal to the queue's. */
export interface NextTrackPreloader {
  /** Starts preloading on an `output` that has no next track yet. `null` stops preloading. */
  setOutput: (output: PlaybackOutput | null) => void;
  getPreloadedTrack: () => OutputTrack | null;
}

export function createNextTrackPreloader(context: PlaybackContext): NextTrackPreloader {
  const { adapters, availability, session, store } = context;
  let output: PlaybackOutput | null = null;
  let nextItem: QueueItem | null = null;
  let preloadedTrack: OutputTrack | null = null;

  function findNextItem(): QueueItem | null {
    const { queue, sleepTimer } = store.getState();
    const index = sleepTimer?.type === 'endOfTrack' ? null : findIndexAfterTrackEnd(getNavigationState(context));
    return index === null ? null : getQueueItem(queue, index);
  }

  async function preloadItem(item: QueueItem): Promise<void> {
    const track = await queryTrack(session.database.reader, item.trackRowId);
    if (track && item === nextItem) {
      preloadedTrack = { listenId: adapters.generateId(), track };
      output?.setNextTrack(preloadedTrack);
    }
  }

  function updateNextTrack(): void {
    const item = output && findNextItem();
    if (item?.uid === nextItem?.uid) {
      return;
    }
    nextItem = item;
    if (preloadedTrack) {
      preloadedTrack = null;
      output?.setNextTrack(null);
    }
    if (item) {
      preloadItem(item).catch(adapters.logError);
    }
  }

  context.addDisposer(availability.subscribe(updateNextTrack));
  context.addDisposer(
    store.subscribe(({ queue, repeatMode, sleepTimer }, previous) => {
      if (queue !== previous.queue || repeatMode !== previous.repeatMode || sleepTimer !== previous.sleepTimer) {
        updateNextTrack();
      }
    }),
  );

  return {
    setOutput(newOutput) {
      output = newOutput;
      nextItem = null;
      preloadedTrack = null;
      updateNextTrack();
    },
    getPreloadedTrack: () => preloadedTrack,
  };
}
