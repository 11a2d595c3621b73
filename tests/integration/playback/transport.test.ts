import { startPlaybackTest, TRACK_DURATION_MS } from './start-playback-test';

it('plays the chosen track without an API request', async () => {
  const { adapters, engine, getState, playTracks } = await startPlaybackTest();
  const requestCount = adapters.requests.length;

  await playTracks(['a1', 'a2', 'a3'], { startIndex: 1 });

  expect(engine.getPlayingTitle()).toBe('a2');
  expect(getState()).toMatchObject({ status: 'playing', currentTrack: { name: 'a2' }, stream: { mode: 'direct' } });
  expect(adapters.requests).toHaveLength(requestCount);
});

it.each([
  ['off', 0, 'a2'],
  ['all', 1, 'a1'],
  ['one', 0, 'a1'],
] as const)(
  'under repeat %s, moves from index %i to %s without a load',
  async (repeatMode, startIndex, expectedName) => {
    const { engine, getState, playback, playTracks, runAction } = await startPlaybackTest();
    await playTracks(['a1', 'a2'], { startIndex });
    await runAction(() => playback.setRepeatMode(repeatMode));

    await runAction(engine.finishTrack);

    expect(engine.getPlayingTitle()).toBe(expectedName);
    expect(getState().currentTrack?.name).toBe(expectedName);
    expect(engine.loadCalls).toHaveLength(1);
  },
);

it('restarts the queue when play is pressed after its end', async () => {
  const { engine, getState, playback, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1', 'a2'], { startIndex: 1 });
  await runAction(engine.finishTrack);
  expect(getState().status).toBe('ended');

  await runAction(playback.play);

  expect(engine.getPlayingTitle()).toBe('a1');
});

it.each([
  [3000, 'a1'],
  [3500, 'a2'],
])('answers previous at %i ms with the start of %s', async (positionMs, expectedName) => {
  const { engine, playback, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1', 'a2'], { startIndex: 1 });
  engine.advancePosition(positionMs);

  await runAction(playback.skipToPrevious);

  expect(engine.getPlayingTitle()).toBe(expectedName);
  expect(engine.positionMs).toBe(0);
});

it('clamps a seek to the track', async () => {
  const { engine, playback, playTracks } = await startPlaybackTest();
  await playTracks(['a1']);

  playback.seekToPosition(10 * TRACK_DURATION_MS);

  expect(engine.positionMs).toBe(TRACK_DURATION_MS);
});

it('stays silent when pause follows a tap before the track has loaded', async () => {
  const { engine, getRowIds, getState, playback, runAction } = await startPlaybackTest();
  playback.playTracks(getRowIds(['a1']));

  await runAction(playback.pause);

  expect(engine.getPlayingTitle()).toBeNull();
  expect(getState().status).toBe('paused');
});

it('updates only the progress store on a progress event', async () => {
  const { engine, getState, playback, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1']);
  const initialState = getState();

  await runAction(() => engine.advancePosition(10_000));

  expect(playback.progressStore.getState().positionMs).toBe(10_000);
  expect(getState()).toBe(initialState);
});

it('follows the system pausing and resuming the engine', async () => {
  const { engine, getState, playTracks } = await startPlaybackTest();
  await playTracks(['a1']);

  engine.interruptPlayback({ playWhenReady: false });
  expect(getState().status).toBe('paused');

  engine.interruptPlayback({ playWhenReady: true });
  expect(getState().status).toBe('playing');
});

describe('sleep timer', () => {
  it('pauses after its duration', async () => {
    const { adapters, engine, getState, playback, playTracks } = await startPlaybackTest();
    await playTracks(['a1']);
    playback.setSleepTimer({ type: 'duration', durationMinutes: 15 });

    await adapters.clock.advanceTime(15 * 60_000);

    expect(engine.getPlayingTitle()).toBeNull();
    expect(getState().sleepTimer).toBeNull();
  });

  it('does not pause once cancelled', async () => {
    const { adapters, engine, playback, playTracks } = await startPlaybackTest();
    await playTracks(['a1']);
    playback.setSleepTimer({ type: 'duration', durationMinutes: 15 });

    playback.setSleepTimer(null);
    await adapters.clock.advanceTime(15 * 60_000);

    expect(engine.getPlayingTitle()).toBe('a1');
  });

  it('pauses at the end of the track without playing any of the next', async () => {
    const { engine, getState, playback, playTracks, runAction } = await startPlaybackTest();
    await playTracks(['a1', 'a2']);
    await runAction(() => playback.setSleepTimer({ type: 'endOfTrack' }));
    expect(engine.nextTrack).toBeNull();

    await runAction(engine.finishTrack);

    expect(getState()).toMatchObject({ status: 'paused', currentTrack: { name: 'a2' }, sleepTimer: null });
  });
});

describe('an expired entitlement', () => {
  it('stops playback and keeps the position', async () => {
    const { engine, entitlement, playback, playTracks } = await startPlaybackTest();
    await playTracks(['a1']);
    engine.advancePosition(5000);

    entitlement.setState({ active: false });

    expect(engine.state).toBe('empty');
    expect(playback.progressStore.getState().positionMs).toBe(5000);
  });

  it('refuses a remote play command', async () => {
    const { engine, entitlement, notices, playTracks, runAction } = await startPlaybackTest();
    await playTracks(['a1']);
    entitlement.setState({ active: false });

    await runAction(() => engine.sendRemoteCommand({ type: 'play' }));

    expect(engine.state).toBe('empty');
    expect(notices).toEqual([{ type: 'refused', reason: 'notEntitled' }]);
  });

  it('refuses a downloaded track and keeps the queue', async () => {
    const { engine, entitlement, getQueuedNames, markDownloaded, playTracks } = await startPlaybackTest();
    await markDownloaded(['a2']);
    await playTracks(['a1']);
    entitlement.setState({ active: false });

    await playTracks(['a2']);

    expect(engine.state).toBe('empty');
    expect(getQueuedNames()).toEqual(['a1']);
  });
});
