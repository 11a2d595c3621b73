import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { waitUntil } from '../support/wait-until';
import { CONTRACT_TARGETS, fetchItems, getIds, setUpContractServer } from './contract-server';

/** Jellyfin's refresh of a new playlist can undo a replace or a delete, and no route reports its end. */
const REFRESH_DURATION_MS = 3_000;

describe.each(CONTRACT_TARGETS)('playlists on $name', (target) => {
  const createdIds: string[] = [];
  const waitForRefresh = () => waitForTimeout(target.isReal ? REFRESH_DURATION_MS : 0);

  // This hook is declared first so that it runs before the sign-out.
  afterAll(async () => {
    await waitForRefresh();
    for (const id of createdIds) {
      await server.api.deletePlaylist({ id, type: 'playlist' });
    }
  });
  const server = setUpContractServer(target);

  function getTrackIds(trackIndexes: number[]): string[] {
    return getIds(trackIndexes.flatMap((index) => server.tracks[index] ?? []));
  }

  /** Creates a playlist of the sample tracks at `trackIndexes`. */
  async function createPlaylist(trackIndexes: number[], name = `Contract test ${randomUUID()}`): Promise<string> {
    const id = await server.api.createPlaylist(name);
    createdIds.push(id);
    await server.api.addPlaylistTracks(id, getTrackIds(trackIndexes));
    return id;
  }

  async function fetchTrackIndexes(playlistId: string): Promise<number[]> {
    const { entries } = await server.api.fetchPlaylistEntries(playlistId);
    return entries.map((entry) => getIds(server.tracks).indexOf(entry.track.id));
  }

  async function fetchEntryId(playlistId: string, index: number): Promise<string> {
    const { entries } = await server.api.fetchPlaylistEntries(playlistId);
    return entries[index]?.entryId ?? '';
  }

  it('lists a new, empty playlist under its exact name', async () => {
    const name = `Cançons & 歌 + 100% #${randomUUID()}`;

    const id = await createPlaylist([], name);

    const playlists = await fetchItems(server, { listing: 'playlists', sort: 'dateAdded', isDescending: true });
    expect(playlists).toContainEqual(expect.objectContaining({ id, name }));
  });

  it('lets the owner edit and delete', async () => {
    const id = await createPlaylist([]);

    expect(await server.api.fetchPlaylistPermissions(id)).toEqual({ canEdit: true, canDelete: true });
  });

  it('appends tracks in order', async () => {
    const id = await createPlaylist([2, 0]);

    await server.api.addPlaylistTracks(id, getTrackIds([3, 1]));

    expect(await fetchTrackIndexes(id)).toEqual([2, 0, 3, 1]);
  });

  it("gives each entry its index and its track's codec", async () => {
    const id = await createPlaylist([0, 1]);

    const { entries } = await server.api.fetchPlaylistEntries(id);

    expect(entries[1]).toMatchObject({ serverIndex: 1, track: { codec: server.tracks[1].codec } });
  });

  it('keeps or drops duplicates as its capabilities say, across batches and pages', async () => {
    const { keepsDuplicates } = await server.api.getPlaylistCapabilities();
    const trackIndexes = Array.from({ length: 520 }, (_, index) => index % 3);

    const id = await createPlaylist(trackIndexes);

    expect(await fetchTrackIndexes(id)).toEqual(keepsDuplicates ? trackIndexes : [0, 1, 2]);
  });

  it('removes an entry', async () => {
    const id = await createPlaylist([0, 1, 2]);

    await server.api.removePlaylistEntry(id, await fetchEntryId(id, 1));

    expect(await fetchTrackIndexes(id)).toEqual([0, 2]);
  });

  it('removes one copy or every copy as its capabilities say', async () => {
    const { keepsDuplicates, doCopiesShareEntryId } = await server.api.getPlaylistCapabilities();
    const id = await createPlaylist([0, 1, 0]);

    await server.api.removePlaylistEntry(id, await fetchEntryId(id, 0));

    expect(await fetchTrackIndexes(id)).toEqual(keepsDuplicates && !doCopiesShareEntryId ? [1, 0] : [1]);
  });

  it.each([
    [3, 0],
    [3, 1],
    [0, 1],
    [0, 2],
    [1, 3],
  ])('moves an entry from index %d to %d', async (sourceIndex, targetIndex) => {
    const { isMoveExact } = await server.api.getPlaylistCapabilities();
    const id = await createPlaylist([0, 1, 2, 3]);

    await server.api.movePlaylistEntry(id, await fetchEntryId(id, sourceIndex), targetIndex);

    const actualIndex = (await fetchTrackIndexes(id)).indexOf(sourceIndex);
    expect(isMoveExact ? [targetIndex] : [targetIndex, targetIndex + 1]).toContain(actualIndex);
  });

  it('moves an entry past a duplicate to the end', async () => {
    const id = await createPlaylist([0, 3, 1, 0, 2]);
    const lastIndex = (await fetchTrackIndexes(id)).length - 1;

    await server.api.movePlaylistEntry(id, await fetchEntryId(id, 1), lastIndex);

    expect((await fetchTrackIndexes(id)).at(-1)).toBe(3);
  });

  it('replaces all items or none, as its capabilities say', async () => {
    const { canReplaceItems } = await server.api.getPlaylistCapabilities();
    const id = await createPlaylist([0, 1]);
    await waitForRefresh();

    const [result] = await Promise.allSettled([server.api.replacePlaylistItems(id, getTrackIds([3, 1, 2]))]);

    expect(result.status).toBe(canReplaceItems ? 'fulfilled' : 'rejected');
    expect(await fetchTrackIndexes(id)).toEqual(canReplaceItems ? [3, 1, 2] : [0, 1]);
  });

  it('keeps the entries through a rename', async () => {
    const id = await createPlaylist([0, 1]);
    const name = `Viatge "2" ${randomUUID()}`;

    // Jellyfin's refresh after the add can revert the first attempts.
    await waitUntil(async () => {
      await server.api.renamePlaylist(id, name);
      const [playlist] = await server.api.fetchItemsByIds('playlist', [id]);
      return playlist?.name === name;
    });

    expect(await fetchTrackIndexes(id)).toEqual([0, 1]);
  });

  it('deletes a playlist and none of its tracks', async () => {
    const id = await server.api.createPlaylist(`Contract test ${randomUUID()}`);
    await server.api.addPlaylistTracks(id, getTrackIds([0]));
    await waitForRefresh();

    await server.api.deletePlaylist({ id, type: 'playlist' });

    expect(await server.api.fetchItemsByIds('playlist', [id])).toEqual([]);
    expect(await server.api.fetchItemsByIds('track', getTrackIds([0]))).toHaveLength(1);
  });
});
