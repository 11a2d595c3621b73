import type { Generated } from 'kysely';
import type { ItemType } from '../../media-server/server-item';
import type { SqlBoolean } from '../sql-values';

export type LinkKind = 'artist' | 'albumArtist' | 'genre';

export interface ItemsTable {
  /** Stable and never reused, so the queue stores it instead of the longer `id`. */
  rowId: Generated<number>;
  /** The server's id. It changes when the server is rebuilt: see `detached-items.ts`. */
  id: string;
  type: ItemType;
  name: string;
  /** Joins an artist or a genre to `itemLinks`. `null` for other types. */
  linkKey: string | null;
  albumId: string | null;
  albumName: string | null;
  /** A track's performers or an album's album artists, as displayed. */
  artistName: string | null;
  albumArtistName: string | null;
  year: number | null;
  /** 0 when unknown. */
  dateAddedMs: number;
  durationMs: number | null;
  discNumber: number | null;
  trackNumber: number | null;
  container: string | null;
  codec: string | null;
  imageItemId: string | null;
  imageTag: string | null;
  imageBlurhash: string | null;
  isFavorite: SqlBoolean;
  /** A response that was requested up to this time does not overwrite `isFavorite`. */
  favoriteLockedUntilMs: Generated<number>;
  playCount: number;
  lastPlayedAtMs: number | null;
  /** A response that was requested up to this time overwrites neither `playCount` nor `lastPlayedAtMs`. */
  playsLockedUntilMs: Generated<number>;
  nameSortKey: string;
  artistSortKey: string;
  yearSortKey: string;
  /** The terms that triggers copy to the `itemSearch` index. */
  nameTerms: string;
  contextTerms: string;
  /** JSON `[LinkKind, linkKey][]`, which triggers copy to `itemLinks`. */
  links: string;
  /** Set when the item is not in the library. The row stays while a queue, playlist or download refers to it. */
  removedAtMs: number | null;
}

export interface LibraryTables {
  items: ItemsTable;
  itemLinks: { linkKey: string; itemType: ItemType; kind: LinkKind; itemRowId: number };
  playlistEntries: { playlistId: string; entryIndex: number; trackId: string };
}
