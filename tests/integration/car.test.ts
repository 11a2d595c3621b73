import { CAR_ROOT_NODE_ID, type CarNode } from '../../app/src/adapters/car-bridge';
import type { LibraryDefinition } from '../../dev/fake-media-server/library-definition';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { createTestAdapters, WIFI } from '../support/create-test-adapters';
import { launchTestApp, type TestApp } from '../support/launch-test-app';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const LIBRARY: LibraryDefinition = {
  ...createNumberedLibrary(2, 3),
  playlists: [{ name: 'Drive', itemNames: ['Track 2.1', 'Track 1.1', 'Track 2.1', 'Track 1.3'] }],
};

type PrepareApp = (app: TestApp) => Promise<unknown>;

/** Signs in on the phone, kills the app and connects the car. `startApp` then starts the app without a screen. */
async function prepareCarLaunch(library = LIBRARY, prepareApp?: PrepareApp) {
  const server = await startTestServer({ library });
  const phoneApp = await launchTestApp({ accounts: [server] });
  await prepareApp?.(phoneApp);
  await phoneApp.adapters.waitForIdle();
  await phoneApp.adapters.killProcess();
  const adapters = createTestAdapters({ storage: phoneApp.adapters.storage });
  adapters.carBridge.emit({ type: 'connection', isConnected: true });
  return { server, adapters, startApp: () => launchTestApp({ adapters }) };
}

async function launchFromCar(library = LIBRARY, prepareApp?: PrepareApp): Promise<TestApp> {
  const { startApp } = await prepareCarLaunch(library, prepareApp);
  return startApp();
}

async function downloadSecondAlbum({ findItem, getActiveServer }: TestApp): Promise<void> {
  await getActiveServer().downloads.downloadItem(await findItem('album', 'Album 2'));
  await waitUntil(async () => (await findItem('album', 'Album 2')).downloadState === 'done');
}

/** Opens the rows named `titles`, one after the other, and returns the last list. */
async function browsePath({ adapters }: Pick<TestApp, 'adapters'>, titles: string[]): Promise<CarNode[]> {
  let nodes = await adapters.carBridge.browseNode(CAR_ROOT_NODE_ID);
  for (const title of titles) {
    nodes = await adapters.carBridge.browseNode(nodes.find((node) => node.title === title)?.id ?? '');
  }
  return nodes;
}

async function browseTitles(app: Pick<TestApp, 'adapters'>, titles: string[]): Promise<string[]> {
  return (await browsePath(app, titles)).map((node) => node.title);
}

async function selectRow(app: TestApp, titles: string[], rowIndex: number): Promise<void> {
  app.adapters.carBridge.emit({ type: 'select', nodeId: (await browsePath(app, titles))[rowIndex]?.id ?? '' });
}

/** Returns the titles of the current and the next track. */
async function waitForEngineTitles({ adapters: { audioEngine } }: TestApp) {
  await waitUntil(() => audioEngine.getPlayingTitle() !== null && audioEngine.nextTrack !== null);
  return [audioEngine.getPlayingTitle(), audioEngine.nextTrack?.metadata.title];
}

it('answers a browse request that arrived before the app started', async () => {
  const { adapters, startApp } = await prepareCarLaunch();
  const pendingTitles = browseTitles({ adapters }, []);

  await startApp();

  expect(await pendingTitles).toEqual(['Home', 'Playlists', 'Albums', 'Downloads']);
});

it("lists the enabled carousels in the user's order", async () => {
  const carousels = (['playlists', 'randomAlbums', 'recentlyAdded'] as const).map((key) => ({
    key,
    isEnabled: key !== 'randomAlbums',
  }));
  const { startApp } = await prepareCarLaunch(LIBRARY, (app) =>
    app.getActiveServer().library.views.updateValues({ carousels }),
  );

  expect(await browseTitles(await startApp(), ['Home'])).toEqual(['Playlists', 'Recently added']);
});

it('plays an album from the chosen track', async () => {
  const app = await launchFromCar();

  await selectRow(app, ['Albums', 'Album 2'], 2);

  expect(await waitForEngineTitles(app)).toEqual(['Track 2.2', 'Track 2.3']);
});

it('plays a playlist from the second copy of a track', async () => {
  const app = await launchFromCar();

  await selectRow(app, ['Playlists', 'Drive'], 3);

  expect(await waitForEngineTitles(app)).toEqual(['Track 2.1', 'Track 1.3']);
});

it('plays a carousel of tracks in the order shown', async () => {
  const { server, startApp } = await prepareCarLaunch(createNumberedLibrary(1, 3));
  for (const playCount of [1, 2, 3]) {
    server.state.setUserData(server.state.getItemByName('track', `Track 1.${playCount}`).id, { playCount });
  }
  const app = await startApp();
  await app.getActiveServer().sync.refreshLibrary();

  await selectRow(app, ['Home', 'Most played'], 2);

  expect(await waitForEngineTitles(app)).toEqual(['Track 1.2', 'Track 1.1']);
});

it('shuffles a list from its first row', async () => {
  const app = await launchFromCar();

  await selectRow(app, ['Albums'], 0);

  await waitForEngineTitles(app);
  expect(app.adapters.audioEngine.sessionControls?.isShuffleEnabled).toBe(true);
});

it("reaches every album within the car's row limit", async () => {
  const maxNodeCount = 12;
  const app = await launchFromCar(createNumberedLibrary(500, 0));
  async function listAlbumTitles(node: CarNode | undefined): Promise<string[]> {
    if (node?.kind !== 'browsable' || /^Album \d+$/.test(node.title)) {
      return node?.kind === 'browsable' ? [node.title] : [];
    }
    const children = await app.adapters.carBridge.browseNode(node.id, maxNodeCount);
    return (await Promise.all(children.slice(0, maxNodeCount).map(listAlbumTitles))).flat();
  }

  const titles = await listAlbumTitles((await browsePath(app, []))[2]);

  expect(titles).toEqual(Array.from({ length: 500 }, (_value, index) => `Album ${index + 1}`));
});

it('searches the library', async () => {
  const app = await launchFromCar();

  expect(await app.adapters.carBridge.searchNodes('DRIV')).toMatchObject([{ title: 'Drive', kind: 'browsable' }]);
});

it.each([
  ['album 2', ['Track 2.1', 'Track 2.2']],
  ['drive', ['Track 2.1', 'Track 1.1']],
])('plays the spoken request "%s"', async (query, expectedTitles) => {
  const app = await launchFromCar();

  app.adapters.carBridge.emit({ type: 'playFromSearch', query });

  expect(await waitForEngineTitles(app)).toEqual(expectedTitles);
});

it('tells two tracks of one name apart by the spoken artist', async () => {
  const albums = ['Ann', 'Bob'].map((name) => ({
    name: 'Hits',
    artistNames: [name],
    tracks: [{ name: 'Home' }, { name: `Encore of ${name}` }],
  }));
  const app = await launchFromCar({ albums });

  app.adapters.carBridge.emit({ type: 'playFromSearch', query: 'home by bob' });

  expect(await waitForEngineTitles(app)).toEqual(['Home', 'Encore of Bob']);
});

it('prefers the exact title of a spoken request to longer titles of the same artist', async () => {
  const albums = [
    { name: 'One Night', artistNames: ['Ann'], tracks: [{ name: 'One More' }, { name: 'Last' }] },
    { name: 'Debut', artistNames: ['Ann'], tracks: [{ name: 'One' }, { name: 'Two' }] },
  ];
  const app = await launchFromCar({ albums });

  app.adapters.carBridge.emit({ type: 'playFromSearch', query: 'One by Ann' });

  expect(await waitForEngineTitles(app)).toEqual(['One', 'Two']);
});

describe('before the track sync is complete', () => {
  async function launchWithIncompleteSync(prepareApp?: PrepareApp) {
    const { server, startApp } = await prepareCarLaunch(LIBRARY, prepareApp);
    const app = await startApp();
    await app.adapters.waitForIdle();
    app.getActiveServer().sync.store.setState({ completeTypes: ['album', 'playlist'] });
    return { app, server };
  }

  it('opens a downloaded album without the server', async () => {
    const { app, server } = await launchWithIncompleteSync(downloadSecondAlbum);

    server.faults.add({ type: 'stopped' });

    expect(await browseTitles(app, ['Downloads', 'Album 2'])).toContain('Track 2.1');
  });

  it('keeps playing the latest choice when an earlier one loads late', async () => {
    const { app, server } = await launchWithIncompleteSync();
    const removeFault = server.faults.add({ type: 'hang' });
    app.adapters.carBridge.emit({ type: 'playFromSearch', query: 'album 1' });
    app.adapters.carBridge.emit({ type: 'playFromSearch', query: 'drive' });
    await waitForEngineTitles(app);

    removeFault();
    await app.adapters.waitForIdle();

    expect(app.adapters.audioEngine.getPlayingTitle()).toBe('Track 2.1');
  });
});

it('explains a row that was listed before the server became unreachable', async () => {
  const { server, startApp } = await prepareCarLaunch();
  const app = await startApp();
  const { carBridge } = app.adapters;
  const [, trackNode] = await browsePath(app, ['Albums', 'Album 1']);
  await server.stop();
  await app.getActiveServer().session.connection.checkConnection();

  carBridge.emit({ type: 'select', nodeId: trackNode?.id ?? '' });
  await app.adapters.waitForIdle();

  expect(carBridge.errorMessages).toEqual([app.services.i18n.t('playback.offlineRefusal')]);
});

it('resumes the last queue from a play button', async () => {
  const app = await launchFromCar(LIBRARY, (phoneApp) => phoneApp.playAlbum('Album 2'));

  app.adapters.audioEngine.sendRemoteCommand({ type: 'play' });

  expect(await waitForEngineTitles(app)).toEqual(['Track 2.1', 'Track 2.2']);
});

it('lists and plays only downloads when the server is unreachable', async () => {
  const { server, startApp } = await prepareCarLaunch(LIBRARY, downloadSecondAlbum);
  await server.stop();
  const app = await startApp();
  await waitUntil(app.getActiveServer().library.isDownloadedOnly);

  await selectRow(app, ['Downloads', 'Album 2'], 1);

  expect(await browseTitles(app, ['Albums'])).toEqual(['Shuffle', 'Album 2']);
  expect(await waitForEngineTitles(app)).toEqual(['Track 2.1', 'Track 2.2']);
});

it('omits a download that has no finished track', async () => {
  const { server, startApp } = await prepareCarLaunch();
  const app = await startApp();
  server.faults.add({ type: 'hang', matches: ({ path }) => path.endsWith('/Download') });

  await app.getActiveServer().downloads.downloadItem(await app.findItem('album', 'Album 2'));

  expect(await browseTitles(app, ['Downloads'])).toEqual(['Nothing found.']);
});

it('shows a message when there is no server', async () => {
  expect(await browsePath(await launchTestApp(), ['Home'])).toMatchObject([
    { kind: 'message', title: 'No server is connected.' },
  ]);
});

it('shows a message after a failed sign-in', async () => {
  const { server, startApp } = await prepareCarLaunch();
  const app = await startApp();

  server.state.revokeTokens();
  app.adapters.networkMonitor.setState(WIFI);
  await waitUntil(() => app.adapters.carBridge.invalidatedNodeIds.length > 0);

  expect(await browseTitles(app, ['Home'])).toEqual(['You are signed out of this server.']);
});

it('refuses a row that was listed before the subscription expired', async () => {
  const app = await launchFromCar();
  const { audioEngine, carBridge } = app.adapters;
  const [shuffleNode] = await browsePath(app, ['Albums']);
  app.entitlementService.setState('expired');

  carBridge.emit({ type: 'select', nodeId: shuffleNode?.id ?? '' });

  await waitUntil(() => carBridge.errorMessages.length > 0);
  expect(carBridge.errorMessages).toEqual(['Playback needs an active subscription.']);
  expect(audioEngine.loadCalls).toEqual([]);
});
