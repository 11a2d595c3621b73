import { createSeededRandom } from '../../seeded-random';
import { renderArtwork } from '../artwork/render-artwork';
import { type FakeRequest, getIntegerParameter, getParameter } from '../http/fake-request';
import { type FakeResponse, NO_CONTENT, RequestError } from '../http/fake-response';
import { authenticateUser, authorizeItem, type Routes } from '../http/route';
import { pickSample } from '../random-values';
import type { FakeUser } from '../state/account-store';
import type { FakeItem } from '../state/fake-item';
import type { FakeServerState } from '../state/fake-server-state';
import { canDeleteItem, canSeeItem } from '../state/permissions';
import { createListContext, createListResponse } from './item-list-response';
import { createItemSelector, type CreditField } from './item-selector';
import { serializeItem } from './serialize-item';

const MAX_MIX_TRACK_COUNT = 200;
const MAX_IMAGE_SIZE_PX = 1200;

export function createItemRoutes(state: FakeServerState): Routes {
  const isJellyfin = state.kind === 'jellyfin';
  const itemsPath = isJellyfin ? '/Items' : '/Users/:userId/Items';
  const selector = createItemSelector(state);
  const getRandom = createSeededRandom(1);

  function respondWithItems(request: FakeRequest, user: FakeUser, items: FakeItem[]): FakeResponse {
    const context = createListContext(state, request, user);
    const endIndex =
      (getIntegerParameter(request, 'StartIndex') ?? 0) + (getIntegerParameter(request, 'Limit') ?? Infinity);
    const orderedItems = getParameter(request, 'SortBy') === 'Random' ? pickSample(getRandom, items, endIndex) : items;
    return createListResponse(request, orderedItems, (item) => serializeItem(context, item), items.length);
  }

  function listCredits(request: FakeRequest, field: CreditField): FakeResponse {
    const user = authenticateUser(state, request);
    return respondWithItems(request, user, selector.selectCredits(request, user, field));
  }

  function selectMixTracks(user: FakeUser, seed: FakeItem): FakeItem[] {
    if (!isJellyfin && seed.type === 'playlist') {
      return [];
    }
    const genreNames = getSeedGenreNames(state, seed);
    const isRelated = (track: FakeItem) =>
      genreNames.length === 0 || track.genreNames.some((name) => genreNames.includes(name));
    const candidates = state
      .getItems('track')
      .filter((track) => track !== seed && isRelated(track) && canSeeItem(state, user, track));
    const tracks = pickSample(getRandom, candidates, MAX_MIX_TRACK_COUNT);
    return seed.type === 'track' ? [seed, ...tracks] : tracks;
  }

  return {
    [isJellyfin ? 'GET /UserViews' : 'GET /Users/:userId/Views']: (request) => {
      const user = authenticateUser(state, request);
      const libraries = state.getLibraries().filter((library) => !user.forbiddenLibraryIds.includes(library.id));
      return createListResponse(request, libraries, (library) => ({
        Name: library.name,
        ServerId: state.systemId,
        Id: library.id,
        IsFolder: true,
        Type: 'CollectionFolder',
        CollectionType: library.collectionType,
      }));
    },

    [`GET ${itemsPath}`]: (request) => {
      const user = authenticateUser(state, request);
      const items = selector.selectItems(request, user);
      const limit = getIntegerParameter(request, 'Limit');
      // Jellyfin 12 searches only three times Limit candidates.
      const isTruncated = isJellyfin && limit !== undefined && getParameter(request, 'SearchTerm') !== undefined;
      return respondWithItems(request, user, isTruncated ? items.slice(0, 3 * limit) : items);
    },

    [`GET ${itemsPath}/:itemId`]: (request) => {
      const { user, item } = authorizeItem(state, request);
      return { json: serializeItem({ state, user, hasField: () => true, hasUserData: true }, item) };
    },

    'GET /Artists': (request) => listCredits(request, 'artistNames'),
    'GET /Artists/AlbumArtists': (request) => listCredits(request, 'albumArtistNames'),
    'GET /MusicGenres': (request) => listCredits(request, 'genreNames'),
    'GET /Genres': (request) =>
      isJellyfin && getParameter(request, 'ParentId') !== undefined
        ? listCredits(request, 'genreNames')
        : respondWithItems(request, authenticateUser(state, request), []),

    'GET /Items/:itemId/InstantMix': (request) => {
      const { user, item } = authorizeItem(state, request);
      // Emby returns one track more than Limit.
      const limit = (getIntegerParameter(request, 'Limit') ?? MAX_MIX_TRACK_COUNT) + (isJellyfin ? 0 : 1);
      const query = { Fields: getParameter(request, 'Fields'), Limit: String(limit) };
      return respondWithItems({ ...request, query }, user, selectMixTracks(user, item));
    },

    'GET /Items/:itemId/Images/Primary': async (request) => {
      const artwork = state.findItem(request.params.itemId ?? '')?.artwork;
      if (!artwork) {
        throw new RequestError(404, `Item ${request.params.itemId} has no primary image`);
      }
      const sizePx = Math.min(getIntegerParameter(request, 'maxWidth') || Infinity, MAX_IMAGE_SIZE_PX);
      const cacheControl = getParameter(request, 'tag') ? 'public, max-age=31536000, immutable' : 'public';
      return {
        headers: { 'Content-Type': 'image/png', 'Cache-Control': cacheControl },
        body: await renderArtwork(artwork, sizePx),
      };
    },

    'DELETE /Items/:itemId': (request) => {
      const { user, item } = authorizeItem(state, request);
      if (!canDeleteItem(state, user, item)) {
        throw new RequestError(401, `User ${user.name} may not delete item ${item.id}`);
      }
      state.removeItem(item.id);
      return NO_CONTENT;
    },
  };
}

function getSeedGenreNames(state: FakeServerState, seed: FakeItem): readonly string[] {
  switch (seed.type) {
    case 'genre':
      return [seed.name];
    case 'artist':
      return state
        .getItems('album')
        .flatMap((album) => (album.artistNames.includes(seed.name) ? album.genreNames : []));
    case 'playlist':
      return state.getPlaylist(seed.id).itemIds.flatMap((itemId) => state.getItem(itemId).genreNames);
    default:
      return seed.genreNames;
  }
}
