import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { AudioEngine } from '../../../app/src/adapters/audio-engine';
import type { LibraryItem } from '../../../app/src/database/library-item';
import { createTemporaryDirectory } from '../../support/cleanup';
import { createTestAdapters } from '../../support/create-test-adapters';
import { createTestPlayback, type TestPlayback } from '../../support/create-test-playback';
import { nodeStandardFetch } from '../../support/node-fetch';
import { startTestServer, type TestAccount } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { startAudioRecorder } from './audio-recorder';
import { runFfmpeg } from '../external-program';
import { startMpvAudioEngine } from './mpv-audio-engine';
import { FFMPEG_PCM_ARGS, FRAME_SIZE_BYTES, generatePcm, splitAtGaps, trimSilence } from './pcm';

const TRACK_COUNT = 3;
const TRACK_DURATION_MS = 3000;
const MAX_ALBUM_DURATION_MS = 90_000;
const TONE_FREQUENCY_HZ = 997.3;
const CONTAINERS = { flac: 'flac', alac: 'm4a' };

type LosslessCodec = keyof typeof CONTAINERS;

/** Serves one continuous tone as three tracks. With a sine on the left and a cosine on the right, no frame is zero. */
function startToneServer(codec: LosslessCodec): Promise<TestAccount> {
  const directory = createTemporaryDirectory();
  const container = CONTAINERS[codec];
  const tracks = Array.from({ length: TRACK_COUNT }, (_value, index) => {
    const filePath = path.join(directory, `${index}.${container}`);
    const pcm = generatePcm(TRACK_DURATION_MS, (timeSeconds) => {
      const phase = 2 * Math.PI * TONE_FREQUENCY_HZ * (timeSeconds + (index * TRACK_DURATION_MS) / 1000);
      return [Math.sin(phase) / 2, Math.cos(phase) / 2];
    });
    runFfmpeg([...FFMPEG_PCM_ARGS, '-i', '-', '-c:a', codec, filePath], pcm);
    return {
      name: `Part ${index + 1}`,
      audioFile: { path: filePath, container, codec, durationMs: TRACK_DURATION_MS },
    };
  });
  return startTestServer({ library: { albums: [{ name: 'Tone', tracks }] } });
}

function getRealAccount(): TestAccount | null {
  const environment = process.env as Partial<Record<string, string>>;
  const { MEDIA_SERVER_URL: url, MEDIA_SERVER_USER: userName = '', MEDIA_SERVER_PASSWORD: password = '' } = environment;
  return url ? { url, userName, password } : null;
}

function getTotalDurationMs(tracks: LibraryItem[]): number {
  return tracks.reduce((totalMs, track) => totalMs + (track.durationMs ?? Infinity), 0);
}

/** Returns the first three tracks of the `codec` album in which they are shortest. */
function selectTracks(items: LibraryItem[], codec: LosslessCodec): LibraryItem[] {
  const tracks = items.filter((item) => item.codec === codec && item.albumId !== null);
  const orderedTracks = tracks.toSorted((a, b) => (a.trackNumber ?? 0) - (b.trackNumber ?? 0));
  const [shortestTracks] = [...Map.groupBy(orderedTracks, (track) => track.albumId).values()]
    .map((albumTracks) => albumTracks.slice(0, TRACK_COUNT))
    .filter((albumTracks) => albumTracks.length === TRACK_COUNT)
    .toSorted((a, b) => getTotalDurationMs(a) - getTotalDurationMs(b));
  if (!shortestTracks || getTotalDurationMs(shortestTracks) > MAX_ALBUM_DURATION_MS) {
    throw new Error(
      `The server needs a 16-bit 44.1 kHz ${codec} album of ${TRACK_COUNT} tracks within ${MAX_ALBUM_DURATION_MS} ms`,
    );
  }
  return shortestTracks;
}

async function fetchOriginalPcm({ session }: TestPlayback, track: LibraryItem): Promise<Buffer> {
  const request = { track, format: { type: 'original' }, playSessionId: track.id } as const;
  const { url, headers } = await session.api.getAudioResource(request);
  const filePath = path.join(createTemporaryDirectory(), 'original');
  await writeFile(filePath, await (await nodeStandardFetch(url, { headers })).bytes());
  return runFfmpeg(['-i', filePath, '-vn', ...FFMPEG_PCM_ARGS, '-']);
}

async function recordAlbum(account: TestAccount, codec: LosslessCodec, wrapEngine = (engine: AudioEngine) => engine) {
  const recorder = await startAudioRecorder();
  const engine = wrapEngine(await startMpvAudioEngine(recorder.env));
  const app = await createTestPlayback(createTestAdapters(), account, engine);
  const tracks = selectTracks(app.items, codec);
  const originalPcm = Buffer.concat(await Promise.all(tracks.map((track) => fetchOriginalPcm(app, track))));

  app.playback.playTracks(tracks.map((track) => track.rowId));
  await waitUntil(() => app.getState().status === 'ended', getTotalDurationMs(tracks) + 20_000);

  expect(app.notices).toEqual([]);
  expect(app.adapters.loggedErrors).toEqual([]);
  return { originalPcm: trimSilence(originalPcm), recordedPcm: trimSilence(await recorder.finishRecording()) };
}

function describePcm(pcm: Buffer) {
  return { frameCount: pcm.length / FRAME_SIZE_BYTES, sha256: createHash('sha256').update(pcm).digest('hex') };
}

it.each(['flac', 'alac'] as const)('plays a three-track %s album sample-exact', async (codec) => {
  const { originalPcm, recordedPcm } = await recordAlbum(getRealAccount() ?? (await startToneServer(codec)), codec);

  expect(originalPcm.length).toBeGreaterThan(0);
  expect(describePcm(recordedPcm)).toEqual(describePcm(originalPcm));
});

it('detects the gaps of an engine that gets each next track late', async () => {
  const { recordedPcm } = await recordAlbum(await startToneServer('flac'), 'flac', (engine) => ({
    ...engine,
    setNextTrack: () => Promise.resolve(),
    loadTrack: (...args) => waitForTimeout(200).then(() => engine.loadTrack(...args)),
  }));

  expect(splitAtGaps(recordedPcm).length).toBe(TRACK_COUNT);
});
