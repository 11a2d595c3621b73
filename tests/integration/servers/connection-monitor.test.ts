import { OFFLINE_RETRY_INTERVAL_MS } from '../../../app/src/features/connectivity/schedule-connection-checks';
import { API_TIMEOUT_MS } from '../../../app/src/media-server/api-request';
import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import type { FakeMediaServer } from '../../../dev/fake-media-server/start-fake-media-server';
import { registerCleanup } from '../../support/cleanup';
import { createNumberedLibrary } from '../../support/create-numbered-library';
import { createTestAdapters, type DeviceStorage, MOBILE_DATA, WIFI } from '../../support/create-test-adapters';
import { createTestSession } from '../../support/create-test-session';
import { HOUR_MS } from '../../support/durations';
import { startReverseProxy } from '../../support/reverse-proxy';
import { startTestServer, type TestAccount } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';

const isProbe = ({ path }: FakeRequest) => path === '/System/Info/Public';
const startServer = () => startTestServer({ library: createNumberedLibrary(1, 1) });

async function launchSession(account: TestAccount, storage?: DeviceStorage) {
  const adapters = createTestAdapters({ storage, isClockFrozen: true });
  const { api, connection } = await createTestSession(adapters, account, { shouldSync: false });
  await adapters.waitForIdle();
  const statuses = new Set([connection.store.getState().status]);
  connection.store.subscribe(({ status }) => statuses.add(status));
  registerCleanup(() => expect(adapters.loggedErrors).toEqual([]));
  return { adapters, api, connection, getState: connection.store.getState, getSeenStatuses: () => [...statuses] };
}

async function launchOfflineSession(server: FakeMediaServer) {
  const app = await launchSession(server);
  server.faults.add({ type: 'stopped' });
  await app.connection.checkConnection();
  server.faults.clear();
  server.requests.length = 0;
  return app;
}

it('stays online after one request times out', async () => {
  const server = await startServer();
  const { adapters, api, getSeenStatuses } = await launchSession(server);
  server.faults.add({ type: 'hang', count: 1 });

  const rejection = expect(api.fetchMusicLibraries()).rejects.toMatchObject({ kind: 'timeout' });
  await adapters.clock.advanceTime(API_TIMEOUT_MS);

  await rejection;
  expect(getSeenStatuses()).toEqual(['online']);
});

it.each([
  ['probe', isProbe],
  ['token check', (request: FakeRequest) => !isProbe(request)],
])('stays online after one lost %s', async (_description, matches) => {
  const server = await startServer();
  const { connection } = await launchSession(server);
  server.faults.add({ type: 'dropRequest', count: 1, matches });

  expect(await connection.checkConnection()).toBe('online');
});

it('stays signed in after a 401 for a forbidden library', async () => {
  const server = await startServer();
  const { adapters, api, getSeenStatuses } = await launchSession(server);
  const libraryId = server.state.addLibrary('Private').id;
  server.state.user.forbiddenLibraryIds.push(libraryId);

  await expect(api.fetchItemPage({ listing: 'tracks', libraryId, limit: 1 })).rejects.toMatchObject({ status: 401 });
  await adapters.waitForIdle();

  expect(getSeenStatuses()).toEqual(['online']);
});

it('sends no request after a 401 for a revoked token is confirmed', async () => {
  const server = await startServer();
  const { adapters, api, getState } = await launchSession(server);
  server.state.revokeTokens();
  await expect(api.fetchMusicLibraries()).rejects.toMatchObject({ status: 401 });
  await adapters.waitForIdle();
  server.requests.length = 0;

  await expect(api.fetchMusicLibraries()).rejects.toMatchObject({ reason: 'signedOut' });
  await adapters.clock.advanceTime(HOUR_MS);

  expect(getState().status).toBe('authFailed');
  expect(server.requests).toEqual([]);
});

it('asks for the password when the credential entry is missing', async () => {
  const server = await startServer();
  const { adapters } = await launchSession(server);
  await adapters.killProcess();
  adapters.storage.secrets.clear();

  const { getState } = await launchSession(server, adapters.storage);

  expect(getState().status).toBe('authFailed');
});

describe('while the server is offline', () => {
  it('notices its return in the foreground', async () => {
    const { adapters, getState } = await launchOfflineSession(await startServer());

    await adapters.clock.advanceTime(OFFLINE_RETRY_INTERVAL_MS);

    expect(getState().status).toBe('online');
  });

  it('does not poll in the background', async () => {
    const server = await startServer();
    const { adapters } = await launchOfflineSession(server);

    adapters.appStateMonitor.setState('background');
    await adapters.clock.advanceTime(HOUR_MS);

    expect(server.requests).toEqual([]);
  });

  it('checks at once on the return to the foreground', async () => {
    const { adapters, getState } = await launchOfflineSession(await startServer());
    adapters.appStateMonitor.setState('background');

    adapters.appStateMonitor.setState('foreground');
    await adapters.waitForIdle();

    expect(getState().status).toBe('online');
  });
});

describe('with a local and a remote address', () => {
  async function launchWithTwoAddresses() {
    const server = await startServer();
    const proxy = await startReverseProxy(server.url);
    const app = await launchSession({
      ...server,
      url: proxy.url,
      localUrl: server.url,
      customHeaders: proxy.customHeaders,
    });
    const isLocalRequest = ({ headers }: FakeRequest) => !(proxy.headerName in headers);
    return { ...app, server, proxy, isLocalRequest };
  }

  it('uses the local address from the sign-in on, without the custom headers', async () => {
    const { getState, server } = await launchWithTwoAddresses();

    expect(getState().address).toEqual({ baseUrl: server.url, customHeaders: {} });
  });

  it('switches to the remote address within 2 s when the local one hangs', async () => {
    const { adapters, getState, getSeenStatuses, isLocalRequest, proxy, server } = await launchWithTwoAddresses();
    server.faults.add({ type: 'hang', matches: isLocalRequest });

    adapters.networkMonitor.setState(MOBILE_DATA);
    await adapters.clock.advanceTime(2000);

    await waitUntil(() => getState().address !== null);
    expect(getState().address?.baseUrl).toBe(proxy.url);
    expect(getSeenStatuses()).toEqual(['online']);
  });

  it('switches to the local address without delay when the remote one hangs', async () => {
    const { adapters, connection, isLocalRequest, server } = await launchWithTwoAddresses();
    server.faults.add({ type: 'hang', matches: (request) => !isLocalRequest(request) });

    adapters.networkMonitor.setState(WIFI);

    expect(await connection.getEndpoint()).toMatchObject({ baseUrl: server.url });
  });
});
