import { createTrackNames, startPlaybackTest } from './start-playback-test';

it('replaces the preloaded track without reloading the current one', async () => {
  const { engine, getRowIds, playback, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1', 'a2']);

  await runAction(() => playback.playNext(getRowIds(['a9'])));

  expect(engine.nextTrack?.metadata.title).toBe('a9');
  expect(engine.loadCalls).toHaveLength(1);
});

it('plays the tapped track first when shuffle is on', async () => {
  const { getQueuedNames, playback, playTracks } = await startPlaybackTest();
  playback.setShuffleEnabled(true);

  await playTracks(createTrackNames('a', 9), { startIndex: 4 });

  expect(getQueuedNames()[0]).toBe('a5');
  expect(getQueuedNames().sort()).toEqual(createTrackNames('a', 9));
});

it('ignores a uid from a replaced queue', async () => {
  const { getQueuedNames, getUid, playback, playTracks } = await startPlaybackTest();
  await playTracks(['a1', 'a2']);
  const staleUid = getUid(1);
  await playTracks(['a3', 'a4']);

  playback.removeItem(staleUid);

  expect(getQueuedNames()).toEqual(['a3', 'a4']);
});

it('shows a track added to an empty queue without playing it', async () => {
  const { getRowIds, getState, playback, runAction } = await startPlaybackTest();

  await runAction(() => playback.addToQueue(getRowIds(['a1'])));

  expect(getState()).toMatchObject({ status: 'paused', currentTrack: { name: 'a1' } });
});

it('announces each edit that can be undone', async () => {
  const { getUid, notices, playback, playTracks } = await startPlaybackTest();
  await playTracks(['a1', 'a2', 'a3']);

  playback.removeItem(getUid(2));
  playback.clearQueue();
  await playTracks(['a4']);

  expect(notices).toEqual(['remove', 'clear', 'replace'].map((edit) => ({ type: 'undoableEdit', edit })));
});

it('undoes a removal without leaving the track that has started since', async () => {
  const { engine, getQueuedNames, getState, getUid, playback, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1', 'a2', 'a3']);
  await runAction(() => playback.removeItem(getUid(1)));
  await runAction(engine.finishTrack);

  await runAction(playback.undoEdit);

  expect(getQueuedNames()).toEqual(['a1', 'a2', 'a3']);
  expect(getState().queue.currentIndex).toBe(2);
  expect(engine.loadCalls).toHaveLength(1);
});

it('undoes a replaced queue at its track and position', async () => {
  const { engine, getQueuedNames, playback, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1', 'a2'], { startIndex: 1 });
  engine.advancePosition(42_000);
  await playTracks(['a9']);

  await runAction(playback.undoEdit);

  expect(getQueuedNames()).toEqual(['a1', 'a2']);
  expect(engine.getPlayingTitle()).toBe('a2');
  expect(engine.positionMs).toBe(42_000);
});

it('keeps a later change of repeat when a replaced queue is undone', async () => {
  const { getState, playback, playTracks } = await startPlaybackTest();
  await playTracks(['a1']);
  await playTracks(['a2']);
  playback.setRepeatMode('all');

  playback.undoEdit();

  expect(getState().repeatMode).toBe('all');
});

it('withdraws an undo that would also revert a later edit', async () => {
  const { getQueuedNames, getRowIds, playback, playTracks } = await startPlaybackTest();
  await playTracks(['a1', 'a2']);
  playback.clearQueue();
  playback.addToQueue(getRowIds(['a9']));

  playback.undoEdit();

  expect(getQueuedNames()).toEqual(['a1', 'a9']);
});
