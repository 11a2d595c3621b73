import type { LucideIcon } from 'lucide-react-native';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { LibraryItem } from '../../../database/library-item';
import { isDownloadPending, type Download } from '../../../features/downloads/download-queries';
import { isCredit } from '../../../media-server/server-item';
import type { LabeledAction } from '../../../ui/banner';
import { useShowToast } from '../../../ui/toast';
import { useActiveServer, useServices } from '../context/services-context';
import { useConfirm } from './use-confirm';
import { useRunAction } from './use-run-action';

export type DownloadAction = LabeledAction & { icon: LucideIcon };

/** Returns what can be done with the download of `item`, the main action first. */
export function useDownloadActions(item: LibraryItem, download: Download | null): DownloadAction[] {
  const { t } = useTranslation();
  const { adapters, settings } = useServices();
  const { downloads } = useActiveServer();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showToast = useShowToast();

  function createAction(icon: LucideIcon, label: string, runCommand: () => Promise<void>): DownloadAction {
    return { icon, label, onPress: () => runAction(runCommand()) };
  }

  async function startDownload(): Promise<void> {
    await downloads.downloadItem(item);
    const isWaitingForWifi =
      settings.store.getState().isDownloadWifiOnly && adapters.networkMonitor.getState().isMetered;
    showToast({ message: t(isWaitingForWifi ? 'downloads.addedForWifi' : 'downloads.added') });
  }

  async function deleteDownload(): Promise<void> {
    const confirmation = {
      title: t('downloads.deleteTitle', { name: item.name }),
      message: t('downloads.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (download?.readyTrackCount === 0 || (await confirm(confirmation))) {
      await downloads.deleteDownload(item.id);
    }
  }

  const retryAction = createAction(RotateCw, t('downloads.retryDownload'), () => downloads.retryDownload(item.id));
  const updateDownload = () => downloads.updateDownload(item.id);
  // An artist or a genre counts as changed while some of its albums are not downloaded.
  const updateAction = isCredit(item)
    ? createAction(CircleArrowDown, t('downloads.download'), updateDownload)
    : createAction(RefreshCw, t('downloads.updateDownload'), updateDownload);
  if (download) {
    return [
      ...(download.hasChanged ? [updateAction] : []),
      ...(download.state === 'failed' ? [retryAction] : []),
      isDownloadPending(download)
        ? createAction(CircleStop, t('downloads.cancelDownload'), deleteDownload)
        : createAction(Trash, t('downloads.deleteDownload'), deleteDownload),
    ];
  }
  // A track with a state but no download of its own belongs to a downloaded album or playlist.
  if (item.type === 'track' && item.downloadState !== null) {
    return item.downloadState === 'failed' ? [retryAction] : [];
  }
  return [createAction(CircleArrowDown, t('downloads.download'), startDownload)];
}
