import type { PlaybackContext } from './playback-context';
import { queryTrack } from './track-queries';

/** Keeps `currentTrack` equal to its row, so that a new favorite or download shows in the player at once. */
export function startCurrentTrackRefresh(context: PlaybackContext): void {
  const { adapters, session, store, updateState } = context;

  async function refreshTrack(): Promise<void> {
    const item = store.getState().currentItem;
    const track = item && (await queryTrack(session.database.reader, item.trackRowId));
    const { currentItem, currentTrack } = store.getState();
    if (track && item === currentItem && JSON.stringify(track) !== JSON.stringify(currentTrack)) {
      updateState({ currentTrack: track });
    }
  }

  context.addDisposer(
    session.database.changes.subscribe(() => {
      refreshTrack().catch(adapters.logError);
    }),
  );
  context.addDisposer(
    store.subscribe(({ currentItem, currentTrack }, previous) => {
      // A gapless transition installs the track as it was when it was preloaded.
      if (currentItem !== previous.currentItem || currentTrack !== previous.currentTrack) {
        refreshTrack().catch(adapters.logError);
      }
    }),
  );
}
