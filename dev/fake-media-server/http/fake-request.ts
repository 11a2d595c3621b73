import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyRequest } from 'fastify';
import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import { RequestError } from './fake-response';

type StringRecord = Partial<Record<string, string>>;

export interface FakeRequest {
  method: string;
  /** Without the query and without Emby's optional `/emby` prefix. */
  path: string;
  params: StringRecord;
  query: StringRecord;
  headers: IncomingHttpHeaders;
  /** The parsed JSON body. */
  body: unknown;
  /** The decoded fields of the Authorization header, such as `Device`. */
  authorization: StringRecord;
  /** The token, from the Authorization header or from this server kind's query parameter. */
  accessToken: string | undefined;
}

export interface RouteTypes {
  Params: StringRecord;
  Querystring: StringRecord;
}

export function createFakeRequest(kind: ServerKind, source: FastifyRequest<RouteTypes>): FakeRequest {
  const { method, url, headers, body } = source;
  const query = { ...source.query };
  const authorization = parseAuthorization(headers.authorization ?? '');
  // Jellyfin 12 has dropped `api_key`, and Emby never had `ApiKey`.
  const accessToken = authorization.Token ?? getParameter({ query }, kind === 'jellyfin' ? 'ApiKey' : 'api_key');
  const path = url.split('?')[0] ?? '';
  return { method, path, params: { ...source.params }, query, headers, body, authorization, accessToken };
}

function parseAuthorization(header: string): StringRecord {
  const fields: StringRecord = {};
  if (header.startsWith('MediaBrowser ')) {
    for (const [, name = '', value = ''] of header.matchAll(/(\w+)="([^"]*)"/g)) {
      fields[name] = decodeURIComponent(value.replaceAll('+', ' '));
    }
  }
  return fields;
}

/** Both servers ignore the case of parameter names, and treat an empty value as missing. */
export function getParameter({ query }: Pick<FakeRequest, 'query'>, name: string): string | undefined {
  return Object.entries(query).find(([key]) => key.toLowerCase() === name.toLowerCase())?.[1] || undefined;
}

export function getRequiredParameter(request: FakeRequest, name: string): string {
  const value = getParameter(request, name);
  if (value === undefined) {
    throw new RequestError(400, `Parameter ${name} is required`);
  }
  return value;
}

export function getListParameter(request: FakeRequest, name: string): string[] {
  return getParameter(request, name)?.split(',') ?? [];
}

export function isParameterTrue(request: FakeRequest, name: string): boolean {
  return getParameter(request, name)?.toLowerCase() === 'true';
}

export function getIntegerParameter(request: FakeRequest, name: string): number | undefined {
  const value = getParameter(request, name);
  if (value !== undefined && !/^\d+$/.test(value)) {
    throw new RequestError(400, `Parameter ${name} is not an integer: ${value}`);
  }
  return value === undefined ? undefined : Number(value);
}

/** Returns the JSON body. Its fields are not validated. */
export function getJsonBody<Body extends object>({ body }: FakeRequest): Partial<Body> {
  if (typeof body !== 'object' || body === null) {
    throw new RequestError(415, 'The route requires a JSON body');
  }
  return body;
}
