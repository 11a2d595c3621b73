import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useTranslation } from 'react-i18next';
import { queryDownloadPage, queryDownloadSummary } from '../../features/downloads/download-queries';
import { PAGE_SIZE } from '../../features/library/list-queries';
import { createOffsetPage } from '../../features/library/list-window';
import { EmptyState } from '../../ui/state-view';
import { PagedList } from '../shared/paged-list';
import { useDatabaseQuery } from '../shared/use-database-query';
import { usePagedItems } from '../shared/use-paged-items';
import { usePlayFromTrack } from '../shared/use-play-from-track';
import { DownloadBanner } from './download-banner';
import { DownloadRow } from './download-row';
import { DownloadSummaryCard } from './download-summary-card';

export function DownloadsScreen() {
  const { t } = useTranslation();
  const summary = useDatabaseQuery(['downloadSummary'], queryDownloadSummary).data;
  const list = usePagedItems(['downloads'], 0, async (connection, offset) => {
    const downloads = await queryDownloadPage(connection, { offset, limit: PAGE_SIZE });
    return createOffsetPage(downloads, offset, downloads.length === PAGE_SIZE);
  });
  const getPressHandler = usePlayFromTrack(list.items.map((download) => download.item));

  return (
    <PagedList
      contentInsetAdjustmentBehavior="automatic"
      list={list}
      renderItem={(download) => <DownloadRow download={download} onPress={getPressHandler(download.item)} />}
      ListHeaderComponent={
        <>
          <DownloadBanner />
          {summary && <DownloadSummaryCard summary={summary} />}
        </>
      }
      emptyState={
        <EmptyState icon={CircleArrowDown} title={t('downloads.emptyTitle')} message={t('downloads.emptyMessage')} />
      }
    />
  );
}
