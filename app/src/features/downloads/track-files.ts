import { type Selectable, sql, type Updateable } from 'kysely';
import type { DownloadFailureReason, DownloadQuality, TrackFilesTable } from '../../database/schema/download-tables';
import type { ServerConnection, ServerDatabase } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import { AbortError } from '../../utilities/abort-error';
import { splitIntoBatches } from '../../utilities/split-into-batches';

/** The number of tracks that keeps one statement well under 50 ms. */
export const TRACK_BATCH_SIZE = 250;

type TrackFileChanges = Updateable<TrackFilesTable>;

/** A failed track keeps no file. */
export function getFailureChanges(failureReason: DownloadFailureReason): TrackFileChanges {
  return { state: 'failed', failureReason, path: '', sizeBytes: 0, sourceVersion: null };
}

/** Rejects with `AbortError` when the last download of `trackId` has been deleted. */
export function queryTrackFile(connection: ServerConnection, trackId: string): Promise<Selectable<TrackFilesTable>> {
  return connection
    .selectFrom('trackFiles')
    .selectAll()
    .where('trackId', '=', trackId)
    .executeTakeFirstOrThrow(() => new AbortError());
}

/** Rejects with `AbortError` when the last download of `trackId` has been deleted. */
export async function updateTrackFile(
  database: ServerDatabase,
  trackId: string,
  changes: TrackFileChanges,
): Promise<void> {
  await database.runTransaction(changes.state ? ['downloads'] : [], (transaction) =>
    transaction
      .updateTable('trackFiles')
      .set(changes)
      .where('trackId', '=', trackId)
      .returning('trackId')
      .executeTakeFirstOrThrow(() => new AbortError()),
  );
}

/** Marks the oldest pending track as `downloading` and returns its id. */
export function claimNextTrack(database: ServerDatabase, runningTrackIds: string[]): Promise<string | null> {
  return database.runTransaction(['downloads'], async (transaction) => {
    // A row is `downloading` without running when the write of its result failed.
    const { rows } = await sql<{ trackId: string }>`
      update trackFiles set state = 'downloading' where rowid = (
        select rowid from trackFiles
        where state in ('downloading', 'queued') and trackId not in ${toSqlList(runningTrackIds)}
        order by state, rowid limit 1)
      returning trackId`.execute(transaction);
    return rows[0]?.trackId ?? null;
  });
}

export async function queryFailedTrackIds(connection: ServerConnection): Promise<string[]> {
  const rows = await connection.selectFrom('trackFiles').select('trackId').where('state', '=', 'failed').execute();
  return rows.map(({ trackId }) => trackId);
}

/** Queues those of `trackIds` that have failed. */
export function requeueFailedTracks(
  database: ServerDatabase,
  trackIds: string[],
  quality: DownloadQuality,
): Promise<void> {
  return database.runTransaction(['downloads'], async (transaction) => {
    for (const batch of splitIntoBatches(trackIds, TRACK_BATCH_SIZE)) {
      await transaction
        .updateTable('trackFiles')
        .set({ state: 'queued', failureReason: null, quality })
        .where('trackId', 'in', toSqlList(batch))
        .where('failureReason', 'is not', null)
        .execute();
    }
  });
}
