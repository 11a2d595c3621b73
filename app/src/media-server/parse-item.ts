import { type JsonObject, readArray, readDateMs, readId, readInteger, readObject, readText } from './json-values';
import type { MusicLibrary } from './media-server-api';
import type { ItemImage, ItemType, PlaylistEntry, ServerItem, UserData } from './server-item';

export const TICKS_PER_MS = 10_000;

export const SERVER_TYPE_NAMES: Record<ItemType, string> = {
  artist: 'MusicArtist',
  album: 'MusicAlbum',
  track: 'Audio',
  genre: 'MusicGenre',
  playlist: 'Playlist',
};

const NON_AUDIO_MEDIA_TYPES: unknown[] = ['Video', 'Photo', 'Book'];
const FILE_EXTENSION = /^[a-z\d]{1,16}$/;

/** Returns `null` unless `value` is music of `type` with a valid id. Any other malformed field counts as missing. */
export function parseItem(value: unknown, type: ItemType): ServerItem | null {
  const item = readObject(value);
  const id = readId(item?.Id);
  if (id === null || item?.Type !== SERVER_TYPE_NAMES[type] || NON_AUDIO_MEDIA_TYPES.includes(item.MediaType)) {
    return null;
  }
  const albumId = readId(item.AlbumId);
  const durationTicks = readInteger(item.RunTimeTicks, 1);
  return {
    id,
    type,
    name: readText(item.Name) ?? '',
    albumId,
    albumName: readText(item.Album),
    artistNames: parseNames(item.Artists) ?? parseNames(item.ArtistItems) ?? [],
    albumArtistNames: parseNames(item.AlbumArtists) ?? parseNames([item.AlbumArtist]) ?? [],
    genreNames: parseNames(item.Genres) ?? parseNames(item.GenreItems) ?? [],
    year: readInteger(item.ProductionYear, 1),
    dateAddedMs: readDateMs(item.DateCreated),
    durationMs: durationTicks === null ? null : Math.round(durationTicks / TICKS_PER_MS),
    discNumber: readInteger(item.ParentIndexNumber, 0),
    trackNumber: readInteger(item.IndexNumber, 0),
    container: parseContainer(item.Container),
    codec: parseCodec(item.MediaStreams),
    image:
      parseImage(item, id, readObject(item.ImageTags)?.Primary) ??
      parseImage(item, albumId, item.AlbumPrimaryImageTag) ??
      // An Emby album whose cover is embedded in a track refers to that track's image.
      parseImage(item, readId(item.PrimaryImageItemId), item.PrimaryImageTag),
    userData: parseUserData(item.UserData),
    etag: readText(item.Etag),
  };
}

export function parseUserData(value: unknown): UserData | null {
  const userData = readObject(value);
  if (userData === null) {
    return null;
  }
  return {
    isFavorite: userData.IsFavorite === true,
    isPlayed: userData.Played === true,
    playCount: readInteger(userData.PlayCount, 0) ?? 0,
    lastPlayedAtMs: readDateMs(userData.LastPlayedDate),
  };
}

export function parsePlaylistEntry(value: unknown, serverIndex: number): PlaylistEntry | null {
  const track = parseItem(value, 'track');
  // An entry without an id still plays. An empty id addresses no other entry, which a guessed one could.
  return track && { entryId: readId(readObject(value)?.PlaylistItemId) ?? '', serverIndex, track };
}

export function parseMusicLibrary(value: unknown): MusicLibrary | null {
  const view = readObject(value);
  const id = readId(view?.Id);
  return id !== null && view?.CollectionType === 'music' ? { id, name: readText(view.Name) ?? '' } : null;
}

/** Reads an array of names or of `{ Name }` objects, without duplicates. Returns `null` when it has no name. */
function parseNames(value: unknown): string[] | null {
  const names = new Set<string>();
  for (const element of readArray(value)) {
    const name = readText(element) ?? readText(readObject(element)?.Name);
    if (name !== null) {
      names.add(name);
    }
  }
  return names.size > 0 ? [...names] : null;
}

/** Jellyfin reports FFmpeg's demuxer name, which for an M4A file is `mov,mp4,m4a,3gp,3g2,mj2`. */
function parseContainer(value: unknown): string | null {
  const names = readText(value)?.toLowerCase().split(',') ?? [];
  const container = names.includes('m4a') ? 'm4a' : names[0];
  return container !== undefined && FILE_EXTENSION.test(container) ? container : null;
}

/** Embedded cover art and lyrics are streams too, and can precede the audio. */
function parseCodec(mediaStreams: unknown): string | null {
  const audioStream = readArray(mediaStreams).find((stream) => readObject(stream)?.Type === 'Audio');
  return readText(readObject(audioStream)?.Codec)?.toLowerCase() ?? null;
}

function parseImage(item: JsonObject, ownerId: string | null, tagValue: unknown): ItemImage | null {
  const tag = readText(tagValue);
  if (ownerId === null || tag === null) {
    return null;
  }
  const blurhashesByTag = readObject(readObject(item.ImageBlurHashes)?.Primary);
  return { itemId: ownerId, tag, blurhash: readText(blurhashesByTag?.[tag]) };
}
