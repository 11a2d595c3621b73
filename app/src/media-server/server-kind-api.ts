import type { ApiRoute, QueryParameters } from './api-request';
import type { HttpClient } from './http-client';
import type {
  AudioRequest,
  HlsFormat,
  PageRequestOptions,
  PlaylistApi,
  PlaylistCapabilities,
  PlaylistPermissions,
} from './media-server-api';
import type { ServerEndpoint } from './server-endpoint';

/** Everything that differs between Jellyfin and Emby, or between their versions. */
export interface ServerKindApi extends Pick<PlaylistApi, 'createPlaylist' | 'renamePlaylist' | 'replacePlaylistItems'> {
  viewsPath: string;
  itemsPath: string;
  genresPath: string;
  getItemPath: (itemId: string) => string;
  /** The values of the `Fields` parameter for tracks and for all other types. */
  trackFields: string;
  itemFields: string;
  /** Whether listing an album needs `Recursive` to reach tracks in disc directories. */
  isAlbumQueryRecursive: boolean;
  /** Whether a query by `Ids` also returns playlists that the user may no longer see. */
  doesIdQueryIgnoreVisibility: boolean;
  getChangedSinceParameters: (isoDate: string) => QueryParameters;

  getFavoritePath: (itemId: string) => string;
  getPlayedPath: (itemId: string) => string;
  getUserDataPath: (itemId: string) => string;
  formatDatePlayed: (timeMs: number) => string;

  tokenParameterName: string;
  getMediaSourceId: (trackId: string) => string | undefined;
  getHlsRoute: (track: AudioRequest['track'], format: HlsFormat) => ApiRoute;

  playlistCapabilities: PlaylistCapabilities;
  fetchPlaylistPermissions: (playlistId: string) => Promise<PlaylistPermissions>;
}

/** The context of one API call. It is obtained at the time of the call, because the address and token can change. */
export interface CallContext extends HttpClient {
  endpoint: ServerEndpoint;
  kindApi: ServerKindApi;
}

export type GetCallContext = (options?: PageRequestOptions & { isTimeoutReported?: boolean }) => Promise<CallContext>;
