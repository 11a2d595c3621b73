import * as fc from 'fast-check';
import { createSyncService, type SyncService } from '../../../app/src/features/sync/sync-service';
import type { Fault } from '../../../dev/fake-media-server/http/faults';
import type { FakeMediaServer } from '../../../dev/fake-media-server/start-fake-media-server';
import type { FakeServerState } from '../../../dev/fake-media-server/state/fake-server-state';
import { runCleanups } from '../../support/cleanup';
import { createNumberedAlbum, createNumberedLibrary } from '../../support/create-numbered-library';
import { createTestAdapters, type DeviceStorage } from '../../support/create-test-adapters';
import { createTestSession, syncSession } from '../../support/create-test-session';
import { getServerSnapshot, queryDatabaseSnapshot } from '../../support/library-snapshot';
import { SERVER_KINDS, startTestServer } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';

/** Returns a list with the id of the item that `choice` selects, or an empty list if no item has `type`. */
function pickIds(state: FakeServerState, type: 'album' | 'track' | 'playlist', choice: number): string[] {
  const items = state.getItems(type);
  return items.slice(choice % items.length, (choice % items.length) + 1).map((item) => item.id);
}

const MUTATIONS = {
  addAlbum: (state, choice) =>
    state.addAlbum({
      ...createNumberedAlbum(choice, 15),
      genreNames: [`Genre ${choice % 5}`],
      libraryName: choice % 3 === 0 ? 'Live' : 'Music',
      // An old date inserts the album before the pages that a pass has already read.
      addedAtMs: choice % 2 === 0 ? Date.UTC(2001, 0, 1) : undefined,
    }),
  addLooseTrack: (state, choice) => state.addLooseTrack({ name: `Loose ${choice}` }),
  removeAlbum: (state, choice) => pickIds(state, 'album', choice).forEach(state.removeItem),
  removeTrack: (state, choice) => pickIds(state, 'track', choice).forEach(state.removeItem),
  removeLibrary: (state) => state.removeLibrary(state.addLibrary('Live').id),
  renameAlbum: (state, choice) =>
    pickIds(state, 'album', choice).forEach((id) => state.updateItem(id, { name: `Renamed ${choice}` })),
  retagTrack: (state, choice) =>
    pickIds(state, 'track', choice).forEach((id) =>
      state.updateItem(id, { trackNumber: choice % 20, artistNames: [`Guest ${choice % 3}`] }),
    ),
  setFavorite: (state, choice) =>
    pickIds(state, choice % 2 ? 'track' : 'album', choice % 4).forEach((id) =>
      state.setUserData(id, { isFavorite: choice % 3 > 0 }),
    ),
  playTrack: (state, choice) =>
    pickIds(state, 'track', choice).forEach((id) =>
      state.setUserData(id, { playCount: choice + 1, lastPlayedAtMs: Date.now() }),
    ),
  addPlaylist: (state, choice) =>
    state.addPlaylist({
      name: `Playlist ${choice}`,
      itemIds: state
        .getItems('track')
        .filter((_track, index) => index % 9 === choice % 9)
        .map((track) => track.id),
    }),
  reversePlaylist: (state, choice) =>
    pickIds(state, 'playlist', choice).forEach((id) =>
      state.updatePlaylist(id, { itemIds: state.getPlaylist(id).itemIds.reverse() }),
    ),
  removePlaylist: (state, choice) => pickIds(state, 'playlist', choice).forEach(state.removeItem),
} satisfies Record<string, (state: FakeServerState, choice: number) => unknown>;

const FAULTS: Fault[] = [{ type: 'status', status: 503 }, { type: 'dropResponse' }, { type: 'truncate' }];

/** Each event happens just before the request with its `requestNumber`, or after the launch if it sends fewer. */
const requestNumber = fc.integer({ min: 1, max: 35 });
const launchArbitrary = fc.record({
  mutations: fc.array(
    fc.record({
      requestNumber,
      name: fc.constantFrom(...(Object.keys(MUTATIONS) as (keyof typeof MUTATIONS)[])),
      choice: fc.nat(999),
    }),
    { minLength: 2, maxLength: 10 },
  ),
  interruption: fc.option(
    fc.record({ requestNumber, cause: fc.constantFrom<Fault | 'kill'>('kill', 'kill', ...FAULTS) }),
  ),
});

type Launch = typeof launchArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runLaunch(
  server: FakeMediaServer,
  storage: DeviceStorage,
  { mutations, interruption }: Launch,
): Promise<void> {
  const adapters = createTestAdapters({ storage });
  const sendRequest = adapters.fetch.bind(adapters);
  let requestCount = 0;
  let isKilled = false;

  function applyMutations(isDue: (requestNumber: number) => boolean): void {
    for (const { name, choice } of mutations.filter((mutation) => isDue(mutation.requestNumber))) {
      MUTATIONS[name](server.state, choice);
    }
  }

  adapters.fetch = (request) => {
    requestCount += 1;
    applyMutations((dueNumber) => dueNumber === requestCount);
    if (interruption?.requestNumber === requestCount) {
      if (interruption.cause === 'kill') {
        void adapters.killProcess().then(() => (isKilled = true));
      } else {
        server.faults.add({ ...interruption.cause, count: 1 });
      }
    }
    return sendRequest(request);
  };

  // A kill at the first request precedes the creation of the sync service, which then never settles.
  let sync: SyncService | undefined;
  void createTestSession(adapters, server).then(async (session) => {
    sync = await createSyncService({ session, adapters, isPlaybackBuffering: () => false });
  });
  await waitUntil(() => isKilled || (sync !== undefined && sync.store.getState().activity !== 'syncing'));
  await adapters.killProcess();
  applyMutations((dueNumber) => dueNumber > requestCount);
  server.faults.clear();
  expect(adapters.loggedErrors).toEqual([]);
}

it.each(SERVER_KINDS)('converges to the content of %s after random changes and interruptions', async (kind) => {
  const property = fc.asyncProperty(fc.array(launchArbitrary, { minLength: 1, maxLength: 4 }), async (launches) => {
    await runCleanups();
    const server = await startTestServer({ kind, library: createNumberedLibrary(20, 15) });
    const signInAdapters = createTestAdapters();
    await createTestSession(signInAdapters, server, { shouldSync: false });
    await signInAdapters.killProcess();
    for (const launch of launches) {
      await runLaunch(server, signInAdapters.storage, launch);
    }

    const adapters = createTestAdapters({ storage: signInAdapters.storage });
    const session = await createTestSession(adapters, server);
    await syncSession(adapters, session);

    expect(await queryDatabaseSnapshot(session.database)).toEqual(getServerSnapshot(server.state));
  });

  const { CONVERGENCE_SEED = '20270107', CONVERGENCE_RUNS = '12' } = process.env as Partial<Record<string, string>>;
  await fc.assert(property, { seed: Number(CONVERGENCE_SEED), numRuns: Number(CONVERGENCE_RUNS) });
});
