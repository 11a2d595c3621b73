import type { Artwork } from './artwork/artwork';
import type { AudioFile } from './audio/audio-files';

/** The first user's data. */
export interface UserDataDefinition {
  isFavorite?: boolean;
  playCount?: number;
  lastPlayedAtMs?: number;
}

/** A track takes each omitted field from its album, and its number from its index. `null` means untagged. */
export interface TrackDefinition extends UserDataDefinition {
  name: string;
  artistNames?: string[];
  genreNames?: string[];
  discNumber?: number | null;
  trackNumber?: number | null;
  audioFile?: AudioFile;
  /** Defaults to the file's duration. HLS and AAC transcodes are looped or cut to this duration. */
  durationMs?: number | null;
}

/** A track outside any album directory. It can have an album tag, but has no album id. */
export interface LooseTrackDefinition extends TrackDefinition {
  albumName?: string;
  libraryName?: string;
  addedAtMs?: number;
}

export interface AlbumDefinition extends Pick<UserDataDefinition, 'isFavorite'> {
  name: string;
  tracks: TrackDefinition[];
  /** The album artists. */
  artistNames?: string[];
  genreNames?: string[];
  year?: number;
  artwork?: Artwork;
  /** Defaults to the bundled FLAC file. */
  audioFile?: AudioFile;
  /** Defaults to `Music`. A music library of this name is created on first use. */
  libraryName?: string;
  addedAtMs?: number;
}

/** Describes an artist that some track or album credits. */
export interface ArtistDefinition extends Pick<UserDataDefinition, 'isFavorite'> {
  name: string;
  artwork?: Artwork;
}

export interface PlaylistDefinition extends Pick<UserDataDefinition, 'isFavorite'> {
  name: string;
  /** Each name selects the first track or video of that name. */
  itemNames: string[];
  artwork?: Artwork;
  /** Makes it a public playlist of the second user, which the first user cannot edit. */
  isReadOnly?: boolean;
}

/** The initial content of a fake server. */
export interface LibraryDefinition {
  albums: AlbumDefinition[];
  looseTracks?: LooseTrackDefinition[];
  artists?: ArtistDefinition[];
  playlists?: PlaylistDefinition[];
  audiobooks?: { name: string; authorName: string }[];
  videoNames?: string[];
}
