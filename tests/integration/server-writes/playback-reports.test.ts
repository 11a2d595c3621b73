import { SERVER_KINDS } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { createAlbum } from '../playback/start-playback-test';
import { PLAYED_USER_DATA, startWriteTest, THRESHOLD_MS } from './start-write-test';

describe.each(SERVER_KINDS)('playback reports on %s', (kind) => {
  it('reports the start, progress every 10 s, a pause and the stop', async () => {
    const app = await startWriteTest(kind);

    await app.playTracks(['a']);
    await app.advancePosition(12_000);
    await app.advancePosition(12_000);
    await app.runAction(app.playback.pause);
    await app.runAction(app.playback.dispose);

    expect(app.server.state.sessionReports).toMatchObject([
      { type: 'start', positionMs: 0, itemId: app.getItem('a').id },
      { type: 'progress', positionMs: 10_000, isPaused: false },
      { type: 'progress', positionMs: 20_000, isPaused: false },
      { type: 'progress', positionMs: 24_000, isPaused: true },
      { type: 'stop', positionMs: 24_000 },
    ]);
  });

  it('counts each repeat', async () => {
    const app = await startWriteTest(kind);
    app.playback.setRepeatMode('one');

    await app.playWholeTrack('a');
    await app.runAction(app.engine.finishTrack);
    await app.runAction(app.playback.dispose);

    expect(app.getServerUserData('a').playCount).toBe(2);
    expect(await app.queryStoredItem('a')).toMatchObject({ playCount: 2 });
  });

  it.each([
    ['played', PLAYED_USER_DATA],
    ['never-played', { isFavorite: true, isPlayed: false, playCount: 0, lastPlayedAtMs: null }],
  ])('restores a %s track that is skipped just before the threshold', async (_description, userData) => {
    const app = await startWriteTest(kind);
    app.server.state.setUserData(app.getItem('a').id, userData);

    await app.playTracks(['a']);
    await app.advancePosition(THRESHOLD_MS - 500);
    await app.skipTrack();

    expect(app.getServerUserData('a')).toEqual(userData);
  });

  it('counts once a track that is skipped and replayed at once', async () => {
    const app = await startWriteTest(kind);
    await app.playTracks(['a', 'a']);

    await app.runAction(app.playback.skipToNext);
    await app.runAction(app.engine.finishTrack);

    expect(app.getServerUserData('a').playCount).toBe(1);
  });

  it('does not lower a count that another device has also raised', async () => {
    const app = await startWriteTest(kind);
    await app.playTracks(['a']);
    app.server.state.setUserData(app.getItem('a').id, { playCount: 2 });

    await app.skipTrack();

    expect(app.getServerUserData('a').playCount).toBe(2);
  });

  it('keeps a favorite change made during a skipped listen', async () => {
    const app = await startWriteTest(kind);
    app.server.state.setUserData(app.getItem('a').id, PLAYED_USER_DATA);
    await app.playTracks(['a']);

    await app.favorites.setFavorite(app.getItem('a').id, false);
    await app.skipTrack();

    expect(app.getServerUserData('a')).toEqual({ ...PLAYED_USER_DATA, isFavorite: false });
  });

  it('drops an undo that the user may not make', async () => {
    const app = await startWriteTest(kind);
    app.server.state.setUserData(app.getItem('a').id, PLAYED_USER_DATA);
    app.server.state.user.canChangePreferences = false;

    await app.playTracks(['a']);
    await app.skipTrack();
    await app.adapters.clock.advanceTime(30_000);

    expect(await app.queryPendingReports()).toEqual([]);
  });

  it('sends no second start after a switch to HLS', async () => {
    const app = await startWriteTest(kind, [createAlbum('x', 1)]);
    await app.playTracks(['x1']);

    await app.stallRepeatedly(3);
    await app.advancePosition(10_000);

    expect(app.server.state.sessionReports).toMatchObject([
      { type: 'start', playMethod: 'DirectPlay' },
      { type: 'progress', playMethod: 'Transcode' },
    ]);
  });

  it('plays the next track while reports hang', async () => {
    const app = await startWriteTest(kind);
    app.server.faults.add({ type: 'hang' });
    app.playback.playTracks(app.getRowIds(['a', 'b']));
    await waitUntil(() => app.engine.getPlayingTitle() === 'a');

    app.playback.skipToNext();
    await waitUntil(() => app.engine.getPlayingTitle() === 'b');

    expect(app.server.state.sessionReports).toEqual([]);
  });

  describe('after a sync that saw the start report', () => {
    async function startSyncedListen() {
      const app = await startWriteTest(kind);
      await app.playTracks(['a']);
      await app.runAction(app.sync.refreshLibrary);
      return app;
    }

    it('stores a counted play once', async () => {
      const app = await startSyncedListen();

      await app.advancePosition(THRESHOLD_MS);

      expect(await app.queryStoredItem('a')).toMatchObject({ playCount: 1 });
    });

    it('stores no play for a skip', async () => {
      const app = await startSyncedListen();

      await app.skipTrack();

      expect(await app.queryStoredItem('a')).toMatchObject({ playCount: 0, lastPlayedAtMs: null });
    });
  });
});
