import type { StoreApi } from 'zustand/vanilla';
import type { RepeatMode } from '../../adapters/audio-engine';
import type { LibraryItem } from '../../database/library-item';
import type { EventSource } from '../../utilities/event-emitter';
import type { PlaybackOutput, SkipReason, StreamInfo } from './playback-output';
import type { Queue, QueueItem } from './queue/queue';

/** `idle` means an empty queue. `ended` means that the last track has finished; `play` then restarts the queue. */
export type PlaybackStatus = 'idle' | 'buffering' | 'playing' | 'paused' | 'reconnecting' | 'ended';

/** `endsAtMs` is on the scale of `Clock.getNowMs`. */
export type SleepTimer = { type: 'duration'; endsAtMs: number } | { type: 'endOfTrack' };
export type SleepTimerRequest = { type: 'duration'; durationMinutes: number } | { type: 'endOfTrack' };

export type UndoableEdit = 'remove' | 'clear' | 'replace';

export interface PlaybackState {
  /** Read it with `getQueueLength`, `getQueueItems` and `queue.currentIndex`. */
  queue: Queue;
  currentItem: QueueItem | null;
  /** Follows `currentItem` after one database query, and keeps the previous track meanwhile. */
  currentTrack: LibraryItem | null;
  status: PlaybackStatus;
  /** True while `status` is `buffering`, `playing` or `reconnecting`: the button shows "pause". */
  playWhenReady: boolean;
  hasNext: boolean;
  isShuffleEnabled: boolean;
  repeatMode: RepeatMode;
  isRadioEnabled: boolean;
  /** `null` while the output holds no audio, as after a restore. */
  stream: StreamInfo | null;
  isOutputRemote: boolean;
  sleepTimer: SleepTimer | null;
  /** What `undoEdit` would revert. The user's next queue edit replaces or clears it. */
  undoableEdit: UndoableEdit | null;
}

export interface PlaybackProgress {
  positionMs: number;
  durationMs: number | null;
  bufferedPositionMs: number;
}

/**
 * A listen is one playing of one queue item. It has one `start`, when audio first plays, and one `stop`. A change of
 * stream or output continues the listen, and a repeat begins a new one.
 */
export interface ListenEvent {
  type: 'start' | 'progress' | 'seek' | 'pause' | 'resume' | 'stop';
  listenId: string;
  track: LibraryItem;
  /** The stream at the time of the event. Its `playSessionId` can change during a listen. */
  stream: StreamInfo;
  positionMs: number;
  /** The audio heard so far in this listen. Seeks add nothing. */
  listenedMs: number;
  isPaused: boolean;
}

export type PlaybackNotice =
  /** `track` is `null` when its row no longer exists. */
  | { type: 'trackSkipped'; reason: SkipReason; track: LibraryItem | null }
  | { type: 'stoppedAfterFailures'; failureCount: number }
  | { type: 'undoableEdit'; edit: UndoableEdit }
  | { type: 'refused'; reason: 'offline' | 'notEntitled' }
  | { type: 'outputLost' };

export interface PlayOptions {
  /** The index in `trackRowIds` to play first. Defaults to 0, or to a random index when shuffled. */
  startIndex?: number;
  /** Sets shuffle for the new queue. Defaults to the current setting. */
  isShuffleEnabled?: boolean;
}

/** A command that names a `uid` that is no longer queued, or an empty `trackRowIds`, does nothing. */
export interface QueueCommands {
  /** Replaces the queue and plays it. */
  playTracks: (trackRowIds: readonly number[], options?: PlayOptions) => void;
  /** Plays one track of a list at once, and queues the rest of the list around it when `loadListRowIds` resolves. */
  playFromList: (
    trackRowId: number,
    loadListRowIds: () => Promise<number[]>,
    isShuffleEnabled?: boolean,
  ) => Promise<void>;
  playNext: (trackRowIds: readonly number[]) => void;
  addToQueue: (trackRowIds: readonly number[]) => void;
  /** `targetIndex` is the item's index in the whole queue after the move. */
  moveItem: (uid: number, targetIndex: number) => void;
  removeItem: (uid: number) => void;
  /** Removes every item except the current one. */
  clearQueue: () => void;
  undoEdit: () => void;
  setShuffleEnabled: (isEnabled: boolean) => void;
}

export interface TransportCommands {
  play: () => void;
  pause: () => void;
  togglePlayback: () => void;
  skipToNext: () => void;
  /** Restarts the current track after its first 3 s. */
  skipToPrevious: () => void;
  jumpToItem: (uid: number) => void;
  seekToPosition: (positionMs: number) => void;
  setRepeatMode: (repeatMode: RepeatMode) => void;
  /** Steps through `off`, `all` and `one`. */
  cycleRepeatMode: () => void;
}

/** Playback for the active server. Commands never throw: a refusal or a failure arrives in `notices`. */
export interface PlaybackService extends QueueCommands, TransportCommands {
  store: StoreApi<PlaybackState>;
  /** Separate from `store`, so that a position tick renders only the progress components. */
  progressStore: StoreApi<PlaybackProgress>;
  listenEvents: EventSource<ListenEvent>;
  notices: EventSource<PlaybackNotice>;
  /** Emits the current track when favorite is pressed in the notification, on the lock screen or in the car. */
  favoritePresses: EventSource<LibraryItem>;
  setRadioEnabled: (isEnabled: boolean) => void;
  /** Replaces the queue with the seed's own tracks and its related tracks. Turns radio on and repeat off. */
  startRadio: (seed: LibraryItem, seedTrackRowIds: readonly number[]) => void;
  /** `null` cancels the timer. */
  setSleepTimer: (request: SleepTimerRequest | null) => void;
  /** Continues on `output` at the same position; a paused track loads at the next `play`. `null` is the phone. */
  setOutput: (output: PlaybackOutput | null) => void;
  /** Stores the position and stops audio. */
  dispose: () => Promise<void>;
}
