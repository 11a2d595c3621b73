import { queryDownloadPage } from '../../../app/src/features/downloads/download-queries';
import { queryFirstItems } from '../../../app/src/features/library/list-queries';
import { signInToSavedServer } from '../../../app/src/features/servers/sign-in-flows';
import type { AlbumDefinition } from '../../../dev/fake-media-server/library-definition';
import { registerCleanup } from '../../support/cleanup';
import { ARTWORK, createNumberedAlbum } from '../../support/create-numbered-library';
import { createSignInContext } from '../../support/create-sign-in-context';
import { launchTestApp } from '../../support/launch-test-app';
import { getServerSnapshot, queryDatabaseSnapshot } from '../../support/library-snapshot';
import { SERVER_KINDS, startTestServer } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';

const ALBUM_1 = { ...createNumberedAlbum(1, 2), artwork: ARTWORK };
const ALBUM_2 = { ...createNumberedAlbum(2, 2), artwork: { ...ARTWORK, seed: 2 } };

describe.each(SERVER_KINDS)('a rebuilt %s that gives the ids of Album 1 to Album 2', (kind) => {
  async function launchApp() {
    const server = await startTestServer({ kind, library: { albums: [ALBUM_1, ALBUM_2] } });
    const app = await launchTestApp({ accounts: [server], isClockFrozen: true });
    const { session } = app.getActiveServer();
    const { reader } = session.database;
    registerCleanup(() => expect(app.adapters.loggedErrors).toEqual([]));

    async function downloadAlbum(): Promise<void> {
      const { downloads } = app.getActiveServer();
      await downloads.downloadItem(await app.findItem('album', 'Album 1'));
      await waitUntil(() => downloads.store.getState().activity === 'idle');
    }

    async function stopServer(): Promise<void> {
      await server.stop();
      await session.connection.checkConnection();
    }

    /** Starts a new server at the same address, signs in to it and syncs. */
    async function rebuildServer(albums: AlbumDefinition[] = [ALBUM_2, ALBUM_1], systemId?: string) {
      await stopServer();
      const rebuiltServer = await startTestServer({ kind, port: server.port, name: 'Rebuilt', library: { albums } });
      rebuiltServer.state.systemId = systemId ?? rebuiltServer.state.systemId;
      const method = { type: 'password', userName: server.userName, password: server.password } as const;
      await signInToSavedServer(createSignInContext(app.services), session.getServer(), method);
      await session.connection.checkConnection();
      await app.waitForSync();
      await app.adapters.waitForIdle();
      return rebuiltServer.state;
    }

    async function queryDownloadedTrackNames(): Promise<string[]> {
      const query = { type: 'track', sort: 'name', isDescending: false, isDownloadedOnly: true } as const;
      return (await queryFirstItems(reader, query, 10)).map((track) => track.name);
    }

    return { ...app, session, reader, downloadAlbum, stopServer, rebuildServer, queryDownloadedTrackNames };
  }

  it('is synced again', async () => {
    const app = await launchApp();

    const state = await app.rebuildServer();

    expect(await queryDatabaseSnapshot(app.session.database)).toEqual(getServerSnapshot(state));
  });

  it('is recognized by its new user id when it has kept its own id', async () => {
    const app = await launchApp();

    const state = await app.rebuildServer([ALBUM_2, ALBUM_1], app.session.getServer().systemId);

    expect(await queryDatabaseSnapshot(app.session.database)).toEqual(getServerSnapshot(state));
  });

  it('keeps a download with its album and tracks', async () => {
    const app = await launchApp();
    await app.downloadAlbum();

    const state = await app.rebuildServer();

    expect(await queryDownloadPage(app.reader, { offset: 0, limit: 10 })).toMatchObject([
      { item: { id: state.getItemByName('album', 'Album 1').id }, state: 'done', hasChanged: false },
    ]);
    expect(await app.queryDownloadedTrackNames()).toEqual(['Track 1.1', 'Track 1.2']);
  });

  it('keeps downloaded artwork with its album', async () => {
    const app = await launchApp();
    await app.downloadAlbum();
    const filePath = (await app.findItem('album', 'Album 1')).image?.filePath;

    const state = await app.rebuildServer();

    const itemId = state.getItemByName('album', 'Album 1').id;
    expect((await app.findItem('album', 'Album 1')).image).toMatchObject({ itemId, filePath });
    expect((await app.findItem('album', 'Album 2')).image).toMatchObject({ filePath: null });
  });

  it('keeps a download that it no longer has, apart from the tracks that took its ids', async () => {
    const app = await launchApp();
    await app.downloadAlbum();

    await app.rebuildServer([ALBUM_2]);

    expect(await app.queryDownloadedTrackNames()).toEqual(['Track 1.1', 'Track 1.2']);
  });

  it('streams a queued track under its new id', async () => {
    const app = await launchApp();
    await app.playAlbum('Album 1');
    app.getActiveServer().playback.pause();
    const state = await app.rebuildServer();

    app.getActiveServer().playback.play();
    await app.adapters.waitForIdle();

    const trackId = state.getItemByName('track', 'Track 1.1').id;
    expect(app.adapters.audioEngine.currentTrack?.source.url).toContain(`/Audio/${trackId}/`);
  });

  it('skips a queued track that it no longer has', async () => {
    const app = await launchApp();
    await app.playAlbum('Album 1');
    await app.rebuildServer([ALBUM_2]);
    app.adapters.audioEngine.getLoadResult = () => 500;

    app.getActiveServer().playback.play();
    await app.adapters.waitForIdle();

    expect(app.getActiveServer().playback.store.getState().status).toBe('ended');
  });

  async function storeOfflineReports(app: Awaited<ReturnType<typeof launchApp>>): Promise<void> {
    await app.downloadAlbum();
    await app.stopServer();
    await app.playAlbum('Album 1');
    app.adapters.audioEngine.finishTrack();
    await app.getActiveServer().favorites.setFavorite((await app.findItem('track', 'Track 1.1')).id, true);
  }

  it.each([
    ['receives pending reports under the new id of their track', [ALBUM_2, ALBUM_1], ['Track 1.1']],
    ['receives no pending report of a track that it no longer has', [ALBUM_2], []],
  ])('%s', async (_description, albums, expectedNames) => {
    const app = await launchApp();
    await storeOfflineReports(app);

    const state = await app.rebuildServer(albums);

    const items = Object.values(getServerSnapshot(state).items);
    expect(items.filter((item) => item.isFavorite || item.playCount > 0)).toEqual(
      expectedNames.map((name) => ({ name, isFavorite: true, playCount: 1 })),
    );
  });
});
