import type { ActiveServer } from '../../app/src/create-server-services';
import { createServices, type Services } from '../../app/src/create-services';
import { type LibraryItem, selectLibraryItems, toLibraryItem } from '../../app/src/database/library-item';
import type { ItemType } from '../../app/src/media-server/server-item';
import { createFakeEntitlementService, type FakeEntitlementService } from '../../dev/entitlement-fake';
import { createTestAdapters, type TestAdapterOptions, type TestAdapters } from './create-test-adapters';
import { addTestServer, type TestAccount } from './test-server';
import { waitUntil } from './wait-until';

export interface TestAppOptions extends TestAdapterOptions {
  /** Servers to sign in to. The first becomes active and is synced. */
  accounts?: TestAccount[];
  /** Defaults to an active trial. */
  entitlementService?: FakeEntitlementService;
  /** Adapters that the test has prepared before the launch. */
  adapters?: TestAdapters;
}

export interface TestApp {
  adapters: TestAdapters;
  services: Services;
  entitlementService: FakeEntitlementService;
  getActiveServer: () => ActiveServer;
  findItem: (type: ItemType, name: string) => Promise<LibraryItem>;
  /** Resolves when the album's first track is audible. */
  playAlbum: (name: string) => Promise<void>;
  waitForSync: () => Promise<void>;
}

/** Starts the whole app without a screen, as the car does. */
export async function launchTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const {
    accounts = [],
    adapters = createTestAdapters(options),
    entitlementService = createFakeEntitlementService('trial'),
  } = options;
  const services = await createServices(adapters, () => entitlementService);

  function getActiveServer(): ActiveServer {
    const { activeServer } = services.serverSwitcher.store.getState();
    if (!activeServer) {
      throw new Error('The app has no active server');
    }
    return activeServer;
  }

  async function findItem(type: ItemType, name: string): Promise<LibraryItem> {
    const items = selectLibraryItems(getActiveServer().session.database.reader);
    return toLibraryItem(await items.where('type', '=', type).where('name', '=', name).executeTakeFirstOrThrow());
  }

  async function playAlbum(name: string): Promise<void> {
    const { library, playback } = getActiveServer();
    playback.playTracks(await library.loadTrackRowIds(await findItem('album', name)));
    await waitUntil(() => playback.store.getState().status === 'playing');
  }

  const waitForSync = () => waitUntil(() => getActiveServer().sync.store.getState().activity !== 'syncing', 100_000);

  for (const account of accounts) {
    const serverId = await addTestServer(services, account);
    if (account === accounts[0]) {
      await services.serverSwitcher.activateServer(serverId);
      await waitForSync();
    }
  }
  return { adapters, services, entitlementService, getActiveServer, findItem, playAlbum, waitForSync };
}
