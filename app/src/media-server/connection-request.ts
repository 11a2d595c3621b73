import {
  type Fetch,
  type HttpRequest,
  type HttpResponse,
  NetworkError,
  type NetworkErrorKind,
} from '../adapters/fetch';
import { isRedirectStatus } from './api-response';
import { ConnectionError, type ConnectionErrorReason } from './media-server-errors';

/** The address can belong to anything, including an endless audio stream. */
const MAX_BODY_BYTES = 1_000_000;

const NETWORK_ERROR_REASONS: Record<NetworkErrorKind, ConnectionErrorReason> = {
  unreachable: 'unreachable',
  timeout: 'unreachable',
  untrustedCertificate: 'untrustedCertificate',
  responseTooLarge: 'notMusicServer',
};

const ACCESS_DENIED_STATUSES = [401, 403, 407];
const LOGIN_PAGE_MARKUP = /type=["']?password|<title>[^<]{0,200}(?:log ?in|sign[ -]?in|authenti)/i;

/** Sends a request that precedes a session, and turns `NetworkError` into `ConnectionError`. */
export async function sendConnectionRequest(fetch: Fetch, request: HttpRequest): Promise<HttpResponse> {
  try {
    return await fetch({ ...request, maxBodyBytes: MAX_BODY_BYTES });
  } catch (error) {
    throw error instanceof NetworkError ? new ConnectionError(NETWORK_ERROR_REASONS[error.kind], error.message) : error;
  }
}

/** Explains a response that a running media server would not have given. */
export function getUnexpectedResponseReason({ status, body, getHeader }: HttpResponse): ConnectionErrorReason {
  // Jellyfin answers a blocked remote address with an empty 503, and explains itself when it is starting.
  if (status === 503 && (body !== '' || getHeader('Retry-After') !== null)) {
    return 'starting';
  }
  if (status >= 500) {
    return 'unreachable';
  }
  if (isRedirectStatus(status) || ACCESS_DENIED_STATUSES.includes(status) || LOGIN_PAGE_MARKUP.test(body)) {
    return 'proxyLogin';
  }
  return 'notMusicServer';
}
