import type { RemoteCommand } from '../../../app/src/adapters/audio-engine';
import { type PlaybackTest, relaunchPlayback, startPlaybackTest } from './start-playback-test';

function markFavorite({ runAction, session }: PlaybackTest, name: string): Promise<void> {
  return runAction(() =>
    session.database.runTransaction(['userData'], (transaction) =>
      transaction.updateTable('items').set({ isFavorite: 1 }).where('name', '=', name).execute(),
    ),
  );
}

it.each<[RemoteCommand, object]>([
  [{ type: 'pause' }, { status: 'paused' }],
  [{ type: 'next' }, { currentTrack: { name: 'a3' } }],
  [{ type: 'previous' }, { currentTrack: { name: 'a1' } }],
  [{ type: 'toggleShuffle' }, { isShuffleEnabled: true }],
  [{ type: 'cycleRepeatMode' }, { repeatMode: 'all' }],
])('runs the remote command %j', async (command, expectedState) => {
  const { engine, getState, playTracks, runAction } = await startPlaybackTest();
  await playTracks(['a1', 'a2', 'a3'], { startIndex: 1 });

  await runAction(() => engine.sendRemoteCommand(command));

  expect(getState()).toMatchObject(expectedState);
});

it('emits the current track for a favorite press', async () => {
  const { engine, playback, playTracks } = await startPlaybackTest();
  const pressedNames: string[] = [];
  playback.favoritePresses.subscribe((track) => pressedNames.push(track.name));
  await playTracks(['a1']);

  engine.sendRemoteCommand({ type: 'toggleFavorite' });

  expect(pressedNames).toEqual(['a1']);
});

it('shows a new favorite with translated labels', async () => {
  const app = await startPlaybackTest({ languageTags: ['ca-ES'] });
  await app.playTracks(['a1']);

  await markFavorite(app, 'a1');

  expect(app.engine.sessionControls).toMatchObject({ isFavorite: true, labels: { repeat: 'Repeteix-ho tot' } });
});

it('shows a favorite that was set while its track was preloaded', async () => {
  const app = await startPlaybackTest();
  await app.playTracks(['a1', 'a2']);
  await markFavorite(app, 'a2');

  await app.runAction(app.engine.finishTrack);

  expect(app.engine.sessionControls?.isFavorite).toBe(true);
});

it('shows a restored queue until a remote play loads it', async () => {
  const app = await startPlaybackTest();
  await app.playTracks(['a1']);
  await app.runAction(() => app.engine.sendRemoteCommand({ type: 'seek', positionMs: 9000 }));
  const { engine, runAction } = await relaunchPlayback(app);
  expect(engine.remotePlaybackState).toMatchObject({ metadata: { title: 'a1' }, positionMs: 9000, isPlaying: false });

  await runAction(() => engine.sendRemoteCommand({ type: 'play' }));

  expect(engine.getPlayingTitle()).toBe('a1');
  expect(engine.remotePlaybackState).toBeNull();
});
