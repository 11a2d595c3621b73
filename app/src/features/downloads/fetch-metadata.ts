import { sql } from 'kysely';
import type { LibraryItem } from '../../database/library-item';
import { isCredit, type ServerItem } from '../../media-server/server-item';
import { splitIntoBatches } from '../../utilities/split-into-batches';
import { fetchAllItems } from '../sync/fetch-pages';
import { storeItems } from '../sync/store-items';
import type { SyncService } from '../sync/sync-service';
import type { DownloadContext } from './download-context';
import { CURRENT_TRACK_IDS } from './download-sql';
import { queryDownloadableIds } from './query-downloadable-ids';

const CONCURRENT_ALBUM_COUNT = 4;

/** Requests and stores the albums and tracks of `item` that an incomplete first sync can lack. */
export async function fetchMetadata(context: DownloadContext, sync: SyncService, item: LibraryItem): Promise<void> {
  const { adapters, session, signal } = context;
  const { completeTypes } = sync.store.getState();
  if (item.type !== 'album' && !completeTypes.includes('album')) {
    const requestedAtMs = adapters.clock.getNowMs();
    const albums = await (isCredit(item) ? fetchCreditAlbums(context, item) : fetchMissingAlbums(context, item));
    await storeItems(session.database, { items: albums, requestedAtMs });
  }
  if ((item.type === 'album' || isCredit(item)) && !completeTypes.includes('track')) {
    const albumIds = await queryDownloadableIds(session.database.reader, item);
    for (const batch of splitIntoBatches(albumIds, CONCURRENT_ALBUM_COUNT)) {
      await Promise.all(batch.map((albumId) => sync.fetchContent({ type: 'albumTracks', albumId }, signal)));
    }
  }
}

function fetchCreditAlbums({ adapters, session, signal }: DownloadContext, credit: LibraryItem): Promise<ServerItem[]> {
  const { api, database } = session;
  return fetchAllItems(
    { api, database, clock: adapters.clock, signal, waitForIdleNetwork: () => Promise.resolve() },
    { listing: 'albums', ...(credit.type === 'genre' ? { genreId: credit.id } : { albumArtistId: credit.id }) },
  );
}

/** Offline, a track is browsed through its album's row. */
async function fetchMissingAlbums({ session, signal }: DownloadContext, item: LibraryItem): Promise<ServerItem[]> {
  const { rows } = await sql<{ albumId: string }>`
    select distinct track.albumId from items as owner
      cross join json_each(${CURRENT_TRACK_IDS}) as entry
      cross join items as track on track.id = entry.value
    where owner.id = ${item.id} and track.albumId not in (select id from items)`.execute(session.database.reader);
  const albumIds = rows.map(({ albumId }) => albumId);
  return session.api.fetchItemsByIds('album', albumIds, { signal });
}
