import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryDetailItem } from '../../features/library/detail-queries';
import { getItemTitle } from '../../features/library/item-text';
import { getItemContentRequest } from '../../features/library/library-service';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import type { BrowseScreenProps, DetailKey, ItemKey } from '../routes';
import { TYPE_ICONS } from '../shared/artwork';
import { StatusBanner } from '../shared/status-banner';
import { useDatabaseQuery } from '../shared/use-database-query';
import { useServerContent } from '../shared/use-server-content';
import { AlbumDetail } from './album-detail';
import { CreditDetail } from './credit-detail';
import { type DetailProps, useTitleBottom } from './detail-header';
import { PlaylistDetail } from './playlist-detail';
import { useDetailScroll } from './use-detail-scroll';

const DETAIL_COMPONENTS: Partial<Record<ItemKey['type'], ComponentType<DetailProps>>> = {
  album: AlbumDetail,
  playlist: PlaylistDetail,
};

function useDetailItem({ id }: ItemKey) {
  return useDatabaseQuery(['detailItem', id], (connection) => queryDetailItem(connection, id));
}

export function ItemDetailScreen({ navigation, route }: BrowseScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const item = useDetailItem(route.params).data;
  const titleBottom = useTitleBottom();
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const title = item && isTitleHidden ? getItemTitle(t, item) : t(`library.${route.params.type}`);
  const isDeletedPlaylist = item === null && route.params.type === 'playlist';
  const isFocused = useIsFocused();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  useEffect(() => {
    if (isDeletedPlaylist && isFocused) {
      navigation.goBack();
    }
  }, [isDeletedPlaylist, isFocused, navigation]);

  return <ItemDetail itemKey={route.params} onScroll={(offset) => setIsTitleHidden(offset > titleBottom)} />;
}

export function ItemDetail({ itemKey, onScroll }: { itemKey: DetailKey; onScroll?: (offset: number) => void }) {
  const { t } = useTranslation();
  const { data: item, isPending, isError, refetch } = useDetailItem(itemKey);
  const { isFetching, isStored } = useServerContent('track', getItemContentRequest(itemKey));
  const scroll = useDetailScroll(itemKey, onScroll);
  const isContentComplete = itemKey.type === 'playlist' || (itemKey.type === 'album' && (isFetching || isStored));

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
    const Detail = DETAIL_COMPONENTS[item.type] ?? CreditDetail;
    return <Detail item={item} isFetching={isFetching} scroll={scroll} />;
  }

  return (
    <View style={styles.screen}>
      <StatusBanner itemType={isContentComplete ? null : 'track'} />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
