import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import { createCastAlbum, START_WAIT_MS, startCastTest } from './start-cast-test';

const MP3_RENDERER = { mimeTypes: ['audio/mpeg'] };

it.each([
  ['FLAC as it is', AUDIO_FILES.flac, ['audio/x-flac', 'audio/mpeg'], 'stream.flac?static=true'],
  ['ALAC as it is', AUDIO_FILES.alac, ['audio/x-m4a', 'audio/flac'], 'stream.m4a?static=true'],
  ['ALAC as FLAC', AUDIO_FILES.alac, ['audio/mpeg', 'audio/flac'], 'stream.flac?AudioCodec=flac'],
  ['FLAC as MP3', AUDIO_FILES.flac, ['audio/mpeg'], 'stream.mp3?AudioCodec=mp3'],
])('casts %s', async (_description, audioFile, mimeTypes, expectedUrlPart) => {
  const { renderer, startCasting } = await startCastTest({
    album: createCastAlbum({ audioFile }),
    renderer: { mimeTypes },
  });

  await startCasting();

  expect(renderer.getState().playingTitle).toBe('a1');
  expect(renderer.getState().media?.uri).toContain(expectedUrlPart);
});

it.each(['audio/x-flac', 'audio/mpeg'])(
  'falls back to %s when the renderer refuses a type that it lists',
  async (mimeType) => {
    const mimeTypes = ['audio/flac', 'audio/x-flac', 'audio/mpeg'];
    const { advanceTime, playback, renderer, startCasting } = await startCastTest({ renderer: { mimeTypes } });
    await startCasting();
    renderer.settings.mimeTypes = [mimeType];

    playback.skipToNext();
    await advanceTime(START_WAIT_MS);

    expect(renderer.getState()).toMatchObject({ playingTitle: 'a2', media: { mimeType } });
  },
);

it('refuses a transcode that the account may not start', async () => {
  const { server, session, startCasting } = await startCastTest({ renderer: MP3_RENDERER });
  server.state.user.canTranscode = false;
  await session.connection.checkConnection();

  await expect(startCasting()).rejects.toMatchObject({ reason: 'unsupportedFormat' });
});

it('explains that a renderer cannot seek, and shows the real position', async () => {
  const { advanceTime, engine, failureReasons, getPositionMs, getState, renderer, startCasting } = await startCastTest({
    renderer: { unsupportedActions: ['Seek'] },
  });
  engine.advancePosition(20_000);

  await startCasting();
  await advanceTime(7000);

  expect(failureReasons).toEqual(['seekUnsupported']);
  expect(getState()).toMatchObject({ status: 'playing', isOutputRemote: true });
  expect(Math.abs(renderer.getState().positionMs - getPositionMs())).toBeLessThan(START_WAIT_MS);
});

it('restarts a transcode for "previous"', async () => {
  const { advanceTime, playback, renderer, startCasting } = await startCastTest({ renderer: MP3_RENDERER });
  await startCasting();
  await advanceTime(8000);

  playback.skipToPrevious();
  await advanceTime(START_WAIT_MS);

  expect(renderer.getState().playingTitle).toBe('a1');
  expect(renderer.getState().positionMs).toBeLessThan(START_WAIT_MS);
});

it('stops its transcodes when playback returns to the phone', async () => {
  const { casting, runAction, server, startCasting } = await startCastTest({ renderer: MP3_RENDERER });
  await startCasting();
  expect(server.state.activeTranscodes.size).toBe(2);

  await runAction(() => casting.selectTarget(null));

  expect(server.state.activeTranscodes.size).toBe(0);
});
