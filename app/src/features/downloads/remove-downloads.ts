import { sql, type SqlBool } from 'kysely';
import type { ServerConnection } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import { splitIntoBatches } from '../../utilities/split-into-batches';
import { TRACK_BATCH_SIZE } from './track-files';

/** The files that no download refers to. After the commit, the caller stops their transfers and deletes them. */
export interface ReleasedFiles {
  trackIds: string[];
  paths: string[];
}

/** Returns the distinct tracks of the downloads `itemIds`. */
export async function queryOwnedTrackIds(connection: ServerConnection, itemIds: string[]): Promise<string[]> {
  const { trackIdsJson } = await connection
    .selectFrom('downloadTracks')
    .select(sql<string>`json_group_array(distinct trackId)`.as('trackIdsJson'))
    .where('downloadItemId', 'in', toSqlList(itemIds))
    .executeTakeFirstOrThrow();
  return JSON.parse(trackIdsJson) as string[];
}

export async function removeDownloads(transaction: ServerConnection, itemIds: string[]): Promise<ReleasedFiles> {
  const trackIds = await queryOwnedTrackIds(transaction, itemIds);
  await transaction.deleteFrom('downloads').where('itemId', 'in', toSqlList(itemIds)).execute();
  return deleteUnreferencedFileRows(transaction, trackIds);
}

/** Deletes the rows of the artwork, and of those of `candidateTrackIds`, that no download contains. */
export async function deleteUnreferencedFileRows(
  transaction: ServerConnection,
  candidateTrackIds: string[],
): Promise<ReleasedFiles> {
  const artworkFiles = await transaction
    .deleteFrom('artworkFiles')
    .where(sql<SqlBool>`not exists (select 1 from downloadImages where imageItemId = artworkFiles.imageItemId)`)
    .returning('path')
    .execute();
  const released: ReleasedFiles = { trackIds: [], paths: artworkFiles.map(({ path }) => path) };
  for (const batch of splitIntoBatches(candidateTrackIds, TRACK_BATCH_SIZE)) {
    const trackFiles = await transaction
      .deleteFrom('trackFiles')
      .where('trackId', 'in', toSqlList(batch))
      .where(sql<SqlBool>`not exists (select 1 from downloadTracks where trackId = trackFiles.trackId)`)
      .returning(['trackId', 'path'])
      .execute();
    for (const { trackId, path } of trackFiles) {
      released.trackIds.push(trackId);
      released.paths.push(path);
    }
  }
  return released;
}
