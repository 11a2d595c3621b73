/** `artists` lists track credits and `albumArtists` album credits. Only their union is complete. */
export type ItemListing = 'albums' | 'tracks' | 'artists' | 'albumArtists' | 'genres' | 'playlists';

/** `stable` is the fastest deterministic order for a full pass. No server breaks ties by id. */
export type ItemSort = 'stable' | 'name' | 'dateAdded' | 'year' | 'artist' | 'lastPlayed' | 'playCount';

export interface ItemQuery {
  listing: ItemListing;
  /** Without it, a listing also covers libraries that are not music. Playlists belong to no library and ignore it. */
  libraryId?: string;
  startIndex?: number;
  limit: number;
  /** Defaults to `stable`. */
  sort?: ItemSort;
  isDescending?: boolean;
  /** Matches metadata saved at or after this server time. Jellyfin ignores it for artists and genres. */
  changedSinceMs?: number;
  isFavorite?: true;
  /** Only for tracks: the servers record no plays on other types. */
  isPlayed?: true;
  genreId?: string;
  artistId?: string;
  albumArtistId?: string;
  /** Jellyfin 12 considers only three times `limit` candidates, which truncates `totalCount` and later pages. */
  searchTerm?: string;
}
