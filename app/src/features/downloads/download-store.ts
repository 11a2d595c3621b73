import { createStore, type StoreApi } from 'zustand/vanilla';

export type DownloadActivity = 'idle' | 'downloading' | 'waitingForWifi' | 'waitingForServer';

export interface TransferProgress {
  /** Includes the bytes from before a resume. */
  receivedBytes: number;
  /** `null` for a transcode, and until the response arrives. */
  totalBytes: number | null;
}

export interface DownloadQueueState {
  activity: DownloadActivity;
  /** The tracks that are queued or running. */
  pendingTrackCount: number;
  /** The tracks that have completed since `activity` was last `idle`. */
  completedTrackCount: number;
  /** The running transfers, keyed by track id. */
  transfers: Partial<Record<string, TransferProgress>>;
}

export type DownloadStore = StoreApi<DownloadQueueState>;

export function createDownloadStore(): DownloadStore {
  return createStore<DownloadQueueState>(() => ({
    activity: 'idle',
    pendingTrackCount: 0,
    completedTrackCount: 0,
    transfers: {},
  }));
}
