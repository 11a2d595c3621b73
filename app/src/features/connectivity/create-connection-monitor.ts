import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import type { SavedServer, ServerStatus } from '../../database/schema/server-tables';
import type { AuthenticationApi, ProbedServer } from '../../media-server/authentication-api';
import { ConnectionError, isConnectionError } from '../../media-server/media-server-errors';
import type { ServerEndpoint } from '../../media-server/server-endpoint';
import { AbortError, isAbortError } from '../../utilities/abort-error';
import { getClientIdentity } from './client-identity';
import type { ConnectionMonitor, ConnectionState } from './connection-state';
import { selectAddress } from './select-address';
import { loadCredentials } from './server-credentials';

const FIRST_PROBE_TIMEOUT_MS = 4000;

interface ConnectionMonitorOptions {
  adapters: Pick<Adapters, 'clock' | 'credentialStore' | 'deviceInfo' | 'logError'>;
  authenticationApi: AuthenticationApi;
  getServer: () => SavedServer;
  /** The probe of a sign-in that has just succeeded, which saves the first request a round trip. */
  initialProbe?: ProbedServer;
  signal: AbortSignal;
}

/** The endpoint and the running check for one network and token. `resetConnection` starts the next one. */
interface Generation {
  controller: AbortController;
  endpoint?: Promise<ServerEndpoint>;
  runningCheck?: Promise<void>;
}

export function createConnectionMonitor(options: ConnectionMonitorOptions): ConnectionMonitor {
  const { adapters, authenticationApi, getServer } = options;
  const { clock } = adapters;
  const store = createStore<ConnectionState>(() => ({
    status: getServer().lastStatus,
    address: null,
    version: getServer().version,
    policy: null,
    latencyMs: null,
    lastError: null,
  }));
  let generation: Generation = { controller: new AbortController() };
  let unusedProbe = options.initialProbe;

  options.signal.addEventListener('abort', () => generation.controller.abort());

  async function probeAddresses(customHeaders: Record<string, string>, signal: AbortSignal): Promise<ProbedServer> {
    const selection = { authenticationApi, clock, server: getServer(), customHeaders, signal };
    if (store.getState().status !== 'online') {
      return selectAddress(selection);
    }
    // One slow or lost request does not switch the app offline.
    return selectAddress({ ...selection, timeoutMs: FIRST_PROBE_TIMEOUT_MS }).catch(() => selectAddress(selection));
  }

  async function resolveEndpoint(signal: AbortSignal): Promise<ServerEndpoint> {
    const { id, userId, deviceId } = getServer();
    const initialProbe = unusedProbe;
    unusedProbe = undefined;
    const credentials = await loadCredentials(adapters.credentialStore, id);
    if (!credentials?.accessToken) {
      throw new ConnectionError('signedOut', `CredentialStore has no token for serverId ${id}`);
    }
    const { kind, version, baseUrl, customHeaders } =
      initialProbe ?? (await probeAddresses(credentials.customHeaders, signal));
    signal.throwIfAborted();
    if (store.getState().address?.baseUrl !== baseUrl) {
      store.setState({ address: { baseUrl, customHeaders } });
    }
    const client = getClientIdentity(adapters.deviceInfo, deviceId);
    return { kind, version, baseUrl, customHeaders, userId, client, accessToken: credentials.accessToken };
  }

  async function runCheck(checkedGeneration: Generation): Promise<void> {
    const { signal } = checkedGeneration.controller;
    const pendingEndpoint = resolveEndpoint(signal);
    // Requests keep the address that was verified on this network until the check finds another, or none.
    checkedGeneration.endpoint ??= pendingEndpoint;
    try {
      const endpoint = await pendingEndpoint;
      checkedGeneration.endpoint = pendingEndpoint;
      const startedAtMs = clock.getMonotonicMs();
      const policy = await authenticationApi.fetchUserPolicy(endpoint, signal).catch((error: unknown) => {
        if (isConnectionError(error, 'unreachable')) {
          return authenticationApi.fetchUserPolicy(endpoint, signal);
        }
        throw error;
      });
      signal.throwIfAborted();
      const latencyMs = Math.round(clock.getMonotonicMs() - startedAtMs);
      store.setState({ status: 'online', version: endpoint.version, policy, latencyMs });
    } catch (error) {
      checkedGeneration.endpoint = undefined;
      if (!signal.aborted) {
        recordFailure(error);
      }
    } finally {
      checkedGeneration.runningCheck = undefined;
    }
  }

  function recordFailure(error: unknown): void {
    if (!(error instanceof ConnectionError)) {
      adapters.logError(error);
    }
    const reason = error instanceof ConnectionError ? error.reason : 'unreachable';
    const status = reason === 'signedOut' ? 'authFailed' : 'offline';
    store.setState({ status, address: null, latencyMs: null, lastError: { reason, occurredAtMs: clock.getNowMs() } });
  }

  async function checkConnection(): Promise<ServerStatus> {
    const checkedGeneration = generation;
    checkedGeneration.runningCheck ??= runCheck(checkedGeneration);
    await checkedGeneration.runningCheck;
    return checkedGeneration === generation ? store.getState().status : checkConnection();
  }

  async function getEndpoint(): Promise<ServerEndpoint> {
    const usedGeneration = generation;
    if (options.signal.aborted) {
      throw new AbortError();
    }
    if (!usedGeneration.endpoint && store.getState().status !== 'authFailed') {
      // The check sets `usedGeneration.endpoint` synchronously.
      void checkConnection();
    }
    if (!usedGeneration.endpoint) {
      const reason = store.getState().lastError?.reason ?? 'signedOut';
      throw new ConnectionError(reason, `serverId ${getServer().id} has status ${store.getState().status}`);
    }
    try {
      return await usedGeneration.endpoint;
    } catch (error) {
      if (isAbortError(error) && usedGeneration !== generation) {
        return getEndpoint();
      }
      throw error;
    }
  }

  return {
    store,
    checkConnection,
    getEndpoint,
    reportFailure: () => void checkConnection(),
    resetConnection() {
      if (!options.signal.aborted) {
        generation.controller.abort();
        generation = { controller: new AbortController() };
        store.setState({ address: null });
      }
      return checkConnection();
    },
  };
}
