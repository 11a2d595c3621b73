import type { HttpResource } from '../adapters/fetch';
import type { ItemType, ServerItem } from './server-item';

export interface RequestOptions {
  signal?: AbortSignal;
}

export type AudioFormat =
  /** The file as stored, with Range support. */
  | { type: 'original' }
  | { type: 'hlsAac'; bitrateKbps: number }
  /** Lossless and seekable. Only Jellyfin offers it. */
  | { type: 'hlsFlac' };

export interface AudioRequest {
  track: Pick<ServerItem, 'id' | 'container'>;
  format: AudioFormat;
  /** New for each stream URL: Jellyfin keys a transcode's output by it, not by the bitrate. */
  playSessionId: string;
}

/**
 * One signed-in user's calls, the same for Jellyfin and Emby. Each rejects with `NetworkError`, `HttpError`,
 * `InvalidResponseError`, `ConnectionError` or `AbortError`.
 */
export interface MediaServerApi {
  getAudioResource: (request: AudioRequest) => Promise<HttpResource>;
  stopTranscode: (playSessionId: string) => Promise<void>;
  /** Returns those of `itemIds` that exist. */
  fetchItemsByIds: (type: ItemType, itemIds: string[], options?: RequestOptions) => Promise<ServerItem[]>;
  fetchInstantMix: (seedItemId: string, limit: number, options?: RequestOptions) => Promise<ServerItem[]>;
}
