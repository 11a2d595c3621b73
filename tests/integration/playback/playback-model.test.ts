import * as fc from 'fast-check';
import { runCleanups } from '../../support/cleanup';
import {
  createRacingStep,
  ENVIRONMENT_STEPS,
  type ModelRun,
  QUEUE_STEPS,
  type Step,
  TRANSPORT_STEPS,
} from './model-steps';
import { createModel, getAdjacentItem, getCurrentIndex } from './playback-model';
import { createTrackNames, RETRY_WAIT_MS, startPlaybackTest } from './start-playback-test';

const TRACK_NAMES = createTrackNames('a', 8);

const RACING_STEPS = Object.fromEntries(
  Object.entries(QUEUE_STEPS).map(([name, step]) => [`${name}DuringTransition`, createRacingStep(step)]),
);

function createStepArbitrary(steps: Record<string, Step>, weight: number) {
  const namedSteps = Object.entries(steps).map(([name, runStep]) => ({ runStep, [fc.toStringMethod]: () => name }));
  return { weight, arbitrary: fc.constantFrom(...namedSteps) };
}

const commandArbitrary = fc.record({
  step: fc.oneof(
    createStepArbitrary(QUEUE_STEPS, 4),
    createStepArbitrary(TRANSPORT_STEPS, 2),
    createStepArbitrary(ENVIRONMENT_STEPS, 5),
    createStepArbitrary(RACING_STEPS, 2),
  ),
  names: fc.array(fc.constantFrom(...TRACK_NAMES), { minLength: 1, maxLength: 4 }),
  index: fc.nat(100),
  targetIndex: fc.nat(100),
  // When false, the following command arrives during the backoff delay.
  shouldAwaitRetry: fc.boolean(),
});

function expectStateToMatchModel({ app, model }: ModelRun): void {
  const state = app.getState();
  expect(app.getQueuedNames()).toEqual(model.items.map((item) => item.name));
  expect(state.queue.currentIndex).toBe(Math.max(getCurrentIndex(model), 0));
  expect(state.currentTrack?.name).toBe(model.currentItem?.name);
  expect(state.isShuffleEnabled).toBe(model.originalItems !== null);
  expect(state.repeatMode).toBe(model.repeatMode);
  expect(state.playWhenReady).toBe(model.phase === 'playing');
  expect(app.playback.progressStore.getState().positionMs).toBe(model.positionMs);
  expect(app.engine.getPlayingTitle()).toBe(state.status === 'playing' ? model.currentItem?.name : null);
  expect(app.notices.filter((notice) => notice.type === 'trackSkipped')).toEqual([]);
}

function expectEngineToMatchModel({ app: { engine }, model }: ModelRun): void {
  const nextItem = model.repeatMode === 'one' ? model.currentItem : getAdjacentItem(model, 1);
  expect(engine.getPlayingTitle()).toBe(model.currentItem?.name);
  expect(engine.positionMs).toBe(model.positionMs);
  expect(engine.nextTrack?.metadata.title).toBe(nextItem?.name);
}

function expectListensToAlternate({ app }: ModelRun): void {
  const eventTypes = app.listenEvents.map(({ type }) => type).filter((type) => type === 'start' || type === 'stop');
  expect(eventTypes.join('')).toMatch(/^(startstop)*(start)?$/);
}

it('neither skips nor loses a track under any mix of commands, engine events, faults and restarts', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    await runCleanups();
    const run: ModelRun = { app: await startPlaybackTest(), model: createModel() };
    await run.app.runAction(() => QUEUE_STEPS.playTracks(run, { names: ['a1', 'a2', 'a3'], index: 0, targetIndex: 0 }));

    for (const { step, names, index, targetIndex, shouldAwaitRetry } of commands) {
      const indexCount = Math.max(run.model.items.length, 1);
      await step.runStep(run, { names, index: index % indexCount, targetIndex: targetIndex % indexCount });
      await run.app.adapters.clock.advanceTime(shouldAwaitRetry ? RETRY_WAIT_MS : 0);

      expectStateToMatchModel(run);
      expectListensToAlternate(run);
      if (shouldAwaitRetry && run.model.isServerReachable && run.model.phase === 'playing') {
        expectEngineToMatchModel(run);
      }
    }
  });

  await fc.assert(property, { seed: 5, numRuns: 30 });
});
