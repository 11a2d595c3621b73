import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import type { Fault } from '../../../dev/fake-media-server/http/faults';
import { createTemporaryDirectory } from '../../support/cleanup';
import { MOBILE_DATA, WIFI } from '../../support/create-test-adapters';
import { SERVER_KINDS } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import {
  FLAC_HASH,
  hashFile,
  isOriginalTransfer,
  isResumedTransfer,
  launchDownloadApp,
  relaunchApp,
  startDownloadTest,
  startSlowTransfer,
  waitForPausedTransfer,
} from './start-download-test';

const TRUNCATE_FIRST_TRANSFER: Fault = { type: 'truncate', count: 1, matches: isOriginalTransfer };
const ERROR_PAGE = '<html>Sign in</html>'.repeat(500);

/** Returns a test whose "Track 1.1" is partly downloaded, and resumes on Wi-Fi. */
async function startPausedTest() {
  const { app, server } = await startDownloadTest();
  await startSlowTransfer(app, server);
  app.adapters.networkMonitor.setState(MOBILE_DATA);
  await waitForPausedTransfer(app);
  return { app, server };
}

it.each(SERVER_KINDS)('resumes by byte after a kill on %s', async (kind) => {
  const { app, server } = await startDownloadTest({ kind });
  await startSlowTransfer(app, server);

  const nextApp = await relaunchApp(app, server);
  await nextApp.finishQueue();

  expect(server.requests.filter(isResumedTransfer)).toHaveLength(1);
  expect(await nextApp.hashTrack('Track 1.1')).toBe(FLAC_HASH);
});

it('restarts an interrupted transfer that wrote nothing, as on iOS', async () => {
  const { app, server } = await startDownloadTest();
  app.adapters.fileStore.doesWriteOnCompletion = true;
  server.faults.add(TRUNCATE_FIRST_TRANSFER);

  await app.downloadItem('Track 1.1');

  expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);
});

it('restarts when the file has changed on the server and kept its size', async () => {
  const { app, server } = await startPausedTest();
  const changedPath = path.join(createTemporaryDirectory(), 'changed.flac');
  writeFileSync(changedPath, readFileSync(AUDIO_FILES.flac.path).reverse());
  const audioFile = { ...AUDIO_FILES.flac, path: changedPath };
  server.state.updateItem((await app.findItem('Track 1.1')).id, { audioFile });

  app.adapters.networkMonitor.setState(WIFI);
  await app.finishQueue();

  expect(await app.hashTrack('Track 1.1')).toBe(hashFile(changedPath));
});

describe.each([
  ['the whole file', { status: 200, body: readFileSync(AUDIO_FILES.flac.path) }],
  ['an error page', { status: 502, body: ERROR_PAGE }],
])('when a resume is answered with %s', (_description, response) => {
  it('discards the appended response', async () => {
    const { app, server } = await startPausedTest();
    server.faults.add({ type: 'status', ...response, count: 1, matches: isResumedTransfer });

    app.adapters.networkMonitor.setState(WIFI);
    await app.finishQueue();

    expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);
  });

  it('discards the appended response after a kill that hides its status', async () => {
    const { app, server } = await startPausedTest();
    const partialFile = await app.reader.selectFrom('trackFiles').selectAll().executeTakeFirstOrThrow();
    server.faults.add({ type: 'status', ...response, count: 1, matches: isResumedTransfer });
    server.faults.add({ type: 'throttle', bytesPerSecond: 500, count: 1, matches: isResumedTransfer });
    app.adapters.networkMonitor.setState(WIFI);
    await waitUntil(async () => (await app.adapters.fileStore.getFileSize(partialFile.path)) !== partialFile.sizeBytes);

    const nextApp = await relaunchApp(app, server);
    await nextApp.finishQueue();

    expect(await nextApp.hashTrack('Track 1.1')).toBe(FLAC_HASH);
  });
});

it.each([
  ['Track 1.1', AUDIO_FILES.flac],
  ['Track 2.1', AUDIO_FILES.mp3],
  ['Track 3.1', AUDIO_FILES.alac],
])('downloads %s through a proxy that drops the Range header', async (name, audioFile) => {
  const { app, server } = await startDownloadTest();
  server.overrideRoute('GET /Items/:itemId/Download', (request, defaultHandler) =>
    defaultHandler({ ...request, headers: { ...request.headers, range: undefined } }),
  );
  server.faults.add(TRUNCATE_FIRST_TRANSFER);

  await app.downloadItem(name);

  expect(await app.hashTrack(name)).toBe(hashFile(audioFile.path));
});

it('completes over a connection that is cut more often than the retry limit', async () => {
  const { app, server } = await startDownloadTest();
  server.faults.add({ type: 'truncate', byteCount: 40_000, matches: isOriginalTransfer });
  server.faults.add({ type: 'throttle', bytesPerSecond: 500_000, matches: isOriginalTransfer });

  await app.downloadItem('Track 1.1');

  expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);
});

it('names a file with a generated id and the extension of its container', async () => {
  const { app } = await startDownloadTest();

  await app.downloadItem('Track 3.1');

  expect(path.basename(await app.getTrackPath('Track 3.1'))).toMatch(/^[0-9a-f-]{36}\.m4a$/);
});

describe('on launch', () => {
  it('deletes orphaned files', async () => {
    const { app, server } = await startDownloadTest();
    await app.downloadItem('Album 1');
    const expectedFiles = await app.listFiles();
    writeFileSync(app.resolvePath(`${app.session.serverId}/orphan.flac`), 'orphan');

    const nextApp = await relaunchApp(app, server);
    await nextApp.finishQueue();

    expect(await nextApp.listFiles()).toEqual(expectedFiles);
  });

  it.each([
    ['missing', (filePath: string) => rmSync(filePath)],
    ['truncated', (filePath: string) => truncateSync(filePath, 100)],
  ])('lists a %s file as failed until a retry', async (_description, damageFile) => {
    const { app, server } = await startDownloadTest();
    await app.downloadItem('Album 1');
    damageFile(await app.getTrackPath('Track 1.2'));

    const nextApp = await relaunchApp(app, server);
    await nextApp.finishQueue();
    expect(await nextApp.queryDownload('Album 1')).toMatchObject({ failureReason: 'fileMissing', readyTrackCount: 3 });

    await nextApp.downloads.retryDownload((await nextApp.findItem('Album 1')).id);
    await nextApp.finishQueue();
    expect(await nextApp.hashTrack('Track 1.2')).toBe(FLAC_HASH);
  });

  it('downloads missing artwork again', async () => {
    const { app, server } = await startDownloadTest();
    await app.downloadItem('Track 1.1');
    const expectedBytes = await app.getDiskBytes();
    rmSync(app.resolvePath((await app.findItem('Album 1')).image?.filePath ?? 'missing'));

    const nextApp = await relaunchApp(app, server);
    await nextApp.finishQueue();

    expect(await nextApp.getDiskBytes()).toBe(expectedBytes);
  });

  it('finds the files in a moved app container', async () => {
    const { app, server } = await startDownloadTest();
    await app.downloadItem('Track 1.1');
    await app.adapters.killProcess();
    await server.stop();
    const directory = path.join(createTemporaryDirectory(), 'moved');
    await rename(app.adapters.storage.directory, directory);

    const nextApp = await launchDownloadApp(server, { storage: { ...app.adapters.storage, directory } });
    await nextApp.finishQueue();

    expect(await nextApp.hashTrack('Track 1.1')).toBe(FLAC_HASH);
  });
});
