import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { LibraryItem } from '../../database/library-item';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { isDownloadPending, useDownload, useDownloadActions } from './use-download-actions';

/** The download button of a detail header, with the count of ready tracks while it runs. */
export function DownloadButton({ item }: { item: LibraryItem }) {
  const download = useDownload(item.id);
  const [action] = useDownloadActions(item, download);
  const isComplete = download?.state === 'done' && !download.hasChanged;
  return (
    <>
      {download && isDownloadPending(download) && (
        <AppText variant="label" color="accent">
          {download.readyTrackCount}/{download.trackCount}
        </AppText>
      )}
      {action && <IconButton {...action} icon={isComplete ? CircleCheck : action.icon} color="accent" />}
    </>
  );
}
