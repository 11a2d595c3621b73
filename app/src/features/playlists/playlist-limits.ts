import { PlaylistEditError } from './playlist-edit-error';

/** The servers name a directory after the playlist. At 3 UTF-8 bytes a code unit, this fits its 255 bytes. */
export const MAX_PLAYLIST_NAME_LENGTH = 80;
export const MAX_TRACKS_PER_ADD = 5000;

/** Returns `text` on one line and without surrounding spaces, or throws `PlaylistEditError`. */
export function parsePlaylistName(text: string): string {
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (name === '') {
    throw new PlaylistEditError('emptyName', 'name is empty');
  }
  if (name.length > MAX_PLAYLIST_NAME_LENGTH) {
    throw new PlaylistEditError('nameTooLong', `name length ${name.length} exceeds ${MAX_PLAYLIST_NAME_LENGTH}`);
  }
  return name;
}

export function assertTrackCount(trackCount: number): void {
  if (trackCount > MAX_TRACKS_PER_ADD) {
    throw new PlaylistEditError('tooManyTracks', `trackCount ${trackCount} exceeds ${MAX_TRACKS_PER_ADD}`);
  }
}
