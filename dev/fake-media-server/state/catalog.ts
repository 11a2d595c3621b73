import { AUDIO_FILES } from '../audio/audio-files';
import type { AlbumDefinition, LooseTrackDefinition, TrackDefinition } from '../library-definition';
import type { CreditIndex } from './credit-index';
import type { FakeItem, FakeLibrary, ItemMetadata, NewItem } from './fake-item';
import type { ItemStore } from './item-store';
import { applyUserDataDefinition, type UserDataStore } from './user-data-store';

export const DEFAULT_LIBRARY_NAME = 'Music';

/** The changes that a library scan makes. */
export interface Catalog {
  getLibraries: () => FakeLibrary[];
  /** Returns the existing library when there is one of this name. */
  addLibrary: (name: string, collectionType?: FakeLibrary['collectionType']) => FakeLibrary;
  removeLibrary: (libraryId: string) => void;
  addAlbum: (album: AlbumDefinition) => FakeItem;
  addTrack: (albumId: string, track: TrackDefinition) => FakeItem;
  addLooseTrack: (track: LooseTrackDefinition) => FakeItem;
  addAudiobook: (name: string, authorName: string) => FakeItem;
  addVideo: (name: string) => FakeItem;
  getAlbumTracks: (albumId: string) => FakeItem[];
  /** A change to an album's name or album artists also retags its tracks. */
  updateItem: (itemId: string, changes: Partial<ItemMetadata>) => void;
  /** Removes a track, a playlist, or an album with its tracks. */
  removeItem: (itemId: string) => void;
}

export function createCatalog(
  store: ItemStore,
  credits: CreditIndex,
  userData: UserDataStore,
  generateId: () => string,
): Catalog {
  let libraries: FakeLibrary[] = [];
  const tracksByAlbumId = new Map<string | null, Set<FakeItem>>();

  function addLibrary(name: string, collectionType: FakeLibrary['collectionType'] = 'music'): FakeLibrary {
    let library = libraries.find((candidate) => candidate.name === name);
    if (!library) {
      library = { id: generateId(), name, collectionType };
      libraries = [...libraries, library];
    }
    return library;
  }

  function insertItem(fields: NewItem): FakeItem {
    const item = store.insertItem(fields);
    credits.registerCredits(item);
    return item;
  }

  function insertTrack(track: LooseTrackDefinition, album: FakeItem | undefined, addedAtMs?: number): FakeItem {
    const albumTracks = album && tracksByAlbumId.get(album.id);
    const {
      audioFile = album?.audioFile ?? AUDIO_FILES.flac,
      durationMs = audioFile.durationMs,
      discNumber = album ? 1 : null,
      trackNumber = albumTracks ? albumTracks.size + 1 : null,
    } = track;
    const item = insertItem({
      type: 'track',
      name: track.name,
      libraryId: album?.libraryId ?? addLibrary(track.libraryName ?? DEFAULT_LIBRARY_NAME).id,
      albumId: album?.id,
      albumName: album?.name ?? track.albumName,
      artistNames: track.artistNames ?? album?.albumArtistNames,
      albumArtistNames: album?.albumArtistNames,
      genreNames: track.genreNames ?? album?.genreNames,
      year: album?.year,
      discNumber,
      trackNumber,
      audioFile,
      durationMs,
      addedAtMs,
    });
    albumTracks?.add(item);
    applyUserDataDefinition(userData, item.id, track);
    return item;
  }

  function getAlbumTracks(albumId: string): FakeItem[] {
    return Array.from(tracksByAlbumId.get(albumId) ?? []);
  }

  function removeItem(itemId: string): void {
    const item = store.getItem(itemId);
    getAlbumTracks(itemId).forEach((track) => store.deleteItem(track.id));
    tracksByAlbumId.delete(itemId);
    tracksByAlbumId.get(item.albumId)?.delete(item);
    store.deleteItem(itemId);
  }

  return {
    getLibraries: () => libraries,
    addLibrary,
    removeLibrary(libraryId) {
      libraries = libraries.filter((library) => library.id !== libraryId);
      for (const type of ['album', 'track', 'audiobook', 'video'] as const) {
        const libraryItems = store.getItems(type).filter((item) => item.libraryId === libraryId);
        libraryItems.forEach((item) => removeItem(item.id));
      }
    },
    addAlbum(definition) {
      const { tracks, artistNames = [], libraryName = DEFAULT_LIBRARY_NAME } = definition;
      const album = insertItem({
        ...definition,
        type: 'album',
        libraryId: addLibrary(libraryName).id,
        albumArtistNames: artistNames,
        artistNames: [...new Set(tracks.flatMap((track) => track.artistNames ?? artistNames))],
      });
      tracksByAlbumId.set(album.id, new Set());
      applyUserDataDefinition(userData, album.id, definition);
      tracks.forEach((track) => insertTrack(track, album, album.addedAtMs));
      return album;
    },
    addTrack: (albumId, track) => insertTrack(track, store.getItem(albumId)),
    addLooseTrack: (track) => insertTrack(track, undefined, track.addedAtMs),
    addAudiobook(name, authorName) {
      const libraryId = addLibrary('Audiobooks', 'books').id;
      return insertItem({
        type: 'audiobook',
        name,
        libraryId,
        artistNames: [authorName],
        albumArtistNames: [authorName],
      });
    },
    addVideo: (name) => insertItem({ type: 'video', name, libraryId: addLibrary('Movies', 'movies').id }),
    getAlbumTracks,
    updateItem(itemId, changes) {
      store.updateItem(itemId, changes);
      const item = store.getItem(itemId);
      credits.registerCredits(item);
      for (const track of getAlbumTracks(itemId)) {
        store.updateItem(track.id, { albumName: item.name, albumArtistNames: item.albumArtistNames });
      }
    },
    removeItem,
  };
}
