import * as v from 'valibot';
import { loadPreferenceStore, type PreferenceStore } from '../../database/preference-store';
import type { ServerDatabase } from '../../database/server-database';
import { ITEM_TYPES, type ItemType } from '../../media-server/server-item';
import { CAROUSEL_KEYS } from './home-queries';
import { LIBRARY_SORTS, type LibrarySort } from './list-queries';

/** The sorts that apply to each item type. */
export const SORTS_BY_TYPE: Record<ItemType, readonly LibrarySort[]> = {
  album: LIBRARY_SORTS,
  track: LIBRARY_SORTS,
  artist: ['name', 'dateAdded'],
  playlist: ['name', 'dateAdded'],
  genre: ['name'],
};

export const TYPES_WITH_GENRES: ItemType[] = ['artist', 'album', 'track'];

function createCollectionViewSchema(defaultLayout: 'list' | 'grid') {
  return v.optional(
    v.object({
      layout: v.fallback(v.picklist(['list', 'grid']), defaultLayout),
      sort: v.fallback(v.picklist(LIBRARY_SORTS), 'name'),
      isDescending: v.fallback(v.boolean(), false),
      genre: v.fallback(v.nullable(v.object({ id: v.string(), name: v.string() })), null),
      isFavoritesOnly: v.fallback(v.boolean(), false),
    }),
    { layout: defaultLayout, sort: 'name', isDescending: false, genre: null, isFavoritesOnly: false },
  );
}

const ViewPreferencesSchema = v.object({
  selectedType: v.fallback(v.picklist(ITEM_TYPES), 'album'),
  /** `null` shows every music library. */
  libraryId: v.fallback(v.nullable(v.string()), null),
  artist: createCollectionViewSchema('list'),
  album: createCollectionViewSchema('grid'),
  track: createCollectionViewSchema('list'),
  genre: createCollectionViewSchema('list'),
  playlist: createCollectionViewSchema('list'),
  carousels: v.fallback(v.array(v.object({ key: v.picklist(CAROUSEL_KEYS), isEnabled: v.boolean() })), () =>
    CAROUSEL_KEYS.map((key) => ({ key, isEnabled: true })),
  ),
  recentSearches: v.fallback(v.array(v.string()), () => []),
});

export type ViewPreferences = v.InferOutput<typeof ViewPreferencesSchema>;
export type CollectionView = ViewPreferences[ItemType];

export function loadViewPreferences(database: ServerDatabase): Promise<PreferenceStore<ViewPreferences>> {
  return loadPreferenceStore(database, 'views', ViewPreferencesSchema);
}
