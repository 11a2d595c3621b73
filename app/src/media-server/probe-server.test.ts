import { type Fetch, type HttpRequest, NetworkError } from '../adapters/fetch';
import { probeServer } from './probe-server';

interface ScriptedResponse {
  status?: number;
  body?: string;
  headers?: Record<string, string>;
}

const CUSTOM_HEADERS = { 'X-Proxy-Key': 'secret' };

function createInfo(changes: object = {}): ScriptedResponse {
  const info = { Id: 'id', ServerName: 'Home', ProductName: 'Jellyfin Server', Version: '12.4.0' };
  return { body: JSON.stringify({ ...info, ...changes }) };
}

function createRedirect(location: string): ScriptedResponse {
  return { status: 302, headers: { Location: location } };
}

/** Probes `baseUrl` over a transport that gives `responses` in turn and then fails to connect. */
function startProbe(baseUrl: string, responses: ScriptedResponse[]) {
  const requests: HttpRequest[] = [];
  const fetch: Fetch = (request) => {
    const response = responses[requests.length];
    requests.push(request);
    return response
      ? Promise.resolve({ status: 200, body: '', ...response, getHeader: (name) => response.headers?.[name] ?? null })
      : Promise.reject(new NetworkError('unreachable', 'No scripted response is left'));
  };
  return { requests, result: probeServer(fetch, { baseUrl, customHeaders: CUSTOM_HEADERS }) };
}

it.each([
  ['jellyfin', { Version: '10.9.0' }],
  ['jellyfin', { Version: '10.11.11' }],
  ['emby', { Version: '4.8.11.0', ProductName: undefined }],
  ['emby', { Version: '4.10.2.0', ProductName: undefined }],
])('detects %s from %j', async (kind, changes) => {
  const { result } = startProbe('https://nas', [createInfo(changes)]);

  expect(await result).toMatchObject({ kind, systemId: 'id', name: 'Home', version: changes.Version });
});

it.each<[string, string, ScriptedResponse[]]>([
  ['no answer', 'unreachable', []],
  ["a proxy's 502", 'unreachable', [{ status: 502, body: '<html>Bad Gateway</html>' }]],
  ['the empty 503 of a blocked address', 'unreachable', [{ status: 503 }]],
  ['a 503 page', 'starting', [{ status: 503, body: 'Loading' }]],
  ['the setup server', 'starting', [{ body: '{"version":"12.4.0","startupWizardCompleted":false}' }]],
  ['Jellyfin 10.8', 'unsupportedVersion', [createInfo({ Version: '10.8.13' })]],
  ['Emby 4.7', 'unsupportedVersion', [createInfo({ Version: '4.7.14.0', ProductName: undefined })]],
  ['another product', 'notMusicServer', [createInfo({ ProductName: 'Other' })]],
  ['a web page', 'notMusicServer', [{ body: '<html><title>Welcome</title></html>' }]],
  ['a 404', 'notMusicServer', [{ status: 404 }]],
  ['a redirect loop', 'notMusicServer', Array.from({ length: 20 }, () => createRedirect('/web/'))],
  ['a login form', 'proxyLogin', [{ body: '<form><input type="password"></form>' }]],
  ['a 403', 'proxyLogin', [{ status: 403 }]],
  ['a redirect to a login host', 'proxyLogin', [createRedirect('https://sso.example/?rd=/System/Info/Public')]],
  ['a redirect to a login path', 'proxyLogin', [createRedirect('/oauth2/start')]],
])('explains %s as %s', async (_description, reason, responses) => {
  await expect(startProbe('https://nas', responses).result).rejects.toMatchObject({ reason });
});

it.each([
  ['../../jellyfin/web/', 'http://nas:8096/jellyfin'],
  ['https://nas:8920/System/Info/Public', 'https://nas:8920'],
])('follows a redirect to %s with the custom headers', async (location, baseUrl) => {
  const { result } = startProbe('http://nas:8096', [createRedirect(location), createInfo()]);

  expect(await result).toMatchObject({ baseUrl, customHeaders: CUSTOM_HEADERS });
});

it.each(['https://other', 'https://nas:8443'])('drops the custom headers on a redirect to %s', async (origin) => {
  const { result, requests } = startProbe('https://nas', [createRedirect(`${origin}/web/`), createInfo()]);

  expect((await result).customHeaders).toEqual({});
  expect(requests[1]?.headers).not.toHaveProperty('X-Proxy-Key');
});

it('does not follow a redirect from HTTPS to HTTP', async () => {
  const { result, requests } = startProbe('https://nas', [createRedirect('http://nas/web/'), createInfo()]);

  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
  expect(requests).toHaveLength(1);
});
