import type { TFunction } from 'i18next';
import Heart from 'lucide-react-native/icons/heart';
import type { LibraryItem } from '../../database/library-item';
import { getItemTitle } from '../../features/library/item-text';
import { usePalette } from '../../ui/theme';

const MARK_SIZE = 14;

export function ItemMarks({ item }: { item: LibraryItem }) {
  const { accent } = usePalette();
  return item.isFavorite && <Heart size={MARK_SIZE} color={accent} fill={accent} />;
}

/** Returns what a screen reader says for a row or a tile, including its marks. */
export function getItemLabel(t: TFunction, item: LibraryItem, subtitle: string | null): string {
  return [getItemTitle(t, item), subtitle, item.isFavorite && t('common.favorite')].filter(Boolean).join(', ');
}
