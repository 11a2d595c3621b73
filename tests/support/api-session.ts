import { randomUUID } from 'node:crypto';
import { systemClock } from '../../app/src/adapters/clock';
import { createAuthenticationApi } from '../../app/src/media-server/create-authentication-api';
import { createMediaServerApi } from '../../app/src/media-server/create-media-server-api';
import type { ProbedServer } from '../../app/src/media-server/authentication-api';
import type { MediaServerApi } from '../../app/src/media-server/media-server-api';
import type { ClientIdentity, ServerEndpoint } from '../../app/src/media-server/server-endpoint';
import { createNodeFetch } from './node-fetch';

export interface ServerAccount {
  url: string;
  userName: string;
  password: string;
}

/** The media server client by itself, signed in, without the app's services. */
export interface ApiSession {
  probedServer: ProbedServer;
  /** Read at the time of each request, so a test can change it. */
  endpoint: ServerEndpoint;
  api: MediaServerApi;
  reportedFailures: unknown[];
  abortController: AbortController;
}

const nodeAdapters = { fetch: createNodeFetch(systemClock), clock: systemClock };

export const authenticationApi = createAuthenticationApi(nodeAdapters);

export function createClientIdentity(deviceName = 'Test device'): ClientIdentity {
  return { deviceId: randomUUID(), deviceName, appVersion: '1.0.0' };
}

export async function createApiSession(account: ServerAccount, fetch = nodeAdapters.fetch): Promise<ApiSession> {
  const adapters = { fetch, clock: systemClock };
  const { probeServer, signIn } = createAuthenticationApi(adapters);
  const probedServer = await probeServer({ baseUrl: account.url, customHeaders: {} });
  const client = createClientIdentity();
  const { accessToken, userId } = await signIn(probedServer, client, account.userName, account.password);
  const endpoint = { ...probedServer, accessToken, userId, client };
  const reportedFailures: unknown[] = [];
  const abortController = new AbortController();
  const api = createMediaServerApi({
    ...adapters,
    signal: abortController.signal,
    endpointProvider: {
      getEndpoint: () => Promise.resolve(endpoint),
      reportFailure: (error) => reportedFailures.push(error),
    },
  });
  return { probedServer, endpoint, api, reportedFailures, abortController };
}
