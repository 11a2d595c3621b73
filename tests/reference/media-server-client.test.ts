import type { Fetch } from '../../app/src/adapters/fetch';
import { parseItem } from '../../app/src/media-server/parse-item';
import { type ApiSession, createApiSession } from '../support/api-session';
import { EMBY_DIRECTORY, readRecordedJson, readRecording } from './media-server-recordings';

/** Signs in over a transport that answers with the named recordings in turn. */
function replayRecordings(serverDirectory: string, names: string[]): Promise<ApiSession> {
  const remainingNames = [...names];
  const fetch: Fetch = () => {
    const { status, headers, body } = readRecording(serverDirectory, remainingNames.shift() ?? '').response;
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return Promise.resolve({
      status,
      body: body === null ? '' : text,
      getHeader: (name) => new Headers(headers).get(name),
    });
  };
  return createApiSession({ url: 'http://recorded.invalid', userName: 'user', password: '' }, fetch);
}

describe.each(['10.10.7', '10.11.11', '12.4'])('the client with recordings of Jellyfin %s', (version) => {
  const directory = `jellyfin-${version}`;
  const replayAfterSignIn = (...names: string[]) =>
    replayRecordings(directory, ['system-info-public', 'authenticate', ...names]);

  it('detects the kind and version', async () => {
    const { endpoint } = await replayAfterSignIn();

    expect(`${endpoint.kind}-${endpoint.version}`).toContain(directory);
  });

  it('recognizes a wrong password', async () => {
    const session = replayRecordings(directory, ['system-info-public', 'authenticate-wrong-password']);

    await expect(session).rejects.toMatchObject({ reason: 'wrongCredentials' });
  });

  it('reads the music libraries', async () => {
    const { api } = await replayAfterSignIn('user-views');

    expect((await api.fetchMusicLibraries()).libraries).toMatchObject([{ name: 'Music' }, { name: 'Second' }]);
  });

  it.each([
    ['tracks', 'items-tracks'],
    ['tracks', 'instant-mix'],
    ['albums', 'items-albums'],
    ['artists', 'artists'],
    ['albumArtists', 'album-artists'],
    ['genres', 'genres'],
    ['playlists', 'items-playlists'],
  ] as const)('parses all %s of %s', async (listing, name) => {
    const { api } = await replayAfterSignIn(name);
    const { Items } = readRecording(directory, name).response.body as { Items: { Id: string; Name: string }[] };

    const { items } = await api.fetchItemPage({ listing, limit: 100 });

    expect(items).toMatchObject(Items.map(({ Id, Name }) => ({ id: Id, name: Name })));
  });

  it.each([
    { name: 'Cançó 2-1', container: 'm4a', discNumber: 2, trackNumber: 1, year: 2021, artistNames: ['Mørk Å'] },
    { name: 'Alpha', durationMs: 200_000, genreNames: ['Rock'], albumArtistNames: ['The Lanterns'] },
    { name: 'Loose Track', albumId: null, albumName: 'Tagged Album Without Directory' },
    { name: 'untagged', albumName: null, artistNames: [], year: null, image: null },
  ])('reads the fields of track $name', async (expectedTrack) => {
    const { api } = await replayAfterSignIn('items-tracks');

    const { items } = await api.fetchItemPage({ listing: 'tracks', limit: 100 });

    expect(items.find((item) => item.name === expectedTrack.name)).toMatchObject(expectedTrack);
  });

  it("reads playlist entries, whose ids are their tracks' ids", async () => {
    const { api } = await replayAfterSignIn('playlist-items');

    const { entries } = await api.fetchPlaylistEntries('id');

    expect(entries[1]).toMatchObject({ entryId: entries[1]?.track.id, serverIndex: 1, track: { name: 'Bravo' } });
  });

  it('predicts whether the recorded playlist kept its duplicate', async () => {
    const { api } = await replayAfterSignIn('playlist-items');

    const { keepsDuplicates } = await api.getPlaylistCapabilities();

    expect((await api.fetchPlaylistEntries('id')).totalCount).toBe(keepsDuplicates ? 4 : 3);
  });

  it('reads the result of a dated play', async () => {
    const { api } = await replayAfterSignIn('played-with-date');

    expect(await api.markPlayed('id', 0)).toMatchObject({ playCount: 2, lastPlayedAtMs: Date.UTC(2026, 3, 1, 10) });
  });
});

it.each([
  ['tracks-do_i_wanna_know', { type: 'track', container: 'flac', codec: 'flac' }],
  ['tracks-thrown_away', { type: 'track', codec: 'mp3', artistNames: [] }],
  ['tracks-where_the_bands_are', { type: 'track', container: 'm4a', codec: 'aac' }],
  ['albums-yesterday_when_i_was_mad', { type: 'album', artistNames: [] }],
  ['artists-ash', { type: 'artist', name: 'Ash' }],
] as const)('parses the Jellyfin 10.x item %s', (name, expectedItem) => {
  expect(parseItem(readRecordedJson('jellyfin-10.x', name), expectedItem.type)).toMatchObject(expectedItem);
});

describe('the client with recordings of Emby', () => {
  const replayAfterSignIn = (...names: string[]) =>
    replayRecordings(EMBY_DIRECTORY, ['after-setup-system-info', 'auth-legacy-mediabrowser-scheme', ...names]);

  it('detects the kind and version', async () => {
    expect((await replayAfterSignIn()).endpoint).toMatchObject({ kind: 'emby', version: '4.9.5.0' });
  });

  it('recognizes a wrong password', async () => {
    const session = replayRecordings(EMBY_DIRECTORY, ['after-setup-system-info', 'auth-wrong-password']);

    await expect(session).rejects.toMatchObject({ reason: 'wrongCredentials' });
  });

  it('reads the music libraries', async () => {
    const { api } = await replayAfterSignIn('users-views');

    expect((await api.fetchMusicLibraries()).libraries).toMatchObject([{ name: 'Reference Music' }]);
  });

  it.each([
    ['audio-m4c-source-items-01', { id: '48', albumId: '51', container: 'flac', codec: 'flac', durationMs: 6000 }],
    ['items-type-audio', { id: '10', albumId: null, artistNames: [], durationMs: 2000 }],
  ])('reads the first track of %s', async (name, expectedTrack) => {
    const { api } = await replayAfterSignIn(name);

    expect((await api.fetchItemPage({ listing: 'tracks', limit: 100 })).items[0]).toMatchObject(expectedTrack);
  });

  it("reads an item's user data", async () => {
    const { api } = await replayAfterSignIn('playback-m3-detail-after-start');

    expect(await api.fetchUserData('28')).toMatchObject({ playCount: 1 });
  });
});
