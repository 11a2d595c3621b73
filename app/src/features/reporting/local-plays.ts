import { sql } from 'kysely';
import type { ServerConnection } from '../../database/server-database';
import type { UserData } from '../../media-server/server-item';
import { insertReport, type ListenReport, queryListenPayload, updateListenPayload } from './pending-reports';

/** Stores the report of a new listen, and locks the track's plays against syncs. Returns the report's id. */
export async function insertListen(
  transaction: ServerConnection,
  trackId: string,
  startedAtMs: number,
): Promise<number> {
  await transaction
    .updateTable('items')
    .set({ playsLockedUntilMs: Number.MAX_SAFE_INTEGER })
    .where('id', '=', trackId)
    .execute();
  return insertReport<ListenReport>(transaction, { kind: 'listen', itemId: trackId, payload: { startedAtMs } });
}

/** Unless a listen of the track is pending, lets a response that is requested after `nowMs` overwrite its plays. */
export async function unlockPlays(transaction: ServerConnection, trackId: string, nowMs: number): Promise<void> {
  await sql`
    update items set playsLockedUntilMs = ${nowMs}
    where id = ${trackId} and not exists (select 1 from pendingReports where itemId = ${trackId} and kind = 'listen')
  `.execute(transaction);
}

/** Marks a listen as counted, and adds its play to the stored track. */
export async function storeCountedPlay(
  transaction: ServerConnection,
  reportId: number,
  trackId: string,
): Promise<void> {
  const { increment, startedAtMs } = await queryListenPayload(transaction, reportId);
  await updateListenPayload(transaction, reportId, { isCounted: true });
  // The baseline also has the plays on other devices since the last sync.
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
