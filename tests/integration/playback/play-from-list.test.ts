import { playWholeList } from '../../../app/src/features/playback/play-whole-list';
import { createAlbum, createTrackNames, startPlaybackTest } from './start-playback-test';

const LIST_NAMES = createTrackNames('a', 5);

/** Taps `a3` in a list whose query is still running. */
async function tapTrackInList({ isShuffleEnabled = false } = {}) {
  const app = await startPlaybackTest();
  const { adapters, getItem, getRowIds, playback } = app;
  const list = Promise.withResolvers<number[]>();
  playback.setShuffleEnabled(isShuffleEnabled);
  const pendingCommand = playback.playFromList(getItem('a3').rowId, () => list.promise);
  await adapters.clock.advanceTime(1000);

  function finishListQuery(): Promise<void> {
    list.resolve(getRowIds(LIST_NAMES));
    return app.runAction(() => pendingCommand);
  }

  return { ...app, finishListQuery };
}

it('plays the tapped track before its list is loaded', async () => {
  const { engine } = await tapTrackInList();

  expect(engine.getPlayingTitle()).toBe('a3');
});

it('queues the list around the playing track without reloading it', async () => {
  const { engine, finishListQuery, getQueuedNames } = await tapTrackInList();

  await finishListQuery();

  expect(getQueuedNames()).toEqual(LIST_NAMES);
  expect(engine.loadCalls).toHaveLength(1);
  expect(engine.nextTrack?.metadata.title).toBe('a4');
});

it('keeps the order of the list for when shuffle is disabled', async () => {
  const { finishListQuery, getQueuedNames, playback } = await tapTrackInList({ isShuffleEnabled: true });
  await finishListQuery();

  playback.setShuffleEnabled(false);

  expect(getQueuedNames()).toEqual(LIST_NAMES);
});

it('does not change a queue that was started while the list was loading', async () => {
  const { finishListQuery, getQueuedNames, playTracks } = await tapTrackInList();
  await playTracks(['a3', 'a9']);

  await finishListQuery();

  expect(getQueuedNames()).toEqual(['a3', 'a9']);
});

describe('a whole list of albums', () => {
  async function playAlbums(trackCounts: number[], { isShuffleEnabled = false } = {}) {
    const app = await startPlaybackTest({
      albums: trackCounts.map((trackCount, index) => createAlbum('ab'.charAt(index), trackCount)),
    });
    const context = { playback: app.playback, connection: app.session.database.reader, getRandom: () => 0.99 };
    const query = { type: 'album', sort: 'name', isDescending: false, isDownloadedOnly: false } as const;
    await app.runAction(() =>
      Promise.all([playWholeList(context, query, isShuffleEnabled), app.adapters.clock.advanceTime(1000)]),
    );
    return app;
  }

  it('plays album by album', async () => {
    const { engine, getQueuedNames } = await playAlbums([2, 2]);

    expect(engine.getPlayingTitle()).toBe('a1');
    expect(getQueuedNames()).toEqual(['a1', 'a2', 'b1', 'b2']);
  });

  it('starts a shuffle at a random track and queues every track once', async () => {
    const { engine, getQueuedNames } = await playAlbums([2, 2], { isShuffleEnabled: true });

    expect(engine.getPlayingTitle()).toBe('b2');
    expect(getQueuedNames().sort()).toEqual(['a1', 'a2', 'b1', 'b2']);
  });

  it('plays although its first album is empty', async () => {
    const { engine } = await playAlbums([0, 2]);

    expect(engine.getPlayingTitle()).toBe('b1');
  });
});
