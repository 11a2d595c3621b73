import { screen, waitFor } from '@testing-library/react-native';
import type { FakeMediaServer } from '../../dev/fake-media-server/start-fake-media-server';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { renderTestApp } from '../support/render-test-app';
import {
  chooseItemAction,
  findControl,
  performAccessibilityAction,
  pressControl,
  pressDialogButton,
  typeText,
} from '../support/screen-actions';
import { SERVER_KINDS, startTestServer } from '../support/test-server';

function getServerPlaylists({ state }: FakeMediaServer) {
  return state
    .getPlaylists()
    .map(({ name, itemIds }) => ({ name, trackNames: itemIds.map((id) => state.getItem(id).name) }));
}

async function openPlaylist({ isReadOnly = false } = {}) {
  const playlists = [{ name: 'Drive', itemNames: ['Track 1.1', 'Track 1.2'], isReadOnly }];
  const server = await startTestServer({ library: { ...createNumberedLibrary(1, 3), playlists } });
  const app = await renderTestApp({ accounts: [server] });
  await pressControl('Drive');
  await findControl(/^Track 1\.1/);
  await app.adapters.waitForIdle();
  return { app, server };
}

async function waitForEditControls(): Promise<void> {
  await screen.findAllByTestId('drag-handle', { includeHiddenElements: true });
}

it.each(SERVER_KINDS)('creates, fills, reorders and renames a playlist on %s', async (kind) => {
  const server = await startTestServer({ kind, library: createNumberedLibrary(1, 3) });
  await renderTestApp({ accounts: [server] });

  await chooseItemAction(/^Album 1/, 'Add to playlist');
  await pressControl('New playlist');
  await typeText('Playlist name', 'Road Mix');
  await pressControl('Create');
  await pressControl('Road Mix');
  await waitForEditControls();
  await performAccessibilityAction(/^Track 1\.3/, 'Move up');
  await pressControl('More actions for Road Mix');
  await pressControl('Rename playlist');
  await typeText('Playlist name', 'Trip');
  await pressControl('Save');

  await findControl('More actions for Trip');
  expect(getServerPlaylists(server)).toEqual([{ name: 'Trip', trackNames: ['Track 1.1', 'Track 1.3', 'Track 1.2'] }]);
});

it('asks before adding tracks that the playlist already has', async () => {
  const { app, server } = await openPlaylist();
  await pressControl('Library');
  await chooseItemAction(/^Album 1/, 'Add to playlist');
  await findControl('New playlist');
  await pressControl(/^Drive/);

  await pressDialogButton(app, 'Add only new ones');

  await screen.findByText('Added 1 track to “Drive”');
  expect(getServerPlaylists(server)[0]?.trackNames).toEqual(['Track 1.1', 'Track 1.2', 'Track 1.3']);
});

it('restores a removed track and says "Server unreachable" when the edit cannot be sent', async () => {
  const { server } = await openPlaylist();
  await waitForEditControls();
  server.faults.add({ type: 'dropRequest', matches: (request) => request.method === 'DELETE' });

  await performAccessibilityAction(/^Track 1\.1/, 'Remove');

  await screen.findByText('Server unreachable');
  expect(await findControl(/^Track 1\.1/)).toBeOnTheScreen();
});

it('deletes a playlist after a confirmation, and leaves its screen', async () => {
  const { app, server } = await openPlaylist();
  await pressControl('More actions for Drive');
  await pressControl('Delete playlist');

  await pressDialogButton(app, 'Delete');

  await screen.findByText('Recently added');
  await waitFor(() => expect(getServerPlaylists(server)).toEqual([]));
});

it("offers no edit controls for another user's playlist", async () => {
  await openPlaylist({ isReadOnly: true });

  await pressControl('More actions for Drive');

  await findControl('Play next');
  expect(screen.queryByText(/^(Rename|Delete) playlist$/)).toBeNull();
  expect(screen.queryByTestId('drag-handle', { includeHiddenElements: true })).toBeNull();
});

it('offers the edit controls while the entries are still being reloaded', async () => {
  const playlists = [{ name: 'Drive', itemNames: ['Track 1.1'] }];
  const server = await startTestServer({ library: { ...createNumberedLibrary(1, 1), playlists } });
  await renderTestApp({ accounts: [server] });
  server.faults.add({ type: 'hang', matches: ({ path }) => /Playlists\/\w+\/Items$/.test(path) });

  await pressControl('Drive');

  expect(await screen.findAllByTestId('drag-handle', { includeHiddenElements: true })).toHaveLength(1);
});
