import type { ItemType } from '../../../app/src/media-server/server-item';
import type { Artwork } from '../artwork/artwork';
import type { AudioFile } from '../audio/audio-files';

export type FakeItemType = ItemType | 'audiobook' | 'video';

export interface FakeLibrary {
  id: string;
  name: string;
  collectionType: 'music' | 'books' | 'movies';
}

export interface ItemMetadata {
  name: string;
  albumName: string | null;
  artistNames: readonly string[];
  albumArtistNames: readonly string[];
  genreNames: readonly string[];
  year: number | null;
  discNumber: number | null;
  trackNumber: number | null;
  durationMs: number | null;
  audioFile: AudioFile | null;
  artwork: Artwork | null;
  addedAtMs: number;
}

/** Change an item only through the state's functions, which keep `savedAtMs`, `revision` and the query cache right. */
export interface FakeItem extends Readonly<ItemMetadata> {
  readonly id: string;
  readonly type: FakeItemType;
  /** `null` for artists, genres and playlists. */
  readonly libraryId: string | null;
  readonly albumId: string | null;
  /** The server's DateLastSaved. */
  readonly savedAtMs: number;
  /** Counts this item's saves. The Etag derives from it. */
  readonly revision: number;
}

export type NewItem = Pick<FakeItem, 'type' | 'name'> & Partial<ItemMetadata & Pick<FakeItem, 'libraryId' | 'albumId'>>;

export const TYPE_NAMES: Record<FakeItemType, string> = {
  artist: 'MusicArtist',
  album: 'MusicAlbum',
  track: 'Audio',
  genre: 'MusicGenre',
  playlist: 'Playlist',
  audiobook: 'AudioBook',
  video: 'Movie',
};
