import { systemClock } from '../../app/src/adapters/clock';
import { buildHttpRequest } from '../../app/src/media-server/api-request';
import type { ClientIdentity, ServerEndpoint } from '../../app/src/media-server/server-endpoint';
import { authenticationApi, createClientIdentity } from '../support/api-session';
import { registerCleanup } from '../support/cleanup';
import { createNodeFetch } from '../support/node-fetch';
import { CONTRACT_TARGETS, setUpContractServer } from './contract-server';

const { fetchUserPolicy, signIn, signOut, startQuickConnect, waitForQuickConnect } = authenticationApi;
const fetch = createNodeFetch(systemClock);

describe.each(CONTRACT_TARGETS)('authentication on $name', (target) => {
  const server = setUpContractServer(target);

  async function signInDevice(client: ClientIdentity, userName = server.account.userName): Promise<ServerEndpoint> {
    const result = await signIn(server.probedServer, client, userName, server.account.password);
    const endpoint = { ...server.probedServer, ...result, client };
    registerCleanup(() => signOut(endpoint));
    return endpoint;
  }

  it('returns the same policy at sign-in and on confirming the token', async () => {
    const endpoint = await signInDevice(createClientIdentity());

    expect(endpoint).toMatchObject({ policy: await fetchUserPolicy(endpoint) });
  });

  it('accepts a user name in upper case with a trailing space', async () => {
    const endpoint = await signInDevice(createClientIdentity(), `${server.account.userName.toUpperCase()} `);

    expect(endpoint.userId).toBe(server.endpoint.userId);
  });

  it.each(['Núria’s "phone", 携帯 + 📱', ''])('accepts the device name %p', async (deviceName) => {
    const endpoint = await signInDevice(createClientIdentity(deviceName));

    expect(endpoint.userId).toBe(server.endpoint.userId);
  });

  // An unknown user, because a wrong password counts toward locking a real account.
  it('refuses wrong credentials', async () => {
    const result = signIn(server.probedServer, createClientIdentity(), 'no such user', 'wrong');

    await expect(result).rejects.toMatchObject({ reason: 'wrongCredentials' });
  });

  it('refuses an empty user name', async () => {
    const result = signIn(server.probedServer, createClientIdentity(), ' ', '');

    await expect(result).rejects.toMatchObject({ reason: 'wrongCredentials' });
  });

  it('revokes the token at sign-out', async () => {
    const endpoint = await signInDevice(createClientIdentity());

    await signOut(endpoint);

    await expect(fetchUserPolicy(endpoint)).rejects.toMatchObject({ reason: 'signedOut' });
  });

  it('signs in through Quick Connect exactly where the server has it enabled', async () => {
    const { body: enabledText } = await fetch(buildHttpRequest(server.endpoint, { path: '/QuickConnect/Enabled' }));
    const client = createClientIdentity();

    const pendingRequest = startQuickConnect(server.probedServer, client);

    if (enabledText !== 'true') {
      await expect(pendingRequest).rejects.toMatchObject({ reason: 'quickConnectUnavailable' });
      return;
    }
    const request = await pendingRequest;
    const query = { code: request.code };
    await fetch(buildHttpRequest(server.endpoint, { method: 'POST', path: '/QuickConnect/Authorize', query }));
    const result = await waitForQuickConnect(server.probedServer, client, request, server.abortController.signal);
    registerCleanup(() => signOut({ ...server.probedServer, ...result, client }));
    expect(result.userId).toBe(server.endpoint.userId);
  });
});
