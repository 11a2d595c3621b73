import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getServerQueries } from '../../features/library/server-queries';
import { querySearchGroups, SEARCH_TYPES } from '../../features/search/search-queries';
import { EmptyState, ErrorState, LoadingState } from '../../ui/state-view';
import { useAppNavigation } from '../routes';
import { ItemSection } from '../shared/item-section';
import { useActiveServer, useIsDownloadedOnly } from '../shared/services-context';
import { useDatabaseQuery } from '../shared/use-database-query';
import { useServerContent } from '../shared/use-server-content';

const SERVER_RESULT_COUNT = 50;

export function SearchGroups({ text, onSelect }: { text: string; onSelect: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = { text, isDownloadedOnly: useIsDownloadedOnly() };
  // Results are cached by their query, so a late one cannot replace a newer one.
  const groups = useDatabaseQuery(['search', query], (connection) => querySearchGroups(connection, query), {
    shouldKeepPrevious: true,
  });
  const completeTypes = useStore(useActiveServer().sync.store, (state) => state.completeTypes);
  const queries = SEARCH_TYPES.filter((type) => !completeTypes.includes(type)).flatMap((type) =>
    getServerQueries(type, { searchTerm: text, limit: SERVER_RESULT_COUNT }),
  );
  const { isFetching } = useServerContent('track', { type: 'queries', queries });

  if (groups.isError) {
    return <ErrorState onRetry={() => void groups.refetch()} />;
  }
  if (groups.data?.length === 0) {
    return isFetching ? <LoadingState /> : <NoResultsState text={text} />;
  }
  return groups.data?.map(({ type, items, hasMore }) => {
    function showAllResults(): void {
      onSelect();
      navigation.push('SearchResults', { type, text });
    }
    return (
      <ItemSection
        key={type}
        title={t(`library.${type}Plural`)}
        items={items}
        onSelect={onSelect}
        onSeeAll={hasMore ? showAllResults : undefined}
      />
    );
  });
}

export function NoResultsState({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('search.noResultsTitle')} message={t('search.noResultsMessage', { text })} />
  );
}
