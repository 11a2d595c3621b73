import type { LibraryItem } from '../../database/library-item';
import type { PreferenceStore } from '../../database/preference-store';
import type { ItemQuery } from '../../media-server/item-query';
import { isOnline } from '../connectivity/online-status';
import type { ServerSession } from '../servers/server-session';
import type { ContentRequest } from '../sync/fetch-content';
import type { SyncService } from '../sync/sync-service';
import { queryItemTrackRowIds } from './playable-tracks';
import { loadViewPreferences, type ViewPreferences } from './view-preferences';

/** The most albums or tracks of one artist or genre that are requested ahead of the first sync. */
const MAX_CREDIT_ITEM_COUNT = 500;

export interface LibraryService {
  views: PreferenceStore<ViewPreferences>;
  /** Returns true while the server cannot stream, when lists show only what is downloaded. */
  isDownloadedOnly: () => boolean;
  /** Returns the row ids of the tracks of `item`. It requests them first unless they are synced or downloaded. */
  loadTrackRowIds: (item: LibraryItem) => Promise<number[]>;
}

/** Returns what the detail screen of `item` shows. Tracks and playlists are stored whole, so they need nothing. */
export function getItemContentRequest({ id, type }: Pick<LibraryItem, 'id' | 'type'>): ContentRequest | null {
  if (type === 'track' || type === 'playlist') {
    return null;
  }
  if (type === 'album') {
    return { type: 'albumTracks', albumId: id };
  }
  const filters: Partial<ItemQuery>[] =
    type === 'genre' ? [{ genreId: id }] : [{ artistId: id }, { albumArtistId: id }];
  const listings = ['albums', 'tracks'] as const;
  const queries = filters.flatMap((filter) =>
    listings.map((listing) => ({ ...filter, listing, limit: MAX_CREDIT_ITEM_COUNT })),
  );
  return { type: 'queries', queries };
}

export async function createLibraryService(session: ServerSession, sync: SyncService): Promise<LibraryService> {
  const isDownloadedOnly = () => !isOnline(session.connection);

  return {
    views: await loadViewPreferences(session.database),
    isDownloadedOnly,
    async loadTrackRowIds(item) {
      const request = item.downloadState === 'done' ? null : getItemContentRequest(item);
      if (request && !isDownloadedOnly() && !sync.store.getState().completeTypes.includes('track')) {
        await sync.fetchContent(request, session.signal);
      }
      return queryItemTrackRowIds(session.database.reader, item, isDownloadedOnly());
    },
  };
}
