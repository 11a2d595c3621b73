import { AbortError } from '../utilities/abort-error';
import type { Clock } from './clock';

/** An address and the headers that a request for it must carry. It can hold a token, so it is never stored. */
export interface HttpResource {
  url: string;
  headers: Record<string, string>;
}

export interface HttpRequest extends HttpResource {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  body?: string;
  /** Limits the whole exchange, including the response body. */
  timeoutMs: number;
  maxBodyBytes?: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  getHeader: (name: string) => string | null;
  body: string;
}

/**
 * Sends one request and reads the whole response. Redirects are returned, not followed, so that headers reach
 * only the host that the caller named. Rejects with `NetworkError` or `AbortError`.
 */
export type Fetch = (request: HttpRequest) => Promise<HttpResponse>;

export type NetworkErrorKind = 'unreachable' | 'timeout' | 'untrustedCertificate' | 'responseTooLarge';

export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly kind: NetworkErrorKind;

  constructor(kind: NetworkErrorKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export function isNetworkError(error: unknown, kind: NetworkErrorKind): boolean {
  return error instanceof NetworkError && error.kind === kind;
}

/** The part of the WHATWG `fetch` that Expo, Node and browsers share. */
export type StandardFetch = (
  url: string,
  init: Pick<HttpRequest, 'method' | 'headers' | 'body' | 'signal'> & { redirect: 'manual'; credentials: 'omit' },
) => Promise<StandardResponse>;

type StandardResponse = Pick<Response, 'status' | 'headers' | 'body' | 'text'>;

interface FetchOptions {
  standardFetch: StandardFetch;
  isCertificateError: (error: unknown) => boolean;
  clock: Clock;
}

export function createFetch({ standardFetch, isCertificateError, clock }: FetchOptions): Fetch {
  return async ({ url, method, headers, body, timeoutMs, maxBodyBytes, signal }) => {
    if (signal?.aborted) {
      throw new AbortError();
    }
    // The query can hold a token, so error messages name the URL without it.
    const description = `${method} ${url.split('?')[0]}`;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const cancelTimeout = clock.setTimer(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      const init = { method, headers, body, signal: controller.signal };
      const response = await standardFetch(url, { ...init, redirect: 'manual', credentials: 'omit' });
      return {
        status: response.status,
        getHeader: (name) => response.headers.get(name),
        body: maxBodyBytes === undefined ? await response.text() : await readBoundedText(response, maxBodyBytes),
      };
    } catch (error) {
      if (error instanceof NetworkError) {
        throw error;
      }
      if (signal?.aborted) {
        throw new AbortError();
      }
      if (controller.signal.aborted) {
        throw new NetworkError('timeout', `${description} exceeded timeoutMs ${timeoutMs}`);
      }
      throw isCertificateError(error)
        ? new NetworkError('untrustedCertificate', `${description} failed TLS certificate validation`)
        : new NetworkError('unreachable', `${description} failed to connect or lost its connection`);
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}

async function readBoundedText(response: StandardResponse, maxBodyBytes: number): Promise<string> {
  if (!response.body) {
    return '';
  }
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let sizeBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    sizeBytes += chunk.value.byteLength;
    if (sizeBytes > maxBodyBytes) {
      await reader.cancel();
      throw new NetworkError('responseTooLarge', `The response body exceeds maxBodyBytes ${maxBodyBytes}`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}
