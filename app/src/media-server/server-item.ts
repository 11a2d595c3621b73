export const ITEM_TYPES = ['artist', 'album', 'track', 'genre', 'playlist'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** A credit is an artist or a genre: an item that albums and tracks refer to by name. */
export function isCredit({ type }: { type: ItemType }): boolean {
  return type === 'artist' || type === 'genre';
}

export interface ItemImage {
  /** The item that owns the image: a track usually shows its album's. */
  itemId: string;
  tag: string;
  blurhash: string | null;
}

export interface UserData {
  isFavorite: boolean;
  isPlayed: boolean;
  playCount: number;
  lastPlayedAtMs: number | null;
}

/** An item of either server kind, parsed. */
export interface ServerItem {
  id: string;
  type: ItemType;
  name: string;
  albumId: string | null;
  albumName: string | null;
  /** Credits are joined by name, because an artist in two libraries has two ids. */
  artistNames: string[];
  albumArtistNames: string[];
  genreNames: string[];
  year: number | null;
  dateAddedMs: number | null;
  durationMs: number | null;
  discNumber: number | null;
  trackNumber: number | null;
  /** One lower-case file extension, such as `flac` or `m4a`. */
  container: string | null;
  /** The lower-case FFmpeg name, such as `alac` or `pcm_s16le`. */
  codec: string | null;
  image: ItemImage | null;
  /** `null` when the response carries none, as for Jellyfin's genres. */
  userData: UserData | null;
  etag: string | null;
}

export interface PlaylistEntry {
  /** Valid only until the next edit. From Jellyfin 10.10.2 it is the track's id, so copies of a track share it. */
  entryId: string;
  /** The index among all of the playlist's entries, including those that are not audio. */
  serverIndex: number;
  track: ServerItem;
}
