import { RENDERER_PROFILES } from '../../../dev/fake-renderer/fake-renderer-settings';
import { START_WAIT_MS, startCastTest, TRACK_DURATION_MS } from './start-cast-test';

const TRANSFER_POSITION_MS = 12_000;

describe.each(RENDERER_PROFILES)('a transcode on %s', (profile) => {
  async function transferTranscode() {
    const castTest = await startCastTest({ renderer: { profile, mimeTypes: ['audio/mpeg'] } });
    castTest.engine.advancePosition(TRANSFER_POSITION_MS);
    await castTest.startCasting();
    return castTest;
  }

  it("starts at the phone's position", async () => {
    const { failureReasons, renderer } = await transferTranscode();

    expect(renderer.getState()).toMatchObject({ playingTitle: 'a1', media: { offsetMs: TRANSFER_POSITION_MS } });
    expect(failureReasons).toEqual([]);
  });

  it('returns to the phone at its position in the track', async () => {
    const { advanceTime, casting, engine, renderer, runAction } = await transferTranscode();
    await advanceTime(5000);
    const expectedPositionMs = TRANSFER_POSITION_MS + renderer.getState().positionMs;

    await runAction(() => casting.selectTarget(null));

    expect(Math.abs(engine.positionMs - expectedPositionMs)).toBeLessThan(START_WAIT_MS);
  });

  it('seeks within one listen', async () => {
    const { advanceTime, getStartedNames, playback, renderer } = await transferTranscode();

    playback.seekToPosition(4000);
    await advanceTime(START_WAIT_MS);

    expect(renderer.getState()).toMatchObject({ playingTitle: 'a1', media: { offsetMs: 4000 } });
    expect(getStartedNames()).toEqual(['a1']);
  });

  it('resumes at the position of a seek made while paused', async () => {
    const { advanceTime, playback, renderer } = await transferTranscode();
    playback.pause();
    playback.seekToPosition(20_000);
    await advanceTime(5000);
    expect(renderer.getState().playingTitle).toBeNull();

    playback.play();
    await advanceTime(START_WAIT_MS);

    expect(renderer.getState()).toMatchObject({ playingTitle: 'a1', media: { offsetMs: 20_000 } });
  });

  it('starts no later than 5 s before the end, as Jellyfin does', async () => {
    const { advanceTime, playback, renderer } = await transferTranscode();

    playback.seekToPosition(TRACK_DURATION_MS - 1000);
    await advanceTime(START_WAIT_MS);

    expect(renderer.getState().media?.offsetMs).toBe(TRACK_DURATION_MS - 5000);
  });

  it.each([
    ['off', 'a2'],
    ['one', 'a1'],
  ] as const)('with repeat %s, hands over to the start of %s', async (repeatMode, expectedName) => {
    const { advanceTime, getPositionMs, getStartedNames, playback, renderer } = await transferTranscode();
    playback.setRepeatMode(repeatMode);

    await advanceTime(TRACK_DURATION_MS - TRANSFER_POSITION_MS + 1000);

    expect(renderer.getState()).toMatchObject({ playingTitle: expectedName, media: { offsetMs: 0 } });
    expect(getStartedNames()).toEqual(['a1', expectedName]);
    expect(getPositionMs()).toBeLessThan(4000);
  });
});
