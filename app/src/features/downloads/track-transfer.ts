import type { LibraryItem } from '../../database/library-item';
import type { DownloadContext } from './download-context';
import { DownloadError } from './download-error';
import { deleteFile, generateFilePath } from './download-files';
import type { TransferProgress } from './download-store';
import { queryTrackFile, updateTrackFile } from './track-files';

/** Covers encoder padding and the rounding of the duration that the server reports. */
const DURATION_TOLERANCE_MS = 1500;

export interface TrackTransfer extends DownloadContext {
  track: LibraryItem;
  onProgress: (progress: TransferProgress) => void;
}

/** Deletes the track's partial file and returns a new path, which is stored before a file exists there. */
export async function resetTrackFile(
  transfer: TrackTransfer,
  fileExtension: string,
  sourceVersion: string | null = null,
): Promise<string> {
  const { adapters, session, track } = transfer;
  const previousFile = await queryTrackFile(session.database.reader, track.id);
  await deleteFile(adapters.fileStore, previousFile.path);
  const path = generateFilePath(transfer, fileExtension);
  await updateTrackFile(session.database, track.id, { path, sourceVersion, sizeBytes: 0, maxResumeOffset: 0 });
  return path;
}

/** Verifies a file whose expected size is unknown. */
export async function assertFullDuration({ adapters, track }: TrackTransfer, path: string): Promise<void> {
  const durationMs = await adapters.audioEngine.getFileDurationMs(adapters.fileStore.getFileUrl(path));
  if (durationMs === null) {
    throw new DownloadError('invalidResponse', `${path} is not audio`);
  }
  if (track.durationMs !== null && durationMs < track.durationMs - DURATION_TOLERANCE_MS) {
    throw new DownloadError('incomplete', `${path} has durationMs ${durationMs}, expected ${track.durationMs}`);
  }
}
