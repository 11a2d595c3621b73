import { screen, waitFor } from '@testing-library/react-native';
import type { LibraryDefinition } from '../../dev/fake-media-server/library-definition';
import { createNumberedLibrary } from '../support/create-numbered-library';
import { MOBILE_DATA } from '../support/create-test-adapters';
import { relaunchTestApp, renderTestApp } from '../support/render-test-app';
import {
  chooseItemAction,
  findControl,
  getText,
  performAccessibilityAction,
  pressControl,
  setWindowSize,
  typeText,
  waitForPlayingTitle,
} from '../support/screen-actions';
import { startTestServer } from '../support/test-server';

const TWO_DISC_TRACKS = [1, 2].flatMap((discNumber) =>
  [1, 2, 3].map((trackNumber) => ({ name: `Part ${discNumber}.${trackNumber}`, discNumber, trackNumber })),
);

const LIBRARY: LibraryDefinition = {
  albums: [
    { name: 'Zenith', artistNames: ['Björk'], genreNames: ['Pop'], year: 2001, tracks: TWO_DISC_TRACKS },
    {
      name: 'Édition',
      artistNames: ['Various Artists'],
      genreNames: ['Jazz'],
      year: 1999,
      tracks: [{ name: 'Guest Spot', artistNames: ['Björk'] }],
    },
  ],
  looseTracks: [{ name: 'Untagged', durationMs: null }],
};

async function renderLibrary(library = LIBRARY) {
  const server = await startTestServer({ library });
  const app = await renderTestApp({ accounts: [server] });
  await pressControl('Library');
  return { app, server };
}

function getTexts(pattern: RegExp): string[] {
  return screen.getAllByText(pattern).map(getText);
}

it('sorts albums by year', async () => {
  await renderLibrary();
  await waitFor(() => expect(getTexts(/^(Zenith|Édition)$/)).toEqual(['Édition', 'Zenith']));

  await pressControl('Sort');
  await pressControl('Year');
  await pressControl('Close');

  await waitFor(() => expect(getTexts(/^(Zenith|Édition)$/)).toEqual(['Zenith', 'Édition']));
});

it('filters albums by genre', async () => {
  await renderLibrary();

  await pressControl('Filter');
  await pressControl('Jazz');
  await pressControl('Close');

  expect(await screen.findByText('1 album · Jazz')).toBeOnTheScreen();
});

it('remembers the layout of a type after a relaunch', async () => {
  const { app } = await renderLibrary();
  await pressControl('Show as list');
  await app.adapters.waitForIdle();

  await relaunchTestApp(app);
  await pressControl('Library');

  expect(await findControl('Show as grid')).toBeOnTheScreen();
});

it('plays disc 2, track 3 when it is tapped', async () => {
  const { app } = await renderLibrary();
  await pressControl(/^Zenith/);

  await pressControl(/^Part 2\.3/);

  await waitForPlayingTitle(app, 'Part 2.3');
});

it('plays a track that has no tags', async () => {
  const { app } = await renderLibrary();
  await pressControl('Tracks');

  await pressControl('Untagged, Unknown artist');

  await waitForPlayingTitle(app, 'Untagged');
});

it('leads from a compilation track to its performer, who appears on the compilation', async () => {
  await renderLibrary();
  await pressControl(/^Édition/);

  await chooseItemAction('Guest Spot, Björk', 'Go to artist');

  expect(await screen.findByText('Appears on')).toBeOnTheScreen();
});

it('opens an album and marks the lists as partial while the track pass waits for Wi-Fi', async () => {
  const server = await startTestServer({ library: createNumberedLibrary(21, 100) });
  await renderTestApp({ accounts: [server], networkState: MOBILE_DATA });
  await screen.findByText('The rest of your tracks will arrive on Wi-Fi.');
  await pressControl('Library');

  await pressControl(/^Album 2,/);

  expect(await findControl('Track 2.1')).toBeOnTheScreen();
});

it('hides a carousel that is turned off', async () => {
  const { app } = await renderLibrary();
  await pressControl('Home');
  await pressControl('Customize Home');
  await pressControl('Recently added');
  await app.adapters.waitForIdle();

  await relaunchTestApp(app);

  await screen.findByText('Random albums');
  expect(screen.queryByText('Recently added')).toBeNull();
});

it('shows every search result of a group under "See all"', async () => {
  await renderLibrary();
  await pressControl('Search');
  await typeText('Search your music', 'BJORK part');

  await pressControl('See all: Tracks');

  await waitFor(() => expect(getTexts(/^Part \d/)).toHaveLength(6));
});

it('keeps the opened album when a tablet changes between one and two columns', async () => {
  await renderLibrary();
  await pressControl(/^Zenith/);

  await setWindowSize(1180, 820);
  await findControl(/^Édition/);
  await findControl('Play disc 2');
  await setWindowSize(400, 820);

  await waitFor(() => expect(screen.queryByText('Édition')).toBeNull());
  expect(await findControl('Play disc 2')).toBeOnTheScreen();
});

it('shows a recovery screen after a render error while the music goes on', async () => {
  const { app } = await renderLibrary();
  await app.playAlbum('Zenith');
  const { session } = app.getActiveServer();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const getServer = jest.spyOn(session, 'getServer').mockImplementation(() => {
    throw new Error('A render failed');
  });

  await pressControl('Settings');
  await screen.findByText('Something went wrong');
  getServer.mockRestore();
  app.adapters.loggedErrors.length = 0;
  await pressControl('Try again');

  expect(await findControl('Pause')).toBeOnTheScreen();
  expect(app.adapters.audioEngine.getPlayingTitle()).toBe('Part 1.1');
});

it('returns from a letter to the top of the list when the Library tab is pressed again', async () => {
  const { albums } = createNumberedLibrary(20, 1);
  await renderLibrary({ albums: [{ name: '1999', tracks: [{ name: 'Intro' }] }, ...albums] });
  await performAccessibilityAction('Jump to letter', 'increment', 'adjustable');
  expect(await findControl('Jump to letter', 'adjustable')).toHaveAccessibilityValue({ text: 'A' });

  await pressControl('Library');

  await waitFor(() => expect(screen.getByLabelText('Jump to letter')).toHaveAccessibilityValue({ text: '#' }));
});
