import type { Selectable } from 'kysely';
import type { ServerItem } from '../media-server/server-item';
import { memoizeLast } from '../utilities/memoize-last';
import type { ItemsTable, LinkKind } from './schema/library-tables';
import { getIndexTerms } from './search-terms';
import { getLinkKey, getSortKey } from './sort-key';
import { toSqlBoolean } from './sql-values';

export type ItemRow = Omit<
  Selectable<ItemsTable>,
  'rowId' | 'favoriteLockedUntilMs' | 'playsLockedUntilMs' | 'removedAtMs'
>;

/** Sorts below every character of a sort key, so that "Air" precedes "Air Supply". */
const KEY_SEPARATOR = '\u0001';
/** The end of the id separates albums that share a name, and keeps the indexes small. */
const ALBUM_ID_SUFFIX_LENGTH = 6;
/** Sorts above every name, so that items without an artist come last. */
const MISSING_ARTIST_KEY = '\u{10FFFD}';

// Consecutive tracks of a sync page usually have the same album and artist.
const getAlbumSortKey = memoizeLast(getSortKey);
const getArtistSortKey = memoizeLast(getSortKey);
const getTrackContextTerms = memoizeLast((text) => getIndexTerms('track', text));

export function toItemRow(item: ServerItem): ItemRow {
  const performerName = joinNames(item.artistNames);
  const albumArtistName = joinNames(item.albumArtistNames);
  const artistName = item.type === 'track' ? (performerName ?? albumArtistName) : (albumArtistName ?? performerName);
  const nameSortKey = getSortKey(item.name);
  const releaseKey = item.type === 'track' ? getTrackOrderKey(item) : nameSortKey;
  const yearSortKey = padNumber(item.year) + releaseKey;
  const artistKey = artistName === null ? MISSING_ARTIST_KEY : getArtistSortKey(artistName);
  const contextTerms =
    item.type === 'track'
      ? getTrackContextTerms([artistName, albumArtistName, item.albumName].join(' '))
      : getIndexTerms(item.type, artistName ?? '');

  return {
    id: item.id,
    type: item.type,
    name: item.name,
    linkKey: item.type === 'artist' || item.type === 'genre' ? getLinkKey(item.name) : null,
    albumId: item.albumId,
    albumName: item.albumName,
    artistName,
    albumArtistName,
    year: item.year,
    dateAddedMs: item.dateAddedMs ?? 0,
    durationMs: item.durationMs,
    discNumber: item.discNumber,
    trackNumber: item.trackNumber,
    container: item.container,
    codec: item.codec,
    imageItemId: item.image?.itemId ?? null,
    imageTag: item.image?.tag ?? null,
    imageBlurhash: item.image?.blurhash ?? null,
    isFavorite: toSqlBoolean(item.userData?.isFavorite ?? false),
    playCount: item.userData?.playCount ?? 0,
    lastPlayedAtMs: item.userData?.lastPlayedAtMs ?? null,
    nameSortKey,
    artistSortKey: item.type === 'artist' ? nameSortKey : artistKey + KEY_SEPARATOR + releaseKey,
    yearSortKey,
    nameTerms: getIndexTerms(item.type, item.name),
    contextTerms,
    links: JSON.stringify([
      ...getLinks('artist', item.artistNames),
      ...getLinks('albumArtist', item.albumArtistNames),
      ...getLinks('genre', item.genreNames),
    ]),
  };
}

function joinNames(names: string[]): string | null {
  return names.length > 0 ? names.join(', ') : null;
}

/** Keeps an album's tracks together and in order when a list is sorted by year or artist. */
function getTrackOrderKey(track: ServerItem): string {
  const albumIdSuffix = track.albumId?.slice(-ALBUM_ID_SUFFIX_LENGTH) ?? '';
  const albumKey = getAlbumSortKey(track.albumName ?? track.name) + KEY_SEPARATOR + albumIdSuffix;
  return albumKey + KEY_SEPARATOR + padNumber(track.discNumber ?? 1) + padNumber(track.trackNumber);
}

function padNumber(value: number | null): string {
  return String(value ?? 0).padStart(4, '0');
}

function getLinks(kind: LinkKind, names: string[]): [LinkKind, string][] {
  return [...new Set(names.map(getLinkKey))].map((linkKey) => [kind, linkKey]);
}
