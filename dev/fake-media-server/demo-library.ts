import { createSeededRandom } from '../seeded-random';
import type { Artwork } from './artwork/artwork';
import type { PaletteName } from './artwork/palettes';
import { AUDIO_FILES } from './audio/audio-files';
import { DEMO_ALBUMS, DEMO_TRACK_NAMES } from './demo-albums';
import type {
  AlbumDefinition,
  ArtistDefinition,
  LibraryDefinition,
  PlaylistDefinition,
  TrackDefinition,
} from './library-definition';
import { getCyclicElement, pickInteger, pickSample, type Random } from './random-values';

const DAY_MS = 24 * 60 * 60_000;
const LATEST_ACTIVITY_MS = Date.UTC(2023, 11, 30, 21);

const TWO_DISC_ALBUM_NAME = 'The Long Meridian';
const TRACKS_PER_DISC = 5;
const LIVE_ALBUM_NAMES = ['Live at the Boathouse', 'One Night in Lisbon'];
const COMPILATION_ARTIST_NAME = 'Various Artists';
const COMPILATION_CREDITS = [
  ['Mimi Okonkwo'],
  ['Velour Arcade', 'Odessa Marlowe'],
  ['Lucía Almenar'],
  ['The Paper Harbors'],
  ['Wren Calloway'],
  ['Tobias Finch'],
];

const BAND_NAME = /^(?:The|Los) |Quartet|Trio|Philharmonic|Ghosts|Arcade|Almanac|シグナル/;
const ARTIST_PALETTES: PaletteName[] = ['dusk', 'harbor', 'brass', 'midnight', 'ember', 'neon', 'forest'];
const ALBUM_AUDIO_FILES = [
  AUDIO_FILES.flac,
  AUDIO_FILES.flac,
  AUDIO_FILES.flac,
  AUDIO_FILES.alac,
  AUDIO_FILES.mp3,
  AUDIO_FILES.aac,
];

/** Returns the same library on every call. Its live albums are in a second music library. */
export function createDemoLibrary(): LibraryDefinition {
  const getRandom = createSeededRandom(7);
  const albums = DEMO_ALBUMS.map(([name, artistName, year, genreName, style, palette], index): AlbumDefinition => {
    const trackNames = DEMO_TRACK_NAMES[name]?.split('|') ?? [];
    const tracks = trackNames.map((trackName, trackIndex) => createTrack(name, artistName, trackName, trackIndex));
    return {
      name,
      artistNames: [artistName],
      year,
      genreNames: [genreName],
      artwork: { style, palette, seed: index + 1 },
      audioFile: getCyclicElement(ALBUM_AUDIO_FILES, index),
      libraryName: LIVE_ALBUM_NAMES.includes(name) ? 'Live Recordings' : undefined,
      addedAtMs: LATEST_ACTIVITY_MS - (30 + index * 3) * DAY_MS,
      isFavorite: index % 5 === 2,
      tracks: index % 3 === 1 ? addPlayHistory(getRandom, tracks) : tracks,
    };
  });
  return {
    albums,
    looseTracks: [
      { name: 'Track 01', audioFile: AUDIO_FILES.mp3 },
      { name: 'rehearsal_take3_final', audioFile: AUDIO_FILES.aac },
      { name: 'Kitchen Demo', artistNames: ['Juniper Vale'], albumName: 'Unreleased' },
    ].map((track) => ({ ...track, addedAtMs: LATEST_ACTIVITY_MS - 365 * DAY_MS })),
    artists: createArtists(),
    playlists: createPlaylists(getRandom, albums),
    audiobooks: [{ name: 'A Short History of Tides', authorName: 'Edmund Sayle' }],
    videoNames: ['Holiday Film'],
  };
}

function createTrack(albumName: string, artistName: string, name: string, index: number): TrackDefinition {
  if (albumName === TWO_DISC_ALBUM_NAME) {
    return { name, discNumber: Math.floor(index / TRACKS_PER_DISC) + 1, trackNumber: (index % TRACKS_PER_DISC) + 1 };
  }
  if (artistName === COMPILATION_ARTIST_NAME) {
    return { name, artistNames: getCyclicElement(COMPILATION_CREDITS, index) };
  }
  return { name: albumName.startsWith('Symphony') ? `${albumName}: ${name}` : name };
}

function addPlayHistory(getRandom: Random, tracks: TrackDefinition[]): TrackDefinition[] {
  const albumPlayedAtMs = LATEST_ACTIVITY_MS - pickInteger(getRandom, 1, 28 * 24) * 60 * 60_000;
  return tracks.map((track, index) => ({
    ...track,
    isFavorite: getRandom() < 0.25,
    playCount: pickInteger(getRandom, 1, 24),
    lastPlayedAtMs: albumPlayedAtMs + index * 60_000,
  }));
}

function createArtists(): ArtistDefinition[] {
  const names = new Set(DEMO_ALBUMS.map(([, artistName]) => artistName));
  names.delete(COMPILATION_ARTIST_NAME);
  return [...names].map((name, index) => ({
    name,
    artwork: {
      style: BAND_NAME.test(name) ? 'band' : 'portrait',
      palette: getCyclicElement(ARTIST_PALETTES, index),
      seed: index,
    },
    isFavorite: index % 6 === 4,
  }));
}

function createPlaylists(getRandom: Random, albums: AlbumDefinition[]): PlaylistDefinition[] {
  function createPlaylist(name: string, genreNames: string[], artwork: Omit<Artwork, 'seed'>): PlaylistDefinition {
    const genreAlbums = albums.filter((album) => album.genreNames?.some((genreName) => genreNames.includes(genreName)));
    const trackNames = genreAlbums.flatMap((album) => album.tracks.map((track) => track.name));
    const itemNames = pickSample(getRandom, trackNames, pickInteger(getRandom, 10, 18));
    return { name, itemNames, artwork: { ...artwork, seed: name.length } };
  }

  return [
    { ...createPlaylist('Slow Mornings', ['Folk', 'Soul'], { style: 'dunes', palette: 'blossom' }), isFavorite: true },
    createPlaylist('Deep Focus', ['Ambient', 'Classical'], { style: 'rings', palette: 'harbor' }),
    createPlaylist('After Dark', ['Electronic', 'Hip-Hop', 'Pop'], { style: 'skyline', palette: 'dusk' }),
    createPlaylist('Open Road', ['Rock', 'Indie Rock'], { style: 'mountains', palette: 'desert' }),
    { ...createPlaylist('Family Dinner', ['Jazz', 'Latin'], { style: 'tiles', palette: 'olive' }), isReadOnly: true },
    { name: 'Movie Night', itemNames: ['Holiday Film'] },
  ];
}
