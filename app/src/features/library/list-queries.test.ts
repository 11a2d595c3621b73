import { createServerItem, createTracks } from '../../../../tests/support/create-server-item';
import { createTestDatabase } from '../../../../tests/support/create-test-database';
import type { ServerItem } from '../../media-server/server-item';
import {
  getLetterCursor,
  type ListPage,
  type ListQuery,
  queryFirstItems,
  queryListCount,
  queryListPage,
} from './list-queries';

const TRACKS_BY_NAME: ListQuery = { type: 'track', sort: 'name', isDescending: false, isDownloadedOnly: false };
const FAVORITE = { isFavorite: true, isPlayed: false, playCount: 0, lastPlayedAtMs: null };

function getIds(page: ListPage): string[] {
  return page.items.map((item) => item.id);
}

async function listNames(items: ServerItem[], query: Partial<ListQuery> = {}): Promise<string[]> {
  const database = await createTestDatabase(items);
  return (await queryFirstItems(database.reader, { ...TRACKS_BY_NAME, ...query }, 100)).map((item) => item.name);
}

it.each([
  ['case and accents', ['abba', 'Ábside', 'Édith', 'elbow', 'Øya', 'Zappa']],
  ['numbers by value', ['2 Tone', '10 Years', '100 Gecs', 'Op. 9', 'Op. 10']],
  ['a leading article or punctuation', ['Arca', 'The Beatles', '(Come On)', '¿Dónde?']],
  ['symbols first and other scripts last', ['!!!', '1999', 'Zed', 'Кино', '東京']],
])('sorts names handling %s', async (_rule, expectedNames) => {
  expect(await listNames(createTracks([...expectedNames].reverse()))).toEqual(expectedNames);
});

it('sorts albums by year, newest first', async () => {
  const albums = [1999, null, 2020].map((year) => createServerItem({ name: String(year), type: 'album', year }));

  expect(await listNames(albums, { type: 'album', sort: 'year', isDescending: true })).toEqual([
    '2020',
    '1999',
    'null',
  ]);
});

it('keeps album order when tracks are sorted by artist', async () => {
  const fields = { artistNames: ['Air'], albumName: 'Moon' };
  const tracks = [
    createServerItem({ name: 'Untagged' }),
    createServerItem({ name: 'Other', artistNames: ['Air Supply'] }),
    createServerItem({ name: 'A', ...fields, trackNumber: 10 }),
    createServerItem({ name: 'B', ...fields, trackNumber: 2 }),
  ];

  expect(await listNames(tracks, { sort: 'artist' })).toEqual(['B', 'A', 'Other', 'Untagged']);
});

it('does not interleave the tracks of albums that share a name', async () => {
  const tracks = [1, 2].flatMap((trackNumber) =>
    ['blue', 'green'].map((albumId) =>
      createServerItem({ name: albumId + trackNumber, albumId, albumName: 'Same', trackNumber }),
    ),
  );

  expect(await listNames(tracks, { sort: 'artist' })).toEqual(['blue1', 'blue2', 'green1', 'green2']);
});

it('pages through equal names without losing or repeating a row', async () => {
  const database = await createTestDatabase(['a', 'b', 'c'].map((id) => createServerItem({ id, name: 'Intro' })));

  const firstPage = await queryListPage(database.reader, TRACKS_BY_NAME, { cursor: null, direction: 'next', limit: 2 });
  const lastPage = await queryListPage(database.reader, TRACKS_BY_NAME, {
    cursor: firstPage.nextCursor,
    direction: 'next',
  });

  expect(getIds(firstPage)).toEqual(['a', 'b']);
  expect(getIds(lastPage)).toEqual(['c']);
  expect(lastPage.nextCursor).toBeNull();
});

it.each([
  [false, 'next', ['Mar', 'Mø', 'Nu']],
  [false, 'previous', ['7', 'Ann']],
  [true, 'next', ['Mø', 'Mar', 'Ann', '7']],
] as const)('jumps to M with isDescending %s and direction %s', async (isDescending, direction, expectedIds) => {
  const database = await createTestDatabase(createTracks(['Nu', 'Mø', '7', 'Mar', 'Ann']));
  const cursor = getLetterCursor('M', isDescending);

  const page = await queryListPage(database.reader, { ...TRACKS_BY_NAME, isDescending }, { cursor, direction });

  expect(getIds(page)).toEqual(expectedIds);
});

it('combines the genre and favorites filters', async () => {
  const tracks = [
    createServerItem({ name: 'Both', genreNames: ['Jazz'], userData: FAVORITE }),
    createServerItem({ name: 'Genre', genreNames: ['Jazz'] }),
    createServerItem({ name: 'Favorite', userData: FAVORITE }),
  ];

  expect(await listNames(tracks, { genreName: 'jazz', isFavoritesOnly: true })).toEqual(['Both']);
});

it.each([3, 2500])('counts a genre of %d tracks', async (trackCount) => {
  const rockTracks = Array.from({ length: trackCount }, (_value, index) =>
    createServerItem({ name: `Rock ${index}`, genreNames: ['Rock'] }),
  );
  const database = await createTestDatabase([...rockTracks, ...createTracks(['Other'])]);

  expect(await queryListCount(database.reader, { ...TRACKS_BY_NAME, genreName: 'Rock' })).toBe(trackCount);
});

it.each([1, 400])('filters artists by the genre of their %d albums', async (albumCount) => {
  const artists = ['Ann', 'Bob'].map((name) => createServerItem({ name, type: 'artist' }));
  const albums = Array.from({ length: albumCount }, (_value, index) =>
    createServerItem({ name: `Album ${index}`, type: 'album', albumArtistNames: ['Bob'], genreNames: ['Folk'] }),
  );

  expect(await listNames([...artists, ...albums], { type: 'artist', genreName: 'Folk' })).toEqual(['Bob']);
});
