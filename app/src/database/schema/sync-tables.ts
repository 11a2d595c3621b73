import type { ItemType } from '../../media-server/server-item';

export interface SyncTables {
  /** The music libraries that the user can see. */
  libraries: { id: string; name: string };
  /** Which libraries list an item. An artist or a genre can be in several, and a playlist is in none. */
  libraryItems: { libraryId: string; itemType: ItemType; itemRowId: number };
}
