import type { FakeMedia } from '../../../dev/fake-renderer/fake-media';
import { RENDERER_PROFILES } from '../../../dev/fake-renderer/fake-renderer-settings';
import { REQUESTS_PER_LOST_ACTION, START_WAIT_MS, startCastTest, TRACK_DURATION_MS } from './start-cast-test';

const OTHER_MEDIA: FakeMedia = {
  uri: 'x-input:radio',
  title: 'Radio',
  mimeType: 'audio/mpeg',
  isReadable: true,
  offsetMs: 0,
};

describe('a lost renderer', () => {
  it('leaves playback paused on the phone at the last position', async () => {
    const { advanceTime, casting, getPositionMs, getState, notices, renderer, startCasting } = await startCastTest();
    await startCasting();
    await advanceTime(8000);
    const lastPositionMs = getPositionMs();

    await renderer.close();
    await advanceTime(4000);

    expect(getState()).toMatchObject({ status: 'paused', isOutputRemote: false, currentTrack: { name: 'a1' } });
    expect(getPositionMs()).toBe(lastPositionMs);
    expect(casting.store.getState().activeTargetId).toBeNull();
    expect(notices).toEqual([{ type: 'outputLost' }]);
  });

  it.each([1, 2])('is not concluded from %i lost polls', async (lostPollCount) => {
    const { advanceTime, getState, renderer, startCasting } = await startCastTest();
    await startCasting();

    renderer.dropRequests(lostPollCount * REQUESTS_PER_LOST_ACTION);
    await advanceTime(6000);

    expect(getState()).toMatchObject({ status: 'playing', isOutputRemote: true });
  });

  it('is not concluded from a lost command, which is sent again', async () => {
    const { advanceTime, playback, renderer, startCasting } = await startCastTest();
    await startCasting();

    renderer.dropRequests(REQUESTS_PER_LOST_ACTION);
    playback.pause();
    await advanceTime(1000);

    expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
  });
});

it('repeats an action at once when the renderer closes the connection', async () => {
  const { playback, renderer, runAction, startCasting } = await startCastTest();
  await startCasting();

  renderer.dropRequests(1);
  await runAction(playback.pause);

  expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
});

describe('a takeover', () => {
  it.each([
    ['other media', OTHER_MEDIA],
    ['an input without a URI', { ...OTHER_MEDIA, uri: '' }],
  ])('by %s pauses on the phone and leaves the renderer playing', async (_description, media) => {
    const { advanceTime, getPositionMs, getState, renderer, startCasting } = await startCastTest();
    await startCasting();
    await advanceTime(8000);
    const lastPositionMs = getPositionMs();

    renderer.transport.setMedia(media);
    await advanceTime(3000);

    expect(getState()).toMatchObject({ status: 'paused', isOutputRemote: false });
    expect(getPositionMs()).toBe(lastPositionMs);
    expect(renderer.getState().playingTitle).toBe('Radio');
  });

  it('by a stop in mid-track does not advance the queue', async () => {
    const { advanceTime, getState, renderer, startCasting } = await startCastTest();
    await startCasting();

    renderer.transport.stopPlayback();
    await advanceTime(3000);

    expect(getState()).toMatchObject({ status: 'paused', isOutputRemote: false, currentTrack: { name: 'a1' } });
  });

  it('during a suspension is not disturbed by a lock screen command', async () => {
    const { adapters, advanceTime, engine, renderer, startCasting } = await startCastTest();
    await startCasting();
    renderer.transport.setMedia(OTHER_MEDIA);
    adapters.clock.shiftWallClock(10_000);

    engine.sendRemoteCommand({ type: 'pause' });
    await advanceTime(3000);

    expect(renderer.getState().playingTitle).toBe('Radio');
  });
});

describe.each(RENDERER_PROFILES)('after a suspension, with %s', (profile) => {
  it('catches up with the position', async () => {
    const { getPositionMs, renderer, startCasting, suspendApp } = await startCastTest({ renderer: { profile } });
    await startCasting();

    await suspendApp(20_000);

    expect(Math.abs(renderer.getState().positionMs - getPositionMs())).toBeLessThan(1000);
  });

  it('keeps a track that was skipped to and then paused on the renderer', async () => {
    const { advanceTime, getState, playback, renderer, startCasting, suspendApp } = await startCastTest({
      renderer: { profile },
    });
    await startCasting();
    playback.skipToNext();
    await advanceTime(5000);

    renderer.transport.pausePlayback();
    await suspendApp(TRACK_DURATION_MS);

    expect(getState()).toMatchObject({ status: 'paused', currentTrack: { name: 'a2' } });
  });

  it('catches up with a handover, and queues the track after it', async () => {
    const { getPositionMs, getState, renderer, startCasting, suspendApp } = await startCastTest({
      renderer: { profile },
    });
    await startCasting();

    await suspendApp(TRACK_DURATION_MS + 10_000);

    expect(getState()).toMatchObject({ status: 'playing', currentTrack: { name: 'a2' } });
    expect(Math.abs(renderer.getState().positionMs - getPositionMs())).toBeLessThan(1000);
    expect(renderer.getState().nextMedia?.title).toBe('a3');
  });

  it('continues with the third track when the renderer has played both of its tracks', async () => {
    const { advanceTime, getStartedNames, renderer, startCasting, suspendApp } = await startCastTest({
      renderer: { profile },
    });
    await startCasting();

    await suspendApp(2 * TRACK_DURATION_MS + 10_000);
    await advanceTime(START_WAIT_MS);

    expect(renderer.getState().playingTitle).toBe('a3');
    expect(getStartedNames()).toEqual(['a1', 'a2', 'a3']);
  });

  it('counts the tracks that played meanwhile as heard', async () => {
    const { listenEvents, startCasting, suspendApp } = await startCastTest({ renderer: { profile } });
    await startCasting();

    await suspendApp(2 * TRACK_DURATION_MS + 10_000);

    const stopEvents = listenEvents.filter(({ type }) => type === 'stop');
    expect(stopEvents.map(({ listenedMs }) => listenedMs)).toEqual([TRACK_DURATION_MS, TRACK_DURATION_MS]);
  });

  it('stays paused when the renderer has been silent for long', async () => {
    const { advanceTime, getState, renderer, startCasting, suspendApp } = await startCastTest({
      renderer: { profile },
    });
    await startCasting();

    await suspendApp(3_600_000);
    await advanceTime(START_WAIT_MS);

    expect(getState()).toMatchObject({ status: 'paused', currentTrack: { name: 'a3' } });
    expect(renderer.getState().playingTitle).toBeNull();
  });
});
