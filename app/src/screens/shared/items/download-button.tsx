import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { LibraryItem } from '../../../database/library-item';
import { isDownloadPending } from '../../../features/downloads/download-queries';
import { AppText } from '../../../ui/app-text';
import { IconButton } from '../../../ui/icon-button';
import { useDownloadActions } from '../actions/use-download-actions';
import { useDownload } from '../queries/use-download';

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
