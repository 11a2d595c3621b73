import type { RepeatMode } from '../../adapters/audio-engine';
import { clampNumber } from '../../utilities/clamp-number';
import { getNavigationState, type PlaybackContext, refuseOfflineCommand } from './playback-context';
import type { PlaybackController } from './playback-controller';
import type { TransportCommands } from './playback-service';
import { findItemIndex } from './queue/queue';
import { findAvailableIndex, findNextIndex, findPreviousIndex } from './queue/queue-navigation';

const RESTART_THRESHOLD_MS = 3000;
const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

export function createTransportCommands(context: PlaybackContext, controller: PlaybackController): TransportCommands {
  const { progressStore, store, updateState } = context;

  function play(): void {
    if (store.getState().status === 'ended') {
      // Tracks that were added after the end play first.
      controller.startItem(findNextIndex(getNavigationState(context)) ?? 0, { playWhenReady: false });
    }
    controller.play();
  }

  function seekToPosition(positionMs: number): void {
    const { status } = store.getState();
    if (status === 'idle' || !Number.isFinite(positionMs)) {
      return;
    }
    if (status === 'ended') {
      updateState({ status: 'paused' });
    }
    const durationMs = progressStore.getState().durationMs ?? Infinity;
    controller.seekToPosition(Math.round(clampNumber(positionMs, 0, durationMs)));
  }

  return {
    play,
    pause: controller.pause,
    togglePlayback() {
      if (store.getState().playWhenReady) {
        controller.pause();
      } else {
        play();
      }
    },
    skipToNext() {
      const nextIndex = findNextIndex(getNavigationState(context));
      if (nextIndex !== null) {
        controller.startItem(nextIndex, { playWhenReady: store.getState().playWhenReady });
      }
    },
    skipToPrevious() {
      const previousIndex = findPreviousIndex(getNavigationState(context));
      if (previousIndex === null || progressStore.getState().positionMs > RESTART_THRESHOLD_MS) {
        seekToPosition(0);
      } else {
        controller.startItem(previousIndex, { playWhenReady: store.getState().playWhenReady });
      }
    },
    jumpToItem(uid) {
      const index = findItemIndex(store.getState().queue, uid);
      if (index === null) {
        return;
      }
      if (findAvailableIndex(getNavigationState(context), index) === index) {
        controller.startItem(index, { playWhenReady: true });
      } else {
        refuseOfflineCommand(context);
      }
    },
    seekToPosition,
    setRepeatMode: (repeatMode) => updateState({ repeatMode }),
    cycleRepeatMode: () => updateState({ repeatMode: NEXT_REPEAT_MODES[store.getState().repeatMode] }),
  };
}
