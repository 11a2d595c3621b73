import { isNetworkError } from '../../adapters/fetch';
import type { PlaylistCapabilities } from '../../media-server/media-server-api';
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
  type PlaylistEdit,
  type RemoveEdit,
  resolveMove,
} from './playlist-edit';
import { PlaylistEditError } from './playlist-edit-error';
import type { ServerPlaylist } from './server-playlist';

/** A large add takes many requests. After a failure it resumes at the count that the server has, if that has grown. */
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
      if (arrivedCount <= startIndex || isNetworkError(error, 'timeout')) {
        throw new PlaylistEditError('partiallyAdded', `Added ${arrivedCount} of ${addedIds.length}: ${String(error)}`);
      }
      await addFromIndex(arrivedCount);
    }
  }

  await addFromIndex(0);
}

/** Returns whether the server's own remove or move route could give a wrong result. */
export function isReplaceRequired(
  { trackIds, allItemIds, totalCount }: ServerPlaylist,
  edit: PlaylistEdit,
  { doCopiesShareEntryId, isMoveExact }: PlaylistCapabilities,
): boolean {
  switch (edit.type) {
    case 'remove':
      return doCopiesShareEntryId && trackIds.filter((id) => id === edit.shownTrackIds[edit.index]).length > 1;
    case 'move': {
      const hasCopies = new Set(allItemIds).size < allItemIds.length;
      const hasHiddenEntries = allItemIds.length > totalCount;
      return !isMoveExact || hasHiddenEntries || (doCopiesShareEntryId && hasCopies);
    }
    default:
      return false;
  }
}

export async function writeRemove(session: ServerSession, playlist: ServerPlaylist, edit: RemoveEdit): Promise<void> {
  const { api } = session;
  const removedIndex = findEntryIndex(playlist.trackIds, edit.shownTrackIds, edit.index);
  if (removedIndex === null) {
    return;
  }
  if (!isReplaceRequired(playlist, edit, await api.getPlaylistCapabilities())) {
    return api.removePlaylistEntry(playlist.item.id, getEntry(playlist, removedIndex).entryId);
  }
  const removedItemIndex = getItemIndex(playlist, removedIndex);
  const remainingIds = playlist.allItemIds.filter((_itemId, index) => index !== removedItemIndex);
  await replaceItemsWithBackup(session, playlist, remainingIds);
}

export async function writeMove(session: ServerSession, playlist: ServerPlaylist, edit: MoveEdit): Promise<void> {
  const { api } = session;
  const { fromIndex, toIndex } = resolveMove(playlist.trackIds, edit);
  if (!isReplaceRequired(playlist, edit, await api.getPlaylistCapabilities())) {
    const { entryId } = getEntry(playlist, fromIndex);
    return api.movePlaylistEntry(playlist.item.id, entryId, getEntry(playlist, toIndex).serverIndex);
  }
  const move = { fromIndex: getItemIndex(playlist, fromIndex), toIndex: getItemIndex(playlist, toIndex) };
  await replaceItemsWithBackup(session, playlist, moveElement(playlist.allItemIds, move));
}

/** Converts an index in `trackIds` to one in `allItemIds`. */
function getItemIndex({ item, trackIds, allItemIds }: ServerPlaylist, trackIndex: number): number {
  const visibleIds = new Set(trackIds);
  const itemIndexes = allItemIds.flatMap((itemId, index) => (visibleIds.has(itemId) ? index : []));
  const itemIndex = itemIndexes[trackIndex];
  if (itemIndex === undefined || itemIndexes.map((index) => allItemIds[index]).join() !== trackIds.join()) {
    throw new PlaylistEditError('changedElsewhere', `playlistId ${item.id} changed while it was being fetched`);
  }
  return itemIndex;
}

function getEntry({ entries }: ServerPlaylist, index: number): PlaylistEntry {
  const entry = entries[index];
  if (!entry) {
    throw new RangeError(`index ${index} is out of range for entries length ${entries.length}`);
  }
  return entry;
}
