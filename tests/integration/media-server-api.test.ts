import { randomUUID } from 'node:crypto';
import type { ServerKind } from '../../app/src/media-server/server-endpoint';
import type { Fault } from '../../dev/fake-media-server/http/faults';
import { createApiSession } from '../support/api-session';
import { SERVER_KINDS, startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const TRACK = { id: 'f'.repeat(32), container: 'flac' };

async function startSession(kind: ServerKind = 'jellyfin') {
  const server = await startTestServer({ kind });
  const session = await createApiSession(server);
  server.requests.length = 0;
  return { ...session, ...server };
}

describe('failures', () => {
  it.each<[Fault, number]>([
    [{ type: 'dropResponse' }, 1],
    [{ type: 'truncate' }, 1],
    [{ type: 'unauthorized' }, 1],
    [{ type: 'status', status: 200, body: '<html>Sign in</html>' }, 1],
    [{ type: 'status', status: 302 }, 1],
    [{ type: 'status', status: 403 }, 1],
    [{ type: 'status', status: 502 }, 1],
    [{ type: 'status', status: 404 }, 0],
    [{ type: 'status', status: 500 }, 0],
  ])('rejects on %j and reports it %d times', async (fault, reportCount) => {
    const { api, state, faults, reportedFailures } = await startSession();
    faults.add(fault);

    await expect(api.setFavorite(state.getItemByName('track', 'Undertow').id, true)).rejects.toThrow();

    expect(reportedFailures).toHaveLength(reportCount);
  });

  it('does not report a page that times out', async () => {
    const { api, faults, reportedFailures } = await startSession();
    faults.add({ type: 'hang' });

    const page = api.fetchItemPage({ listing: 'tracks', limit: 1 }, { timeoutMs: 20 });

    await expect(page).rejects.toMatchObject({ kind: 'timeout' });
    expect(reportedFailures).toEqual([]);
  });

  it("aborts a request that has its own signal when the session's signal aborts", async () => {
    const { api, faults, requests, abortController } = await startSession();
    faults.add({ type: 'hang' });
    const libraries = api.fetchMusicLibraries({ signal: new AbortController().signal });
    await waitUntil(() => requests.length > 0);

    abortController.abort();

    await expect(libraries).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('does not take JSON without items for an empty page', async () => {
    const { api, overrideRoute } = await startSession();
    overrideRoute('GET /Items', () => ({ json: { TotalRecordCount: 0 } }));

    await expect(api.fetchItemPage({ listing: 'tracks', limit: 1 })).rejects.toThrow('invalid Items');
  });
});

describe('listings', () => {
  it('counts malformed items and returns the others', async () => {
    const { api, overrideRoute } = await startSession();
    overrideRoute('GET /Items', () => ({
      json: { Items: [null, { Id: 'a', Type: 'Audio' }, 7], TotalRecordCount: 9 },
    }));

    const page = await api.fetchItemPage({ listing: 'tracks', limit: 3 });

    expect(page).toMatchObject({ items: [{ id: 'a' }], receivedCount: 3, totalCount: 9 });
  });

  it.each(SERVER_KINDS)('lists only the music libraries of %s', async (kind) => {
    const { api } = await startSession(kind);

    expect((await api.fetchMusicLibraries()).libraries).toMatchObject([{ name: 'Music' }, { name: 'Live Recordings' }]);
  });

  it("filters out Jellyfin's video playlists", async () => {
    const { api } = await startSession();

    const page = await api.fetchItemPage({ listing: 'playlists', searchTerm: 'Movie Night', limit: 10 });

    expect(page).toEqual({ items: [], receivedCount: 1, totalCount: 1 });
  });

  it('sends no request for an empty list of ids', async () => {
    const { api, requests } = await startSession();

    await api.fetchItemsByIds('track', []);

    expect(requests).toEqual([]);
  });

  it.each([
    ['10.10.7', 'true'],
    ['12.4.0', undefined],
  ])('queries an album on Jellyfin %s with Recursive %s', async (version, expectedValue) => {
    const { api, state, endpoint, requests } = await startSession();
    endpoint.version = version;

    await api.fetchAlbumTracks(state.getItemByName('album', 'Kiln').id);

    expect(requests[0]?.query.Recursive).toBe(expectedValue);
  });
});

describe('escaping', () => {
  it('keeps a search term in its parameter', async () => {
    const { api, requests } = await startSession();

    await api.fetchItemPage({ listing: 'tracks', limit: 1, searchTerm: 'a&Limit=9 +#%é' });

    expect(requests[0]?.query).toMatchObject({ SearchTerm: 'a&Limit=9 +#%é', Limit: '1' });
  });

  it('keeps an id in its path segment', async () => {
    const { api, requests } = await startSession();

    await expect(api.setFavorite('../Items/1?', false)).rejects.toMatchObject({ status: 404 });

    expect(requests[0]?.path).toBe('/UserFavoriteItems/..%2FItems%2F1%3F');
  });

  it.each(['', '.', '..'])('refuses the id %p', async (itemId) => {
    const { api } = await startSession();

    await expect(api.setFavorite(itemId, false)).rejects.toThrow('would address another route');
  });
});

describe.each(SERVER_KINDS)('playlists on %s', (kind) => {
  it('creates a private playlist', async () => {
    const { api, state } = await startSession(kind);

    expect(state.getPlaylist(await api.createPlaylist('Trip')).isPublic).toBe(false);
  });

  it('counts a video entry in the indexes without returning it', async () => {
    const { api, state } = await startSession(kind);
    const itemIds = [state.getItemByName('video', 'Holiday Film').id, state.getItemByName('track', 'Undertow').id];

    const list = await api.fetchPlaylistEntries(state.addPlaylist({ name: 'Mixed', itemIds }).id);

    expect(list).toMatchObject({ entries: [{ serverIndex: 1, track: { name: 'Undertow' } }], totalCount: 2 });
  });

  it("gives no permissions on another user's public playlist", async () => {
    const { api, state } = await startSession(kind);

    const permissions = await api.fetchPlaylistPermissions(state.getItemByName('playlist', 'Family Dinner').id);

    expect(permissions).toEqual({ canEdit: false, canDelete: false });
  });

  it('does not find a playlist that its owner has made private', async () => {
    const { api, state } = await startSession(kind);
    const { id } = state.getItemByName('playlist', 'Family Dinner');

    state.updatePlaylist(id, { isPublic: false });

    expect(await api.fetchItemsByIds('playlist', [id])).toEqual([]);
  });

  it('sends no DELETE for an album that is passed as a playlist', async () => {
    const { api, state, requests } = await startSession(kind);
    const { id } = state.getItemByName('album', 'Kiln');

    await expect(api.deletePlaylist({ id, type: 'playlist' })).rejects.toThrow('is not a playlist');

    expect(requests.map((request) => request.method)).toEqual(['GET']);
  });

  it('rejects entries whose playlist changed between two pages', async () => {
    const { api, state, overrideRoute } = await startSession(kind);
    const itemIds = Array<string>(600).fill(state.getItemByName('track', 'Undertow').id);
    const { id } = state.addPlaylist({ name: 'Long', itemIds });
    overrideRoute('GET /Playlists/:itemId/Items', (request, defaultHandler) => {
      const response = defaultHandler(request);
      state.updatePlaylist(id, { itemIds: itemIds.slice(1) });
      return response;
    });

    await expect(api.fetchPlaylistEntries(id)).rejects.toThrow('changed or ended at index 500');
  });
});

describe.each(SERVER_KINDS)('audio addresses on %s', (kind) => {
  it('puts the token and the custom headers in headers', async () => {
    const { api, endpoint } = await startSession(kind);
    endpoint.customHeaders = { 'X-Proxy-Key': 'secret' };

    const { url, headers } = await api.getAudioResource({
      track: TRACK,
      format: { type: 'hlsAac', bitrateKbps: 64 },
      playSessionId: 'a',
    });

    expect(url).not.toContain(endpoint.accessToken);
    expect(headers.Authorization).toContain(endpoint.accessToken);
    expect(headers['X-Proxy-Key']).toBe('secret');
  });

  it.each([
    ['original', '.flac?'],
    ['progressiveMp3', '.mp3?'],
  ] as const)('fits a renderer URL for %s below a long base URL', async (type, pathEnding) => {
    const { api, endpoint } = await startSession(kind);
    endpoint.baseUrl = 'https://media.example/'.padEnd(75, 'a');

    expect(await api.getRendererUrl({ track: TRACK, format: { type }, playSessionId: randomUUID() })).toContain(
      pathEnding,
    );
  });

  it('fits the renderer URL of a transcode that starts after two hours below a long base URL', async () => {
    const { api, endpoint } = await startSession(kind);
    endpoint.baseUrl = 'https://media.example/'.padEnd(75, 'a');

    const url = await api.getRendererUrl({
      track: TRACK,
      format: { type: 'progressiveMp3' },
      playSessionId: randomUUID().slice(-12),
      offsetMs: 2 * 3_600_000,
    });

    expect(url).toContain('StartTimeTicks=72000000000&');
  });

  it('refuses a renderer URL over 255 characters', async () => {
    const { api, endpoint } = await startSession(kind);
    endpoint.baseUrl = 'https://media.example/'.padEnd(200, 'a');

    const url = api.getRendererUrl({ track: TRACK, format: { type: 'original' }, playSessionId: 'a' });

    await expect(url).rejects.toThrow('exceeds 255');
  });
});
