import { useStore } from 'zustand';
import { useActiveServer } from '../context/services-context';
import { useIsDownloadedOnly } from '../status/use-is-downloaded-only';
import { useDatabaseQuery } from './use-database-query';

export function useMusicLibraries() {
  return useDatabaseQuery(['libraries'], (connection) =>
    connection.selectFrom('libraries').select(['id', 'name']).orderBy('name').execute(),
  ).data;
}

/** The part of the library that Home and Library show. A chosen library that the server has removed is ignored. */
export function useLibraryScope(): { libraryId: string | null; isDownloadedOnly: boolean } {
  const libraryId = useStore(useActiveServer().library.views.store, (views) => views.libraryId);
  const isRemoved = useMusicLibraries()?.every((library) => library.id !== libraryId);
  return { libraryId: isRemoved ? null : libraryId, isDownloadedOnly: useIsDownloadedOnly() };
}
