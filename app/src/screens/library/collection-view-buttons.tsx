import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import FilterIcon from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { useAppNavigation } from '../routes';
import { useLibraryScope } from '../shared/queries/use-library-scope';
import { hasActiveFilter } from './has-active-filter';
import { useCollectionView } from './use-collection-view';

/** The Library header's sort, filter and layout buttons. */
export function CollectionViewButtons() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { type, view, updateView } = useCollectionView();
  const hasFilter = hasActiveFilter({ ...useLibraryScope(), ...view, type, genreName: view.genre?.name });
  const isGrid = view.layout === 'grid';
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ArrowUpDown}
        color="accent"
        label={t('library.sort')}
        onPress={() => navigation.navigate('LibrarySort')}
      />
      <IconButton
        icon={FilterIcon}
        color="accent"
        label={t('library.filter')}
        isSelected={hasFilter}
        onPress={() => navigation.navigate('LibraryFilter')}
      />
      <IconButton
        icon={isGrid ? List : LayoutGrid}
        color="accent"
        label={t(isGrid ? 'library.showList' : 'library.showGrid')}
        onPress={() => updateView({ layout: isGrid ? 'list' : 'grid' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
