import type { i18n as I18n } from 'i18next';
import type { RemotePlaybackState, SessionControls } from '../../adapters/audio-engine';
import { subscribeToReconnection } from './phone-output/reconnection';
import type { PlaybackContext } from './playback-context';
import { getTrackMetadata } from './track-metadata';

/** A button's label names what a press does. */
const REPEAT_LABEL_KEYS = {
  off: 'mediaSession.repeatAll',
  all: 'mediaSession.repeatOne',
  one: 'mediaSession.disableRepeat',
} as const;

/** Keeps the notification, the lock screen and the car's Now Playing screen equal to the playback state. */
export function startMediaSession(context: PlaybackContext, i18n: I18n): void {
  const { progressStore, session, store } = context;
  const { audioEngine, logError } = context.adapters;

  /** Returns a function that calls `sendValue` only with a value that differs from the previous one. */
  function createChangeSender<Value>(sendValue: (value: Value) => Promise<void>): (value: Value) => void {
    let sentJson: string | undefined;
    return (value) => {
      const json = JSON.stringify(value);
      if (json !== sentJson) {
        sentJson = json;
        sendValue(value).catch(logError);
      }
    };
  }

  const sendControls = createChangeSender(audioEngine.setSessionControls);
  const sendRemoteState = createChangeSender(audioEngine.setRemotePlaybackState);

  function getControls(): SessionControls {
    const { currentTrack, hasNext, isShuffleEnabled, repeatMode } = store.getState();
    const isFavorite = currentTrack?.isFavorite ?? false;
    const labels = {
      favorite: i18n.t(isFavorite ? 'common.removeFavorite' : 'common.addFavorite'),
      shuffle: i18n.t(isShuffleEnabled ? 'mediaSession.disableShuffle' : 'mediaSession.enableShuffle'),
      repeat: i18n.t(REPEAT_LABEL_KEYS[repeatMode]),
    };
    return { isFavorite, isShuffleEnabled, repeatMode, hasNext, labels };
  }

  function getRemoteState(): RemotePlaybackState | null {
    const { currentTrack, isOutputRemote, playWhenReady, stream } = store.getState();
    const isLoadedOnPhone = stream !== null && !isOutputRemote;
    if (!currentTrack || isLoadedOnPhone) {
      return null;
    }
    const { positionMs } = progressStore.getState();
    return { metadata: getTrackMetadata(session, currentTrack), positionMs, isPlaying: playWhenReady };
  }

  function updateSession(): void {
    sendControls(getControls());
    sendRemoteState(getRemoteState());
  }

  updateSession();
  i18n.on('languageChanged', updateSession);
  context.addDisposer(() => i18n.off('languageChanged', updateSession));
  context.addDisposer(store.subscribe(updateSession));
  // Artwork gets its address and its custom headers only from a verified address.
  context.addDisposer(subscribeToReconnection(session.connection, updateSession));
  context.addDisposer(progressStore.subscribe(() => sendRemoteState(getRemoteState())));
  context.addDisposer(() => sendRemoteState(null));
}
