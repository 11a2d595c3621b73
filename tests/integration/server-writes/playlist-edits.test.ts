import type { DuplicateChoice } from '../../../app/src/features/playlists/add-tracks';
import { waitUntil } from '../../support/wait-until';
import { createAlbum, createTrackNames } from '../playback/start-playback-test';
import {
  ALL_VERSIONS,
  CURRENT_VERSIONS,
  EMBY_4_8,
  isWrite,
  JELLYFIN_10_11,
  JELLYFIN_12,
  rejectPrompt,
  startPlaylistTest,
} from './start-playlist-test';

const createPrompt = (choice: DuplicateChoice) => jest.fn(() => Promise.resolve(choice));

describe.each(ALL_VERSIONS)('playlist entries on $kind $version', (serverVersion) => {
  it('moves an entry from each index to each index', async () => {
    const app = await startPlaylistTest(serverVersion, 'abcd');

    for (const [fromIndex, name] of [...'abcd'].entries()) {
      for (const toIndex of [0, 1, 2, 3]) {
        app.setServerOrder('abcd');
        await app.completeEdit(app.moveEntry('abcd', fromIndex, toIndex));

        expect(app.getServerOrder()).toBe([...'abcd'].toSpliced(fromIndex, 1).toSpliced(toIndex, 0, name).join(''));
      }
    }
  });

  it('applies successive edits in order', async () => {
    const app = await startPlaylistTest(serverVersion, 'abc');

    await app.playlists.addTracks(app.playlistId, app.getRowIds(['e', 'd']), rejectPrompt);
    await app.completeEdit(
      Promise.all([app.removeEntry('abced', 1), app.moveEntry('aced', 3, 0), app.removeEntry('dace', 2)]),
    );

    expect(app.getServerOrder()).toBe('dae');
    expect(await app.queryStoredOrder()).toBe('dae');
  });
});

describe.each(CURRENT_VERSIONS)('playlist edits on $kind', (serverVersion) => {
  it('creates a private playlist with a trimmed name', async () => {
    const app = await startPlaylistTest(serverVersion, '');

    const id = await app.playlists.createPlaylist('  Road\nMix ', app.getRowIds(['c', 'a']));

    expect(app.server.state.getPlaylist(id)).toMatchObject({ name: 'Road Mix', isPublic: false });
    expect(app.getServerOrder(id)).toBe('ca');
    expect(await app.queryStoredOrder(id)).toBe('ca');
  });

  it('renames a playlist', async () => {
    const app = await startPlaylistTest(serverVersion, 'ab');

    await app.playlists.renamePlaylist(app.playlistId, 'Trip');

    expect(app.server.state.getPlaylist(app.playlistId).name).toBe('Trip');
    expect(await app.queryStoredItem('Trip')).toMatchObject({ id: app.playlistId });
  });

  it('deletes a playlist', async () => {
    const app = await startPlaylistTest(serverVersion, 'ab');

    await app.playlists.deletePlaylist(app.playlistId);

    expect(app.server.state.getPlaylists()).toEqual([]);
    expect(await app.queryStoredItem('Mix')).toBeUndefined();
  });

  it('sends no request to delete an album', async () => {
    const app = await startPlaylistTest(serverVersion, '');
    const requestCount = app.server.requests.length;

    await expect(app.playlists.deletePlaylist(app.getItem('Album').id)).rejects.toMatchObject({ reason: 'notFound' });

    expect(app.server.requests).toHaveLength(requestCount);
  });

  it.each([
    ['addAll', 'abbc', 2],
    ['skipDuplicates', 'abc', 1],
    ['cancel', 'ab', 0],
  ] as const)('follows the choice %s for a duplicate', async (choice, expectedOrder, addedCount) => {
    const app = await startPlaylistTest(serverVersion, 'ab');
    const prompt = createPrompt(choice);

    const result = await app.playlists.addTracks(app.playlistId, app.getRowIds(['b', 'c']), prompt);

    expect(prompt.mock.calls).toEqual([[{ duplicateCount: 1, newCount: 1, canKeepDuplicates: true }]]);
    expect(app.getServerOrder()).toBe(expectedOrder);
    expect(result).toEqual({ addedCount });
  });

  it('asks about a duplicate that another client added', async () => {
    const app = await startPlaylistTest(serverVersion, 'a');
    app.setServerOrder('ab');
    const prompt = createPrompt('skipDuplicates');

    await app.playlists.addTracks(app.playlistId, app.getRowIds(['b', 'c']), prompt);

    expect(prompt).toHaveBeenCalledTimes(1);
    expect(app.getServerOrder()).toBe('abc');
  });

  it.each([
    [0, 'bac'],
    [2, 'abc'],
  ])('removes only the copy at index %d', async (index, expectedOrder) => {
    const app = await startPlaylistTest(serverVersion, 'abac');

    await app.removeEntry('abac', index);

    expect(app.getServerOrder()).toBe(expectedOrder);
  });

  it('moves the second copy of a track', async () => {
    const app = await startPlaylistTest(serverVersion, 'abcad');

    await app.moveEntry('abcad', 3, 2);

    expect(app.getServerOrder()).toBe('abacd');
  });

  it('keeps videos and hidden entries when a copy is removed', async () => {
    const app = await startPlaylistTest(serverVersion, 'aba');
    const { state } = app.server;
    const hiddenAlbum = state.addAlbum({ name: 'Hidden', libraryName: 'Private', tracks: [{ name: 'H' }] });
    state.user.forbiddenLibraryIds = [hiddenAlbum.libraryId ?? ''];
    const otherIds = [state.getItemByName('track', 'H').id, state.addVideo('V').id];
    state.updatePlaylist(app.playlistId, { itemIds: [...otherIds, ...app.getTrackIds('aba')] });

    await app.removeEntry('aba', 2);

    expect(app.getServerOrder()).toBe('HVab');
    expect(await app.queryStoredOrder()).toBe('ab');
  });

  it('moves an entry past a video', async () => {
    const app = await startPlaylistTest(serverVersion, 'abca');
    const { state } = app.server;
    state.updatePlaylist(app.playlistId, {
      itemIds: app.getTrackIds('abca').toSpliced(1, 0, state.addVideo('V').id),
    });

    await app.moveEntry('abca', 0, 1);

    expect(app.getServerOrder()).toBe('Vbaca');
  });

  it('keeps what another client added', async () => {
    const app = await startPlaylistTest(serverVersion, 'aba');
    app.setServerOrder('eabad');

    await app.removeEntry('aba', 2);

    expect(app.getServerOrder()).toBe('eabd');
    expect(await app.queryStoredOrder()).toBe('eabd');
  });

  it('refuses to move an entry that another client removed', async () => {
    const app = await startPlaylistTest(serverVersion, 'abc');
    app.setServerOrder('bc');

    await expect(app.moveEntry('abc', 0, 2)).rejects.toMatchObject({ reason: 'changedElsewhere' });

    expect(await app.queryStoredOrder()).toBe('bc');
  });

  it('adds 2,000 tracks in order', async () => {
    const app = await startPlaylistTest(serverVersion, '', [createAlbum('x', 2000)]);
    const names = createTrackNames('x', 2000).reverse();

    await app.playlists.addTracks(app.playlistId, app.getRowIds(names), rejectPrompt);

    expect(app.getServerOrder()).toBe(names.join(''));
    expect(await app.queryStoredOrder()).toBe(names.join(''));
  });

  it("stores another client's edit on a refresh", async () => {
    const app = await startPlaylistTest(serverVersion, 'ab');
    app.setServerOrder('cb');

    await app.playlists.refreshPlaylist(app.playlistId);

    expect(await app.queryStoredOrder()).toBe('cb');
  });

  it("grants everything on the user's own playlist", async () => {
    const { playlists, playlistId } = await startPlaylistTest(serverVersion, 'ab');

    expect(await playlists.fetchAccess(playlistId)).toEqual({ canEdit: true, canRename: true, canDelete: true });
  });

  it("grants nothing on another user's playlist", async () => {
    const { server, playlists, playlistId } = await startPlaylistTest(serverVersion, 'ab');
    server.state.updatePlaylist(playlistId, { ownerId: server.state.secondUser.id, isPublic: true });

    expect(await playlists.fetchAccess(playlistId)).toEqual({ canEdit: false, canRename: false, canDelete: false });
  });
});

it('says that Jellyfin 10.11 cannot keep duplicates', async () => {
  const app = await startPlaylistTest(JELLYFIN_10_11, 'ab');
  const prompt = createPrompt('addAll');

  const result = await app.playlists.addTracks(app.playlistId, app.getRowIds(['b', 'c', 'c']), prompt);

  expect(prompt.mock.calls).toEqual([[{ duplicateCount: 1, newCount: 1, canKeepDuplicates: false }]]);
  expect(await app.queryStoredOrder()).toBe('abc');
  expect(result).toEqual({ addedCount: 1 });
});

it('does not let an ordinary user of Emby 4.8 rename', async () => {
  const { playlists, playlistId } = await startPlaylistTest(EMBY_4_8, 'ab');

  expect(await playlists.fetchAccess(playlistId)).toEqual({ canEdit: true, canRename: false, canDelete: true });
});

it("repeats a rename that Jellyfin's refresh after an add reverts", async () => {
  const { adapters, server, playlists, playlistId, getRowIds } = await startPlaylistTest(JELLYFIN_12, '');
  await playlists.addTracks(playlistId, getRowIds(['a']), rejectPrompt);

  const rename = playlists.renamePlaylist(playlistId, 'Trip');
  await waitUntil(() => server.state.getPlaylist(playlistId).name === 'Trip');
  server.state.updatePlaylist(playlistId, { name: 'Mix' });
  await adapters.clock.advanceTime(4000);
  await rename;

  expect(server.state.getPlaylist(playlistId).name).toBe('Trip');
});

it.each([
  ['emptyName', ' \n', 1],
  ['nameTooLong', 'x'.repeat(81), 1],
  ['tooManyTracks', 'Queue', 100_000],
])('refuses a new playlist with the reason %s', async (reason, name, trackCount) => {
  const { playlists, server, getItem } = await startPlaylistTest(JELLYFIN_12, '');
  server.requests.length = 0;
  const rowIds = Array.from({ length: trackCount }, () => getItem('a').rowId);

  await expect(playlists.createPlaylist(name, rowIds)).rejects.toMatchObject({ reason });

  expect(server.requests.filter(isWrite)).toEqual([]);
});
