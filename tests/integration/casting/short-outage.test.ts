import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import { createCastAlbum, startCastTest } from './start-cast-test';

it('does not skip a track whose one request by the renderer failed', async () => {
  const app = await startCastTest({ album: createCastAlbum({ audioFile: AUDIO_FILES.mp3 }) });
  await app.startCasting();
  const endOutage = app.server.faults.add({ type: 'status', status: 502 });
  await app.runAction(app.playback.skipToNext);
  await app.advanceTime(5000);

  endOutage();
  await app.advanceTime(15_000);

  expect(app.renderer.getState().playingTitle).toBe('a2');
  expect(app.notices).toEqual([]);
});
