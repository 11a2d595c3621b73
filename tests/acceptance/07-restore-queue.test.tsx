import { screen, waitFor, within } from '@testing-library/react-native';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { relaunchTestApp, renderTestApp } from '../support/render-test-app';
import {
  findControl,
  getText,
  performAccessibilityAction,
  pressControl,
  setWindowSize,
} from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

async function openNowPlaying() {
  const server = await startTestServer({ library: createNumberedLibrary(1, 5) });
  const app = await renderTestApp({ accounts: [server] });
  await app.playAlbum('Album 1');
  await pressControl(/^Now Playing/);
  return { app, server };
}

/** Returns the track numbers of the Queue screen's rows. */
function getQueuedNumbers(): number[] {
  return screen
    .getAllByLabelText(/^Track 1\.\d, /)
    .map((row) => Number(getText(within(row).getByText(/^Track/)).at(-1)));
}

it('restores shuffle, repeat one and the queue after a kill, without the server', async () => {
  const { app, server } = await openNowPlaying();
  await pressControl('Shuffle');
  await pressControl('Repeat: off');
  await pressControl('Repeat: all');
  await pressControl('Queue');
  const expectedNumbers = await waitFor(getQueuedNumbers);
  await app.adapters.waitForIdle();
  await server.stop();

  await relaunchTestApp(app);
  await pressControl(/^Now Playing/);

  expect(await findControl('Shuffle')).toBeSelected();
  expect(await findControl('Repeat: one')).toBeOnTheScreen();
  await pressControl('Queue');
  expect(await waitFor(getQueuedNumbers)).toEqual(expectedNumbers);
});

it('moves a queued track', async () => {
  await openNowPlaying();
  await pressControl('Queue');

  await performAccessibilityAction(/^Track 1\.3, /, 'Move up');

  await waitFor(() => expect(getQueuedNumbers()).toEqual([1, 3, 2, 4, 5]));
});

it('undoes the removal of a queued track', async () => {
  await openNowPlaying();
  await pressControl('Queue');
  await performAccessibilityAction(/^Track 1\.2, /, 'Remove');
  await waitFor(() => expect(getQueuedNumbers()).toEqual([1, 3, 4, 5]));

  await pressControl('Undo');

  await waitFor(() => expect(getQueuedNumbers()).toEqual([1, 2, 3, 4, 5]));
});

it('seeks with a screen reader', async () => {
  const { app } = await openNowPlaying();

  await performAccessibilityAction('Position', 'increment', 'adjustable');

  await waitFor(() => expect(app.adapters.audioEngine.positionMs).toBe(10_000));
});

it('withdraws the undo offer after a later edit', async () => {
  await openNowPlaying();
  await pressControl('Queue');
  await performAccessibilityAction(/^Track 1\.2, /, 'Remove');
  await findControl('Undo');

  await performAccessibilityAction(/^Track 1\.4, /, 'Move up');

  // The toast would also time out, but later than this.
  await waitFor(() => expect(screen.queryByText('Undo')).toBeNull(), { timeout: 4000 });
});

it('shows the queue beside Now Playing on a tablet', async () => {
  await openNowPlaying();

  await setWindowSize(820, 1180);

  await waitFor(() => expect(getQueuedNumbers()).toEqual([1, 2, 3, 4, 5]));
});

it('starts the queue list at the track that was jumped to', async () => {
  await openNowPlaying();
  await pressControl('Next');
  await pressControl('Queue');
  await pressControl('Show earlier tracks');

  await pressControl(/^Track 1\.4, /);

  await waitFor(() => expect(getQueuedNumbers()).toEqual([4, 5]));
});

it('refuses to save an oversized queue before asking for a name', async () => {
  const { app } = await openNowPlaying();
  const { rowId } = await app.findItem('track', 'Track 1.1');
  app.getActiveServer().playback.addToQueue(Array<number>(5000).fill(rowId));
  await pressControl('Queue');

  await pressControl('Save as playlist');

  expect(await screen.findByText('You can add up to 5,000 tracks at a time.')).toBeOnTheScreen();
});
