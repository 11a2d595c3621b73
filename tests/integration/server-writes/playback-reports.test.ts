import { SERVER_KINDS } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { createAlbum } from '../playback/start-playback-test';
import { PLAYED_USER_DATA, startWriteTest, THRESHOLD_MS } from './start-write-test';

describe.each(SERVER_KINDS)('playback reports on %s', (kind) => {
  it('reports the start, progress every 10 s, a pause and the stop', async () => {
    const test = await startWriteTest(kind);

    await test.playTracks(['a']);
    await test.advancePosition(12_000);
    await test.advancePosition(12_000);
    await test.runAction(test.playback.pause);
    await test.runAction(test.playback.dispose);

    expect(test.server.state.sessionReports).toMatchObject([
      { type: 'start', positionMs: 0, itemId: test.getItem('a').id },
      { type: 'progress', positionMs: 10_000, isPaused: false },
      { type: 'progress', positionMs: 20_000, isPaused: false },
      { type: 'progress', positionMs: 24_000, isPaused: true },
      { type: 'stop', positionMs: 24_000 },
    ]);
  });

  it('counts each repeat', async () => {
    const test = await startWriteTest(kind);
    test.playback.setRepeatMode('one');

    await test.playWholeTrack('a');
    await test.runAction(test.engine.finishTrack);
    await test.runAction(test.playback.dispose);

    expect(test.getServerUserData('a').playCount).toBe(2);
    expect(await test.queryStoredItem('a')).toMatchObject({ playCount: 2 });
  });

  it.each([
    ['played', PLAYED_USER_DATA],
    ['never-played', { isFavorite: true, isPlayed: false, playCount: 0, lastPlayedAtMs: null }],
  ])('restores a %s track that is skipped just before the threshold', async (_description, userData) => {
    const test = await startWriteTest(kind);
    test.server.state.setUserData(test.getItem('a').id, userData);

    await test.playTracks(['a']);
    await test.advancePosition(THRESHOLD_MS - 500);
    await test.skipTrack();

    expect(test.getServerUserData('a')).toEqual(userData);
  });

  it('counts once a track that is skipped and replayed at once', async () => {
    const test = await startWriteTest(kind);
    await test.playTracks(['a', 'a']);

    await test.runAction(test.playback.skipToNext);
    await test.runAction(test.engine.finishTrack);

    expect(test.getServerUserData('a').playCount).toBe(1);
  });

  it('does not lower a count that another device has also raised', async () => {
    const test = await startWriteTest(kind);
    await test.playTracks(['a']);
    test.server.state.setUserData(test.getItem('a').id, { playCount: 2 });

    await test.skipTrack();

    expect(test.getServerUserData('a').playCount).toBe(2);
  });

  it('keeps a favorite change made during a skipped listen', async () => {
    const test = await startWriteTest(kind);
    test.server.state.setUserData(test.getItem('a').id, PLAYED_USER_DATA);
    await test.playTracks(['a']);

    await test.favorites.setFavorite(test.getItem('a').id, false);
    await test.skipTrack();

    expect(test.getServerUserData('a')).toEqual({ ...PLAYED_USER_DATA, isFavorite: false });
  });

  it('drops an undo that the user may not make', async () => {
    const test = await startWriteTest(kind);
    test.server.state.setUserData(test.getItem('a').id, PLAYED_USER_DATA);
    test.server.state.user.canChangePreferences = false;

    await test.playTracks(['a']);
    await test.skipTrack();
    await test.adapters.clock.advanceTime(30_000);

    expect(await test.queryPendingReports()).toEqual([]);
  });

  it('sends no second start after a switch to HLS', async () => {
    const test = await startWriteTest(kind, [createAlbum('x', 1)]);
    await test.playTracks(['x1']);

    await test.stallRepeatedly(3);
    await test.advancePosition(10_000);

    expect(test.server.state.sessionReports).toMatchObject([
      { type: 'start', playMethod: 'DirectPlay' },
      { type: 'progress', playMethod: 'Transcode' },
    ]);
  });

  it('plays the next track while reports hang', async () => {
    const test = await startWriteTest(kind);
    test.server.faults.add({ type: 'hang' });
    test.playback.playTracks(test.getRowIds(['a', 'b']));
    await waitUntil(() => test.engine.getPlayingTitle() === 'a');

    test.playback.skipToNext();
    await waitUntil(() => test.engine.getPlayingTitle() === 'b');

    expect(test.server.state.sessionReports).toEqual([]);
  });

  describe('after a sync that saw the start report', () => {
    async function startSyncedListen() {
      const test = await startWriteTest(kind);
      await test.playTracks(['a']);
      await test.runAction(test.sync.refreshLibrary);
      return test;
    }

    it('stores a counted play once', async () => {
      const test = await startSyncedListen();

      await test.advancePosition(THRESHOLD_MS);

      expect(await test.queryStoredItem('a')).toMatchObject({ playCount: 1 });
    });

    it('stores no play for a skip', async () => {
      const test = await startSyncedListen();

      await test.skipTrack();

      expect(await test.queryStoredItem('a')).toMatchObject({ playCount: 0, lastPlayedAtMs: null });
    });
  });
});
