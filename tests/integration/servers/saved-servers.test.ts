import { saveServerEdit } from '../../../app/src/features/servers/sign-in-flows';
import { ARTWORK, createNumberedAlbum, createNumberedLibrary } from '../../support/create-numbered-library';
import { createSignInContext } from '../../support/create-sign-in-context';
import { failDatabaseWrites } from '../../support/fail-database-writes';
import { launchTestApp } from '../../support/launch-test-app';
import { startTestServer } from '../../support/test-server';

async function launchWithTwoServers() {
  const library = createNumberedLibrary(1, 1);
  const server = await startTestServer({ library });
  const otherServer = await startTestServer({ library, kind: 'emby' });
  const app = await launchTestApp({ accounts: [server, otherServer], isClockFrozen: true });
  const [serverId = '', otherServerId = ''] = app.services.servers.store.getState().servers.map(({ id }) => id);
  await app.adapters.waitForIdle();
  return { ...app, server, otherServer, serverId, otherServerId };
}

it('sends no custom header to the host that an edited address redirects to', async () => {
  const { adapters, getActiveServer, otherServer, server, services } = await launchWithTwoServers();
  otherServer.faults.add({ type: 'status', status: 302, headers: { Location: `${server.url}/web/` } });
  const edit = { name: 'Home', addressText: otherServer.url, localAddressText: '', customHeaders: { secret: 'value' } };

  await saveServerEdit(createSignInContext(services), getActiveServer().session.getServer(), edit);
  await adapters.waitForIdle();

  expect(server.requests.filter(({ headers }) => 'secret' in headers)).toEqual([]);
});

it('gives the artwork of a restored track the custom headers once the address is verified', async () => {
  const server = await startTestServer({ library: { albums: [{ ...createNumberedAlbum(1, 1), artwork: ARTWORK }] } });
  const customHeaders = { secret: 'value' };
  const firstApp = await launchTestApp({ accounts: [{ ...server, customHeaders }] });
  await firstApp.playAlbum('Album 1');
  await firstApp.adapters.waitForIdle();
  await firstApp.adapters.killProcess();
  const releaseProbe = server.faults.add({ type: 'hang' });
  const { adapters } = await launchTestApp({ storage: firstApp.adapters.storage });

  releaseProbe();
  await adapters.waitForIdle();

  expect(adapters.audioEngine.remotePlaybackState?.metadata.artwork?.headers).toEqual(customHeaders);
});

it('does not restart the sync of a server that is no longer active', async () => {
  const { getActiveServer, otherServerId, server, services } = await launchWithTwoServers();
  const { sync } = getActiveServer();
  await services.serverSwitcher.activateServer(otherServerId);
  server.requests.length = 0;

  await sync.refreshLibrary();

  expect(server.requests.length).toBe(0);
});

it('logs no error when a deleted server does not answer the sign-out', async () => {
  const { adapters, server, serverId, services } = await launchWithTwoServers();
  server.faults.add({ type: 'stopped' });

  await services.serverSwitcher.deleteServer(serverId);
  await adapters.waitForIdle();

  expect(adapters.loggedErrors).toEqual([]);
});

describe('on a full disk', () => {
  it('switches servers', async () => {
    const { adapters, getActiveServer, otherServerId, services } = await launchWithTwoServers();
    failDatabaseWrites(adapters.sqlite);

    await services.serverSwitcher.activateServer(otherServerId);

    expect(getActiveServer().session.serverId).toBe(otherServerId);
  });

  it('deletes the active server, which frees the space', async () => {
    const { adapters, otherServerId, serverId, services } = await launchWithTwoServers();
    failDatabaseWrites(adapters.sqlite, () => adapters.storage.secrets.has(serverId));

    await services.serverSwitcher.deleteServer(serverId);

    expect(services.servers.store.getState().servers).toMatchObject([{ id: otherServerId }]);
  });

  it('lists the current status of a server', async () => {
    const { adapters, getActiveServer, server } = await launchWithTwoServers();
    const { session } = getActiveServer();
    failDatabaseWrites(adapters.sqlite);
    server.state.revokeTokens();

    await session.connection.checkConnection();
    await adapters.waitForIdle();

    expect(session.getServer().lastStatus).toBe('authFailed');
  });
});
