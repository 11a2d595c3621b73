import { type FakeRequest, getJsonBody, getListParameter, getRequiredParameter } from '../http/fake-request';
import { NO_CONTENT, RequestError } from '../http/fake-response';
import { authenticateUser, authorizeItem, type RouteHandler, type Routes } from '../http/route';
import type { FakeUser } from '../state/account-store';
import type { FakeServerState } from '../state/fake-server-state';
import { canEditPlaylist, canSeeItem } from '../state/permissions';
import type { FakePlaylist } from '../state/playlist-store';
import { createListContext, createListResponse } from './item-list-response';
import { serializeItem } from './serialize-item';

interface PlaylistBody {
  Id: string;
  Name: string;
  Ids: string[];
  IsPublic: boolean;
}

export function createPlaylistRoutes(state: FakeServerState): Routes {
  const isJellyfin = state.kind === 'jellyfin';
  /** Has a key for each playlist that awaits its first refresh, with the entries that a replace has discarded. */
  const replacedIdsByPlaylistId = new Map<string, string[] | null>();

  /** Copies of a track share an id on Jellyfin. Emby renumbers entries on a refresh, which here follows every edit. */
  function getEntryId(itemId: string, index: number): string {
    return isJellyfin ? itemId : String(index + 1);
  }

  function authorizePlaylist(request: FakeRequest): { user: FakeUser; playlist: FakePlaylist } {
    const { user, item } = authorizeItem(state, request);
    if (item.type !== 'playlist') {
      throw new RequestError(isJellyfin ? 404 : 500, `Item ${item.id} is not a playlist`);
    }
    return { user, playlist: state.getPlaylist(item.id) };
  }

  function createEditHandler(
    getChanges: (request: FakeRequest, playlist: FakePlaylist) => Partial<FakePlaylist>,
  ): RouteHandler {
    return (request) => {
      const { user, playlist } = authorizePlaylist(request);
      if (!canEditPlaylist(user, playlist)) {
        throw new RequestError(403);
      }
      state.updatePlaylist(playlist.id, getChanges(request, playlist));
      return NO_CONTENT;
    };
  }

  /** Jellyfin's refresh saves the name that it read at its start, which reverts a rename made meanwhile. */
  function scheduleRefresh({ id, name }: Pick<FakePlaylist, 'id' | 'name'>): void {
    state.clock.setTimer(() => {
      const item = state.findItem(id);
      if (item && item.name !== name) {
        state.updatePlaylist(id, { name });
      }
    }, state.playlistRefreshDelayMs);
  }

  /** The refresh after a create also reverts a replace made meanwhile. Other entry edits survive it. */
  function scheduleFirstRefresh(playlistId: string): void {
    replacedIdsByPlaylistId.set(playlistId, null);
    state.clock.setTimer(() => {
      const itemIds = replacedIdsByPlaylistId.get(playlistId);
      replacedIdsByPlaylistId.delete(playlistId);
      if (itemIds && state.findItem(playlistId)) {
        state.updatePlaylist(playlistId, { itemIds });
      }
    }, state.playlistRefreshDelayMs);
  }

  function filterExistingIds(itemIds: string[]): string[] {
    return itemIds.filter((itemId) => state.findItem(itemId));
  }

  function moveEntry(itemIds: string[], entryId: string | undefined, newIndex: number): string[] {
    const oldIndex = itemIds.findIndex((itemId, index) => getEntryId(itemId, index) === entryId);
    const movedId = itemIds[oldIndex];
    if (movedId === undefined || oldIndex === newIndex) {
      return itemIds;
    }
    if (newIndex > itemIds.length) {
      throw new RequestError(500, `newIndex ${newIndex} is out of range for ${itemIds.length} entries`);
    }
    // Except in a move to the end, Jellyfin locates the preceding entry by its id, which finds the first copy.
    const precedingId = newIndex < itemIds.length - 1 ? itemIds[newIndex - 1] : undefined;
    const targetIndex = isJellyfin && precedingId !== undefined ? itemIds.indexOf(precedingId) + 1 : newIndex;
    return itemIds.toSpliced(oldIndex, 1).toSpliced(targetIndex, 0, movedId);
  }

  const jellyfinRoutes: Routes = {
    'POST /Playlists': (request) => {
      const ownerId = authenticateUser(state, request).id;
      const { Name, Ids = [], IsPublic = true } = getJsonBody<PlaylistBody>(request);
      if (!Name?.trim()) {
        throw new RequestError(400, 'Name is required');
      }
      const playlist = state.addPlaylist({ name: Name, itemIds: filterExistingIds(Ids), ownerId, isPublic: IsPublic });
      scheduleRefresh(playlist);
      scheduleFirstRefresh(playlist.id);
      return { json: { Id: playlist.id } };
    },
    'GET /Playlists/:itemId': (request) => ({ json: { ItemIds: authorizePlaylist(request).playlist.itemIds } }),
    'POST /Playlists/:itemId': createEditHandler((request, playlist) => {
      const { Name = playlist.name, Ids = playlist.itemIds } = getJsonBody<PlaylistBody>(request);
      if (Ids !== playlist.itemIds) {
        scheduleRefresh({ id: playlist.id, name: Name });
        if (replacedIdsByPlaylistId.get(playlist.id) === null) {
          replacedIdsByPlaylistId.set(playlist.id, playlist.itemIds);
        }
      }
      return { name: Name, itemIds: filterExistingIds(Ids) };
    }),
    'GET /Playlists/:itemId/Users/:userId': (request) => {
      const { user, playlist } = authorizePlaylist(request);
      return canEditPlaylist(user, playlist) ? { json: { UserId: user.id, CanEdit: true } } : { status: 404 };
    },
  };

  const embyRoutes: Routes = {
    'POST /Playlists': (request) => {
      const ownerId = authenticateUser(state, request).id;
      if (request.body !== undefined) {
        throw new RequestError(500, 'The route takes query parameters and no body');
      }
      const name = getRequiredParameter(request, 'Name');
      const itemIds = filterExistingIds(getListParameter(request, 'Ids'));
      return { json: { Id: state.addPlaylist({ name, itemIds, ownerId }).id, Name: name } };
    },
    'POST /Items/:itemId': createEditHandler((request, playlist) => {
      const { Id, Name } = getJsonBody<PlaylistBody>(request);
      if (Id !== playlist.id || !Name) {
        throw new RequestError(400, 'The body must be the whole item');
      }
      return { name: Name };
    }),
  };

  return {
    ...(isJellyfin ? jellyfinRoutes : embyRoutes),
    'GET /Playlists/:itemId/Items': (request) => {
      const { user, playlist } = authorizePlaylist(request);
      const context = createListContext(state, request, user);
      const entries = playlist.itemIds
        .map((itemId, index) => ({ item: state.getItem(itemId), entryId: getEntryId(itemId, index) }))
        .filter(({ item }) => canSeeItem(state, user, item));
      return createListResponse(request, entries, ({ item, entryId }) => ({
        ...serializeItem(context, item),
        PlaylistItemId: entryId,
      }));
    },
    'POST /Playlists/:itemId/Items': createEditHandler((request, playlist) => {
      if (isJellyfin) {
        scheduleRefresh(playlist);
      }
      return { itemIds: playlist.itemIds.concat(filterExistingIds(getListParameter(request, 'Ids'))) };
    }),
    'DELETE /Playlists/:itemId/Items': createEditHandler((request, { itemIds }) => {
      const entryIds = getListParameter(request, 'EntryIds');
      return { itemIds: itemIds.filter((itemId, index) => !entryIds.includes(getEntryId(itemId, index))) };
    }),
    'POST /Playlists/:itemId/Items/:entryId/Move/:newIndex': createEditHandler(({ params }, { itemIds }) => ({
      itemIds: moveEntry(itemIds, params.entryId, Number(params.newIndex)),
    })),
  };
}
