import Heart from 'lucide-react-native/icons/heart';
import type { LibraryItem } from '../../../database/library-item';
import { IconButton } from '../../../ui/icon-button';
import { useFavoriteAction } from '../actions/use-favorite-action';

export function FavoriteButton({ item }: { item: LibraryItem }) {
  return <IconButton icon={Heart} color="accent" isFilled={item.isFavorite} {...useFavoriteAction(item)} />;
}
