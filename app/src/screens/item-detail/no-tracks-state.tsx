import type { UseQueryResult } from '@tanstack/react-query';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import { useIsDownloadedOnly } from '../shared/services-context';
import { NotDownloadedState } from '../shared/status-banner';

interface NoTracksStateProps {
  query: UseQueryResult;
  /** True while the tracks are being requested from the server. */
  isFetching?: boolean;
  message?: string;
}

export function NoTracksState({ query, isFetching, message }: NoTracksStateProps) {
  const { t } = useTranslation();
  const isDownloadedOnly = useIsDownloadedOnly();
  if (query.isError) {
    return <ErrorState onRetry={() => void query.refetch()} />;
  }
  if (query.isPending || isFetching) {
    return <LoadingState />;
  }
  return isDownloadedOnly ? (
    <NotDownloadedState />
  ) : (
    <EmptyState icon={Music} title={t('library.emptyTitle')} message={message ?? t('library.emptyMessage')} />
  );
}
