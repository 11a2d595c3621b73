import { sql } from 'kysely';
import type { LibraryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { isCredit } from '../../media-server/server-item';
import { getCreditAlbumsQuery } from '../library/detail-queries';
import { planSortedRows } from '../library/list-queries';

/** Returns the ids to download for `item`: an artist's or a genre's albums in screen order, else its own. */
export async function queryDownloadableIds(connection: ServerConnection, item: LibraryItem): Promise<string[]> {
  if (!isCredit(item)) {
    return [item.id];
  }
  const albumRows = await planSortedRows(connection, getCreditAlbumsQuery(item, false));
  const { rows } = await sql<{ id: string }>`
    select (select id from items where items.rowId = album.rowId) as id from (${albumRows}) as album
  `.execute(connection);
  return rows.map(({ id }) => id);
}
