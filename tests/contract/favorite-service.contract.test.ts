import { registerCleanup } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import { CONTRACT_TARGETS, fetchItems, getIds, setUpContractServer } from './contract-server';
import { launchContractApp } from './launch-contract-app';

describe.each(CONTRACT_TARGETS)('the favorite service on $name', (target) => {
  const server = setUpContractServer(target);

  async function setFavoriteDuringTest(itemId: string, isFavorite: boolean): Promise<void> {
    const originalUserData = await server.api.fetchUserData(itemId);
    registerCleanup(() => server.api.setFavorite(itemId, originalUserData.isFavorite));
    await server.api.setFavorite(itemId, isFavorite);
  }

  function fetchFavoriteFlags(itemIds: string[]): Promise<boolean[]> {
    return Promise.all(itemIds.map(async (itemId) => (await server.api.fetchUserData(itemId)).isFavorite));
  }

  /** Returns the ids of the artist name that has the most. */
  async function fetchArtistAliasIds(): Promise<string[]> {
    const { libraries } = await server.api.fetchMusicLibraries();
    const pages = await Promise.all(
      libraries.map(({ id }) => fetchItems(server, { listing: 'albumArtists', libraryId: id })),
    );
    const artistsByName = Map.groupBy(pages.flat(), (artist) => artist.name);
    const idLists = [...artistsByName.values()].map((artists) => [...new Set(getIds(artists))]);
    return idLists.sort((first, second) => second.length - first.length)[0] ?? [];
  }

  it('sends offline favorites of a track, an album, an artist and a genre', async () => {
    const app = await launchContractApp(server.account);
    const types = ['track', 'album', 'artist', 'genre'];
    const itemIds = getIds(types.flatMap((type) => app.items.find((item) => item.type === type) ?? []));
    await app.setServerReachable(false);
    for (const itemId of itemIds) {
      await setFavoriteDuringTest(itemId, false);
      await app.favorites.setFavorite(itemId, true);
    }

    await app.setServerReachable(true);
    await waitUntil(async () => (await app.queryPendingReports()).length === 0);

    expect(await fetchFavoriteFlags(itemIds)).toEqual([true, true, true, true]);
  });

  it('removes the favorite from every id of an artist', async () => {
    const artistIds = await fetchArtistAliasIds();
    expect(artistIds).not.toEqual([]);
    for (const artistId of artistIds) {
      await setFavoriteDuringTest(artistId, true);
    }
    const app = await launchContractApp(server.account);

    await app.favorites.toggleFavorite(getIds(app.items).find((id) => artistIds.includes(id)) ?? '');
    await waitUntil(async () => (await app.queryPendingReports()).length === 0);

    expect(await fetchFavoriteFlags(artistIds)).toEqual(artistIds.map(() => false));
  });
});
