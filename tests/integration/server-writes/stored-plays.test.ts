import { storeItems } from '../../../app/src/features/sync/store-items';
import { runOnFullDisk } from '../../support/fail-database-writes';
import { relaunchApp, startWriteTest, THRESHOLD_MS, type WriteTest } from './start-write-test';

/** Requests the track now, and returns a function that stores the response. */
async function fetchTrackResponse({ adapters, getItem, session }: WriteTest, name: string) {
  const requestedAtMs = adapters.clock.getNowMs();
  const items = await session.api.fetchItemsByIds('track', [getItem(name).id]);
  return () => storeItems(session.database, { items, requestedAtMs });
}

it('ignores the play in a response that was requested before the undo of a skip', async () => {
  const app = await startWriteTest('jellyfin');
  await app.playTracks(['a']);
  const storeResponse = await fetchTrackResponse(app, 'a');
  await app.skipTrack();

  await storeResponse();

  expect(await app.queryStoredItem('a')).toMatchObject({ playCount: 0, lastPlayedAtMs: null });
});

it('keeps a play whose report is pending', async () => {
  const app = await startWriteTest('jellyfin');
  const storeResponse = await fetchTrackResponse(app, 'a');
  await app.setServerReachable(false);
  await app.playWholeTrack('a');

  await storeResponse();

  expect(await app.queryStoredItem('a')).toMatchObject({ playCount: 1 });
});

it('stores a later play from another device', async () => {
  const app = await startWriteTest('jellyfin');
  await app.playWholeTrack('a');
  await app.adapters.clock.advanceTime(1000);
  app.server.state.setUserData(app.getItem('a').id, { playCount: 2 });

  await app.runAction(app.sync.refreshLibrary);

  expect(await app.queryStoredItem('a')).toMatchObject({ playCount: 2 });
});

describe('once a full disk has space again', () => {
  it('counts a play that began and ended on the full disk', async () => {
    const app = await startWriteTest('jellyfin');

    await runOnFullDisk(app.adapters, () => app.playWholeTrack('a'));

    expect(app.getServerUserData('a').playCount).toBe(1);
  });

  it('does not undo a play that reached its threshold on the full disk', async () => {
    const app = await startWriteTest('jellyfin');
    await app.playTracks(['a']);

    await runOnFullDisk(app.adapters, () => app.advancePosition(THRESHOLD_MS).then(app.skipTrack));

    expect(app.getServerUserData('a').playCount).toBe(1);
  });

  it('stores the play of a paused listen before a kill', async () => {
    const app = await startWriteTest('jellyfin');
    await app.playTracks(['a']);
    await runOnFullDisk(app.adapters, () =>
      app.advancePosition(THRESHOLD_MS).then(() => app.runAction(app.playback.pause)),
    );

    await relaunchApp(app);

    expect(app.getServerUserData('a').playCount).toBe(1);
  });

  it('sends a favorite that takes the report id of a listen that was not stored', async () => {
    const app = await startWriteTest('jellyfin');
    await runOnFullDisk(app.adapters, () => app.playTracks(['a']));

    await app.runAction(() => app.favorites.setFavorite(app.getItem('b').id, true));

    expect(app.getServerUserData('b').isFavorite).toBe(true);
  });
});
