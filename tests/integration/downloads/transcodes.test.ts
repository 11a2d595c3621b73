import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import { SERVER_KINDS } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { FLAC_HASH, isTranscode, startDownloadTest } from './start-download-test';

const settings = { downloadQuality: 'aac256' } as const;
const FLAC_SAMPLE_COUNT_OFFSET = 22;

describe.each(SERVER_KINDS)('on %s', (kind) => {
  it('downloads AAC at 256 kbps', async () => {
    const { app, server } = await startDownloadTest({ kind, settings });

    await app.downloadItem('Track 3.1');

    expect(path.extname(await app.getTrackPath('Track 3.1'))).toBe('.aac');
    expect(server.requests.find(isTranscode)?.query).toMatchObject({ AudioBitRate: '256000' });
  });

  it('restarts a transcode that ended early with a new play session id', async () => {
    const { app, server } = await startDownloadTest({ kind, settings });
    server.faults.add({ type: 'truncate', isCleanEnd: true, count: 1, matches: isTranscode });

    await app.downloadItem('Track 3.1');

    const playSessionIds = server.requests.filter(isTranscode).map((request) => request.query.PlaySessionId);
    expect(new Set(playSessionIds).size).toBe(2);
    expect(await app.queryDownload('Track 3.1')).toMatchObject({ state: 'done', sizeBytes: await app.getDiskBytes() });
  });

  it('stops a cancelled transcode on the server', async () => {
    const { app, server } = await startDownloadTest({ kind, settings });
    server.faults.add({ type: 'throttle', bytesPerSecond: 1000, matches: isTranscode });
    await app.queueItem('Track 3.1');
    await waitUntil(() => server.state.activeTranscodes.size === 1);

    await app.deleteDownload('Track 3.1');

    await waitUntil(() => server.state.activeTranscodes.size === 0);
    expect(await app.listFiles()).toEqual([]);
  });
});

it('fails a transcode that always ends early', async () => {
  const { app, server } = await startDownloadTest({ settings });
  server.faults.add({ type: 'truncate', isCleanEnd: true, matches: isTranscode });

  await app.downloadItem('Track 3.1');

  expect(await app.queryDownload('Track 3.1')).toMatchObject({ state: 'failed', failureReason: 'incomplete' });
});

it.each([
  ['jellyfin', '.flac'],
  ['emby', '.aac'],
] as const)('downloads ALAC from %s as %s when the phone cannot decode it', async (kind, expectedExtension) => {
  const { app } = await startDownloadTest({ kind });
  app.adapters.audioEngine.supportedCodecs = ['flac', 'aac'];

  await app.downloadItem('Track 3.1');

  expect(path.extname(await app.getTrackPath('Track 3.1'))).toBe(expectedExtension);
});

it('stores a FLAC transcode with the sample count that its first response lacks', async () => {
  const { app, server } = await startDownloadTest();
  app.adapters.audioEngine.supportedCodecs = ['flac', 'aac'];
  const unfinishedFile = readFileSync(AUDIO_FILES.flac.path);
  unfinishedFile.writeUInt32BE(0, FLAC_SAMPLE_COUNT_OFFSET);
  server.overrideRoute('GET /Audio/:itemId/stream.:container', async (request, defaultHandler) => {
    const isFinished = server.state.activeTranscodes.has(request.query.PlaySessionId ?? '');
    const response = await defaultHandler(request);
    return isFinished ? response : { ...response, body: unfinishedFile };
  });

  await app.downloadItem('Track 3.1');

  expect(await app.hashTrack('Track 3.1')).toBe(FLAC_HASH);
});

it('downloads the original when the account may not transcode', async () => {
  const { app, server } = await startDownloadTest({ settings });
  server.state.user.canTranscode = false;
  await app.session.connection.resetConnection();

  await app.downloadItem('Track 1.1');

  expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);
});

it('fails a codec that the phone cannot decode when the account may not transcode', async () => {
  const { app, server } = await startDownloadTest();
  app.adapters.audioEngine.supportedCodecs = ['flac', 'aac'];
  server.state.user.canTranscode = false;
  await app.session.connection.resetConnection();

  await app.downloadItem('Track 3.1');

  expect(await app.queryDownload('Track 3.1')).toMatchObject({ failureReason: 'unsupportedFormat' });
});
