import { cpSync } from 'node:fs';
import path from 'node:path';
import { openAppDatabase } from '../../app/src/database/app-database';
import { queryItemsByRowId } from '../../app/src/database/library-item';
import { queryPlaylistTracks } from '../../app/src/database/playlist-entries';
import { openServerDatabase } from '../../app/src/database/server-database';
import { queryDownloadPage } from '../../app/src/features/downloads/download-queries';
import { loadViewPreferences } from '../../app/src/features/library/view-preferences';
import { getQueueItems } from '../../app/src/features/playback/queue/queue';
import { queryStoredPlayback } from '../../app/src/features/playback/stored-playback';
import { querySearchGroups } from '../../app/src/features/search/search-queries';
import { loadSettings } from '../../app/src/features/settings/settings';
import { loadEntitlementCache } from '../../app/src/features/subscription/entitlement-cache';
import { createTestAdapters } from '../support/create-test-adapters';

/** Databases that the app wrote at schema version 1. They are never regenerated: later versions must migrate them. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/schema-1');
const SERVER_ID = 'd0d6cf07-e4bc-494a-885b-293b2ebf6f86';

async function openFixture() {
  const adapters = createTestAdapters();
  cpSync(FIXTURE_DIRECTORY, adapters.storage.directory, { recursive: true });
  const appDatabase = await openAppDatabase(adapters.openDatabase);
  const serverDatabase = await openServerDatabase(adapters.openDatabase, SERVER_ID);
  return { adapters, appDatabase, serverDatabase, reader: serverDatabase.reader };
}

it('keeps the saved server', async () => {
  const { appDatabase } = await openFixture();

  const servers = await appDatabase.reader.selectFrom('servers').selectAll().execute();

  expect(servers).toMatchObject([{ id: SERVER_ID, kind: 'jellyfin', name: 'Attic', userName: 'demo' }]);
});

it('keeps the settings', async () => {
  const { store } = await loadSettings((await openFixture()).appDatabase);

  expect(store.getState()).toMatchObject({
    activeServerId: SERVER_ID,
    mobileStreamMode: 'direct',
    isDownloadWifiOnly: false,
  });
});

it('keeps the install id', async () => {
  const { adapters, appDatabase } = await openFixture();

  const cache = await loadEntitlementCache(adapters, appDatabase);

  expect(cache.installId).toBe('0a59a141-b188-42b2-879a-74fad50962cd');
});

it('keeps the cached entitlement', async () => {
  const { adapters, appDatabase } = await openFixture();

  const cache = await loadEntitlementCache(adapters, appDatabase);

  expect(cache.getEntry()).toMatchObject({ active: true, expiresAtMs: Date.UTC(2028, 0, 1) });
});

it('keeps the view preferences', async () => {
  const { store } = await loadViewPreferences((await openFixture()).serverDatabase);

  expect(store.getState()).toMatchObject({ selectedType: 'artist', recentSearches: ['drive'] });
});

it('keeps a searchable playlist with its tracks', async () => {
  const { reader } = await openFixture();

  const [group] = await querySearchGroups(reader, { text: 'drive', isDownloadedOnly: false });

  expect(await queryPlaylistTracks(reader, group?.items[0]?.id ?? '')).toMatchObject([
    { name: 'Track 2.2' },
    { name: 'Track 1.1' },
  ]);
});

it('keeps the queue with its position and modes', async () => {
  const { reader } = await openFixture();

  const { queue, positionMs, repeatMode } = await queryStoredPlayback(reader);

  const rowIds = getQueueItems(queue).map((item) => item.trackRowId);
  const tracks = await queryItemsByRowId(reader, rowIds);
  expect(rowIds.map((rowId) => tracks.get(rowId)?.name)).toEqual(['Track 1.1', 'Track 1.2', 'Track 1.3']);
  expect(queue.currentIndex).toBe(1);
  expect(positionMs).toBe(7000);
  expect(repeatMode).toBe('all');
});

it('keeps the downloads', async () => {
  const downloads = await queryDownloadPage((await openFixture()).reader, { offset: 0, limit: 10 });

  expect(downloads).toMatchObject([{ item: { name: 'Album 1' }, state: 'done', readyTrackCount: 3 }]);
});

it('keeps the pending reports', async () => {
  const { reader } = await openFixture();

  const reports = await reader.selectFrom('pendingReports').select('kind').orderBy('id').execute();

  expect(reports.map((report) => report.kind)).toEqual(['favorite', 'listen', 'listen']);
});
