import { encodePath } from './api-request';
import { parseResponseBody } from './api-response';
import type { HttpClient } from './http-client';
import { CreatedPlaylistSchema, PlaylistDetailSchema } from './playlist-schemas';
import type { ServerEndpoint } from './server-endpoint';
import type { ServerKindApi } from './server-kind-api';
import { isVersionAtLeast } from './server-version';

/** Without the two user data fields, lists report a play count of 0. */
const ITEM_FIELDS = 'DateCreated,Genres,Etag,ProductionYear,UserDataPlayCount,UserDataLastPlayedDate';

export function createEmbyApi({ userId, version }: ServerEndpoint, { sendRequest }: HttpClient): ServerKindApi {
  const isAtLeast49 = isVersionAtLeast(version, '4.9');
  const getItemPath = (itemId: string) => encodePath`/Users/${userId}/Items/${itemId}`;

  async function fetchPlaylistDetail(playlistId: string) {
    const { body } = await sendRequest({ path: getItemPath(playlistId) });
    return parseResponseBody(PlaylistDetailSchema, body);
  }

  return {
    viewsPath: encodePath`/Users/${userId}/Views`,
    itemsPath: encodePath`/Users/${userId}/Items`,
    genresPath: '/MusicGenres',
    getItemPath,
    itemFields: ITEM_FIELDS,
    // The container arrives only with MediaSources.
    trackFields: `${ITEM_FIELDS},MediaSources,MediaStreams`,
    isAlbumQueryRecursive: true,
    doesIdQueryIgnoreVisibility: false,
    getChangedSinceParameters: (isoDate) => ({ MinDateLastSaved: isoDate }),

    getFavoritePath: (itemId) => encodePath`/Users/${userId}/FavoriteItems/${itemId}`,
    getPlayedPath: (itemId) => encodePath`/Users/${userId}/PlayedItems/${itemId}`,
    getUserDataPath: (itemId) => `${getItemPath(itemId)}/UserData`,
    // yyyyMMddHHmmss, in UTC.
    formatDatePlayed: (timeMs) => new Date(timeMs).toISOString().replace(/\D/g, '').slice(0, 14),

    tokenParameterName: 'api_key',
    // The field is optional, and its form is known only for 4.9.
    getMediaSourceId: (trackId) => (isAtLeast49 ? `mediasource_${trackId}` : undefined),
    getHlsRoute(track, format) {
      if (format.type !== 'hlsAac') {
        throw new RangeError(`Emby does not offer audio format ${format.type}`);
      }
      return {
        path: encodePath`/Audio/${track.id}/universal`,
        query: {
          UserId: userId,
          // The route answers with the file instead of a playlist when the file's container is listed here.
          Container: track.container === 'wav' ? 'mp3' : 'wav',
          TranscodingProtocol: 'hls',
          TranscodingContainer: 'ts',
          AudioCodec: 'aac',
          MaxStreamingBitrate: format.bitrateKbps * 1000,
          MaxSampleRate: 48_000,
        },
      };
    },

    playlistCapabilities: {
      keepsDuplicates: true,
      doCopiesShareEntryId: false,
      isMoveExact: true,
      canReplaceItems: false,
      isRenameAdministratorOnly: !isAtLeast49,
    },
    async fetchPlaylistPermissions(playlistId) {
      const { CanEditItems, CanDelete } = await fetchPlaylistDetail(playlistId);
      return { canEdit: CanEditItems ?? CanDelete, canDelete: CanDelete };
    },
    async createPlaylist(name) {
      const query = { Name: name, MediaType: 'Audio', UserId: userId };
      const { body } = await sendRequest({ method: 'POST', path: '/Playlists', query });
      return parseResponseBody(CreatedPlaylistSchema, body).Id;
    },
    async renamePlaylist(playlistId, name) {
      const playlist = await fetchPlaylistDetail(playlistId);
      await sendRequest({ method: 'POST', path: encodePath`/Items/${playlistId}`, body: { ...playlist, Name: name } });
    },
    replacePlaylistItems: () =>
      Promise.reject(new RangeError('Emby has no route that replaces the items of a playlist')),
  };
}
