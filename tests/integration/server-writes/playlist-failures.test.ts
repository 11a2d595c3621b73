import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import { waitUntil } from '../../support/wait-until';
import { createAlbum, createTrackNames } from '../playback/start-playback-test';
import {
  bindPlaylist,
  CURRENT_VERSIONS,
  isEntryRead,
  isWrite,
  JELLYFIN_12,
  rejectPrompt,
  startPlaylistTest,
} from './start-playlist-test';
import { relaunchApp } from './start-write-test';

describe.each(CURRENT_VERSIONS)('playlist failures on $kind', (serverVersion) => {
  it('refuses an edit offline', async () => {
    const app = await startPlaylistTest(serverVersion, 'abc');
    await app.setServerReachable(false);

    await expect(app.removeEntry('abc', 0)).rejects.toMatchObject({ reason: 'offline' });

    expect(await app.queryStoredOrder()).toBe('abc');
  });

  it.each([
    ['notAllowed', { type: 'status', status: 403 }],
    ['serverError', { type: 'status', status: 204 }],
    ['offline', { type: 'dropRequest' }],
  ] as const)('rolls back with the reason %s', async (reason, fault) => {
    const app = await startPlaylistTest(serverVersion, 'abc');
    app.server.faults.add({ ...fault, matches: isWrite });

    await expect(app.moveEntry('abc', 0, 2)).rejects.toMatchObject({ name: 'PlaylistEditError', reason });

    expect(await app.queryStoredOrder()).toBe('abc');
  });

  it('restores a playlist whose deletion could not be sent', async () => {
    const app = await startPlaylistTest(serverVersion, 'abc');
    app.server.faults.add({ type: 'stopped' });

    await expect(app.playlists.deletePlaylist(app.playlistId)).rejects.toMatchObject({ reason: 'offline' });

    expect(await app.queryStoredItem('Mix')).toMatchObject({ id: app.playlistId });
    expect(await app.queryStoredOrder()).toBe('abc');
  });

  it('hides a playlist that another client deleted', async () => {
    const app = await startPlaylistTest(serverVersion, 'abc');
    app.server.state.removeItem(app.playlistId);

    await expect(app.removeEntry('abc', 0)).rejects.toMatchObject({ reason: 'notFound' });

    expect(await app.queryStoredItem('Mix')).toBeUndefined();
  });

  it('keeps a later edit when an earlier one fails', async () => {
    const app = await startPlaylistTest(serverVersion, 'abc');
    app.server.faults.add({ type: 'status', status: 500, count: 1, matches: isWrite });

    await Promise.allSettled([app.removeEntry('abc', 0), app.removeEntry('bc', 0)]);

    expect(app.getServerOrder()).toBe('ac');
    expect(await app.queryStoredOrder()).toBe('ac');
  });

  it('creates one playlist when the response is lost', async () => {
    const app = await startPlaylistTest(serverVersion, '');
    app.server.faults.add({ type: 'dropResponse', count: 1, matches: isWrite });

    await app.playlists.createPlaylist('Mix', app.getRowIds(['a']));

    expect(app.server.state.getPlaylists().map(({ id }) => app.getServerOrder(id))).toEqual(['', 'a']);
  });

  it('deletes a new playlist whose tracks are refused', async () => {
    const { completeEdit, server, playlists, getRowIds } = await startPlaylistTest(serverVersion, '');
    server.overrideRoute('POST /Playlists/:itemId/Items', () => ({ status: 500 }));

    const creation = completeEdit(playlists.createPlaylist('New', getRowIds(['a'])));

    await expect(creation).rejects.toMatchObject({ reason: 'serverError' });
    expect(server.state.getPlaylists()).toMatchObject([{ name: 'Mix' }]);
  });

  describe('an add of several batches', () => {
    const names = createTrackNames('x', 250);

    async function startLongAddTest() {
      const app = await startPlaylistTest(serverVersion, '', [createAlbum('x', names.length)]);
      return {
        ...app,
        isSecondBatch: ({ query }: FakeRequest) => query.Ids?.startsWith(`${app.getItem('x101').id},`) ?? false,
        addTracks: () => app.playlists.addTracks(app.playlistId, app.getRowIds(names), rejectPrompt),
      };
    }

    it.each(['dropRequest', 'dropResponse'] as const)('continues after %s', async (type) => {
      const app = await startLongAddTest();
      app.server.faults.add({ type, count: 1, matches: app.isSecondBatch });

      await app.addTracks();

      expect(app.getServerOrder()).toBe(names.join(''));
    });

    it('shows the tracks that arrived when it cannot continue', async () => {
      const app = await startLongAddTest();
      app.server.faults.add({ type: 'status', status: 500, matches: app.isSecondBatch });

      await expect(app.addTracks()).rejects.toMatchObject({ reason: 'partiallyAdded' });

      expect(await app.queryStoredOrder()).toBe(names.slice(0, 100).join(''));
    });
  });

  it('never shows an older list while a sync and earlier edits are in flight', async () => {
    const app = await startPlaylistTest(serverVersion, 'abcd');
    const shownOrders: Promise<string>[] = [];
    const releaseRead = app.server.faults.add({ type: 'hang', count: 1, matches: isEntryRead });
    app.session.database.changes.subscribe((topic) => {
      if (topic === 'playlists') {
        shownOrders.push(app.queryStoredOrder());
      }
    });

    const operations = [
      app.playlists.refreshPlaylist(app.playlistId),
      app.removeEntry('abcd', 0),
      app.moveEntry('bcd', 2, 0),
    ];
    await waitUntil(async () => (await app.queryStoredOrder()) === 'dbc');
    shownOrders.length = 0;
    releaseRead();
    await Promise.all(operations);

    expect(new Set(await Promise.all(shownOrders))).toEqual(new Set(['dbc']));
  });

  it('keeps a pending name when a listing arrives', async () => {
    const app = await startPlaylistTest(serverVersion, 'ab');
    app.server.state.addPlaylist({ name: 'Other' });
    const releaseWrite = app.server.faults.add({ type: 'hang', matches: isWrite });
    const rename = app.playlists.renamePlaylist(app.playlistId, 'Trip');
    await waitUntil(async () => (await app.queryStoredItem('Trip')) !== undefined);

    const queries = [{ listing: 'playlists', sort: 'name', limit: 10 } as const];
    await app.sync.fetchContent({ type: 'queries', queries }, app.session.signal);

    expect(await app.queryStoredItem('Trip')).toMatchObject({ id: app.playlistId });
    expect(await app.queryStoredItem('Other')).toMatchObject({ type: 'playlist' });
    releaseWrite();
    await rename;
  });

  it("shows the server's list after a kill during an edit", async () => {
    const app = await startPlaylistTest(serverVersion, 'abc');
    const releaseRead = app.server.faults.add({ type: 'hang', matches: isEntryRead });
    // The edit never settles, because the kill interrupts it.
    void app.removeEntry('abc', 0);
    await waitUntil(async () => (await app.queryStoredOrder()) === 'bc');
    await app.adapters.killProcess();
    releaseRead();

    const relaunchedApp = bindPlaylist(await relaunchApp(app), app.playlistId);

    expect(await relaunchedApp.queryStoredOrder()).toBe('abc');
  });
});

describe('a Jellyfin failure between clearing and refilling a playlist', () => {
  async function failReplacement({ isServerStopped }: { isServerStopped: boolean }) {
    const app = await startPlaylistTest(JELLYFIN_12, 'aba');
    const restoreRoute = app.server.overrideRoute('POST /Playlists/:itemId', () => {
      restoreRoute();
      app.setServerOrder('');
      if (isServerStopped) {
        app.server.faults.add({ type: 'stopped' });
      }
      return { status: 500 };
    });
    await expect(app.removeEntry('aba', 2)).rejects.toMatchObject({ name: 'PlaylistEditError' });
    await app.adapters.waitForIdle();
    return app;
  }

  it('is repaired at once', async () => {
    const app = await failReplacement({ isServerStopped: false });

    expect(app.getServerOrder()).toBe('aba');
  });

  it('is repaired when the server returns', async () => {
    const app = await failReplacement({ isServerStopped: true });

    await app.setServerReachable(true);

    expect(app.getServerOrder()).toBe('aba');
    expect(await app.queryStoredOrder()).toBe('aba');
  });

  it('is repaired at the next launch', async () => {
    const app = await failReplacement({ isServerStopped: true });
    app.server.faults.clear();

    await relaunchApp(app);

    expect(app.getServerOrder()).toBe('aba');
  });
});
