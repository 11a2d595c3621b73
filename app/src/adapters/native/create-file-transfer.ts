import type { ReactNativeBlobUtilConfig } from 'react-native-blob-util';
import { AbortError } from '../../utilities/abort-error';
import type { Clock } from '../clock';
import { NetworkError, type StandardFetch } from '../fetch';
import type { FileStore, FileTransferRequest, FileTransferResult } from '../file-store';
import { isCertificateError } from './is-certificate-error';
import { startIdleTimer } from './start-idle-timer';

const IDLE_TIMEOUT_MS = 60_000;

/** The part of react-native-blob-util's `StatefulPromise` that a transfer uses. */
export interface TransferTask extends Promise<{ info: () => { status: number; headers?: Record<string, string> } }> {
  progress: (listener: (receivedBytes: number, totalBytes: number) => void) => unknown;
  cancel: () => unknown;
}

interface FileTransferOptions {
  blobUtil: {
    config: (config: ReactNativeBlobUtilConfig) => {
      fetch: (method: 'GET', url: string, headers: Record<string, string>) => TransferTask;
    };
  };
  standardFetch: StandardFetch;
  clock: Clock;
  /** On iOS a transfer outlives the app's suspension only in a background URLSession. */
  shouldUseBackgroundSession: () => boolean;
}

/** Returns a function that downloads a URL to an absolute `path`. */
export function createFileTransfer({
  blobUtil,
  standardFetch,
  clock,
  shouldUseBackgroundSession,
}: FileTransferOptions): FileStore['downloadFile'] {
  async function runTask(
    request: FileTransferRequest,
    config?: ReactNativeBlobUtilConfig,
  ): Promise<FileTransferResult> {
    const { url, headers, path, shouldAppend, onProgress, signal } = request;
    if (signal.aborted) {
      throw new AbortError();
    }
    const task = blobUtil
      .config({ path, overwrite: !shouldAppend, followRedirect: false, ...config })
      .fetch('GET', url, headers);
    task.progress((receivedBytes, totalBytes) => onProgress(receivedBytes, totalBytes < 0 ? null : totalBytes));
    signal.addEventListener('abort', () => task.cancel());
    const response = (await task).info();
    const responseHeaders = new Map(
      Object.entries(response.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
    );
    return { status: response.status, getHeader: (name) => responseHeaders.get(name.toLowerCase()) ?? null };
  }

  /** Sends GET and drops the body, because a server can answer HEAD differently or refuse it. */
  async function fetchResponseHead({ url, headers, signal }: FileTransferRequest): Promise<FileTransferResult> {
    const controller = new AbortController();
    signal.addEventListener('abort', () => controller.abort());
    const { status, headers: responseHeaders } = await standardFetch(url, {
      method: 'GET',
      headers,
      signal: controller.signal,
      redirect: 'manual',
      credentials: 'omit',
    });
    controller.abort();
    return { status, getHeader: (name) => responseHeaders.get(name) };
  }

  /** A background URLSession follows every redirect, and the library returns none of its response headers. */
  async function runBackgroundTask(request: FileTransferRequest): Promise<FileTransferResult> {
    const head = await fetchResponseHead(request);
    if (head.status >= 300) {
      return runTask(request);
    }
    const result = await runTask(request, { IOSBackgroundTask: true, wifiOnly: request.isWifiOnly });
    return result.status === head.status ? head : result;
  }

  return async (request) => {
    if (request.signal.aborted) {
      throw new AbortError();
    }
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    // The library sets no read timeout on Android, and a background URLSession retries for days.
    const idleTimer = startIdleTimer(clock, IDLE_TIMEOUT_MS, abortTransfer);
    request.signal.addEventListener('abort', abortTransfer);
    const timedRequest: FileTransferRequest = {
      ...request,
      signal: controller.signal,
      onProgress(receivedBytes, totalBytes) {
        idleTimer.reset();
        request.onProgress(receivedBytes, totalBytes);
      },
    };
    try {
      return await (shouldUseBackgroundSession() ? runBackgroundTask(timedRequest) : runTask(timedRequest));
    } catch (error) {
      if (request.signal.aborted) {
        throw new AbortError();
      }
      if (controller.signal.aborted) {
        throw new NetworkError('timeout', `The transfer to ${request.path} was idle for ${IDLE_TIMEOUT_MS} ms`);
      }
      // The library's message can hold the URL, and so a token.
      const kind = isCertificateError(error) ? 'untrustedCertificate' : 'unreachable';
      throw new NetworkError(kind, `The transfer to ${request.path} failed: ${kind}`);
    } finally {
      idleTimer.cancel();
      request.signal.removeEventListener('abort', abortTransfer);
    }
  };
}
