import type { StoreApi } from 'zustand/vanilla';
import type { ServerStatus } from '../../database/schema/server-tables';
import type { UserPolicy } from '../../media-server/authentication-api';
import type { ConnectionErrorReason } from '../../media-server/media-server-errors';
import type { EndpointProvider, ServerAddress } from '../../media-server/server-endpoint';

export interface ConnectionState {
  /** Starts as the stored status, because launch never waits for the server. */
  status: ServerStatus;
  /** The address that answered as this server on the current network, or `null` while none has. */
  address: ServerAddress | null;
  version: string;
  /** `null` until the server has confirmed the token. */
  policy: UserPolicy | null;
  latencyMs: number | null;
  lastError: { reason: ConnectionErrorReason; occurredAtMs: number } | null;
}

/** Chooses one server's address and tracks whether the server is reachable and accepts the token. */
export interface ConnectionMonitor extends EndpointProvider {
  store: StoreApi<ConnectionState>;
  /** Probes the server now, or joins the probe that is running, and resolves with the resulting status. */
  checkConnection: () => Promise<ServerStatus>;
  /** Clears the verified address and checks again. Call it when the network, an address or a token changes. */
  resetConnection: () => Promise<ServerStatus>;
}
