import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LibraryItem } from '../../../database/library-item';
import type { ServerConnection } from '../../../database/server-database';
import { MAX_PAGE_COUNT, type WindowPage } from '../../../features/library/list-window';
import { useActiveServer } from '../context/services-context';
import { getDatabaseQueryKey } from '../queries/query-client';

export interface PagedItems<Item = LibraryItem> {
  items: Item[];
  offset: number;
  status: 'pending' | 'error' | 'success';
  loadPrevious: () => void;
  loadNext: () => void;
  retry: () => void;
}

/** Keeps a window of pages that slides over a list of any length. */
export function usePagedItems<Position, Item>(
  key: readonly unknown[],
  firstPosition: Position,
  queryPage: (connection: ServerConnection, position: Position) => Promise<WindowPage<Position, Item>>,
): PagedItems<Item> {
  const { reader } = useActiveServer().session.database;
  const { data, status, isRefetching, hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage, refetch } =
    useInfiniteQuery({
      queryKey: getDatabaseQueryKey(key),
      queryFn: ({ pageParam }) => queryPage(reader, pageParam as Position),
      initialPageParam: firstPosition,
      getPreviousPageParam: (page) => page.previous,
      getNextPageParam: (page) => page.next,
      maxPages: MAX_PAGE_COUNT,
      // A list that is opened again starts at its top, not at the window that was left.
      gcTime: 0,
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  async function loadPage(hasPage: boolean, fetchPage: typeof fetchNextPage): Promise<void> {
    if (!hasPage) {
      return;
    }
    if (isRefetching) {
      await refetch({ cancelRefetch: false });
    }
    await fetchPage({ cancelRefetch: false });
  }

  return {
    items,
    status,
    offset: data?.pages[0]?.offset ?? 0,
    loadPrevious: () => void loadPage(hasPreviousPage, fetchPreviousPage),
    loadNext: () => void loadPage(hasNextPage, fetchNextPage),
    retry: () => void refetch(),
  };
}
