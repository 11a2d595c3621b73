import type { LibraryItem } from '../../database/library-item';
import type { ListQuery } from '../../features/library/list-queries';
import { getFirstPosition, queryWindowPage } from '../../features/library/list-window';
import { queryListTrackRowIds } from '../../features/library/playable-tracks';
import { useActiveServer } from './services-context';
import { type PagedItems, usePagedItems } from './use-paged-items';
import { useRunAction } from './use-run-action';
import { useTrackAction } from './use-track-action';

export interface ListItems extends PagedItems {
  playAll: (isShuffleEnabled: boolean) => void;
  /** Queues the whole list, and plays from `track`. */
  playFromTrack: (track: LibraryItem) => void;
}

/** The items of `query`, from the start of the list or from `letter`. A new `jumpCount` restarts there. */
export function useListItems(query: ListQuery, letter: string | null = null, jumpCount = 0): ListItems {
  const { session, playback } = useActiveServer();
  const runAction = useRunAction();
  const runTrackAction = useTrackAction();
  const loadRowIds = () => queryListTrackRowIds(session.database.reader, query);
  return {
    ...usePagedItems(['list', query, letter, jumpCount], getFirstPosition(query, letter), (connection, position) =>
      queryWindowPage(connection, query, position),
    ),
    playAll: (isShuffleEnabled) =>
      runTrackAction(loadRowIds(), (rowIds) => playback.playTracks(rowIds, { isShuffleEnabled })),
    playFromTrack: (track) => runAction(playback.playFromList(track.rowId, loadRowIds)),
  };
}
