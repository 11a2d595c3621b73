import { useTranslation } from 'react-i18next';
import type { LibraryItem } from '../../../database/library-item';
import type { ListQuery } from '../../../features/library/list-queries';
import { getFirstPosition, queryWindowPage } from '../../../features/library/list-window';
import { queryListTrackRowIds } from '../../../features/library/playable-tracks';
import { playWholeList } from '../../../features/playback/play-whole-list';
import { useShowToast } from '../../../ui/toast';
import { useRunAction } from '../actions/use-run-action';
import { useActiveServer, useServices } from '../context/services-context';
import { type PagedItems, usePagedItems } from './use-paged-items';

export interface ListItems extends PagedItems {
  playAll: (options: { isShuffleEnabled: boolean }) => void;
  /** Queues the whole list, and plays from `track`. */
  playFromTrack: (track: LibraryItem) => void;
}

/** The items of `query`, from the start of the list or from `letter`. A new `jumpCount` restarts there. */
export function useListItems(query: ListQuery, letter: string | null = null, jumpCount = 0): ListItems {
  const { t } = useTranslation();
  const { getRandom } = useServices().adapters;
  const { session, playback } = useActiveServer();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { reader } = session.database;

  async function playAll(isShuffleEnabled: boolean): Promise<void> {
    if (!(await playWholeList({ playback, connection: reader, getRandom }, query, isShuffleEnabled))) {
      showToast({ message: t('playback.nothingToPlay') });
    }
  }

  return {
    ...usePagedItems(['list', query, letter, jumpCount], getFirstPosition(query, letter), (connection, position) =>
      queryWindowPage(connection, query, position),
    ),
    playAll: ({ isShuffleEnabled }) => runAction(playAll(isShuffleEnabled)),
    playFromTrack: (track) => runAction(playback.playFromList(track.rowId, () => queryListTrackRowIds(reader, query))),
  };
}
