export type DownloadState = 'queued' | 'downloading' | 'done' | 'failed';
export type DownloadQuality = 'original' | 'aac256';

export interface DownloadTables {
  /** What the user asked for. `state` summarizes the files of its tracks. */
  downloads: { itemId: string; itemType: 'track' | 'album' | 'playlist'; state: DownloadState; createdAtMs: number };
  /** A download's tracks, in their order at download time. */
  downloadTracks: { downloadItemId: string; trackIndex: number; trackId: string };
  /** One file for each track, shared by all the downloads that contain it. `path` is relative to `FileStore`. */
  trackFiles: { trackId: string; quality: DownloadQuality; state: DownloadState; path: string; sizeBytes: number };
  artworkFiles: { imageItemId: string; path: string; sizeBytes: number };
}
