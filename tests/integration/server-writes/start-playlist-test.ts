import { queryPlaylistTracks } from '../../../app/src/database/playlist-entries';
import type { ServerKind } from '../../../app/src/media-server/server-endpoint';
import type { FakeRequest } from '../../../dev/fake-media-server/http/fake-request';
import type { AlbumDefinition } from '../../../dev/fake-media-server/library-definition';
import type { FakeMediaServer, RouteOverride } from '../../../dev/fake-media-server/start-fake-media-server';
import { startWriteTest, type WriteTest } from './start-write-test';

export interface ServerVersion {
  kind: ServerKind;
  version: string;
  addDefects?: ((server: FakeMediaServer) => void)[];
}

const MOVE_ROUTE = 'POST /Playlists/:itemId/Items/:entryId/Move/:newIndex';

export const JELLYFIN_12: ServerVersion = { kind: 'jellyfin', version: '12.4.0' };
export const JELLYFIN_10_11: ServerVersion = { kind: 'jellyfin', version: '10.11.11', addDefects: [dropDuplicates] };
export const EMBY_4_8: ServerVersion = { kind: 'emby', version: '4.8.11.0' };
export const CURRENT_VERSIONS: ServerVersion[] = [JELLYFIN_12, { kind: 'emby', version: '4.9.5.0' }];
export const ALL_VERSIONS: ServerVersion[] = [
  ...CURRENT_VERSIONS,
  JELLYFIN_10_11,
  { kind: 'jellyfin', version: '10.10.7', addDefects: [dropDuplicates, makeMovesInexact] },
  { kind: 'jellyfin', version: '10.9.11', addDefects: [dropDuplicates, makeEntryIdsTemporary] },
  EMBY_4_8,
];

export const isWrite = ({ method }: FakeRequest) => method !== 'GET';
export const isEntryRead = ({ method, path }: FakeRequest) => method === 'GET' && /^\/Playlists\/.*\/Items$/.test(path);
export const rejectPrompt = () => Promise.reject(new Error('resolveDuplicates was called without duplicates'));

function dropDuplicates({ state, overrideRoute }: FakeMediaServer): void {
  overrideRoute('POST /Playlists/:itemId/Items', async (request, defaultHandler) => {
    const response = await defaultHandler(request);
    const { id, itemIds } = state.getPlaylist(request.params.itemId ?? '');
    state.updatePlaylist(id, { itemIds: [...new Set(itemIds)] });
    return response;
  });
}

/** Index 0 lands at 1, and a downward move overshoots by one. */
function makeMovesInexact({ state, overrideRoute }: FakeMediaServer): void {
  overrideRoute(MOVE_ROUTE, (request, defaultHandler) => {
    const { itemId = '', entryId = '' } = request.params;
    const newIndex = Number(request.params.newIndex);
    const isInexact = newIndex === 0 || newIndex > state.getPlaylist(itemId).itemIds.indexOf(entryId);
    return defaultHandler({
      ...request,
      params: { itemId, entryId, newIndex: String(newIndex + (isInexact ? 1 : 0)) },
    });
  });
}

/** Only the entry ids of the latest read are valid. */
function makeEntryIdsTemporary({ overrideRoute }: FakeMediaServer): void {
  let readCount = 0;
  const toTrackId = (entryId = '') => (entryId.startsWith(`${readCount}-`) ? entryId.split('-')[1] : 'unknown');
  const translateEntryIds: RouteOverride = (request, defaultHandler) =>
    defaultHandler({
      ...request,
      params: { ...request.params, entryId: toTrackId(request.params.entryId) },
      query: { EntryIds: toTrackId(request.query.EntryIds) },
    });
  overrideRoute('GET /Playlists/:itemId/Items', async (request, defaultHandler) => {
    const response = await defaultHandler(request);
    readCount += 1;
    for (const entry of (response.json as { Items: { PlaylistItemId: string }[] }).Items) {
      entry.PlaylistItemId = `${readCount}-${entry.PlaylistItemId}`;
    }
    return response;
  });
  overrideRoute('DELETE /Playlists/:itemId/Items', translateEntryIds);
  overrideRoute(MOVE_ROUTE, translateEntryIds);
}

/** Starts with the synced playlist "Mix". An order such as `abc` has one letter for each track's name. */
export async function startPlaylistTest(serverVersion: ServerVersion, order: string, extraAlbums?: AlbumDefinition[]) {
  const app = await startWriteTest(serverVersion.kind, extraAlbums);
  const { server, session, sync } = app;
  server.state.version = serverVersion.version;
  serverVersion.addDefects?.forEach((addDefect) => addDefect(server));
  await session.connection.resetConnection();
  const playlistTest = bindPlaylist(app, server.state.addPlaylist({ name: 'Mix' }).id);
  playlistTest.setServerOrder(order);
  await app.runAction(sync.refreshLibrary);
  return playlistTest;
}

export function bindPlaylist(app: WriteTest, playlistId: string) {
  const { state } = app.server;
  const getTrackIds = (order: string) => [...order].map((name) => app.getItem(name).id);

  /** Lets the time pass for which an edit can wait for Jellyfin's refresh. */
  async function completeEdit(edit: Promise<unknown>): Promise<void> {
    await Promise.allSettled([edit, app.adapters.clock.advanceTime(2000)]);
    await edit;
  }

  return {
    ...app,
    playlistId,
    completeEdit,
    getTrackIds,
    setServerOrder: (order: string) => state.updatePlaylist(playlistId, { itemIds: getTrackIds(order) }),
    getServerOrder: (id = playlistId) =>
      state
        .getPlaylist(id)
        .itemIds.map((itemId) => state.getItem(itemId).name)
        .join(''),
    queryStoredOrder: async (id = playlistId) =>
      (await queryPlaylistTracks(app.session.database.reader, id)).map((track) => track.name).join(''),
    removeEntry: (shownOrder: string, index: number) =>
      app.playlists.removeEntry(playlistId, getTrackIds(shownOrder), index),
    moveEntry: (shownOrder: string, fromIndex: number, toIndex: number) =>
      app.playlists.moveEntry(playlistId, getTrackIds(shownOrder), fromIndex, toIndex),
  };
}
