import type { ServerItem } from '../media-server/server-item';

/** Returns an item that has no tags and no user data. */
export function createUntaggedItem(identity: Pick<ServerItem, 'id' | 'type' | 'name'>): ServerItem {
  return {
    ...identity,
    albumId: null,
    albumName: null,
    artistNames: [],
    albumArtistNames: [],
    genreNames: [],
    year: null,
    dateAddedMs: null,
    durationMs: null,
    discNumber: null,
    trackNumber: null,
    container: null,
    codec: null,
    image: null,
    userData: null,
    etag: null,
  };
}
