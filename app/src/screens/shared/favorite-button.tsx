import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import type { LibraryItem } from '../../database/library-item';
import { IconButton } from '../../ui/icon-button';
import { useActiveServer, useServices } from './services-context';
import { useRunAction } from './use-run-action';

export function useFavoriteAction(item: LibraryItem): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const { systemUi } = useServices().adapters;
  const { favorites } = useActiveServer();
  const runAction = useRunAction();
  return {
    label: t(item.isFavorite ? 'common.removeFavorite' : 'common.addFavorite'),
    onPress() {
      systemUi.playHaptic('selection');
      runAction(favorites.toggleFavorite(item.id));
    },
  };
}

export function FavoriteButton({ item }: { item: LibraryItem }) {
  return <IconButton icon={Heart} color="accent" isFilled={item.isFavorite} {...useFavoriteAction(item)} />;
}
