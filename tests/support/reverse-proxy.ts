import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { registerCleanup } from './cleanup';

const SUB_PATH = '/music';

export interface ReverseProxy {
  url: string;
  headerName: string;
  headerValue: string;
  /** `headerName` and `headerValue`, as an account stores them. */
  customHeaders: Record<string, string>;
  /** The requests that lacked the header, and were answered with the login page. */
  refusedUrls: string[];
}

/** Starts a loopback proxy that serves `upstreamUrl` under a sub-path, and only to requests with its header. */
export async function startReverseProxy(upstreamUrl: string): Promise<ReverseProxy> {
  const headerName = 'x-proxy-secret';
  const headerValue = 'proxy-secret-value';
  const refusedUrls: string[] = [];
  const server = createServer((request, response) => {
    const { method, headers, url = '' } = request;
    if (headers[headerName] !== headerValue) {
      refusedUrls.push(url);
      response.writeHead(403, { 'content-type': 'text/html' }).end('<html><h1>Sign in to continue</h1></html>');
    } else if (url.startsWith(`${SUB_PATH}/`)) {
      const upstreamRequest = sendRequest(
        upstreamUrl + url.slice(SUB_PATH.length),
        { method, headers, agent: false },
        (upstream) => upstream.pipe(response.writeHead(upstream.statusCode ?? 502, upstream.headers)),
      );
      request.pipe(upstreamRequest).on('error', () => response.destroy());
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${SUB_PATH}`,
    headerName,
    headerValue,
    customHeaders: { [headerName]: headerValue },
    refusedUrls,
  };
}
