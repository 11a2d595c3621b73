import { getQueueItems } from '../../../app/src/features/playback/queue/queue';
import { MOBILE_DATA, WIFI } from '../../support/create-test-adapters';
import {
  applyUndoableEdit,
  editOrders,
  finishItem,
  getAdjacentItem,
  getCurrentIndex,
  type PlaybackModel,
  startItem,
} from './playback-model';
import { type PlaybackTest, relaunchPlayback, TRACK_DURATION_MS } from './start-playback-test';

export interface ModelRun {
  app: PlaybackTest;
  model: PlaybackModel;
}

/** Random values, of which each step uses those it needs. Indexes are within the queue, or 0 if it is empty. */
export interface StepInput {
  names: string[];
  index: number;
  targetIndex: number;
}

/** Applies one action to both the app and the model. */
export type Step = (run: ModelRun, input: StepInput) => void | Promise<void>;

export const QUEUE_STEPS = {
  playTracks({ app, model }, { names }) {
    app.playback.playTracks(app.getRowIds(names), { isShuffleEnabled: false });
    if (model.isServerReachable) {
      applyUndoableEdit(model, () => {
        Object.assign(model, { items: names.map((name) => ({ name })), originalItems: null });
        startItem(model, model.items[0], { isPlaying: true });
      });
    }
  },
  playNext({ app, model }, { names }) {
    app.playback.playNext(app.getRowIds(names));
    const addedItems = names.map((name) => ({ name }));
    editOrders(model, (items) => items.toSpliced(getCurrentIndex(model, items) + 1, 0, ...addedItems));
    model.currentItem ??= addedItems[0];
  },
  addToQueue({ app, model }, { names }) {
    app.playback.addToQueue(app.getRowIds(names));
    const addedItems = names.map((name) => ({ name }));
    editOrders(model, (items) => [...items, ...addedItems]);
    model.currentItem ??= addedItems[0];
  },
  moveItem({ app, model }, { index, targetIndex }) {
    const item = model.items[index];
    if (item) {
      app.playback.moveItem(app.getUid(index), targetIndex);
      model.items = model.items.toSpliced(index, 1).toSpliced(targetIndex, 0, item);
      model.undoEdit = null;
    }
  },
  removeItem({ app, model }, { index }) {
    const removedItem = model.items[index];
    if (!removedItem) {
      return;
    }
    app.playback.removeItem(app.getUid(index));
    applyUndoableEdit(model, () => {
      const nextItem = getAdjacentItem(model, 1);
      editOrders(model, (items) => items.filter((item) => item !== removedItem));
      if (removedItem === model.currentItem && nextItem && nextItem !== removedItem) {
        startItem(model, nextItem);
      } else if (removedItem === model.currentItem) {
        startItem(model, model.items.at(-1), { isPlaying: false });
      }
    });
  },
  clearQueue({ app, model }) {
    app.playback.clearQueue();
    if (model.items.length > 1) {
      applyUndoableEdit(model, () => editOrders(model, (items) => items.filter((item) => item === model.currentItem)));
    }
  },
  undoEdit({ app, model }) {
    app.playback.undoEdit();
    model.undoEdit?.();
    model.undoEdit = null;
  },
  toggleShuffle({ app, model }) {
    const itemsByUid = new Map(model.items.map((item, index) => [app.getUid(index), item]));
    const { items, originalItems } = model;
    app.playback.setShuffleEnabled(originalItems === null);
    // The model cannot predict a random order, so it adopts any permutation.
    model.items = originalItems ?? getQueueItems(app.getState().queue).flatMap(({ uid }) => itemsByUid.get(uid) ?? []);
    expect(new Set(model.items).size).toBe(items.length);
    model.originalItems = originalItems ? null : items;
    model.undoEdit = null;
  },
  cycleRepeatMode({ app, model }) {
    app.playback.cycleRepeatMode();
    model.repeatMode = ({ off: 'all', all: 'one', one: 'off' } as const)[model.repeatMode];
  },
  skipToNext({ app, model }) {
    app.playback.skipToNext();
    const nextItem = getAdjacentItem(model, 1);
    if (nextItem) {
      startItem(model, nextItem);
    }
  },
  jumpToItem({ app, model }, { index }) {
    if (model.items.length > 0 && model.isServerReachable) {
      app.playback.jumpToItem(app.getUid(index));
      startItem(model, model.items[index], { isPlaying: true });
    }
  },
} satisfies Record<string, Step>;

export const TRANSPORT_STEPS = {
  togglePlayback({ app, model }) {
    app.playback.togglePlayback();
    if (model.phase === 'ended') {
      startItem(model, getAdjacentItem(model, 1) ?? model.items[0], { isPlaying: false });
    }
    if (model.phase === 'playing') {
      model.phase = 'paused';
    } else if (model.phase === 'paused' || (model.currentItem && model.isServerReachable)) {
      model.phase = 'playing';
    }
  },
  skipToPrevious({ app, model }) {
    app.playback.skipToPrevious();
    const previousItem = getAdjacentItem(model, -1);
    if (previousItem && model.isServerReachable && model.positionMs <= 3000) {
      startItem(model, previousItem);
    } else {
      seekModel(model, 0);
    }
  },
  seekToPosition({ app, model }, { names }) {
    app.playback.seekToPosition(names.length * 2000);
    seekModel(model, names.length * 2000);
  },
} satisfies Record<string, Step>;

export const ENVIRONMENT_STEPS = {
  finishTrack: createAudibleStep(({ app, model }) => {
    app.engine.finishTrack();
    finishItem(model);
  }),
  unplugHeadphones: createAudibleStep(({ app, model }) => {
    app.engine.interruptPlayback({ playWhenReady: false });
    model.phase = 'paused';
  }),
  stallThreeTimes: createAudibleStep(({ app }) => app.stallRepeatedly(3)),
  dropConnection: createAudibleStep(({ app }) => app.engine.failTrack('network')),
  failWithServerError: createAudibleStep(({ app }) => app.engine.failTrack(500)),
  truncateResponse: createAudibleStep(({ app }) => app.engine.truncateTrack()),
  changeNetwork({ app }) {
    const { networkMonitor } = app.adapters;
    networkMonitor.setState(networkMonitor.getState().isMetered ? WIFI : MOBILE_DATA);
  },
  toggleServer({ app, model }) {
    model.isServerReachable = !model.isServerReachable;
    return app.setServerReachable(model.isServerReachable);
  },
  async relaunchApp(run) {
    await run.app.runAction(() => run.app.adapters.appStateMonitor.setState('background'));
    run.app = await relaunchPlayback(run.app);
    run.model.phase = 'stopped';
    run.model.undoEdit = null;
  },
} satisfies Record<string, Step>;

/** Runs `step` after the engine has finished the track, but before JavaScript has received that event. */
export function createRacingStep(step: Step): Step {
  return createAudibleStep(async (run, input) => {
    const { app, model } = run;
    const { listenCount } = model;
    app.engine.advancePosition(Infinity);
    model.positionMs = app.engine.positionMs;
    const deliverEvents = app.engine.deferEvents();
    app.engine.finishTrack();
    await app.runAction(() => step(run, input));
    deliverEvents();
    if (model.listenCount === listenCount) {
      finishItem(model);
    }
  });
}

/** Runs `step` after 2 s of audio, and not at all during silence or within seconds of the track's end. */
function createAudibleStep(step: Step): Step {
  return async (run, input) => {
    if (run.app.engine.getPlayingTitle() !== null && run.model.positionMs < TRACK_DURATION_MS - 10_000) {
      run.app.engine.advancePosition(2000);
      run.model.positionMs += 2000;
      await step(run, input);
    }
  };
}

function seekModel(model: PlaybackModel, positionMs: number): void {
  model.positionMs = model.currentItem ? positionMs : 0;
  model.phase = model.phase === 'ended' ? 'stopped' : model.phase;
}
