import { RENDERER_PROFILES } from '../../../dev/fake-renderer/fake-renderer-settings';
import { START_WAIT_MS, startCastTest, TRACK_DURATION_MS } from './start-cast-test';

/** Covers two start timeouts of the original and one of a transcode. */
const FAILURE_WAIT_MS = 31_000;

describe('selectTarget', () => {
  it('refuses a downloaded track while the server is offline, and keeps playing it', async () => {
    const { engine, markDownloaded, playTracks, setServerReachable, startCasting } = await startCastTest();
    await markDownloaded(['a1']);
    await setServerReachable(false);
    await playTracks(['a1']);

    await expect(startCasting()).rejects.toMatchObject({ reason: 'offlineOnly' });

    expect(engine.getPlayingTitle()).toBe('a1');
  });

  it('refuses a renderer that no longer answers', async () => {
    const { casting, discoverTargetId, renderer } = await startCastTest();
    const targetId = await discoverTargetId();
    await renderer.close();

    await expect(casting.selectTarget(targetId)).rejects.toMatchObject({ reason: 'rendererUnreachable' });

    expect(casting.store.getState()).toMatchObject({ activeTargetId: null, connectingTargetId: null });
  });
});

describe.each(RENDERER_PROFILES)('%s', (profile) => {
  it('explains once that it cannot reach the server, and the track continues on the phone', async () => {
    const { advanceTime, engine, failureReasons, notices, startCasting } = await startCastTest({
      renderer: { profile, reachableHosts: [] },
    });
    engine.advancePosition(12_000);

    await startCasting();
    await advanceTime(FAILURE_WAIT_MS);

    expect(failureReasons).toEqual(['serverUnreachableFromRenderer']);
    expect(notices).toEqual([]);
    expect(engine.getPlayingTitle()).toBe('a1');
    expect(engine.positionMs).toBe(12_000);
  });

  it('skips only one track when it stops reaching the server', async () => {
    const { advanceTime, failureReasons, getState, playback, renderer, startCasting } = await startCastTest({
      renderer: { profile },
    });
    await startCasting();
    renderer.settings.reachableHosts = [];

    playback.skipToNext();
    await advanceTime(2 * FAILURE_WAIT_MS);

    expect(failureReasons).toEqual(['serverUnreachableFromRenderer']);
    expect(getState()).toMatchObject({ status: 'paused', isOutputRemote: false, currentTrack: { name: 'a3' } });
  });

  it('skips a next track that was deleted on the server', async () => {
    const { advanceTime, getItem, notices, renderer, server, startCasting } = await startCastTest({
      renderer: { profile },
    });
    server.state.removeItem(getItem('a2').id);
    await startCasting();

    await advanceTime(TRACK_DURATION_MS + 25_000);

    expect(notices).toMatchObject([{ type: 'trackSkipped', reason: 'gone', track: { name: 'a2' } }]);
    expect(renderer.getState().playingTitle).toBe('a3');
  });
});

it('skips a track that exists only as a download', async () => {
  const { advanceTime, markDownloaded, notices, playback, renderer, session, startCasting } = await startCastTest();
  await markDownloaded(['a2']);
  await session.database.runTransaction([], (transaction) =>
    transaction.updateTable('items').set({ removedAtMs: 1 }).where('name', '=', 'a2').execute(),
  );
  await startCasting();

  playback.skipToNext();
  await advanceTime(START_WAIT_MS);

  expect(notices).toMatchObject([{ type: 'trackSkipped', reason: 'notCastable', track: { name: 'a2' } }]);
  expect(renderer.getState().playingTitle).toBe('a3');
});

it('returns to the phone, paused, when the server goes offline', async () => {
  const castTest = await startCastTest();
  await castTest.markDownloaded(['a2', 'a3', 'a4']);
  await castTest.startCasting();
  await castTest.setServerReachable(false);

  await castTest.runAction(castTest.playback.skipToNext);

  expect(castTest.failureReasons).toEqual(['offlineOnly']);
  expect(castTest.getState()).toMatchObject({ status: 'paused', isOutputRemote: false, currentTrack: { name: 'a2' } });
});
