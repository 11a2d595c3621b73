import type { ArtistDefinition, LibraryDefinition, PlaylistDefinition } from '../library-definition';
import { DEFAULT_LIBRARY_NAME } from './catalog';
import type { FakeServerState } from './fake-server-state';
import { applyUserDataDefinition } from './user-data-store';

export function loadLibrary(state: FakeServerState, library: LibraryDefinition): void {
  state.addLibrary(DEFAULT_LIBRARY_NAME);
  library.albums.forEach((album) => state.addAlbum(album));
  library.looseTracks?.forEach((track) => state.addLooseTrack(track));
  library.audiobooks?.forEach(({ name, authorName }) => state.addAudiobook(name, authorName));
  library.videoNames?.forEach((name) => state.addVideo(name));
  loadArtists(state, library.artists ?? []);
  loadPlaylists(state, library.playlists ?? []);
}

function loadArtists(state: FakeServerState, definitions: ArtistDefinition[]): void {
  const definitionsByName = new Map(definitions.map((definition) => [definition.name, definition]));
  for (const artist of state.getItems('artist')) {
    const definition = definitionsByName.get(artist.name);
    if (definition) {
      state.updateItem(artist.id, { artwork: definition.artwork ?? null });
      applyUserDataDefinition(state, artist.id, definition);
    }
  }
}

function loadPlaylists(state: FakeServerState, definitions: PlaylistDefinition[]): void {
  const itemNames = new Set(definitions.flatMap((definition) => definition.itemNames));
  const idsByName = new Map<string, string>();
  for (const { id, name } of state.getItems('track').concat(state.getItems('video'))) {
    if (itemNames.has(name) && !idsByName.has(name)) {
      idsByName.set(name, id);
    }
  }

  function getItemId(name: string): string {
    const itemId = idsByName.get(name);
    if (itemId === undefined) {
      throw new RangeError(`itemNames contains "${name}", which is the name of no track or video`);
    }
    return itemId;
  }

  for (const definition of definitions) {
    const playlist = state.addPlaylist({
      name: definition.name,
      artwork: definition.artwork,
      itemIds: definition.itemNames.map(getItemId),
      ...(definition.isReadOnly && { ownerId: state.secondUser.id, isPublic: true }),
    });
    applyUserDataDefinition(state, playlist.id, definition);
  }
}
