import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import type { Entitlement } from '../../adapters/entitlement-service';
import type { LibraryItem } from '../../database/library-item';
import { createEventEmitter } from '../../utilities/event-emitter';
import type { ServerSession } from '../servers/server-session';
import type { Settings } from '../settings/settings';
import { startBufferingBackgroundTask } from './buffering-background-task';
import { startCurrentTrackRefresh } from './current-track-refresh';
import { startMediaSession } from './media-session';
import { startOfflineProbing } from './offline-probing';
import { createPhoneOutput } from './phone-output/phone-output';
import type { PlaybackContext } from './playback-context';
import { createPlaybackController } from './playback-controller';
import { startPlaybackPersistence } from './playback-persistence';
import type { ListenEvent, PlaybackNotice, PlaybackProgress, PlaybackService } from './playback-service';
import { createPlaybackStore } from './playback-store';
import { createQueueCommands } from './queue-commands';
import { getQueueItem } from './queue/queue';
import { createRadio } from './radio/radio';
import { runRemoteCommand } from './remote-commands';
import { createSleepTimer } from './sleep-timer';
import { queryStoredPlayback } from './stored-playback';
import { loadTrackAvailability } from './track-availability';
import { queryTrack } from './track-queries';
import { createTransportCommands } from './transport-commands';

export interface PlaybackServiceOptions {
  session: ServerSession;
  adapters: Adapters;
  settings: StoreApi<Settings>;
  entitlement: StoreApi<Entitlement>;
  i18n: I18n;
}

/** Restores the server's queue, paused and without a request. */
export async function createPlaybackService(options: PlaybackServiceOptions): Promise<PlaybackService> {
  const { session, adapters, settings, entitlement, i18n } = options;
  const restored = await queryStoredPlayback(session.database.reader);
  const { queue, positionMs, repeatMode, isRadioEnabled } = restored;
  const currentItem = getQueueItem(queue, queue.currentIndex);
  const currentTrack = currentItem && (await queryTrack(session.database.reader, currentItem.trackRowId));
  const durationMs = currentTrack?.durationMs ?? null;
  const availability = await loadTrackAvailability(session, adapters.logError);

  const notices = createEventEmitter<PlaybackNotice>();
  const listenEvents = createEventEmitter<ListenEvent>();
  const favoritePresses = createEventEmitter<LibraryItem>();
  const disposers = [availability.dispose];
  const context: PlaybackContext = {
    ...createPlaybackStore({ queue, currentTrack, repeatMode, isRadioEnabled }),
    progressStore: createStore<PlaybackProgress>(() => ({ positionMs, durationMs, bufferedPositionMs: 0 })),
    session,
    adapters,
    availability,
    emitNotice: notices.emit,
    emitListenEvent: listenEvents.emit,
    addDisposer(callback) {
      disposers.push(callback);
    },
  };

  const controller = createPlaybackController(context, createPhoneOutput(context, settings), entitlement);
  const { playWithRadio, ...queueCommands } = createQueueCommands(context, controller);
  const transportCommands = createTransportCommands(context, controller);
  const persistence = startPlaybackPersistence(context, restored);
  startCurrentTrackRefresh(context);
  startBufferingBackgroundTask(context, controller.pause);
  startMediaSession(context, i18n);
  startOfflineProbing(context);

  const playback: PlaybackService = {
    ...queueCommands,
    ...transportCommands,
    ...createRadio(context, { play: transportCommands.play, playWithRadio }),
    ...createSleepTimer(context, controller.pause),
    store: context.store,
    progressStore: context.progressStore,
    notices,
    listenEvents,
    favoritePresses,
    setOutput: controller.setOutput,
    dispose() {
      disposers.splice(0).forEach((runDisposer) => runDisposer());
      return persistence.saveState();
    },
  };
  context.addDisposer(
    adapters.audioEngine.subscribe((event) => {
      if (event.type === 'remoteCommand') {
        runRemoteCommand(event.command, playback, favoritePresses.emit);
      }
    }),
  );
  return playback;
}
