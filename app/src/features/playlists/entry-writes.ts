import { NetworkError } from '../../adapters/fetch';
import type { PlaylistEntry } from '../../media-server/server-item';
import type { ServerSession } from '../servers/server-session';
import { replaceItemsWithBackup } from './playlist-backups';
import {
  type AddEdit,
  findEntryIndex,
  getAddedTrackIds,
  getCommonPrefixLength,
  type MoveEdit,
  moveElement,
  type RemoveEdit,
  resolveMove,
} from './playlist-edit';
import { PlaylistEditError } from './playlist-edit-error';
import type { ServerPlaylist } from './server-playlist';

/** A long add takes many requests. After a failure it continues from what arrived, as long as that keeps growing. */
export async function writeAdd({ api }: ServerSession, playlist: ServerPlaylist, edit: AddEdit): Promise<void> {
  const playlistId = playlist.item.id;
  const addedIds = getAddedTrackIds(playlist.trackIds, edit);

  async function fetchArrivedCount(): Promise<number> {
    const { entries } = await api.fetchPlaylistEntries(playlistId);
    const appendedIds = entries.slice(playlist.entries.length).map((entry) => entry.track.id);
    return getCommonPrefixLength(appendedIds, addedIds);
  }

  async function addFromIndex(startIndex: number): Promise<void> {
    try {
      await api.addPlaylistTracks(playlistId, addedIds.slice(startIndex));
    } catch (error) {
      const arrivedCount = await fetchArrivedCount();
      if (arrivedCount === 0) {
        throw error;
      }
      // The server can still process a request that timed out, so repeating it could add its tracks twice.
      if (arrivedCount <= startIndex || (error instanceof NetworkError && error.kind === 'timeout')) {
        throw new PlaylistEditError('partiallyAdded', `Added ${arrivedCount} of ${addedIds.length}: ${String(error)}`);
      }
      await addFromIndex(arrivedCount);
    }
  }

  await addFromIndex(0);
}

export async function writeRemove(session: ServerSession, playlist: ServerPlaylist, edit: RemoveEdit): Promise<void> {
  const { doCopiesShareEntryId } = await session.api.getPlaylistCapabilities();
  const removedIndex = findEntryIndex(playlist.trackIds, edit.shownTrackIds, edit.index);
  if (removedIndex === null) {
    return;
  }
  const { entryId, track } = getEntry(playlist, removedIndex);
  const remainingIds = playlist.trackIds.filter((_trackId, index) => index !== removedIndex);
  if (doCopiesShareEntryId && remainingIds.includes(track.id)) {
    await replaceItemsWithBackup(session, playlist, remainingIds);
  } else {
    await session.api.removePlaylistEntry(playlist.item.id, entryId);
  }
}

export async function writeMove(session: ServerSession, playlist: ServerPlaylist, edit: MoveEdit): Promise<void> {
  const { api } = session;
  const { item, trackIds } = playlist;
  const { doCopiesShareEntryId, isMoveExact } = await api.getPlaylistCapabilities();
  const move = resolveMove(trackIds, edit);
  const hasAmbiguousEntryIds = doCopiesShareEntryId && new Set(trackIds).size < trackIds.length;
  if (isMoveExact && !hasAmbiguousEntryIds) {
    const { entryId } = getEntry(playlist, move.fromIndex);
    await api.movePlaylistEntry(item.id, entryId, getEntry(playlist, move.toIndex).serverIndex);
  } else {
    await replaceItemsWithBackup(session, playlist, moveElement(trackIds, move));
  }
}

function getEntry({ entries }: ServerPlaylist, index: number): PlaylistEntry {
  const entry = entries[index];
  if (!entry) {
    throw new RangeError(`index ${index} is out of range for entries length ${entries.length}`);
  }
  return entry;
}
