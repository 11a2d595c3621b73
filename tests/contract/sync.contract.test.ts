import type { ServerDatabase } from '../../app/src/database/server-database';
import { getLinkKey } from '../../app/src/database/sort-key';
import { queryListCount } from '../../app/src/features/library/list-queries';
import type { ItemListing } from '../../app/src/media-server/item-query';
import type { MediaServerApi } from '../../app/src/media-server/media-server-api';
import { ITEM_TYPES, type ItemType } from '../../app/src/media-server/server-item';
import { authenticationApi } from '../support/api-session';
import { registerCleanup } from '../support/cleanup';
import { createTestAdapters } from '../support/create-test-adapters';
import { createTestSession, syncSession } from '../support/create-test-session';
import { CONTRACT_TARGETS, setUpContractServer } from './contract-server';

/** One page holds a whole listing, so that the expected counts do not depend on the paging under test. */
const WHOLE_LISTING_LIMIT = 100_000;

async function fetchLibraryPages(api: MediaServerApi, listings: ItemListing[], limit: number) {
  const { libraries } = await api.fetchMusicLibraries();
  const queries = libraries.flatMap(({ id }) => listings.map((listing) => ({ listing, libraryId: id, limit })));
  return Promise.all(queries.map((query) => api.fetchItemPage(query, { timeoutMs: 60_000 })));
}

async function fetchItemCount(api: MediaServerApi, listing: ItemListing): Promise<number> {
  return (await fetchLibraryPages(api, [listing], 1)).reduce((sum, page) => sum + page.totalCount, 0);
}

/** An artist in two libraries has two ids, so artists and genres are counted by name. */
async function fetchNameCount(api: MediaServerApi, listings: ItemListing[]): Promise<number> {
  const pages = await fetchLibraryPages(api, listings, WHOLE_LISTING_LIMIT);
  return new Set(pages.flatMap((page) => page.items.map((item) => getLinkKey(item.name)))).size;
}

/** Emby also lists video playlists, which have entries but no audio. */
async function fetchAudioPlaylistCount(api: MediaServerApi): Promise<number> {
  const { items } = await api.fetchItemPage({ listing: 'playlists', limit: WHOLE_LISTING_LIMIT });
  const entryLists = await Promise.all(items.map((playlist) => api.fetchPlaylistEntries(playlist.id)));
  return entryLists.filter(({ entries, totalCount }) => entries.length > 0 || totalCount === 0).length;
}

async function fetchServerCounts(api: MediaServerApi): Promise<Record<ItemType, number>> {
  return {
    album: await fetchItemCount(api, 'albums'),
    track: await fetchItemCount(api, 'tracks'),
    artist: await fetchNameCount(api, ['artists', 'albumArtists']),
    genre: await fetchNameCount(api, ['genres']),
    playlist: await fetchAudioPlaylistCount(api),
  };
}

async function queryStoredCounts({ reader }: ServerDatabase): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const type of ITEM_TYPES) {
    counts[type] = await queryListCount(reader, { type, isDownloadedOnly: false });
  }
  return counts;
}

/** `libraryItems` holds each item's pass number, so a needless pass also changes the result. */
function queryLibraryRows({ reader }: ServerDatabase) {
  const tables = ['items', 'libraryItems', 'playlistEntries', 'playlistVersions'] as const;
  return Promise.all(tables.map((table) => reader.selectFrom(table).selectAll().execute()));
}

describe.each(CONTRACT_TARGETS)('the sync service on $name', (target) => {
  const server = setUpContractServer(target);

  async function launchSyncedApp() {
    const adapters = createTestAdapters();
    const session = await createTestSession(adapters, server.account);
    const endpoint = await session.connection.getEndpoint();
    registerCleanup(() => authenticationApi.signOut(endpoint));
    return { adapters, session };
  }

  it('stores as many albums, tracks, artists, genres and playlists as the server has', async () => {
    const { session } = await launchSyncedApp();

    expect(await queryStoredCounts(session.database)).toEqual(await fetchServerCounts(server.api));
  });

  it('changes nothing in a second sync', async () => {
    const { adapters, session } = await launchSyncedApp();
    const firstRows = await queryLibraryRows(session.database);

    await syncSession(adapters, session);

    expect(await queryLibraryRows(session.database)).toEqual(firstRows);
  });
});
