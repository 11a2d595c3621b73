import LayoutList from 'lucide-react-native/icons/layout-list';
import Music from 'lucide-react-native/icons/music';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { queryCarousels } from '../../features/library/home-queries';
import { IconButton } from '../../ui/icon-button';
import { SectionHeading } from '../../ui/section-heading';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import { SPACING } from '../../ui/theme';
import { useTabScrollRef } from '../../ui/use-tab-scroll-ref';
import { useAppNavigation } from '../routes';
import { ItemCarousel } from '../shared/item-carousel';
import { useActiveServer, useServices } from '../shared/services-context';
import { NotDownloadedState, StatusBanner } from '../shared/status-banner';
import { useDatabaseQuery } from '../shared/use-database-query';
import { useLibraryScope } from '../shared/use-library-scope';
import { useListCount } from '../shared/use-list-count';
import { useRefresh } from '../shared/use-refresh';
import { useIsSynced } from '../shared/use-server-content';
import { GoOnlineBanner } from '../subscription/go-online-banner';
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

export function CustomizeHomeButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={SlidersHorizontal}
      color="accent"
      label={t('library.customizeHome')}
      onPress={() => navigation.navigate('HomeCustomizer')}
    />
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
