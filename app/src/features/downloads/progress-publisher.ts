import type { CancelTimer, Clock } from '../../adapters/clock';
import type { DownloadStore, TransferProgress } from './download-store';

const PROGRESS_INTERVAL_MS = 250;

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
