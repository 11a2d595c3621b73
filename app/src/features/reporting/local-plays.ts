import { sql } from 'kysely';
import type { ServerConnection } from '../../database/server-database';
import type { UserData } from '../../media-server/server-item';
import { queryListenPayload, updateListenPayload } from './pending-reports';

/** Marks a listen as counted, and adds its play to the stored track. */
export async function storeCountedPlay(
  transaction: ServerConnection,
  reportId: number,
  trackId: string,
): Promise<void> {
  const { increment, startedAtMs } = await queryListenPayload(transaction, reportId);
  await updateListenPayload(transaction, reportId, { isCounted: true });
  // After the start report, a sync can already have stored a count that includes this listen.
  const playCount = increment ? increment.baseline.playCount + 1 : sql<number>`playCount + 1`;
  await transaction
    .updateTable('items')
    .set({ playCount, lastPlayedAtMs: startedAtMs })
    .where('id', '=', trackId)
    .execute();
}

/** Stores the server's plays of a track, plus the counted listens that are still pending. */
export async function storeServerPlays(
  transaction: ServerConnection,
  trackId: string,
  userData: UserData,
): Promise<void> {
  const pendingPlays = await transaction
    .selectFrom('pendingReports')
    .select([
      sql<number>`count(*)`.as('playCount'),
      sql<number | null>`max(payload ->> 'startedAtMs')`.as('lastPlayedAtMs'),
    ])
    .where('itemId', '=', trackId)
    .where(sql`payload ->> 'isCounted'`, '=', 1)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('items')
    .set({
      playCount: userData.playCount + pendingPlays.playCount,
      lastPlayedAtMs: pendingPlays.lastPlayedAtMs ?? userData.lastPlayedAtMs,
    })
    .where('id', '=', trackId)
    .execute();
}
