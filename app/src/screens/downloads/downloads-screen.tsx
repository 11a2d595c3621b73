import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useTranslation } from 'react-i18next';
import { queryDownloadPage, queryDownloadSummary } from '../../features/downloads/download-queries';
import { PAGE_SIZE } from '../../features/library/list-queries';
import { createOffsetPage } from '../../features/library/list-window';
import { EmptyState } from '../../ui/state-view';
import { usePlayFromTrack } from '../shared/actions/use-play-from-track';
import { PagedList } from '../shared/lists/paged-list';
import { usePagedItems } from '../shared/lists/use-paged-items';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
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
