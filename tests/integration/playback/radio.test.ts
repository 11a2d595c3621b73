import { getQueueItems } from '../../../app/src/features/playback/queue/queue';
import { SERVER_KINDS } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';
import { createAlbum, startPlaybackTest } from './start-playback-test';

const MIX_ROUTE = 'GET /Items/:itemId/InstantMix';

const albums = [
  createAlbum('a', 3, { artistNames: ['Ana'], genreNames: ['Jazz'] }),
  createAlbum('b', 4, { artistNames: ['Ben'], genreNames: ['Jazz'] }),
  createAlbum('c', 40, { artistNames: ['Cai'], genreNames: ['Rock'] }),
];

it.each(SERVER_KINDS)('continues past the last queued track on %s without a load', async (kind) => {
  const { engine, getState, playback, playTracks, runAction } = await startPlaybackTest({ kind, albums });
  await playTracks(['c1', 'c2']);
  await runAction(() => playback.setRadioEnabled(true));

  await runAction(engine.finishTrack);
  await runAction(engine.finishTrack);

  expect(getState()).toMatchObject({ status: 'playing', currentItem: { source: 'radio' } });
  expect(engine.loadCalls).toHaveLength(1);
});

it('appends 20 new tracks once two remain', async () => {
  const { engine, getQueuedNames, playback, playTracks, runAction } = await startPlaybackTest({ albums });
  playback.setRadioEnabled(true);
  await playTracks(['c1', 'c2', 'c3', 'c4']);
  expect(getQueuedNames()).toHaveLength(4);

  await runAction(engine.finishTrack);

  expect(getQueuedNames()).toHaveLength(24);
  expect(new Set(getQueuedNames()).size).toBe(24);
});

it('appends nothing while repeat is on', async () => {
  const { getQueuedNames, playback, playTracks } = await startPlaybackTest({ albums });
  playback.setRepeatMode('all');
  playback.setRadioEnabled(true);

  await playTracks(['c1']);

  expect(getQueuedNames()).toEqual(['c1']);
});

it.each([{ json: { Items: [], TotalRecordCount: 0 } }, { status: 500 }])(
  'falls back to the artist, the genre and then any track when the mix is %j',
  async (mixResponse) => {
    const { getQueuedNames, playback, playTracks, server } = await startPlaybackTest({ albums });
    server.overrideRoute(MIX_ROUTE, () => mixResponse);
    playback.setRadioEnabled(true);

    await playTracks(['a1']);

    const albumNames = getQueuedNames().map((name) => name?.[0]);
    expect(albumNames.join('')).toBe(`aaabbbb${'c'.repeat(14)}`);
  },
);

it('plays a mix track that has not been synced yet', async () => {
  const app = await startPlaybackTest({ albums: [createAlbum('a', 1, { genreNames: ['Jazz'] })] });
  app.server.state.addAlbum(createAlbum('new', 1, { genreNames: ['Jazz'] }));
  app.playback.setRadioEnabled(true);
  await app.playTracks(['a1']);

  await app.runAction(app.engine.finishTrack);

  expect(app.engine.getPlayingTitle()).toBe('new1');
});

it('continues from downloads while offline, repeating them when they run out', async () => {
  const app = await startPlaybackTest({ albums });
  await app.markDownloaded(['a1', 'c7']);
  await app.setServerReachable(false);
  app.playback.setRadioEnabled(true);

  await app.playTracks(['a1']);

  expect(app.getQueuedNames()).toEqual(['a1', 'c7', 'a1', 'c7']);
});

describe('a slow mix', () => {
  async function startSlowMix() {
    const app = await startPlaybackTest({ albums });
    await app.playTracks(['c1']);
    const releaseMix = app.server.faults.add({ type: 'hang' });
    app.playback.setRadioEnabled(true);
    await waitUntil(() => app.server.requests.some((request) => request.path.endsWith('/InstantMix')));
    return { ...app, releaseMix };
  }

  it('resumes a queue that ended while it was loading', async () => {
    const { engine, getState, releaseMix, runAction } = await startSlowMix();
    engine.finishTrack();

    await runAction(releaseMix);

    expect(getState()).toMatchObject({ status: 'playing', currentItem: { source: 'radio' } });
  });

  it('is not appended to a queue that has replaced its own', async () => {
    const { getQueuedNames, getRowIds, playback, releaseMix, runAction } = await startSlowMix();
    playback.playTracks(getRowIds(['b1', 'b2', 'b3', 'b4']));

    await runAction(releaseMix);

    expect(getQueuedNames()).toEqual(['b1', 'b2', 'b3', 'b4']);
  });
});

describe('start radio', () => {
  it('replaces the queue with the tracks of the seed and its related tracks', async () => {
    const { getItem, getRowIds, getState, playback, playTracks, runAction } = await startPlaybackTest({ albums });
    await playTracks(['c1']);

    await runAction(() => playback.startRadio(getItem('b'), getRowIds(['b1', 'b2', 'b3', 'b4'])));

    const sources = getQueueItems(getState().queue).map((item) => item.source);
    expect(sources).toEqual([...Array<string>(4).fill('user'), ...Array<string>(20).fill('radio')]);
  });

  it('turns radio on and repeat off', async () => {
    const { getItem, getRowIds, getState, playback, runAction } = await startPlaybackTest({ albums });
    playback.setRepeatMode('one');

    await runAction(() => playback.startRadio(getItem('a1'), getRowIds(['a1'])));

    expect(getState()).toMatchObject({ isRadioEnabled: true, repeatMode: 'off' });
  });

  it('is undone together with its change of radio and repeat', async () => {
    const app = await startPlaybackTest({ albums });
    app.playback.setRepeatMode('all');
    await app.playTracks(['c1']);
    await app.runAction(() => app.playback.startRadio(app.getItem('a1'), app.getRowIds(['a1'])));

    await app.runAction(app.playback.undoEdit);

    expect(app.getQueuedNames()).toEqual(['c1']);
    expect(app.getState()).toMatchObject({ isRadioEnabled: false, repeatMode: 'all' });
  });

  it('plays related tracks for a seed without tracks of its own', async () => {
    const { engine, getItem, playback, runAction } = await startPlaybackTest({ albums });

    await runAction(() => playback.startRadio(getItem('Jazz'), []));

    expect(engine.getPlayingTitle()).toMatch(/^[ab]\d$/);
  });
});
