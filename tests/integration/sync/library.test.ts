import { queryItem } from '../../../app/src/database/library-item';
import { queryFirstItems } from '../../../app/src/features/library/list-queries';
import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import { createNumberedAlbum, createNumberedLibrary } from '../../support/create-numbered-library';
import { createTestAdapters, MOBILE_DATA, WIFI } from '../../support/create-test-adapters';
import { createTestSession, syncSession } from '../../support/create-test-session';
import { DAY_MS } from '../../support/durations';
import { getServerSnapshot, queryDatabaseSnapshot } from '../../support/library-snapshot';
import { SERVER_KINDS, startTestServer } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { createUnsyncedApp, isTrackPassRequest, queryTrackCount } from './create-unsynced-app';

function isLaterTrackPage(request: FakeRequest): boolean {
  return isTrackPassRequest(request) && Number(request.query.StartIndex) > 0;
}

it.each(SERVER_KINDS)('syncs the music of %s without audiobooks, videos or video playlists', async (kind) => {
  const server = await startTestServer({ kind });

  const session = await createTestSession(createTestAdapters(), server);

  expect(await queryDatabaseSnapshot(session.database)).toEqual(getServerSnapshot(server.state));
});

it('lists an artist of two libraries once, in each library', async () => {
  const albums = ['Music', 'Live'].map((libraryName) => ({ ...createNumberedAlbum(1, 1), libraryName }));
  const { server, session, runSync } = await createUnsyncedApp({ albums });

  await runSync();

  for (const libraryId of [null, ...server.state.getLibraries().map((library) => library.id)]) {
    const query = { type: 'artist', libraryId, sort: 'name', isDescending: false, isDownloadedOnly: false } as const;
    expect(await queryFirstItems(session.database.reader, query, 10)).toMatchObject([{ name: 'Artist 1' }]);
  }
});

it('loses no track when deletions shift the pages during a pass', async () => {
  const { server, session, runSync } = await createUnsyncedApp(createNumberedLibrary(40, 10));
  const restoreRoute = server.overrideRoute('GET /Items', async (request, defaultHandler) => {
    const response = await defaultHandler(request);
    if (isTrackPassRequest(request)) {
      restoreRoute();
      (response.json as { Items: { Id: string }[] }).Items.slice(0, 50).forEach((item) =>
        server.state.removeItem(item.Id),
      );
    }
    return response;
  });

  await runSync();

  expect(await queryDatabaseSnapshot(session.database)).toEqual(getServerSnapshot(server.state));
});

it('keeps every row when the server lists nothing but still has the items', async () => {
  const { server, session, runSync } = await createUnsyncedApp(createNumberedLibrary(3, 2));
  await runSync();
  for (const route of ['GET /Items', 'GET /Artists', 'GET /Artists/AlbumArtists', 'GET /Genres']) {
    server.overrideRoute(route, (request, defaultHandler) =>
      request.query.Ids ? defaultHandler(request) : { json: { Items: [], TotalRecordCount: 0 } },
    );
  }

  await runSync();

  expect(await queryDatabaseSnapshot(session.database)).toEqual(getServerSnapshot(server.state));
});

it('resumes the track pass after a kill', async () => {
  const { server, adapters, startSync } = await createUnsyncedApp(createNumberedLibrary(40, 10));
  server.faults.add({ type: 'hang', matches: isLaterTrackPage });
  await startSync();
  await waitUntil(() => server.requests.some(isLaterTrackPage));
  await adapters.killProcess();
  server.faults.clear();
  server.requests.length = 0;

  const nextAdapters = createTestAdapters({ storage: adapters.storage });
  await syncSession(nextAdapters, await createTestSession(nextAdapters, server));

  expect(server.requests.filter(isTrackPassRequest).map((request) => request.query.StartIndex)).toEqual(['240']);
});

it('stores a play that was made while the first pass was interrupted', async () => {
  const { server, session, runSync } = await createUnsyncedApp(createNumberedLibrary(40, 10));
  server.faults.add({ type: 'status', status: 500, count: 1, matches: isLaterTrackPage });
  await expect(runSync()).rejects.toThrow('failed');
  const trackId = server.state.getItemByName('track', 'Track 1.1').id;
  server.state.setUserData(trackId, { playCount: 1, lastPlayedAtMs: Date.now() });

  await runSync();

  expect(await queryItem(session.database.reader, trackId)).toMatchObject({ playCount: 1 });
});

it('removes the tracks of a deleted album without a track pass', async () => {
  const { server, session, runSync } = await createUnsyncedApp(createNumberedLibrary(3, 2));
  await runSync();
  server.state.removeItem(server.state.getItemByName('album', 'Album 2').id);
  server.requests.length = 0;

  await runSync();

  expect(await queryTrackCount(session)).toBe(4);
  expect(server.requests.filter(isTrackPassRequest)).toEqual([]);
});

it('purges a removed track after a day', async () => {
  const { server, adapters, session, runSync } = await createUnsyncedApp(createNumberedLibrary(1, 2));
  const trackId = server.state.getItemByName('track', 'Track 1.1').id;
  await runSync();
  server.state.removeItem(trackId);
  await runSync();

  adapters.clock.shiftWallClock(2 * DAY_MS);
  await runSync();

  expect(await queryItem(session.database.reader, trackId)).toBeNull();
});

describe('on mobile data', () => {
  async function startMeteredSync() {
    const app = await createUnsyncedApp(createNumberedLibrary(21, 100), { networkState: MOBILE_DATA });
    const sync = await app.startSync();
    await waitUntil(() => sync.store.getState().activity !== 'syncing');
    return { ...app, sync };
  }

  it('leaves only the tracks incomplete', async () => {
    const { sync } = await startMeteredSync();

    expect(sync.store.getState()).toMatchObject({
      activity: 'waitingForUnmeteredNetwork',
      completeTypes: ['album', 'artist', 'genre', 'playlist'],
    });
  });

  it('fetches the tracks of an album that a screen shows', async () => {
    const { server, session, sync } = await startMeteredSync();

    await sync.fetchContent(
      { type: 'albumTracks', albumId: server.state.getItemByName('album', 'Album 7').id },
      session.signal,
    );

    expect(await queryTrackCount(session)).toBe(100);
  });

  it('marks the tracks as incomplete again when a large library is added', async () => {
    const app = await createUnsyncedApp(createNumberedLibrary(1, 1), { networkState: MOBILE_DATA });
    await app.runSync();
    app.server.state.addAlbum({ ...createNumberedAlbum(2, 2100), libraryName: 'Live' });

    const sync = await app.startSync();
    await waitUntil(() => sync.store.getState().activity !== 'syncing');

    expect(sync.store.getState().completeTypes).not.toContain('track');
  });

  it('runs the track pass when Wi-Fi returns', async () => {
    const { adapters, session, sync } = await startMeteredSync();

    adapters.networkMonitor.setState(WIFI);
    await waitUntil(() => sync.store.getState().activity === 'idle');

    expect(await queryTrackCount(session)).toBe(2100);
  });
});
