import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getQueueLength, type Queue } from '../../features/playback/queue/queue';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/theme';
import { useActiveServer } from '../shared/services-context';

export function QueueToolbar({ queue }: { queue: Queue }) {
  const { t } = useTranslation();
  const { playback } = useActiveServer();
  const length = getQueueLength(queue);
  return (
    <View style={styles.toolbar}>
      <AppText variant="caption" color="secondaryText" style={styles.position}>
        {t('playback.queuePosition', { position: queue.currentIndex + 1, length })}
      </AppText>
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
