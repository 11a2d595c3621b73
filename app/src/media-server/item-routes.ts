import type { ApiRoute, QueryParameters } from './api-request';
import type { ItemListing, ItemQuery, ItemSort } from './item-query';
import { SERVER_TYPE_NAMES } from './parse-item';
import type { ItemType } from './server-item';
import type { CallContext, ServerKindApi } from './server-kind-api';

export const LISTING_ITEM_TYPES: Record<ItemListing, ItemType> = {
  albums: 'album',
  tracks: 'track',
  artists: 'artist',
  albumArtists: 'artist',
  genres: 'genre',
  playlists: 'playlist',
};

const SORT_KEYS: Record<ItemSort, string> = {
  stable: 'DateCreated,SortName',
  name: 'SortName',
  dateAdded: 'DateCreated,SortName',
  year: 'ProductionYear,SortName',
  artist: 'AlbumArtist,Album,SortName',
  lastPlayed: 'DatePlayed,SortName',
  playCount: 'PlayCount,SortName',
};

/** Returns the parameters that make a list of `type` carry every field that `parseItem` reads. */
export function getFieldParameters({ endpoint, kindApi }: CallContext, type: ItemType): QueryParameters {
  return {
    UserId: endpoint.userId,
    Fields: type === 'track' ? kindApi.trackFields : kindApi.itemFields,
    EnableImageTypes: 'Primary',
    ImageTypeLimit: 1,
  };
}

export function getItemsRoute(context: CallContext, type: ItemType, filters: QueryParameters): ApiRoute {
  return {
    path: context.kindApi.itemsPath,
    query: {
      IncludeItemTypes: SERVER_TYPE_NAMES[type],
      Recursive: true,
      ...filters,
      ...getFieldParameters(context, type),
    },
  };
}

export function getListingRoute(context: CallContext, query: ItemQuery): ApiRoute {
  const type = LISTING_ITEM_TYPES[query.listing];
  const parameters = getListingParameters(context.kindApi, query);
  const path = getDedicatedPath(context.kindApi, query);
  return path === null
    ? getItemsRoute(context, type, parameters)
    : { path, query: { Recursive: true, ...parameters, ...getFieldParameters(context, type) } };
}

function getDedicatedPath(kindApi: ServerKindApi, { listing, libraryId }: ItemQuery): string | null {
  switch (listing) {
    case 'artists':
      return '/Artists';
    case 'albumArtists':
      return '/Artists/AlbumArtists';
    case 'genres':
      // Jellyfin's /Genres lists music genres only below a music library.
      return libraryId === undefined ? '/MusicGenres' : kindApi.genresPath;
    default:
      return null;
  }
}

function getListingParameters(kindApi: ServerKindApi, query: ItemQuery): QueryParameters {
  const { listing, sort = 'stable', changedSinceMs } = query;
  return {
    ParentId: listing === 'playlists' ? undefined : query.libraryId,
    StartIndex: query.startIndex ?? 0,
    Limit: query.limit,
    // A track's SortName starts with its disc and track numbers.
    SortBy: listing === 'tracks' && sort === 'name' ? 'Name,SortName' : SORT_KEYS[sort],
    SortOrder: query.isDescending ? 'Descending' : 'Ascending',
    ...(changedSinceMs !== undefined && kindApi.getChangedSinceParameters(new Date(changedSinceMs).toISOString())),
    IsFavorite: query.isFavorite,
    IsPlayed: query.isPlayed,
    GenreIds: query.genreId,
    ArtistIds: query.artistId,
    AlbumArtistIds: query.albumArtistId,
    SearchTerm: query.searchTerm,
  };
}
