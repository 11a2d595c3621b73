import LayoutList from 'lucide-react-native/icons/layout-list';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { queryCarousels } from '../../features/library/home-queries';
import { SectionHeading } from '../../ui/section-heading';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import { SPACING } from '../../ui/theme';
import { useTabScrollRef } from '../../ui/use-tab-scroll-ref';
import { useAppNavigation } from '../routes';
import { useActiveServer, useServices } from '../shared/context/services-context';
import { ItemCarousel } from '../shared/lists/item-carousel';
import { useRefresh } from '../shared/lists/use-refresh';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { useLibraryScope } from '../shared/queries/use-library-scope';
import { useListCount } from '../shared/queries/use-list-count';
import { GoOnlineBanner } from '../shared/status/go-online-banner';
import { NotDownloadedState } from '../shared/status/not-downloaded-state';
import { StatusBanner } from '../shared/status/status-banner';
import { useIsSynced } from '../shared/status/use-is-synced';
import { TrackCarousel } from './track-carousel';

export function HomeScreen() {
  const { t } = useTranslation();
  const { getRandom } = useServices().adapters;
  const layout = useStore(useActiveServer().library.views.store, (views) => views.carousels);
  const [randomSeed, setRandomSeed] = useState(getRandom);
  const scope = { ...useLibraryScope(), randomSeed };
  const { refreshing, onRefresh } = useRefresh();
  const carousels = useDatabaseQuery(
    ['home', layout, scope],
    (connection) => queryCarousels(connection, layout, scope),
    {
      shouldKeepPrevious: true,
    },
  );

  function refreshHome(): void {
    setRandomSeed(getRandom());
    onRefresh();
  }

  return (
    <ScrollView
      ref={useTabScrollRef()}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refreshHome} />}
    >
      <GoOnlineBanner />
      <StatusBanner itemType="track" />
      {carousels.isError && <ErrorState onRetry={() => void carousels.refetch()} />}
      {carousels.data?.length === 0 && <EmptyHome onRefresh={onRefresh} />}
      {carousels.data?.map(({ key, items }) => (
        <View key={key}>
          <SectionHeading title={t(`library.${key}`)} />
          {key === 'mostPlayed' ? <TrackCarousel tracks={items} /> : <ItemCarousel items={items} />}
        </View>
      ))}
    </ScrollView>
  );
}

function EmptyHome({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = { ...useLibraryScope(), type: 'track' } as const;
  const trackCount = useListCount(filter);
  const isSynced = useIsSynced('track');

  if (filter.isDownloadedOnly) {
    return <NotDownloadedState />;
  }
  if (!isSynced || trackCount.isPending) {
    return <LoadingState />;
  }
  if (trackCount.data === 0) {
    const action = { label: t('library.refresh'), onPress: onRefresh };
    return (
      <EmptyState
        icon={Music}
        title={t('library.noMusicTitle')}
        message={t('library.noMusicMessage')}
        action={action}
      />
    );
  }
  const action = { label: t('library.customizeHome'), onPress: () => navigation.navigate('HomeCustomizer') };
  return (
    <EmptyState
      icon={LayoutList}
      title={t('library.homeEmptyTitle')}
      message={t('library.homeEmptyMessage')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.xs, paddingBottom: SPACING.xl } });
