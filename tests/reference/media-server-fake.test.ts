import { buildResource } from '../../app/src/media-server/api-request';
import type { ServerKind } from '../../app/src/media-server/server-endpoint';
import type { FakeServerState } from '../../dev/fake-media-server/state/fake-server-state';
import { createApiSession } from '../support/api-session';
import { nodeStandardFetch } from '../support/node-fetch';
import { startTestServer } from '../support/test-server';
import { EMBY_DIRECTORY, readRecording, type Recording } from './media-server-recordings';

const DIRECTORIES: Record<ServerKind, string> = { jellyfin: 'jellyfin-12.4', emby: EMBY_DIRECTORY };

function listCases(kind: ServerKind, names: string): [ServerKind, string][] {
  return names.split(/\s+/).map((name) => [kind, name]);
}

const JSON_CASES = [
  ...listCases(
    'jellyfin',
    `system-info-public authenticate user-views items-tracks items-albums items-playlists artists album-artists genres
     instant-mix item-media-sources favorite-add played-with-date played-delete user-data-update playlist-create
     playlist-items playlist-user`,
  ),
  ...listCases(
    'emby',
    `after-setup-system-info auth-legacy-mediabrowser-scheme users-views items-type-audio playback-m3-favorite-add
     playback-m3-mark-played`,
  ),
];

const HLS_CASES = [
  ...listCases('jellyfin', 'hls-master hls-main'),
  ...listCases('emby', 'audio-m4c-control-flac-hls-exact-duration-hls-main'),
];

const OTHER_CASES = [
  ...listCases(
    'jellyfin',
    `authenticate-wrong-password audio-static-range audio-transcode-aac audio-transcode-flac audio-transcode-mp3
     hls-segment active-encodings-delete playing-start playing-progress playing-stopped playlist-add playlist-move
     playlist-remove playlist-rename playlist-replace playlist-delete`,
  ),
  ...listCases(
    'emby',
    `auth-wrong-password audio-m4c-flac-match-get audio-m4c-control-flac-hls-exact-duration-get playback-m3-started
     playback-m3-stopped-120`,
  ),
];

/** Gives the fake one track that is tagged like the recorded ones, and one playlist. */
function addContent(state: FakeServerState): { trackId: string; playlistId: string } {
  if (state.kind === 'jellyfin') {
    state.addAlbum({
      name: 'Album',
      artistNames: ['Artist'],
      genreNames: ['Rock'],
      year: 2019,
      tracks: [{ name: 'Track' }],
    });
  } else {
    state.addLooseTrack({ name: 'Track' });
  }
  const trackId = state.getItemByName('track', 'Track').id;
  return { trackId, playlistId: state.addPlaylist({ name: 'Playlist', itemIds: [trackId] }).id };
}

/** Sends a recorded request to a new fake, with the fake's ids and credentials in place of the recorded ones. */
async function replayRequest(
  kind: ServerKind,
  name: string,
): Promise<{ actual: Response; expected: Recording['response'] }> {
  const { request, response: expected } = readRecording(DIRECTORIES[kind], name);
  const server = await startTestServer({ kind, library: { albums: [] } });
  const { trackId, playlistId } = addContent(server.state);
  const { endpoint } = await createApiSession(server);
  const path = request.path
    .replace(/(?<=Users\/|UserId=)[\da-f]{32}/g, endpoint.userId)
    .replace(/(?<=ParentId=)\w+/, server.state.getLibraries()[0]?.id ?? '')
    .replace(/(?<=Ids=)\w+/, trackId)
    .replace(/(?<=(?:Items|Audio|Playlists)\/)[\da-f]+/, name.startsWith('playlist-') ? playlistId : trackId);
  const isValidSignIn = path.endsWith('AuthenticateByName') && expected.status === 200;
  const body = isValidSignIn ? { Username: server.userName, Pw: server.password } : request.body;
  const { url, headers } = buildResource(endpoint, { path });
  const actual = await nodeStandardFetch(url, {
    method: request.method,
    headers: {
      ...headers,
      Range: request.headers?.Range ?? '',
      ...(body ? { 'Content-Type': 'application/json' } : {}),
    },
    body: body ? JSON.stringify(body) : undefined,
  });
  return { actual, expected };
}

/** Returns one entry, such as `.Items[].Id: string`, for each leaf of a JSON value. */
function listFieldTypes(value: unknown, path = ''): string[] {
  if (typeof value !== 'object' || value === null) {
    return [`${path}: ${typeof value}`];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    listFieldTypes(child, Array.isArray(value) ? `${path}[]` : `${path}.${key}`),
  );
}

/** Returns a playlist's distinct tags and URLs, without their values. */
function listPlaylistLineForms(playlist: string): Set<string> {
  return new Set(playlist.split('\n').map((line) => line.replace(/:.*|=[^&]*|\d+(?=\.ts)/g, '')));
}

function getMediaType(headers: Headers): string | undefined {
  return headers.get('Content-Type')?.split(';')[0]?.toLowerCase();
}

it.each([...JSON_CASES, ...HLS_CASES, ...OTHER_CASES])(
  'the %s fake has the status and media type of %s',
  async (kind, name) => {
    const { actual, expected } = await replayRequest(kind, name);

    expect(actual.status).toBe(expected.status);
    expect(getMediaType(actual.headers)).toBe(getMediaType(new Headers(expected.headers)));
  },
);

it.each(JSON_CASES)('the %s fake sends only fields that %s has, with the same types', async (kind, name) => {
  const { actual, expected } = await replayRequest(kind, name);

  const recordedFields = listFieldTypes(expected.body);
  const actualFields = listFieldTypes(await actual.json());
  expect(actualFields.filter((field) => !recordedFields.includes(field))).toEqual([]);
  expect(actualFields.includes('.Items[].Id: string')).toBe(recordedFields.includes('.Items[].Id: string'));
});

it.each(HLS_CASES)('the %s fake writes the tags and URLs of %s', async (kind, name) => {
  const { actual, expected } = await replayRequest(kind, name);

  expect(listPlaylistLineForms(await actual.text())).toEqual(listPlaylistLineForms(String(expected.body)));
});
