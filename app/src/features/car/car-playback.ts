import { type LibraryItem, queryItem } from '../../database/library-item';
import { isCredit } from '../../media-server/server-item';
import type { PlayOptions } from '../playback/playback-service';
import { type CarContext, loadListTrackRowIds } from './car-lists';
import type { CarList, CarRoute } from './car-route';
import { querySpokenItem } from './query-spoken-item';

/** The tracks that a selected row or a voice request resolves to. */
export type CarSelection = { trackRowIds: number[]; options?: PlayOptions } | 'currentQueue';

const EMPTY_SELECTION: CarSelection = { trackRowIds: [] };

/** Selects `list` from `track`, or the track alone when the list no longer has it. */
async function loadTrackSelection(
  context: CarContext,
  track: LibraryItem,
  list?: CarList,
  index = 0,
): Promise<CarSelection> {
  const trackRowIds = await loadListTrackRowIds(context, list ?? { type: 'item', itemId: track.albumId ?? track.id });
  const startIndex = trackRowIds[index] === track.rowId ? index : trackRowIds.indexOf(track.rowId);
  return startIndex === -1 ? { trackRowIds: [track.rowId] } : { trackRowIds, options: { startIndex } };
}

export async function loadRouteSelection(context: CarContext, route: CarRoute | null): Promise<CarSelection> {
  if (route?.action === 'shuffle') {
    return { trackRowIds: await loadListTrackRowIds(context, route.list), options: { isShuffleEnabled: true } };
  }
  if (route?.action === 'play') {
    const track = await queryItem(context.session.database.reader, route.trackId);
    return track?.type === 'track' ? loadTrackSelection(context, track, route.list, route.index) : EMPTY_SELECTION;
  }
  return EMPTY_SELECTION;
}

/** Selects the best match of a voice request. A blank `text` selects the queue, or the shuffled library. */
export async function loadSpokenSelection(context: CarContext, text: string): Promise<CarSelection> {
  const { library, playback, session } = context;
  if (text.trim() === '') {
    const hasQueue = playback.store.getState().currentItem !== null;
    return hasQueue ? 'currentQueue' : loadRouteSelection(context, { action: 'shuffle', list: { type: 'albums' } });
  }
  const item = await querySpokenItem(session.database.reader, { text, isDownloadedOnly: library.isDownloadedOnly() });
  if (!item) {
    return EMPTY_SELECTION;
  }
  if (item.type === 'track') {
    return loadTrackSelection(context, item);
  }
  const isShuffleEnabled = isCredit(item);
  return { trackRowIds: await library.loadTrackRowIds(item), options: { isShuffleEnabled } };
}

/** Returns `null`, or the message that tells the driver why `selection` does not play. */
export function playSelection({ playback, t }: CarContext, selection: CarSelection): string | null {
  if (selection === 'currentQueue') {
    playback.play();
    return null;
  }
  if (selection.trackRowIds.length === 0) {
    return t('playback.nothingToPlay');
  }
  const previousQueue = playback.store.getState().queue;
  playback.playTracks(selection.trackRowIds, selection.options);
  return playback.store.getState().queue === previousQueue ? t('playback.offlineRefusal') : null;
}
