import { skipToken, useQuery } from '@tanstack/react-query';
import { isServerFailure } from '../../../features/connectivity/is-server-failure';
import type { ContentRequest } from '../../../features/sync/fetch-content';
import type { ItemType } from '../../../media-server/server-item';
import { useActiveServer } from '../context/services-context';
import { useIsDownloadedOnly } from '../status/use-is-downloaded-only';
import { useIsSynced } from '../status/use-is-synced';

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
