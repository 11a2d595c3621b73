import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import type { FakeItem } from './fake-item';
import type { ItemStore } from './item-store';

export type CreditType = 'artist' | 'genre';

/** Holds the artist and genre items that are derived from tags. They are served only while some item credits them. */
export interface CreditIndex {
  registerCredits: (item: FakeItem) => void;
  /** Without `libraryId`, returns the first item of that name, which is the one that tracks refer to. */
  findCredit: (type: CreditType, name: string, libraryId?: string) => FakeItem | undefined;
}

export function createCreditIndex(kind: ServerKind, store: ItemStore): CreditIndex {
  const firstItems = { artist: new Map<string, FakeItem>(), genre: new Map<string, FakeItem>() };
  const artistsByLibraryId = new Map<string | null, Map<string, FakeItem>>();

  function registerName(type: CreditType, name: string, scope: Map<string, FakeItem>, addedAtMs: number): void {
    if (!scope.has(name)) {
      const item = store.insertItem({ type, name, addedAtMs });
      scope.set(name, item);
      firstItems[type].set(name, firstItems[type].get(name) ?? item);
    }
  }

  /** On Jellyfin, an artist in two libraries has two ids. */
  function getArtistScope(libraryId: string | null): Map<string, FakeItem> {
    if (kind === 'emby') {
      return firstItems.artist;
    }
    const scope = artistsByLibraryId.get(libraryId) ?? new Map<string, FakeItem>();
    artistsByLibraryId.set(libraryId, scope);
    return scope;
  }

  return {
    registerCredits({ libraryId, artistNames, albumArtistNames, genreNames, addedAtMs }) {
      const artistScope = getArtistScope(libraryId);
      albumArtistNames.concat(artistNames).forEach((name) => registerName('artist', name, artistScope, addedAtMs));
      genreNames.forEach((name) => registerName('genre', name, firstItems.genre, addedAtMs));
    },
    findCredit(type, name, libraryId) {
      return (type === 'artist' && libraryId !== undefined ? getArtistScope(libraryId) : firstItems[type]).get(name);
    },
  };
}
