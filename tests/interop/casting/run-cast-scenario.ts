// Runs inside the network namespace, which Jest's own process cannot enter, and prints its observations as JSON.
import path from 'node:path';
import { createCastService } from '../../../app/src/features/casting/cast-service';
import { AUDIO_FILES, type AudioFile } from '../../../dev/fake-media-server/audio/audio-files';
import type { LibraryDefinition } from '../../../dev/fake-media-server/library-definition';
import { createTemporaryDirectory, runCleanups } from '../../support/cleanup';
import { createTestAdapters } from '../../support/create-test-adapters';
import { createTestPlayback } from '../../support/create-test-playback';
import { startTestServer } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { runFfmpeg } from '../external-program';
import { NAMESPACE_ADDRESS } from './network-namespace';
import { startNodeSsdpClient } from './node-ssdp-client';
import { RENDERER_PROGRAMS, startRealRenderer } from './real-renderer';

const LONG_TRACK_NAME = 'R&B <live> 🎧';
const SHORT_DURATION_MS = 6000;

export type CastObservations = Awaited<ReturnType<typeof runCastScenario>>;
type Scenario = Awaited<ReturnType<typeof startScenario>>;

function encodeShortFile(codec: string, container: string): AudioFile {
  const filePath = path.join(createTemporaryDirectory(), `short.${container}`);
  runFfmpeg(['-i', AUDIO_FILES.flac.path, '-t', `${SHORT_DURATION_MS}ms`, '-c:a', codec, filePath]);
  return { path: filePath, container, codec, durationMs: SHORT_DURATION_MS };
}

function createLibrary(): LibraryDefinition {
  const shortFlacFile = encodeShortFile('flac', 'flac');
  const tracks = [
    { name: LONG_TRACK_NAME },
    { name: 'First', audioFile: shortFlacFile },
    { name: 'Second', audioFile: shortFlacFile },
    { name: 'Third', audioFile: encodeShortFile('alac', 'm4a') },
    { name: 'Deleted' },
    { name: 'Transcoded', audioFile: { ...AUDIO_FILES.flac, container: 'tak', codec: 'tak' } },
  ];
  return { albums: [{ name: 'Album', tracks }] };
}

async function startScenario(programName: string | undefined) {
  const program = RENDERER_PROGRAMS.find((candidate) => candidate === programName);
  if (!program) {
    throw new RangeError(`programName ${programName} is not one of ${RENDERER_PROGRAMS.join(', ')}`);
  }
  const server = await startTestServer({ host: NAMESPACE_ADDRESS, library: createLibrary() });
  const renderer = await startRealRenderer(program);
  const adapters = createTestAdapters({ ssdpClient: await startNodeSsdpClient() });
  const testPlayback = await createTestPlayback(adapters, server);
  const { playback, session } = testPlayback;
  return {
    ...testPlayback,
    renderer,
    server,
    casting: createCastService({ session, adapters, playback }),
    getPositionMs: () => playback.progressStore.getState().positionMs,
    waitForPlayback: () => waitUntil(() => playback.store.getState().status === 'playing'),
  };
}

async function discoverRenderer({ casting }: Scenario) {
  const startedAtMs = Date.now();
  const stopDiscovery = casting.startDiscovery();
  await waitUntil(() => casting.store.getState().targets.length > 0);
  stopDiscovery();
  return { elapsedMs: Date.now() - startedAtMs, targets: casting.store.getState().targets };
}

async function selectRenderer({ casting, waitForPlayback }: Scenario): Promise<void> {
  await casting.selectTarget(casting.store.getState().targets[0]?.id ?? null);
  await waitForPlayback();
}

async function transferToRenderer(scenario: Scenario) {
  await scenario.playTracks([LONG_TRACK_NAME]);
  scenario.adapters.audioEngine.advancePosition(12_000);
  await selectRenderer(scenario);
  return scenario.renderer.client.fetchStatus();
}

async function changeVolume({ casting, renderer }: Scenario) {
  const initialVolume = await renderer.client.fetchVolume();
  casting.setVolume(37);
  await waitUntil(async () => (await renderer.client.fetchVolume()) !== initialVolume);
  return renderer.client.fetchVolume();
}

async function pauseAndSeek({ playback, renderer }: Scenario) {
  playback.pause();
  playback.seekToPosition(5000);
  await waitUntil(async () => {
    const { positionMs } = await renderer.client.fetchStatus();
    return positionMs !== null && positionMs > 0 && positionMs < 12_000;
  });
  return renderer.client.fetchStatus();
}

async function transferToPhone({ adapters, casting, getPositionMs, playback, renderer, waitForPlayback }: Scenario) {
  playback.play();
  await waitUntil(() => getPositionMs() >= 6000);
  const { positionMs: rendererPositionMs } = await renderer.client.fetchStatus();
  await casting.selectTarget(null);
  await waitForPlayback();
  await waitUntil(async () => (await renderer.client.fetchStatus()).state === 'stopped');
  return { rendererPositionMs, phonePositionMs: adapters.audioEngine.positionMs };
}

async function playTranscode(scenario: Scenario) {
  await scenario.playTracks(['Transcoded']);
  scenario.adapters.audioEngine.advancePosition(12_000);
  await selectRenderer(scenario);
  return scenario.renderer.client.fetchStatus();
}

async function seekInTranscode({ getPositionMs, playback, renderer }: Scenario) {
  playback.seekToPosition(20_000);
  await waitUntil(() => getPositionMs() > 20_000);
  return { rendererStatus: await renderer.client.fetchStatus(), phonePositionMs: getPositionMs() };
}

async function playAlbum({ adapters, getState, listenEvents, playTracks }: Scenario) {
  const firstRequestIndex = adapters.requests.length;
  await playTracks(['First', 'Second', 'Third']);
  const firstEventIndex = listenEvents.length;
  await waitUntil(() => !getState().playWhenReady, 40_000);
  const stopEvents = listenEvents.slice(firstEventIndex).filter(({ type }) => type === 'stop');
  const requests = adapters.requests.slice(firstRequestIndex);
  return {
    status: getState().status,
    listens: stopEvents.map(({ track, positionMs }) => ({ name: track.name, positionMs })),
    loadCount: requests.filter(({ headers }) => headers.SOAPACTION?.includes('#SetAVTransportURI')).length,
  };
}

async function repeatTrack({ getPositionMs, listenEvents, playback, playTracks }: Scenario) {
  const firstEventIndex = listenEvents.length;
  playback.setRepeatMode('one');
  await playTracks(['First']);
  await waitUntil(() => listenEvents.slice(firstEventIndex).filter(({ type }) => type === 'start').length === 2);
  playback.setRepeatMode('off');
  return getPositionMs();
}

async function playDeletedTrack({ getItem, getState, playTracks, server, waitForPlayback }: Scenario) {
  server.state.removeItem(getItem('Deleted').id);
  await playTracks(['Deleted', 'Second']);
  await waitForPlayback();
  return getState().currentTrack?.name;
}

async function killRenderer({ getPositionMs, getState, playTracks, renderer }: Scenario) {
  await playTracks([LONG_TRACK_NAME]);
  await waitUntil(() => getPositionMs() >= 3000);
  const lastPositionMs = getPositionMs();
  renderer.process.kill('SIGKILL');
  await waitUntil(() => !getState().isOutputRemote);
  return { status: getState().status, lastPositionMs, positionMs: getPositionMs() };
}

async function runCastScenario(programName: string | undefined) {
  const scenario = await startScenario(programName);
  scenario.casting.failures.subscribe((error) => scenario.adapters.logError(error));
  return {
    discovery: await discoverRenderer(scenario),
    statusAfterTransfer: await transferToRenderer(scenario),
    volume: await changeVolume(scenario),
    statusAfterSeek: await pauseAndSeek(scenario),
    transferToPhone: await transferToPhone(scenario),
    transcodeStatus: await playTranscode(scenario),
    transcodeSeek: await seekInTranscode(scenario),
    album: await playAlbum(scenario),
    positionAfterRepeatMs: await repeatTrack(scenario),
    trackNameAfterDeleted: await playDeletedTrack(scenario),
    kill: await killRenderer(scenario),
    noticeTypes: scenario.notices.map(({ type }) => type).filter((type) => type !== 'undoableEdit'),
    errors: scenario.adapters.loggedErrors.map(String),
  };
}

void runCastScenario(process.argv[2])
  .then((observations) => console.log(JSON.stringify(observations)))
  .finally(runCleanups);
