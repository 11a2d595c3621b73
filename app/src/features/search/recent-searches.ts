import { normalizeText } from '../../utilities/normalize-text';

const MAX_RECENT_SEARCH_COUNT = 10;

/** Returns `recentSearches` with `text` first, and without other spellings of it. */
export function addRecentSearch(recentSearches: string[], text: string): string[] {
  const otherSearches = recentSearches.filter((search) => normalizeText(search) !== normalizeText(text));
  return [text.trim(), ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
