import type { ClientIdentity, ServerAddress, ServerEndpoint, ServerKind } from './server-endpoint';

/** The anonymous identity of a server. `baseUrl` is the address after redirects. */
export interface ProbedServer extends ServerAddress {
  kind: ServerKind;
  /** The id that the server gives itself. */
  systemId: string;
  name: string;
  version: string;
}

export interface UserPolicy {
  isAdministrator: boolean;
  canDownload: boolean;
  canTranscode: boolean;
}

export interface SignInResult {
  accessToken: string;
  userId: string;
  userName: string;
  policy: UserPolicy;
}

export interface QuickConnectRequest {
  code: string;
  secret: string;
}

/** The calls that precede a session. Each rejects with `ConnectionError` or `AbortError`. */
export interface AuthenticationApi {
  /** Sends no token. Follows redirects, and never from HTTPS to HTTP. */
  probeServer: (
    address: ServerAddress,
    options?: { timeoutMs?: number; signal?: AbortSignal },
  ) => Promise<ProbedServer>;
  signIn: (server: ProbedServer, client: ClientIdentity, userName: string, password: string) => Promise<SignInResult>;
  startQuickConnect: (server: ProbedServer, client: ClientIdentity) => Promise<QuickConnectRequest>;
  /** Polls until another device approves `request`. */
  waitForQuickConnect: (
    server: ProbedServer,
    client: ClientIdentity,
    request: QuickConnectRequest,
    signal: AbortSignal,
  ) => Promise<SignInResult>;
  /** Confirms the token. Rejects with reason `signedOut` on 401 and `accountNotAllowed` on 403. */
  fetchUserPolicy: (endpoint: ServerEndpoint, signal?: AbortSignal) => Promise<UserPolicy>;
  /** Revokes the token. */
  signOut: (endpoint: ServerEndpoint) => Promise<void>;
}
