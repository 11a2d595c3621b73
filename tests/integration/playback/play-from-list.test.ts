import { createTrackNames, startPlaybackTest } from './start-playback-test';

const LIST_NAMES = createTrackNames('a', 5);

/** Taps `a3` in a list whose query is still running. */
async function tapTrackInList(isShuffleEnabled = false) {
  const test = await startPlaybackTest();
  const { adapters, getItem, getRowIds, playback } = test;
  const list = Promise.withResolvers<number[]>();
  playback.setShuffleEnabled(isShuffleEnabled);
  const pendingCommand = playback.playFromList(getItem('a3').rowId, () => list.promise);
  await adapters.clock.advanceTime(1000);

  function finishListQuery(): Promise<void> {
    list.resolve(getRowIds(LIST_NAMES));
    return test.runAction(() => pendingCommand);
  }

  return { ...test, finishListQuery };
}

it('plays the tapped track before its list is loaded', async () => {
  const { engine } = await tapTrackInList();

  expect(engine.getPlayingTitle()).toBe('a3');
});

it('queues the list around the playing track without reloading it', async () => {
  const { engine, finishListQuery, getQueuedNames } = await tapTrackInList();

  await finishListQuery();

  expect(getQueuedNames()).toEqual(LIST_NAMES);
  expect([engine.loadCalls.length, engine.nextTrack?.metadata.title]).toEqual([1, 'a4']);
});

it('keeps the order of the list for when shuffle is disabled', async () => {
  const { finishListQuery, getQueuedNames, playback } = await tapTrackInList(true);
  await finishListQuery();

  playback.setShuffleEnabled(false);

  expect(getQueuedNames()).toEqual(LIST_NAMES);
});

it('leaves a queue alone that replaced it meanwhile', async () => {
  const { finishListQuery, getQueuedNames, playTracks } = await tapTrackInList();
  await playTracks(['a3', 'a9']);

  await finishListQuery();

  expect(getQueuedNames()).toEqual(['a3', 'a9']);
});
