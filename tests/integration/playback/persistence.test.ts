import { queryQueuedTrackRowIds } from '../../../app/src/database/queued-tracks';
import { DISK_FULL_MESSAGE, runOnFullDisk } from '../../support/fail-database-writes';
import { createTrackNames, relaunchPlayback, startPlaybackTest } from './start-playback-test';

it('restores shuffle, repeat, radio and the queue after a kill, paused and without the server', async () => {
  const app = await startPlaybackTest();
  await app.playTracks(createTrackNames('a', 10), { startIndex: 2 });
  app.playback.setShuffleEnabled(true);
  app.playback.setRepeatMode('one');
  app.playback.setRadioEnabled(true);
  await app.setServerReachable(false);

  const relaunchedApp = await relaunchPlayback(app);

  expect(relaunchedApp.getQueuedNames()).toEqual(app.getQueuedNames());
  expect(relaunchedApp.getState()).toMatchObject({
    status: 'paused',
    currentTrack: { name: 'a3' },
    isShuffleEnabled: true,
    repeatMode: 'one',
    isRadioEnabled: true,
  });
});

it('restores shuffle without a queue', async () => {
  const app = await startPlaybackTest();
  await app.runAction(() => app.playback.setShuffleEnabled(true));

  expect((await relaunchPlayback(app)).getState().isShuffleEnabled).toBe(true);
});

it('resumes within 5 s of the position after a kill', async () => {
  const app = await startPlaybackTest();
  await app.playTracks(['a1']);
  await app.runAction(() => app.engine.advancePosition(40_000));
  await app.runAction(() => app.engine.advancePosition(4500));
  const { engine, playback, runAction } = await relaunchPlayback(app);

  await runAction(playback.play);

  expect(engine.getPlayingTitle()).toBe('a1');
  expect(engine.positionMs).toBe(40_000);
});

it('stores the exact position on dispose', async () => {
  const app = await startPlaybackTest();
  await app.playTracks(['a1']);
  app.engine.advancePosition(1500);

  await app.playback.dispose();

  expect((await relaunchPlayback(app)).playback.progressStore.getState().positionMs).toBe(1500);
});

it('leaves the engine empty after dispose, whatever commands follow', async () => {
  const { engine, playback, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1']);

  await playback.dispose();
  await playTracks(['a2']);
  await runAction(() => engine.sendRemoteCommand({ type: 'play' }));

  expect(engine.state).toBe('empty');
  expect(engine.remotePlaybackState).toBeNull();
});

it('writes under 1 KB for a track change in a queue of 100,000', async () => {
  const { adapters, engine, getItem, playback, runAction } = await startPlaybackTest();
  const trackRowIds = Array<number>(100_000).fill(getItem('a1').rowId);
  await runAction(() => playback.playTracks(trackRowIds, { isShuffleEnabled: true }));
  let parameterSizeBytes = 0;
  adapters.sqlite.onStatement = (_sql, parameters) => {
    parameterSizeBytes += parameters.join('').length;
  };

  await runAction(engine.finishTrack);

  expect(parameterSizeBytes).toBeGreaterThan(0);
  expect(parameterSizeBytes).toBeLessThan(1000);
});

it('includes the changes of a failed write in the next write', async () => {
  const app = await startPlaybackTest();
  app.adapters.sqlite.onStatement = (sql) => {
    if (sql.includes('playerState')) {
      throw new Error(DISK_FULL_MESSAGE);
    }
  };
  await app.playTracks(['a1', 'a2']);
  app.adapters.sqlite.onStatement = () => undefined;
  expect(app.adapters.loggedErrors.splice(0)).not.toEqual([]);

  await app.runAction(app.playback.skipToNext);

  expect((await relaunchPlayback(app)).getQueuedNames()).toEqual(['a1', 'a2']);
});

it('lists only the tracks that are still queued as referenced', async () => {
  const { getRowIds, getUid, playback, playTracks, runAction, session } = await startPlaybackTest();
  await playTracks(['a1', 'a2', 'a3']);

  await runAction(() => playback.removeItem(getUid(1)));

  expect(await queryQueuedTrackRowIds(session.database.reader)).toEqual(getRowIds(['a1', 'a3']));
});

it('stores a queue that was replaced on a full disk once there is space', async () => {
  const app = await startPlaybackTest();
  await runOnFullDisk(app.adapters, () => app.playTracks(['a1', 'a2']));

  const nextApp = await relaunchPlayback(app);

  expect(nextApp.getQueuedNames()).toEqual(['a1', 'a2']);
});
