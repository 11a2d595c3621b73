import type { LibraryItem } from '../../database/library-item';

export interface AlbumDisc {
  type: 'disc';
  id: string;
  discNumber: number;
  trackRowIds: number[];
}

/** Returns the ordered `tracks`, with a row before each disc when there are several. An untagged disc is disc 1. */
export function getAlbumRows(tracks: LibraryItem[]): (LibraryItem | AlbumDisc)[] {
  const rows: (LibraryItem | AlbumDisc)[] = [];
  let disc: AlbumDisc | undefined;
  for (const track of tracks) {
    const discNumber = track.discNumber ?? 1;
    if (disc?.discNumber !== discNumber) {
      disc = { type: 'disc', id: `disc-${discNumber}`, discNumber, trackRowIds: [] };
      rows.push(disc);
    }
    disc.trackRowIds.push(track.rowId);
    rows.push(track);
  }
  const discCount = rows.length - tracks.length;
  return discCount > 1 ? rows : tracks;
}
