import type { Fault } from '../../../dev/fake-media-server/http/faults';
import { DISK_FULL_MESSAGE } from '../../support/fail-database-writes';
import { isOriginalTransfer, isTranscode, startDownloadTest, startSlowTransfer } from './start-download-test';

const LOGIN_PAGE_FAULT = { type: 'status', status: 200, body: '<html>Sign in</html>' } as const;

it('refuses a download below 500 MB of free space', async () => {
  const { app } = await startDownloadTest();
  app.adapters.fileStore.freeSpaceBytes = 499_999_999;

  await expect(app.queueItem('Album 1')).rejects.toMatchObject({ name: 'DownloadError', reason: 'lowSpace' });
});

it('refuses an account that may not download', async () => {
  const { app, server } = await startDownloadTest();
  server.state.user.canDownload = false;
  await app.session.connection.resetConnection();

  await expect(app.queueItem('Album 1')).rejects.toMatchObject({ reason: 'notAllowed' });
});

it('refuses an empty playlist', async () => {
  const { app } = await startDownloadTest();

  await expect(app.queueItem('Empty')).rejects.toMatchObject({ reason: 'nothingToDownload' });
});

it('refuses an album whose tracks are unknown while the server is unreachable', async () => {
  const { app, server } = await startDownloadTest();
  app.sync.store.setState({ completeTypes: ['album'] });
  await server.stop();

  await expect(app.queueItem('Album 1')).rejects.toMatchObject({ reason: 'serverUnreachable' });
});

it.each<[string, Fault, string]>([
  ['a well-formed short body', { type: 'truncate', isCleanEnd: true }, 'incomplete'],
  ['an HTML page', { ...LOGIN_PAGE_FAULT, headers: { 'Content-Type': 'text/html' } }, 'invalidResponse'],
  ['a page without a content type', LOGIN_PAGE_FAULT, 'incomplete'],
  ['a redirect', { type: 'status', status: 302, headers: { Location: '/login' } }, 'serverError'],
  ['status 403', { type: 'status', status: 403 }, 'notAllowed'],
  ['status 404', { type: 'status', status: 404 }, 'removedFromServer'],
  ['status 500', { type: 'status', status: 500 }, 'serverError'],
])('fails an original that is answered with %s, and keeps no file', async (_description, fault, failureReason) => {
  const { app, server } = await startDownloadTest();
  server.faults.add({ ...fault, matches: isOriginalTransfer });

  await app.downloadItem('Track 2.1');

  expect(await app.queryDownload('Track 2.1')).toMatchObject({ state: 'failed', failureReason });
  expect(await app.listFiles()).toEqual([]);
});

it('fails a transcode that is not audio', async () => {
  const { app, server } = await startDownloadTest({ settings: { downloadQuality: 'aac256' } });
  server.faults.add({ ...LOGIN_PAGE_FAULT, matches: isTranscode });

  await app.downloadItem('Track 2.1');

  expect(await app.queryDownload('Track 2.1')).toMatchObject({ failureReason: 'invalidResponse' });
});

it('fails a transfer that fills the disk', async () => {
  const { app, server } = await startDownloadTest();
  await startSlowTransfer(app, server);

  app.adapters.fileStore.freeSpaceBytes = 0;
  await app.finishQueue();

  expect(await app.queryDownload('Track 1.1')).toMatchObject({ failureReason: 'diskFull', sizeBytes: 0 });
});

it('starts no transfer once the queue has used the space above 500 MB', async () => {
  const { app } = await startDownloadTest();
  app.adapters.fileStore.freeSpaceBytes = 500_000_001;

  await app.downloadItem('Album 1');

  expect(await app.queryDownload('Album 1')).toMatchObject({ state: 'failed', failureReason: 'lowSpace' });
});

it('detects a write failure that the transfer does not report', async () => {
  const { app } = await startDownloadTest();
  app.adapters.fileStore.silentWriteLimitBytes = 1000;

  await app.downloadItem('Track 2.1');

  expect(await app.queryDownload('Track 2.1')).toMatchObject({ failureReason: 'incomplete' });
});

it('completes a download whose artwork fails', async () => {
  const { app, server } = await startDownloadTest();
  server.faults.add({ type: 'status', status: 500, body: 'Error', matches: ({ path }) => path.includes('/Images/') });

  await app.downloadItem('Album 1');

  expect(await app.queryDownload('Album 1')).toMatchObject({ state: 'done', sizeBytes: await app.getDiskBytes() });
});

it('retries every failed download after the permission is granted', async () => {
  const { app, server } = await startDownloadTest();
  server.state.user.canDownload = false;
  await app.downloadItem('Artist 2');
  expect(await app.querySummary()).toMatchObject({ failedTrackCount: 3 });
  server.state.user.canDownload = true;

  await app.downloads.retryFailedDownloads();
  await app.finishQueue();

  expect(await app.querySummary()).toMatchObject({ failedTrackCount: 0, readyTrackCount: 3 });
});

it('completes a track after the write of its result has failed', async () => {
  const { app } = await startDownloadTest();
  app.adapters.sqlite.onStatement = (sql, parameters) => {
    if (
      sql.startsWith('update "trackFiles"') &&
      parameters.includes('done') &&
      app.adapters.loggedErrors.length === 0
    ) {
      throw new Error(DISK_FULL_MESSAGE);
    }
  };

  await app.downloadItem('Track 2.1');

  expect(app.adapters.loggedErrors).toHaveLength(1);
  expect(await app.queryDownload('Track 2.1')).toMatchObject({ state: 'done' });
});
