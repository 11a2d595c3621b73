import { RENDERER_PROFILES } from '../../../dev/fake-renderer/fake-renderer-settings';
import type { FakeRendererOptions } from '../../../dev/fake-renderer/start-fake-renderer';
import { START_WAIT_MS, startCastTest, TRACK_DURATION_MS } from './start-cast-test';

async function startRendererPlayback(renderer?: FakeRendererOptions) {
  const castTest = await startCastTest({ renderer });
  await castTest.startCasting();

  /** Plays the last 3 s of the current track, and lets the next one start. */
  async function finishTrack(): Promise<void> {
    castTest.playback.seekToPosition(TRACK_DURATION_MS - 3000);
    await castTest.advanceTime(4000 + START_WAIT_MS);
  }

  return { ...castTest, finishTrack };
}

describe.each(RENDERER_PROFILES)('%s', (profile) => {
  it('pauses and resumes', async () => {
    const { playback, renderer, runAction } = await startRendererPlayback({ profile });

    await runAction(playback.pause);
    expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
    await runAction(playback.play);

    expect(renderer.getState().transportState).toBe('PLAYING');
  });

  it('hands each track over without loading it from the phone', async () => {
    const { advanceTime, getActionCount, getStartedNames, getState, notices } = await startRendererPlayback({
      profile,
    });

    await advanceTime(4 * TRACK_DURATION_MS);

    expect(getStartedNames()).toEqual(['a1', 'a2', 'a3', 'a4']);
    expect(getActionCount('SetAVTransportURI')).toBe(1);
    expect(getState()).toMatchObject({ status: 'ended', isOutputRemote: true });
    expect(notices).toEqual([]);
  });

  it('advances from the phone without SetNextAVTransportURI', async () => {
    const unsupportedActions = ['SetNextAVTransportURI'];
    const { getActionCount, finishTrack, renderer } = await startRendererPlayback({ profile, unsupportedActions });

    await finishTrack();

    expect(renderer.getState().playingTitle).toBe('a2');
    expect(getActionCount('SetNextAVTransportURI')).toBe(0);
  });

  it('counts each repetition of one track as a listen', async () => {
    const { finishTrack, getStartedNames, playback } = await startRendererPlayback({ profile });
    playback.setRepeatMode('one');

    await finishTrack();
    await finishTrack();

    expect(getStartedNames()).toEqual(['a1', 'a1', 'a1']);
  });

  it('continues in queue order after a skip, although the renderer keeps the old next URI', async () => {
    const { advanceTime, finishTrack, getStartedNames, playback, renderer } = await startRendererPlayback({ profile });
    playback.skipToNext();
    await advanceTime(START_WAIT_MS);

    await finishTrack();

    expect(renderer.getState().playingTitle).toBe('a3');
    expect(getStartedNames()).toEqual(['a1', 'a2', 'a3']);
  });
});

it('keeps the current track while gmediarender reports the next URI early', async () => {
  const { advanceTime, getState, playback, renderer } = await startRendererPlayback();
  playback.seekToPosition(TRACK_DURATION_MS - 3000);

  await advanceTime(2999);

  expect(renderer.getState().reportedUri).toBe(renderer.getState().nextMedia?.uri);
  expect(getState().currentTrack?.name).toBe('a1');
});

it('polls the position once a second', async () => {
  const { advanceTime, getActionCount, getPositionMs, renderer } = await startRendererPlayback();
  const initialPollCount = getActionCount('GetPositionInfo');

  await advanceTime(5000);

  expect(getActionCount('GetPositionInfo') - initialPollCount).toBe(5);
  expect(Math.abs(renderer.getState().positionMs - getPositionMs())).toBeLessThan(2000);
});

it('seeks while paused', async () => {
  const { advanceTime, getPositionMs, playback, renderer } = await startRendererPlayback();
  playback.pause();

  playback.seekToPosition(20_000);
  await advanceTime(5000);

  expect(renderer.getState()).toMatchObject({ transportState: 'PAUSED_PLAYBACK', positionMs: 20_000 });
  expect(getPositionMs()).toBe(20_000);
});

it('plays the last track of several rapid skips', async () => {
  const { advanceTime, getStartedNames, playback, renderer, runAction } = await startRendererPlayback();

  await runAction(playback.skipToNext);
  await runAction(playback.skipToNext);
  await runAction(playback.skipToPrevious);
  await advanceTime(START_WAIT_MS);

  expect(renderer.getState().playingTitle).toBe('a2');
  expect(getStartedNames()).toEqual(['a1', 'a2']);
});

it('hands over to a track that was inserted as next', async () => {
  const { finishTrack, getRowIds, getState, playback, renderer } = await startRendererPlayback();

  playback.playNext(getRowIds(['a4']));
  await finishTrack();

  expect(renderer.getState().playingTitle).toBe('a4');
  expect(getState().currentTrack?.name).toBe('a4');
});

it('corrects a handover that preceded a queue edit by less than a poll', async () => {
  const { adapters, advanceTime, getRowIds, notices, playback, renderer } = await startRendererPlayback({
    profile: 'rygel',
  });
  playback.seekToPosition(TRACK_DURATION_MS - 1000);
  await advanceTime(999);
  adapters.clock.shiftWallClock(1);

  playback.playNext(getRowIds(['a4']));
  await advanceTime(1000 + START_WAIT_MS);

  expect(renderer.getState().playingTitle).toBe('a4');
  expect(notices).toEqual([]);
});

it('stops after the track when the sleep timer is set to the end of the track', async () => {
  const { finishTrack, getState, playback, renderer } = await startRendererPlayback();

  playback.setSleepTimer({ type: 'endOfTrack' });
  await finishTrack();

  expect(renderer.getState()).toMatchObject({ transportState: 'STOPPED', media: null });
  expect(getState()).toMatchObject({ status: 'paused', currentTrack: { name: 'a2' } });
});

it('lets the lock screen control the renderer', async () => {
  const { engine, renderer, runAction } = await startRendererPlayback();

  await runAction(() => engine.sendRemoteCommand({ type: 'pause' }));

  expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
  expect(engine.remotePlaybackState).toMatchObject({ metadata: { title: 'a1' }, isPlaying: false });
});

it('advances the queue in the background', async () => {
  const { adapters, finishTrack, renderer } = await startRendererPlayback();
  adapters.appStateMonitor.setState('background');

  await finishTrack();
  await finishTrack();

  expect(renderer.getState().playingTitle).toBe('a3');
});

it("follows a pause on the renderer's own controls", async () => {
  const { advanceTime, getState, renderer } = await startRendererPlayback();

  renderer.transport.pausePlayback();
  await advanceTime(1000);

  expect(getState()).toMatchObject({ status: 'paused', isOutputRemote: true });
});

it('stops a renderer that cannot pause, and resumes at the position', async () => {
  const { advanceTime, playback, renderer, runAction } = await startRendererPlayback({ unsupportedActions: ['Pause'] });
  await advanceTime(8000);

  await runAction(playback.pause);
  expect(renderer.getState().playingTitle).toBeNull();
  playback.play();
  await advanceTime(START_WAIT_MS);

  expect(renderer.getState().positionMs).toBeGreaterThanOrEqual(8000);
});

it('follows a renderer that always reports position zero by the clock', async () => {
  const { advanceTime, getPositionMs, getState, renderer } = await startRendererPlayback({ isPositionReported: false });

  await advanceTime(20_000);
  expect(Math.abs(getPositionMs() - renderer.getState().positionMs)).toBeLessThan(2000);
  await advanceTime(20_000);

  expect(getState()).toMatchObject({ status: 'playing', currentTrack: { name: 'a2' } });
});
