import { MOBILE_DATA } from '../../support/create-test-adapters';
import { createTrackNames, type PlaybackTest, RETRY_WAIT_MS, startPlaybackTest } from './start-playback-test';

const POSITION_MS = 20_000;

async function startFirstTrack(): Promise<PlaybackTest> {
  const app = await startPlaybackTest();
  await app.playTracks(['a1', 'a2']);
  app.engine.advancePosition(POSITION_MS);
  return app;
}

async function startDropout(): Promise<PlaybackTest> {
  const app = await startFirstTrack();
  app.adapters.appStateMonitor.setState('background');
  await app.setServerReachable(false);
  await app.runAction(() => app.engine.failTrack('network'));
  return app;
}

function expectFirstTrackResumed({ engine, getState, notices }: PlaybackTest): void {
  expect(engine.getPlayingTitle()).toBe('a1');
  expect(engine.positionMs).toBe(POSITION_MS);
  expect(getState().status).toBe('playing');
  expect(notices).toEqual([]);
}

describe('a dropout', () => {
  it('shows reconnecting, and resumes at the position as soon as the server returns', async () => {
    const app = await startDropout();
    await app.adapters.clock.advanceTime(60_000);
    expect(app.getState().status).toBe('reconnecting');

    await app.setServerReachable(true);

    expectFirstTrackResumed(app);
  });

  it('finds the server again in the background, where nothing else probes it', async () => {
    const app = await startDropout();

    app.server.faults.clear();
    await app.adapters.clock.advanceTime(RETRY_WAIT_MS);

    expectFirstTrackResumed(app);
  });

  it('holds a background task until audio resumes', async () => {
    const { adapters, setServerReachable } = await startDropout();
    expect(adapters.backgroundTaskRunner.getRunningTaskCount()).toBe(1);

    await setServerReachable(true);

    expect(adapters.backgroundTaskRunner.getRunningTaskCount()).toBe(0);
  });

  it('pauses at the position when the background task expires', async () => {
    const app = await startDropout();

    app.adapters.backgroundTaskRunner.expireTasks();
    await app.setServerReachable(true);
    expect(app.getState().status).toBe('paused');
    expect(app.engine.getPlayingTitle()).toBeNull();
    await app.runAction(app.playback.play);

    expectFirstTrackResumed(app);
  });

  it('silences the previous track when next is pressed', async () => {
    const { engine, getState, playback, runAction, setServerReachable } = await startFirstTrack();
    await setServerReachable(false);

    await runAction(playback.skipToNext);

    expect(engine.getPlayingTitle()).toBeNull();
    expect(getState()).toMatchObject({ status: 'reconnecting', currentTrack: { name: 'a2' } });
  });
});

it('doubles the retry delay up to 8 s', async () => {
  const { adapters, engine } = await startFirstTrack();
  const failedAtMs = adapters.clock.getMonotonicMs();
  const retryTimesMs: number[] = [];
  engine.getLoadResult = () => {
    retryTimesMs.push(adapters.clock.getMonotonicMs() - failedAtMs);
    return 'network';
  };

  engine.failTrack('network');
  await adapters.clock.advanceTime(30_000);

  expect(retryTimesMs).toEqual([250, 750, 1750, 3750, 7750, 15_750, 23_750]);
});

it('reloads a buffering track after a handover to mobile data', async () => {
  const app = await startFirstTrack();
  app.engine.stallTrack({ isPersistent: true });

  app.adapters.networkMonitor.setState(MOBILE_DATA);
  await app.adapters.clock.advanceTime(250);

  expectFirstTrackResumed(app);
});

it('reloads a track that buffers for 30 s without an error', async () => {
  const app = await startFirstTrack();
  app.engine.stallTrack({ isPersistent: true });

  await app.adapters.clock.advanceTime(30_000);

  expectFirstTrackResumed(app);
});

it('returns to a track whose response was truncated', async () => {
  const app = await startFirstTrack();

  app.engine.truncateTrack();
  expect(app.engine.getPlayingTitle()).toBeNull();
  await app.adapters.clock.advanceTime(RETRY_WAIT_MS);

  expectFirstTrackResumed(app);
});

it.each([404, 503])('waits while a restarting server answers every request with %i', async (status) => {
  const app = await startFirstTrack();
  app.server.faults.add({ type: 'status', status });
  app.engine.getLoadResult = () => status;
  app.engine.failTrack(status);
  await app.adapters.clock.advanceTime(60_000);

  app.engine.getLoadResult = () => 'ready';
  await app.setServerReachable(true);

  expectFirstTrackResumed(app);
});

it('pauses on the track when the token is revoked', async () => {
  const { adapters, engine, getState, server } = await startFirstTrack();
  server.state.revokeTokens();

  engine.failTrack(401);
  await adapters.clock.advanceTime(RETRY_WAIT_MS);

  expect(getState()).toMatchObject({ status: 'paused', currentTrack: { name: 'a1' } });
});

it('preloads the next track again after its preload has failed', async () => {
  const { adapters, engine } = await startFirstTrack();

  engine.failNextTrack('network');
  await adapters.clock.advanceTime(20_000);

  expect(engine.nextTrack?.metadata.title).toBe('a2');
  expect(engine.loadCalls).toHaveLength(1);
});

it('retries a file that cannot be decoded as HLS', async () => {
  const app = await startFirstTrack();

  await app.runAction(() => app.engine.failTrack('decode'));

  expect(app.getState().stream?.mode).toBe('hls');
  expectFirstTrackResumed(app);
});

it('treats an HTTP error in the last two seconds as the end of the track', async () => {
  const { engine, notices, runAction } = await startFirstTrack();
  engine.advancePosition(99_000);

  await runAction(() => engine.failTrack(500));

  expect(engine.getPlayingTitle()).toBe('a2');
  expect(notices).toEqual([]);
});

describe('skipping', () => {
  it('skips a track that the server has deleted', async () => {
    const { engine, getItem, notices, runAction, server } = await startFirstTrack();
    server.state.removeItem(getItem('a1').id);

    await runAction(() => engine.failTrack(404));

    expect(engine.getPlayingTitle()).toBe('a2');
    expect(notices).toMatchObject([{ type: 'trackSkipped', reason: 'gone', track: { name: 'a1' } }]);
  });

  it('skips a row id that no longer exists', async () => {
    const { engine, getItem, notices, playback, runAction } = await startPlaybackTest();

    await runAction(() => playback.playTracks([999_999, getItem('a2').rowId]));

    expect(engine.getPlayingTitle()).toBe('a2');
    expect(notices).toEqual([{ type: 'trackSkipped', reason: 'gone', track: null }]);
  });

  it('skips a track whose every stream fails while the server answers', async () => {
    const { adapters, engine, notices, playTracks } = await startPlaybackTest();
    engine.getLoadResult = ({ metadata }) => (metadata.title === 'a1' ? 500 : 'ready');

    await playTracks(['a1', 'a2']);
    await adapters.clock.advanceTime(2000);

    expect(engine.getPlayingTitle()).toBe('a2');
    expect(notices).toMatchObject([{ type: 'trackSkipped', reason: 'unplayable' }]);
  });

  it('stops after five unplayable tracks in a row', async () => {
    const { engine, getState, notices, playTracks } = await startPlaybackTest();
    engine.getLoadResult = () => 'decode';

    await playTracks(createTrackNames('a', 25));

    expect(getState()).toMatchObject({ status: 'paused', currentTrack: { name: 'a6' } });
    expect(notices.at(-1)).toEqual({ type: 'stoppedAfterFailures', failureCount: 5 });
  });
});
