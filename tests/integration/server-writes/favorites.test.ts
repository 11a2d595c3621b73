import { OFFLINE_RETRY_INTERVAL_MS } from '../../../app/src/features/connectivity/schedule-connection-checks';
import { SERVER_KINDS } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { createAlbum } from '../playback/start-playback-test';
import { isFavoriteWrite, startWriteTest } from './start-write-test';

describe.each(SERVER_KINDS)('favorites on %s', (kind) => {
  it.each(['a', 'Album', 'Artist', 'Genre'])('sends the favorite "%s" at once', async (name) => {
    const test = await startWriteTest(kind);

    await test.runAction(() => test.favorites.toggleFavorite(test.getItem(name).id));

    expect(test.getServerUserData(name).isFavorite).toBe(true);
  });

  it('sends only the last of several offline toggles when the server returns', async () => {
    const test = await startWriteTest(kind);
    await test.setServerReachable(false);
    await test.runAction(() => Promise.all([1, 2, 3].map(() => test.favorites.toggleFavorite(test.getItem('a').id))));

    test.server.faults.clear();
    await test.adapters.clock.advanceTime(OFFLINE_RETRY_INTERVAL_MS);

    expect(test.getServerUserData('a').isFavorite).toBe(true);
    expect(test.server.requests.filter(isFavoriteWrite)).toHaveLength(1);
  });

  it('sends a toggle made while the previous one is in flight', async () => {
    const test = await startWriteTest(kind);
    const releaseWrite = test.server.faults.add({ type: 'hang', matches: isFavoriteWrite });
    await test.favorites.setFavorite(test.getItem('a').id, true);
    await waitUntil(() => test.server.requests.some(isFavoriteWrite));

    await test.favorites.setFavorite(test.getItem('a').id, false);
    await test.runAction(releaseWrite);

    expect(test.server.requests.filter(isFavoriteWrite)).toMatchObject([{ method: 'POST' }, { method: 'DELETE' }]);
  });

  it('keeps a pending favorite through a sync', async () => {
    const test = await startWriteTest(kind);
    test.server.faults.add({ type: 'status', status: 500, matches: isFavoriteWrite });
    await test.favorites.setFavorite(test.getItem('a').id, true);
    await test.adapters.clock.advanceTime(1000);

    await test.runAction(test.sync.refreshLibrary);

    expect(await test.queryStoredItem('a')).toMatchObject({ isFavorite: 1 });
  });

  it("follows another client's change once the favorite has been sent", async () => {
    const test = await startWriteTest(kind);
    await test.favorites.setFavorite(test.getItem('a').id, true);
    await test.adapters.clock.advanceTime(1000);
    test.server.state.setUserData(test.getItem('a').id, { isFavorite: false });

    await test.runAction(test.sync.refreshLibrary);

    expect(await test.queryStoredItem('a')).toMatchObject({ isFavorite: 0 });
  });

  it('removes the favorite from every id of an artist in two libraries', async () => {
    const test = await startWriteTest(kind, [createAlbum('x', 1, { artistNames: ['Artist'], libraryName: 'Second' })]);
    const { state } = test.server;
    state.getItems('artist').forEach((artist) => state.setUserData(artist.id, { isFavorite: true }));
    await test.runAction(test.sync.refreshLibrary);

    await test.favorites.toggleFavorite(test.getItem('Artist').id);
    await test.adapters.clock.advanceTime(1000);
    await test.runAction(test.sync.refreshLibrary);

    expect(await test.queryStoredItem('Artist')).toMatchObject({ isFavorite: 0 });
  });
});
