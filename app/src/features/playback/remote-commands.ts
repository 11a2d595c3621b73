import type { RemoteCommand } from '../../adapters/audio-engine';
import type { LibraryItem } from '../../database/library-item';
import type { PlaybackService } from './playback-service';

/** Runs a press in the notification, on the lock screen, on a headset or in the car. */
export function runRemoteCommand(
  command: RemoteCommand,
  playback: PlaybackService,
  emitFavoritePress: (track: LibraryItem) => void,
): void {
  const { currentTrack, isShuffleEnabled } = playback.store.getState();
  switch (command.type) {
    case 'play':
      return playback.play();
    case 'pause':
      return playback.pause();
    case 'next':
      return playback.skipToNext();
    case 'previous':
      return playback.skipToPrevious();
    case 'seek':
      return playback.seekToPosition(command.positionMs);
    case 'toggleShuffle':
      return playback.setShuffleEnabled(!isShuffleEnabled);
    case 'cycleRepeatMode':
      return playback.cycleRepeatMode();
    case 'toggleFavorite':
      if (currentTrack) {
        emitFavoritePress(currentTrack);
      }
  }
}
