import { systemClock } from '../../adapters/clock';
import { type HttpRequest, type HttpResponse, NetworkError } from '../../adapters/fetch';
import { createAuthenticationApi } from '../../media-server/create-authentication-api';
import { findServer, resolveAdditionalAddress } from './find-server';

const SYSTEM_ID = 'system-id';
const SERVER_INFO: HttpResponse = {
  status: 200,
  getHeader: () => null,
  body: JSON.stringify({ Id: SYSTEM_ID, Version: '12.4.0', ProductName: 'Jellyfin Server' }),
};

/** Returns a search on a network where only the origins in `responses` answer. */
function createSearch(addressText: string, responses: Record<string, HttpResponse | Promise<HttpResponse>>) {
  const requests: HttpRequest[] = [];

  async function fetch(request: HttpRequest): Promise<HttpResponse> {
    requests.push(request);
    const response = await responses[new URL(request.url).origin];
    if (!response) {
      throw new NetworkError('unreachable', `Nothing answers at ${request.url}`);
    }
    return response;
  }

  return {
    addressText,
    requests,
    customHeaders: {},
    authenticationApi: createAuthenticationApi({ fetch, clock: systemClock }),
    confirmPlainHttp: () => Promise.resolve(false),
  };
}

it('prefers HTTPS although HTTP answers first', async () => {
  const lateResponse = new Promise<HttpResponse>((resolve) => setImmediate(() => resolve(SERVER_INFO)));
  const search = createSearch('nas', { 'https://nas:8920': lateResponse, 'http://nas:8096': SERVER_INFO });

  expect(await findServer(search)).toMatchObject({ baseUrl: 'https://nas:8920' });
});

it('uses a guessed HTTP address that the user confirms', async () => {
  const search = createSearch('nas', { 'http://nas:8096': SERVER_INFO });

  const probedServer = await findServer({ ...search, confirmPlainHttp: () => Promise.resolve(true) });

  expect(probedServer.baseUrl).toBe('http://nas:8096');
});

it('aborts when the user declines a guessed HTTP address', async () => {
  const search = createSearch('nas', { 'http://nas:8096': SERVER_INFO });

  await expect(findServer(search)).rejects.toMatchObject({ name: 'AbortError' });
});

it('uses a typed HTTP address without confirmation', async () => {
  const search = createSearch('http://nas:8096', { 'http://nas:8096': SERVER_INFO });

  expect(await findServer(search)).toMatchObject({ baseUrl: 'http://nas:8096' });
});

it('sends custom headers to no guessed HTTP address', async () => {
  const search = createSearch('nas', { 'https://nas': SERVER_INFO });

  await findServer({ ...search, customHeaders: { 'Client-Id': 'secret' } });

  expect(search.requests.map(({ url }) => new URL(url).origin)).toEqual(['https://nas', 'https://nas:8920']);
});

it('reports a starting server instead of the unreachable candidates', async () => {
  const search = createSearch('nas', { 'http://nas:8096': { ...SERVER_INFO, status: 503, body: 'Loading' } });

  await expect(findServer(search)).rejects.toMatchObject({ reason: 'starting' });
});

describe('an additional address', () => {
  it('is refused when another server answers there', async () => {
    const search = createSearch('https://nas', { 'https://nas': SERVER_INFO });

    await expect(resolveAdditionalAddress(search, 'other-id')).rejects.toMatchObject({ reason: 'differentServer' });
  });

  it('is accepted while unreachable when it has a scheme', async () => {
    const address = await resolveAdditionalAddress(createSearch('http://nas:8096/', {}), SYSTEM_ID);

    expect(address.baseUrl).toBe('http://nas:8096');
  });

  it('is refused while unreachable when it has no scheme', async () => {
    const pendingAddress = resolveAdditionalAddress(createSearch('nas', {}), SYSTEM_ID);

    await expect(pendingAddress).rejects.toMatchObject({ reason: 'unreachable' });
  });
});
