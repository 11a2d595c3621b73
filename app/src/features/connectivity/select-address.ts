import { type Clock, waitForDelay } from '../../adapters/clock';
import type { SavedServer } from '../../database/schema/server-tables';
import type { AuthenticationApi, ProbedServer } from '../../media-server/authentication-api';
import type { ServerAddress } from '../../media-server/server-endpoint';
import { assertSystemId } from './assert-system-id';

/** How long an answer from the main address waits for one from the local address. */
const LOCAL_PREFERENCE_MS = 1000;

interface AddressSelection {
  authenticationApi: AuthenticationApi;
  clock: Clock;
  server: Pick<SavedServer, 'baseUrl' | 'localUrl' | 'systemId'>;
  customHeaders: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Probes the addresses of `server` without a token, and returns the best one that answers with its id. */
export async function selectAddress(selection: AddressSelection): Promise<ProbedServer> {
  const { authenticationApi, clock, server, customHeaders, timeoutMs, signal } = selection;

  async function verifyAddress(address: ServerAddress): Promise<ProbedServer> {
    const probedServer = await authenticationApi.probeServer(address, { timeoutMs, signal });
    assertSystemId(probedServer, server.systemId);
    return probedServer;
  }

  const mainProbe = verifyAddress({ baseUrl: server.baseUrl, customHeaders });
  if (server.localUrl === null) {
    return mainProbe;
  }
  const localProbe = verifyAddress({ baseUrl: server.localUrl, customHeaders: {} });
  const localPreference = Promise.race([
    Promise.allSettled([localProbe]),
    waitForDelay(clock, LOCAL_PREFERENCE_MS, signal),
  ]);
  const delayedMainProbe = Promise.all([mainProbe, localPreference]).then(([probedServer]) => probedServer);
  // When both fail, the main address's error is the informative one.
  return Promise.any([localProbe, delayedMainProbe]).catch(() => mainProbe);
}
