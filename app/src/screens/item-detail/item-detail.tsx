import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getItemContentRequest } from '../../features/library/library-service';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import type { DetailKey, ItemKey } from '../routes';
import { TYPE_ICONS } from '../shared/items/artwork';
import { useServerContent } from '../shared/queries/use-server-content';
import { StatusBanner } from '../shared/status/status-banner';
import { AlbumDetail } from './album-detail';
import { CreditDetail } from './credit-detail';
import type { DetailProps } from './detail-props';
import { PlaylistDetail } from './playlist-detail';
import { useDetailItem } from './use-detail-item';
import { useDetailScroll } from './use-detail-scroll';

const DETAIL_COMPONENTS: Partial<Record<ItemKey['type'], ComponentType<DetailProps>>> = {
  album: AlbumDetail,
  playlist: PlaylistDetail,
};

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
