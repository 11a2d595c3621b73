import type { DownloadQuality } from '../../database/schema/download-tables';
import { PROGRESSIVE_AAC_BITRATE_KBPS } from '../../media-server/transcode-parameters';
import { listAudioFormats, type StreamConditions, type TrackEncoding } from '../playback/phone-output/format-selection';

export type TranscodeType = 'progressiveAac' | 'progressiveFlac';

const CONTAINER_EXTENSIONS = [
  'aac',
  'aif',
  'aiff',
  'caf',
  'flac',
  'm4a',
  'm4b',
  'mka',
  'mp3',
  'mp4',
  'oga',
  'ogg',
  'opus',
  'wav',
  'webm',
];

const EXTENSIONS_BY_CODEC = new Map([
  ['aac', 'm4a'],
  ['alac', 'm4a'],
  ['flac', 'flac'],
  ['mp3', 'mp3'],
  ['opus', 'ogg'],
  ['vorbis', 'ogg'],
]);

/** Returns the file equivalent of the stream that playback would choose, or `null` when the phone can play none. */
export function selectDownloadFormat(
  track: TrackEncoding,
  quality: DownloadQuality,
  conditions: Omit<StreamConditions, 'maxBitrateKbps'>,
): 'originalDownload' | TranscodeType | null {
  const maxBitrateKbps = quality === 'aac256' ? PROGRESSIVE_AAC_BITRATE_KBPS : null;
  const [format] = listAudioFormats(track, { ...conditions, maxBitrateKbps });
  switch (format?.type) {
    case undefined:
      return null;
    case 'hlsAac':
      return 'progressiveAac';
    case 'hlsFlac':
      return 'progressiveFlac';
    default:
      return 'originalDownload';
  }
}

/** iOS picks a file's parser by its extension. The result is one of this module's constants, never server text. */
export function getOriginalFileExtension({ container, codec }: TrackEncoding): string {
  return (
    CONTAINER_EXTENSIONS.find((extension) => extension === container) ?? EXTENSIONS_BY_CODEC.get(codec ?? '') ?? 'audio'
  );
}
