import type { LibraryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { getSortKey } from '../../database/sort-key';
import { MAX_QUERY_LENGTH, querySearchResults, SEARCH_TYPES, type SearchQuery } from '../search/search-queries';

/** The word between a title and its artist in a spoken request, in each of the app's languages. */
const ARTIST_PREPOSITION = / (?:by |de |dels? |por |d['’])/gi;
/** For each item type. An exact title can rank below longer ones once the artist's words are in the query. */
const MAX_CANDIDATE_COUNT = 50;

async function queryCandidates(connection: ServerConnection, query: SearchQuery): Promise<LibraryItem[]> {
  const groups = await Promise.all(
    SEARCH_TYPES.map((type) => querySearchResults(connection, query, { type, offset: 0, limit: MAX_CANDIDATE_COUNT })),
  );
  return groups.flatMap((group) => group.items);
}

function findNamedItem(items: LibraryItem[], name: string): LibraryItem | undefined {
  const sortKey = getSortKey(name);
  return items.find((item) => getSortKey(item.name) === sortKey);
}

/** Returns the item named by the whole text, or else by the title in "title by artist", or else the first match. */
export async function querySpokenItem(
  connection: ServerConnection,
  query: SearchQuery,
): Promise<LibraryItem | undefined> {
  const text = query.text.slice(0, MAX_QUERY_LENGTH);
  const searchTexts = [...new Set([text, text.replace(ARTIST_PREPOSITION, ' ')])];
  const candidateLists = await Promise.all(
    searchTexts.map((searchText) => queryCandidates(connection, { ...query, text: searchText })),
  );
  const candidates = candidateLists.flat();
  // The longest title comes first, because a title such as "Stand by Me" can contain a preposition.
  const titles = [...text.matchAll(ARTIST_PREPOSITION)].map(({ index }) => text.slice(0, index)).reverse();
  const namedItems = [text, ...titles].flatMap((name) => findNamedItem(candidates, name) ?? []);
  return namedItems[0] ?? candidates[0];
}
