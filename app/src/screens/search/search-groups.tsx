import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getServerQueries } from '../../features/library/server-queries';
import { querySearchGroups, SEARCH_TYPES } from '../../features/search/search-queries';
import { ErrorState, LoadingState } from '../../ui/state-view';
import { useAppNavigation } from '../routes';
import { useActiveServer } from '../shared/context/services-context';
import { ItemSection } from '../shared/lists/item-section';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { useServerContent } from '../shared/queries/use-server-content';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';
import { NoResultsState } from './no-results-state';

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
