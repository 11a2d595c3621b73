import type { ServerItem } from '../../app/src/media-server/server-item';

/** Returns an untagged track, with `fields` applied. Its id defaults to its name. */
export function createServerItem(fields: Partial<ServerItem> & { name: string }): ServerItem {
  return {
    id: fields.name,
    type: 'track',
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
    userData: { isFavorite: false, isPlayed: false, playCount: 0, lastPlayedAtMs: null },
    etag: null,
    ...fields,
  };
}
