import type { CredentialStore } from '../../adapters/credential-store';

export interface ServerCredentials {
  accessToken: string;
  /** Sent to the main address only: on another network, the local address is someone else's machine. */
  customHeaders: Record<string, string>;
}

/** Returns `null` when the store has no entry, as after a backup is restored onto a new phone. */
export async function loadCredentials(store: CredentialStore, serverId: string): Promise<ServerCredentials | null> {
  const secret = await store.getSecret(serverId);
  return secret === null ? null : (JSON.parse(secret) as ServerCredentials);
}

export function saveCredentials(
  store: CredentialStore,
  serverId: string,
  credentials: ServerCredentials,
): Promise<void> {
  return store.setSecret(serverId, JSON.stringify(credentials));
}
