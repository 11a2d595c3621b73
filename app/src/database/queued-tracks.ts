import type { QueueArrayName } from './schema/queue-tables';
import type { ServerConnection } from './server-database';

/** `playOrder` and `originalOrder` hold indexes into `trackRowIds` and `radioFlags`. */
export interface QueueArrays {
  trackRowIds: Int32Array;
  radioFlags: Uint8Array;
  playOrder: Int32Array;
  originalOrder: Int32Array;
}

/** Returns the stored queue's arrays. An array without a row is empty. */
export async function queryQueueArrays(connection: ServerConnection): Promise<QueueArrays> {
  const rows = await connection.selectFrom('queueArrays').selectAll().execute();

  function getBytes(name: QueueArrayName): Uint8Array {
    return rows.find((row) => row.name === name)?.bytes ?? new Uint8Array(0);
  }

  function getIntegers(name: QueueArrayName): Int32Array {
    const { buffer, byteOffset, byteLength } = getBytes(name);
    return new Int32Array(buffer, byteOffset, byteLength / Int32Array.BYTES_PER_ELEMENT);
  }

  return {
    trackRowIds: getIntegers('trackRowIds'),
    radioFlags: getBytes('radioFlags'),
    playOrder: getIntegers('playOrder'),
    originalOrder: getIntegers('originalOrder'),
  };
}

/** Returns the `items.rowId` of each item of the stored queue, in play order. A track queued twice appears twice. */
export async function queryQueuedTrackRowIds(connection: ServerConnection): Promise<number[]> {
  const { trackRowIds, playOrder } = await queryQueueArrays(connection);
  return Array.from(playOrder, (entryIndex) => trackRowIds[entryIndex]).filter((rowId) => rowId !== undefined);
}
