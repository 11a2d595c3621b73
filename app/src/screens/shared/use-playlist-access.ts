import { useQuery } from '@tanstack/react-query';
import type { PlaylistAccess } from '../../features/playlists/playlist-service';
import { useActiveServer, useIsDownloadedOnly } from './services-context';

const NO_ACCESS: PlaylistAccess = { canEdit: false, canRename: false, canDelete: false };
const REFRESH_INTERVAL_MS = 10_000;

/** Refreshes the playlist in the background, and returns what the server lets the user do with it. */
export function usePlaylistAccess(playlistId: string): PlaylistAccess & { isPending: boolean; isRefreshing: boolean } {
  const { playlists, session } = useActiveServer();
  const { data, isLoading } = useQuery({
    queryKey: ['playlistAccess', playlistId],
    queryFn: () => playlists.refreshPlaylist(playlistId).catch(() => NO_ACCESS),
    enabled: !useIsDownloadedOnly(),
    // A playlist that is opened again has its edit controls in its first frame.
    gcTime: Infinity,
    staleTime: ({ state }) => (state.data === NO_ACCESS ? 0 : REFRESH_INTERVAL_MS),
  });
  // Reloading a long playlist takes seconds, and its rows need only this one request.
  const permissions = useQuery({
    queryKey: ['playlistPermissions', playlistId],
    queryFn: () => session.api.fetchPlaylistPermissions(playlistId).catch(() => NO_ACCESS),
    enabled: isLoading,
    staleTime: 0,
  });
  return {
    ...NO_ACCESS,
    ...permissions.data,
    ...data,
    isPending: isLoading && !permissions.data,
    isRefreshing: isLoading,
  };
}
