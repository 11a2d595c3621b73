import type { Clock } from '../../app/src/adapters/clock';
import { AUDIO_FILES } from '../../dev/fake-media-server/audio/audio-files';
import type { AlbumDefinition, LibraryDefinition } from '../../dev/fake-media-server/library-definition';
import { getCyclicElement } from '../../dev/fake-media-server/random-values';
import type { FakeMediaServer } from '../../dev/fake-media-server/start-fake-media-server';
import { type FakeRendererOptions, startFakeRenderer } from '../../dev/fake-renderer/start-fake-renderer';
import { registerCleanup } from '../support/cleanup';
import { ARTWORK, createNumberedAlbum } from '../support/create-numbered-library';
import { startReverseProxy } from '../support/reverse-proxy';
import { startTestServer, type TestAccount } from '../support/test-server';

/** The fake renderer plays every track for the same time. */
export const TRACK_DURATION_MS = 120_000;

const ALBUM_COUNT = 30;
const TRACKS_PER_ALBUM = 6;

export type SoakNetwork = Awaited<ReturnType<typeof startSoakNetwork>>;

export function createSoakAlbum(albumNumber: number): AlbumDefinition {
  const album = createNumberedAlbum(albumNumber, TRACKS_PER_ALBUM);
  return {
    ...album,
    artwork: ARTWORK,
    audioFile: getCyclicElement([AUDIO_FILES.flac, AUDIO_FILES.alac, AUDIO_FILES.mp3], albumNumber),
    tracks: album.tracks.map((track) => ({ ...track, durationMs: TRACK_DURATION_MS })),
  };
}

function createLibrary(firstAlbumNumber: number): LibraryDefinition {
  const albumNumbers = Array.from({ length: ALBUM_COUNT }, (_value, index) => firstAlbumNumber + index);
  const itemNames = albumNumbers.slice(0, 10).map((albumNumber) => `Track ${albumNumber}.1`);
  return { albums: albumNumbers.map(createSoakAlbum), playlists: [{ name: 'Mix', itemNames }] };
}

/**
 * Starts a Jellyfin with a local address and a proxy that demands a header, an Emby, the renderer that the user casts
 * to, and one that the user never picks. No track name is on both servers.
 */
export async function startSoakNetwork(clock: Clock) {
  async function startRenderer(options: FakeRendererOptions) {
    const renderer = await startFakeRenderer({ clock, trackDurationMs: TRACK_DURATION_MS, ...options });
    registerCleanup(renderer.close);
    return renderer;
  }

  const jellyfin = await startTestServer({ kind: 'jellyfin', clock, library: createLibrary(1) });
  const emby = await startTestServer({ kind: 'emby', clock, library: createLibrary(ALBUM_COUNT + 1) });
  const proxy = await startReverseProxy(jellyfin.url);
  const accounts: TestAccount[] = [
    { ...jellyfin, url: proxy.url, localUrl: jellyfin.url, customHeaders: proxy.customHeaders },
    emby,
  ];
  const serversByOrigin = new Map([
    [jellyfin.url, jellyfin],
    [new URL(proxy.url).origin, jellyfin],
    [emby.url, emby],
  ]);

  return {
    accounts,
    proxy,
    servers: { jellyfin, emby },
    renderer: await startRenderer({ name: 'Chosen' }),
    otherRenderer: await startRenderer({ name: 'Other' }),
    findServer: (url: string): FakeMediaServer | undefined => serversByOrigin.get(new URL(url).origin),
  };
}
