import type { FakeItem, FakeItemType, ItemMetadata, NewItem } from './fake-item';

export interface ItemStore {
  findItem: (itemId: string) => FakeItem | undefined;
  /** Throws when there is no such item, as `getItemByName` does. */
  getItem: (itemId: string) => FakeItem;
  getItemByName: (type: FakeItemType, name: string) => FakeItem;
  /** Returns the items in the order of their creation. */
  getItems: (type: FakeItemType) => FakeItem[];
  insertItem: (item: NewItem) => FakeItem;
  updateItem: (itemId: string, changes: Partial<ItemMetadata>) => void;
  deleteItem: (itemId: string) => void;
  /** Increases with every change to any item. */
  getContentRevision: () => number;
}

const NO_NAMES: readonly string[] = [];

export function createItemStore(generateId: () => string, getNowMs: () => number): ItemStore {
  const itemsById = new Map<string, FakeItem>();
  const itemsByType = new Map<FakeItemType, Set<FakeItem>>();
  let contentRevision = 0;

  function getItem(itemId: string): FakeItem {
    const item = itemsById.get(itemId);
    if (!item) {
      throw new RangeError(`No item has id ${itemId}`);
    }
    return item;
  }

  function getItems(type: FakeItemType): FakeItem[] {
    return Array.from(itemsByType.get(type) ?? []);
  }

  return {
    findItem: (itemId) => itemsById.get(itemId),
    getItem,
    getItems,
    getItemByName(type, name) {
      const item = getItems(type).find((candidate) => candidate.name === name);
      if (!item) {
        throw new RangeError(`No ${type} has name "${name}"`);
      }
      return item;
    },
    insertItem(fields) {
      const savedAtMs = getNowMs();
      const item: FakeItem = {
        id: generateId(),
        type: fields.type,
        name: fields.name,
        libraryId: fields.libraryId ?? null,
        albumId: fields.albumId ?? null,
        albumName: fields.albumName ?? null,
        artistNames: fields.artistNames ?? NO_NAMES,
        albumArtistNames: fields.albumArtistNames ?? NO_NAMES,
        genreNames: fields.genreNames ?? NO_NAMES,
        year: fields.year ?? null,
        discNumber: fields.discNumber ?? null,
        trackNumber: fields.trackNumber ?? null,
        durationMs: fields.durationMs ?? null,
        audioFile: fields.audioFile ?? null,
        artwork: fields.artwork ?? null,
        addedAtMs: fields.addedAtMs ?? savedAtMs,
        savedAtMs,
        revision: 0,
      };
      itemsById.set(item.id, item);
      itemsByType.set(item.type, (itemsByType.get(item.type) ?? new Set<FakeItem>()).add(item));
      contentRevision += 1;
      return item;
    },
    updateItem(itemId, changes) {
      const item = getItem(itemId);
      Object.assign(item, changes, { savedAtMs: getNowMs(), revision: item.revision + 1 });
      contentRevision += 1;
    },
    deleteItem(itemId) {
      const item = getItem(itemId);
      itemsById.delete(itemId);
      itemsByType.get(item.type)?.delete(item);
      contentRevision += 1;
    },
    getContentRevision: () => contentRevision,
  };
}
