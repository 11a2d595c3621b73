import type { Generated } from 'kysely';

export type DownloadState = 'queued' | 'downloading' | 'done' | 'failed';
export type DownloadQuality = 'original' | 'aac256';

export type DownloadFailureReason =
  /** Less than 500 MB was free, so the transfer did not start. */
  | 'lowSpace'
  | 'diskFull'
  | 'notAllowed'
  | 'removedFromServer'
  /** The file was complete, and has since vanished from the phone or changed its size. */
  | 'fileMissing'
  | 'incomplete'
  /** The response was not the requested media, such as a proxy's HTML page. */
  | 'invalidResponse'
  /** The phone cannot decode the original, and the account may not transcode. */
  | 'unsupportedFormat'
  | 'serverError'
  | 'unknown';

/** Sums over distinct rows of `trackFiles`. Triggers keep them current, so no reader scans the queue. */
interface TrackFileTotals {
  trackCount: Generated<number>;
  readyTrackCount: Generated<number>;
  failedTrackCount: Generated<number>;
  sizeBytes: Generated<number>;
}

interface DownloadsTable extends TrackFileTotals {
  itemId: string;
  itemType: 'track' | 'album' | 'playlist';
  /** Summarizes the files of its tracks. It is `failed` only when none of them is pending. */
  state: DownloadState;
  createdAtMs: number;
  runningTrackCount: Generated<number>;
}

export interface TrackFilesTable {
  trackId: string;
  quality: DownloadQuality;
  state: DownloadState;
  /** Relative to `FileStore`, and empty while there is no file. The file is complete only when `state` is `done`. */
  path: string;
  sizeBytes: number;
  failureReason: DownloadFailureReason | null;
  /** Identifies the server's file of which `path` holds the start. `null` when the transfer cannot resume. */
  sourceVersion: string | null;
  /** A partial file above this size has bytes of an unverified response, and cannot resume. */
  maxResumeOffset: Generated<number>;
}

export interface DownloadTables {
  /** One row for each track, album or playlist that the user chose to download. */
  downloads: DownloadsTable;
  /** A download's tracks, in their order at download time. */
  downloadTracks: { downloadItemId: string; trackIndex: number; trackId: string };
  /** The images that a download needs. `rowId` is their download order. */
  downloadImages: { rowId: Generated<number>; downloadItemId: string; imageItemId: string; imageTag: string };
  /** One file for each track, shared by all the downloads that contain it. */
  trackFiles: TrackFilesTable;
  /** Complete files only. */
  artworkFiles: { imageItemId: string; imageTag: Generated<string>; path: string; sizeBytes: number };
  /** One row. Its `sizeBytes` includes `artworkFiles`. */
  downloadTotals: TrackFileTotals;
}
