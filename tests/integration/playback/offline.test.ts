import { type PlaybackTest, relaunchPlayback, startPlaybackTest } from './start-playback-test';

async function startWithDownloads(downloadedNames: string[]): Promise<PlaybackTest> {
  const app = await startPlaybackTest();
  await app.markDownloaded(downloadedNames);
  await app.playTracks(['a1', 'a2', 'a3']);
  return app;
}

async function relaunchOffline(downloadedNames: string[]): Promise<PlaybackTest> {
  const app = await startWithDownloads(downloadedNames);
  await app.setServerReachable(false);
  return relaunchPlayback(app);
}

it('plays a downloaded track from its file while online', async () => {
  const { adapters, engine, getState } = await startWithDownloads(['a1']);

  expect(engine.currentTrack?.source).toMatchObject({ kind: 'file', url: adapters.fileStore.getFileUrl('a1.flac') });
  expect(getState().stream?.mode).toBe('offline');
});

it('preloads the file of a next track that finishes downloading', async () => {
  const { engine, markDownloaded } = await startWithDownloads([]);

  await markDownloaded(['a2']);

  expect(engine.nextTrack?.source.kind).toBe('file');
});

it('streams a track whose file fails', async () => {
  const { engine, getState, runAction } = await startWithDownloads(['a1']);

  await runAction(() => engine.failTrack('unknown'));

  expect(engine.getPlayingTitle()).toBe('a1');
  expect(getState().stream?.mode).toBe('direct');
});

it('skips a track whose file fails offline', async () => {
  const { engine, runAction, setServerReachable } = await startWithDownloads(['a1', 'a3']);
  await setServerReachable(false);

  await runAction(() => engine.failTrack('unknown'));

  expect(engine.getPlayingTitle()).toBe('a3');
});

it('moves to the next downloaded track without a load, and keeps the others queued', async () => {
  const { engine, getQueuedNames, runAction, setServerReachable } = await startWithDownloads(['a3']);
  await setServerReachable(false);

  await runAction(engine.finishTrack);

  expect(engine.getPlayingTitle()).toBe('a3');
  expect(engine.loadCalls).toHaveLength(1);
  expect(getQueuedNames()).toEqual(['a1', 'a2', 'a3']);
});

it('preloads the streamed next track again when the server returns', async () => {
  const { engine, setServerReachable } = await startWithDownloads(['a3']);
  await setServerReachable(false);

  await setServerReachable(true);

  expect(engine.nextTrack?.metadata.title).toBe('a2');
});

describe('in the background', () => {
  async function startAfterDropout(downloadedNames: string[]): Promise<PlaybackTest> {
    const app = await startWithDownloads(downloadedNames);
    app.adapters.appStateMonitor.setState('background');
    await app.setServerReachable(false);
    app.server.faults.clear();
    app.server.requests.length = 0;
    return app;
  }

  it('does not pass over a streamed track after a dropout has ended', async () => {
    const { adapters, engine } = await startAfterDropout(['a1', 'a3']);

    await adapters.clock.advanceTime(30_000);

    expect(engine.nextTrack?.metadata.title).toBe('a2');
  });

  it('does not probe the server while the next track is downloaded', async () => {
    const { adapters, server } = await startAfterDropout(['a1', 'a2']);

    await adapters.clock.advanceTime(60_000);

    expect(server.requests).toEqual([]);
  });

  it('does not probe the server while paused', async () => {
    const { adapters, playback, server } = await startAfterDropout(['a1', 'a3']);

    playback.pause();
    await adapters.clock.advanceTime(60_000);

    expect(server.requests).toEqual([]);
  });
});

it('keeps reconnecting the playing track although a download follows it', async () => {
  const { adapters, engine, getState, setServerReachable } = await startWithDownloads(['a2']);
  await setServerReachable(false);

  engine.failTrack('network');
  await adapters.clock.advanceTime(30_000);

  expect(getState()).toMatchObject({ status: 'reconnecting', currentTrack: { name: 'a1' } });
});

it('refuses a jump to a track that is not downloaded', async () => {
  const { engine, getUid, notices, playback, runAction, setServerReachable } = await startWithDownloads(['a1']);
  await setServerReachable(false);

  await runAction(() => playback.jumpToItem(getUid(1)));

  expect(engine.getPlayingTitle()).toBe('a1');
  expect(notices).toEqual([{ type: 'refused', reason: 'offline' }]);
});

describe('play after an offline launch', () => {
  it('starts the next downloaded track', async () => {
    const { engine, playback, runAction } = await relaunchOffline(['a3']);

    await runAction(playback.play);

    expect(engine.getPlayingTitle()).toBe('a3');
  });

  it('is refused when nothing is downloaded', async () => {
    const { getState, notices, playback, runAction } = await relaunchOffline([]);

    await runAction(playback.play);

    expect(getState().status).toBe('paused');
    expect(notices).toEqual([{ type: 'refused', reason: 'offline' }]);
  });

  it('resumes the current track when the server has returned unnoticed', async () => {
    const { engine, playback, runAction, server } = await relaunchOffline(['a3']);
    server.faults.clear();

    await runAction(playback.play);

    expect(engine.getPlayingTitle()).toBe('a1');
  });
});
