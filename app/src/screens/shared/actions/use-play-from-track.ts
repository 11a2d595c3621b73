import type { LibraryItem } from '../../../database/library-item';
import { useActiveServer } from '../context/services-context';

/** Returns the press handler of each of `items`: a track queues the tracks among them, and other types have none. */
export function usePlayFromTrack(items: LibraryItem[]): (item: LibraryItem) => (() => void) | undefined {
  const { playback } = useActiveServer();

  function playFromTrack(track: LibraryItem): void {
    const tracks = items.filter((item) => item.type === 'track');
    playback.playTracks(
      tracks.map(({ rowId }) => rowId),
      { startIndex: tracks.indexOf(track) },
    );
  }

  return (item) => (item.type === 'track' ? () => playFromTrack(item) : undefined);
}
