import { useQuery } from '@tanstack/react-query';
import type { PlaylistAccess } from '../../features/playlists/playlist-service';
import { useActiveServer, useIsDownloadedOnly } from './services-context';

const NO_ACCESS: PlaylistAccess = { canEdit: false, canRename: false, canDelete: false };
const REFRESH_INTERVAL_MS = 10_000;

/** Refreshes the playlist in the background, and returns what the server lets the user do with it. */
export function usePlaylistAccess(playlistId: string): PlaylistAccess {
  const { playlists } = useActiveServer();
  const { data } = useQuery({
    queryKey: ['playlistAccess', playlistId],
    queryFn: () => playlists.refreshPlaylist(playlistId).catch(() => NO_ACCESS),
    enabled: !useIsDownloadedOnly(),
    staleTime: ({ state }) => (state.data === NO_ACCESS ? 0 : REFRESH_INTERVAL_MS),
  });
  return data ?? NO_ACCESS;
}
