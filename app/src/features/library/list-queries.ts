import { type RawBuilder, sql } from 'kysely';
import { ITEM_JSON, type LibraryItem, toLibraryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { getRestrictions, type ListFilter, planFilteredItems } from './list-filter';

export const PAGE_SIZE = 100;

export const LIBRARY_SORTS = ['name', 'dateAdded', 'year', 'artist'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export interface ListQuery extends ListFilter {
  /** `lastPlayed` and `playCount` also omit the items that were never played. */
  sort: LibrarySort | 'lastPlayed' | 'playCount';
  isDescending: boolean;
}

/** A position in a list. It stays valid when rows are added or removed around it. */
export interface ListCursor {
  sortKey: string | number;
  rowId: number;
}

export interface PageRequest {
  /** The page excludes the row at `cursor`. `null` is the start of the list. */
  cursor: ListCursor | null;
  direction: 'next' | 'previous';
  limit?: number;
}

export interface ListPage {
  items: LibraryItem[];
  /** `null` at the start of the list. */
  previousCursor: ListCursor | null;
  /** `null` at the end of the list. */
  nextCursor: ListCursor | null;
}

const SORTS: Record<ListQuery['sort'], { column: string; condition?: string }> = {
  name: { column: 'nameSortKey' },
  dateAdded: { column: 'dateAddedMs' },
  year: { column: 'yearSortKey' },
  artist: { column: 'artistSortKey' },
  lastPlayed: { column: 'lastPlayedAtMs', condition: 'lastPlayedAtMs is not null' },
  playCount: { column: 'playCount', condition: 'playCount > 0' },
};

/** Returns a query of `rowId` and `sortKey` for the rows of `query` after `cursor`, in order. */
export async function planSortedRows(
  connection: ServerConnection,
  query: ListQuery,
  cursor: ListCursor | null = null,
): Promise<RawBuilder<unknown>> {
  const { column, condition = 'true' } = SORTS[query.sort];
  const [direction, comparison] = query.isDescending ? ['desc', '<'] : ['asc', '>'];
  const cursorCondition = cursor
    ? sql`${sql.raw(`(items.${column}, items.rowId) ${comparison}`)} (${cursor.sortKey}, ${cursor.rowId})`
    : sql`true`;
  return sql`select items.rowId, ${sql.raw(`items.${column}`)} as sortKey
    from ${await planFilteredItems(connection, query)} and ${sql.raw(condition)} and ${cursorCondition}
    order by ${sql.raw(`items.${column} ${direction}, items.rowId ${direction}`)}`;
}

export async function queryListPage(
  connection: ServerConnection,
  query: ListQuery,
  request: PageRequest,
): Promise<ListPage> {
  const { cursor, limit = PAGE_SIZE } = request;
  const isForward = request.direction === 'next';
  const isDescending = isForward ? query.isDescending : !query.isDescending;
  const sortedRows = await planSortedRows(connection, { ...query, isDescending }, cursor);
  const direction = sql.raw(isDescending ? 'desc' : 'asc');
  // One extra row shows whether another page follows.
  const { rows } = await sql<ListCursor & { itemJson: string }>`
    select ${ITEM_JSON} as itemJson, page.sortKey, page.rowId
    from (${sortedRows} limit ${limit + 1}) as page cross join items on items.rowId = page.rowId
    order by page.sortKey ${direction}, page.rowId ${direction}`.execute(connection);

  const pageRows = rows.slice(0, limit);
  const nearCursor = cursor && (toCursor(pageRows[0]) ?? cursor);
  const farCursor = rows.length > limit ? toCursor(pageRows.at(-1)) : null;
  const items = pageRows.map(toLibraryItem);
  return isForward
    ? { items, previousCursor: nearCursor, nextCursor: farCursor }
    : { items: items.reverse(), previousCursor: farCursor, nextCursor: nearCursor };
}

function toCursor(row: ListCursor | undefined): ListCursor | null {
  return row ? { sortKey: row.sortKey, rowId: row.rowId } : null;
}

export async function queryFirstItems(
  connection: ServerConnection,
  query: ListQuery,
  limit: number,
): Promise<LibraryItem[]> {
  return (await queryListPage(connection, query, { cursor: null, direction: 'next', limit })).items;
}

/** Counts from the restrictions' own indexes where it can, which avoids reading a row of `items` for each match. */
export async function queryListCount(connection: ServerConnection, filter: ListFilter): Promise<number> {
  const [restriction, ...otherRestrictions] = getRestrictions(filter);
  const query =
    restriction && !filter.isDownloadedOnly
      ? sql<{ itemCount: number }>`
          with matches (rowId) as (${restriction.rowIds})
          select count(*) as itemCount from matches
          where rowId not in (select rowId from items where removedAtMs is not null)
            ${sql.join(
              otherRestrictions.map(({ rowIds }) => sql`and +rowId in (${rowIds})`),
              sql` `,
            )}`
      : sql<{ itemCount: number }>`select count(*) as itemCount from ${await planFilteredItems(connection, filter)}`;
  return (await query.execute(connection)).rows[0]?.itemCount ?? 0;
}

export const INDEX_LETTERS = [...'#ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** No row has this id, so it identifies a cursor from `getLetterCursor`. */
export const LETTER_CURSOR_ROW_ID = 0;

/** Returns the cursor just before the names that start with `letter`. `#` stands for digits and symbols. */
export function getLetterCursor(letter: string, isDescending: boolean): ListCursor {
  const firstKey = letter === '#' ? '' : letter.toLowerCase();
  const followingKey = letter === '#' ? 'a' : String.fromCharCode(firstKey.charCodeAt(0) + 1);
  return { sortKey: isDescending ? followingKey : firstKey, rowId: LETTER_CURSOR_ROW_ID };
}
