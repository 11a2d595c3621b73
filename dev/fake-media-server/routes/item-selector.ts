import { normalizeText } from '../../../app/src/utilities/normalize-text';
import { type FakeRequest, getListParameter, getParameter, isParameterTrue } from '../http/fake-request';
import { RequestError } from '../http/fake-response';
import type { FakeUser } from '../state/account-store';
import { type FakeItem, type FakeItemType, TYPE_NAMES } from '../state/fake-item';
import type { FakeServerState } from '../state/fake-server-state';
import { canSeeItem } from '../state/permissions';
import { sortItems } from './sort-items';

export type CreditField = 'artistNames' | 'albumArtistNames' | 'genreNames';

/** Evaluates list queries. Each function returns every match in order, without paging. */
export interface ItemSelector {
  selectItems: (request: FakeRequest, user: FakeUser) => FakeItem[];
  selectCredits: (request: FakeRequest, user: FakeUser, field: CreditField) => FakeItem[];
}

type ItemPredicate = (item: FakeItem) => boolean;

const ALL_TYPES = Object.keys(TYPE_NAMES) as FakeItemType[];
const MAX_CACHE_SIZE = 64;
const PAGING_PARAMETER = /^(?:StartIndex|Limit)$/i;
const USER_DATA_QUERY = /"IsFavorite"|"IsPlayed"|\bDatePlayed|\bPlayCount/i;

export function createItemSelector(state: FakeServerState): ItemSelector {
  const getCachedItems = createCache<FakeItem[]>();
  const getCachedNames = createCache<Set<string>>();

  function getCreditedNames(user: FakeUser, field: CreditField, libraryId?: string): Set<string> {
    return getCachedNames([state.getContentRevision(), user.forbiddenLibraryIds, field, libraryId], () => {
      const names = new Set<string>();
      for (const item of state.getItems('album').concat(state.getItems('track'), state.getItems('audiobook'))) {
        if (libraryId === undefined ? canSeeItem(state, user, item) : item.libraryId === libraryId) {
          item[field].forEach((name) => names.add(name));
        }
      }
      return names;
    });
  }

  function isListed(user: FakeUser, item: FakeItem): boolean {
    const isCreditedIn = (field: CreditField) => getCreditedNames(user, field).has(item.name);
    if (item.type === 'artist') {
      return isCreditedIn('artistNames') || isCreditedIn('albumArtistNames');
    }
    return item.type === 'genre' ? isCreditedIn('genreNames') : canSeeItem(state, user, item);
  }

  function getParentId(request: FakeRequest, user: FakeUser): string | undefined {
    const parentId = getParameter(request, 'ParentId');
    if (parentId === undefined) {
      return undefined;
    }
    if (user.forbiddenLibraryIds.includes(parentId)) {
      throw new RequestError(401, `User ${user.name} may not access library ${parentId}`);
    }
    if (!state.findItem(parentId) && !state.getLibraries().some((library) => library.id === parentId)) {
      throw new RequestError(400, `ParentId ${parentId} does not exist`);
    }
    return parentId;
  }

  function filterAndSort(request: FakeRequest, user: FakeUser, candidates: FakeItem[]): FakeItem[] {
    const predicates = createPredicates(state, request, user);
    // Jellyfin's query by Ids skips the visibility check of playlists.
    const exposesPlaylists = state.kind === 'jellyfin' && getParameter(request, 'Ids') !== undefined;
    predicates.push((item) => isListed(user, item) || (exposesPlaylists && item.type === 'playlist'));
    const items = candidates.filter((item) => predicates.every((matches) => matches(item)));
    const isDescending = getParameter(request, 'SortOrder') === 'Descending';
    const getUserData = (item: FakeItem) => state.getUserData(item.id, user.id);
    return sortItems(items, getListParameter(request, 'SortBy'), isDescending, getUserData);
  }

  /** Caches the sorted result, so that each further page of a large library costs only its own items. */
  function selectCached(request: FakeRequest, user: FakeUser, getCandidates: () => FakeItem[]): FakeItem[] {
    const query = JSON.stringify(Object.entries(request.query).filter(([name]) => !PAGING_PARAMETER.test(name)));
    const userDataRevision = USER_DATA_QUERY.test(query) ? state.getUserDataRevision() : null;
    const key = [state.getContentRevision(), userDataRevision, user, request.path, query];
    return getCachedItems(key, () => filterAndSort(request, user, getCandidates()));
  }

  return {
    selectItems(request, user) {
      const parentId = getParentId(request, user);
      const typeNames = getListParameter(request, 'IncludeItemTypes');
      const types = ALL_TYPES.filter((type) => typeNames.length === 0 || typeNames.includes(TYPE_NAMES[type]));
      const isRecursive = isParameterTrue(request, 'Recursive');
      // Jellyfin drops ids that are not GUIDs, and an empty list filters nothing.
      const ids = getListParameter(request, 'Ids').filter((id) => state.kind === 'emby' || /^[\da-f]{32}$/.test(id));

      if (ids.length > 0 && (isRecursive || state.kind === 'jellyfin')) {
        const items = ids.flatMap((id) => state.findItem(id) ?? []).filter((item) => types.includes(item.type));
        return filterAndSort(request, user, items);
      }
      if (parentId !== undefined && state.findItem(parentId)) {
        return filterAndSort(request, user, types.includes('track') ? state.getAlbumTracks(parentId) : []);
      }
      return selectCached(request, user, () => {
        const items = isRecursive ? types.flatMap(state.getItems) : [];
        return parentId === undefined ? items : items.filter((item) => item.libraryId === parentId);
      });
    },

    selectCredits(request, user, field) {
      const libraryId = getParentId(request, user);
      const type = field === 'genreNames' ? 'genre' : 'artist';
      return selectCached(request, user, () =>
        [...getCreditedNames(user, field, libraryId)].flatMap((name) => state.findCredit(type, name, libraryId) ?? []),
      );
    },
  };
}

function createPredicates(state: FakeServerState, request: FakeRequest, user: FakeUser): ItemPredicate[] {
  function createCreditPredicate(parameterName: string, fields: CreditField[]): ItemPredicate | false {
    const names = getListParameter(request, parameterName).map((id) => state.findItem(id)?.name);
    return names.length > 0 && ((item) => fields.some((field) => item[field].some((name) => names.includes(name))));
  }

  /** The filter matches every id of a favorite artist, although only one of them has the flag in its user data. */
  function isFavorite(item: FakeItem): boolean {
    const sameNameItems =
      item.type === 'artist'
        ? state.getLibraries().flatMap(({ id }) => state.findCredit('artist', item.name, id) ?? [])
        : [item];
    return sameNameItems.some(({ id }) => state.getUserData(id, user.id).isFavorite);
  }

  const searchTerm = normalizeText(getParameter(request, 'SearchTerm') ?? '');
  const minSavedDate = getParameter(request, 'MinDateLastSaved');
  const minSavedAtMs = Date.parse(minSavedDate ?? '');
  // Jellyfin's artist and genre routes have no date parameter.
  const hasDateFilter = minSavedDate !== undefined && (state.kind === 'emby' || request.path === '/Items');
  const predicates: (ItemPredicate | false)[] = [
    hasDateFilter && ((item) => item.savedAtMs >= minSavedAtMs),
    isParameterTrue(request, 'IsFavorite') && isFavorite,
    isParameterTrue(request, 'IsPlayed') && ((item) => state.getUserData(item.id, user.id).isPlayed),
    createCreditPredicate('GenreIds', ['genreNames']),
    createCreditPredicate('ArtistIds', ['artistNames', 'albumArtistNames']),
    createCreditPredicate('AlbumArtistIds', ['albumArtistNames']),
    searchTerm !== '' && ((item) => normalizeText(item.name).includes(searchTerm)),
  ];
  return predicates.filter((predicate) => predicate !== false);
}

/** Returns a memoizing function that evicts its least recently used value. */
function createCache<Value>(): (keyParts: unknown[], computeValue: () => Value) => Value {
  const values = new Map<string, Value>();
  return (keyParts, computeValue) => {
    const key = JSON.stringify(keyParts);
    const value = values.get(key) ?? computeValue();
    values.delete(key);
    values.set(key, value);
    const [oldestKey = key] = values.keys();
    if (values.size > MAX_CACHE_SIZE) {
      values.delete(oldestKey);
    }
    return value;
  };
}
