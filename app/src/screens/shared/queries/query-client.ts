import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { ChangeTopic } from '../../../database/database';
import type { EventSource, Unsubscribe } from '../../../utilities/event-emitter';

const DATABASE_KEY_PREFIX = 'database';

/** A sync or a large download commits many times a second, and screens query again at most this often. */
const MIN_INVALIDATION_INTERVAL_MS: Record<ChangeTopic, number> = {
  library: 700,
  downloads: 400,
  userData: 0,
  playlists: 0,
};

export function createQueryClient(logError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    // Queries read SQLite, so they run offline and stay fresh until a write invalidates them.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 30_000, retry: false } },
  });
}

/** Returns `key` with the prefix that makes `invalidateOnChanges` match it. */
export function getDatabaseQueryKey(key: readonly unknown[]): unknown[] {
  return [DATABASE_KEY_PREFIX, ...key];
}

/** Invalidates every database query after each of `changes`. */
export function invalidateOnChanges(queryClient: QueryClient, changes: EventSource<ChangeTopic>): Unsubscribe {
  const filters = { queryKey: [DATABASE_KEY_PREFIX] };
  const pendingTopics = new Set<ChangeTopic>();
  const runningTopics = new Set<ChangeTopic>();

  async function invalidateWhilePending(topic: ChangeTopic): Promise<void> {
    runningTopics.add(topic);
    while (pendingTopics.delete(topic)) {
      // A query that is already running may have read before the write, so it finishes first and then runs again.
      if (queryClient.isFetching(filters) > 0) {
        await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
      }
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      await new Promise((resolve) => setTimeout(resolve, MIN_INVALIDATION_INTERVAL_MS[topic]));
    }
    runningTopics.delete(topic);
  }

  return changes.subscribe((topic) => {
    pendingTopics.add(topic);
    if (!runningTopics.has(topic)) {
      void invalidateWhilePending(topic);
    }
  });
}
