import { sql } from 'kysely';
import type { ItemRow } from './item-row';
import type { ServerConnection } from './server-database';

// A rebuilt server can give an old id to another item. A detached row has a prefixed id, which no server can send
// because `readId` refuses a colon. It keeps its downloads, queue entries and reports, and takes the id of the server's
// item that has the same tags. The schema copies each change of an id to the rows that refer to it.

const DETACHED_ID_PREFIX = 'detached:';

/** A `glob` pattern. It is a literal, because SQLite matches the index `detachedItems` by the text of its condition. */
export const DETACHED_ID_PATTERN = sql.lit(`${DETACHED_ID_PREFIX}*`);

/** Server versions measure the duration of a lossy file differently. */
const DURATION_TOLERANCE_MS = 2000;

interface Match {
  rowId: number;
  itemId: string;
  imageItemId: string | null;
  detachedImageItemId: string | null;
}

export function isDetachedId(itemId: string): boolean {
  return itemId.startsWith(DETACHED_ID_PREFIX);
}

/** Detaches and hides every item. `rebuildId` keeps the ids of two rebuilds apart. */
export async function detachItems(transaction: ServerConnection, rebuildId: string, nowMs: number): Promise<void> {
  const idColumns = [
    ['items', 'id'],
    ['items', 'albumId'],
    ['items', 'imageItemId'],
    ['artworkFiles', 'imageItemId'],
    ['downloadImages', 'imageItemId'],
  ] as const;
  const prefix = `${DETACHED_ID_PREFIX}${rebuildId}:`;
  for (const [table, columnName] of idColumns) {
    const column = sql.ref(columnName);
    await sql`
      update ${sql.table(table)} set ${column} = ${prefix} || ${column}
      where ${column} not glob ${DETACHED_ID_PATTERN}`.execute(transaction);
  }
  await transaction.updateTable('items').set({ removedAtMs: nowMs }).where('removedAtMs', 'is', null).execute();
}

/** Gives the id of each of `itemRows` that is not stored to one detached row with the same tags. */
export async function reattachItems(transaction: ServerConnection, itemRows: ItemRow[]): Promise<void> {
  const matches = selectDistinctMatches(await queryMatches(transaction, itemRows));
  if (matches.length === 0) {
    return;
  }
  const matchList = sql`json_each(${JSON.stringify(matches)})`;
  await sql`
    update items set id = value ->> 'itemId' from ${matchList}
    where items.rowId = value ->> 'rowId'`.execute(transaction);
  for (const table of ['artworkFiles', 'downloadImages']) {
    await sql`
      update or ignore ${sql.table(table)} set imageItemId = value ->> 'imageItemId' from ${matchList}
      where imageItemId = value ->> 'detachedImageItemId'`.execute(transaction);
  }
}

/** Among copies with the same tags, those whose id has not changed come first. */
async function queryMatches(connection: ServerConnection, itemRows: ItemRow[]): Promise<Match[]> {
  const detachedItems = sql`items indexed by detachedItems where items.id glob ${DETACHED_ID_PATTERN}`;
  const { rows: firstRows } = await sql`select 1 from ${detachedItems} limit 1`.execute(connection);
  if (firstRows.length === 0) {
    return [];
  }
  const { rows } = await sql<Match>`
    select items.rowId, items.imageItemId as detachedImageItemId,
      value ->> 'id' as itemId, value ->> 'imageItemId' as imageItemId
    from json_each(${JSON.stringify(itemRows)}) cross join ${detachedItems}
      and items.type = value ->> 'type'
      and items.nameSortKey = value ->> 'nameSortKey'
      and items.artistName is value ->> 'artistName'
      and items.albumName is value ->> 'albumName'
      and coalesce(items.discNumber, 1) = coalesce(value ->> 'discNumber', 1)
      and items.trackNumber is value ->> 'trackNumber'
      and items.year is value ->> 'year'
      and (items.type != 'track'
        or abs(coalesce(items.durationMs - (value ->> 'durationMs'), 0)) <= ${DURATION_TOLERANCE_MS})
      and not exists (select 1 from items as stored where stored.id = value ->> 'id')
    order by items.id glob '*:' || itemId desc, items.rowId`.execute(connection);
  return rows;
}

/** Keeps the first match of each row and of each item. */
function selectDistinctMatches(matches: Match[]): Match[] {
  const matchesByRowId = new Map<number, Match>();
  const matchedItemIds = new Set<string>();
  for (const match of matches) {
    if (!matchesByRowId.has(match.rowId) && !matchedItemIds.has(match.itemId)) {
      matchesByRowId.set(match.rowId, match);
      matchedItemIds.add(match.itemId);
    }
  }
  return [...matchesByRowId.values()];
}
