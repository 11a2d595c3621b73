// Each reader returns `null` or an empty array for a missing or malformed value. They replace a schema in the item
// parser, which runs for every field of every track in a library.

export type JsonObject = Partial<Record<string, unknown>>;

/** Jellyfin's ids are hexadecimal and Emby's decimal. This also makes an id safe in a list or a file name. */
const ID_PATTERN = /^[\w-]{1,64}$/;
/** Bounds the cost of a corrupt tag in the index, on screen, and in messages to the car and to renderers. */
const MAX_TEXT_LENGTH = 1000;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function readObject(value: unknown): JsonObject | null {
  return typeof value === 'object' && !Array.isArray(value) ? value : null;
}

export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Trims the text, truncates it to `MAX_TEXT_LENGTH`, and treats blank text as missing. */
export function readText(value: unknown): string | null {
  if (typeof value !== 'string') {
    return null;
  }
  const text = value.trim();
  return text.length > MAX_TEXT_LENGTH
    ? text.slice(0, MAX_TEXT_LENGTH).replace(TRAILING_HIGH_SURROGATE, '')
    : text || null;
}

/** Emby sends some ids as numbers. */
export function readId(value: unknown): string | null {
  const id = Number.isSafeInteger(value) ? String(value) : value;
  return typeof id === 'string' && ID_PATTERN.test(id) ? id : null;
}

export function readInteger(value: unknown, minimum: number): number | null {
  return typeof value === 'number' && Number.isSafeInteger(value) && value >= minimum ? value : null;
}

/** Both servers write an unknown date as year 1, so dates before 1970 count as missing. */
export function readDateMs(value: unknown): number | null {
  const timeMs = typeof value === 'string' ? Date.parse(value) : Number.NaN;
  return timeMs >= 0 ? timeMs : null;
}
