import { type PlaybackTest, startPlaybackTest, TRACK_DURATION_MS } from './start-playback-test';

function describeEvents({ listenEvents }: PlaybackTest): string[] {
  const events = listenEvents.filter(({ type }) => type !== 'progress');
  return events.map(({ type, track, positionMs }) => `${type} ${track.name} ${positionMs}`);
}

it('reports start, pause, resume and stop with their positions', async () => {
  const app = await startPlaybackTest();
  await app.playTracks(['a1', 'a2']);

  app.engine.advancePosition(1000);
  app.playback.pause();
  app.playback.play();
  app.engine.advancePosition(1000);
  await app.runAction(app.playback.skipToNext);

  expect(describeEvents(app)).toEqual(['start a1 0', 'pause a1 1000', 'resume a1 1000', 'stop a1 2000', 'start a2 0']);
});

it('reports nothing for a track that never became audible', async () => {
  const app = await startPlaybackTest();
  app.engine.getLoadResult = ({ metadata }) => (metadata.title === 'a1' ? 'buffering' : 'ready');
  await app.playTracks(['a1', 'a2']);

  await app.runAction(app.playback.skipToNext);

  expect(describeEvents(app)).toEqual(['start a2 0']);
});

it('begins a new listen for each repeat', async () => {
  const app = await startPlaybackTest();
  app.playback.setRepeatMode('one');
  await app.playTracks(['a1']);

  await app.runAction(app.engine.finishTrack);

  expect(describeEvents(app)).toEqual(['start a1 0', `stop a1 ${TRACK_DURATION_MS}`, 'start a1 0']);
  expect(new Set(app.listenEvents.map((event) => event.listenId)).size).toBe(2);
});

it('continues the listen across a switch to HLS', async () => {
  const app = await startPlaybackTest();
  await app.playTracks(['a1']);

  await app.stallRepeatedly(3);
  await app.playback.dispose();

  expect(app.listenEvents.map(({ type, stream }) => `${type} ${stream.mode}`)).toEqual(['start direct', 'stop hls']);
});

it('does not count a seek as listening', async () => {
  const { engine, listenEvents, playback, playTracks } = await startPlaybackTest();
  await playTracks(['a1']);

  engine.advancePosition(2000);
  playback.seekToPosition(100_000);
  engine.advancePosition(3000);

  expect(listenEvents.at(-1)).toMatchObject({ positionMs: 103_000, listenedMs: 5000 });
});

it('does not count a seek when a progress event from before it arrives late', async () => {
  const { engine, listenEvents, playback, playTracks } = await startPlaybackTest();
  await playTracks(['a1']);
  const deliverEvents = engine.deferEvents();
  engine.advancePosition(500);

  playback.seekToPosition(100_000);
  deliverEvents();
  engine.advancePosition(3000);

  expect(listenEvents.at(-1)?.listenedMs).toBeLessThanOrEqual(3500);
});
