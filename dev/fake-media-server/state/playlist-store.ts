import type { Artwork } from '../artwork/artwork';
import type { FakeItem } from './fake-item';
import type { ItemStore } from './item-store';

interface PlaylistFields {
  name: string;
  itemIds: string[];
  ownerId: string;
  /** Other users who may edit it. */
  editorIds: string[];
  isPublic: boolean;
  mediaType: 'Audio' | 'Video';
}

/** A snapshot. `itemIds` omits items that have been removed from the library. */
export interface FakePlaylist extends PlaylistFields {
  id: string;
}

export interface PlaylistStore {
  getPlaylist: (playlistId: string) => FakePlaylist;
  getPlaylists: () => FakePlaylist[];
  /** Defaults to a private playlist of the first user. */
  addPlaylist: (playlist: Partial<PlaylistFields> & { name: string; artwork?: Artwork }) => FakeItem;
  updatePlaylist: (playlistId: string, changes: Partial<PlaylistFields>) => void;
}

export function createPlaylistStore(store: ItemStore, defaultOwnerId: string): PlaylistStore {
  const fieldsById = new Map<string, Omit<PlaylistFields, 'name'>>();

  function getPlaylist(id: string): FakePlaylist {
    const fields = fieldsById.get(id);
    if (!fields) {
      throw new RangeError(`No playlist has id ${id}`);
    }
    const itemIds = fields.itemIds.filter((itemId) => store.findItem(itemId));
    return { ...fields, id, name: store.getItem(id).name, itemIds };
  }

  return {
    getPlaylist,
    getPlaylists: () => store.getItems('playlist').map((item) => getPlaylist(item.id)),
    addPlaylist({ name, artwork, itemIds = [], ...fields }) {
      const item = store.insertItem({ type: 'playlist', name, artwork });
      const mediaType = store.findItem(itemIds[0] ?? '')?.type === 'video' ? 'Video' : 'Audio';
      fieldsById.set(item.id, {
        itemIds,
        ownerId: defaultOwnerId,
        editorIds: [],
        isPublic: false,
        mediaType,
        ...fields,
      });
      return item;
    },
    updatePlaylist(playlistId, changes) {
      const { id, name, ...fields } = { ...getPlaylist(playlistId), ...changes };
      fieldsById.set(id, fields);
      store.updateItem(id, { name });
    },
  };
}
