import type { ReactNativeBlobUtilConfig } from 'react-native-blob-util';
import { createTestClock } from '../../../../tests/support/test-clock';
import { AbortError } from '../../utilities/abort-error';
import { createFileTransfer, type TransferTask } from './create-file-transfer';

const TRACK_URL = 'http://127.0.0.1/track?ApiKey=secret';

/** With a `headResponse`, the transfer runs as on iOS. */
function startTransfer(headResponse?: Response) {
  const clock = createTestClock({ isFrozen: true });
  const { promise, resolve, reject } = Promise.withResolvers<Awaited<TransferTask>>();
  const progress = jest.fn<void, Parameters<TransferTask['progress']>>();
  const cancel = jest.fn(() => reject(new Error('canceled')));
  const config = jest.fn((_config: ReactNativeBlobUtilConfig) => ({
    fetch: () => Object.assign(promise, { progress, cancel }),
  }));
  const transferFile = createFileTransfer({
    blobUtil: { config },
    standardFetch: () => Promise.resolve(headResponse ?? Response.error()),
    clock,
    shouldUseBackgroundSession: () => headResponse !== undefined,
  });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const request = { url: TRACK_URL, headers: {}, path: '/track', shouldAppend: true, isWifiOnly: true, onProgress };
  return {
    cancel,
    clock,
    config,
    controller,
    onProgress,
    result: transferFile({ ...request, signal: controller.signal }),
    failTask: reject,
    finishTask: (status: number, headers?: Record<string, string>) => resolve({ info: () => ({ status, headers }) }),
    reportProgress: (receivedBytes: number, totalBytes: number) =>
      progress.mock.lastCall?.[0](receivedBytes, totalBytes),
  };
}

it('appends, follows no redirect and leaves the Wi-Fi rule to the caller on Android', () => {
  expect(startTransfer().config).toHaveBeenCalledWith({ path: '/track', overwrite: false, followRedirect: false });
});

it('reads a response header in any case', async () => {
  const { finishTask, result } = startTransfer();

  finishTask(206, { 'content-Range': 'bytes 1-2/3' });

  expect((await result).getHeader('Content-range')).toBe('bytes 1-2/3');
});

it('reports an unknown total as null', () => {
  const { onProgress, reportProgress } = startTransfer();

  reportProgress(0, -1);

  expect(onProgress).toHaveBeenCalledWith(0, null);
});

it('rejects with AbortError when the signal is aborted', async () => {
  const { controller, result } = startTransfer();

  controller.abort();

  await expect(result).rejects.toThrow(AbortError);
});

it('times out after a minute without data', async () => {
  const { clock, result } = startTransfer();

  await Promise.all([expect(result).rejects.toMatchObject({ kind: 'timeout' }), clock.advanceTime(60_000)]);
});

it('keeps a slow transfer running while data arrives', async () => {
  const { cancel, clock, reportProgress } = startTransfer();

  await clock.advanceTime(50_000);
  reportProgress(1, 100);
  await clock.advanceTime(50_000);

  expect(cancel).not.toHaveBeenCalled();
});

it('keeps the URL out of the error', async () => {
  const { failTask, result } = startTransfer();

  failTask(new Error(`unexpected end of stream on ${TRACK_URL}`));

  await expect(result).rejects.toMatchObject({
    kind: 'unreachable',
    message: 'The transfer to /track failed: unreachable',
  });
});

describe('with a background session', () => {
  it('returns the response headers that the session omits', async () => {
    const { finishTask, result } = startTransfer(new Response(null, { headers: { 'Content-Length': '7' } }));

    finishTask(200);

    expect((await result).getHeader('content-length')).toBe('7');
  });

  it('passes the Wi-Fi rule to the session', async () => {
    const { config, finishTask, result } = startTransfer(new Response(null));

    finishTask(200);
    await result;

    expect(config.mock.lastCall?.[0]).toMatchObject({ IOSBackgroundTask: true, wifiOnly: true });
  });

  it('keeps a redirect out of the session, which would follow it', async () => {
    const { config, finishTask, result } = startTransfer(new Response(null, { status: 302 }));

    finishTask(302);
    await result;

    expect(config.mock.calls).toEqual([[{ path: '/track', overwrite: false, followRedirect: false }]]);
  });

  it("returns the session's status when it differs from the first response", async () => {
    const { finishTask, result } = startTransfer(new Response(null, { status: 206 }));

    finishTask(503);

    expect((await result).status).toBe(503);
  });
});
