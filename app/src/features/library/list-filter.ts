import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { LinkKind } from '../../database/schema/library-tables';
import type { ServerConnection } from '../../database/server-database';
import { getLinkKey } from '../../database/sort-key';
import type { ItemType } from '../../media-server/server-item';

export interface ListFilter {
  type: ItemType;
  genreName?: string | null;
  /** Keeps the items that credit `name` in one of the roles `kinds`. */
  credit?: { name: string; kinds: LinkKind[] };
  libraryId?: string | null;
  isFavoritesOnly?: boolean;
  /** Keeps what can play offline, even if the server has since removed it. */
  isDownloadedOnly: boolean;
}

/** One condition in two equivalent forms: a subquery of the matching row ids, and a test of one row. */
interface Restriction {
  rowIds: RawBuilder<unknown>;
  matchesRow: RawBuilder<unknown>;
  /** Below this many matches, sorting them all is faster than testing rows in index order until a page is full. */
  sparseRowCount: number;
}

const SPARSE_ROW_COUNT = 2000;
const SPARSE_DERIVED_ROW_COUNT = 300;

function getLinkRestriction(type: ItemType, name: string, kinds: LinkKind[]): Restriction {
  const rowIds = sql`select distinct itemRowId from itemLinks
    where itemLinks.linkKey = ${getLinkKey(name)} and itemType = ${type} and kind in (${sql.join(kinds)})`;
  return { rowIds, matchesRow: sql`exists (${rowIds} and itemRowId = items.rowId)`, sparseRowCount: SPARSE_ROW_COUNT };
}

/** Selects the artists or genres that the rows of `sourceRowIds` link to. */
function selectLinkedRowIds(type: 'artist' | 'genre', sourceRowIds: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select distinct linked.rowId from items as source
    cross join json_each(source.links) as link
    cross join items as linked indexed by itemsByLinkKey on linked.linkKey = link.value ->> 1 and linked.type = ${type}
    where source.rowId in (${sourceRowIds}) and (link.value ->> 0 = 'genre') = (linked.type = 'genre')`;
}

/** Servers rarely tag artists, so an artist has the genres of its albums. */
function getArtistGenreRestriction(genreName: string): Restriction {
  const albumRowIds = getLinkRestriction('album', genreName, ['genre']).rowIds;
  return {
    rowIds: selectLinkedRowIds('artist', albumRowIds),
    matchesRow: sql`exists (
      select 1 from itemLinks as credit where credit.linkKey = items.linkKey and credit.itemType = 'album'
        and credit.kind != 'genre' and exists (${albumRowIds} and itemRowId = credit.itemRowId))`,
    sparseRowCount: SPARSE_DERIVED_ROW_COUNT,
  };
}

export function selectDownloadedRowIds(type: ItemType): RawBuilder<unknown> {
  const tracks = sql`trackFiles cross join items as track on track.id = trackFiles.trackId and trackFiles.state = 'done'`;
  switch (type) {
    case 'track':
      return sql`select track.rowId from ${tracks}`;
    case 'album':
      return sql`select rowId from items where id in (select track.albumId from ${tracks})`;
    case 'playlist':
      return sql`select rowId from items
        where id in (select itemId from downloads where itemType = 'playlist' and readyTrackCount > 0)`;
    case 'artist':
    case 'genre':
      // A name whose id has changed also has a removed row, so this selects one row for each name.
      return sql`select (
          select rowId from items indexed by itemsByLinkKey where linkKey = credit.linkKey and type = credit.type
          order by removedAtMs desc nulls first limit 1)
        from items as credit where credit.rowId in (${selectLinkedRowIds(type, selectDownloadedRowIds('track'))})`;
  }
}

export function getRestrictions({ type, genreName, credit, libraryId, isFavoritesOnly }: ListFilter): Restriction[] {
  const restrictions: Restriction[] = [];
  if (credit) {
    // One artist has few items, so counting them first would only add a query.
    restrictions.push({ ...getLinkRestriction(type, credit.name, credit.kinds), sparseRowCount: Infinity });
  }
  if (isFavoritesOnly) {
    const rowIds = sql`select rowId from items where isFavorite = 1 and type = ${type}`;
    restrictions.push({ rowIds, matchesRow: sql`+items.isFavorite = 1`, sparseRowCount: SPARSE_ROW_COUNT });
  }
  if (genreName) {
    restrictions.push(
      type === 'artist' ? getArtistGenreRestriction(genreName) : getLinkRestriction(type, genreName, ['genre']),
    );
  }
  if (libraryId && type !== 'playlist') {
    const rowIds = sql`select itemRowId from libraryItems where libraryId = ${libraryId} and itemType = ${type}`;
    restrictions.push({
      rowIds,
      matchesRow: sql`exists (${rowIds} and itemRowId = items.rowId)`,
      sparseRowCount: SPARSE_ROW_COUNT,
    });
  }
  return restrictions;
}

async function findSparseRestriction(
  connection: ServerConnection,
  restrictions: Restriction[],
): Promise<Restriction | null> {
  for (const restriction of restrictions) {
    if (restriction.sparseRowCount === Infinity) {
      return restriction;
    }
    const { rows } = await sql`${restriction.rowIds} limit 1 offset ${restriction.sparseRowCount}`.execute(connection);
    if (rows.length === 0) {
      return restriction;
    }
  }
  return null;
}

/**
 * Returns the `items where ...` part of a query for `filter`. SQLite cannot estimate how many rows a genre has, so
 * this counts them and picks the plan: a rare genre drives the query, and a common one is tested in index order.
 */
export async function planFilteredItems(
  connection: ServerConnection,
  filter: ListFilter,
): Promise<RawBuilder<SqlBool>> {
  const restrictions = getRestrictions(filter);
  const sparseRestriction = filter.isDownloadedOnly ? null : await findSparseRestriction(connection, restrictions);
  const drivingRowIds = filter.isDownloadedOnly ? selectDownloadedRowIds(filter.type) : sparseRestriction?.rowIds;
  const conditions = [
    sql`items.type = ${filter.type}`,
    ...(filter.isDownloadedOnly ? [] : [sql`items.removedAtMs is null`]),
    ...restrictions
      .filter((restriction) => restriction !== sparseRestriction)
      .map((restriction) => restriction.matchesRow),
  ];
  const allConditions = sql.join(conditions, sql` and `);
  return drivingRowIds
    ? sql`items not indexed where items.rowId in (${drivingRowIds}) and ${allConditions}`
    : sql`items where ${allConditions}`;
}
