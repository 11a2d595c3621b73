import { queryDetailItem } from '../../features/library/detail-queries';
import type { ItemKey } from '../routes';
import { useDatabaseQuery } from '../shared/queries/use-database-query';

export function useDetailItem({ id }: ItemKey) {
  return useDatabaseQuery(['detailItem', id], (connection) => queryDetailItem(connection, id));
}
