import type { RepeatMode } from '../../adapters/audio-engine';
import type { SqlBoolean } from '../sql-values';

export const QUEUE_ARRAY_NAMES = ['trackRowIds', 'radioFlags', 'playOrder', 'originalOrder'] as const;
export type QueueArrayName = (typeof QUEUE_ARRAY_NAMES)[number];

export interface QueueTables {
  /** The bytes of the queue's typed arrays, one row each, so that an edit rewrites only those that it changed. */
  queueArrays: { name: QueueArrayName; bytes: Uint8Array };
  /** One small row, which is all that a track change writes. */
  playerState: {
    id: 1;
    currentIndex: number;
    positionMs: number;
    isShuffleEnabled: SqlBoolean;
    repeatMode: RepeatMode;
    isRadioEnabled: SqlBoolean;
  };
}
