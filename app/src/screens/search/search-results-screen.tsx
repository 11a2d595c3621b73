import { PAGE_SIZE } from '../../features/library/list-queries';
import { createOffsetPage } from '../../features/library/list-window';
import { querySearchResults } from '../../features/search/search-queries';
import type { BrowseScreenProps } from '../routes';
import { usePlayFromTrack } from '../shared/actions/use-play-from-track';
import { ItemList } from '../shared/lists/item-list';
import { usePagedItems } from '../shared/lists/use-paged-items';
import { StatusBanner } from '../shared/status/status-banner';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';
import { NoResultsState } from './no-results-state';

/** "See all" of one search group. */
export function SearchResultsScreen({ route }: BrowseScreenProps<'SearchResults'>) {
  const { type, text } = route.params;
  const query = { text, isDownloadedOnly: useIsDownloadedOnly() };
  const list = usePagedItems(['searchResults', type, query], 0, async (connection, offset) => {
    const { items, hasMore } = await querySearchResults(connection, query, { type, offset, limit: PAGE_SIZE });
    return createOffsetPage(items, offset, hasMore);
  });
  const getPressHandler = usePlayFromTrack(list.items);
  return (
    <>
      <StatusBanner itemType={type} />
      <ItemList
        list={list}
        layout="list"
        onPressTrack={(track) => getPressHandler(track)?.()}
        emptyState={<NoResultsState text={text} />}
      />
    </>
  );
}
