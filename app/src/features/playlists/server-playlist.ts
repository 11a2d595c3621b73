import type { Clock } from '../../adapters/clock';
import { toSqlList } from '../../database/sql-values';
import type { MediaServerApi, PlaylistEntryList } from '../../media-server/media-server-api';
import type { ServerItem } from '../../media-server/server-item';
import type { ServerSession } from '../servers/server-session';
import { storeItems } from '../sync/store-items';
import type { PlaylistContent } from './playlist-edit';

const NEWEST_PLAYLIST_COUNT = 20;

export interface ServerPlaylist extends PlaylistContent, PlaylistEntryList {
  item: ServerItem;
  /** On a server where an edit can need a replace, it includes videos and the entries hidden from this user. */
  allItemIds: string[];
  requestedAtMs: number;
}

/** Returns `null` for a deleted playlist. Stores the tracks that are new to the database, so that every entry shows. */
export async function fetchServerPlaylist(
  { api, database }: ServerSession,
  clock: Clock,
  playlistId: string,
): Promise<ServerPlaylist | null> {
  const requestedAtMs = clock.getNowMs();
  const [item] = await api.fetchItemsByIds('playlist', [playlistId]);
  if (!item) {
    return null;
  }
  const { doCopiesShareEntryId } = await api.getPlaylistCapabilities();
  const [{ entries, totalCount }, allItemIds] = await Promise.all([
    api.fetchPlaylistEntries(playlistId),
    doCopiesShareEntryId ? api.fetchPlaylistItemIds(playlistId) : null,
  ]);
  const trackIds = entries.map((entry) => entry.track.id);
  const storedTracks = await database.reader
    .selectFrom('items')
    .select('id')
    .where('id', 'in', toSqlList(trackIds))
    .execute();
  const storedIds = new Set(storedTracks.map((track) => track.id));
  const newTracks = entries.map((entry) => entry.track).filter((track) => !storedIds.has(track.id));
  await storeItems(database, { items: newTracks, requestedAtMs });
  return { item, name: item.name, trackIds, allItemIds: allItemIds ?? trackIds, entries, totalCount, requestedAtMs };
}

/** Returns the new playlist's id, also when only the response was lost, so that the user does not create a second. */
export async function createServerPlaylist(api: MediaServerApi, name: string): Promise<string> {
  async function fetchIdsWithName(): Promise<string[]> {
    const query = { listing: 'playlists', sort: 'dateAdded', isDescending: true } as const;
    const { items } = await api.fetchItemPage({ ...query, limit: NEWEST_PLAYLIST_COUNT });
    return items.filter((playlist) => playlist.name === name).map((playlist) => playlist.id);
  }

  const existingIds = await fetchIdsWithName();
  try {
    return await api.createPlaylist(name);
  } catch (error) {
    const createdId = (await fetchIdsWithName()).find((id) => !existingIds.includes(id));
    if (createdId === undefined || (await api.fetchPlaylistEntries(createdId)).totalCount > 0) {
      throw error;
    }
    return createdId;
  }
}
