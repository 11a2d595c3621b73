import type { Transaction } from 'kysely';
import type { RepeatMode } from '../../adapters/audio-engine';
import { queryQueueArrays } from '../../database/queued-tracks';
import { QUEUE_ARRAY_NAMES } from '../../database/schema/queue-tables';
import type { ServerConnection, ServerSchema } from '../../database/server-database';
import { toSqlBoolean } from '../../database/sql-values';
import type { Queue } from './queue/queue';

/** The playback state that is restored at the next launch. */
export interface StoredPlayback {
  queue: Queue;
  positionMs: number;
  repeatMode: RepeatMode;
  isRadioEnabled: boolean;
}

export async function queryStoredPlayback(connection: ServerConnection): Promise<StoredPlayback> {
  const arrays = await queryQueueArrays(connection);
  const row = await connection.selectFrom('playerState').selectAll().executeTakeFirst();
  return {
    queue: {
      ...arrays,
      firstUid: 0,
      originalOrder: row?.isShuffleEnabled ? arrays.originalOrder : null,
      currentIndex: row?.currentIndex ?? 0,
    },
    positionMs: row?.positionMs ?? 0,
    repeatMode: row?.repeatMode ?? 'off',
    isRadioEnabled: row?.isRadioEnabled === 1,
  };
}

/** Writes the player's row, and those of the queue's arrays that are not the same objects as in `storedQueue`. */
export async function writeStoredPlayback(
  transaction: Transaction<ServerSchema>,
  { queue, positionMs, repeatMode, isRadioEnabled }: StoredPlayback,
  storedQueue: Queue,
): Promise<void> {
  for (const name of QUEUE_ARRAY_NAMES.filter((arrayName) => queue[arrayName] !== storedQueue[arrayName])) {
    const values = queue[name];
    if (values && values.length > 0) {
      const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
      await transaction.replaceInto('queueArrays').values({ name, bytes }).execute();
    } else {
      await transaction.deleteFrom('queueArrays').where('name', '=', name).execute();
    }
  }
  await transaction
    .replaceInto('playerState')
    .values({
      id: 1,
      currentIndex: queue.currentIndex,
      positionMs: Math.round(positionMs),
      isShuffleEnabled: toSqlBoolean(queue.originalOrder !== null),
      repeatMode,
      isRadioEnabled: toSqlBoolean(isRadioEnabled),
    })
    .execute();
}
