import type { ItemListing, ItemQuery } from '../../media-server/item-query';
import type { ItemType } from '../../media-server/server-item';

/** Playlists are absent because only the sync can tell an Emby video playlist from a music one. */
const LISTINGS_BY_TYPE: Record<ItemType, ItemListing[]> = {
  artist: ['albumArtists'],
  album: ['albums'],
  track: ['tracks'],
  genre: ['genres'],
  playlist: [],
};

/** Returns the server queries that fill a list of `type` whose first sync is incomplete. */
export function getServerQueries(type: ItemType, query: Omit<ItemQuery, 'listing'>): ItemQuery[] {
  return LISTINGS_BY_TYPE[type].map((listing) => ({ ...query, listing }));
}
