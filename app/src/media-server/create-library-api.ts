import type { Clock } from '../adapters/clock';
import { splitIntoBatches } from '../utilities/split-into-batches';
import { encodePath, MAX_IDS_PER_REQUEST } from './api-request';
import { ignoreNotFound } from './api-response';
import { getFieldParameters, getItemsRoute, getListingRoute, LISTING_ITEM_TYPES } from './item-routes';
import { readDateMs } from './json-values';
import type { ItemPage, LibraryApi, RequestOptions } from './media-server-api';
import { parseItem, parseMusicLibrary } from './parse-item';
import { parseItemList } from './parse-item-list';
import type { ItemType, ServerItem } from './server-item';
import type { CallContext, GetCallContext } from './server-kind-api';

export function createLibraryApi(getCallContext: GetCallContext, clock: Clock): LibraryApi {
  function parsePage(body: unknown, type: ItemType, options?: RequestOptions): Promise<ItemPage> {
    return parseItemList(body, (value) => parseItem(value, type), clock, options?.signal);
  }

  async function fetchItemBatch(type: ItemType, itemIds: string[], options?: RequestOptions): Promise<ServerItem[]> {
    const context = await getCallContext(options);
    if (type === 'playlist' && context.kindApi.doesIdQueryIgnoreVisibility) {
      return fetchPlaylistsIndividually(context, itemIds);
    }
    // Jellyfin drops ids that it cannot parse, and lists the whole library when none is left.
    const route = getItemsRoute(context, type, { Ids: itemIds.join(','), Limit: itemIds.length });
    const { body } = await context.sendRequest(route);
    const { items } = await parsePage(body, type, options);
    return items.filter((item) => itemIds.includes(item.id));
  }

  return {
    async fetchMusicLibraries(options) {
      const { kindApi, sendRequest } = await getCallContext(options);
      // IncludeHidden adds the libraries that the user has only removed from the web client's home screen.
      const { body, getHeader } = await sendRequest({ path: kindApi.viewsPath, query: { IncludeHidden: true } });
      const { items } = await parseItemList(body, parseMusicLibrary, clock, options?.signal);
      return { libraries: items, serverTimeMs: readDateMs(getHeader('Date')) };
    },

    async fetchItemPage(query, options) {
      const context = await getCallContext({ ...options, isTimeoutReported: false });
      const { body } = await context.sendRequest(getListingRoute(context, query));
      return parsePage(body, LISTING_ITEM_TYPES[query.listing], options);
    },

    async fetchAlbumTracks(albumId, options) {
      const context = await getCallContext(options);
      // AlbumIds would miss disc directories on Jellyfin 12, and match by album name on 10.x.
      const route = getItemsRoute(context, 'track', {
        ParentId: albumId,
        Recursive: context.kindApi.isAlbumQueryRecursive ? true : undefined,
        SortBy: 'ParentIndexNumber,IndexNumber,SortName',
      });
      const { body } = await context.sendRequest(route);
      const { items } = await parsePage(body, 'track', options);
      return items;
    },

    async fetchItemsByIds(type, itemIds, options) {
      const batches: ServerItem[][] = [];
      for (const batchIds of splitIntoBatches([...new Set(itemIds)], MAX_IDS_PER_REQUEST)) {
        batches.push(await fetchItemBatch(type, batchIds, options));
      }
      return batches.flat();
    },

    async fetchInstantMix(seedItemId, limit, options) {
      const context = await getCallContext(options);
      const { body } = await context.sendRequest({
        path: encodePath`/Items/${seedItemId}/InstantMix`,
        query: { ...getFieldParameters(context, 'track'), Limit: limit },
      });
      const { items } = await parsePage(body, 'track', options);
      // Jellyfin 10.9 and 10.10 can repeat the seed, and Emby returns one track more than Limit.
      return [...new Map(items.map((item) => [item.id, item])).values()].slice(0, limit);
    },
  };
}

async function fetchPlaylistsIndividually({ kindApi, sendRequest }: CallContext, ids: string[]): Promise<ServerItem[]> {
  const playlists: ServerItem[] = [];
  for (const id of ids) {
    const response = await ignoreNotFound(sendRequest({ path: kindApi.getItemPath(id) }));
    const playlist = parseItem(response?.body, 'playlist');
    if (playlist !== null) {
      playlists.push(playlist);
    }
  }
  return playlists;
}
