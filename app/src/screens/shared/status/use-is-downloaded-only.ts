import { useStore } from 'zustand';
import { useActiveServer } from '../context/services-context';

export function useIsDownloadedOnly(): boolean {
  const { session, library } = useActiveServer();
  return useStore(session.connection.store, library.isDownloadedOnly);
}
