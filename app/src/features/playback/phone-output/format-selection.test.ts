import { listAudioFormats, type StreamConditions } from './format-selection';

const ORIGINAL = { type: 'original' };
const HLS_FLAC = { type: 'hlsFlac' };
const HLS_192 = { type: 'hlsAac', bitrateKbps: 192 };

function listFormats(codec: string | null, container: string | null, conditions: Partial<StreamConditions> = {}) {
  return listAudioFormats(
    { codec, container },
    {
      supportedCodecs: ['flac', 'mp3', 'aac'],
      serverKind: 'jellyfin',
      canTranscode: true,
      maxBitrateKbps: null,
      ...conditions,
    },
  );
}

it('prefers the original of a supported codec', () => {
  expect(listFormats('flac', 'flac')).toEqual([ORIGINAL, HLS_192]);
});

it('prefers HLS at the bitrate limit', () => {
  expect(listFormats('flac', 'flac', { maxBitrateKbps: 64 })[0]).toEqual({ type: 'hlsAac', bitrateKbps: 64 });
});

it.each(['alac', 'ape', 'pcm_s24le'])('keeps unsupported %s lossless on Jellyfin', (codec) => {
  expect(listFormats(codec, null)).toEqual([HLS_FLAC, HLS_192]);
});

it.each([{ serverKind: 'emby' }, { maxBitrateKbps: 192 }] as const)(
  'transcodes unsupported ALAC to AAC under %o',
  (conditions) => {
    expect(listFormats('alac', 'm4a', conditions)).toEqual([HLS_192]);
  },
);

it('transcodes an unsupported lossy codec to AAC', () => {
  expect(listFormats('opus', 'ogg')).toEqual([HLS_192]);
});

it.each([
  ['flac', ORIGINAL],
  ['m4a', HLS_192],
  [null, HLS_192],
])('decides by the container %s when the codec is unknown', (container, expectedFormat) => {
  expect(listFormats(null, container)[0]).toEqual(expectedFormat);
});

it('offers only the original to an account that may not transcode', () => {
  expect(listFormats('flac', 'flac', { canTranscode: false, maxBitrateKbps: 192 })).toEqual([ORIGINAL]);
});

it('offers nothing when the original would play as silence and the account may not transcode', () => {
  expect(listFormats('alac', 'm4a', { canTranscode: false })).toEqual([]);
});
