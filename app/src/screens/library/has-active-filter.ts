import type { ListFilter } from '../../features/library/list-filter';

export function hasActiveFilter({ type, genreName, isFavoritesOnly, libraryId }: ListFilter): boolean {
  return Boolean(genreName || isFavoritesOnly || (libraryId && type !== 'playlist'));
}
