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
    const test = await startPlaylistTest(serverVersion, 'abc');
    await test.setServerReachable(false);

    await expect(test.removeEntry('abc', 0)).rejects.toMatchObject({ reason: 'offline' });

    expect(await test.queryStoredOrder()).toBe('abc');
  });

  it.each([
    ['notAllowed', { type: 'status', status: 403 }],
    ['serverError', { type: 'status', status: 204 }],
    ['offline', { type: 'dropRequest' }],
  ] as const)('rolls back with the reason %s', async (reason, fault) => {
    const test = await startPlaylistTest(serverVersion, 'abc');
    test.server.faults.add({ ...fault, matches: isWrite });

    await expect(test.moveEntry('abc', 0, 2)).rejects.toMatchObject({ name: 'PlaylistEditError', reason });

    expect(await test.queryStoredOrder()).toBe('abc');
  });

  it('brings back a playlist whose deletion could not be sent', async () => {
    const test = await startPlaylistTest(serverVersion, 'abc');
    test.server.faults.add({ type: 'stopped' });

    await expect(test.playlists.deletePlaylist(test.playlistId)).rejects.toMatchObject({ reason: 'offline' });

    expect(await test.queryStoredItem('Mix')).toMatchObject({ id: test.playlistId });
    expect(await test.queryStoredOrder()).toBe('abc');
  });

  it('hides a playlist that another client deleted', async () => {
    const test = await startPlaylistTest(serverVersion, 'abc');
    test.server.state.removeItem(test.playlistId);

    await expect(test.removeEntry('abc', 0)).rejects.toMatchObject({ reason: 'notFound' });

    expect(await test.queryStoredItem('Mix')).toBeUndefined();
  });

  it('keeps a later edit when an earlier one fails', async () => {
    const test = await startPlaylistTest(serverVersion, 'abc');
    test.server.faults.add({ type: 'status', status: 500, count: 1, matches: isWrite });

    await Promise.allSettled([test.removeEntry('abc', 0), test.removeEntry('bc', 0)]);

    expect(test.getServerOrder()).toBe('ac');
    expect(await test.queryStoredOrder()).toBe('ac');
  });

  it('creates one playlist when the response is lost', async () => {
    const test = await startPlaylistTest(serverVersion, '');
    test.server.faults.add({ type: 'dropResponse', count: 1, matches: isWrite });

    await test.playlists.createPlaylist('Mix', test.getRowIds(['a']));

    expect(test.server.state.getPlaylists().map(({ id }) => test.getServerOrder(id))).toEqual(['', 'a']);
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
      const test = await startPlaylistTest(serverVersion, '', [createAlbum('x', names.length)]);
      return {
        ...test,
        isSecondBatch: ({ query }: FakeRequest) => query.Ids?.startsWith(`${test.getItem('x101').id},`) ?? false,
        addTracks: () => test.playlists.addTracks(test.playlistId, test.getRowIds(names), rejectPrompt),
      };
    }

    it.each(['dropRequest', 'dropResponse'] as const)('continues after %s', async (type) => {
      const test = await startLongAddTest();
      test.server.faults.add({ type, count: 1, matches: test.isSecondBatch });

      await test.addTracks();

      expect(test.getServerOrder()).toBe(names.join(''));
    });

    it('shows the tracks that arrived when it cannot continue', async () => {
      const test = await startLongAddTest();
      test.server.faults.add({ type: 'status', status: 500, matches: test.isSecondBatch });

      await expect(test.addTracks()).rejects.toMatchObject({ reason: 'partiallyAdded' });

      expect(await test.queryStoredOrder()).toBe(names.slice(0, 100).join(''));
    });
  });

  it('never shows an older list while a sync and earlier edits are in flight', async () => {
    const test = await startPlaylistTest(serverVersion, 'abcd');
    const shownOrders: Promise<string>[] = [];
    const releaseRead = test.server.faults.add({ type: 'hang', count: 1, matches: isEntryRead });
    test.session.database.changes.subscribe(
      (topic) => topic === 'playlists' && shownOrders.push(test.queryStoredOrder()),
    );

    const operations = [
      test.playlists.refreshPlaylist(test.playlistId),
      test.removeEntry('abcd', 0),
      test.moveEntry('bcd', 2, 0),
    ];
    await waitUntil(async () => (await test.queryStoredOrder()) === 'dbc');
    shownOrders.length = 0;
    releaseRead();
    await Promise.all(operations);

    expect(new Set(await Promise.all(shownOrders))).toEqual(new Set(['dbc']));
  });

  it('keeps a pending name when a listing arrives', async () => {
    const test = await startPlaylistTest(serverVersion, 'ab');
    test.server.state.addPlaylist({ name: 'Other' });
    const releaseWrite = test.server.faults.add({ type: 'hang', matches: isWrite });
    const rename = test.playlists.renamePlaylist(test.playlistId, 'Trip');
    await waitUntil(async () => (await test.queryStoredItem('Trip')) !== undefined);

    const queries = [{ listing: 'playlists', sort: 'name', limit: 10 } as const];
    await test.sync.fetchContent({ type: 'queries', queries }, test.session.signal);

    expect(await test.queryStoredItem('Trip')).toMatchObject({ id: test.playlistId });
    expect(await test.queryStoredItem('Other')).toMatchObject({ type: 'playlist' });
    releaseWrite();
    await rename;
  });

  it("shows the server's list after a kill during an edit", async () => {
    const test = await startPlaylistTest(serverVersion, 'abc');
    const releaseRead = test.server.faults.add({ type: 'hang', matches: isEntryRead });
    void test.removeEntry('abc', 0);
    await waitUntil(async () => (await test.queryStoredOrder()) === 'bc');
    await test.adapters.killProcess();
    releaseRead();

    const relaunched = bindPlaylist(await relaunchApp(test), test.playlistId);

    expect(await relaunched.queryStoredOrder()).toBe('abc');
  });
});

describe('a Jellyfin failure between clearing and refilling a playlist', () => {
  async function failReplacement({ isServerStopped }: { isServerStopped: boolean }) {
    const test = await startPlaylistTest(JELLYFIN_12, 'aba');
    const restoreRoute = test.server.overrideRoute('POST /Playlists/:itemId', () => {
      restoreRoute();
      test.setServerOrder('');
      if (isServerStopped) {
        test.server.faults.add({ type: 'stopped' });
      }
      return { status: 500 };
    });
    await expect(test.removeEntry('aba', 2)).rejects.toMatchObject({ name: 'PlaylistEditError' });
    await test.adapters.waitForIdle();
    return test;
  }

  it('is repaired at once', async () => {
    const test = await failReplacement({ isServerStopped: false });

    expect(test.getServerOrder()).toBe('aba');
  });

  it('is repaired when the server returns', async () => {
    const test = await failReplacement({ isServerStopped: true });

    await test.setServerReachable(true);

    expect(test.getServerOrder()).toBe('aba');
    expect(await test.queryStoredOrder()).toBe('aba');
  });

  it('is repaired at the next launch', async () => {
    const test = await failReplacement({ isServerStopped: true });
    test.server.faults.clear();

    await relaunchApp(test);

    expect(test.getServerOrder()).toBe('aba');
  });
});
