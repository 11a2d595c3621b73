import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListFilter } from '../../features/library/list-filter';
import { joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { useMusicLibraries } from '../shared/queries/use-library-scope';
import { useListCount } from '../shared/queries/use-list-count';
import { useIsSynced } from '../shared/status/use-is-synced';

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
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  summary: { flex: 1 },
});
