import type { TFunction } from 'i18next';
import { type LibraryItem, queryItem } from '../../database/library-item';
import { queryCarouselItems } from '../library/home-queries';
import type { LibraryService } from '../library/library-service';
import type { ListQuery } from '../library/list-queries';
import { queryItemTrackRowIds, queryListRowIds, queryListTrackRowIds } from '../library/playable-tracks';
import type { PlaybackService } from '../playback/playback-service';
import type { ServerSession } from '../servers/server-session';
import type { CarList } from './car-route';

export interface CarContext {
  session: ServerSession;
  library: LibraryService;
  playback: PlaybackService;
  t: TFunction;
  /** Keeps the random albums the same until the car disconnects. */
  randomSeed: number;
}

function getNameQuery(type: LibraryItem['type'], isDownloadedOnly: boolean): ListQuery {
  return { type, sort: 'name', isDescending: false, isDownloadedOnly };
}

/** Returns the row ids of the items that `list` shows, in order. */
export async function loadListRowIds({ session, library, randomSeed }: CarContext, list: CarList): Promise<number[]> {
  const { reader } = session.database;
  const isDownloadedOnly = library.isDownloadedOnly();
  switch (list.type) {
    case 'albums':
      return queryListRowIds(reader, getNameQuery('album', isDownloadedOnly));
    case 'playlists':
      return queryListRowIds(reader, getNameQuery('playlist', isDownloadedOnly));
    case 'downloads': {
      const downloads = reader
        .selectFrom('downloads')
        .innerJoin('items', 'items.id', 'downloads.itemId')
        .where('readyTrackCount', '>', 0);
      return (await downloads.select('items.rowId').orderBy('items.nameSortKey').execute()).map((row) => row.rowId);
    }
    case 'carousel':
      return (await queryCarouselItems(reader, list.key, { isDownloadedOnly, randomSeed })).map((item) => item.rowId);
    case 'item': {
      const item = await queryItem(reader, list.itemId);
      return item ? library.loadTrackRowIds(item) : [];
    }
  }
}

/** Returns the row ids of all the tracks under `list`. */
export async function loadListTrackRowIds(context: CarContext, list: CarList): Promise<number[]> {
  const { reader } = context.session.database;
  const isDownloadedOnly = context.library.isDownloadedOnly();
  switch (list.type) {
    case 'albums':
    case 'downloads':
      return queryListTrackRowIds(reader, getNameQuery('track', isDownloadedOnly || list.type === 'downloads'));
    case 'playlists':
      return queryListTrackRowIds(reader, getNameQuery('playlist', isDownloadedOnly));
    case 'carousel': {
      const items = await queryCarouselItems(reader, list.key, { isDownloadedOnly, randomSeed: context.randomSeed });
      const rowIds = await Promise.all(items.map((item) => queryItemTrackRowIds(reader, item, isDownloadedOnly)));
      return [...new Set(rowIds.flat())];
    }
    case 'item':
      return loadListRowIds(context, list);
  }
}
