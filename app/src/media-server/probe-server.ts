import * as v from 'valibot';
import type { Fetch, HttpResponse } from '../adapters/fetch';
import { API_TIMEOUT_MS } from './api-request';
import { isRedirectStatus, isSuccessStatus, parseJson } from './api-response';
import type { ProbedServer } from './authentication-api';
import { getUnexpectedResponseReason, sendConnectionRequest } from './connection-request';
import { readText } from './json-values';
import { ConnectionError } from './media-server-errors';
import { getBaseUrl, isServerPageUrl } from './server-address';
import type { ServerAddress, ServerKind } from './server-endpoint';
import { isVersionAtLeast } from './server-version';

const PROBE_PATH = '/System/Info/Public';
const MAX_REDIRECT_COUNT = 5;
const MINIMUM_VERSIONS: Record<ServerKind, string> = { jellyfin: '10.9', emby: '4.8' };
const EMBY_VERSION = /^\d+(?:\.\d+){3}$/;
const LOGIN_PATH = /log[_-]?in|sign[_-]?in|auth|sso/i;

const SystemInfoSchema = v.object({
  Id: v.pipe(v.string(), v.nonEmpty()),
  Version: v.string(),
  ServerName: v.nullish(v.string()),
  ProductName: v.nullish(v.string()),
});

/** From 10.11, Jellyfin's setup server answers the probe during startup, with camelCase keys. */
const StartupInfoSchema = v.object({ startupWizardCompleted: v.boolean() });

export async function probeServer(
  fetch: Fetch,
  initialAddress: ServerAddress,
  { timeoutMs = API_TIMEOUT_MS, signal }: { timeoutMs?: number; signal?: AbortSignal } = {},
): Promise<ProbedServer> {
  let address = initialAddress;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const url = address.baseUrl + PROBE_PATH;
    const headers = { ...address.customHeaders, Accept: 'application/json' };
    const response = await sendConnectionRequest(fetch, { method: 'GET', url, headers, timeoutMs, signal });
    if (!isRedirectStatus(response.status)) {
      return parseProbeResponse(address, response);
    }
    address = getRedirectedAddress(address, response.getHeader('Location'));
  }
  throw new ConnectionError('notMusicServer', `The probe exceeded ${MAX_REDIRECT_COUNT} redirects`);
}

function getRedirectedAddress(address: ServerAddress, location: string | null): ServerAddress {
  const sourceUrl = new URL(address.baseUrl + PROBE_PATH);
  if (location === null || !URL.canParse(location, sourceUrl.href)) {
    throw new ConnectionError('notMusicServer', `${address.baseUrl} redirected without a valid Location header`);
  }
  const targetUrl = new URL(location, sourceUrl.href);
  const isSameHostname = targetUrl.hostname === sourceUrl.hostname;
  if (!isServerPageUrl(targetUrl)) {
    const reason = !isSameHostname || LOGIN_PATH.test(targetUrl.pathname) ? 'proxyLogin' : 'notMusicServer';
    throw new ConnectionError(reason, `${address.baseUrl} redirected to an unrelated page on ${targetUrl.host}`);
  }
  const isUpgrade = sourceUrl.protocol === 'http:' && targetUrl.protocol === 'https:';
  if (targetUrl.protocol !== sourceUrl.protocol && !isUpgrade) {
    throw new ConnectionError('unreachable', `${address.baseUrl} redirected to insecure scheme ${targetUrl.protocol}`);
  }
  const shouldKeepHeaders = targetUrl.origin === sourceUrl.origin || (isSameHostname && isUpgrade);
  return { baseUrl: getBaseUrl(targetUrl), customHeaders: shouldKeepHeaders ? address.customHeaders : {} };
}

function parseProbeResponse({ baseUrl, customHeaders }: ServerAddress, response: HttpResponse): ProbedServer {
  const body = isSuccessStatus(response.status) ? parseJson(response.body) : undefined;
  if (!v.is(SystemInfoSchema, body)) {
    const reason = v.is(StartupInfoSchema, body) ? 'starting' : getUnexpectedResponseReason(response);
    throw new ConnectionError(reason, `${baseUrl} answered status ${response.status} without system information`);
  }
  const kind = detectServerKind(body);
  if (kind === null) {
    throw new ConnectionError('notMusicServer', `${baseUrl} is neither Jellyfin nor Emby`);
  }
  if (!isVersionAtLeast(body.Version, MINIMUM_VERSIONS[kind])) {
    throw new ConnectionError('unsupportedVersion', `${kind} ${body.Version} is older than ${MINIMUM_VERSIONS[kind]}`);
  }
  const name = readText(body.ServerName) ?? new URL(baseUrl).hostname;
  return { baseUrl, customHeaders, kind, systemId: body.Id, name, version: body.Version };
}

function detectServerKind({ ProductName, Version }: v.InferInput<typeof SystemInfoSchema>): ServerKind | null {
  if (ProductName) {
    return ProductName.startsWith('Jellyfin') ? 'jellyfin' : null;
  }
  return EMBY_VERSION.test(Version) ? 'emby' : null;
}
