import { waitFor } from '@testing-library/react-native';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { renderTestApp } from '../support/render-test-app';
import { chooseItemAction, findControl, pressControl, waitForPlayingTitle } from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

it('continues past the last queued track with related tracks', async () => {
  const app = await renderTestApp({ accounts: [await startTestServer({ library: createNumberedLibrary(4, 2) })] });
  const { audioEngine } = app.adapters;
  await app.playAlbum('Album 1');
  await pressControl(/^Now Playing/);
  await pressControl('Radio');

  audioEngine.finishTrack();
  await waitForPlayingTitle(app, 'Track 1.2');
  audioEngine.finishTrack();

  await waitFor(() => expect(audioEngine.getPlayingTitle()).toMatch(/^Track [2-4]\./));
});

it('starts radio from the action sheet with the seed first and the related tracks marked', async () => {
  const app = await renderTestApp({ accounts: [await startTestServer({ library: createNumberedLibrary(2, 2) })] });

  await chooseItemAction(/^Album 2/, 'Start radio');
  await waitForPlayingTitle(app, 'Track 2.1');
  await pressControl(/^Now Playing/);
  await pressControl('Queue');

  expect(await findControl(/^Track 1\.1, Radio/)).toBeOnTheScreen();
});
