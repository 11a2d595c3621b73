import { openAppDatabase } from '../../app/src/database/app-database';
import { createServerRegistry } from '../../app/src/features/servers/server-registry';
import type { ServerSession } from '../../app/src/features/servers/server-session';
import { createSyncService } from '../../app/src/features/sync/sync-service';
import { createAuthenticationApi } from '../../app/src/media-server/create-authentication-api';
import type { Adapters } from '../../app/src/adapters/adapters';
import { addTestServer, type TestAccount } from './test-server';
import { waitUntil } from './wait-until';

/**
 * Returns the session of the first saved server. If `adapters` has none yet, signs in to `account` and, unless
 * `shouldSync` is false, syncs its library once.
 */
export async function createTestSession(
  adapters: Adapters,
  account: TestAccount,
  { shouldSync = true }: { shouldSync?: boolean } = {},
): Promise<ServerSession> {
  const authenticationApi = createAuthenticationApi(adapters);
  const appDatabase = await openAppDatabase(adapters.openDatabase);
  const servers = await createServerRegistry({
    adapters,
    appDatabase,
    authenticationApi,
    createSessionServices: (session) => ({ session }),
  });
  const savedServer = servers.store.getState().servers[0];
  const { session } = servers.getServices(
    savedServer?.id ?? (await addTestServer({ adapters, authenticationApi, servers }, account)),
  );
  if (!savedServer && shouldSync) {
    await syncSession(adapters, session);
  }
  return session;
}

/** Syncs the library of `session` once, and rejects if the sync fails. */
export async function syncSession(adapters: Adapters, session: ServerSession): Promise<void> {
  const sync = await createSyncService({ session, adapters, isPlaybackBuffering: () => false });
  await waitUntil(() => sync.store.getState().activity !== 'syncing', 100_000);
  await sync.dispose();
  if (sync.store.getState().activity === 'failed') {
    throw new Error(`The sync of serverId ${session.serverId} failed`);
  }
}
