import type { HttpRequest, HttpResource } from '../adapters/fetch';
import type { ClientIdentity, ServerAddress } from './server-endpoint';

export const API_TIMEOUT_MS = 10_000;

/** Jellyfin answers 414 to about 250 ids in one URL. */
export const MAX_IDS_PER_REQUEST = 100;

/** Emby does not URL-decode this field, so it has no character that needs escaping. */
const CLIENT_NAME = 'SelfHostedMusic';

/** A parameter whose value is `undefined` is omitted. */
export type QueryParameters = Record<string, string | number | boolean | undefined>;

export interface ApiRoute {
  /** Starts with a slash. Build it with `encodePath` when it has variable segments. */
  path: string;
  query?: QueryParameters;
}

export interface ApiRequest extends ApiRoute {
  /** Defaults to GET. */
  method?: HttpRequest['method'];
  /** Sent as JSON. */
  body?: object;
}

export interface RequestSender extends ServerAddress {
  client: ClientIdentity;
  accessToken?: string;
}

/** A template tag that keeps each interpolated value inside its own path segment. */
export function encodePath(literals: TemplateStringsArray, ...values: (string | number)[]): string {
  const segments = values.map((value) => encodePathSegment(String(value)));
  return literals.map((literal, index) => literal + (segments[index] ?? '')).join('');
}

function encodePathSegment(segment: string): string {
  // URL parsers resolve dot segments even when they are percent-encoded.
  if (segment === '' || segment === '.' || segment === '..') {
    throw new RangeError(`Path segment "${segment}" would address another route`);
  }
  return encodeURIComponent(segment);
}

export function buildUrl(baseUrl: string, { path, query = {} }: ApiRoute): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      parameters.append(name, String(value));
    }
  }
  const queryString = parameters.toString();
  return queryString === '' ? baseUrl + path : `${baseUrl}${path}?${queryString}`;
}

export function buildResource(sender: RequestSender, route: ApiRoute): HttpResource {
  const customHeaders = Object.entries(sender.customHeaders).filter(([name]) => name.toLowerCase() !== 'authorization');
  return {
    url: buildUrl(sender.baseUrl, route),
    headers: { ...Object.fromEntries(customHeaders), Authorization: formatAuthorization(sender) },
  };
}

export function buildHttpRequest(sender: RequestSender, request: ApiRequest): HttpRequest {
  const { url, headers } = buildResource(sender, request);
  return {
    url,
    method: request.method ?? 'GET',
    headers: { ...headers, Accept: 'application/json', ...(request.body && { 'Content-Type': 'application/json' }) },
    body: request.body && JSON.stringify(request.body),
    timeoutMs: API_TIMEOUT_MS,
  };
}

/** Names a request in an error message, without its query and headers. */
export function describeRequest({ method = 'GET', path }: ApiRequest): string {
  return `${method} ${path}`;
}

function formatAuthorization({ client, accessToken }: RequestSender): string {
  const fields = {
    Client: CLIENT_NAME,
    // Both servers answer 400 to a sign-in with an empty field.
    Device: client.deviceName.trim() || CLIENT_NAME,
    DeviceId: client.deviceId,
    Version: client.appVersion,
    ...(accessToken !== undefined && { Token: accessToken }),
  };
  const pairs = Object.entries(fields).map(([name, value]) => `${name}="${encodeURIComponent(value)}"`);
  return `MediaBrowser ${pairs.join(', ')}`;
}
