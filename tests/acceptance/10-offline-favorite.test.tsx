import { screen, waitFor } from '@testing-library/react-native';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { WIFI } from '../support/create-test-adapters';
import { renderTestApp } from '../support/render-test-app';
import { findControl, pressControl } from '../support/screen-actions';
import { SERVER_KINDS, startTestServer } from '../support/test-server';

it.each(SERVER_KINDS)('sends a favorite made offline to %s within 30 s of its return', async (kind) => {
  const server = await startTestServer({ kind, library: createNumberedLibrary(1, 1) });
  const { adapters } = await renderTestApp({ accounts: [server] });
  await pressControl(/^Album 1/);
  await server.stop();
  // A network event makes the app check the connection.
  adapters.networkMonitor.setState(WIFI);
  await screen.findByText('You are offline. Showing downloads only.');
  await pressControl('Add to favorites');
  await findControl('Remove from favorites');

  await server.restart();
  await adapters.clock.advanceTime(30_000);

  expect(server.state.getUserData(server.state.getItemByName('album', 'Album 1').id).isFavorite).toBe(true);
});

it('shows a favorite set from the notification in Now Playing and in the notification', async () => {
  const app = await renderTestApp({ accounts: [await startTestServer({ library: createNumberedLibrary(1, 1) })] });
  const { audioEngine } = app.adapters;
  await app.playAlbum('Album 1');
  await pressControl(/^Now Playing/);

  audioEngine.sendRemoteCommand({ type: 'toggleFavorite' });

  await findControl('Remove from favorites');
  await waitFor(() => expect(audioEngine.sessionControls?.isFavorite).toBe(true));
});
