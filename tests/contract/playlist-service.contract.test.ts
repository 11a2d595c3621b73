import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { MAX_PLAYLIST_NAME_LENGTH } from '../../app/src/features/playlists/playlist-limits';
import { registerCleanup } from '../support/cleanup';
import { CONTRACT_TARGETS, getIds, setUpContractServer } from './contract-server';
import { launchContractApp } from './launch-contract-app';

const REFRESH_DURATION_MS = 2000;

describe.each(CONTRACT_TARGETS)('the playlist service on $name', (target) => {
  const server = setUpContractServer(target);

  /** An order such as `abc` has one letter for each of the four sample tracks. */
  function getTrackIds(order: string): string[] {
    return getIds([...order].flatMap((letter) => server.tracks['abcd'.indexOf(letter)] ?? []));
  }

  async function createPlaylist(order: string, name = `Contract test ${randomUUID()}`) {
    const { adapters, items, playlists } = await launchContractApp(server.account);
    const getRowIds = (letters: string) =>
      getTrackIds(letters).flatMap((trackId) => items.find((item) => item.id === trackId)?.rowId ?? []);
    const waitForRefresh = () =>
      target.isReal ? waitForTimeout(REFRESH_DURATION_MS) : adapters.clock.advanceTime(REFRESH_DURATION_MS);
    const id = await playlists.createPlaylist(name, getRowIds(order));
    registerCleanup(() => waitForRefresh().then(() => playlists.deletePlaylist(id)));

    /** Returns what another client sees once the server's background refresh has ended. */
    async function fetchOrder(): Promise<string> {
      await waitForRefresh();
      const { entries } = await server.api.fetchPlaylistEntries(id);
      return entries.map((entry) => 'abcd'.charAt(getIds(server.tracks).indexOf(entry.track.id))).join('');
    }

    return { id, playlists, getRowIds, fetchOrder };
  }

  it('holds an add, a move and a rename made in quick succession', async () => {
    const { id, playlists, getRowIds, fetchOrder } = await createPlaylist('');
    const name = `Trip ${randomUUID()}`;

    await playlists.addTracks(id, getRowIds('abc'), () => Promise.resolve('cancel'));
    await Promise.all([playlists.moveEntry(id, getTrackIds('abc'), 2, 0), playlists.renamePlaylist(id, name)]);

    expect(await fetchOrder()).toBe('cab');
    expect(await server.api.fetchItemsByIds('playlist', [id])).toMatchObject([{ name }]);
  });

  it('removes only the first entry, also when its track has a copy', async () => {
    const { id, playlists, fetchOrder } = await createPlaylist('abac');
    const { keepsDuplicates } = await server.api.getPlaylistCapabilities();
    const order = keepsDuplicates ? 'abac' : 'abc';

    await playlists.removeEntry(id, getTrackIds(order), 0);

    expect(await fetchOrder()).toBe(order.slice(1));
  });

  it('moves an entry down by one, also past a copy', async () => {
    const { id, playlists, fetchOrder } = await createPlaylist('abacd');
    const order = await fetchOrder();

    await playlists.moveEntry(id, getTrackIds(order), 1, 2);

    expect((await fetchOrder()).indexOf('b')).toBe(2);
  });

  it('adds 2,000 tracks in order', async () => {
    const order = 'dbcab'.repeat(400);
    const { keepsDuplicates } = await server.api.getPlaylistCapabilities();

    const { fetchOrder } = await createPlaylist(order);

    expect(await fetchOrder()).toBe(keepsDuplicates ? order : 'dbca');
  });

  it('accepts the longest name', async () => {
    const name = '歌'.repeat(MAX_PLAYLIST_NAME_LENGTH);

    const { id } = await createPlaylist('', name);

    expect(await server.api.fetchItemsByIds('playlist', [id])).toMatchObject([{ name }]);
  });

  it('deletes a playlist', async () => {
    const { id, playlists } = await createPlaylist('a');

    await playlists.deletePlaylist(id);

    expect(await server.api.fetchItemsByIds('playlist', [id])).toEqual([]);
  });
});
