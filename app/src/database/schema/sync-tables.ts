import type { ItemType } from '../../media-server/server-item';

/** The row of `preferences` that records which types are completely synced. */
export const SYNC_SUMMARY_KEY = 'sync';

/** The types that are synced page by page. Each belongs to one library. */
export type ListedItemType = 'album' | 'track';

/** The sync state of one library's albums or tracks. A pass requests every page of the listing. */
export interface ListingState {
  libraryId: string;
  itemType: ListedItemType;
  passNumber: number;
  /** The start index at which the current pass resumes. `null` when no pass is due. */
  nextIndex: number | null;
  /** When the last pass ended. `null` until the first one has. */
  completedAtMs: number | null;
  /** The server time from which additions and edits have not been requested. */
  changedSinceMs: number;
  totalCount: number;
  /** The server's count minus ours when both are complete. It is not 0 when the server lists malformed items. */
  countOffset: number;
}

export interface SyncTables {
  /** The music libraries that the user can see. */
  libraries: {
    id: string;
    name: string;
    /** The server's artist and genre counts when they were last listed. Empty when they are due, `null` before the first time. */
    creditCounts: string | null;
  };
  /** Which libraries list an item. An artist or a genre can be in several, and a playlist is in none. */
  libraryItems: { libraryId: string; itemType: ItemType; itemRowId: number; passNumber: number };
  listingStates: ListingState;
  /** The version of each playlist whose entries were fetched. */
  playlistVersions: { playlistId: string; version: string };
}
