import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PreferenceStore } from '../../database/preference-store';
import { createTaskQueue } from '../../utilities/task-queue';
import type { Settings } from '../settings/settings';
import type { ServerRegistry, SessionOwner } from './server-registry';

interface ActiveServices extends SessionOwner {
  dispose: () => Promise<void>;
}

export interface ServerSwitcher<Active> {
  store: StoreApi<{ activeServer: Active | null }>;
  /** Stops the active server's playback, sync and downloads, and starts those of `serverId`. */
  activateServer: (serverId: string | null) => Promise<void>;
  /** Runs `changeData` while the playback, sync and downloads of `serverId` are stopped. */
  restartServer: (serverId: string, changeData: () => Promise<void>) => Promise<void>;
  deleteServer: (serverId: string) => Promise<void>;
}

interface ServerSwitcherOptions<Owner extends SessionOwner, Active> {
  servers: ServerRegistry<Owner>;
  settings: PreferenceStore<Settings>;
  createActiveServices: (sessionServices: Owner) => Promise<Active>;
  logError: (error: unknown) => void;
}

export async function createServerSwitcher<Owner extends SessionOwner, Active extends ActiveServices>({
  servers,
  settings,
  createActiveServices,
  logError,
}: ServerSwitcherOptions<Owner, Active>): Promise<ServerSwitcher<Active>> {
  const enqueueSwitch = createTaskQueue();
  const lastServer = servers.store.getState().servers.find(({ id }) => id === settings.store.getState().activeServerId);
  const initialServer = lastServer ? await createActiveServices(servers.getServices(lastServer.id)) : null;
  const store = createStore<{ activeServer: Active | null }>(() => ({ activeServer: initialServer }));

  function getActiveServerId(): string | null {
    return store.getState().activeServer?.session.serverId ?? null;
  }

  async function replaceActiveServer(serverId: string | null, changeData: () => Promise<void>): Promise<void> {
    const sessionServices = serverId === null ? null : servers.getServices(serverId);
    // Both servers would drive the one audio engine, so the old services end first.
    await store.getState().activeServer?.dispose().catch(logError);
    try {
      await changeData();
    } finally {
      await startActiveServer(sessionServices);
    }
  }

  async function startActiveServer(sessionServices: Owner | null): Promise<void> {
    let activeServer: Active | null = null;
    try {
      activeServer = sessionServices && (await createActiveServices(sessionServices));
    } finally {
      store.setState({ activeServer });
    }
  }

  async function switchToServer(serverId: string | null): Promise<void> {
    if (serverId !== getActiveServerId()) {
      // On a full disk, the user must still reach each server's downloads to delete them.
      await replaceActiveServer(serverId, () => settings.updateValues({ activeServerId: serverId }).catch(logError));
    }
  }

  return {
    store,
    activateServer: (serverId) => enqueueSwitch(() => switchToServer(serverId)),
    restartServer: (serverId, changeData) =>
      enqueueSwitch(() =>
        serverId === getActiveServerId() ? replaceActiveServer(serverId, changeData) : changeData(),
      ),
    deleteServer: (serverId) =>
      enqueueSwitch(async () => {
        if (serverId === getActiveServerId()) {
          await switchToServer(null);
        }
        await servers.deleteServer(serverId);
      }),
  };
}
