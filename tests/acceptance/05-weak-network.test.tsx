import { screen } from '@testing-library/react-native';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { MOBILE_DATA } from '../support/create-test-adapters';
import { renderTestApp } from '../support/render-test-app';
import { pressControl, waitForPlayingTitle } from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

async function playDirectOnMobileData() {
  const server = await startTestServer({ library: createNumberedLibrary(1, 2) });
  const app = await renderTestApp({ accounts: [server], networkState: MOBILE_DATA });
  await pressControl('Settings');
  await pressControl(/^Direct/);
  await app.playAlbum('Album 1');
  await pressControl(/^Now Playing/);
  await screen.findByText('Direct · FLAC');
  app.adapters.audioEngine.advancePosition(12_000);
  return { app, server, audioEngine: app.adapters.audioEngine };
}

it('switches to HLS at the same position after three stalls', async () => {
  const { audioEngine } = await playDirectOnMobileData();

  for (let stallCount = 0; stallCount < 3; stallCount += 1) {
    audioEngine.stallTrack();
  }

  expect(await screen.findByText('HLS · 192 kbps')).toBeOnTheScreen();
  expect(audioEngine.loadCalls.at(-1)).toMatchObject({
    positionMs: 12_000,
    track: { metadata: { title: 'Track 1.1' }, source: { kind: 'hls' } },
  });
});

it('shows that it is reconnecting, and resumes the track when the server returns', async () => {
  const { app, audioEngine, server } = await playDirectOnMobileData();
  await server.stop();
  audioEngine.failTrack('network');
  await screen.findAllByText('Reconnecting…');

  await server.restart();

  await waitForPlayingTitle(app, 'Track 1.1');
  expect(audioEngine.positionMs).toBe(12_000);
});
