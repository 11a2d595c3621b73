import type { AudioCodec } from '../../../adapters/audio-engine';
import type { LibraryItem } from '../../../database/library-item';
import type { AudioFormat } from '../../../media-server/media-server-api';
import type { ServerKind } from '../../../media-server/server-endpoint';

export const HLS_BITRATES_KBPS = [192, 128, 64] as const;

const LOSSLESS_CODEC = /^(flac|alac|ape|wavpack|tta|tak|wmalossless|pcm_.*)$/;

/** What a container can hold, for a track whose codec the server did not report. */
const CONTAINER_CODECS = new Map([
  ['m4a', ['aac', 'alac']],
  ['m4b', ['aac']],
  ['mp4', ['aac', 'alac']],
  ['ogg', ['opus', 'vorbis']],
  ['oga', ['opus', 'vorbis']],
]);

export type TrackEncoding = Pick<LibraryItem, 'codec' | 'container'>;

export interface StreamConditions {
  supportedCodecs: readonly AudioCodec[];
  serverKind: ServerKind;
  canTranscode: boolean;
  /** The limit that mobile data or stalls impose, or `null` when the network can carry the original. */
  maxBitrateKbps: number | null;
}

/** Returns the formats in which the phone can stream `track`, best first. The later ones follow a failure. */
export function listAudioFormats(track: TrackEncoding, conditions: StreamConditions): AudioFormat[] {
  const { supportedCodecs, serverKind, canTranscode, maxBitrateKbps } = conditions;
  const possibleCodecs = getPossibleCodecs(track);
  const isSupported = possibleCodecs.every((codec) => supportedCodecs.some((supported) => supported === codec));
  const original: AudioFormat = { type: 'original' };
  const hlsAac: AudioFormat = { type: 'hlsAac', bitrateKbps: maxBitrateKbps ?? HLS_BITRATES_KBPS[0] };

  if (!canTranscode) {
    // An unlisted codec such as PCM can still decode. Unsupported ALAC and Ogg play silence without an error.
    const isSilent = !isSupported && ['alac', 'opus', 'vorbis'].includes(track.codec ?? '');
    return isSilent ? [] : [original];
  }
  if (isSupported) {
    return maxBitrateKbps === null ? [original, hlsAac] : [hlsAac, original];
  }
  const isLossless = isLosslessTrack(track);
  return isLossless && serverKind === 'jellyfin' && maxBitrateKbps === null ? [{ type: 'hlsFlac' }, hlsAac] : [hlsAac];
}

export function isLosslessTrack(track: TrackEncoding): boolean {
  return getPossibleCodecs(track).every((codec) => LOSSLESS_CODEC.test(codec));
}

function getPossibleCodecs({ codec, container }: TrackEncoding): string[] {
  const containerName = container ?? 'unknown';
  return codec === null ? (CONTAINER_CODECS.get(containerName) ?? [containerName]) : [codec];
}
