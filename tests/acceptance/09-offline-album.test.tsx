import { screen, waitFor } from '@testing-library/react-native';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { createTestAdapters } from '../support/create-test-adapters';
import { relaunchTestApp, renderTestApp } from '../support/render-test-app';
import { chooseItemAction, findControl, pressControl, pressDialogButton, typeText } from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

async function downloadAlbum() {
  const server = await startTestServer({ library: createNumberedLibrary(2, 2) });
  const app = await renderTestApp({ accounts: [server] });
  await pressControl(/^Album 1/);
  await pressControl('Download');
  await findControl('Delete download');
  return { app, server };
}

async function relaunchOffline() {
  const { app, server } = await downloadAlbum();
  await server.stop();
  const offlineApp = await relaunchTestApp(app);
  await screen.findByText('You are offline. Showing downloads only.');
  return { app: offlineApp, server };
}

it('lists only the downloaded album, under the offline banner', async () => {
  await relaunchOffline();

  await pressControl('Library');

  await screen.findByText('1 album');
  expect(screen.getByText('You are offline. Showing downloads only.')).toBeOnTheScreen();
  expect(screen.getByText('Album 1')).toBeOnTheScreen();
});

it('plays the album from its files with the Offline badge', async () => {
  const { app } = await relaunchOffline();
  await pressControl(/^Album 1/);

  await pressControl('Play');
  await pressControl(/^Now Playing/);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(app.adapters.audioEngine.currentTrack?.source.url).toMatch(/^file:.*\.flac$/);
});

it('searches only the downloads', async () => {
  await relaunchOffline();
  await pressControl('Search');

  await typeText('Search your music', 'track');

  expect(await screen.findAllByText(/^Track \d/)).toHaveLength(2);
});

it('shows the whole library again within seconds of the server returning', async () => {
  const { app, server } = await relaunchOffline();
  await pressControl('Library');

  await server.restart();
  await app.adapters.clock.advanceTime(5000);

  expect(await screen.findByText('2 albums')).toBeOnTheScreen();
});

it('lists the size, and "Clear all" brings the space used to 0', async () => {
  const { app } = await relaunchOffline();
  await pressControl('Downloads');
  await screen.findByText(/^Album · 2 tracks · \d\.\d MB$/);

  await pressControl('Clear all');
  await pressDialogButton(app, 'Delete');

  expect(await screen.findByText('0 MB')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await app.adapters.fileStore.listFiles(app.getActiveServer().session.serverId)).toEqual([]),
  );
});

it('refuses a download below 500 MB of free space', async () => {
  const { app } = await downloadAlbum();
  app.adapters.fileStore.freeSpaceBytes = 400e6;
  await pressControl('Library');

  await chooseItemAction(/^Album 2/, 'Download');

  expect(await screen.findByText('Less than 500 MB is free on this phone.')).toBeOnTheScreen();
});

it('keeps the display awake where downloads need the app open', async () => {
  const server = await startTestServer({ library: createNumberedLibrary(1, 1) });
  const adapters = createTestAdapters();
  adapters.backgroundTaskRunner.canRunIndefinitely = false;
  await renderTestApp({ accounts: [server], adapters });
  server.faults.add({ type: 'hang', matches: (request) => request.path.endsWith('/Download') });
  await chooseItemAction(/^Album 1/, 'Download');

  await pressControl('Downloads');

  await screen.findByText(/^Keep the app open/);
  expect(adapters.systemUi.isDisplayKeptAwake).toBe(true);
});

it('refuses "Add to playlist" before a playlist is chosen', async () => {
  await relaunchOffline();

  await chooseItemAction(/^Album 1/, 'Add to playlist');

  expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
  expect(screen.queryByText('New playlist')).toBeNull();
});
