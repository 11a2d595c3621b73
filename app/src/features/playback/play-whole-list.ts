import type { ServerConnection } from '../../database/server-database';
import type { ListQuery } from '../library/list-queries';
import { queryListTrackRowIds, queryStartTrackRowId } from '../library/playable-tracks';
import type { PlaybackService } from './playback-service';

interface ListPlayback {
  playback: PlaybackService;
  connection: ServerConnection;
  getRandom: () => number;
}

/** Plays or shuffles every track of a library list. Returns false when it has none. */
export async function playWholeList(
  { playback, connection, getRandom }: ListPlayback,
  query: ListQuery,
  isShuffleEnabled: boolean,
): Promise<boolean> {
  const loadRowIds = () => queryListTrackRowIds(connection, query);
  const startRowId = await queryStartTrackRowId(connection, query, isShuffleEnabled ? getRandom() : 0);
  if (startRowId !== null) {
    await playback.playFromList(startRowId, loadRowIds, isShuffleEnabled);
    return true;
  }
  const rowIds = await loadRowIds();
  playback.playTracks(rowIds, { isShuffleEnabled });
  return rowIds.length > 0;
}
