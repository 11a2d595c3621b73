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
  it('lands every move where it was dropped', async () => {
    const test = await startPlaylistTest(serverVersion, 'abcd');

    for (const [fromIndex, name] of [...'abcd'].entries()) {
      for (const toIndex of [0, 1, 2, 3]) {
        test.setServerOrder('abcd');
        await test.completeEdit(test.moveEntry('abcd', fromIndex, toIndex));

        expect(test.getServerOrder()).toBe([...'abcd'].toSpliced(fromIndex, 1).toSpliced(toIndex, 0, name).join(''));
      }
    }
  });

  it('applies successive edits in order', async () => {
    const test = await startPlaylistTest(serverVersion, 'abc');

    await test.playlists.addTracks(test.playlistId, test.getRowIds(['e', 'd']), rejectPrompt);
    await test.completeEdit(
      Promise.all([test.removeEntry('abced', 1), test.moveEntry('aced', 3, 0), test.removeEntry('dace', 2)]),
    );

    expect(test.getServerOrder()).toBe('dae');
    expect(await test.queryStoredOrder()).toBe('dae');
  });
});

describe.each(CURRENT_VERSIONS)('playlist edits on $kind', (serverVersion) => {
  it('creates a private playlist with a trimmed name', async () => {
    const test = await startPlaylistTest(serverVersion, '');

    const id = await test.playlists.createPlaylist('  Road\nMix ', test.getRowIds(['c', 'a']));

    expect(test.server.state.getPlaylist(id)).toMatchObject({ name: 'Road Mix', isPublic: false });
    expect(test.getServerOrder(id)).toBe('ca');
    expect(await test.queryStoredOrder(id)).toBe('ca');
  });

  it('renames a playlist', async () => {
    const test = await startPlaylistTest(serverVersion, 'ab');

    await test.playlists.renamePlaylist(test.playlistId, 'Trip');

    expect(test.server.state.getPlaylist(test.playlistId).name).toBe('Trip');
    expect(await test.queryStoredItem('Trip')).toMatchObject({ id: test.playlistId });
  });

  it('deletes a playlist', async () => {
    const test = await startPlaylistTest(serverVersion, 'ab');

    await test.playlists.deletePlaylist(test.playlistId);

    expect(test.server.state.getPlaylists()).toEqual([]);
    expect(await test.queryStoredItem('Mix')).toBeUndefined();
  });

  it('sends no request to delete an album', async () => {
    const test = await startPlaylistTest(serverVersion, '');
    const requestCount = test.server.requests.length;

    await expect(test.playlists.deletePlaylist(test.getItem('Album').id)).rejects.toMatchObject({ reason: 'notFound' });

    expect(test.server.requests).toHaveLength(requestCount);
  });

  it.each([
    ['addAll', 'abbc', 2],
    ['skipDuplicates', 'abc', 1],
    ['cancel', 'ab', 0],
  ] as const)('follows the choice %s for a duplicate', async (choice, expectedOrder, addedCount) => {
    const test = await startPlaylistTest(serverVersion, 'ab');
    const prompt = createPrompt(choice);

    const result = await test.playlists.addTracks(test.playlistId, test.getRowIds(['b', 'c']), prompt);

    expect(prompt.mock.calls).toEqual([[{ duplicateCount: 1, newCount: 1, canKeepDuplicates: true }]]);
    expect(test.getServerOrder()).toBe(expectedOrder);
    expect(result).toEqual({ addedCount });
  });

  it('asks about a duplicate that another client added', async () => {
    const test = await startPlaylistTest(serverVersion, 'a');
    test.setServerOrder('ab');
    const prompt = createPrompt('skipDuplicates');

    await test.playlists.addTracks(test.playlistId, test.getRowIds(['b', 'c']), prompt);

    expect(prompt).toHaveBeenCalledTimes(1);
    expect(test.getServerOrder()).toBe('abc');
  });

  it.each([
    [0, 'bac'],
    [2, 'abc'],
  ])('removes only the copy at index %d', async (index, expectedOrder) => {
    const test = await startPlaylistTest(serverVersion, 'abac');

    await test.removeEntry('abac', index);

    expect(test.getServerOrder()).toBe(expectedOrder);
  });

  it('moves the second copy of a track', async () => {
    const test = await startPlaylistTest(serverVersion, 'abcad');

    await test.moveEntry('abcad', 3, 2);

    expect(test.getServerOrder()).toBe('abacd');
  });

  it('keeps videos and hidden entries when a copy is removed', async () => {
    const test = await startPlaylistTest(serverVersion, 'aba');
    const { state } = test.server;
    const hiddenAlbum = state.addAlbum({ name: 'Hidden', libraryName: 'Private', tracks: [{ name: 'H' }] });
    state.user.forbiddenLibraryIds = [hiddenAlbum.libraryId ?? ''];
    const otherIds = [state.getItemByName('track', 'H').id, state.addVideo('V').id];
    state.updatePlaylist(test.playlistId, { itemIds: [...otherIds, ...test.getTrackIds('aba')] });

    await test.removeEntry('aba', 2);

    expect(test.getServerOrder()).toBe('HVab');
    expect(await test.queryStoredOrder()).toBe('ab');
  });

  it('moves an entry past a video', async () => {
    const test = await startPlaylistTest(serverVersion, 'abca');
    const { state } = test.server;
    state.updatePlaylist(test.playlistId, {
      itemIds: test.getTrackIds('abca').toSpliced(1, 0, state.addVideo('V').id),
    });

    await test.moveEntry('abca', 0, 1);

    expect(test.getServerOrder()).toBe('Vbaca');
  });

  it('keeps what another client added', async () => {
    const test = await startPlaylistTest(serverVersion, 'aba');
    test.setServerOrder('eabad');

    await test.removeEntry('aba', 2);

    expect(test.getServerOrder()).toBe('eabd');
    expect(await test.queryStoredOrder()).toBe('eabd');
  });

  it('refuses to move an entry that another client removed', async () => {
    const test = await startPlaylistTest(serverVersion, 'abc');
    test.setServerOrder('bc');

    await expect(test.moveEntry('abc', 0, 2)).rejects.toMatchObject({ reason: 'changedElsewhere' });

    expect(await test.queryStoredOrder()).toBe('bc');
  });

  it('adds 2,000 tracks in order', async () => {
    const test = await startPlaylistTest(serverVersion, '', [createAlbum('x', 2000)]);
    const names = createTrackNames('x', 2000).reverse();

    await test.playlists.addTracks(test.playlistId, test.getRowIds(names), rejectPrompt);

    expect(test.getServerOrder()).toBe(names.join(''));
    expect(await test.queryStoredOrder()).toBe(names.join(''));
  });

  it("stores another client's edit on a refresh", async () => {
    const test = await startPlaylistTest(serverVersion, 'ab');
    test.setServerOrder('cb');

    await test.playlists.refreshPlaylist(test.playlistId);

    expect(await test.queryStoredOrder()).toBe('cb');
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
  const test = await startPlaylistTest(JELLYFIN_10_11, 'ab');
  const prompt = createPrompt('addAll');

  const result = await test.playlists.addTracks(test.playlistId, test.getRowIds(['b', 'c', 'c']), prompt);

  expect(prompt.mock.calls).toEqual([[{ duplicateCount: 1, newCount: 1, canKeepDuplicates: false }]]);
  expect(await test.queryStoredOrder()).toBe('abc');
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
