import type { ServerSession } from '../servers/server-session';
import { type AddEdit, getAddedTrackIds } from './playlist-edit';
import { assertOnline, isPlaylistEditError } from './playlist-edit-error';
import type { PlaylistEditor } from './playlist-editor';
import { assertTrackCount } from './playlist-limits';
import { queryPlaylistContent, queryTrackIds } from './stored-playlist';

export interface DuplicateSummary {
  /** How many of the tracks the playlist already has. */
  duplicateCount: number;
  newCount: number;
  /** When false, the server drops duplicates, so `addAll` acts as `skipDuplicates`. */
  canKeepDuplicates: boolean;
}

export type DuplicateChoice = 'addAll' | 'skipDuplicates' | 'cancel';
export type ResolveDuplicates = (summary: DuplicateSummary) => Promise<DuplicateChoice>;

/** Returns an edit that adds every one of `trackRowIds` that the server will keep. */
export async function createAddEdit(session: ServerSession, trackRowIds: readonly number[]): Promise<AddEdit> {
  assertTrackCount(trackRowIds.length);
  assertOnline(session);
  const trackIds = await queryTrackIds(session.database.reader, trackRowIds);
  const { keepsDuplicates } = await session.api.getPlaylistCapabilities();
  return { type: 'add', trackIds, duplicatePolicy: 'add', canKeepDuplicates: keepsDuplicates };
}

interface AddRequest {
  playlistId: string;
  edit: AddEdit;
  resolveDuplicates: ResolveDuplicates;
}

/** Runs `edit`, after asking about the tracks that the playlist already has. No other edit waits for the answer. */
export async function addTracks(
  { database }: ServerSession,
  editor: PlaylistEditor,
  { playlistId, edit, resolveDuplicates }: AddRequest,
): Promise<{ addedCount: number }> {
  async function addToStoredList(): Promise<{ addedCount: number }> {
    const storedIds = (await queryPlaylistContent(database.reader, playlistId))?.trackIds ?? [];
    const summary = summarizeDuplicates(storedIds, edit);
    if (summary.duplicateCount === 0) {
      return editor.runEdit(playlistId, { ...edit, duplicatePolicy: 'reject' });
    }
    const choice = await resolveDuplicates(summary);
    if (choice === 'cancel') {
      return { addedCount: 0 };
    }
    return editor.runEdit(playlistId, { ...edit, duplicatePolicy: choice === 'addAll' ? 'add' : 'skip' });
  }

  try {
    return await addToStoredList();
  } catch (error) {
    if (!isPlaylistEditError(error, 'changedElsewhere')) {
      throw error;
    }
    // The server's list had a duplicate. That list is now stored, so this time the user is asked.
    return addToStoredList();
  }
}

function summarizeDuplicates(currentTrackIds: readonly string[], edit: AddEdit): DuplicateSummary {
  const existingIds = new Set(currentTrackIds);
  return {
    duplicateCount: edit.trackIds.filter((trackId) => existingIds.has(trackId)).length,
    newCount: getAddedTrackIds(currentTrackIds, { ...edit, duplicatePolicy: 'skip' }).length,
    canKeepDuplicates: edit.canKeepDuplicates,
  };
}
