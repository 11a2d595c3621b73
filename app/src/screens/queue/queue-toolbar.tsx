import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getQueueItems, getQueueLength, type Queue } from '../../features/playback/queue/queue';
import { MAX_TRACKS_PER_ADD } from '../../features/playlists/playlist-limits';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';
import { useRequireOnline } from '../shared/actions/use-require-online';
import { useActiveServer } from '../shared/context/services-context';

export function QueueToolbar({ queue }: { queue: Queue }) {
  const { t } = useTranslation();
  const { playback } = useActiveServer();
  const length = getQueueLength(queue);
  const navigation = useAppNavigation();
  const requireOnline = useRequireOnline();
  const showToast = useShowToast();

  function saveQueue(): void {
    if (length > MAX_TRACKS_PER_ADD) {
      showToast({ message: t('playlists.tooManyTracksError', { maxTrackCount: MAX_TRACKS_PER_ADD }) });
    } else {
      const trackRowIds = getQueueItems(queue, 0, length).map((item) => item.trackRowId);
      navigation.navigate('NewPlaylist', { trackRowIds });
    }
  }

  return (
    <View style={styles.toolbar}>
      <AppText variant="caption" color="secondaryText" style={styles.position}>
        {t('playback.queuePosition', { position: queue.currentIndex + 1, length })}
      </AppText>
      <IconButton
        icon={ListPlus}
        color="accent"
        label={t('playlists.saveQueue')}
        onPress={() => requireOnline(saveQueue)}
      />
      <Button variant="text" label={t('playback.clearQueue')} disabled={length === 1} onPress={playback.clearQueue} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  position: { flexGrow: 1 },
});
