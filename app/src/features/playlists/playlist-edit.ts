import { PlaylistEditError } from './playlist-edit-error';

/** What an edit can change. A deleted playlist's content is `null`. */
export interface PlaylistContent {
  name: string;
  trackIds: readonly string[];
}

export interface AddEdit {
  type: 'add';
  trackIds: readonly string[];
  /** What to do with tracks that the playlist already has. `reject` is for a user who has not been asked. */
  duplicatePolicy: 'add' | 'skip' | 'reject';
  canKeepDuplicates: boolean;
}

export interface RemoveEdit {
  type: 'remove';
  shownTrackIds: readonly string[];
  index: number;
}

export interface Move {
  fromIndex: number;
  toIndex: number;
}

export interface MoveEdit extends Move {
  type: 'move';
  shownTrackIds: readonly string[];
}

export type PlaylistEdit = AddEdit | RemoveEdit | MoveEdit | { type: 'rename'; name: string } | { type: 'delete' };

/** Returns `content` after `edit`. Throws `PlaylistEditError` when the edit has no clear meaning for it. */
export function applyEdit(content: PlaylistContent | null, edit: PlaylistEdit): PlaylistContent | null {
  if (edit.type === 'delete') {
    return null;
  }
  if (!content) {
    throw new PlaylistEditError('notFound', `An edit of type ${edit.type} names a deleted playlist`);
  }
  const { name, trackIds } = content;
  switch (edit.type) {
    case 'rename':
      return { name: edit.name, trackIds };
    case 'add':
      return { name, trackIds: trackIds.concat(getAddedTrackIds(trackIds, edit)) };
    case 'move':
      return { name, trackIds: moveElement(trackIds, resolveMove(trackIds, edit)) };
    case 'remove': {
      const removedIndex = findEntryIndex(trackIds, edit.shownTrackIds, edit.index);
      return { name, trackIds: trackIds.filter((_trackId, index) => index !== removedIndex) };
    }
  }
}

export function isSameContent(first: PlaylistContent | null, second: PlaylistContent | null): boolean {
  return first?.name === second?.name && first?.trackIds.join() === second?.trackIds.join();
}

export function getAddedTrackIds(currentTrackIds: readonly string[], edit: AddEdit): readonly string[] {
  const existingIds = new Set(currentTrackIds);
  const newIds = edit.trackIds.filter((trackId) => !existingIds.has(trackId));
  if (edit.duplicatePolicy === 'reject' && newIds.length < edit.trackIds.length) {
    throw new PlaylistEditError('changedElsewhere', 'The playlist has gained some of trackIds');
  }
  if (!edit.canKeepDuplicates) {
    return [...new Set(newIds)];
  }
  return edit.duplicatePolicy === 'add' ? edit.trackIds : newIds;
}

/** Returns the index in `trackIds` of the entry that the user saw at `shownIndex`, or `null` if it has been removed. */
export function findEntryIndex(
  trackIds: readonly string[],
  shownTrackIds: readonly string[],
  shownIndex: number,
): number | null {
  assertIndex(shownTrackIds, shownIndex);
  const prefixLength = getCommonPrefixLength(trackIds, shownTrackIds);
  const suffixLength = getCommonPrefixLength(
    trackIds.slice(prefixLength).reverse(),
    shownTrackIds.slice(prefixLength).reverse(),
  );
  if (shownIndex < prefixLength) {
    return shownIndex;
  }
  if (shownIndex >= shownTrackIds.length - suffixLength) {
    return shownIndex + trackIds.length - shownTrackIds.length;
  }

  // Entries have no stable ids, so in the range that differs the nth copy of a track corresponds to the nth copy.
  const trackId = shownTrackIds[shownIndex];
  const findCopyIndexes = (ids: readonly string[]) =>
    ids.flatMap((id, index) =>
      id === trackId && index >= prefixLength && index < ids.length - suffixLength ? index : [],
    );
  const copyIndexes = findCopyIndexes(trackIds);
  const shownCopyIndexes = findCopyIndexes(shownTrackIds);
  if (copyIndexes.length > 0 && copyIndexes.length !== shownCopyIndexes.length) {
    throw new PlaylistEditError('changedElsewhere', `The number of copies of trackId ${trackId} has changed`);
  }
  return copyIndexes[shownCopyIndexes.indexOf(shownIndex)] ?? null;
}

/** Returns the move in `trackIds` that puts the entry beside the neighbor at which the user dropped it. */
export function resolveMove(trackIds: readonly string[], edit: MoveEdit): Move {
  const { shownTrackIds } = edit;
  assertIndex(shownTrackIds, edit.toIndex);
  const findIndex = (shownIndex: number | undefined) =>
    shownIndex === undefined ? null : findEntryIndex(trackIds, shownTrackIds, shownIndex);
  const fromIndex = findIndex(edit.fromIndex);
  if (fromIndex === null) {
    throw new PlaylistEditError('changedElsewhere', `The entry at fromIndex ${edit.fromIndex} has been removed`);
  }
  if (edit.toIndex === 0) {
    return { fromIndex, toIndex: 0 };
  }
  const shownOrder = moveElement([...shownTrackIds.keys()], edit);
  const precedingIndex = findIndex(shownOrder[edit.toIndex - 1]);
  if (precedingIndex !== null) {
    return { fromIndex, toIndex: precedingIndex < fromIndex ? precedingIndex + 1 : precedingIndex };
  }
  const followingIndex = findIndex(shownOrder[edit.toIndex + 1]);
  if (followingIndex !== null) {
    return { fromIndex, toIndex: followingIndex < fromIndex ? followingIndex : followingIndex - 1 };
  }
  throw new PlaylistEditError('changedElsewhere', `The neighbors of toIndex ${edit.toIndex} have been removed`);
}

export function moveElement<Element>(elements: readonly Element[], { fromIndex, toIndex }: Move): Element[] {
  const others = elements.filter((_element, index) => index !== fromIndex);
  return others.slice(0, toIndex).concat(elements.slice(fromIndex, fromIndex + 1), others.slice(toIndex));
}

export function getCommonPrefixLength(first: readonly string[], second: readonly string[]): number {
  const mismatchIndex = first.findIndex((id, index) => id !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

function assertIndex(shownTrackIds: readonly string[], index: number): void {
  if (shownTrackIds[index] === undefined) {
    throw new RangeError(`index ${index} is out of range for shownTrackIds length ${shownTrackIds.length}`);
  }
}
