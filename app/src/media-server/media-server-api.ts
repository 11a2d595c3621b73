import type { HttpResource } from '../adapters/fetch';
import type { ItemQuery } from './item-query';
import type { ItemType, PlaylistEntry, ServerItem, UserData } from './server-item';

export interface RequestOptions {
  signal?: AbortSignal;
}

export interface PageRequestOptions extends RequestOptions {
  timeoutMs?: number;
}

export interface MusicLibrary {
  id: string;
  name: string;
}

export interface MusicLibraryList {
  libraries: MusicLibrary[];
  /** From the response's Date header, so it is rounded down to a second. */
  serverTimeMs: number | null;
}

export interface ItemPage {
  items: ServerItem[];
  /** Also counts malformed and filtered-out items. Advance `startIndex` by it. */
  receivedCount: number;
  totalCount: number;
}

export interface LibraryApi {
  fetchMusicLibraries: (options?: RequestOptions) => Promise<MusicLibraryList>;
  /** A timeout is not reported as a connection failure, because a large page can be slow on a healthy server. */
  fetchItemPage: (query: ItemQuery, options?: PageRequestOptions) => Promise<ItemPage>;
  /** Returns the tracks in disc and track order. Jellyfin answers 400 for an unknown album. */
  fetchAlbumTracks: (albumId: string, options?: RequestOptions) => Promise<ServerItem[]>;
  /** Returns those of `itemIds` that exist. */
  fetchItemsByIds: (type: ItemType, itemIds: string[], options?: RequestOptions) => Promise<ServerItem[]>;
  /** Returns at most `limit` distinct tracks. The result can include the seed, and can be empty. */
  fetchInstantMix: (seedItemId: string, limit: number, options?: RequestOptions) => Promise<ServerItem[]>;
}

/** One response without Content-Length or Range support. A stopped transcode ends as a valid, short file. */
export type ProgressiveFormat =
  /** ADTS at 256 kbps, with the extension `aac`. */
  | { type: 'progressiveAac' }
  | { type: 'progressiveFlac' }
  /** At most 320 kbps. */
  | { type: 'progressiveMp3' };

export type HlsFormat =
  | { type: 'hlsAac'; bitrateKbps: number }
  /** Lossless and seekable. Only Jellyfin offers it. */
  | { type: 'hlsFlac' };

export type AudioFormat =
  /** The file as stored, with Range support. */
  | { type: 'original' }
  /** The same bytes from the download route, which answers 403 unless `UserPolicy.canDownload`. */
  | { type: 'originalDownload' }
  | HlsFormat
  | ProgressiveFormat;

export interface AudioRequest {
  track: Pick<ServerItem, 'id' | 'container'>;
  format: AudioFormat;
  /** New for each stream URL: Jellyfin keys a transcode's output by it, not by the bitrate. */
  playSessionId: string;
}

export interface RendererAudioRequest extends AudioRequest {
  format: Extract<AudioFormat, { type: 'original' | 'progressiveFlac' | 'progressiveMp3' }>;
  /** Where a transcode starts in the track. Jellyfin starts no later than 5 s before the end. */
  offsetMs?: number;
}

export interface AudioApi {
  /** The token is in `headers`, which a player must also send for HLS playlists and segments. */
  getAudioResource: (request: AudioRequest) => Promise<HttpResource>;
  /**
   * Returns a URL that needs no headers and whose path ends in a file extension. Rejects with `RangeError` when it
   * would exceed 255 characters, and for the original of a track whose `container` is unknown.
   */
  getRendererUrl: (request: RendererAudioRequest) => Promise<string>;
  stopTranscode: (playSessionId: string) => Promise<void>;
}

export interface UserDataApi {
  setFavorite: (itemId: string, isFavorite: boolean) => Promise<void>;
  fetchUserData: (itemId: string, options?: RequestOptions) => Promise<UserData>;
  /**
   * Writes every field, `isFavorite` included, so start from a fresh `fetchUserData`. A `lastPlayedAtMs` of `null`
   * leaves the date unchanged. Answers 403 if the user may not change preferences.
   */
  updateUserData: (itemId: string, userData: UserData) => Promise<void>;
  /** Clears the play count, the played flag and the date. The favorite flag stays. */
  clearUserData: (itemId: string) => Promise<void>;
  /** On Jellyfin this adds one play and overwrites the date, even backwards. Emby may not add the play. */
  markPlayed: (itemId: string, playedAtMs: number) => Promise<UserData>;
}

export interface PlaybackReport {
  trackId: string;
  playSessionId: string;
  positionMs: number;
  isPaused: boolean;
  isTranscoded: boolean;
}

export interface PlaybackReportApi {
  /** Each call adds one to the track's play count. */
  reportPlaybackStart: (report: PlaybackReport) => Promise<void>;
  reportPlaybackProgress: (report: PlaybackReport) => Promise<void>;
  /** Also stops the transcode of `playSessionId`. */
  reportPlaybackStop: (report: PlaybackReport) => Promise<void>;
}

export interface PlaylistEntryList {
  /** Audio entries only. */
  entries: PlaylistEntry[];
  /** Counts entries of every type. */
  totalCount: number;
}

export interface PlaylistPermissions {
  canEdit: boolean;
  canDelete: boolean;
}

export interface PlaylistCapabilities {
  /** When false, the server silently drops a track that the playlist already has. */
  keepsDuplicates: boolean;
  /** When true, removing an entry removes every copy of its track, and a move addresses first copies. */
  doCopiesShareEntryId: boolean;
  /** When false, `movePlaylistEntry` can miss `targetIndex` by one: use `replacePlaylistItems`. */
  isMoveExact: boolean;
  canReplaceItems: boolean;
  isRenameAdministratorOnly: boolean;
}

export interface PlaylistApi {
  getPlaylistCapabilities: () => Promise<PlaylistCapabilities>;
  fetchPlaylistEntries: (playlistId: string, options?: RequestOptions) => Promise<PlaylistEntryList>;
  /** Returns the item id of every entry, also of those that this user cannot see. Only where `doCopiesShareEntryId`. */
  fetchPlaylistItemIds: (playlistId: string) => Promise<string[]>;
  fetchPlaylistPermissions: (playlistId: string, options?: RequestOptions) => Promise<PlaylistPermissions>;
  /** Creates an empty, private playlist and returns its id. */
  createPlaylist: (name: string) => Promise<string>;
  /** Jellyfin can revert a rename made within 2 s of another edit, so verify it after that delay. */
  renamePlaylist: (playlistId: string, name: string) => Promise<void>;
  /** Appends in order, 100 tracks a request. After a failure, the earlier batches stay. */
  addPlaylistTracks: (playlistId: string, trackIds: string[]) => Promise<void>;
  removePlaylistEntry: (playlistId: string, entryId: string) => Promise<void>;
  /** `targetIndex` is the entry's `serverIndex` after the move. */
  movePlaylistEntry: (playlistId: string, entryId: string, targetIndex: number) => Promise<void>;
  /**
   * Only on Jellyfin. It clears and then adds, not atomically, so derive `itemIds` from `fetchPlaylistItemIds`. Wait 2 s
   * after a create: the first refresh can restore the old entries, even after the new ones have been read back.
   */
  replacePlaylistItems: (playlistId: string, itemIds: string[]) => Promise<void>;
  /**
   * The route also deletes media files, so this rejects with `TypeError` unless the server confirms the type. Wait 2 s
   * after a create or an add: Jellyfin's refresh can rewrite the playlist's file, which its next scan then restores.
   */
  deletePlaylist: (playlist: { id: string; type: 'playlist' }) => Promise<void>;
}

/**
 * One signed-in user's calls, the same for Jellyfin and Emby. Each rejects with `NetworkError`, `HttpError`,
 * `InvalidResponseError`, `ConnectionError` or `AbortError`.
 */
export interface MediaServerApi extends LibraryApi, AudioApi, UserDataApi, PlaybackReportApi, PlaylistApi {}
