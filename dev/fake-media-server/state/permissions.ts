import type { FakeUser } from './account-store';
import type { FakeItem } from './fake-item';
import type { FakeServerState } from './fake-server-state';
import type { FakePlaylist } from './playlist-store';

export function canEditPlaylist(user: FakeUser, playlist: FakePlaylist): boolean {
  return playlist.ownerId === user.id || playlist.editorIds.includes(user.id);
}

export function canSeeItem(state: FakeServerState, user: FakeUser, item: FakeItem): boolean {
  if (item.type === 'playlist') {
    const playlist = state.getPlaylist(item.id);
    return playlist.isPublic || canEditPlaylist(user, playlist);
  }
  return item.libraryId === null || !user.forbiddenLibraryIds.includes(item.libraryId);
}

export function canDeleteItem(state: FakeServerState, user: FakeUser, item: FakeItem): boolean {
  return item.type === 'playlist'
    ? user.isAdministrator || state.getPlaylist(item.id).ownerId === user.id
    : user.canDeleteMedia;
}
