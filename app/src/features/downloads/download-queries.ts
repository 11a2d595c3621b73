import { type InferResult, sql } from 'kysely';
import { ITEM_JSON, type LibraryItem, queryItem, toLibraryItem } from '../../database/library-item';
import type { DownloadFailureReason, DownloadState } from '../../database/schema/download-tables';
import type { ServerConnection } from '../../database/server-database';
import type { SqlBoolean } from '../../database/sql-values';
import { isCredit } from '../../media-server/server-item';
import { CURRENT_TRACK_IDS, selectOwnerIds } from './download-sql';

/** A track counts once, however many downloads or playlist entries contain it. */
export interface DownloadSummary {
  sizeBytes: number;
  trackCount: number;
  readyTrackCount: number;
  failedTrackCount: number;
}

/** Its `sizeBytes` covers its tracks, shared ones included, and no artwork. */
export interface Download extends DownloadSummary {
  item: LibraryItem;
  state: DownloadState;
  /** The reason of the first failed track. */
  failureReason: DownloadFailureReason | null;
  /**
   * True when `updateDownload` would change its tracks, which includes an artist or a genre with an album that is not
   * downloaded. False while tracks are pending.
   */
  hasChanged: boolean;
}

const FAILURE_REASON = sql<DownloadFailureReason | null>`case when downloads.failedTrackCount > 0 then (
  select failureReason from downloadTracks cross join trackFiles on trackFiles.trackId = downloadTracks.trackId
  where downloadItemId = downloads.itemId and failureReason is not null order by trackIndex limit 1) end`;

/** An item that the server has removed or emptied has no update: the download is all that remains of it. */
const HAS_CHANGED = sql<SqlBoolean>`case when downloads.state in ('done', 'failed') then exists (
  select 1 from items as owner where owner.id = downloads.itemId and owner.removedAtMs is null
    and ${CURRENT_TRACK_IDS} not in ('[]', (
      select json_group_array(trackId order by trackIndex) from downloadTracks where downloadItemId = owner.id))
  ) else 0 end`;

/** Returns the totals of all downloads. `sizeBytes` includes artwork. */
export function queryDownloadSummary(connection: ServerConnection): Promise<DownloadSummary> {
  return connection.selectFrom('downloadTotals').selectAll().executeTakeFirstOrThrow();
}

/** Returns downloads, newest first. */
export async function queryDownloadPage(
  connection: ServerConnection,
  { offset, limit }: { offset: number; limit: number },
): Promise<Download[]> {
  const rows = await selectDownloads(connection)
    .orderBy(sql`downloads.createdAtMs desc, downloads.rowid desc`)
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(toDownload);
}

/** Returns the download of `itemId`, or the sum of an artist's or a genre's downloaded albums, or `null`. */
export async function queryDownload(connection: ServerConnection, itemId: string): Promise<Download | null> {
  const item = await queryItem(connection, itemId);
  if (item && isCredit(item)) {
    return queryCreditDownload(connection, item);
  }
  const row = await selectDownloads(connection).where('downloads.itemId', '=', itemId).executeTakeFirst();
  return row ? toDownload(row) : null;
}

function selectDownloads(connection: ServerConnection) {
  return connection
    .selectFrom('downloads')
    .innerJoin('items', 'items.id', 'downloads.itemId')
    .select(['state', 'sizeBytes', 'trackCount', 'readyTrackCount', 'failedTrackCount'])
    .select([ITEM_JSON.as('itemJson'), FAILURE_REASON.as('failureReason'), HAS_CHANGED.as('hasChanged')]);
}

function toDownload({ itemJson, ...row }: InferResult<ReturnType<typeof selectDownloads>>[number]): Download {
  return { ...row, item: toLibraryItem({ itemJson }), hasChanged: row.hasChanged === 1 };
}

async function queryCreditDownload(connection: ServerConnection, item: LibraryItem): Promise<Download | null> {
  const albumIds = selectOwnerIds(item);
  const { rows } = await sql<Omit<Download, 'item' | 'hasChanged'> & { hasChanged: SqlBoolean }>`
    select sum(sizeBytes) as sizeBytes, sum(trackCount) as trackCount,
      sum(readyTrackCount) as readyTrackCount, sum(failedTrackCount) as failedTrackCount,
      case
        when max(state = 'downloading') then 'downloading'
        when max(state = 'queued') then 'queued'
        when max(state = 'failed') then 'failed'
        else 'done' end as state,
      min(${FAILURE_REASON}) as failureReason,
      case when max(state in ('queued', 'downloading')) then 0 else exists (
        select 1 from items left join downloads on downloads.itemId = items.id
        where items.id in ${albumIds} and items.removedAtMs is null and (downloads.itemId is null or ${HAS_CHANGED})
      ) end as hasChanged
    from downloads where itemId in ${albumIds} having count(*) > 0`.execute(connection);
  return rows[0] ? { ...rows[0], item, hasChanged: rows[0].hasChanged === 1 } : null;
}

export function isDownloadPending(download: Download | null): boolean {
  return download?.state === 'queued' || download?.state === 'downloading';
}
