import { type LibraryItem, queryItem } from '../../database/library-item';
import { getSortKey } from '../../database/sort-key';
import type { PlayOptions } from '../playback/playback-service';
import { querySearchGroups } from '../search/search-queries';
import { type CarContext, loadListTrackRowIds } from './car-lists';
import type { CarList, CarRoute } from './car-route';

/** The word between a title and its artist in a spoken request, in each of the app's languages. */
const ARTIST_PREPOSITION = / (?:by |de |dels? |por |d['’])/gi;

/** Each function here returns false when there is nothing to play. */
function playTracks({ playback }: CarContext, trackRowIds: number[], options: PlayOptions): boolean {
  playback.playTracks(trackRowIds, options);
  return trackRowIds.length > 0;
}

/** Plays `list` from `track`, or the track alone when the list no longer has it. */
async function playFromTrack(context: CarContext, track: LibraryItem, list?: CarList, index = 0): Promise<boolean> {
  const rowIds = await loadListTrackRowIds(context, list ?? { type: 'item', itemId: track.albumId ?? track.id });
  const startIndex = rowIds[index] === track.rowId ? index : rowIds.indexOf(track.rowId);
  return startIndex === -1 ? playTracks(context, [track.rowId], {}) : playTracks(context, rowIds, { startIndex });
}

export async function playRoute(context: CarContext, route: CarRoute | null): Promise<boolean> {
  if (route?.action === 'shuffle') {
    return playTracks(context, await loadListTrackRowIds(context, route.list), { isShuffleEnabled: true });
  }
  if (route?.action === 'play') {
    const track = await queryItem(context.session.database.reader, route.trackId);
    return track?.type === 'track' && playFromTrack(context, track, route.list, route.index);
  }
  return false;
}

async function findSpokenItem({ session, library }: CarContext, text: string): Promise<LibraryItem | undefined> {
  const groups = await querySearchGroups(session.database.reader, {
    text,
    isDownloadedOnly: library.isDownloadedOnly(),
  });
  const items = groups.flatMap((group) => group.items);
  return items.find((item) => getSortKey(item.name) === getSortKey(text)) ?? items[0];
}

/** Plays the best match of a voice request. A blank `text` resumes the queue, or shuffles the library. */
export async function playSpokenRequest(context: CarContext, text: string): Promise<boolean> {
  const { library, playback } = context;
  if (text.trim() === '') {
    playback.play();
    return (
      playback.store.getState().currentItem !== null ||
      playRoute(context, { action: 'shuffle', list: { type: 'albums' } })
    );
  }
  const item =
    (await findSpokenItem(context, text)) ?? (await findSpokenItem(context, text.replace(ARTIST_PREPOSITION, ' ')));
  if (!item) {
    return false;
  }
  if (item.type === 'track') {
    return playFromTrack(context, item);
  }
  return playTracks(context, await library.loadTrackRowIds(item), {
    isShuffleEnabled: item.type === 'artist' || item.type === 'genre',
  });
}
