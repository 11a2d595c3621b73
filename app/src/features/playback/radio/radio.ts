import type { LibraryItem } from '../../../database/library-item';
import { getNavigationState, type PlaybackContext, refuseOfflineCommand } from '../playback-context';
import type { PlaybackService, PlaybackState } from '../playback-service';
import type { RadioQueueCommands } from '../queue-commands';
import { getQueueItems, getQueueLength } from '../queue/queue';
import { appendTracks } from '../queue/queue-edits';
import { findAvailableIndex, type NavigationState } from '../queue/queue-navigation';
import { queryTrack } from '../track-queries';
import { fetchRadioTracks } from './radio-tracks';

const MAX_REMAINING_TRACK_COUNT = 2;
const RECENT_TRACK_COUNT = 200;

/** Appends related tracks whenever radio is on, repeat is off and the queue is about to end. */
export function createRadio(
  context: PlaybackContext,
  commands: Pick<PlaybackService, 'play'> & RadioQueueCommands,
): Pick<PlaybackService, 'setRadioEnabled' | 'startRadio'> {
  const { adapters, availability, session, store, updateState } = context;
  let activeRequest: AbortController | null = null;

  function cancelRequest(): void {
    activeRequest?.abort();
    activeRequest = null;
  }

  /** Replaces the active request. Resolves with `null` if it is cancelled. */
  async function requestTracks(seedRowId: number, recentRowIds: number[]): Promise<number[] | null> {
    cancelRequest();
    const request = new AbortController();
    activeRequest = request;
    try {
      const seed = await queryTrack(session.database.reader, seedRowId);
      const rowIds = await fetchRadioTracks({ session, adapters, seed, recentRowIds, signal: request.signal });
      return request.signal.aborted ? null : rowIds;
    } finally {
      if (activeRequest === request) {
        activeRequest = null;
      }
    }
  }

  async function extendQueue(seedRowId: number): Promise<void> {
    const { queue, playWhenReady: wasPlaying } = store.getState();
    const recentItems = getQueueItems(queue, getQueueLength(queue) - RECENT_TRACK_COUNT);
    const recentRowIds = recentItems.map((item) => item.trackRowId);
    const rowIds = await requestTracks(seedRowId, recentRowIds);
    if (!rowIds || rowIds.length === 0) {
      return;
    }
    updateState({ queue: appendTracks(store.getState().queue, rowIds, 'radio') });
    if (wasPlaying && store.getState().status === 'ended') {
      commands.play();
    }
  }

  function extendQueueIfEnding(): void {
    const state = store.getState();
    if (!activeRequest && state.currentItem && isRadioActive(state) && isQueueEnding(getNavigationState(context))) {
      extendQueue(state.currentItem.trackRowId).catch(adapters.logError);
    }
  }

  async function startRadio(seed: LibraryItem, seedTrackRowIds: readonly number[]): Promise<void> {
    if (seedTrackRowIds.length > 0) {
      if (commands.playWithRadio(seedTrackRowIds)) {
        await extendQueue(seed.rowId);
      }
      return;
    }
    const relatedRowIds = await requestTracks(seed.rowId, []);
    if (relatedRowIds?.length === 0 && availability.getAvailableRowIds()) {
      refuseOfflineCommand(context);
    } else if (relatedRowIds) {
      commands.playWithRadio(relatedRowIds);
    }
  }

  function handleStateChange(state: PlaybackState, previous: PlaybackState): void {
    const isToggled = isRadioActive(state) !== isRadioActive(previous);
    const isQueueReplaced = state.queue.firstUid !== previous.queue.firstUid;
    const hasFirstItem = state.currentItem !== null && previous.currentItem === null;
    if (isToggled || isQueueReplaced || hasFirstItem) {
      cancelRequest();
    }
    if (isToggled || state.queue !== previous.queue || (state.playWhenReady && !previous.playWhenReady)) {
      extendQueueIfEnding();
    }
  }

  context.addDisposer(store.subscribe(handleStateChange));
  context.addDisposer(availability.subscribe(extendQueueIfEnding));
  context.addDisposer(cancelRequest);

  return {
    setRadioEnabled: (isRadioEnabled) => updateState({ isRadioEnabled }),
    startRadio(seed, seedTrackRowIds) {
      startRadio(seed, seedTrackRowIds).catch(adapters.logError);
    },
  };
}

function isRadioActive({ isRadioEnabled, repeatMode }: PlaybackState): boolean {
  return isRadioEnabled && repeatMode === 'off';
}

/** Offline, only downloaded tracks count as remaining. */
function isQueueEnding(state: NavigationState): boolean {
  let index: number | null = state.queue.currentIndex;
  for (let count = 0; count <= MAX_REMAINING_TRACK_COUNT && index !== null; count++) {
    index = findAvailableIndex(state, index + 1);
  }
  return index === null;
}
