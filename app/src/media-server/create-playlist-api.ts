import type { Clock } from '../adapters/clock';
import { splitIntoBatches } from '../utilities/split-into-batches';
import { encodePath, MAX_IDS_PER_REQUEST } from './api-request';
import { parseResponseBody } from './api-response';
import { getFieldParameters } from './item-routes';
import type { PlaylistApi } from './media-server-api';
import { InvalidResponseError } from './media-server-errors';
import { parsePlaylistEntry } from './parse-item';
import { parseItemList } from './parse-item-list';
import { PlaylistDetailSchema, PlaylistItemIdsSchema } from './playlist-schemas';
import type { PlaylistEntry } from './server-item';
import type { GetCallContext } from './server-kind-api';

/** Jellyfin 10.11 can take 7 s for 1,000 tracks, which is too near the timeout. */
const ENTRY_PAGE_SIZE = 500;

export function createPlaylistApi(getCallContext: GetCallContext, clock: Clock): PlaylistApi {
  async function fetchEntryPage(playlistId: string, startIndex: number, signal: AbortSignal | undefined) {
    const context = await getCallContext({ signal, isTimeoutReported: false });
    const { body } = await context.sendRequest({
      path: getEntriesPath(playlistId),
      query: { ...getFieldParameters(context, 'track'), StartIndex: startIndex, Limit: ENTRY_PAGE_SIZE },
    });
    return parseItemList(body, (value, index) => parsePlaylistEntry(value, startIndex + index), clock, signal);
  }

  return {
    async getPlaylistCapabilities() {
      const { kindApi } = await getCallContext();
      return kindApi.playlistCapabilities;
    },

    async fetchPlaylistEntries(playlistId, { signal } = {}) {
      const { items, receivedCount, totalCount } = await fetchEntryPage(playlistId, 0, signal);
      const pages: PlaylistEntry[][] = [items];
      let startIndex = receivedCount;
      while (startIndex < totalCount) {
        const page = await fetchEntryPage(playlistId, startIndex, signal);
        // An edit based on a list with a skipped or repeated entry would lose data.
        if (page.receivedCount === 0 || page.totalCount !== totalCount) {
          throw new InvalidResponseError(
            `Playlist ${playlistId} changed or ended at index ${startIndex} of ${totalCount}`,
          );
        }
        pages.push(page.items);
        startIndex += page.receivedCount;
      }
      return { entries: pages.flat(), totalCount };
    },

    async fetchPlaylistItemIds(playlistId) {
      const { sendRequest } = await getCallContext();
      const { body } = await sendRequest({ path: encodePath`/Playlists/${playlistId}` });
      return parseResponseBody(PlaylistItemIdsSchema, body).ItemIds;
    },

    async fetchPlaylistPermissions(playlistId, options) {
      const { kindApi } = await getCallContext(options);
      return kindApi.fetchPlaylistPermissions(playlistId);
    },

    async createPlaylist(name) {
      const { kindApi } = await getCallContext();
      return kindApi.createPlaylist(name);
    },

    async renamePlaylist(playlistId, name) {
      const { kindApi } = await getCallContext();
      await kindApi.renamePlaylist(playlistId, name);
    },

    async addPlaylistTracks(playlistId, trackIds) {
      for (const batch of splitIntoBatches(trackIds, MAX_IDS_PER_REQUEST)) {
        const { endpoint, sendRequest } = await getCallContext();
        const query = { Ids: batch.join(','), UserId: endpoint.userId };
        await sendRequest({ method: 'POST', path: getEntriesPath(playlistId), query });
      }
    },

    async removePlaylistEntry(playlistId, entryId) {
      const { sendRequest } = await getCallContext();
      await sendRequest({ method: 'DELETE', path: getEntriesPath(playlistId), query: { EntryIds: entryId } });
    },

    async movePlaylistEntry(playlistId, entryId, targetIndex) {
      const { sendRequest } = await getCallContext();
      const path = getEntriesPath(playlistId) + encodePath`/${entryId}/Move/${targetIndex}`;
      await sendRequest({ method: 'POST', path });
    },

    async replacePlaylistItems(playlistId, itemIds) {
      const { kindApi } = await getCallContext();
      await kindApi.replacePlaylistItems(playlistId, itemIds);
    },

    async deletePlaylist({ id }) {
      const { kindApi, sendRequest } = await getCallContext();
      const { body } = await sendRequest({ path: kindApi.getItemPath(id) });
      const item = parseResponseBody(PlaylistDetailSchema, body);
      if (item.Id !== id || item.Type !== 'Playlist') {
        throw new TypeError(`Id ${id} is not a playlist: the server returned item ${item.Id} of type ${item.Type}`);
      }
      await sendRequest({ method: 'DELETE', path: encodePath`/Items/${id}` });
    },
  };
}

function getEntriesPath(playlistId: string): string {
  return encodePath`/Playlists/${playlistId}/Items`;
}
