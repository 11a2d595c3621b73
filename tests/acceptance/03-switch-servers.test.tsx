import { readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { createNumberedAlbum, createNumberedLibrary } from '../support/create-numbered-library';
import { renderTestApp } from '../support/render-test-app';
import {
  findControl,
  performAccessibilityAction,
  pressControl,
  pressDialogButton,
  typeText,
} from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

async function renderTwoServers() {
  const jellyfin = await startTestServer({ name: 'Attic', library: { albums: [createNumberedAlbum(1, 2)] } });
  const emby = await startTestServer({
    name: 'Cellar',
    kind: 'emby',
    library: { albums: [createNumberedAlbum(2, 2)] },
  });
  return { jellyfin, emby, app: await renderTestApp({ accounts: [jellyfin, emby] }) };
}

async function openServerList(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Servers/);
}

it('loads the Home of the second server without a password', async () => {
  await renderTwoServers();

  await openServerList();
  await pressControl(/^Cellar/);

  expect(await findControl(/^Album 2/)).toBeOnTheScreen();
  expect(screen.queryByText('Album 1')).toBeNull();
});

it('restores the queue of a server, paused, when switching back to it', async () => {
  const { app } = await renderTwoServers();
  await app.playAlbum('Album 1');
  await openServerList();
  await pressControl(/^Cellar/);
  await findControl(/^Album 2/);

  await openServerList();
  await pressControl(/^Attic/);

  expect(await findControl('Now Playing: Track 1.1')).toBeOnTheScreen();
  expect(app.adapters.audioEngine.getPlayingTitle()).toBeNull();
});

it('lists each user of one server as a separate saved server', async () => {
  const server = await startTestServer({ name: 'Attic', library: createNumberedLibrary(1, 1) });
  const secondAccount = { url: server.url, userName: server.state.secondUser.name, password: '' };
  await renderTestApp({ accounts: [server, secondAccount] });

  await openServerList();

  expect(await screen.findAllByText(/^Jellyfin · .* · Online$/)).toHaveLength(2);
});

it('deletes a server with its token and its database after a confirmation', async () => {
  const { app } = await renderTwoServers();
  const { directory, secrets } = app.adapters.storage;
  const remainingId = app.getActiveServer().session.serverId;
  await openServerList();

  await performAccessibilityAction(/^Cellar/, 'Delete');
  await pressDialogButton(app, 'Delete');

  await waitFor(() =>
    expect(readdirSync(directory).filter((name) => /^server-.*\.db$/.test(name))).toEqual([`server-${remainingId}.db`]),
  );
  expect([...secrets.keys()]).toEqual([remainingId]);
});

it('asks for the password again after the token is revoked', async () => {
  const { app, jellyfin } = await renderTwoServers();
  const { session, sync } = app.getActiveServer();
  jellyfin.state.revokeTokens();
  await sync.refreshLibrary();

  await pressControl('Sign in');
  await typeText('Password', jellyfin.password);
  await pressControl('Sign in');

  expect(await findControl(/^Album 1/)).toBeOnTheScreen();
  expect(session.connection.store.getState().status).toBe('online');
});
