import type { UseQueryResult } from '@tanstack/react-query';
import type { ListFilter } from '../../../features/library/list-filter';
import { queryListCount } from '../../../features/library/list-queries';
import { useDatabaseQuery } from './use-database-query';

export function useListCount(filter: ListFilter, { isEnabled = true } = {}): UseQueryResult<number> {
  return useDatabaseQuery(['count', filter], (connection) => queryListCount(connection, filter), { isEnabled });
}
