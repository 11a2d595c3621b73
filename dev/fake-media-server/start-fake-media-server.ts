import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Clock, systemClock } from '../../app/src/adapters/clock';
import type { ServerKind } from '../../app/src/media-server/server-endpoint';
import { createDemoLibrary } from './demo-library';
import { attachRoutes } from './http/attach-routes';
import type { FakeRequest } from './http/fake-request';
import type { FakeResponse } from './http/fake-response';
import { createFaultRegistry, type Faults } from './http/faults';
import type { RouteHandler, Routes } from './http/route';
import type { LibraryDefinition } from './library-definition';
import { createRoutes } from './routes/create-routes';
import { createFakeServerState, type FakeServerState } from './state/fake-server-state';
import { hashToId } from './state/ids';

export interface FakeMediaServerOptions {
  kind: ServerKind;
  /** Defaults to the demo library. */
  library?: LibraryDefinition;
  /** An IPv4 address. Defaults to loopback. */
  host?: string;
  /** Defaults to a free port. The server's id derives from `kind`, `name` and the port. */
  port?: number;
  name?: string;
  /** Drives the server's dates and its playlist refresh. Faults always use real time. */
  clock?: Clock;
}

export type RouteOverride = (
  request: FakeRequest,
  defaultHandler: RouteHandler,
) => FakeResponse | Promise<FakeResponse>;

export interface FakeMediaServer {
  url: string;
  port: number;
  userName: string;
  password: string;
  state: FakeServerState;
  /** Every request received, including those that a fault dropped. */
  requests: FakeRequest[];
  faults: Faults;
  /** Replaces a route such as `GET /Items/:itemId`. Returns a function that restores it. */
  overrideRoute: (route: string, override: RouteOverride) => () => void;
  /** Closes the port and every connection, and keeps the state. */
  stop: () => Promise<void>;
  /** Listens again on the same port. */
  restart: () => Promise<void>;
  close: () => Promise<void>;
}

const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_NAMES: Record<ServerKind, string> = { jellyfin: 'Living Room', emby: 'Studio' };

export async function startFakeMediaServer(options: FakeMediaServerOptions): Promise<FakeMediaServer> {
  const { kind, library = createDemoLibrary(), host = LOOPBACK_HOST, name = DEFAULT_NAMES[kind] } = options;
  // Closing idle connections would race with a client that reuses one.
  const server = createServer({ keepAliveTimeout: 0 });
  const port = await startListening(server, host, options.port ?? 0);
  const systemId = hashToId(kind, name, port);
  const state = createFakeServerState({ kind, name, systemId, library, clock: options.clock ?? systemClock });
  const requests: FakeRequest[] = [];
  const faults = createFaultRegistry();
  const { routes, overrideRoute } = makeRoutesOverridable(createRoutes(state));
  await attachRoutes(server, { state, routes, faults, requests });

  return {
    url: `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${port}`,
    port,
    userName: state.user.name,
    password: state.user.password,
    state,
    requests,
    faults,
    overrideRoute,
    stop: () => stopListening(server),
    async restart() {
      await stopListening(server);
      await startListening(server, host, port);
    },
    async close() {
      await stopListening(server);
      faults.clear();
    },
  };
}

function makeRoutesOverridable(defaultRoutes: Routes): { routes: Routes } & Pick<FakeMediaServer, 'overrideRoute'> {
  const overrides = new Map<string, RouteOverride>();
  const routes: Routes = {};
  for (const [route, defaultHandler] of Object.entries(defaultRoutes)) {
    routes[route] = (request) => overrides.get(route)?.(request, defaultHandler) ?? defaultHandler(request);
  }
  return {
    routes,
    overrideRoute(route, override) {
      if (!(route in routes)) {
        throw new RangeError(`route "${route}" is not one of: ${Object.keys(routes).join(', ')}`);
      }
      overrides.set(route, override);
      return () => {
        overrides.delete(route);
      };
    },
  };
}

async function startListening(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

async function stopListening(server: Server): Promise<void> {
  if (server.listening) {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
}
