import { type Download, queryDownload } from '../../../features/downloads/download-queries';
import { useDatabaseQuery } from './use-database-query';

export function useDownload(itemId: string): Download | null {
  return useDatabaseQuery(['download', itemId], (connection) => queryDownload(connection, itemId)).data ?? null;
}
