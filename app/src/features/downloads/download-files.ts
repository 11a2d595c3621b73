import type { FileStore, FileTransferRequest, FileTransferResult } from '../../adapters/file-store';
import { isSuccessStatus } from '../../media-server/api-response';
import { HttpError } from '../../media-server/media-server-errors';
import type { DownloadContext } from './download-context';
import { DownloadError } from './download-error';

const MIN_FREE_BYTES = 500_000_000;

/** Returns a path that was never used, so that a stopped transfer or a late deletion cannot touch a newer file. */
export function generateFilePath({ session, adapters }: DownloadContext, fileExtension: string): string {
  return `${session.serverId}/${adapters.generateId()}.${fileExtension}`;
}

/** Ignores the empty `path` of a track without a file, which `FileStore` would read as its root directory. */
export async function deleteFile(fileStore: FileStore, path: string): Promise<void> {
  if (path !== '') {
    await fileStore.deletePath(path);
  }
}

/** Returns 0 when `path` is empty or has no file. */
export async function getStoredBytes(fileStore: FileStore, path: string): Promise<number> {
  return path === '' ? 0 : ((await fileStore.getFileSize(path)) ?? 0);
}

/** Rejects with `DownloadError` when the account may not download or the phone is low on space. */
export async function assertCanDownload({ session, adapters }: DownloadContext): Promise<void> {
  if (session.connection.store.getState().policy?.canDownload === false) {
    throw new DownloadError('notAllowed', 'The user policy has canDownload false');
  }
  const freeBytes = await adapters.fileStore.getFreeSpaceBytes();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new DownloadError('lowSpace', `freeBytes ${freeBytes} is below ${MIN_FREE_BYTES}`);
  }
}

/** Throws for an error status, and for a text page that a proxy sends with a success status. */
export function assertMediaResponse({ status, getHeader }: FileTransferResult): void {
  if (!isSuccessStatus(status)) {
    throw new HttpError(status, `The download request was answered with status ${status}`);
  }
  if (/^text\/|html|json/i.test(getHeader('Content-Type') ?? '')) {
    throw new DownloadError('invalidResponse', 'The download response has a text Content-Type');
  }
}

/** Writes a media response to `request.path`. After a rejection, the file can hold any other response. */
export async function fetchMediaFile(
  { adapters, settings, signal }: DownloadContext,
  request: Omit<FileTransferRequest, 'isWifiOnly' | 'signal'>,
): Promise<FileTransferResult & { sizeBytes: number }> {
  const isWifiOnly = settings.getState().isDownloadWifiOnly;
  const result = await adapters.fileStore.downloadFile({ ...request, isWifiOnly, signal });
  assertMediaResponse(result);
  const sizeBytes = await getStoredBytes(adapters.fileStore, request.path);
  // The phone's transfer library does not report a failed write.
  const minSizeBytes = Math.max(Number(result.getHeader('Content-Length')), 1);
  if (sizeBytes < minSizeBytes) {
    await deleteFile(adapters.fileStore, request.path);
    throw new DownloadError('incomplete', `${request.path} has sizeBytes ${sizeBytes}, expected ${minSizeBytes}`);
  }
  return { ...result, sizeBytes };
}
