import type { RendererAudioRequest } from '../../../media-server/media-server-api';
import { isLosslessTrack, type TrackEncoding } from '../../playback/phone-output/format-selection';

const FLAC_TYPES = ['audio/flac', 'audio/x-flac'];
const MP3_TYPES = ['audio/mpeg', 'audio/mp3', 'audio/x-mpeg'];
const MP4_TYPES = ['audio/mp4', 'audio/x-m4a', 'audio/m4a'];
const OGG_TYPES = ['audio/ogg', 'application/ogg', 'audio/x-ogg'];
const OPUS_TYPES = ['audio/opus', 'audio/x-opus'];
const AIFF_TYPES = ['audio/aiff', 'audio/x-aiff'];
const WILDCARD_TYPES = ['*', '*/*', 'audio/*'];

/** The spellings of each container's MIME type, the usual one first. */
const CONTAINER_TYPES = new Map([
  ['flac', FLAC_TYPES],
  ['mp3', MP3_TYPES],
  ['m4a', MP4_TYPES],
  ['m4b', MP4_TYPES],
  ['mp4', MP4_TYPES],
  ['aac', ['audio/aac', 'audio/x-aac', 'audio/vnd.dlna.adts']],
  ['ogg', OGG_TYPES],
  ['oga', OGG_TYPES],
  ['opus', OPUS_TYPES],
  ['wav', ['audio/wav', 'audio/x-wav', 'audio/wave']],
  ['aif', AIFF_TYPES],
  ['aiff', AIFF_TYPES],
  ['wma', ['audio/x-ms-wma', 'audio/wma']],
  ['ape', ['audio/x-ape', 'audio/ape']],
  ['wv', ['audio/x-wavpack', 'audio/wavpack']],
  ['dsf', ['audio/x-dsf', 'audio/dsf']],
]);

export interface RendererFormat {
  type: RendererAudioRequest['format']['type'];
  mimeType: string;
}

/**
 * Returns the formats in which a renderer that lists `rendererMimeTypes` can play `track`, best first. A format
 * appears once for each spelling of its MIME type.
 */
export function listRendererFormats(
  track: TrackEncoding,
  rendererMimeTypes: readonly string[],
  canTranscode: boolean,
): RendererFormat[] {
  const isAnyTypeAccepted =
    rendererMimeTypes.length === 0 || rendererMimeTypes.some((mimeType) => WILDCARD_TYPES.includes(mimeType));

  function listSpellings(type: RendererFormat['type'], spellings: string[]): RendererFormat[] {
    const listedTypes = spellings.flatMap(
      (spelling) => rendererMimeTypes.find((mimeType) => mimeType.toLowerCase().split(';')[0] === spelling) ?? [],
    );
    const mimeTypes = listedTypes.length === 0 && isAnyTypeAccepted ? spellings.slice(0, 1) : listedTypes;
    return mimeTypes.map((mimeType) => ({ type, mimeType }));
  }

  // A renderer that lists Ogg promises only Vorbis.
  const container = track.codec === 'opus' && track.container !== null ? 'opus' : track.container;
  const originals = listSpellings('original', CONTAINER_TYPES.get(container ?? '') ?? []);
  if (!canTranscode) {
    return originals;
  }
  return [
    ...originals,
    ...(isLosslessTrack(track) && container !== 'flac' ? listSpellings('progressiveFlac', FLAC_TYPES) : []),
    ...(container === 'mp3' ? [] : listSpellings('progressiveMp3', MP3_TYPES)),
  ];
}
