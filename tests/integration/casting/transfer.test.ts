import { RENDERER_PROFILES } from '../../../dev/fake-renderer/fake-renderer-settings';
import { SERVER_KINDS } from '../../support/test-server';
import { REQUESTS_PER_LOST_ACTION, START_WAIT_MS, startCastTest } from './start-cast-test';

describe.each(RENDERER_PROFILES)('%s', (profile) => {
  it.each(SERVER_KINDS)('continues a track from %s on the renderer at the same position', async (kind) => {
    const { engine, getState, renderer, startCasting } = await startCastTest({ kind, renderer: { profile } });
    engine.advancePosition(12_000);

    await startCasting();

    expect(renderer.getState().playingTitle).toBe('a1');
    expect(renderer.getState().positionMs).toBeGreaterThanOrEqual(12_000);
    expect(renderer.getState().positionMs).toBeLessThan(12_000 + START_WAIT_MS);
    expect(getState()).toMatchObject({ status: 'playing', stream: { mode: 'cast' } });
    expect(engine.getPlayingTitle()).toBeNull();
  });

  it("continues on the phone at the renderer's position", async () => {
    const { advanceTime, casting, engine, renderer, runAction, startCasting } = await startCastTest({
      renderer: { profile },
    });
    await startCasting();
    await advanceTime(8000);
    const rendererPositionMs = renderer.getState().positionMs;

    await runAction(() => casting.selectTarget(null));

    expect(engine.getPlayingTitle()).toBe('a1');
    expect(Math.abs(engine.positionMs - rendererPositionMs)).toBeLessThan(2000);
    expect(renderer.getState()).toMatchObject({ transportState: 'STOPPED', nextMedia: null });
    expect(casting.store.getState()).toMatchObject({ activeTargetId: null, volume: null });
  });
});

it('continues one listen through a transfer in each direction', async () => {
  const { casting, getStartedNames, runAction, startCasting } = await startCastTest();

  await startCasting();
  await runAction(() => casting.selectTarget(null));

  expect(getStartedNames()).toEqual(['a1']);
});

it('keeps a paused track silent until play', async () => {
  const { advanceTime, engine, playback, renderer, startCasting } = await startCastTest();
  engine.advancePosition(12_000);
  playback.pause();

  await startCasting();
  expect(renderer.getState().media).toBeNull();
  playback.play();
  await advanceTime(START_WAIT_MS);

  expect(renderer.getState().positionMs).toBeGreaterThanOrEqual(12_000);
});

it('moves from one renderer to another', async () => {
  const { addRenderer, advanceTime, renderer, startCasting } = await startCastTest();
  const secondRenderer = await addRenderer({ name: 'Bedroom' });
  await startCasting();
  await advanceTime(8000);

  await startCasting('Bedroom');

  expect(renderer.getState().playingTitle).toBeNull();
  expect(secondRenderer.getState().positionMs).toBeGreaterThanOrEqual(8000);
});

it('stays on the phone when the user selects it during a connection', async () => {
  const { casting, discoverTargetId, getState } = await startCastTest();
  const targetId = await discoverTargetId();

  const selection = casting.selectTarget(targetId);
  expect(casting.store.getState().connectingTargetId).toBe(targetId);
  await Promise.all([selection, casting.selectTarget(null)]);

  expect(getState().isOutputRemote).toBe(false);
  expect(casting.store.getState()).toMatchObject({ activeTargetId: null, connectingTargetId: null });
});

it('keeps a title with markup and emoji as text', async () => {
  const name = 'R&B <live> "Cançó" &amp; 🎧';
  const { renderer, startCasting } = await startCastTest({ album: { name: 'a', tracks: [{ name }] } });

  await startCasting();

  expect(renderer.getState().playingTitle).toBe(name);
});

it('has stopped the renderer when dispose resolves', async () => {
  const { casting, playback, renderer, startCasting } = await startCastTest();
  await startCasting();

  await playback.dispose();
  await casting.dispose();

  expect(renderer.getState()).toMatchObject({ transportState: 'STOPPED', nextMedia: null });
});

describe('volume', () => {
  it("starts at the renderer's volume, on a scale of 0 to 100", async () => {
    const { casting, startCasting } = await startCastTest({ renderer: { maxVolume: 40 } });

    await startCasting();

    expect(casting.store.getState().volume).toBe(50);
  });

  it("is scaled to the renderer's maximum", async () => {
    const { casting, renderer, runAction, startCasting } = await startCastTest({ renderer: { maxVolume: 40 } });
    await startCasting();

    await runAction(() => casting.setVolume(75));

    expect(renderer.getState().volume).toBe(30);
  });

  it('sends only the first and the last value of a drag', async () => {
    const { casting, getActionCount, renderer, runAction, startCasting } = await startCastTest();
    await startCasting();

    await runAction(() => [21, 30.5, 44, 58.2].forEach(casting.setVolume));

    expect(renderer.getState().volume).toBe(58);
    expect(getActionCount('SetVolume')).toBe(2);
  });

  it("returns to the renderer's volume when a change is lost", async () => {
    const { casting, renderer, runAction, startCasting } = await startCastTest();
    await startCasting();
    renderer.dropRequests(REQUESTS_PER_LOST_ACTION);

    await runAction(() => casting.setVolume(80));

    expect(casting.store.getState().volume).toBe(renderer.getState().volume);
  });

  it('is null for a renderer without volume control', async () => {
    const { casting, startCasting } = await startCastTest({
      renderer: { unsupportedActions: ['GetVolume', 'SetVolume'] },
    });

    await startCasting();

    expect(casting.store.getState().volume).toBeNull();
  });
});
