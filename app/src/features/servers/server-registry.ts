import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import type { AppDatabase } from '../../database/app-database';
import type { SavedServer } from '../../database/schema/server-tables';
import { getServerDatabaseName } from '../../database/server-database';
import type { AuthenticationApi, ProbedServer, SignInResult } from '../../media-server/authentication-api';
import { logUnexpectedError } from '../connectivity/log-unexpected-error';
import { loadCredentials, saveCredentials } from '../connectivity/server-credentials';
import { createServerSession } from './create-server-session';
import type { ServerSession } from './server-session';

/** A session with the services that run for as long as its server is saved. */
export interface SessionOwner {
  session: ServerSession;
}

export interface NewServer {
  probedServer: ProbedServer;
  signInResult: SignInResult;
  deviceId: string;
  localUrl: string | null;
}

export type ServerEdit = Pick<SavedServer, 'name' | 'baseUrl' | 'localUrl'> & { customHeaders: Record<string, string> };

export interface ServerRegistry<Owner extends SessionOwner = SessionOwner> {
  store: StoreApi<{ servers: SavedServer[] }>;
  getServices: (serverId: string) => Owner;
  getCustomHeaders: (serverId: string) => Promise<Record<string, string>>;
  /** Returns the server's id. Adding a user who is already saved renews that server instead. */
  addServer: (newServer: NewServer) => Promise<string>;
  /** Keeps the sign-in, the library, the queue and the downloads. */
  editServer: (serverId: string, edit: ServerEdit) => Promise<void>;
  /** Stores a new token. `probedServer` can have a new id, if the user confirmed that the server was rebuilt. */
  renewSignIn: (serverId: string, signIn: Omit<NewServer, 'localUrl'>) => Promise<void>;
  /** Deletes the server's token, database and downloads. The server must not be active. */
  deleteServer: (serverId: string) => Promise<void>;
  dispose: () => Promise<void>;
}

interface ServerRegistryOptions<Owner> {
  adapters: Adapters;
  appDatabase: AppDatabase;
  authenticationApi: AuthenticationApi;
  createSessionServices: (session: ServerSession, adapters: Adapters) => Owner;
}

export async function createServerRegistry<Owner extends SessionOwner>(
  options: ServerRegistryOptions<Owner>,
): Promise<ServerRegistry<Owner>> {
  const { adapters, appDatabase, authenticationApi } = options;
  const { credentialStore } = adapters;
  const entries = new Map<string, { server: SavedServer; services?: Owner }>();
  const store = createStore<{ servers: SavedServer[] }>(() => ({ servers: [] }));

  function publishServers(): void {
    store.setState({ servers: [...entries.values()].map((entry) => entry.server) });
  }

  function getServices(serverId: string): Owner {
    const services = entries.get(serverId)?.services;
    if (!services) {
      throw new Error(`serverId ${serverId} is not a saved server`);
    }
    return services;
  }

  async function getCustomHeaders(serverId: string): Promise<Record<string, string>> {
    return (await loadCredentials(credentialStore, serverId))?.customHeaders ?? {};
  }

  async function storeChanges(serverId: string, changes: Partial<SavedServer>): Promise<void> {
    await appDatabase.runTransaction([], (transaction) =>
      transaction.updateTable('servers').set(changes).where('id', '=', serverId).execute(),
    );
  }

  function publishChanges(serverId: string, changes: Partial<SavedServer>): void {
    const entry = entries.get(serverId);
    if (entry) {
      entry.server = { ...entry.server, ...changes };
      publishServers();
    }
  }

  async function openSession(server: SavedServer, initialProbe?: ProbedServer): Promise<void> {
    const entry: { server: SavedServer; services?: Owner } = { server };
    const getServer = () => entry.server;
    const session = await createServerSession({ adapters, authenticationApi, getServer, initialProbe });
    session.connection.store.subscribe(({ status, version }, previousState) => {
      if (status !== previousState.status || version !== previousState.version) {
        publishChanges(server.id, { lastStatus: status, version });
        storeChanges(server.id, { lastStatus: status, version }).catch(adapters.logError);
      }
    });
    entry.services = options.createSessionServices(session, adapters);
    entries.set(server.id, entry);
    publishServers();
  }

  async function deleteStoredData(serverId: string): Promise<void> {
    await credentialStore.deleteSecret(serverId);
    await adapters.fileStore.deletePath(serverId);
    await adapters.deleteDatabase(getServerDatabaseName(serverId));
    // The row is deleted last, so that an interrupted deletion leaves a server that can be deleted again.
    await appDatabase.runTransaction([], (transaction) =>
      transaction.deleteFrom('servers').where('id', '=', serverId).execute(),
    );
  }

  async function insertServer({ probedServer, signInResult, deviceId, localUrl }: NewServer): Promise<string> {
    const { kind, name, systemId, version, baseUrl, customHeaders } = probedServer;
    const { userId, userName, accessToken } = signInResult;
    const identity = { id: adapters.generateId(), kind, name, systemId, version, userId, userName, deviceId };
    const addedAtMs = adapters.clock.getNowMs();
    const server: SavedServer = { ...identity, baseUrl, localUrl, lastStatus: 'online', addedAtMs };
    try {
      await appDatabase.runTransaction([], (transaction) => transaction.insertInto('servers').values(server).execute());
      await saveCredentials(credentialStore, server.id, { accessToken, customHeaders });
      // The sign-in probed only the main address, and a local one is preferred.
      await openSession(server, localUrl === null ? probedServer : undefined);
      return server.id;
    } catch (error) {
      await deleteStoredData(server.id).catch(adapters.logError);
      throw error;
    }
  }

  async function updateAccess(
    serverId: string,
    changes: Partial<SavedServer>,
    credentialChanges: { accessToken?: string; customHeaders?: Record<string, string> },
  ): Promise<void> {
    const credentials = (await loadCredentials(credentialStore, serverId)) ?? { accessToken: '', customHeaders: {} };
    await saveCredentials(credentialStore, serverId, { ...credentials, ...credentialChanges });
    await storeChanges(serverId, changes);
    publishChanges(serverId, changes);
    void getServices(serverId).session.connection.resetConnection();
  }

  for (const server of await appDatabase.reader.selectFrom('servers').selectAll().orderBy('addedAtMs').execute()) {
    await openSession(server);
  }

  return {
    store,
    getServices,
    getCustomHeaders,
    async addServer(newServer) {
      const { probedServer, signInResult, deviceId } = newServer;
      const { baseUrl, customHeaders, systemId } = probedServer;
      const savedServer = store
        .getState()
        .servers.find((server) => server.systemId === systemId && server.userId === signInResult.userId);
      if (!savedServer) {
        return insertServer(newServer);
      }
      const changes = { baseUrl, deviceId, localUrl: newServer.localUrl ?? savedServer.localUrl };
      await updateAccess(savedServer.id, changes, { accessToken: signInResult.accessToken, customHeaders });
      return savedServer.id;
    },
    editServer: (serverId, { customHeaders, ...changes }) => updateAccess(serverId, changes, { customHeaders }),
    renewSignIn(serverId, { probedServer, signInResult, deviceId }) {
      const { kind, systemId, version } = probedServer;
      const { userId, userName, accessToken } = signInResult;
      return updateAccess(serverId, { kind, systemId, version, userId, userName, deviceId }, { accessToken });
    },
    async deleteServer(serverId) {
      const { session } = getServices(serverId);
      if (session.connection.store.getState().address) {
        session.connection
          .getEndpoint()
          .then(authenticationApi.signOut)
          .catch((error: unknown) => logUnexpectedError(adapters, error));
      }
      entries.delete(serverId);
      publishServers();
      await session.dispose();
      await deleteStoredData(serverId);
    },
    async dispose() {
      await Promise.all([...entries.keys()].map((serverId) => getServices(serverId).session.dispose()));
    },
  };
}
