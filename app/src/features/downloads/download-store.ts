import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../adapters/clock';

const PROGRESS_INTERVAL_MS = 250;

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

interface ProgressPublisher {
  /** Reaches the store after at most `PROGRESS_INTERVAL_MS`. */
  setProgress: (trackId: string, progress: TransferProgress) => void;
  removeProgress: (trackId: string) => void;
}

export function createProgressPublisher(store: DownloadStore, clock: Clock): ProgressPublisher {
  const transfers = new Map<string, TransferProgress>();
  let cancelTimer: CancelTimer | undefined;

  function publishTransfers(): void {
    cancelTimer?.();
    cancelTimer = undefined;
    store.setState({ transfers: Object.fromEntries(transfers) });
  }

  return {
    setProgress(trackId, progress) {
      transfers.set(trackId, progress);
      cancelTimer ??= clock.setTimer(publishTransfers, PROGRESS_INTERVAL_MS);
    },
    removeProgress(trackId) {
      transfers.delete(trackId);
      publishTransfers();
    },
  };
}
