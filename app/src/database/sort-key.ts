import { normalizeText } from '../utilities/normalize-text';

const PUNCTUATION = /[^\p{L}\p{M}\p{N} ]/gu;
/** Keeps the two numbers of "1962–1966" or "27/2" apart, unlike the digit groups of "10,000". */
const NUMBER_SEPARATOR = /(\d)[\p{Pd}/:](?=\d)/gu;
const NUMBER = /0*(\d+)/g;

/**
 * Returns a key whose binary order is the order that people expect of `name`: symbols, numbers by value, then
 * letters, ignoring case, accents, punctuation and a leading "The".
 */
export function getSortKey(name: string): string {
  const normalizedName = normalizeText(name);
  const words = normalizedName
    .replace(NUMBER_SEPARATOR, '$1 ')
    .replace(PUNCTUATION, '')
    .replace(/ +/g, ' ')
    .trim()
    .replace(/^the /, '');
  if (words === '') {
    return `!${normalizedName}`;
  }
  // Each number is prefixed with its digit count, so that 9 sorts before 10.
  return words.replace(NUMBER, (_match, digits: string) => String(digits.length).padStart(2, '0') + digits);
}

/** Returns the key that joins credits to an artist or a genre. Accents count: Mana and Maná are two artists. */
export function getLinkKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}
