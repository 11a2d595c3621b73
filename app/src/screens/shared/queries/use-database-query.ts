import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerConnection } from '../../../database/server-database';
import { useActiveServer } from '../context/services-context';
import { getDatabaseQueryKey } from './query-client';

/** Runs `query` on the active server's database, and again after each write. `key` must cover its inputs. */
export function useDatabaseQuery<Result>(
  key: readonly unknown[],
  query: (connection: ServerConnection) => Promise<Result>,
  { shouldKeepPrevious = false, isEnabled = true } = {},
): UseQueryResult<Result> {
  const { reader } = useActiveServer().session.database;
  return useQuery<Result>({
    queryKey: getDatabaseQueryKey(key),
    queryFn: () => query(reader),
    enabled: isEnabled,
    placeholderData: shouldKeepPrevious ? keepPreviousData : undefined,
  });
}
