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
  deleteServer: (serverId: string) => Promise<void>;
}

interface ServerSwitcherOptions<Owner extends SessionOwner, Active> {
  servers: ServerRegistry<Owner>;
  settings: PreferenceStore<Settings>;
  createActiveServices: (sessionServices: Owner) => Promise<Active>;
}

export async function createServerSwitcher<Owner extends SessionOwner, Active extends ActiveServices>({
  servers,
  settings,
  createActiveServices,
}: ServerSwitcherOptions<Owner, Active>): Promise<ServerSwitcher<Active>> {
  const enqueueSwitch = createTaskQueue();
  const lastServer = servers.store.getState().servers.find(({ id }) => id === settings.store.getState().activeServerId);
  const initialServer = lastServer ? await createActiveServices(servers.getServices(lastServer.id)) : null;
  const store = createStore<{ activeServer: Active | null }>(() => ({ activeServer: initialServer }));

  function getActiveServerId(): string | null {
    return store.getState().activeServer?.session.serverId ?? null;
  }

  async function switchToServer(serverId: string | null): Promise<void> {
    if (serverId === getActiveServerId()) {
      return;
    }
    let activeServer: Active | null = null;
    try {
      // Both servers would drive the one audio engine, so the old services end first.
      await store.getState().activeServer?.dispose();
      await settings.updateValues({ activeServerId: serverId });
      activeServer = serverId === null ? null : await createActiveServices(servers.getServices(serverId));
    } finally {
      store.setState({ activeServer });
    }
  }

  return {
    store,
    activateServer: (serverId) => enqueueSwitch(() => switchToServer(serverId)),
    deleteServer: (serverId) =>
      enqueueSwitch(async () => {
        if (serverId === getActiveServerId()) {
          await switchToServer(null);
        }
        await servers.deleteServer(serverId);
      }),
  };
}
