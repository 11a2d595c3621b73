/** Letters that Unicode decomposition leaves whole, with the spelling that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  ʻ: "'",
  ʼ: "'",
  ʾ: "'",
  ʿ: "'",
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters. */
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\p{Cf}/gu;

/** Returns `text` in lower case, without accents, and with single spaces between its words. */
export function normalizeText(text: string): string {
  const foldedText = PRINTABLE_ASCII.test(text)
    ? text.toLowerCase()
    : text
        // An acute accent typed as an apostrophe would decompose to a space.
        .replaceAll('´', "'")
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_MARKS, '')
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
        .normalize('NFC');
  return foldedText.replace(/\s+/g, ' ').trim();
}
