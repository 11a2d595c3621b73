import type { Server } from 'node:http';
import cors from '@fastify/cors';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import type { FakeServerState } from '../state/fake-server-state';
import { createFakeRequest, type FakeRequest, type RouteTypes } from './fake-request';
import { type FakeResponse, RequestError } from './fake-response';
import type { FaultRegistry } from './faults';
import type { RouteHandler, Routes } from './route';
import { serveRequest } from './serve-request';

/** Kestrel's limit for the request line. */
const MAX_URL_LENGTH = 8192;

const STARTING_RESPONSE: FakeResponse = {
  status: 503,
  headers: { 'Content-Type': 'text/html', 'Retry-After': '005' },
  body: '<p>The server is loading.</p>',
};

interface RouteOptions {
  state: FakeServerState;
  routes: Routes;
  faults: FaultRegistry;
  requests: FakeRequest[];
}

/** Makes `server` answer `routes`. The caller keeps control of listening, so that it can stop and restart. */
export async function attachRoutes(server: Server, { state, routes, faults, requests }: RouteOptions): Promise<void> {
  const app = Fastify({
    routerOptions: { caseSensitive: false },
    rewriteUrl: ({ url = '/' }) => (state.kind === 'emby' ? url.replace(/^\/emby\//i, '/') : url),
  });
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'DELETE'],
    exposedHeaders: ['Date', 'Content-Range', 'Accept-Ranges', 'Retry-After'],
    maxAge: 3600,
  });

  async function processRequest(handler: RouteHandler, request: FakeRequest, url: string): Promise<FakeResponse> {
    if (url.length > MAX_URL_LENGTH) {
      return { status: 414 };
    }
    const isJellyfinProbe = state.kind === 'jellyfin' && request.path === '/System/Info/Public';
    if (state.isStarting && !isJellyfinProbe) {
      return STARTING_RESPONSE;
    }
    try {
      return await handler(request);
    } catch (error) {
      const [status, body] = error instanceof RequestError ? [error.status, error.message] : [500, String(error)];
      return { status, headers: { 'Content-Type': 'text/plain' }, body };
    }
  }

  function createFastifyHandler(handler: RouteHandler) {
    return async (source: FastifyRequest<RouteTypes>, reply: FastifyReply) => {
      const request = createFakeRequest(state.kind, source);
      requests.push(request);
      // Faults need the raw response, to which Fastify has not yet copied the CORS headers.
      const output = reply.header('Date', new Date(state.clock.getNowMs()).toUTCString()).hijack().raw;
      Object.entries(reply.getHeaders()).forEach(([name, value = '']) => output.setHeader(name, value));
      await serveRequest({ request, output, faults }, () => processRequest(handler, request, source.url));
    };
  }

  for (const [route, handler] of Object.entries(routes)) {
    const [method = '', url = ''] = route.split(' ');
    app.route<RouteTypes>({ method, url, handler: createFastifyHandler(handler) });
  }
  app.setNotFoundHandler<RouteTypes>(createFastifyHandler(() => ({ status: 404 })));
  await app.ready();
  server.on('request', (input, output) => app.routing(input, output));
}
