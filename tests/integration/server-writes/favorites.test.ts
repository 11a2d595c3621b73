import { OFFLINE_RETRY_INTERVAL_MS } from '../../../app/src/features/connectivity/schedule-connection-checks';
import { SERVER_KINDS } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { createAlbum } from '../playback/start-playback-test';
import { isFavoriteWrite, startWriteTest } from './start-write-test';

describe.each(SERVER_KINDS)('favorites on %s', (kind) => {
  it.each(['a', 'Album', 'Artist', 'Genre'])('sends the favorite "%s" at once', async (name) => {
    const app = await startWriteTest(kind);

    await app.runAction(() => app.favorites.toggleFavorite(app.getItem(name).id));

    expect(app.getServerUserData(name).isFavorite).toBe(true);
  });

  it('sends only the last of several offline toggles when the server returns', async () => {
    const app = await startWriteTest(kind);
    await app.setServerReachable(false);
    await app.runAction(() => Promise.all([1, 2, 3].map(() => app.favorites.toggleFavorite(app.getItem('a').id))));

    app.server.faults.clear();
    await app.adapters.clock.advanceTime(OFFLINE_RETRY_INTERVAL_MS);

    expect(app.getServerUserData('a').isFavorite).toBe(true);
    expect(app.server.requests.filter(isFavoriteWrite)).toHaveLength(1);
  });

  it('sends a toggle made while the previous one is in flight', async () => {
    const app = await startWriteTest(kind);
    const releaseWrite = app.server.faults.add({ type: 'hang', matches: isFavoriteWrite });
    await app.favorites.setFavorite(app.getItem('a').id, true);
    await waitUntil(() => app.server.requests.some(isFavoriteWrite));

    await app.favorites.setFavorite(app.getItem('a').id, false);
    await app.runAction(releaseWrite);

    expect(app.server.requests.filter(isFavoriteWrite)).toMatchObject([{ method: 'POST' }, { method: 'DELETE' }]);
  });

  it('keeps a pending favorite through a sync', async () => {
    const app = await startWriteTest(kind);
    app.server.faults.add({ type: 'status', status: 500, matches: isFavoriteWrite });
    await app.favorites.setFavorite(app.getItem('a').id, true);
    await app.adapters.clock.advanceTime(1000);

    await app.runAction(app.sync.refreshLibrary);

    expect(await app.queryStoredItem('a')).toMatchObject({ isFavorite: 1 });
  });

  it("follows another client's change once the favorite has been sent", async () => {
    const app = await startWriteTest(kind);
    await app.favorites.setFavorite(app.getItem('a').id, true);
    await app.adapters.clock.advanceTime(1000);
    app.server.state.setUserData(app.getItem('a').id, { isFavorite: false });

    await app.runAction(app.sync.refreshLibrary);

    expect(await app.queryStoredItem('a')).toMatchObject({ isFavorite: 0 });
  });

  it('removes the favorite from every id of an artist in two libraries', async () => {
    const app = await startWriteTest(kind, [createAlbum('x', 1, { artistNames: ['Artist'], libraryName: 'Second' })]);
    const { state } = app.server;
    state.getItems('artist').forEach((artist) => state.setUserData(artist.id, { isFavorite: true }));
    await app.runAction(app.sync.refreshLibrary);

    await app.favorites.toggleFavorite(app.getItem('Artist').id);
    await app.adapters.clock.advanceTime(1000);
    await app.runAction(app.sync.refreshLibrary);

    expect(await app.queryStoredItem('Artist')).toMatchObject({ isFavorite: 0 });
  });
});
