import { FlashList } from '@shopify/flash-list';
import ListEnd from 'lucide-react-native/icons/list-end';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type AlbumDisc, getAlbumRows } from '../../features/library/album-rows';
import { queryAlbumTracks } from '../../features/library/detail-queries';
import { joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { usePlayFromTrack } from '../shared/actions/use-play-from-track';
import { useActiveServer } from '../shared/context/services-context';
import { ItemRow } from '../shared/items/item-row';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';
import { describeTracks } from './describe-tracks';
import { DetailHeader } from './detail-header';
import type { DetailProps } from './detail-props';
import { NoTracksState } from './no-tracks-state';

export function AlbumDetail({ item: album, isFetching, scroll }: DetailProps) {
  const { t } = useTranslation();
  const isDownloadedOnly = useIsDownloadedOnly();
  const query = useDatabaseQuery(['albumTracks', album.id, isDownloadedOnly], (connection) =>
    queryAlbumTracks(connection, album.id, isDownloadedOnly),
  );
  const tracks = query.data ?? [];
  const getPressHandler = usePlayFromTrack(tracks);
  const hasPerformer = tracks.some((track) => track.artistName !== album.artistName);

  return (
    <FlashList
      data={getAlbumRows(tracks)}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'disc' ? (
          <DiscRow disc={row} />
        ) : (
          <ItemRow item={row} albumContext={{ hasPerformer }} onPress={getPressHandler(row)} />
        )
      }
      ListHeaderComponent={
        <DetailHeader
          item={album}
          tracks={tracks}
          details={joinDetails([album.year, tracks.length > 0 && describeTracks(t, tracks)])}
        />
      }
      ListEmptyComponent={<NoTracksState query={query} isFetching={isFetching} />}
      {...scroll.restoreProps}
      onScroll={(event) => scroll.onScroll(event.nativeEvent.contentOffset.y)}
      contentContainerStyle={styles.content}
    />
  );
}

function DiscRow({ disc: { discNumber, trackRowIds } }: { disc: AlbumDisc }) {
  const { t } = useTranslation();
  const { playback } = useActiveServer();
  const showToast = useShowToast();

  function queueDisc(): void {
    playback.addToQueue(trackRowIds);
    showToast({ message: t('playback.addedToQueue') });
  }

  return (
    <View style={styles.disc}>
      <AppText role="heading" variant="headline" style={styles.discTitle}>
        {t('library.disc', { discNumber })}
      </AppText>
      <IconButton
        icon={Play}
        size={18}
        color="accent"
        label={t('library.playDisc', { discNumber })}
        onPress={() => playback.playTracks(trackRowIds, { isShuffleEnabled: false })}
      />
      <IconButton
        icon={ListEnd}
        size={20}
        color="accent"
        label={t('library.queueDisc', { discNumber })}
        onPress={queueDisc}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  disc: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  discTitle: { flex: 1 },
});
