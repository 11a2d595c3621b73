import { sql } from 'kysely';
import { ITEM_JSON, type LibraryItem, toLibraryItem } from '../../database/library-item';
import { getWordExpressions } from '../../database/search-terms';
import type { ServerConnection } from '../../database/server-database';
import { getSortKey } from '../../database/sort-key';
import type { ItemType } from '../../media-server/server-item';
import { selectDownloadedRowIds } from '../library/list-filter';

export const SEARCH_TYPES: ItemType[] = ['artist', 'album', 'track', 'playlist', 'genre'];
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const GROUP_SIZE = 5;

const HIGHEST_CHARACTER = '\u{10FFFF}';

export interface SearchQuery {
  text: string;
  isDownloadedOnly: boolean;
}

export interface SearchGroup {
  type: ItemType;
  items: LibraryItem[];
  hasMore: boolean;
}

/** Returns the FTS5 expressions of the matches whose name contains all, some and none of the words. */
function getTierExpressions(wordExpressions: string[]): string[] {
  const allWords = `(${wordExpressions.join(' AND ')})`;
  const allWordsInName = `(nameTerms : ${allWords})`;
  const anyWordInName = `(nameTerms : (${wordExpressions.join(' OR ')}))`;
  return [
    allWordsInName,
    ...(wordExpressions.length > 1 ? [`(${allWords} AND ${anyWordInName}) NOT ${allWordsInName}`] : []),
    `${allWords} NOT ${anyWordInName}`,
  ];
}

/**
 * Returns the items that have every word in their name, artist or album, in four tiers: names that equal or start with
 * the text, and names that contain all, some and none of its words. SQLite stops at `limit` instead of ranking every
 * match.
 */
export async function querySearchResults(
  connection: ServerConnection,
  query: SearchQuery,
  { type, offset, limit }: { type: ItemType; offset: number; limit: number },
): Promise<SearchGroup> {
  const text = query.text.slice(0, MAX_QUERY_LENGTH);
  const wordExpressions = getWordExpressions(type, text);
  if (wordExpressions.length === 0) {
    return { type, items: [], hasMore: false };
  }
  const sortKey = getSortKey(text);
  const hasPrefix = sql`items.nameSortKey between ${sortKey} and ${sortKey + HIGHEST_CHARACTER}`;
  const isAvailable = query.isDownloadedOnly
    ? sql`+items.rowId in (${selectDownloadedRowIds(type)})`
    : sql`items.removedAtMs is null`;
  const isPrefixMatch = sql`(items.removedAtMs is null and ${hasPrefix})`;
  const selectWordMatches = (expression: string) => sql`
    select items.rowId from itemSearch(${expression}) cross join items on items.rowId = itemSearch.rowid
    where ${isAvailable} and not ${isPrefixMatch}`;

  const { rows } = await sql<{ itemJson: string }>`
    select ${ITEM_JSON} as itemJson from (
      select * from (
        select rowId from items where type = ${type} and ${isPrefixMatch} and ${isAvailable}
        order by nameSortKey limit ${offset + limit + 1})
      union all ${sql.join(getTierExpressions(wordExpressions).map(selectWordMatches), sql` union all `)}
      limit ${limit + 1} offset ${offset}
    ) as matches cross join items on items.rowId = matches.rowId`.execute(connection);
  return { type, items: rows.slice(0, limit).map(toLibraryItem), hasMore: rows.length > limit };
}

/** Returns the groups that have results. */
export async function querySearchGroups(connection: ServerConnection, query: SearchQuery): Promise<SearchGroup[]> {
  const groups = await Promise.all(
    SEARCH_TYPES.map((type) => querySearchResults(connection, query, { type, offset: 0, limit: GROUP_SIZE })),
  );
  return groups.filter((group) => group.items.length > 0);
}
