import * as fc from 'fast-check';
import { buildTextElements, escapeXml, getText, parseXml } from './xml';

it('expands the standard entities and character references once', () => {
  expect(getText(parseXml('<a>&lt;&amp;amp;&#233;&#x1F3A7;</a>'), 'a')).toBe('<&amp;é🎧');
});

it('does not expand an entity that the document declares', () => {
  expect(getText(parseXml('<!DOCTYPE a [<!ENTITY big "expanded">]><a>&big;</a>'), 'a')).toBe('&big;');
});

it.each(['R & B', '&#x110000;', '&#xZZ;'])('keeps the malformed reference in "%s" as text', (text) => {
  expect(getText(parseXml(`<a>${text}</a>`), 'a')).toBe(text);
});

it('reads past malformed track metadata', () => {
  const xml = '<a><TrackMetaData><item><title>1 <b</title></TrackMetaData><RelTime>0:00:07</RelTime></a>\0\0';

  expect(getText(parseXml(xml), 'a/RelTime')).toBe('0:00:07');
});

it('refuses deep nesting', () => {
  expect(parseXml('<a>'.repeat(10_000) + '</a>'.repeat(10_000))).toBeNull();
});

it('removes the characters that XML cannot represent', () => {
  expect(escapeXml('a\u0000\u001B\uD83Cb🎧')).toBe('ab🎧');
});

it('reads back any printable text that it wrote', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      expect(getText(parseXml(buildTextElements({ a: text })), 'a')).toBe(text.trim());
    }),
    { seed: 1, numRuns: 500 },
  );
});
