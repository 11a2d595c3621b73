import { useTranslation } from 'react-i18next';
import type { LibraryItem } from '../../../database/library-item';
import { useActiveServer, useServices } from '../context/services-context';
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
