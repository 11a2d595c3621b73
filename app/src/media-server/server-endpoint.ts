export type ServerKind = 'jellyfin' | 'emby';

export interface ServerAddress {
  /** Scheme, host, port and sub-path, without a trailing slash. */
  baseUrl: string;
  /** Headers that a reverse proxy at this address demands. They are secrets, and go to no other host. */
  customHeaders: Record<string, string>;
}

/** Identifies this install in the server's list of devices. */
export interface ClientIdentity {
  deviceId: string;
  deviceName: string;
  appVersion: string;
}

/** A signed-in user at an address whose server id has been checked. */
export interface ServerEndpoint extends ServerAddress {
  kind: ServerKind;
  version: string;
  userId: string;
  accessToken: string;
  client: ClientIdentity;
}

/** Gives the API its endpoint at the time of each request, and learns how the request ended. */
export interface EndpointProvider {
  /** Rejects when no address answers as this server, or when the user must sign in again. */
  getEndpoint: () => Promise<ServerEndpoint>;
  /** Receives each failure that can mean a lost connection or a revoked token. */
  reportFailure: (error: unknown) => void;
}
