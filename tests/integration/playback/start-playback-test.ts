import type { AudioCodec } from '../../../app/src/adapters/audio-engine';
import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import type { AlbumDefinition } from '../../../dev/fake-media-server/library-definition';
import type { FakeMediaServer } from '../../../dev/fake-media-server/start-fake-media-server';
import { registerCleanup } from '../../support/cleanup';
import { createTestAdapters, type TestAdapterOptions } from '../../support/create-test-adapters';
import { createTestPlayback } from '../../support/create-test-playback';
import { startTestServer } from '../../support/test-server';

export const TRACK_DURATION_MS = 120_000;
/** Covers the longest backoff delay. */
export const RETRY_WAIT_MS = 8000;

export type PlaybackTest = Awaited<ReturnType<typeof launchPlayback>>;

interface PlaybackTestOptions extends TestAdapterOptions {
  kind?: ServerKind;
  albums?: AlbumDefinition[];
  canTranscode?: boolean;
  supportedCodecs?: AudioCodec[];
}

/** Returns `a1`, `a2` and so on for the album `a`. */
export function createTrackNames(albumName: string, trackCount: number): string[] {
  return Array.from({ length: trackCount }, (_value, index) => `${albumName}${index + 1}`);
}

export function createAlbum(name: string, trackCount: number, fields?: Partial<AlbumDefinition>): AlbumDefinition {
  const trackNames = createTrackNames(name, trackCount);
  return {
    name,
    tracks: trackNames.map((trackName) => ({ name: trackName, durationMs: TRACK_DURATION_MS })),
    ...fields,
  };
}

/** Starts a server, by default with the FLAC tracks `a1` to `a25`, and playback on a frozen clock. */
export async function startPlaybackTest(options: PlaybackTestOptions = {}): Promise<PlaybackTest> {
  const { kind = 'jellyfin', albums = [createAlbum('a', 25)], canTranscode = true } = options;
  const server = await startTestServer({ kind, library: { albums } });
  server.state.user.canTranscode = canTranscode;
  return launchPlayback(server, options);
}

/** Kills the app and launches it again. */
export async function relaunchPlayback({ adapters, server }: PlaybackTest): Promise<PlaybackTest> {
  await adapters.killProcess();
  return launchPlayback(server, { storage: adapters.storage });
}

async function launchPlayback(server: FakeMediaServer, options: PlaybackTestOptions) {
  const adapters = createTestAdapters({ isClockFrozen: true, ...options });
  const engine = adapters.audioEngine;
  engine.supportedCodecs = options.supportedCodecs ?? engine.supportedCodecs;
  const testPlayback = await createTestPlayback(adapters, server);
  const { getItem, runAction, session } = testPlayback;
  const isServerOnline = () => session.connection.store.getState().status === 'online';
  engine.getLoadResult = ({ source }) => (source.kind === 'file' || isServerOnline() ? 'ready' : 'network');
  await adapters.waitForIdle();
  registerCleanup(() => expect(adapters.loggedErrors).toEqual([]));

  /** Clears the server's faults, stops it unless `isReachable`, and waits for the app's connection check. */
  function setServerReachable(isReachable: boolean): Promise<void> {
    server.faults.clear();
    if (!isReachable) {
      server.faults.add({ type: 'stopped' });
    }
    return runAction(session.connection.checkConnection);
  }

  async function markDownloaded(names: string[]): Promise<void> {
    for (const name of names) {
      await session.database.runTransaction(['downloads'], (transaction) =>
        transaction
          .insertInto('trackFiles')
          .values({ trackId: getItem(name).id, quality: 'original', state: 'done', path: `${name}.flac`, sizeBytes: 1 })
          .execute(),
      );
    }
    await adapters.waitForIdle();
  }

  function stallRepeatedly(stallCount: number): Promise<void> {
    return runAction(() => {
      for (let stallIndex = 0; stallIndex < stallCount; stallIndex += 1) {
        engine.stallTrack();
      }
    });
  }

  return { ...testPlayback, server, engine, setServerReachable, markDownloaded, stallRepeatedly };
}
