import { sql, type SqlBool } from 'kysely';
import { DETACHED_ID_PATTERN } from '../../database/detached-items';
import type { ServerConnection } from '../../database/server-database';
import { toSqlList } from '../../database/sql-values';
import type { UserData } from '../../media-server/server-item';

/** A request that adds one to a play count. It is stored first, so that a retry can tell whether it arrived. */
export interface Increment {
  /** The server's user data before the request. */
  baseline: UserData;
  sentAtMs: number;
}

export interface ListenPayload {
  startedAtMs: number;
  /** True once the listen has reached the played threshold. */
  isCounted?: boolean;
  increment?: Increment;
  /** True once the start report is known to have raised the count. */
  isStartConfirmed?: boolean;
  /** Set from the start report until the server has answered the stop report. */
  openPlaySessionId?: string | null;
  /** The server's user data when the undo was first sent. */
  undoneUserData?: UserData;
}

interface StoredReport<Kind, Payload> {
  id: number;
  kind: Kind;
  itemId: string;
  payload: Payload;
  attemptCount: number;
}

export type FavoriteReport = StoredReport<'favorite', { isFavorite: boolean }>;
export type ListenReport = StoredReport<'listen', ListenPayload>;
export type PendingReport = FavoriteReport | ListenReport;

/** Returns the new report's id. */
export async function insertReport<Report extends PendingReport>(
  transaction: ServerConnection,
  { kind, itemId, payload }: Pick<Report, 'kind' | 'itemId' | 'payload'>,
): Promise<number> {
  const { id } = await transaction
    .insertInto('pendingReports')
    .values({ kind, itemId, payload: JSON.stringify(payload) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function queryListenPayload(connection: ServerConnection, reportId: number): Promise<ListenPayload> {
  const { payload } = await connection
    .selectFrom('pendingReports')
    .select('payload')
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow();
  return JSON.parse(payload) as ListenPayload;
}

export async function updateListenPayload(
  transaction: ServerConnection,
  reportId: number,
  changes: Partial<ListenPayload>,
): Promise<void> {
  for (const [field, value] of Object.entries(changes)) {
    await transaction
      .updateTable('pendingReports')
      .set({ payload: sql`json_set(payload, ${`$.${field}`}, json(${JSON.stringify(value)}))` })
      .where('id', '=', reportId)
      .execute();
  }
}

/** An `Increment` can be verified only if no later listen has changed the same track's count. */
const IS_FIRST_OF_ITEM = sql<SqlBool>`not exists (
  select 1 from pendingReports as earlier
  where earlier.itemId = pendingReports.itemId and earlier.kind = pendingReports.kind
    and earlier.id < pendingReports.id)`;

/**
 * Returns the oldest favorite, or else the oldest listen, that no report of the same kind and item precedes. The report
 * of a detached item waits for the item's new id.
 */
export async function queryNextReport(
  connection: ServerConnection,
  { excludedIds, itemId }: { excludedIds: number[]; itemId?: string },
): Promise<PendingReport | null> {
  const reports = connection.selectFrom('pendingReports').selectAll();
  const row = await (itemId === undefined ? reports : reports.where('itemId', '=', itemId))
    .where('id', 'not in', toSqlList(excludedIds))
    .where(sql<SqlBool>`itemId not glob ${DETACHED_ID_PATTERN}`)
    .where(IS_FIRST_OF_ITEM)
    .orderBy('kind')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return row ? ({ ...row, payload: JSON.parse(row.payload) as PendingReport['payload'] } as PendingReport) : null;
}

export async function queryIsFirstOfItem(connection: ServerConnection, reportId: number): Promise<boolean> {
  const row = await connection
    .selectFrom('pendingReports')
    .select('id')
    .where('id', '=', reportId)
    .where(IS_FIRST_OF_ITEM)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false if a newer report has already replaced this one. */
export async function deleteReport(transaction: ServerConnection, reportId: number): Promise<boolean> {
  const rows = await transaction.deleteFrom('pendingReports').where('id', '=', reportId).returning('id').execute();
  return rows.length > 0;
}
