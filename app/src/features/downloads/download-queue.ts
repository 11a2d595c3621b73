import { waitForDelay } from '../../adapters/clock';
import { isAbortError } from '../../utilities/abort-error';
import { createTaskQueue } from '../../utilities/task-queue';
import { downloadArtwork, queryNextImage } from './download-artwork';
import type { DownloadContext } from './download-context';
import { queryDownloadSummary } from './download-queries';
import type { DownloadStore } from './download-store';
import { downloadTrack } from './download-track';
import { createProgressPublisher } from './progress-publisher';
import { reconcileFiles } from './reconcile-files';
import { claimNextTrack } from './track-files';
import { getWaitingActivity, subscribeToConditions } from './transfer-conditions';

const MAX_RUNNING_TRACK_COUNT = 3;
const STORAGE_ERROR_DELAY_MS = 10_000;

interface Job {
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs the pending rows of the database: three tracks and one image at a time. */
export interface DownloadQueue {
  /** Starts the pending jobs that the conditions allow, and updates the store. Call it after a write of rows. */
  refreshQueue: () => Promise<void>;
  /** Aborts the transfers of `trackIds` and of artwork, and resolves when they have stopped writing. */
  stopTransfers: (trackIds: string[]) => Promise<void>;
  /** Resolves when no transfer runs. Call it after aborting the context's signal. */
  waitForShutdown: () => Promise<void>;
}

export function createDownloadQueue(context: DownloadContext, store: DownloadStore): DownloadQueue {
  const { adapters, session, signal } = context;
  const { database } = session;
  const progress = createProgressPublisher(store, adapters.clock);
  const enqueueTask = createTaskQueue();
  const trackJobs = new Map<string, Job>();
  const artworkJobs = new Map<string, Job>();
  /** An image that failed is behind this cursor until the next launch. */
  let lastImageRowId = 0;

  const canStartJob = () => !signal.aborted && getWaitingActivity(context) === null;
  const listJobs = () => [...trackJobs.values(), ...artworkJobs.values()];
  const abortJobs = () => listJobs().forEach((job) => job.controller.abort());

  /** Keeps a database or a disk that fails every write from causing a busy loop. */
  async function waitAfterError(error: unknown, waitSignal: AbortSignal): Promise<void> {
    if (!isAbortError(error)) {
      adapters.logError(error);
      await waitForDelay(adapters.clock, STORAGE_ERROR_DELAY_MS, waitSignal).catch(adapters.logError);
    }
  }

  function startJob(jobs: Map<string, Job>, itemId: string, runJob: (jobContext: DownloadContext) => Promise<void>) {
    const controller = new AbortController();
    // The conditions can have changed while the job was being selected.
    if (!canStartJob()) {
      controller.abort();
    }
    const completion = runJob({ ...context, signal: controller.signal })
      .catch((error: unknown) => waitAfterError(error, controller.signal))
      .then(() => {
        jobs.delete(itemId);
        void refreshQueue();
      });
    jobs.set(itemId, { controller, completion });
  }

  async function runTrackJob(jobContext: DownloadContext, trackId: string): Promise<void> {
    try {
      const outcome = await downloadTrack(jobContext, trackId, (value) => progress.setProgress(trackId, value));
      if (outcome === 'done') {
        store.setState(({ completedTrackCount, pendingTrackCount }) => ({
          completedTrackCount: completedTrackCount + 1,
          pendingTrackCount: Math.max(pendingTrackCount - 1, 0),
        }));
      }
    } finally {
      progress.removeProgress(trackId);
    }
  }

  async function startTrackJobs(pendingTrackCount: number): Promise<void> {
    while (canStartJob() && trackJobs.size < Math.min(pendingTrackCount, MAX_RUNNING_TRACK_COUNT)) {
      const trackId = await claimNextTrack(database, [...trackJobs.keys()]);
      if (trackId === null) {
        return;
      }
      startJob(trackJobs, trackId, (jobContext) => runTrackJob(jobContext, trackId));
    }
  }

  async function startArtworkJob(): Promise<void> {
    if (!canStartJob() || artworkJobs.size > 0) {
      return;
    }
    const image = await queryNextImage(database.reader, lastImageRowId);
    if (image) {
      startJob(artworkJobs, image.itemId, async (jobContext) => {
        if ((await downloadArtwork(jobContext, image)) !== 'interrupted') {
          lastImageRowId = image.rowId;
        }
      });
    }
  }

  async function updateJobs(): Promise<void> {
    signal.throwIfAborted();
    await startArtworkJob();
    // A job that ends during the query can have a successor, which the refresh that it requests will start.
    const hasJobs = listJobs().length > 0;
    const { trackCount, readyTrackCount, failedTrackCount } = await queryDownloadSummary(database.reader);
    const pendingTrackCount = trackCount - readyTrackCount - failedTrackCount;
    if (pendingTrackCount > 0 || hasJobs) {
      store.setState({ activity: getWaitingActivity(context) ?? 'downloading', pendingTrackCount });
    } else {
      store.setState({ activity: 'idle', pendingTrackCount, completedTrackCount: 0 });
    }
    await startTrackJobs(pendingTrackCount);
  }

  function refreshQueue(): Promise<void> {
    return enqueueTask(updateJobs).catch((error: unknown) => {
      if (!isAbortError(error)) {
        void waitAfterError(error, signal).then(refreshQueue);
      }
    });
  }

  signal.addEventListener('abort', abortJobs);
  subscribeToConditions(context, ({ hasRouteChanged }) => {
    if (hasRouteChanged) {
      abortJobs();
    }
    void refreshQueue();
  });
  enqueueTask(() => reconcileFiles(context)).catch(adapters.logError);
  void refreshQueue();

  return {
    refreshQueue,
    async stopTransfers(trackIds) {
      const jobs = [...trackIds.flatMap((trackId) => trackJobs.get(trackId) ?? []), ...artworkJobs.values()];
      jobs.forEach((job) => job.controller.abort());
      await Promise.all(jobs.map((job) => job.completion));
    },
    async waitForShutdown() {
      await enqueueTask(() => Promise.all(listJobs().map((job) => job.completion)));
    },
  };
}
