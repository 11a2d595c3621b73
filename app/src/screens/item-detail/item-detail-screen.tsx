import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryDetailItem } from '../../features/library/detail-queries';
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

function useDetailItem({ id }: ItemKey) {
  return useDatabaseQuery(['detailItem', id], (connection) => queryDetailItem(connection, id));
}

export function ItemDetailScreen({ navigation, route }: BrowseScreenProps<'ItemDetail'>) {
  const isDeletedPlaylist = useDetailItem(route.params).data === null && route.params.type === 'playlist';
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDeletedPlaylist && isFocused) {
      navigation.goBack();
    }
  }, [isDeletedPlaylist, isFocused, navigation]);

  return <ItemDetail itemKey={route.params} />;
}

export function ItemDetail({ itemKey }: { itemKey: ItemKey }) {
  const { t } = useTranslation();
  const { data: item, isPending, isError, refetch } = useDetailItem(itemKey);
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
