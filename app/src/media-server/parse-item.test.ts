import * as fc from 'fast-check';
import { parseItem } from './parse-item';

const TRACK = {
  Id: 'a1',
  Type: 'Audio',
  Name: 'Alpha',
  Album: 'Night Set',
  AlbumId: 'b2',
  Artists: ['Ana', 'Bo'],
  AlbumArtists: [{ Name: 'Ana', Id: 'c3' }],
  Genres: ['Rock'],
  ProductionYear: 2019,
  DateCreated: '2020-01-02T03:04:05.6789012Z',
  RunTimeTicks: 103_699_999,
  ParentIndexNumber: 2,
  IndexNumber: 0,
  Container: 'mov,mp4,m4a,3gp,3g2,mj2',
  MediaStreams: [
    { Type: 'EmbeddedImage', Codec: 'mjpeg' },
    { Type: 'Audio', Codec: 'ALAC' },
  ],
  ImageTags: {},
  AlbumPrimaryImageTag: 'tag',
  ImageBlurHashes: { Primary: { tag: 'hash' } },
  UserData: { IsFavorite: true, Played: true, PlayCount: 3, LastPlayedDate: '2021-01-01T00:00:00.0000000Z' },
  Etag: 'etag',
};

it('parses every field of a track', () => {
  expect(parseItem(TRACK, 'track')).toEqual({
    id: 'a1',
    type: 'track',
    name: 'Alpha',
    albumId: 'b2',
    albumName: 'Night Set',
    artistNames: ['Ana', 'Bo'],
    albumArtistNames: ['Ana'],
    genreNames: ['Rock'],
    year: 2019,
    dateAddedMs: Date.UTC(2020, 0, 2, 3, 4, 5, 678),
    durationMs: 10_370,
    discNumber: 2,
    trackNumber: 0,
    container: 'm4a',
    codec: 'alac',
    image: { itemId: 'b2', tag: 'tag', blurhash: 'hash' },
    userData: { isFavorite: true, isPlayed: true, playCount: 3, lastPlayedAtMs: Date.UTC(2021, 0, 1) },
    etag: 'etag',
  });
});

it.each([
  [{ Id: 48 }, { id: '48' }],
  [{ Name: null }, { name: '' }],
  [{ Artists: [' Ana ', '', null, 'Ana'] }, { artistNames: ['Ana'] }],
  [{ AlbumArtists: [], AlbumArtist: 'Cy' }, { albumArtistNames: ['Cy'] }],
  [{ Genres: undefined, GenreItems: [{ Name: 'Jazz', Id: 7 }] }, { genreNames: ['Jazz'] }],
  [{ DateCreated: '0001-01-01T00:00:00.0000000Z' }, { dateAddedMs: null }],
  [{ RunTimeTicks: 0 }, { durationMs: null }],
  [{ ProductionYear: 'MMXIX' }, { year: null }],
  [{ Container: '../flac' }, { container: null }],
  [{ ImageTags: { Primary: 'own' } }, { image: { itemId: 'a1', tag: 'own', blurhash: null } }],
  [{ UserData: [] }, { userData: null }],
])('reads %j as %j and leaves the other fields intact', (changes, expectedFields) => {
  expect(parseItem({ ...TRACK, ...changes }, 'track')).toEqual({ ...parseItem(TRACK, 'track'), ...expectedFields });
});

it('gives an Emby album the image of its track', () => {
  const album = parseItem({ Id: '5', Type: 'MusicAlbum', PrimaryImageItemId: '6', PrimaryImageTag: 'tag' }, 'album');

  expect(album?.image).toEqual({ itemId: '6', tag: 'tag', blurhash: null });
});

it.each([{ Id: undefined }, { Id: '..' }, { Id: 'a,b' }, { Type: 'AudioBook' }])(
  'rejects a track with %j',
  (changes) => {
    expect(parseItem({ ...TRACK, ...changes }, 'track')).toBeNull();
  },
);

it('keeps a track whatever value one of its optional fields has', async () => {
  const fieldNames = Object.keys(TRACK).filter((name) => name !== 'Id' && name !== 'Type');

  await fc.assert(
    fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (fieldName, value) => {
      expect(parseItem({ ...TRACK, [fieldName]: value }, 'track')?.id).toBe('a1');
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('truncates a name to 1,000 code units without splitting a surrogate pair', () => {
  const item = parseItem({ Id: 'a1', Type: 'Audio', Name: `a${'🎧'.repeat(500_000)}` }, 'track');

  expect(item?.name.length).toBe(999);
});
