import * as fc from 'fast-check';
import { runCleanups } from '../../support/cleanup';
import { bindPlaylist, CURRENT_VERSIONS, isWrite, type ServerVersion, startPlaylistTest } from './start-playlist-test';
import { relaunchApp, THRESHOLD_MS } from './start-write-test';

const NAMES = ['a', 'b', 'c'] as const;
const INITIAL_ORDER = 'abca';
const ALL_RETRIES_MS = 15 * 60_000;

const nameArbitrary = fc.constantFrom(...NAMES);
const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('listen'), name: nameArbitrary, isCounted: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('toggleFavorite'), name: nameArbitrary }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('setReachable'), isReachable: fc.constantFrom(true, true, false) }),
  },
  fc.record({ type: fc.constant('add'), name: nameArbitrary }),
  fc.record({ type: fc.constant('remove'), index: fc.nat(9) }),
  fc.record({ type: fc.constant('move'), fromIndex: fc.nat(9), toIndex: fc.nat(9) }),
  fc.record({ type: fc.constant('kill') }),
);
/** Loses one of the action's writes or its response, and can kill the app at that moment. */
const faultArbitrary = fc.record({
  type: fc.constantFrom('dropRequest', 'dropResponse'),
  writeIndex: fc.constantFrom(0, 0, 0, 1, 2, 3, 4),
  shouldKillApp: fc.boolean(),
});
const stepArbitrary = fc.record({ action: actionArbitrary, fault: fc.option(faultArbitrary, { freq: 4 }) });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type PlaylistTest = ReturnType<typeof bindPlaylist>;

interface Model {
  tracks: Record<(typeof NAMES)[number], { playCount: number; isFavorite: boolean }>;
  order: string;
}

/** Runs one step, updates `model` with what the user saw, and returns whether the app was killed. */
async function runStep(app: PlaylistTest, model: Model, { action, fault }: Step): Promise<boolean> {
  const killResult = Promise.withResolvers<'killed'>();
  const names = [...model.order];
  let isKilled = false;
  let writeCount = 0;

  function killApp(): void {
    isKilled = true;
    killResult.resolve(app.adapters.killProcess().then(() => 'killed'));
  }

  async function runListen(name: (typeof NAMES)[number], isCounted: boolean): Promise<void> {
    await app.playTracks([name]);
    if (!isKilled) {
      await app.advancePosition(THRESHOLD_MS - 500);
    }
    if (!isKilled && isCounted) {
      await app.advancePosition(500);
      model.tracks[name].playCount += 1;
    }
    if (!isKilled) {
      await app.skipTrack();
    }
  }

  async function recordEdit(edit: Promise<unknown>, editedNames: string[]): Promise<void> {
    const editedOrder = editedNames.join('');
    const status = Promise.allSettled([app.completeEdit(edit)]).then(([result]) => result.status);
    const outcome = await Promise.race([status, killResult.promise]);
    // The user saw no result of an edit that a kill interrupted, so it may have been applied, but only whole.
    if (outcome === 'fulfilled' || (outcome === 'killed' && app.getServerOrder() === editedOrder)) {
      model.order = editedOrder;
    }
  }

  async function runAction(): Promise<unknown> {
    switch (action.type) {
      case 'listen':
        return runListen(action.name, action.isCounted);
      case 'toggleFavorite':
        model.tracks[action.name].isFavorite = !model.tracks[action.name].isFavorite;
        return app.favorites.toggleFavorite(app.getItem(action.name).id);
      case 'setReachable':
        return Promise.race([app.session.connection.checkConnection(), killResult.promise]);
      case 'add': {
        const edit = app.playlists.addTracks(app.playlistId, app.getRowIds([action.name]), () =>
          Promise.resolve('addAll'),
        );
        return recordEdit(edit, [...names, action.name]);
      }
      case 'remove': {
        if (names.length <= 1) {
          return;
        }
        const index = action.index % names.length;
        return recordEdit(app.removeEntry(model.order, index), names.toSpliced(index, 1));
      }
      case 'move': {
        const fromIndex = action.fromIndex % names.length;
        const toIndex = action.toIndex % names.length;
        const movedNames = names.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, model.order.charAt(fromIndex));
        return recordEdit(app.moveEntry(model.order, fromIndex, toIndex), movedNames);
      }
      case 'kill':
        return killApp();
    }
  }

  if (action.type === 'setReachable') {
    app.server.faults.clear();
    app.server.faults.add({ type: 'stopped', matches: () => !action.isReachable });
  }
  const removeFault =
    fault &&
    app.server.faults.add({
      type: fault.type,
      matches(request) {
        writeCount += isWrite(request) ? 1 : 0;
        const isMatch = isWrite(request) && writeCount === fault.writeIndex + 1;
        if (isMatch && fault.shouldKillApp) {
          killApp();
        }
        return isMatch;
      },
    });
  await app.runAction(runAction);
  removeFault?.();
  return isKilled;
}

async function checkSteps(serverVersion: ServerVersion, steps: Step[]): Promise<void> {
  const createTrack = () => ({ playCount: 0, isFavorite: false });
  const model: Model = { tracks: { a: createTrack(), b: createTrack(), c: createTrack() }, order: INITIAL_ORDER };
  let app = await startPlaylistTest(serverVersion, INITIAL_ORDER);

  for (const step of steps) {
    if (await runStep(app, model, step)) {
      app = bindPlaylist(await relaunchApp(app), app.playlistId);
    }
  }
  await app.setServerReachable(true);
  await app.adapters.clock.advanceTime(ALL_RETRIES_MS);
  await app.runAction(app.sync.refreshLibrary);

  expect(await app.queryPendingReports()).toEqual([]);
  expect(app.getServerOrder()).toBe(model.order);
  expect(await app.queryStoredOrder()).toBe(model.order);
  for (const name of NAMES) {
    const { playCount, isFavorite } = model.tracks[name];
    expect(app.getServerUserData(name)).toMatchObject({ playCount, isFavorite });
    expect(await app.queryStoredItem(name)).toMatchObject({ playCount, isFavorite: Number(isFavorite) });
  }
}

it.each(CURRENT_VERSIONS)('leaves $kind equal to the model after lost messages and restarts', async (serverVersion) => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) =>
    checkSteps(serverVersion, steps).finally(runCleanups),
  );

  await fc.assert(property, { seed: 20270107, numRuns: 8 });
});
