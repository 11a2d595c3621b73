import type { ItemType } from '../media-server/server-item';
import { normalizeText } from '../utilities/normalize-text';

/** The first letter of each term, so that a search of one type never reads the matches of another. */
const TYPE_PREFIXES: Record<ItemType, string> = { artist: 'r', album: 'a', track: 't', genre: 'g', playlist: 'p' };

const MAX_QUERY_TERM_COUNT = 16;
const PLAIN_WORD = /^[a-z0-9]+$/;
const PUNCTUATION = /[^\p{L}\p{M}\p{N}]+/u;
/** Thai, kana, Han and Hangul, where spaces do not separate the words that people search for. */
const UNSPACED_TEXT = /([\u0e01-\u0e5b\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]+)/;
const FULLWIDTH_OFFSET = 0xfee0;
/** Keeps the index linear in the number of a word's parts. */
const MAX_JOINED_PART_COUNT = 4;
/** What people type or say for "&" and "+", in each of the app's languages. */
const CONJUNCTIONS = ['and', 'y', 'i'];

/** Returns the indexed form of `text`. A word with punctuation, such as AC/DC, is indexed joined and in parts. */
export function getIndexTerms(type: ItemType, text: string): string {
  const terms = new Set<string>();
  for (const word of splitWords(text)) {
    for (const term of PLAIN_WORD.test(word) ? [word] : getWordIndexTerms(word)) {
      terms.add(TYPE_PREFIXES[type] + term);
    }
  }
  return [...terms].join(' ');
}

/** Returns one FTS5 expression for each word of `query`, which matches that word as a prefix. */
export function getWordExpressions(type: ItemType, query: string): string[] {
  const toPrefixQuery = (term: string) => `"${TYPE_PREFIXES[type]}${term}"*`;
  const requireParts = (parts: string[]) =>
    parts.flatMap(getQueryTerms).slice(0, MAX_QUERY_TERM_COUNT).map(toPrefixQuery).join(' AND ');

  const words = splitWords(query).slice(0, MAX_QUERY_TERM_COUNT);
  const wordExpressions = words
    .map(splitAtPunctuation)
    .filter((parts) => parts.length > 0)
    .map((parts) =>
      parts.length === 1 ? requireParts(parts) : `(${requireParts([parts.join('')])} OR ${requireParts(parts)})`,
    );
  // Beside other words, "&" or "-" is a separator. Alone, as in "!!!", punctuation is the name.
  return wordExpressions.length > 0 ? wordExpressions : words.map(encodePunctuation).map(toPrefixQuery);
}

function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

function splitAtPunctuation(word: string): string[] {
  return word.split(PUNCTUATION).filter((part) => part !== '');
}

function splitByScript(part: string): string[] {
  return part.split(UNSPACED_TEXT).filter((segment) => segment !== '');
}

function getWordIndexTerms(word: string): string[] {
  const parts = splitAtPunctuation(word);
  if (parts.length === 0) {
    return [encodePunctuation(word), ...(word === '&' || word === '+' ? CONJUNCTIONS : [])];
  }
  // A query matches a term's prefix, so "illusio" and "il" both find the second part of "l'il·lusio".
  const joinedParts = parts.map((_part, index) => parts.slice(index, index + MAX_JOINED_PART_COUNT).join(''));
  const spelledWord = splitAtPunctuation(replaceStylizedLetters(word)).join('');
  return [...new Set([parts.join(''), spelledWord, ...joinedParts])]
    .flatMap(splitByScript)
    .flatMap((segment) => (UNSPACED_TEXT.test(segment) ? getBigrams(segment) : [segment]));
}

/** Spells names such as "a$ap" and "p!nk" as they are read. */
function replaceStylizedLetters(word: string): string {
  return word.replace(/\$(?!\d)/g, 's').replace(/!(?=[a-z])/g, 'i');
}

function getQueryTerms(part: string): string[] {
  return splitByScript(part).flatMap((segment) =>
    UNSPACED_TEXT.test(segment) && segment.length > 1 ? getBigrams(segment).slice(0, -1) : [segment],
  );
}

/** Returns the two characters at each index of `text`. The last entry has one character. */
function getBigrams(text: string): string[] {
  return Array.from(text, (_character, index) => text.slice(index, index + 2));
}

/** The `ascii` tokenizer drops ASCII punctuation but keeps every other character, including the fullwidth forms. */
function encodePunctuation(word: string): string {
  return word.replace(/\p{ASCII}/gu, (character) => String.fromCharCode(character.charCodeAt(0) + FULLWIDTH_OFFSET));
}
