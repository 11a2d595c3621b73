import type { LibraryItem } from '../../../database/library-item';
import { queryCreditedArtists } from '../../../features/library/detail-queries';
import { useDatabaseQuery } from './use-database-query';

export function useCreditedArtists(item: LibraryItem): LibraryItem[] {
  return (
    useDatabaseQuery(['creditedArtists', item.id], (connection) => queryCreditedArtists(connection, item)).data ?? []
  );
}
