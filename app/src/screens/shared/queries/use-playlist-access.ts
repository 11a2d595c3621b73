import { useQuery } from '@tanstack/react-query';
import type { PlaylistAccess } from '../../../features/playlists/playlist-service';
import { useActiveServer } from '../context/services-context';
import { useIsDownloadedOnly } from '../status/use-is-downloaded-only';

const NO_ACCESS: PlaylistAccess = { canEdit: false, canRename: false, canDelete: false };

/** Returns what the server lets the user do with the playlist. */
export function usePlaylistAccess(playlistId: string): PlaylistAccess & { isPending: boolean } {
  const { playlists } = useActiveServer();
  const { data = NO_ACCESS, isLoading } = useQuery({
    queryKey: ['playlistAccess', playlistId],
    queryFn: () => playlists.fetchAccess(playlistId).catch(() => NO_ACCESS),
    enabled: !useIsDownloadedOnly(),
    // A playlist that is opened again has its edit controls in its first frame.
    gcTime: Infinity,
    staleTime: 0,
  });
  return { ...data, isPending: isLoading };
}
