import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import FilterIcon from 'lucide-react-native/icons/list-filter';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListFilter } from '../../features/library/list-filter';
import { joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { useAppNavigation } from '../routes';
import { useLibraryScope, useMusicLibraries } from '../shared/use-library-scope';
import { useListCount } from '../shared/use-list-count';
import { useIsSynced } from '../shared/use-server-content';
import { useCollectionView } from './use-collection-view';

export function hasActiveFilter({ type, genreName, isFavoritesOnly, libraryId }: ListFilter): boolean {
  return Boolean(genreName || isFavoritesOnly || (libraryId && type !== 'playlist'));
}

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

interface CollectionToolbarProps {
  query: ListFilter;
  /** Counting reads the whole index, so it waits for the first page instead of delaying it. */
  hasFirstPage: boolean;
  onPlayAll: (options: { isShuffleEnabled: boolean }) => void;
}

export function CollectionToolbar({ query, hasFirstPage, onPlayAll }: CollectionToolbarProps) {
  const { t } = useTranslation();
  const count = useListCount(query, { isEnabled: hasFirstPage }).data;
  const libraryName = useMusicLibraries()?.find((library) => library.id === query.libraryId)?.name;
  const isComplete = useIsSynced(query.type) || query.isDownloadedOnly;
  const countText = count !== undefined && t(`library.${query.type}Count`, { count });
  return (
    <View style={styles.toolbar}>
      <AppText variant="caption" color="secondaryText" numberOfLines={2} style={styles.summary}>
        {joinDetails([
          countText && (isComplete ? countText : t('library.countSoFar', { countText })),
          query.genreName,
          query.isFavoritesOnly && t('library.favorites'),
          query.type !== 'playlist' && libraryName,
        ])}
      </AppText>
      <IconButton
        icon={Play}
        size={20}
        isFilled
        label={t('library.playAll')}
        disabled={count === 0}
        onPress={() => onPlayAll({ isShuffleEnabled: false })}
      />
      <IconButton
        icon={Shuffle}
        size={20}
        label={t('library.shuffleAll')}
        disabled={count === 0}
        onPress={() => onPlayAll({ isShuffleEnabled: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  summary: { flex: 1 },
});
