import { authenticationApi, createApiSession } from '../../tests/support/api-session';
import { nodeStandardFetch } from '../../tests/support/node-fetch';
import { createTestClock } from '../../tests/support/test-clock';
import { startTestServer } from '../../tests/support/test-server';
import { waitUntil } from '../../tests/support/wait-until';
import { generateLibrary } from './generate-library';
import type { FakeMediaServer, FakeMediaServerOptions } from './start-fake-media-server';

async function startSession(options?: Partial<FakeMediaServerOptions>) {
  const server = await startTestServer(options);
  return { ...server, ...(await createApiSession(server)), track: server.state.getItemByName('track', 'Undertow') };
}

function fetchOriginal({ url, state }: FakeMediaServer, headers = {}): Promise<Response> {
  return nodeStandardFetch(`${url}/Audio/${state.getItemByName('track', 'Undertow').id}/stream?static=true`, {
    headers,
  });
}

describe('state', () => {
  it('lists only an edited track as changed, with a new etag', async () => {
    const { api, state, track } = await startSession();
    const [originalTrack] = await api.fetchItemsByIds('track', [track.id]);

    state.updateItem(track.id, { name: 'Renamed' });

    const { items } = await api.fetchItemPage({ listing: 'tracks', limit: 9, changedSinceMs: Date.now() - 60_000 });
    expect(items).toMatchObject([{ id: track.id, name: 'Renamed' }]);
    expect(items[0]?.etag).not.toBe(originalTrack?.etag);
  });

  it('stops serving an artist whose last album was removed', async () => {
    const { api, state } = await startSession();
    const artist = state.getItemByName('artist', 'Élodie Marchetti');

    state.removeItem(state.getItemByName('album', 'Études for an Empty Room').id);

    expect(await api.fetchItemsByIds('artist', [artist.id])).toEqual([]);
  });

  it('reverts a rename made immediately after a create', async () => {
    const clock = createTestClock({ isFrozen: true });
    const { api, state } = await startSession({ clock });
    const playlistId = await api.createPlaylist('Road Mix');
    await api.renamePlaylist(playlistId, 'Trip');

    await clock.advanceTime(state.playlistRefreshDelayMs);

    expect(state.getPlaylist(playlistId).name).toBe('Road Mix');
  });

  it('reverts a replace made immediately after a create', async () => {
    const clock = createTestClock({ isFrozen: true });
    const { api, state, track } = await startSession({ clock });
    const playlistId = await api.createPlaylist('Road Mix');
    await api.addPlaylistTracks(playlistId, [track.id]);
    await api.replacePlaylistItems(playlistId, [state.getItemByName('track', 'Wake').id]);

    await clock.advanceTime(state.playlistRefreshDelayMs);

    expect(state.getPlaylist(playlistId).itemIds).toEqual([track.id]);
  });

  it('keeps a transcode active until it is stopped', async () => {
    const { api, state, track } = await startSession();
    const format = { type: 'hlsAac', bitrateKbps: 128 } as const;
    const resource = await api.getAudioResource({
      track: { id: track.id, container: 'flac' },
      format,
      playSessionId: 'a',
    });

    await nodeStandardFetch(resource.url, resource);
    expect(state.activeTranscodes.get('a')).toEqual({
      itemId: track.id,
      protocol: 'hls',
      codec: 'aac',
      bitrateKbps: 128,
    });

    await api.stopTranscode('a');
    expect(state.activeTranscodes.size).toBe(0);
  });

  it('knows the ids and the token of an earlier instance on the same port', async () => {
    const { close, port, endpoint, track } = await startSession();
    await close();

    const { state } = await startTestServer({ port });

    expect(state.getItem(track.id).name).toBe(track.name);
    expect(state.findUserByToken(endpoint.accessToken)).toBe(state.user);
  });

  it('serves a generated library of the requested size', async () => {
    const { api } = await createApiSession(
      await startTestServer({ library: generateLibrary({ trackCount: 1234, seed: 1 }) }),
    );

    const { items } = await api.fetchItemPage({ listing: 'tracks', limit: 2000 });

    expect(new Set(items.map((item) => item.id)).size).toBe(1234);
  });
});

describe('faults', () => {
  it('is unreachable between stop and restart', async () => {
    const server = await startTestServer();
    const address = { baseUrl: server.url, customHeaders: {} };

    await server.stop();
    await expect(authenticationApi.probeServer(address)).rejects.toMatchObject({ reason: 'unreachable' });

    await server.restart();
    expect(await authenticationApi.probeServer(address)).toMatchObject({ systemId: server.state.systemId });
  });

  it.each([
    ['dropRequest', false],
    ['stopped', false],
    ['dropResponse', true],
  ] as const)('fails a favorite write under the fault %s, and isFavorite is then %s', async (type, isFavorite) => {
    const { api, state, faults, track } = await startSession();
    faults.add({ type });

    await expect(api.setFavorite(track.id, true)).rejects.toMatchObject({ kind: 'unreachable' });

    expect(state.getUserData(track.id).isFavorite).toBe(isFavorite);
  });

  it('limits a fault by predicate and count', async () => {
    const server = await startTestServer();
    server.faults.add({ type: 'status', status: 500, count: 1, matches: ({ headers }) => 'range' in headers });
    const headers = { Range: 'bytes=0-9' };

    const responses = [
      await fetchOriginal(server),
      await fetchOriginal(server, headers),
      await fetchOriginal(server, headers),
    ];

    expect(responses.map((response) => response.status)).toEqual([200, 500, 206]);
  });

  it('processes a held request when the hang is removed', async () => {
    const server = await startTestServer();
    const removeFault = server.faults.add({ type: 'hang' });
    const response = fetchOriginal(server);
    await waitUntil(() => server.requests.length > 0);

    removeFault();

    expect((await response).status).toBe(200);
  });

  it('completes a throttled response when the throttle is removed', async () => {
    const server = await startTestServer();
    const removeFault = server.faults.add({ type: 'throttle', bytesPerSecond: 100 });
    const response = await fetchOriginal(server);

    removeFault();

    expect(await response.bytes()).toHaveLength(Number(response.headers.get('Content-Length')));
  });

  it('can end a truncated body cleanly', async () => {
    const server = await startTestServer();
    server.faults.add({ type: 'truncate', byteCount: 1000, isCleanEnd: true });

    expect(await (await fetchOriginal(server)).bytes()).toHaveLength(1000);
  });
});

it('exposes Date and Content-Range to another origin', async () => {
  const { headers } = await fetchOriginal(await startTestServer(), { Origin: 'http://localhost' });

  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Expose-Headers')).toContain('Date, Content-Range');
});
