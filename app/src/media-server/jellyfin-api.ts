import { encodePath, type QueryParameters } from './api-request';
import { ignoreNotFound, parseResponseBody } from './api-response';
import type { HttpClient } from './http-client';
import { CreatedPlaylistSchema, PlaylistDetailSchema, PlaylistUserSchema } from './playlist-schemas';
import type { ServerEndpoint } from './server-endpoint';
import type { ServerKindApi } from './server-kind-api';
import { isVersionAtLeast } from './server-version';
import { getAacParameters } from './transcode-parameters';

const ITEM_FIELDS = 'DateCreated,Genres,Etag';

export function createJellyfinApi({ userId, version }: ServerEndpoint, { sendRequest }: HttpClient): ServerKindApi {
  const isEntryIdTrackId = isVersionAtLeast(version, '10.10.2');
  const getItemPath = (itemId: string) => encodePath`/Items/${itemId}`;

  async function updatePlaylist(playlistId: string, body: { Name: string } | { Ids: string[] }): Promise<void> {
    await sendRequest({ method: 'POST', path: encodePath`/Playlists/${playlistId}`, body });
  }

  async function fetchEditPermission(playlistId: string): Promise<boolean> {
    // Another user's public playlist has no permission record for this user.
    const response = await ignoreNotFound(sendRequest({ path: encodePath`/Playlists/${playlistId}/Users/${userId}` }));
    return response !== null && parseResponseBody(PlaylistUserSchema, response.body).CanEdit;
  }

  return {
    viewsPath: '/UserViews',
    itemsPath: '/Items',
    genresPath: '/Genres',
    getItemPath,
    itemFields: ITEM_FIELDS,
    trackFields: `${ITEM_FIELDS},MediaStreams`,
    // On 12.4 the plain query covers disc directories, and the recursive one is about 35 times slower.
    isAlbumQueryRecursive: !isVersionAtLeast(version, '12.4'),
    doesIdQueryIgnoreVisibility: true,
    // Both parameters compare the metadata date, and 10.9 and 10.10 answer 500 to the first one alone.
    getChangedSinceParameters: (isoDate) => ({ MinDateLastSaved: isoDate, MinDateLastSavedForUser: isoDate }),

    getFavoritePath: (itemId) => encodePath`/UserFavoriteItems/${itemId}`,
    getPlayedPath: (itemId) => encodePath`/UserPlayedItems/${itemId}`,
    getUserDataPath: (itemId) => encodePath`/UserItems/${itemId}/UserData`,
    formatDatePlayed: (timeMs) => new Date(timeMs).toISOString(),

    tokenParameterName: 'ApiKey',
    getMediaSourceId: (trackId) => trackId,
    getHlsRoute(track, format) {
      const codecParameters: QueryParameters =
        format.type === 'hlsAac'
          ? { ...getAacParameters(format.bitrateKbps), SegmentContainer: 'ts' }
          : { AudioCodec: 'flac', SegmentContainer: 'mp4' };
      return {
        path: encodePath`/Audio/${track.id}/master.m3u8`,
        query: { MediaSourceId: track.id, ...codecParameters },
      };
    },

    playlistCapabilities: {
      keepsDuplicates: isVersionAtLeast(version, '12'),
      doCopiesShareEntryId: isEntryIdTrackId,
      isMoveExact: !isEntryIdTrackId || isVersionAtLeast(version, '10.11'),
      canReplaceItems: true,
      isRenameAdministratorOnly: false,
    },
    async fetchPlaylistPermissions(playlistId) {
      const [{ body }, canEdit] = await Promise.all([
        sendRequest({ path: getItemPath(playlistId) }),
        fetchEditPermission(playlistId),
      ]);
      return { canEdit, canDelete: parseResponseBody(PlaylistDetailSchema, body).CanDelete };
    },
    async createPlaylist(name) {
      const { body } = await sendRequest({
        method: 'POST',
        path: '/Playlists',
        body: { Name: name, Ids: [], UserId: userId, MediaType: 'Audio', IsPublic: false },
      });
      return parseResponseBody(CreatedPlaylistSchema, body).Id;
    },
    renamePlaylist: (playlistId, name) => updatePlaylist(playlistId, { Name: name }),
    replacePlaylistItems: (playlistId, itemIds) => updatePlaylist(playlistId, { Ids: itemIds }),
  };
}
