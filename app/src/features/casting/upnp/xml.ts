import { XMLParser } from 'fast-xml-parser';

/** A Samsung TV's AVTransport description is 21 KB. */
export const MAX_XML_BYTES = 128 * 1024;
const MAX_NESTING_DEPTH = 32;
const MAX_CODE_POINT = 0x10ffff;

const ENTITY_CHARACTERS = new Map([
  ['&amp;', '&'],
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&quot;', '"'],
  ['&apos;', "'"],
]);
const CHARACTER_ENTITIES = new Map([...ENTITY_CHARACTERS].map(([entity, character]) => [character, entity]));
/** Control characters and unpaired surrogates, which XML 1.0 cannot represent. */
const ILLEGAL_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const PARSER_OPTIONS = {
  removeNSPrefix: true,
  parseTagValue: false,
  // `getText` expands the standard entities, and nothing expands those of a DOCTYPE.
  processEntities: false,
  maxNestedTags: MAX_NESTING_DEPTH,
  // Renderers return malformed metadata, which must not fail a position poll.
  stopNodes: ['..TrackMetaData'],
};

/** Returns a document for `getElement`, `getElements` and `getText`, or `null` if `text` cannot be parsed. */
export function parseXml(text: string): unknown {
  try {
    return new XMLParser(PARSER_OPTIONS).parse(text.replaceAll('\0', ''));
  } catch {
    return null;
  }
}

/** Returns the elements below `parent` at `path`, a list of local names such as `serviceList/service`. */
export function getElements(parent: unknown, path: string): unknown[] {
  let elements = [parent];
  for (const name of path.split('/')) {
    elements = elements.flatMap((element) => (hasChildren(element) ? (element[name] ?? []) : []));
  }
  return elements;
}

export function getElement(parent: unknown, path: string): unknown {
  return getElements(parent, path)[0];
}

/** Returns the trimmed text of the first element at `path`, or an empty string. */
export function getText(parent: unknown, path: string): string {
  const element = getElement(parent, path);
  return typeof element === 'string' ? element.replace(/&#?\w{1,8};/g, decodeEntity).trim() : '';
}

/** Returns the non-negative integer in the first element at `path`, or `null`. */
export function getInteger(parent: unknown, path: string): number | null {
  const text = getText(parent, path);
  return /^\d{1,10}$/.test(text) ? Number(text) : null;
}

export function escapeXml(text: string): string {
  return text
    .replace(ILLEGAL_CHARACTERS, '')
    .replace(/[&<>"']/g, (character) => CHARACTER_ENTITIES.get(character) ?? character);
}

/** Returns one element for each entry of `values` that is not `null`, in order. */
export function buildTextElements(values: Record<string, string | number | null>): string {
  return Object.entries(values)
    .map(([name, value]) => (value === null ? '' : `<${name}>${escapeXml(String(value))}</${name}>`))
    .join('');
}

function hasChildren(element: unknown): element is Record<string, unknown> {
  return typeof element === 'object' && element !== null;
}

function decodeEntity(entity: string): string {
  if (!entity.startsWith('&#')) {
    return ENTITY_CHARACTERS.get(entity) ?? entity;
  }
  const codePoint = entity.startsWith('&#x') ? parseInt(entity.slice(3), 16) : parseInt(entity.slice(2), 10);
  return codePoint > 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}
