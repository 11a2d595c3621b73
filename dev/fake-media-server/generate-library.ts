import { createSeededRandom } from '../seeded-random';
import type { Artwork } from './artwork/artwork';
import { ARTWORK_STYLES, type ArtworkStyle } from './artwork/artwork-styles';
import { type PaletteName, PALETTES } from './artwork/palettes';
import { AUDIO_FILES } from './audio/audio-files';
import { generateArtistNames, generateTitle } from './generate-names';
import type { AlbumDefinition, LibraryDefinition, PlaylistDefinition, TrackDefinition } from './library-definition';
import { pickElement, pickInteger, pickSkewedElement, type Random } from './random-values';

const TRACKS_PER_ARTIST = 25;
const TRACKS_PER_DISC = 16;
const MAX_PLAYLIST_COUNT = 40;
const LATEST_ACTIVITY_MS = Date.UTC(2023, 11, 30);
const HISTORY_SECONDS = 8 * 365 * 24 * 60 * 60;

const GENRE_NAMES = (
  'Rock,Pop,Electronic,Jazz,Classical,Hip-Hop,Folk,Indie Rock,Metal,Soul,R&B,Ambient,Blues,Country,Punk,Reggae,' +
  'Soundtrack,Latin,House,Techno,Funk,World,Drum & Bass,J-Pop,Flamenco,Chanson française,Música popular,Opera'
).split(',');
const STYLES = Object.keys(ARTWORK_STYLES) as ArtworkStyle[];
const PALETTE_NAMES = Object.keys(PALETTES) as PaletteName[];
const ALBUM_AUDIO_FILES = [AUDIO_FILES.flac, AUDIO_FILES.mp3, AUDIO_FILES.aac, AUDIO_FILES.alac];

/** Returns one music library of exactly `trackCount` tracks, in which a few artists, genres and words dominate. */
export function generateLibrary({ trackCount, seed }: { trackCount: number; seed: number }): LibraryDefinition {
  const getRandom = createSeededRandom(seed);
  const artistNames = generateArtistNames(getRandom, Math.ceil(trackCount / TRACKS_PER_ARTIST));
  const albums: AlbumDefinition[] = [];
  let remainingCount = trackCount;
  while (remainingCount > 0) {
    const albumTrackCount = Math.min(pickAlbumTrackCount(getRandom), remainingCount);
    albums.push(generateAlbum(getRandom, artistNames, albumTrackCount));
    remainingCount -= albumTrackCount;
  }
  const playlistCount = Math.min(Math.ceil(albums.length / 20), MAX_PLAYLIST_COUNT);
  return {
    albums,
    artists: artistNames
      .filter(() => getRandom() < 0.6)
      .map((name) => ({ name, artwork: generateArtwork(getRandom, 'portrait') })),
    playlists: Array.from({ length: playlistCount }, () => generatePlaylist(getRandom, albums)),
  };
}

function pickAlbumTrackCount(getRandom: Random): number {
  const percentile = getRandom();
  if (percentile < 0.1) {
    return pickInteger(getRandom, 1, 4);
  }
  return percentile < 0.95 ? pickInteger(getRandom, 8, TRACKS_PER_DISC) : pickInteger(getRandom, 20, 44);
}

function pickPastTimeMs(getRandom: Random): number {
  return LATEST_ACTIVITY_MS - pickInteger(getRandom, 0, HISTORY_SECONDS) * 1000;
}

function generateArtwork(getRandom: Random, style: ArtworkStyle): Artwork {
  return { style, palette: pickElement(getRandom, PALETTE_NAMES), seed: pickInteger(getRandom, 0, 1_000_000) };
}

function generateAlbum(getRandom: Random, artistNames: string[], trackCount: number): AlbumDefinition {
  const isCompilation = getRandom() < 0.05;
  const albumArtistName = isCompilation ? 'Various Artists' : pickSkewedElement(getRandom, artistNames);
  const isPlayed = getRandom() < 0.2;

  function generateTrack(index: number): TrackDefinition {
    const track: TrackDefinition = {
      name: generateTitle(getRandom),
      discNumber: Math.floor(index / TRACKS_PER_DISC) + 1,
      trackNumber: (index % TRACKS_PER_DISC) + 1,
    };
    if (isCompilation) {
      track.artistNames = [pickElement(getRandom, artistNames)];
    } else if (getRandom() < 0.05) {
      track.artistNames = [...new Set([albumArtistName, pickElement(getRandom, artistNames)])];
    }
    if (isPlayed) {
      track.playCount = 1 + Math.floor(getRandom() ** 4 * 60);
      track.lastPlayedAtMs = pickPastTimeMs(getRandom);
      track.isFavorite = getRandom() < 0.05;
    }
    return track;
  }

  return {
    name: getRandom() < 0.01 ? 'Greatest Hits' : generateTitle(getRandom),
    artistNames: [albumArtistName],
    genreNames: [
      ...new Set(Array.from({ length: pickInteger(getRandom, 1, 2) }, () => pickSkewedElement(getRandom, GENRE_NAMES))),
    ],
    year: getRandom() < 0.97 ? 2023 - Math.floor(getRandom() ** 2 * 65) : undefined,
    artwork: getRandom() < 0.95 ? generateArtwork(getRandom, pickElement(getRandom, STYLES)) : undefined,
    audioFile: pickSkewedElement(getRandom, ALBUM_AUDIO_FILES),
    addedAtMs: pickPastTimeMs(getRandom),
    isFavorite: getRandom() < 0.02,
    tracks: Array.from({ length: trackCount }, (_, index) => generateTrack(index)),
  };
}

function generatePlaylist(getRandom: Random, albums: AlbumDefinition[]): PlaylistDefinition {
  const entryCount = 5 + Math.floor(getRandom() ** 4 * Math.min(albums.length, 1000));
  return {
    name: generateTitle(getRandom),
    artwork: generateArtwork(getRandom, 'tiles'),
    itemNames: Array.from(
      { length: entryCount },
      () => pickElement(getRandom, pickElement(getRandom, albums).tracks).name,
    ),
  };
}
