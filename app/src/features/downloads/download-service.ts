import type { i18n as I18n } from 'i18next';
import { type LibraryItem, queryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import { splitIntoBatches } from '../../utilities/split-into-batches';
import { createTaskQueue } from '../../utilities/task-queue';
import { isServerFailure } from '../connectivity/is-server-failure';
import type { LibraryService } from '../library/library-service';
import type { SyncService } from '../sync/sync-service';
import { startBackgroundDownloads } from './background-downloads';
import type { DownloadContext } from './download-context';
import { DownloadError } from './download-error';
import { assertCanDownload, deleteFile } from './download-files';
import { createDownloadQueue } from './download-queue';
import { selectOwnerIds } from './download-sql';
import { createDownloadStore, type DownloadStore } from './download-store';
import { fetchMetadata } from './fetch-metadata';
import { queryDownloadableIds } from './query-downloadable-ids';
import { queryOwnedTrackIds, type ReleasedFiles, removeDownloads } from './remove-downloads';
import { queryTrackLists, saveDownloads } from './save-downloads';
import { queryFailedTrackIds, requeueFailedTracks } from './track-files';

/** The number of downloads in one transaction. */
const DOWNLOAD_BATCH_SIZE = 50;

/**
 * A command resolves when its change is stored, not when the transfers end, and a refusal rejects with
 * `DownloadError`. An artist or a genre stands for its albums.
 */
export interface DownloadService {
  store: DownloadStore;
  /** An existing download keeps its tracks, and its failed ones are retried. */
  downloadItem: (item: LibraryItem) => Promise<void>;
  /** Replaces the download's tracks with the item's current ones. */
  updateDownload: (itemId: string) => Promise<void>;
  /** Also cancels. A track that another download contains stays. */
  deleteDownload: (itemId: string) => Promise<void>;
  /** `itemId` can also be one track of a download. */
  retryDownload: (itemId: string) => Promise<void>;
  retryFailedDownloads: () => Promise<void>;
  clearDownloads: () => Promise<void>;
  /** Pauses the transfers. The server's next service resumes them. */
  dispose: () => Promise<void>;
}

export interface DownloadServiceOptions extends Omit<DownloadContext, 'signal'> {
  library: LibraryService;
  sync: SyncService;
  i18n: I18n;
}

export function createDownloadService(options: DownloadServiceOptions): DownloadService {
  const { session, adapters, settings, library, sync, i18n } = options;
  const { connection, database } = session;
  const controller = new AbortController();
  const context: DownloadContext = { session, adapters, settings, signal: controller.signal };
  const store = createDownloadStore();
  const queue = createDownloadQueue(context, store);
  const enqueueTask = createTaskQueue();
  if (adapters.backgroundTaskRunner.canRunIndefinitely) {
    startBackgroundDownloads(context, store, i18n);
  }

  function runCommand(command: () => Promise<void>): Promise<void> {
    return enqueueTask(() => {
      controller.signal.throwIfAborted();
      return command().finally(queue.refreshQueue);
    });
  }

  async function assertCanQueue(): Promise<void> {
    // The administrator can have granted the permission since the last probe.
    if (!library.isDownloadedOnly() && !connection.store.getState().policy?.canDownload) {
      await connection.checkConnection();
    }
    await assertCanDownload(context);
  }

  /** Returns the ids of the downloads of `itemId`. */
  async function queryDownloadIds(itemId: string): Promise<string[]> {
    const item = await queryItem(database.reader, itemId);
    const downloads = database.reader.selectFrom('downloads').select('itemId');
    const rows = item ? await downloads.where('itemId', 'in', selectOwnerIds(item)).execute() : [];
    return rows.map((row) => row.itemId);
  }

  /** Deletes rows before files, so an interruption leaves only orphaned files, which `reconcileFiles` deletes. */
  async function changeDownloads(writeRows: (transaction: ServerConnection) => Promise<ReleasedFiles>): Promise<void> {
    const { trackIds, paths } = await database.runTransaction(['downloads'], writeRows);
    if (paths.length > 0) {
      await queue.stopTransfers(trackIds);
    }
    for (const path of paths) {
      await deleteFile(adapters.fileStore, path);
    }
  }

  async function deleteDownloads(itemIds: string[]): Promise<void> {
    for (const batch of splitIntoBatches(itemIds, DOWNLOAD_BATCH_SIZE)) {
      await changeDownloads((transaction) => removeDownloads(transaction, batch));
    }
  }

  async function retryTracks(itemId: string, downloadIds: string[]): Promise<void> {
    const trackIds = await queryOwnedTrackIds(database.reader, downloadIds);
    await requeueFailedTracks(database, [itemId, ...trackIds], settings.getState().downloadQuality);
  }

  async function saveItem(item: LibraryItem, keptIds: ReadonlySet<string>): Promise<void> {
    const values = { quality: settings.getState().downloadQuality, createdAtMs: adapters.clock.getNowMs() };
    const itemIds = await queryDownloadableIds(database.reader, item);
    const unsavedIds = itemIds.filter((itemId) => !keptIds.has(itemId));
    let downloadCount = keptIds.size;
    for (const batch of splitIntoBatches(unsavedIds, DOWNLOAD_BATCH_SIZE)) {
      const trackLists = await queryTrackLists(database.reader, batch);
      await changeDownloads((transaction) => saveDownloads(transaction, trackLists, values));
      downloadCount += trackLists.length;
    }
    if (downloadCount === 0) {
      throw new DownloadError('nothingToDownload', `The ${item.type} ${item.id} has no tracks to download`);
    }
    await retryTracks(item.id, itemIds);
  }

  async function prepareItem(item: LibraryItem): Promise<void> {
    await assertCanQueue();
    await fetchMetadata(context, sync, item).catch((error: unknown) => {
      throw isServerFailure(error)
        ? new DownloadError('serverUnreachable', `The server did not list the tracks of ${item.type} ${item.id}`)
        : error;
    });
  }

  return {
    store,
    async downloadItem(item) {
      await prepareItem(item);
      await runCommand(async () => saveItem(item, new Set(await queryDownloadIds(item.id))));
    },
    async updateDownload(itemId) {
      const item = await queryItem(database.reader, itemId);
      if (!item) {
        throw new DownloadError('nothingToDownload', `No item has itemId ${itemId}`);
      }
      await prepareItem(item);
      await runCommand(() => saveItem(item, new Set()));
    },
    deleteDownload: (itemId) => runCommand(async () => deleteDownloads(await queryDownloadIds(itemId))),
    async retryDownload(itemId) {
      await assertCanQueue();
      await runCommand(async () => retryTracks(itemId, await queryDownloadIds(itemId)));
    },
    async retryFailedDownloads() {
      await assertCanQueue();
      await runCommand(async () =>
        requeueFailedTracks(database, await queryFailedTrackIds(database.reader), settings.getState().downloadQuality),
      );
    },
    clearDownloads: () =>
      runCommand(async () => {
        const rows = await database.reader.selectFrom('downloads').select('itemId').execute();
        await deleteDownloads(rows.map((row) => row.itemId));
      }),
    async dispose() {
      controller.abort();
      await enqueueTask(queue.waitForShutdown);
    },
  };
}
