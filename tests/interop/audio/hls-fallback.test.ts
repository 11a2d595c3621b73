import { statSync } from 'node:fs';
import path from 'node:path';
import type { AudioFile } from '../../../dev/fake-media-server/audio/audio-files';
import { createSeededRandom } from '../../../dev/seeded-random';
import { createTemporaryDirectory } from '../../support/cleanup';
import { createTestAdapters, MOBILE_DATA } from '../../support/create-test-adapters';
import { createTestPlayback } from '../../support/create-test-playback';
import { startTestServer } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { startAudioRecorder } from './audio-recorder';
import { runFfmpeg } from '../external-program';
import { startMpvAudioEngine } from './mpv-audio-engine';
import { FFMPEG_PCM_ARGS, FRAME_SIZE_BYTES, generatePcm, SAMPLE_RATE_HZ, splitAtGaps } from './pcm';

const STALL_COUNT = 3;
const DURATION_SECONDS = 30;
const START_FREQUENCY_HZ = 500;
const SWEEP_HZ_PER_SECOND = 100;
const WINDOW_MS = 400;
const WINDOW_SIZE_BYTES = (WINDOW_MS * SAMPLE_RATE_HZ * FRAME_SIZE_BYTES) / 1000;

/** The left channel is a rising tone, whose frequency gives the position. Noise on the right keeps the FLAC large. */
function createSweepFile(): AudioFile {
  const directory = createTemporaryDirectory();
  const filePath = path.join(directory, 'sweep.flac');
  const getRandom = createSeededRandom(1);
  const pcm = generatePcm(DURATION_SECONDS * 1000, (timeSeconds) => {
    const cycleCount = START_FREQUENCY_HZ * timeSeconds + (SWEEP_HZ_PER_SECOND * timeSeconds ** 2) / 2;
    return [Math.sin(2 * Math.PI * cycleCount) / 2, (getRandom() - 0.5) / 4];
  });
  runFfmpeg([...FFMPEG_PCM_ARGS, '-i', '-', filePath], pcm);
  runFfmpeg([
    ...['-i', filePath, '-c:a', 'aac', '-b:a', '192k', '-hls_time', '3', '-hls_list_size', '0'],
    ...['-hls_segment_filename', path.join(directory, '%d.ts'), path.join(directory, 'main.m3u8')],
  ]);
  const durationMs = DURATION_SECONDS * 1000;
  return { path: filePath, container: 'flac', codec: 'flac', durationMs, hlsDirectory: directory };
}

/** Returns the track position at the middle of `pcm`, from the rate of its zero crossings. */
function measureCenterPositionMs(pcm: Buffer): number {
  const crossingOffsets: number[] = [];
  for (let offset = FRAME_SIZE_BYTES; offset < pcm.length; offset += FRAME_SIZE_BYTES) {
    if (pcm.readInt16LE(offset - FRAME_SIZE_BYTES) < 0 && pcm.readInt16LE(offset) >= 0) {
      crossingOffsets.push(offset);
    }
  }
  const spanSeconds = (Math.max(...crossingOffsets) - Math.min(...crossingOffsets)) / FRAME_SIZE_BYTES / SAMPLE_RATE_HZ;
  const frequencyHz = (crossingOffsets.length - 1) / spanSeconds;
  return (1000 * (frequencyHz - START_FREQUENCY_HZ)) / SWEEP_HZ_PER_SECOND;
}

it('continues as HLS within 250 ms of the position after three stalls on a throttled server', async () => {
  const audioFile = createSweepFile();
  const server = await startTestServer({
    library: { albums: [{ name: 'Tests', tracks: [{ name: 'Sweep', audioFile }] }] },
  });
  const recorder = await startAudioRecorder();
  const engine = await startMpvAudioEngine(recorder.env);
  const app = await createTestPlayback(createTestAdapters({ networkState: MOBILE_DATA }), server, engine);
  const getPositionMs = () => app.playback.progressStore.getState().positionMs;
  app.settings.setState({ mobileStreamMode: 'direct' });
  server.faults.add({ type: 'throttle', bytesPerSecond: statSync(audioFile.path).size / DURATION_SECONDS / 2 });

  await app.playTracks(['Sweep']);
  await waitUntil(() => app.getState().stream?.mode === 'hls', 60_000);
  const switchPositionMs = getPositionMs();
  await waitUntil(() => getPositionMs() > switchPositionMs + 1500);

  const parts = splitAtGaps(await recorder.finishRecording());
  expect(parts.length).toBe(STALL_COUNT + 1);
  const [lastDirectPart = Buffer.alloc(0), hlsPart = Buffer.alloc(0)] = parts.slice(-2);
  const directEndMs = measureCenterPositionMs(lastDirectPart.subarray(-WINDOW_SIZE_BYTES)) + WINDOW_MS / 2;
  // The first window is skipped, because an AAC decoder fades in.
  const secondWindow = hlsPart.subarray(WINDOW_SIZE_BYTES, 2 * WINDOW_SIZE_BYTES);
  const hlsStartMs = measureCenterPositionMs(secondWindow) - 1.5 * WINDOW_MS;
  expect(Math.abs(hlsStartMs - directEndMs)).toBeLessThan(250);
});
