import { AUDIO_FILES } from '../../../dev/fake-media-server/audio/audio-files';
import { createCastAlbum, startCastTest } from './start-cast-test';

it('does not skip a track whose one request by the renderer failed', async () => {
  const test = await startCastTest({ album: createCastAlbum({ audioFile: AUDIO_FILES.mp3 }) });
  await test.startCasting();
  const endOutage = test.server.faults.add({ type: 'status', status: 502 });
  await test.runAction(test.playback.skipToNext);
  await test.advanceTime(5000);

  endOutage();
  await test.advanceTime(15_000);

  expect(test.renderer.getState().playingTitle).toBe('a2');
  expect(test.notices).toEqual([]);
});
