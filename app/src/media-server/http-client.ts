import { type Fetch, type HttpRequest, type HttpResponse, NetworkError } from '../adapters/fetch';
import { AbortError } from '../utilities/abort-error';
import { API_TIMEOUT_MS, type ApiRequest, buildHttpRequest, describeRequest } from './api-request';
import { isRedirectStatus, isSuccessStatus, parseJson } from './api-response';
import { HttpError, InvalidResponseError } from './media-server-errors';
import type { ServerEndpoint } from './server-endpoint';

/** The statuses of a revoked token, and of a reverse proxy that has lost its server. */
const CONNECTION_FAILURE_STATUSES = [401, 403, 502, 503, 504];

export interface JsonResponse extends Pick<HttpResponse, 'getHeader'> {
  /** `undefined` when a write is answered without content. */
  body: unknown;
}

export interface HttpClient {
  sendRequest: (request: ApiRequest) => Promise<JsonResponse>;
}

interface HttpClientOptions {
  fetch: Fetch;
  endpoint: ServerEndpoint;
  /** Any one of these aborts a request. */
  signals: AbortSignal[];
  timeoutMs?: number;
  isTimeoutReported?: boolean;
  reportFailure: (error: unknown) => void;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { fetch, endpoint, signals, timeoutMs = API_TIMEOUT_MS, isTimeoutReported = true, reportFailure } = options;

  function isConnectionFailure(error: unknown): boolean {
    if (error instanceof NetworkError) {
      return error.kind !== 'timeout' || isTimeoutReported;
    }
    if (error instanceof HttpError) {
      return isRedirectStatus(error.status) || CONNECTION_FAILURE_STATUSES.includes(error.status);
    }
    return error instanceof InvalidResponseError;
  }

  return {
    async sendRequest(request) {
      try {
        const response = await fetchWithSignals(fetch, { ...buildHttpRequest(endpoint, request), timeoutMs }, signals);
        return parseResponse(request, response);
      } catch (error) {
        if (isConnectionFailure(error)) {
          reportFailure(error);
        }
        throw error;
      }
    },
  };
}

/** React Native's `AbortSignal.any` would leave one listener per request on the session's signal. */
async function fetchWithSignals(fetch: Fetch, request: HttpRequest, signals: AbortSignal[]): Promise<HttpResponse> {
  if (signals.some((signal) => signal.aborted)) {
    throw new AbortError();
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signals.forEach((signal) => signal.addEventListener('abort', abortRequest));
  try {
    return await fetch({ ...request, signal: controller.signal });
  } finally {
    signals.forEach((signal) => signal.removeEventListener('abort', abortRequest));
  }
}

function parseResponse(request: ApiRequest, { status, body: text, getHeader }: HttpResponse): JsonResponse {
  if (!isSuccessStatus(status)) {
    throw new HttpError(status, `${describeRequest(request)} answered status ${status}`);
  }
  const body = parseJson(text);
  const isEmptyWriteResponse = text === '' && (request.method ?? 'GET') !== 'GET';
  if (body === undefined && !isEmptyWriteResponse) {
    throw new InvalidResponseError(`${describeRequest(request)} answered with a body that is not JSON`);
  }
  return { body, getHeader };
}
