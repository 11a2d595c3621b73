import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isServerFailure } from '../../features/connectivity/is-server-failure';
import type { ContentRequest } from '../../features/sync/fetch-content';
import type { ItemType } from '../../media-server/server-item';
import { useActiveServer, useIsDownloadedOnly } from './services-context';

/** Returns whether the first sync has stored every item of `type`. */
export function useIsSynced(type: ItemType): boolean {
  return useStore(useActiveServer().sync.store, (state) => state.completeTypes.includes(type));
}

/** Until `type` is synced, requests what a screen shows. The result reaches the screen through the database. */
export function useServerContent(
  type: ItemType,
  request: ContentRequest | null,
): { isFetching: boolean; isStored: boolean } {
  const { sync } = useActiveServer();
  const isSynced = useIsSynced(type);
  const isDownloadedOnly = useIsDownloadedOnly();

  async function fetchContent(neededRequest: ContentRequest, signal: AbortSignal): Promise<boolean> {
    try {
      await sync.fetchContent(neededRequest, signal);
      return true;
    } catch (error) {
      if (isServerFailure(error)) {
        return false;
      }
      throw error;
    }
  }

  const { isFetching, data } = useQuery({
    queryKey: ['serverContent', request],
    queryFn: request && !isSynced && !isDownloadedOnly ? ({ signal }) => fetchContent(request, signal) : skipToken,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  return { isFetching, isStored: data === true };
}
