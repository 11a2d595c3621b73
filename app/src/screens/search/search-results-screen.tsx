import { PAGE_SIZE } from '../../features/library/list-queries';
import { createOffsetPage } from '../../features/library/list-window';
import { querySearchResults } from '../../features/search/search-queries';
import type { BrowseScreenProps } from '../routes';
import { ItemList } from '../shared/item-list';
import { useIsDownloadedOnly } from '../shared/services-context';
import { StatusBanner } from '../shared/status-banner';
import { usePagedItems } from '../shared/use-paged-items';
import { usePlayFromTrack } from '../shared/use-play-from-track';
import { NoResultsState } from './search-groups';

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
