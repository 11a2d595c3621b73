import type { Adapters } from '../../app/src/adapters/adapters';
import { getClientIdentity } from '../../app/src/features/connectivity/client-identity';
import type { ServerRegistry } from '../../app/src/features/servers/server-registry';
import type { AuthenticationApi } from '../../app/src/media-server/authentication-api';
import {
  type FakeMediaServer,
  type FakeMediaServerOptions,
  startFakeMediaServer,
} from '../../dev/fake-media-server/start-fake-media-server';
import type { ServerAccount } from './api-session';
import { registerCleanup } from './cleanup';

export const SERVER_KINDS = ['jellyfin', 'emby'] as const;

export interface TestAccount extends ServerAccount {
  localUrl?: string;
  customHeaders?: Record<string, string>;
}

/** Starts a fake server that closes at the end of the test. It defaults to Jellyfin with the demo library. */
export async function startTestServer(options: Partial<FakeMediaServerOptions> = {}): Promise<FakeMediaServer> {
  const server = await startFakeMediaServer({ kind: 'jellyfin', ...options });
  registerCleanup(server.close);
  return server;
}

/** Signs in without the Add Server screen, and returns the saved server's id. */
export async function addTestServer(
  {
    adapters,
    authenticationApi,
    servers,
  }: { adapters: Adapters; authenticationApi: AuthenticationApi; servers: ServerRegistry },
  { url, userName, password, localUrl, customHeaders = {} }: TestAccount,
): Promise<string> {
  const deviceId = adapters.generateId();
  const probedServer = await authenticationApi.probeServer({ baseUrl: url, customHeaders });
  const signInResult = await authenticationApi.signIn(
    probedServer,
    getClientIdentity(adapters.deviceInfo, deviceId),
    userName,
    password,
  );
  return servers.addServer({ probedServer, signInResult, deviceId, localUrl: localUrl ?? null });
}
