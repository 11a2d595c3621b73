import type { ServerKind } from '../../media-server/server-endpoint';

export type ServerStatus = 'online' | 'offline' | 'authFailed';

/** One user of one server. Its token and custom headers are in `CredentialStore`, under `id`. */
export interface SavedServer {
  id: string;
  kind: ServerKind;
  name: string;
  /** The id that the server gives itself. */
  systemId: string;
  version: string;
  baseUrl: string;
  /** A second address on the server's own network, preferred when it answers. */
  localUrl: string | null;
  userId: string;
  userName: string;
  /** One for each saved server, because Jellyfin revokes the older tokens of a device id. */
  deviceId: string;
  lastStatus: ServerStatus;
  addedAtMs: number;
}

export interface ServerTables {
  servers: SavedServer;
}
