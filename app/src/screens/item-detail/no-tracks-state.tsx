import type { UseQueryResult } from '@tanstack/react-query';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import { NotDownloadedState } from '../shared/status/not-downloaded-state';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';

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
