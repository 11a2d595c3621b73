import { listRendererFormats } from './renderer-formats';

const FLAC_TRACK = { container: 'flac', codec: 'flac' };

it("uses the renderer's own spelling of a type", () => {
  expect(listRendererFormats(FLAC_TRACK, ['audio/X-FLAC'], true)).toEqual([
    { type: 'original', mimeType: 'audio/X-FLAC' },
  ]);
});

it.each([[['audio/*']], [[]]])('tries the original, then MP3, on a renderer that lists %j', (mimeTypes) => {
  expect(listRendererFormats(FLAC_TRACK, mimeTypes, true)).toEqual([
    { type: 'original', mimeType: 'audio/flac' },
    { type: 'progressiveMp3', mimeType: 'audio/mpeg' },
  ]);
});

it.each([
  ['ape', 'ape', ['progressiveFlac', 'progressiveMp3']],
  ['wma', 'wmav2', ['progressiveMp3']],
  ['ogg', 'vorbis', ['original', 'progressiveMp3']],
  ['ogg', 'opus', ['progressiveMp3']],
  ['mp3', 'mp3', ['original']],
  [null, null, ['progressiveMp3']],
])('offers container %s with codec %s as %j', (container, codec, expectedTypes) => {
  const formats = listRendererFormats({ container, codec }, ['audio/flac', 'audio/mpeg', 'audio/ogg'], true);

  expect(formats.map(({ type }) => type)).toEqual(expectedTypes);
});
