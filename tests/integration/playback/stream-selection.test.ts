import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import { MOBILE_DATA, WIFI } from '../../support/create-test-adapters';
import { nodeStandardFetch } from '../../support/node-fetch';
import { SERVER_KINDS } from '../../support/test-server';
import { createAlbum, createTrackNames, startPlaybackTest } from './start-playback-test';

it.each(['direct', 'hls'] as const)('follows the %s setting on mobile data', async (mobileStreamMode) => {
  const { engine, playTracks, settings } = await startPlaybackTest({ networkState: MOBILE_DATA });
  settings.setState({ mobileStreamMode });

  await playTracks(['a1']);

  expect(engine.currentTrack?.source.kind).toBe(mobileStreamMode);
});

it.each([
  ['jellyfin', 'AudioCodec=flac'],
  ['emby', 'AudioCodec=aac'],
] as const)('asks %s for unsupported ALAC with %s', async (kind, expectedParameter) => {
  const albums = [createAlbum('a', 1, { audioFile: AUDIO_FILES.alac })];
  const { engine, playTracks } = await startPlaybackTest({ kind, albums, supportedCodecs: ['flac', 'aac'] });

  await playTracks(['a1']);

  expect(engine.currentTrack?.source.url).toContain(expectedParameter);
});

it('switches to HLS at the same position after three stalls', async () => {
  const app = await startPlaybackTest({ networkState: MOBILE_DATA });
  app.settings.setState({ mobileStreamMode: 'direct' });
  await app.playTracks(['a1', 'a2']);
  app.engine.advancePosition(31_000);

  await app.stallRepeatedly(3);

  expect(app.getState().stream).toMatchObject({ mode: 'hls', bitrateKbps: 192 });
  expect(app.engine.getPlayingTitle()).toBe('a1');
  expect(app.engine.loadCalls[1]?.positionMs).toBe(31_000);
});

it('lowers the bitrate of the current and the next track when HLS stalls too', async () => {
  const { engine, getState, playTracks, stallRepeatedly } = await startPlaybackTest({ networkState: MOBILE_DATA });
  await playTracks(['a1', 'a2']);

  await stallRepeatedly(3);

  expect(getState().stream?.bitrateKbps).toBe(128);
  expect(engine.nextTrack?.source.url).toContain('AudioBitRate=128000');
});

it('never transcodes for an account that may not', async () => {
  const app = await startPlaybackTest({ canTranscode: false, networkState: MOBILE_DATA });
  await app.playTracks(['a1']);

  await app.stallRepeatedly(3);

  expect(app.engine.loadCalls.map(({ track }) => track.source.kind)).toEqual(['direct']);
});

describe('after a fallback to HLS, the next track is direct again', () => {
  async function startStalledPlayback() {
    const app = await startPlaybackTest();
    await app.playTracks(['a1', 'a2']);
    await app.stallRepeatedly(3);
    return app;
  }

  it('once the network has changed', async () => {
    const { adapters, engine, runAction } = await startStalledPlayback();

    await runAction(() => adapters.networkMonitor.setState(WIFI));

    expect(engine.currentTrack?.source.kind).toBe('hls');
    expect(engine.nextTrack?.source.kind).toBe('direct');
  });

  it('once the network has stayed healthy', async () => {
    const { adapters, engine } = await startStalledPlayback();

    await adapters.clock.advanceTime(5 * 60_000);

    expect(engine.currentTrack?.source.kind).toBe('hls');
    expect(engine.nextTrack?.source.kind).toBe('direct');
  });
});

it.each(SERVER_KINDS)('leaves no skipped transcode running on %s after twenty presses of next', async (kind) => {
  const app = await startPlaybackTest({ kind, networkState: MOBILE_DATA });
  const { engine, playback } = app;

  async function requestLoadedStreams(): Promise<void> {
    await app.adapters.waitForIdle();
    for (const { source } of [engine.currentTrack, engine.nextTrack].filter((track) => track !== null)) {
      await (await nodeStandardFetch(source.url, { headers: source.headers })).text();
    }
  }

  await app.playTracks(createTrackNames('a', 21));
  for (let pressCount = 1; pressCount <= 20; pressCount++) {
    playback.skipToNext();
    if (pressCount % 4 === 0) {
      await requestLoadedStreams();
    }
  }

  expect(engine.getPlayingTitle()).toBe('a21');
  expect([...app.server.state.activeTranscodes.values()]).toMatchObject([{ itemId: app.getItem('a21').id }]);
});
