import { existsSync } from 'node:fs';
import { queryDownloadPage } from '../../../app/src/features/downloads/download-queries';
import { queryAvailablePlaylistTracks } from '../../../app/src/features/library/playlist-tracks';
import type { FakeMediaServer } from '../../../dev/fake-media-server/start-fake-media-server';
import { ARTWORK } from '../../support/create-numbered-library';
import { SERVER_KINDS } from '../../support/test-server';
import { type DownloadApp, FLAC_HASH, startDownloadTest, startSlowTransfer } from './start-download-test';

const EMPTY_SUMMARY = { sizeBytes: 0, trackCount: 0, readyTrackCount: 0, failedTrackCount: 0 };

async function setPlaylistTracks(app: DownloadApp, { state }: FakeMediaServer, trackNames: string[]): Promise<void> {
  const itemIds = trackNames.map((name) => state.getItemByName('track', name).id);
  state.updatePlaylist(state.getItemByName('playlist', 'Mix').id, { itemIds });
  await app.syncLibrary();
}

async function listOfflinePlaylistTracks(app: DownloadApp): Promise<string[]> {
  const tracks = await queryAvailablePlaylistTracks(app.reader, (await app.findItem('Mix')).id, true);
  return tracks.map((track) => track.name);
}

describe.each(SERVER_KINDS)('on %s', (kind) => {
  it("downloads an album's originals", async () => {
    const { app } = await startDownloadTest({ kind });

    await app.downloadItem('Album 1');

    expect(await app.queryDownload('Album 1')).toMatchObject({ state: 'done', readyTrackCount: 4, trackCount: 4 });
    expect(await app.hashTrack('Track 1.4')).toBe(FLAC_HASH);
    expect(app.adapters.loggedErrors).toEqual([]);
  });

  it.each([
    ['albums', 'Album 1', 4],
    ['albumArtists', 'Artist 2', 3],
    ['genres', 'Rock', 7],
  ] as const)('downloads all tracks of one of the %s before the first sync', async (listing, name, readyTrackCount) => {
    const { app, server } = await startDownloadTest({ kind, shouldSync: false });
    const query = { listing, libraryId: server.state.getLibraries()[0]?.id, limit: 10 };
    await app.sync.fetchContent({ type: 'queries', queries: [query] }, app.session.signal);

    await app.downloadItem(name);

    expect(await app.queryDownload(name)).toMatchObject({ state: 'done', readyTrackCount, hasChanged: false });
  });

  it("stores a single track's album before the first sync", async () => {
    const { app, server } = await startDownloadTest({ kind, shouldSync: false });
    const query = { listing: 'tracks', libraryId: server.state.getLibraries()[0]?.id, limit: 10 } as const;
    await app.sync.fetchContent({ type: 'queries', queries: [query] }, app.session.signal);

    await app.downloadItem('Track 2.1');

    expect(await app.listOfflineNames('album')).toEqual(['Album 2']);
  });
});

it('stores the artwork and counts it in the total', async () => {
  const { app } = await startDownloadTest();

  await app.downloadItem('Track 1.1');

  const { image } = await app.findItem('Album 1');
  expect(existsSync(app.resolvePath(image?.filePath ?? 'missing'))).toBe(true);
  expect((await app.querySummary()).sizeBytes).toBe(await app.getDiskBytes());
});

it('replaces changed artwork on an update', async () => {
  const { app, server } = await startDownloadTest();
  await app.downloadItem('Album 1');
  const album = await app.findItem('Album 1');
  server.state.updateItem(album.id, { artwork: { ...ARTWORK, seed: 2 } });
  await app.syncLibrary();

  await app.downloads.updateDownload(album.id);
  await app.finishQueue();

  expect((await app.findItem('Album 1')).image?.filePath).not.toBe(album.image?.filePath);
  expect((await app.querySummary()).sizeBytes).toBe(await app.getDiskBytes());
});

it('stores a track of an album and a playlist once', async () => {
  const { app } = await startDownloadTest();

  await app.downloadItem('Album 2');
  await app.downloadItem('Mix');

  expect((await app.listFiles()).filter((file) => file.name.endsWith('.mp3'))).toHaveLength(2);
  expect(await app.querySummary()).toMatchObject({ trackCount: 3, readyTrackCount: 3 });
});

it('counts a track that a playlist repeats once', async () => {
  const { app, server } = await startDownloadTest({ kind: 'emby' });
  await setPlaylistTracks(app, server, ['Track 2.1', 'Track 2.1']);

  await app.downloadItem('Mix');

  const sizeBytes = await app.getDiskBytes();
  expect(await app.queryDownload('Mix')).toMatchObject({ state: 'done', trackCount: 1, sizeBytes });
});

it('keeps a shared track until its last download is deleted', async () => {
  const { app } = await startDownloadTest();
  await app.downloadItem('Album 1');
  await app.downloadItem('Mix');

  await app.deleteDownload('Album 1');
  expect(await app.hashTrack('Track 1.1')).toBe(FLAC_HASH);

  await app.deleteDownload('Mix');
  expect(await app.listFiles()).toEqual([]);
});

it('clears finished and running downloads', async () => {
  const { app, server } = await startDownloadTest();
  await app.downloadItem('Album 2');
  await startSlowTransfer(app, server);

  await app.downloads.clearDownloads();

  expect(await app.querySummary()).toEqual(EMPTY_SUMMARY);
  expect(await app.listFiles()).toEqual([]);
  expect(app.downloads.store.getState().activity).toBe('idle');
});

it("deletes only an artist's own albums", async () => {
  const { app } = await startDownloadTest();
  await app.downloadItem('Rock');

  await app.deleteDownload('Artist 2');

  expect(await app.listOfflineNames('album')).toEqual(['Album 1']);
  expect(await app.queryDownload('Artist 2')).toBeNull();
});

it('reports an artist with an album that is not downloaded as changed', async () => {
  const { app } = await startDownloadTest();

  await app.downloadItem('Album 2');

  expect(await app.queryDownload('Artist 2')).toMatchObject({ trackCount: 2, hasChanged: true });
});

it('pages downloads from the newest', async () => {
  const { app } = await startDownloadTest();
  for (const name of ['Album 2', 'Mix', 'Track 3.1']) {
    await app.downloadItem(name);
  }

  const page = await queryDownloadPage(app.reader, { offset: 1, limit: 2 });

  expect(page.map((download) => download.item.name)).toEqual(['Mix', 'Album 2']);
});

it('keeps the downloaded order of a playlist that has changed', async () => {
  const { app, server } = await startDownloadTest();
  await app.downloadItem('Mix');

  await setPlaylistTracks(app, server, ['Track 1.1', 'Track 2.1']);

  expect(await listOfflinePlaylistTracks(app)).toEqual(['Track 2.1', 'Track 1.1']);
  expect(await app.queryDownload('Mix')).toMatchObject({ hasChanged: true });
});

it("updates a download to the playlist's current tracks", async () => {
  const { app, server } = await startDownloadTest();
  await app.downloadItem('Mix');
  await setPlaylistTracks(app, server, ['Track 2.2', 'Track 2.1']);

  await app.downloads.updateDownload((await app.findItem('Mix')).id);
  await app.finishQueue();

  expect(await listOfflinePlaylistTracks(app)).toEqual(['Track 2.2', 'Track 2.1']);
  expect(await app.queryDownload('Mix')).toMatchObject({ hasChanged: false, sizeBytes: await app.getDiskBytes() });
});

it('keeps a track that the server has removed until its download is deleted', async () => {
  const { app, server } = await startDownloadTest();
  await app.downloadItem('Album 3');
  server.state.removeItem((await app.findItem('Album 3')).id);
  await app.syncLibrary();
  expect(await app.listOfflineNames('track')).toEqual(['Track 3.1']);

  await app.deleteDownload('Album 3');

  expect(await app.listOfflineNames('track')).toEqual([]);
});

it('refuses an update that would empty a download', async () => {
  const { app, server } = await startDownloadTest();
  await app.downloadItem('Album 3');
  const album = await app.findItem('Album 3');
  server.state.removeItem(album.id);
  await app.syncLibrary();

  await expect(app.downloads.updateDownload(album.id)).rejects.toMatchObject({ reason: 'nothingToDownload' });

  expect(await app.queryDownload('Album 3')).toMatchObject({ readyTrackCount: 1, hasChanged: false });
});
