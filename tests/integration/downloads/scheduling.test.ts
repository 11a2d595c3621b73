import { statSync } from 'node:fs';
import {
  BACKGROUND_POLL_INTERVAL_MS,
  MAX_BACKGROUND_WAIT_MS,
} from '../../../app/src/features/downloads/background-downloads';
import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import { MOBILE_DATA, WIFI } from '../../support/create-test-adapters';
import { startReverseProxy } from '../../support/reverse-proxy';
import { waitUntil } from '../../support/wait-until';
import {
  FLAC_HASH,
  isOriginalTransfer,
  isResumedTransfer,
  launchDownloadApp,
  startDownloadServer,
  startDownloadTest,
  startSlowTransfer,
  waitForPausedTransfer,
} from './start-download-test';

it('runs the first three tracks at once', async () => {
  const { app, server } = await startDownloadTest();
  server.faults.add({ type: 'hang', matches: isOriginalTransfer });

  await app.queueItem('Album 1');
  await waitUntil(() => server.requests.filter(isOriginalTransfer).length === 3);

  expect((await app.findItem('Album 1')).downloadState).toBe('downloading');
  expect((await app.findItem('Track 1.4')).downloadState).toBe('queued');
});

it('publishes byte progress on a timer', async () => {
  const { app, server } = await startDownloadTest();
  await startSlowTransfer(app, server);
  expect(app.downloads.store.getState().transfers).toEqual({});

  await app.adapters.clock.advanceTime(250);

  const progress = app.downloads.store.getState().transfers[(await app.findItem('Track 1.1')).id];
  expect(progress?.totalBytes).toBe(statSync(AUDIO_FILES.flac.path).size);
  expect(progress?.receivedBytes).toBeGreaterThan(0);
});

it('pauses on mobile data and resumes by byte on Wi-Fi', async () => {
  const { app, server } = await startDownloadTest();
  await startSlowTransfer(app, server);

  app.adapters.networkMonitor.setState(MOBILE_DATA);
  await waitForPausedTransfer(app);
  await app.waitForActivity('waitingForWifi');
  app.adapters.networkMonitor.setState(WIFI);
  await app.finishQueue();

  expect(server.requests.filter(isResumedTransfer)).toHaveLength(1);
  expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);
});

it('starts on mobile data when the Wi-Fi rule is turned off', async () => {
  const { app } = await startDownloadTest();
  app.adapters.networkMonitor.setState(MOBILE_DATA);
  await app.queueItem('Album 2');
  expect(app.downloads.store.getState().activity).toBe('waitingForWifi');

  app.settings.setState({ isDownloadWifiOnly: false });
  await app.finishQueue();

  expect(await app.queryDownload('Album 2')).toMatchObject({ state: 'done' });
});

it('keeps a transfer running when the app returns to the foreground', async () => {
  const { app, server } = await startDownloadTest();
  await startSlowTransfer(app, server);

  app.adapters.appStateMonitor.setState('foreground');
  await app.session.connection.checkConnection();
  server.faults.clear();
  await app.finishQueue();

  expect(server.requests.filter(isOriginalTransfer)).toHaveLength(1);
});

it.each(['foreground', 'background'] as const)('waits in the %s for the server to return', async (appState) => {
  const { app, server } = await startDownloadTest();
  await startSlowTransfer(app, server);
  app.adapters.appStateMonitor.setState(appState);
  const restoreServer = server.faults.add({ type: 'stopped' });
  await app.waitForActivity('waitingForServer');
  await app.adapters.clock.advanceTime(60_000);

  restoreServer();
  await app.adapters.clock.advanceTime(BACKGROUND_POLL_INTERVAL_MS);
  await app.waitForActivity('idle');

  expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);
});

it('waits when the token is revoked', async () => {
  const { app, server } = await startDownloadTest();
  server.state.revokeTokens();

  await app.queueItem('Album 2');
  await app.waitForActivity('waitingForServer');
  await app.adapters.clock.advanceTime(60_000);

  expect(await app.queryDownload('Album 2')).toMatchObject({ state: 'queued', failedTrackCount: 0 });
});

it('resumes at the main address, with its headers, when the local address stops answering', async () => {
  const server = await startDownloadServer();
  const { url, customHeaders, headerName, headerValue } = await startReverseProxy(server.url);
  const app = await launchDownloadApp({ ...server, url, localUrl: server.url, customHeaders });
  await app.session.connection.resetConnection();
  await startSlowTransfer(app, server);

  server.faults.add({ type: 'dropRequest', matches: ({ headers }) => !(headerName in headers) });
  await app.session.connection.checkConnection();
  await app.finishQueue();

  expect(server.requests.filter(isResumedTransfer).map(({ headers }) => headers[headerName])).toEqual([headerValue]);
  expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);
});

it('pauses its transfers when it is disposed', async () => {
  const { app, server } = await startDownloadTest();
  await startSlowTransfer(app, server);

  await app.downloads.dispose();

  expect(await app.queryDownload('Track 1.1')).toMatchObject({ state: 'queued' });
  expect(app.adapters.backgroundTaskRunner.progressNotification).toBeNull();
});

describe("Android's foreground service", () => {
  it('shows the progress of the current queue until it ends', async () => {
    const { app, server } = await startDownloadTest();
    const { backgroundTaskRunner } = app.adapters;
    await app.downloadItem('Album 2');
    const lastTrack = await app.findItem('Track 1.4');
    const releaseTrack = server.faults.add({ type: 'hang', matches: ({ path }) => path.includes(lastTrack.id) });

    await app.queueItem('Album 1');
    await waitUntil(() => backgroundTaskRunner.progressNotification?.text === '3 of 4');
    releaseTrack();
    await app.finishQueue();

    expect(backgroundTaskRunner.progressNotification).toBeNull();
  });

  it('stops after a long wait in the background', async () => {
    const { app } = await startDownloadTest();
    const { appStateMonitor, backgroundTaskRunner, clock, networkMonitor } = app.adapters;
    networkMonitor.setState(MOBILE_DATA);
    await app.queueItem('Album 2');
    appStateMonitor.setState('background');

    await clock.advanceTime(MAX_BACKGROUND_WAIT_MS - 1);
    expect(backgroundTaskRunner.progressNotification?.title).toBe('Waiting for Wi-Fi');

    await clock.advanceTime(1);
    expect(backgroundTaskRunner.progressNotification).toBeNull();
  });
});
