import { sql, type Transaction } from 'kysely';
import type { ServerItem } from '../media-server/server-item';
import { reattachItems } from './detached-items';
import { type ItemRow, toItemRow } from './item-row';
import type { ServerSchema } from './server-database';
import { toSqlList } from './sql-values';

/** The number of items whose conversion keeps one JavaScript task under 50 ms. */
export const UPSERT_BATCH_SIZE = 500;

/** The columns that the phone also changes, each with the column that locks it against older responses. */
const USER_DATA_LOCK_COLUMNS = {
  isFavorite: 'favoriteLockedUntilMs',
  playCount: 'playsLockedUntilMs',
  lastPlayedAtMs: 'playsLockedUntilMs',
};

/**
 * Inserts or updates `items`, and clears their `removedAtMs`. Returns their row ids, keyed by item id.
 * `requestedAtMs` is when the request that returned them was sent: user data changed since then is kept.
 */
export async function upsertItems(
  transaction: Transaction<ServerSchema>,
  items: ServerItem[],
  requestedAtMs: number,
): Promise<Map<string, number>> {
  const itemRows = items.map(toItemRow);
  if (!itemRows[0]) {
    return new Map();
  }
  await reattachItems(transaction, itemRows);

  const columns = Object.keys(itemRows[0]) as (keyof ItemRow)[];
  const overwrittenColumns = columns.filter((column) => column !== 'id' && !(column in USER_DATA_LOCK_COLUMNS));
  const idsWithoutUserData = toSqlList(items.filter((item) => item.userData === null).map((item) => item.id));
  const userDataAssignments = Object.entries(USER_DATA_LOCK_COLUMNS).map(
    ([column, lockColumn]) => sql`${sql.raw(column)} = case
      when items.${sql.raw(lockColumn)} >= ${requestedAtMs} or items.id in ${idsWithoutUserData}
      then items.${sql.raw(column)} else excluded.${sql.raw(column)} end`,
  );

  // One JSON parameter is much faster to compile and bind than one parameter for each value.
  // `parsedRows` parses each row once instead of once for each column.
  const { rows } = await sql<{ id: string; rowId: number }>`
    with parsedRows as materialized (
      select jsonb(value) as value from json_each(${JSON.stringify(itemRows.map((row) => Object.values(row)))}))
    insert into items (${sql.raw(columns.join(', '))})
    select ${sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '))}
    from parsedRows where true
    on conflict (id) do update set
      ${sql.raw(overwrittenColumns.map((column) => `${column} = excluded.${column}`).join(', '))},
      removedAtMs = null,
      ${sql.join(userDataAssignments)}
    returning id, rowId`.execute(transaction);
  return new Map(rows.map((row) => [row.id, row.rowId]));
}
