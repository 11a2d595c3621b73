import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import type { AlbumDefinition } from '../../../dev/fake-media-server/library-definition';
import { type PlaybackTest, relaunchPlayback, startPlaybackTest } from '../playback/start-playback-test';
import { createWriteServices } from './create-write-services';

const TRACK_NAMES = ['a', 'b', 'c', 'd', 'e'];
const TRACK_DURATION_MS = 30_000;
export const THRESHOLD_MS = 15_000;
export const PLAYED_USER_DATA = {
  isFavorite: true,
  isPlayed: true,
  playCount: 3,
  lastPlayedAtMs: Date.UTC(2020, 0, 1),
};

const ALBUM: AlbumDefinition = {
  name: 'Album',
  artistNames: ['Artist'],
  genreNames: ['Genre'],
  tracks: TRACK_NAMES.map((name) => ({ name, durationMs: TRACK_DURATION_MS })),
};

export type WriteTest = Awaited<ReturnType<typeof addWriteServices>>;

export const isStartReport = ({ path }: FakeRequest) => path === '/Sessions/Playing';
export const isFavoriteWrite = ({ path }: FakeRequest) => path.includes('FavoriteItems');
export const isPlayedWrite = ({ path }: FakeRequest) => path.includes('PlayedItems');
export const isUserDataWrite = ({ path }: FakeRequest) => path.endsWith('/UserData');

/** Starts a server and a synced app, by default with the downloaded tracks `a` to `e`, on a frozen clock. */
export async function startWriteTest(kind: ServerKind, extraAlbums: AlbumDefinition[] = []): Promise<WriteTest> {
  const app = await startPlaybackTest({ kind, albums: [ALBUM, ...extraAlbums] });
  app.server.state.playlistRefreshDelayMs = 0;
  await app.markDownloaded(TRACK_NAMES);
  return addWriteServices(app);
}

/** Kills the app and launches it again. */
export async function relaunchApp(app: WriteTest): Promise<WriteTest> {
  return addWriteServices(await relaunchPlayback(app));
}

async function addWriteServices(app: PlaybackTest) {
  const { engine, getItem, playback, runAction, server, session } = app;

  /** Ends the current listen without adding listening time. */
  async function skipTrack(): Promise<void> {
    await runAction(() => playback.seekToPosition(TRACK_DURATION_MS - 1));
    await runAction(engine.finishTrack);
  }

  async function playWholeTrack(name: string): Promise<void> {
    await app.playTracks([name]);
    await runAction(engine.finishTrack);
  }

  return {
    ...app,
    ...(await createWriteServices(app)),
    skipTrack,
    playWholeTrack,
    advancePosition: (durationMs: number) => runAction(() => engine.advancePosition(durationMs)),
    getServerUserData: (name: string) => server.state.getUserData(getItem(name).id),
    queryStoredItem: (name: string) =>
      session.database.reader
        .selectFrom('items')
        .selectAll()
        .where('name', '=', name)
        .where('removedAtMs', 'is', null)
        .executeTakeFirst(),
  };
}
