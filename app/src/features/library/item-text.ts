import type { TFunction } from 'i18next';
import type { LibraryItem } from '../../database/library-item';

export function getItemTitle(t: TFunction, item: Pick<LibraryItem, 'name'>): string {
  return item.name || t('library.untitled');
}

/** Returns the artist of a track or an album, and `null` for other types. */
export function getItemArtist(t: TFunction, item: LibraryItem): string | null {
  return item.type === 'track' || item.type === 'album' ? (item.artistName ?? t('library.unknownArtist')) : null;
}
