import * as fc from 'fast-check';
import { createServerItem, createTracks } from '../../../../tests/support/create-server-item';
import { createTestDatabase } from '../../../../tests/support/create-test-database';
import type { ServerItem } from '../../media-server/server-item';
import { MAX_QUERY_LENGTH, querySearchGroups, querySearchResults } from './search-queries';

const ARTIST_NAMES = [
  'Björk',
  'AC/DC',
  'Don’t Stop',
  'Col·lecció',
  'MØ',
  '東京事変',
  '!!!',
  'R.E.M.',
  'Straße',
  'Jay-Z',
  'Кино',
  'فَيروز',
  'Simon & Garfunkel',
  'L’Il·lusionista',
  'Israel Kamakawiwoʻole',
  'A$AP Rocky',
  'P!nk',
];

async function searchNames(items: ServerItem[], text: string): Promise<string[]> {
  const database = await createTestDatabase(items);
  const groups = await querySearchGroups(database.reader, { text, isDownloadedOnly: false });
  return groups.flatMap((group) => group.items.map((item) => item.name));
}

it.each([
  ['bjork', 'Björk'],
  ['  BJO\u0308RK ', 'Björk'],
  ['acdc', 'AC/DC'],
  ['ac dc', 'AC/DC'],
  ['ac-dc', 'AC/DC'],
  ['dont', 'Don’t Stop'],
  ["don't", 'Don’t Stop'],
  ['colleccio', 'Col·lecció'],
  ['col.leccio', 'Col·lecció'],
  ['mo', 'MØ'],
  ['事変', '東京事変'],
  ['!!!', '!!!'],
  ['rem', 'R.E.M.'],
  ['strasse', 'Straße'],
  ['jay z', 'Jay-Z'],
  ['КИНО', 'Кино'],
  ['فيروز', 'فَيروز'],
  ['garfunkel - simon', 'Simon & Garfunkel'],
  ['simon and garfunkel', 'Simon & Garfunkel'],
  ['simon y garfunkel', 'Simon & Garfunkel'],
  ['illusionista', 'L’Il·lusionista'],
  ['kamakawiwoole', 'Israel Kamakawiwoʻole'],
  ["kamakawiwo'ole", 'Israel Kamakawiwoʻole'],
  ['asap rocky', 'A$AP Rocky'],
  ['rocky a$ap', 'A$AP Rocky'],
  ['pink', 'P!nk'],
])('finds only the expected artist for "%s"', async (text, expectedName) => {
  const artists = ARTIST_NAMES.map((name) => createServerItem({ name, type: 'artist' }));

  expect(await searchNames(artists, text)).toEqual([expectedName]);
});

it('matches words in any order across title, artist and album', async () => {
  const track = createServerItem({ name: 'Harbour Lights', artistNames: ['The Lanterns'], albumName: 'Night Set' });

  expect(await searchNames([track, ...createTracks(['Night Harbour'])], 'night lant harb')).toEqual(['Harbour Lights']);
});

it('ranks an exact name, then a prefix, then a word of the name, then the album', async () => {
  const albumMatch = createServerItem({ name: 'Another', albumName: 'Love' });

  const names = await searchNames([albumMatch, ...createTracks(['All My Love', 'Lovesong', 'Love'])], 'love');

  expect(names).toEqual(['Love', 'Lovesong', 'All My Love', 'Another']);
});

it('ranks a track named by one of the words before the other tracks of its album', async () => {
  const album = { albumName: 'Purple Rain', artistNames: ['Prince'] };
  const tracks = ['Computer Blue', 'Purple Rain'].map((name) => createServerItem({ name, ...album }));

  expect(await searchNames(tracks, 'prince purple rain')).toEqual(['Purple Rain', 'Computer Blue']);
});

it('ignores the text past MAX_QUERY_LENGTH', async () => {
  expect(await searchNames(createTracks(['Love']), `${'love'.padEnd(MAX_QUERY_LENGTH)}other`)).toEqual(['Love']);
});

it('treats OR as a word', async () => {
  expect(await searchNames(createTracks(['Now', 'Never', 'Now or Never']), 'never OR now')).toEqual(['Now or Never']);
});

it.each(['**', '%%', '""', '--', '__'])('does not treat %s as a wildcard', async (text) => {
  expect(await searchNames(createTracks(['Anything']), text)).toEqual([]);
});

it('reports more results when a group exceeds five', async () => {
  const database = await createTestDatabase(createTracks([...'abcdef'].map((letter) => `Song ${letter}`)));

  const [group] = await querySearchGroups(database.reader, { text: 'song', isDownloadedOnly: false });

  expect(group?.items).toHaveLength(5);
  expect(group?.hasMore).toBe(true);
});

it('pages across the ranking tiers', async () => {
  const database = await createTestDatabase(createTracks(['My Song', 'Song A', 'Your Song', 'Song B']));

  const page = await querySearchResults(
    database.reader,
    { text: 'song', isDownloadedOnly: false },
    { type: 'track', offset: 1, limit: 2 },
  );

  expect(page.items.map((item) => item.name)).toEqual(['Song B', 'My Song']);
});

it('accepts any text as a query', async () => {
  const database = await createTestDatabase();

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
      expect(await querySearchGroups(database.reader, { text, isDownloadedOnly: false })).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
