import { getImageResource } from '../../app/src/media-server/image-resource';
import type { ItemListing } from '../../app/src/media-server/item-query';
import { DAY_MS } from '../support/durations';
import { nodeStandardFetch } from '../support/node-fetch';
import {
  CONTRACT_TARGETS,
  fetchFirstItem,
  fetchItems,
  getIds,
  getUnknownId,
  setUpContractServer,
} from './contract-server';

const LIBRARY_LISTINGS: ItemListing[] = ['albums', 'tracks', 'artists', 'albumArtists', 'genres'];

describe.each(CONTRACT_TARGETS)('the library on $name', (target) => {
  const server = setUpContractServer(target);

  it("returns the server's time with the libraries", async () => {
    const { serverTimeMs } = await server.api.fetchMusicLibraries();

    expect(Math.abs(Date.now() - (serverTimeMs ?? 0))).toBeLessThan(DAY_MS);
  });

  it.each(LIBRARY_LISTINGS)('parses every item in a page of %s', async (listing) => {
    const page = await server.api.fetchItemPage({ listing, libraryId: server.libraryId, limit: 100 });

    expect(page.totalCount).toBeGreaterThan(0);
    expect(page.items).toHaveLength(Math.min(page.totalCount, 100));
  });

  it.each(LIBRARY_LISTINGS)('counts all %s whatever the page size', async (listing) => {
    const query = { listing, libraryId: server.libraryId };

    const smallPage = await server.api.fetchItemPage({ ...query, limit: 1 });
    const largePage = await server.api.fetchItemPage({ ...query, limit: 100 });

    expect(smallPage.totalCount).toBe(largePage.totalCount);
  });

  it.each(LIBRARY_LISTINGS)('pages %s without a gap or an overlap', async (listing) => {
    const firstPage = await fetchItems(server, { listing, limit: 2 });
    const secondPage = await fetchItems(server, { listing, startIndex: 2, limit: 2 });

    expect(getIds([...firstPage, ...secondPage])).toEqual(getIds(await fetchItems(server, { listing, limit: 4 })));
  });

  it.each(LIBRARY_LISTINGS)('lists %s across libraries', async (listing) => {
    expect(await fetchItems(server, { listing, libraryId: undefined, limit: 1 })).toHaveLength(1);
  });

  it.each(LIBRARY_LISTINGS)('finds all listed %s by their ids', async (listing) => {
    const { type } = await fetchFirstItem(server, listing);
    const listedIds = getIds(await fetchItems(server, { listing }));

    const items = await server.api.fetchItemsByIds(type, listedIds);

    expect(getIds(items).sort()).toEqual(listedIds.sort());
  });

  it('omits unknown ids, in a list too long for one URL', async () => {
    const unknownIds = Array.from({ length: 300 }, (_, index) => getUnknownId(server, index));

    const items = await server.api.fetchItemsByIds('track', [...unknownIds, server.tracks[0].id]);

    expect(getIds(items)).toEqual([server.tracks[0].id]);
  });

  it.each(['codec', 'container', 'durationMs', 'dateAddedMs', 'etag', 'userData'] as const)(
    'gives a track its %s',
    (fieldName) => {
      expect(server.tracks[0][fieldName]).not.toBeNull();
    },
  );

  it("lists an album's tracks from all of its discs", async () => {
    const tracks = (await fetchItems(server, { listing: 'tracks' })).filter((track) => track.albumId !== null);
    const [lastDiscTrack] = tracks.sort((left, right) => (right.discNumber ?? 0) - (left.discNumber ?? 0));
    const albumId = lastDiscTrack?.albumId ?? '';

    const albumTracks = await server.api.fetchAlbumTracks(albumId);

    expect(getIds(albumTracks)).toEqual(
      expect.arrayContaining(getIds(tracks.filter((track) => track.albumId === albumId))),
    );
    expect(new Set(albumTracks.map((track) => track.albumId))).toEqual(new Set([albumId]));
  });

  it.each([
    ['dateAdded', 'dateAddedMs'],
    ['year', 'year'],
  ] as const)('sorts albums by %s, descending', async (sort, field) => {
    const albums = await fetchItems(server, { listing: 'albums', sort, isDescending: true });

    const values = albums.flatMap((album) => album[field] ?? []);
    expect(values).not.toEqual([]);
    expect(values).toEqual([...values].sort((left, right) => right - left));
  });

  it('sorts tracks by name and not by track number', async () => {
    const tracks = await fetchItems(server, { listing: 'tracks', sort: 'name' });

    // The servers differ on leading articles, accents and punctuation.
    const initials = tracks.flatMap((track) => /^(?!The |An? )[A-Z]/.exec(track.name)?.[0] ?? []);
    expect(initials).not.toEqual([]);
    expect(initials).toEqual([...initials].sort());
  });

  it.each(['artist', 'playCount'] as const)('returns distinct tracks when sorting by %s', async (sort) => {
    const tracks = await fetchItems(server, { listing: 'tracks', sort, limit: 4 });

    expect(new Set(getIds(tracks)).size).toBe(4);
  });

  it.each([
    ['genres', 'genreId'],
    ['artists', 'artistId'],
    ['albumArtists', 'albumArtistId'],
  ] as const)('filters tracks by one of the %s', async (listing, filterName) => {
    const credit = await fetchFirstItem(server, listing);

    const tracks = await fetchItems(server, { listing: 'tracks', [filterName]: credit.id });

    expect(tracks.length).toBeGreaterThan(0);
    for (const { genreNames, artistNames, albumArtistNames } of tracks) {
      const names = [...genreNames, ...artistNames, ...albumArtistNames];
      expect(names.map((name) => name.toLowerCase())).toContain(credit.name.toLowerCase());
    }
  });

  it('finds an album by its name', async () => {
    const album = await fetchFirstItem(server, 'albums');

    expect(getIds(await fetchItems(server, { listing: 'albums', searchTerm: album.name }))).toContain(album.id);
  });

  it('lists every track as changed since 1970', async () => {
    const tracks = await fetchItems(server, { listing: 'tracks', changedSinceMs: 0, limit: 4 });

    expect(getIds(tracks)).toEqual(getIds(server.tracks));
  });

  it('lists no track as changed since tomorrow', async () => {
    expect(await fetchItems(server, { listing: 'tracks', changedSinceMs: Date.now() + DAY_MS })).toEqual([]);
  });

  it('limits an instant mix', async () => {
    const genre = await fetchFirstItem(server, 'genres');

    expect(await server.api.fetchInstantMix(genre.id, 1)).toMatchObject([{ type: 'track' }]);
  });

  it('serves artwork at a fractional size without a token', async () => {
    const { image } = await fetchFirstItem(server, 'tracks', (track) => track.image !== null);

    const response = image && (await nodeStandardFetch(getImageResource(server.endpoint, image, 47.5).url));

    expect((await response?.blob())?.type).toMatch(/^image\//);
  });
});
