import type { QueryParameters } from './api-request';
import type { ProgressiveFormat } from './media-server-api';

export const PROGRESSIVE_AAC_BITRATE_KBPS = 256;
export const PROGRESSIVE_MP3_BITRATE_KBPS = 320;

/** Without the sample rate and channel limits, a 192 kHz source gives 96 kHz AAC, and a 5.1 source six channels. */
export function getAacParameters(bitrateKbps: number): QueryParameters {
  return { AudioCodec: 'aac', AudioBitRate: bitrateKbps * 1000, AudioSampleRate: 44_100, MaxAudioChannels: 2 };
}

interface ProgressiveTranscode {
  fileExtension: string;
  parameters: QueryParameters;
}

export const PROGRESSIVE_TRANSCODES: Record<ProgressiveFormat['type'], ProgressiveTranscode> = {
  // ADTS, because Jellyfin sends no byte of an M4A until the whole transcode has ended.
  progressiveAac: { fileExtension: 'aac', parameters: getAacParameters(PROGRESSIVE_AAC_BITRATE_KBPS) },
  progressiveFlac: { fileExtension: 'flac', parameters: { AudioCodec: 'flac' } },
  progressiveMp3: {
    fileExtension: 'mp3',
    parameters: { AudioCodec: 'mp3', AudioBitRate: PROGRESSIVE_MP3_BITRATE_KBPS * 1000 },
  },
};
