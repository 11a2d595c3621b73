import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DownloadSummary } from '../../features/downloads/download-queries';
import { formatSize, joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { RADIUS, SPACING, usePalette } from '../../ui/theme';
import { useConfirm } from '../shared/actions/use-confirm';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer } from '../shared/context/services-context';

export function DownloadSummaryCard({ summary }: { summary: DownloadSummary }) {
  const { t } = useTranslation();
  const { downloads } = useActiveServer();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { sizeBytes, trackCount, readyTrackCount, failedTrackCount } = summary;

  async function clearDownloads(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('downloads.clearTitle'),
      message: t('downloads.clearMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await downloads.clearDownloads();
    }
  }

  return (
    <View style={[styles.card, { backgroundColor: usePalette().surface }]}>
      <View style={styles.row}>
        <View accessible>
          <AppText variant="caption" color="secondaryText">
            {t('downloads.spaceUsed')}
          </AppText>
          <AppText variant="display">{formatSize(t, sizeBytes)}</AppText>
        </View>
        {trackCount > 0 && (
          <Button variant="text" label={t('downloads.clearAll')} onPress={() => runAction(clearDownloads())} />
        )}
      </View>
      {readyTrackCount < trackCount && <ProgressBar fraction={readyTrackCount / trackCount} />}
      {trackCount > 0 && (
        <View style={styles.row}>
          <AppText variant="caption" color="secondaryText">
            {joinDetails([
              t('downloads.readyCount', { readyTrackCount, trackCount }),
              failedTrackCount > 0 && t('downloads.failedCount', { count: failedTrackCount }),
            ])}
          </AppText>
          {failedTrackCount > 0 && (
            <Button
              variant="text"
              label={t('downloads.retryFailed')}
              onPress={() => runAction(downloads.retryFailedDownloads())}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
