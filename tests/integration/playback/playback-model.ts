import type { RepeatMode } from '../../../app/src/adapters/audio-engine';

/** Two copies of a track are distinct objects. */
export interface ModelItem {
  name: string;
}

/** What the listener expects of playback, in plain arrays. It knows nothing of streams, so no fault can change it. */
export interface PlaybackModel {
  items: ModelItem[];
  originalItems: ModelItem[] | null;
  currentItem: ModelItem | undefined;
  positionMs: number;
  repeatMode: RepeatMode;
  /** `stopped` is paused with nothing loaded. */
  phase: 'playing' | 'paused' | 'stopped' | 'ended';
  isServerReachable: boolean;
  listenCount: number;
  undoEdit: (() => void) | null;
}

export function createModel(): PlaybackModel {
  return {
    items: [],
    originalItems: null,
    currentItem: undefined,
    positionMs: 0,
    repeatMode: 'off',
    phase: 'stopped',
    isServerReachable: true,
    listenCount: 0,
    undoEdit: null,
  };
}

export function getCurrentIndex(model: PlaybackModel, items = model.items): number {
  return items.findIndex((item) => item === model.currentItem);
}

export function getAdjacentItem(model: PlaybackModel, offset: 1 | -1): ModelItem | undefined {
  const index = getCurrentIndex(model) + offset;
  return model.repeatMode === 'off' ? model.items[index] : model.items.at(index % model.items.length);
}

export function startItem(
  model: PlaybackModel,
  item: ModelItem | undefined,
  { isPlaying = model.phase === 'playing' } = {},
) {
  model.currentItem = item;
  model.positionMs = 0;
  model.phase = item && isPlaying ? 'playing' : 'stopped';
  model.listenCount++;
}

export function finishItem(model: PlaybackModel): void {
  const nextItem = model.repeatMode === 'one' ? model.currentItem : getAdjacentItem(model, 1);
  startItem(model, nextItem ?? model.currentItem);
  model.phase = nextItem ? 'playing' : 'ended';
}

export function editOrders(model: PlaybackModel, editItems: (items: ModelItem[]) => ModelItem[]): void {
  model.items = editItems(model.items);
  model.originalItems &&= editItems(model.originalItems);
  model.undoEdit = null;
}

export function applyUndoableEdit(model: PlaybackModel, applyEdit: () => void): void {
  const { items, originalItems, currentItem, positionMs, phase } = model;
  applyEdit();
  const hasChangedCurrentItem = model.currentItem !== currentItem;

  function undoEdit(): void {
    Object.assign(model, { items, originalItems });
    if (hasChangedCurrentItem) {
      startItem(model, currentItem, { isPlaying: phase === 'playing' });
      model.positionMs = positionMs;
    }
  }

  model.undoEdit = currentItem ? undoEdit : null;
}
