import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isDownloadPending, type Download } from '../../features/downloads/download-queries';
import { formatSize, joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { ProgressBar } from '../../ui/progress-bar';
import { SPACING } from '../../ui/theme';
import { useDownloadActions } from '../shared/actions/use-download-actions';
import { useActiveServer } from '../shared/context/services-context';
import { ItemRow } from '../shared/items/item-row';

export function DownloadRow({ download, onPress }: { download: Download; onPress?: () => void }) {
  const { t } = useTranslation();
  const { item, state, trackCount, readyTrackCount, failureReason } = download;
  const [action] = useDownloadActions(item, download);
  const transfer = useStore(useActiveServer().downloads.store, ({ transfers }) => transfers[item.id]);
  const fraction = transfer?.totalBytes ? transfer.receivedBytes / transfer.totalBytes : readyTrackCount / trackCount;
  const tracksText =
    state === 'done'
      ? t('library.trackCount', { count: trackCount })
      : t('downloads.readyCount', { readyTrackCount, trackCount });
  const changeNotice = download.hasChanged ? t('downloads.hasChanged') : undefined;
  const notice = failureReason ? t(`downloads.${failureReason}Reason`) : changeNotice;

  return (
    <ItemRow
      item={item}
      onPress={onPress}
      hint={notice}
      subtitle={joinDetails([
        t(`library.${item.type}`),
        item.type !== 'track' && tracksText,
        formatSize(t, download.sizeBytes),
      ])}
      trailing={
        action && (
          <IconButton
            {...action}
            size={20}
            color={state === 'failed' || download.hasChanged ? 'accent' : 'secondaryText'}
          />
        )
      }
    >
      {isDownloadPending(download) && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} height={3} />
        </View>
      )}
      {notice !== undefined && (
        <AppText variant="caption" color={failureReason ? 'danger' : 'accent'}>
          {notice}
        </AppText>
      )}
    </ItemRow>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.xs } });
