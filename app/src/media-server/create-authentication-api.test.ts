import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { createClientIdentity } from '../../../tests/support/api-session';
import { registerCleanup } from '../../../tests/support/cleanup';
import { createNodeFetch } from '../../../tests/support/node-fetch';
import { startTestServer } from '../../../tests/support/test-server';
import { waitUntil } from '../../../tests/support/wait-until';
import { type Clock, systemClock } from '../adapters/clock';
import { createAuthenticationApi } from './create-authentication-api';

const zeroDelayClock: Clock = { ...systemClock, setTimer: (callback) => systemClock.setTimer(callback, 0) };
const api = createAuthenticationApi({ fetch: createNodeFetch(systemClock), clock: zeroDelayClock });
const client = createClientIdentity('Núria’s "phone", 携帯 + 1');

async function startProbedServer() {
  const server = await startTestServer({ library: { albums: [] } });
  const probedServer = await api.probeServer({ baseUrl: server.url, customHeaders: {} });
  const signIn = (userName = server.userName, password = server.password) =>
    api.signIn(probedServer, client, userName, password);
  return { server, probedServer, signIn };
}

async function startQuickConnect() {
  const { server, probedServer } = await startProbedServer();
  const request = await api.startQuickConnect(probedServer, client);
  const controller = new AbortController();
  return {
    server,
    request,
    controller,
    result: api.waitForQuickConnect(probedServer, client, request, controller.signal),
  };
}

async function startSelfSignedServer(): Promise<string> {
  const opensslArguments = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -keyout -'.split(' ');
  const pem = execFileSync('openssl', opensslArguments, { stdio: 'pipe' });
  const server = createServer({ key: pem, cert: pem });
  registerCleanup(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

it('reports a self-signed certificate as untrusted', async () => {
  const baseUrl = await startSelfSignedServer();

  await expect(api.probeServer({ baseUrl, customHeaders: {} })).rejects.toMatchObject({
    reason: 'untrustedCertificate',
  });
});

it('signs in with an empty password', async () => {
  const { server, signIn } = await startProbedServer();

  expect(await signIn(server.state.secondUser.name, '')).toMatchObject({ userId: server.state.secondUser.id });
});

it('transmits non-ASCII user and device names intact', async () => {
  const { server, signIn } = await startProbedServer();
  const user = server.state.addUser('Íñigo 李', ' contraseña ');

  await signIn(user.name, user.password);

  expect(server.state.getSessions()).toMatchObject([{ userId: user.id, deviceName: client.deviceName }]);
});

it("returns the user's policy", async () => {
  const { server, signIn } = await startProbedServer();
  server.state.user.canDownload = false;

  expect((await signIn()).policy).toEqual({ isAdministrator: false, canDownload: false, canTranscode: true });
});

it.each([
  [{ password: 'changed' }, 'wrongCredentials'],
  [{ isDisabled: true }, 'accountNotAllowed'],
])('explains a sign-in to an account with %j as %s', async (changes, reason) => {
  const { server, signIn } = await startProbedServer();
  Object.assign(server.state.user, changes);

  await expect(signIn()).rejects.toMatchObject({ reason });
});

it('explains a sign-in during startup', async () => {
  const { server, signIn } = await startProbedServer();
  server.state.isStarting = true;

  await expect(signIn()).rejects.toMatchObject({ reason: 'starting' });
});

it("does not take a proxy's 401 page for wrong credentials", async () => {
  const { server, signIn } = await startProbedServer();
  server.faults.add({ type: 'status', status: 401, body: '<html>Authorization Required</html>' });

  await expect(signIn()).rejects.toMatchObject({ reason: 'proxyLogin' });
});

describe('Quick Connect', () => {
  it('is unavailable when the server has disabled it', async () => {
    const { server, probedServer } = await startProbedServer();
    server.state.isQuickConnectEnabled = false;

    await expect(api.startQuickConnect(probedServer, client)).rejects.toMatchObject({
      reason: 'quickConnectUnavailable',
    });
  });

  it('polls through lost connections until the code is approved', async () => {
    const { server, request, result } = await startQuickConnect();
    server.faults.add({ type: 'dropRequest', count: 2 });
    await waitUntil(() => server.requests.filter(({ path }) => path === '/QuickConnect/Connect').length > 3);

    server.state.approveQuickConnect(request.code);

    expect(await result).toMatchObject({ userId: server.state.user.id });
  });

  it('expires when the server has discarded the request', async () => {
    const { server, result } = await startQuickConnect();

    server.state.quickConnectRequests.length = 0;

    await expect(result).rejects.toMatchObject({ reason: 'quickConnectExpired' });
  });

  it('stops polling when aborted', async () => {
    const { controller, result } = await startQuickConnect();

    controller.abort();

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});
