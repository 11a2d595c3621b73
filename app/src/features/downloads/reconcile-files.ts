import { sql } from 'kysely';
import type { ServerConnection } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import type { DownloadContext } from './download-context';
import { getFailureChanges, TRACK_BATCH_SIZE } from './track-files';

type FileTable = 'trackFiles' | 'artworkFiles';

const ROW_ID = sql<number>`rowid`;

/**
 * Makes the database and the server's directory agree after a kill or a restored backup: interrupted tracks are
 * queued, missing tracks fail, missing artwork becomes pending, and orphaned files are deleted. No transfer may run.
 */
export async function reconcileFiles({ session, adapters }: DownloadContext): Promise<void> {
  const { database, serverId } = session;
  const entries = await adapters.fileStore.listFiles(serverId);
  const orphanSizesByPath = new Map(entries.map(({ name, sizeBytes }) => [`${serverId}/${name}`, sizeBytes]));

  for (const table of ['trackFiles', 'artworkFiles'] as const) {
    let files = await queryFiles(database.reader, table, 0);
    while (files.length > 0) {
      const missingRowIds: number[] = [];
      for (const { rowId, path, sizeBytes, isComplete } of files) {
        if (isComplete && orphanSizesByPath.get(path) !== sizeBytes) {
          missingRowIds.push(rowId);
        } else {
          orphanSizesByPath.delete(path);
        }
      }
      if (missingRowIds.length > 0) {
        await database.runTransaction(['downloads'], (transaction) => markMissing(transaction, table, missingRowIds));
      }
      files = await queryFiles(database.reader, table, files.at(-1)?.rowId ?? 0);
    }
  }

  await database.runTransaction([], (transaction) =>
    transaction.updateTable('trackFiles').set({ state: 'queued' }).where('state', '=', 'downloading').execute(),
  );
  for (const path of orphanSizesByPath.keys()) {
    await adapters.fileStore.deletePath(path);
  }
}

function queryFiles(connection: ServerConnection, table: FileTable, afterRowId: number) {
  const isComplete = table === 'trackFiles' ? sql<number>`state = 'done'` : sql<number>`true`;
  return connection
    .selectFrom(table)
    .select([ROW_ID.as('rowId'), 'path', 'sizeBytes', isComplete.as('isComplete')])
    .where(ROW_ID, '>', afterRowId)
    .where('path', '!=', '')
    .orderBy(ROW_ID)
    .limit(TRACK_BATCH_SIZE)
    .execute();
}

async function markMissing(transaction: ServerConnection, table: FileTable, rowIds: number[]): Promise<void> {
  if (table === 'trackFiles') {
    const changes = getFailureChanges('fileMissing');
    await transaction.updateTable(table).set(changes).where(ROW_ID, 'in', toSqlList(rowIds)).execute();
  } else {
    await transaction.deleteFrom(table).where(ROW_ID, 'in', toSqlList(rowIds)).execute();
  }
}
