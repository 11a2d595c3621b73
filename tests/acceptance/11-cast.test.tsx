import { screen, waitFor } from '@testing-library/react-native';
import { startFakeRenderer } from '../../dev/fake-renderer/start-fake-renderer';
import { registerCleanup } from '../support/cleanup';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { APP_SETTINGS_URL } from '../support/fake-system-ui';
import { renderTestApp } from '../support/render-test-app';
import { performAccessibilityAction, pressControl } from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

async function openNowPlaying(customHeaders: Record<string, string> = {}) {
  const renderer = await startFakeRenderer({ name: 'Kitchen' });
  registerCleanup(renderer.close);
  const server = await startTestServer({ library: createNumberedLibrary(1, 2) });
  const app = await renderTestApp({ accounts: [{ ...server, customHeaders }], ssdpClient: renderer.ssdpClient });
  await app.playAlbum('Album 1');
  app.adapters.audioEngine.advancePosition(12_000);
  await pressControl(/^Now Playing/);
  return { app, renderer };
}

it('continues the track on the renderer at the same position', async () => {
  const { app, renderer } = await openNowPlaying();

  await pressControl('Cast');
  await pressControl('Kitchen');

  await waitFor(() => expect(renderer.requests.find(({ action }) => action === 'Seek')?.body).toContain('0:00:12'));
  expect(app.adapters.audioEngine.getPlayingTitle()).toBeNull();
  await pressControl('Close');
  expect(await screen.findByText(/^Cast/)).toBeOnTheScreen();
});

it("changes the renderer's volume with the slider", async () => {
  const { renderer } = await openNowPlaying();
  const initialVolume = renderer.getState().volume;
  await pressControl('Cast');
  await pressControl('Kitchen');

  await performAccessibilityAction('Speaker volume', 'increment', 'adjustable');

  await waitFor(() => expect(renderer.getState().volume).toBe(initialVolume + 5));
});

it('explains a denied local network permission and links to the settings', async () => {
  const { app, renderer } = await openNowPlaying();
  renderer.ssdpClient.sendResult = 'permissionDenied';
  await pressControl('Cast');
  await screen.findByText(/needs access to your local network/);

  await pressControl('Open Settings');

  expect(app.adapters.systemUi.openedUrls).toEqual([APP_SETTINGS_URL]);
});

it('explains that a renderer cannot send custom headers', async () => {
  await openNowPlaying({ 'X-Proxy': 'secret' });
  await pressControl('Cast');

  await pressControl('Kitchen');

  expect(await screen.findByText(/^A speaker cannot send your custom headers/)).toBeOnTheScreen();
});
