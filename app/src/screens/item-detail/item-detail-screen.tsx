import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryItem } from '../../database/library-item';
import { getItemContentRequest } from '../../features/library/library-service';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import type { BrowseScreenProps, ItemKey } from '../routes';
import { TYPE_ICONS } from '../shared/artwork';
import { StatusBanner } from '../shared/status-banner';
import { useDatabaseQuery } from '../shared/use-database-query';
import { useServerContent } from '../shared/use-server-content';
import { AlbumDetail } from './album-detail';
import { CreditDetail } from './credit-detail';
import { PlaylistDetail } from './playlist-detail';

export function ItemDetailScreen({ route }: BrowseScreenProps<'ItemDetail'>) {
  return <ItemDetail itemKey={route.params} />;
}

export function ItemDetail({ itemKey }: { itemKey: ItemKey }) {
  const { t } = useTranslation();
  const {
    data: item,
    isPending,
    isError,
    refetch,
  } = useDatabaseQuery(['item', itemKey.id], (connection) => queryItem(connection, itemKey.id));
  const { isFetching, isStored } = useServerContent('track', getItemContentRequest(itemKey));
  const isWhole = itemKey.type === 'playlist' || (itemKey.type === 'album' && (isFetching || isStored));

  function renderContent() {
    if (isError) {
      return <ErrorState onRetry={() => void refetch()} />;
    }
    if (!item) {
      return isPending || isFetching ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={TYPE_ICONS[itemKey.type]}
          title={t('library.missingTitle')}
          message={t('library.missingMessage')}
        />
      );
    }
    if (item.type === 'album') {
      return <AlbumDetail album={item} isFetching={isFetching} />;
    }
    return item.type === 'playlist' ? (
      <PlaylistDetail playlist={item} />
    ) : (
      <CreditDetail credit={item} isFetching={isFetching} />
    );
  }

  return (
    <View style={styles.screen}>
      <StatusBanner itemType={isWhole ? null : 'track'} />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
