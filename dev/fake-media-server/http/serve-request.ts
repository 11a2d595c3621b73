import type { ServerResponse } from 'node:http';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { FakeRequest } from './fake-request';
import type { FakeResponse } from './fake-response';
import type { FaultRegistry } from './faults';

const POLL_INTERVAL_MS = 20;

interface Exchange {
  request: FakeRequest;
  output: ServerResponse;
  faults: FaultRegistry;
}

/** Runs `processRequest` and writes its response, with every matching fault applied. */
export async function serveRequest(exchange: Exchange, processRequest: () => Promise<FakeResponse>): Promise<void> {
  const { request, output, faults } = exchange;
  await delayRequest(exchange);
  if (faults.takeFault('stopped', request) ?? faults.takeFault('dropRequest', request)) {
    output.destroy();
    return;
  }
  const response = takeFaultResponse(exchange) ?? (await processRequest());
  if (faults.takeFault('dropResponse', request)) {
    output.destroy();
    return;
  }
  await writeResponse(exchange, response);
}

async function delayRequest({ request, faults }: Exchange): Promise<void> {
  const latency = faults.takeFault('latency', request);
  const hang = faults.takeFault('hang', request);
  if (latency) {
    await waitForTimeout(latency.delayMs, undefined, { ref: false });
  }
  while (hang && faults.isActive(hang)) {
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}

function takeFaultResponse({ request, faults }: Exchange): FakeResponse | undefined {
  if (request.accessToken !== undefined && faults.takeFault('unauthorized', request)) {
    return { status: 401 };
  }
  return faults.takeFault('status', request);
}

async function writeResponse(exchange: Exchange, response: FakeResponse): Promise<void> {
  const { request, output, faults } = exchange;
  const { status = 200, json, body = json === undefined ? '' : JSON.stringify(json) } = response;
  const content = typeof body === 'string' ? Buffer.from(body) : body;
  const truncation = faults.takeFault('truncate', request);
  const sentContent = truncation ? content.subarray(0, truncation.byteCount ?? content.length / 2) : content;
  const declaredLength = truncation?.isCleanEnd ? sentContent.length : content.length;

  output.writeHead(status, {
    ...(json !== undefined && { 'Content-Type': 'application/json; charset=utf-8' }),
    ...(!response.isChunked && status !== 204 && { 'Content-Length': declaredLength }),
    ...response.headers,
  });
  if (request.method !== 'HEAD') {
    await writeContent(exchange, sentContent);
  }
  if (truncation && !truncation.isCleanEnd) {
    output.socket?.end();
  } else {
    output.end();
  }
}

async function writeContent({ request, output, faults }: Exchange, content: Buffer): Promise<void> {
  const throttle = faults.takeFault('throttle', request);
  const startedAtMs = Date.now();
  let offset = 0;
  while (throttle && faults.isActive(throttle) && offset < content.length) {
    await waitForTimeout(POLL_INTERVAL_MS);
    if (output.destroyed || faults.takeFault('stopped', request)) {
      output.destroy();
      return;
    }
    const endOffset = Math.floor(((Date.now() - startedAtMs) / 1000) * throttle.bytesPerSecond);
    output.write(content.subarray(offset, endOffset));
    offset = endOffset;
  }
  output.write(content.subarray(offset));
}
