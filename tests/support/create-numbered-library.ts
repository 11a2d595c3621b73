import type { Artwork } from '../../dev/fake-media-server/artwork/artwork';
import type { AlbumDefinition, LibraryDefinition } from '../../dev/fake-media-server/library-definition';

export const ARTWORK: Artwork = { style: 'sunset', palette: 'dusk', seed: 1 };

/** Returns "Album 3" by "Artist 3", with "Track 3.1", "Track 3.2" and so on. */
export function createNumberedAlbum(albumNumber: number, trackCount: number): AlbumDefinition {
  return {
    name: `Album ${albumNumber}`,
    artistNames: [`Artist ${albumNumber}`],
    genreNames: ['Rock'],
    tracks: Array.from({ length: trackCount }, (_value, index) => ({ name: `Track ${albumNumber}.${index + 1}` })),
  };
}

export function createNumberedLibrary(albumCount: number, tracksPerAlbum: number): LibraryDefinition {
  return {
    albums: Array.from({ length: albumCount }, (_value, index) => createNumberedAlbum(index + 1, tracksPerAlbum)),
  };
}
