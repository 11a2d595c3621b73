import type { OutputEvent, OutputTrack, PlaybackOutput } from '../../../app/src/features/playback/playback-output';
import { createEventEmitter } from '../../../app/src/utilities/event-emitter';
import { startPlaybackTest, TRACK_DURATION_MS } from './start-playback-test';

/** Starts `a1` on the phone, and moves it at 10 s to an output that cannot preload. */
async function startRemotePlayback() {
  const app = await startPlaybackTest();
  const events = createEventEmitter<OutputEvent>();
  const loadCalls: (OutputTrack & { positionMs: number })[] = [];
  const output: PlaybackOutput = {
    subscribe: events.subscribe,
    loadTrack({ listenId, track }, positionMs) {
      loadCalls.push({ listenId, track, positionMs });
      events.emit({ type: 'stream', listenId, stream: { mode: 'cast', bitrateKbps: null, playSessionId: 'cast' } });
      events.emit({ type: 'state', listenId, state: 'ready' });
    },
    setNextTrack: jest.fn(),
    setPlayWhenReady: jest.fn(),
    seekToPosition: jest.fn(),
    unloadTracks: jest.fn(),
  };
  await app.playTracks(['a1', 'a2']);
  app.engine.advancePosition(10_000);
  await app.runAction(() => app.playback.setOutput(output));
  const listenId = loadCalls[0]?.listenId ?? '';

  function reportPosition(positionMs: number): void {
    events.emit({ type: 'progress', listenId, positionMs, bufferedPositionMs: positionMs, durationMs: null });
  }

  return { ...app, output, loadCalls, listenId, reportPosition, emitOutputEvent: events.emit };
}

it('transfers the track and position, and silences the phone', async () => {
  const { engine, getState, loadCalls } = await startRemotePlayback();

  expect(loadCalls).toMatchObject([{ track: { name: 'a1' }, positionMs: 10_000 }]);
  expect(engine.state).toBe('empty');
  expect(getState().status).toBe('playing');
  expect(getState().stream?.mode).toBe('cast');
});

it('does not report a second start', async () => {
  const { listenEvents } = await startRemotePlayback();

  expect(listenEvents.filter(({ type }) => type !== 'progress')).toMatchObject([{ type: 'start' }]);
});

it('shows the state of the output in the media session', async () => {
  const { engine, reportPosition } = await startRemotePlayback();

  reportPosition(11_000);

  expect(engine.remotePlaybackState).toMatchObject({ metadata: { title: 'a1' }, positionMs: 11_000, isPlaying: true });
});

it('loads the next track on an output that did not preload it', async () => {
  const { emitOutputEvent, listenId, loadCalls, runAction } = await startRemotePlayback();

  await runAction(() =>
    emitOutputEvent({ type: 'ended', listenId, positionMs: TRACK_DURATION_MS, nextListenId: null }),
  );

  expect(loadCalls[1]).toMatchObject({ track: { name: 'a2' }, positionMs: 0 });
});

it('returns to the phone at the position of the output', async () => {
  const { engine, output, playback, reportPosition, runAction } = await startRemotePlayback();
  reportPosition(50_000);

  await runAction(() => playback.setOutput(null));

  expect(engine.getPlayingTitle()).toBe('a1');
  expect(engine.positionMs).toBe(50_000);
  expect(output.unloadTracks).toHaveBeenCalledTimes(1);
});

it('pauses on the phone at the last position when the output is lost', async () => {
  const { emitOutputEvent, getState, notices, playback, reportPosition, runAction } = await startRemotePlayback();
  reportPosition(50_000);

  await runAction(() => emitOutputEvent({ type: 'lost' }));

  expect(getState()).toMatchObject({ status: 'paused', isOutputRemote: false });
  expect(playback.progressStore.getState().positionMs).toBe(50_000);
  expect(notices).toEqual([{ type: 'outputLost' }]);
});
