import { sql } from 'kysely';
import { type LibraryItem, queryItemsByRowId } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';

export async function queryTrack(connection: ServerConnection, trackRowId: number): Promise<LibraryItem | null> {
  return (await queryItemsByRowId(connection, [trackRowId])).get(trackRowId) ?? null;
}

/** Returns the path of the track's completed download, relative to `FileStore`. */
export async function queryTrackFilePath(connection: ServerConnection, trackId: string): Promise<string | null> {
  const row = await selectCompletedFiles(connection).select('path').where('trackId', '=', trackId).executeTakeFirst();
  return row?.path ?? null;
}

export async function queryDownloadedRowIds(connection: ServerConnection): Promise<number[]> {
  const { rowIdsJson } = await selectCompletedFiles(connection)
    .innerJoin('items', 'items.id', 'trackFiles.trackId')
    .select(sql<string>`json_group_array(items.rowId)`.as('rowIdsJson'))
    .executeTakeFirstOrThrow();
  return JSON.parse(rowIdsJson) as number[];
}

export function selectCompletedFiles(connection: ServerConnection) {
  return connection.selectFrom('trackFiles').where('trackFiles.state', '=', 'done');
}
