import path from 'node:path';
import { runInNetworkNamespace } from './network-namespace';
import { RENDERER_NAME, RENDERER_PROGRAMS } from './real-renderer';
import type { CastObservations } from './run-cast-scenario';

const SCENARIO_PATH = path.join(__dirname, 'run-cast-scenario.ts');

const scenarioOutputs = new Map<string, Promise<string>>();

// The scenarios play in real time, so they run at once, each in its own namespace.
beforeAll(async () => {
  for (const program of RENDERER_PROGRAMS) {
    scenarioOutputs.set(program, runInNetworkNamespace(SCENARIO_PATH, [program]));
  }
  await Promise.allSettled(scenarioOutputs.values());
});

describe.each(RENDERER_PROGRAMS)('%s', (program) => {
  let observations: CastObservations;

  beforeAll(async () => {
    observations = JSON.parse((await scenarioOutputs.get(program)) ?? '') as CastObservations;
  });

  it('is listed within 10 s', () => {
    expect(observations.discovery.targets).toMatchObject([{ name: RENDERER_NAME }]);
    expect(observations.discovery.elapsedMs).toBeLessThan(10_000);
  });

  it("continues the track at the phone's position of 12 s", () => {
    const { state, positionMs } = observations.statusAfterTransfer;

    expect(state).toBe('playing');
    expect(positionMs).toBeGreaterThanOrEqual(11_000);
    expect(positionMs).toBeLessThan(15_000);
  });

  it('takes a volume of 37', () => {
    // Rygel truncates its floating-point volume.
    expect([36, 37]).toContain(observations.volume);
  });

  it('pauses and seeks to 5 s', () => {
    expect(observations.statusAfterSeek).toMatchObject({ state: 'paused', positionMs: 5000 });
  });

  it('returns its position to the phone', () => {
    const { phonePositionMs, rendererPositionMs } = observations.transferToPhone;

    expect(Math.abs(phonePositionMs - (rendererPositionMs ?? 0))).toBeLessThanOrEqual(2000);
  });

  it('plays a lossless transcode of a format that it does not list', () => {
    expect(observations.transcodeStatus.state).toBe('playing');
    expect(observations.transcodeStatus.trackUri).toContain('stream.flac?AudioCodec=flac');
  });

  it("starts a transcode at the phone's position of 12 s", () => {
    expect(observations.transcodeStatus.trackUri).toContain('StartTimeTicks=120000000&');
  });

  it('seeks to 20 s in a transcode by starting another', () => {
    const { rendererStatus, phonePositionMs } = observations.transcodeSeek;

    expect(rendererStatus.trackUri).toContain('StartTimeTicks=200000000&');
    expect(Math.abs(phonePositionMs - 20_000 - (rendererStatus.positionMs ?? 0))).toBeLessThanOrEqual(2000);
  });

  it('plays a three-track album to its end', () => {
    expect(observations.album).toMatchObject({
      status: 'ended',
      listens: [{ name: 'First' }, { name: 'Second' }, { name: 'Third' }],
    });
  });

  it("hands the album's tracks over by itself", () => {
    expect(observations.album.loadCount).toBe(1);
  });

  it('begins a new listen when a track repeats', () => {
    expect(observations.positionAfterRepeatMs).toBeLessThanOrEqual(3000);
  });

  it('skips a track that the server has deleted', () => {
    expect(observations.trackNameAfterDeleted).toBe('Second');
  });

  it('leaves playback paused on the phone at the last position when it is killed', () => {
    const { status, lastPositionMs, positionMs } = observations.kill;

    expect(status).toBe('paused');
    expect(positionMs).toBe(lastPositionMs);
  });

  it('causes no error and no notice but those of the skip and the kill', () => {
    expect(observations).toMatchObject({ errors: [], noticeTypes: ['trackSkipped', 'outputLost'] });
  });
});
