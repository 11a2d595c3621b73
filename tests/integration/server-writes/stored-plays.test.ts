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
  const test = await startWriteTest('jellyfin');
  await test.playTracks(['a']);
  const storeResponse = await fetchTrackResponse(test, 'a');
  await test.skipTrack();

  await storeResponse();

  expect(await test.queryStoredItem('a')).toMatchObject({ playCount: 0, lastPlayedAtMs: null });
});

it('keeps a play whose report is pending', async () => {
  const test = await startWriteTest('jellyfin');
  const storeResponse = await fetchTrackResponse(test, 'a');
  await test.setServerReachable(false);
  await test.playWholeTrack('a');

  await storeResponse();

  expect(await test.queryStoredItem('a')).toMatchObject({ playCount: 1 });
});

it('takes a later play on another device', async () => {
  const test = await startWriteTest('jellyfin');
  await test.playWholeTrack('a');
  await test.adapters.clock.advanceTime(1000);
  test.server.state.setUserData(test.getItem('a').id, { playCount: 2 });

  await test.runAction(test.sync.refreshLibrary);

  expect(await test.queryStoredItem('a')).toMatchObject({ playCount: 2 });
});

describe('once a full disk has space again', () => {
  it('counts a play that began and ended on the full disk', async () => {
    const test = await startWriteTest('jellyfin');

    await runOnFullDisk(test.adapters, () => test.playWholeTrack('a'));

    expect(test.getServerUserData('a').playCount).toBe(1);
  });

  it('does not undo a play that reached its threshold on the full disk', async () => {
    const test = await startWriteTest('jellyfin');
    await test.playTracks(['a']);

    await runOnFullDisk(test.adapters, () => test.advancePosition(THRESHOLD_MS).then(test.skipTrack));

    expect(test.getServerUserData('a').playCount).toBe(1);
  });

  it('stores the play of a paused listen before a kill', async () => {
    const test = await startWriteTest('jellyfin');
    await test.playTracks(['a']);
    await runOnFullDisk(test.adapters, () =>
      test.advancePosition(THRESHOLD_MS).then(() => test.runAction(test.playback.pause)),
    );

    await relaunchApp(test);

    expect(test.getServerUserData('a').playCount).toBe(1);
  });

  it('sends a favorite that takes the report id of a listen that was not stored', async () => {
    const test = await startWriteTest('jellyfin');
    await runOnFullDisk(test.adapters, () => test.playTracks(['a']));

    await test.runAction(() => test.favorites.setFavorite(test.getItem('b').id, true));

    expect(test.getServerUserData('b').isFavorite).toBe(true);
  });
});
