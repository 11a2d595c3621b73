import { queryItem } from '../../database/library-item';
import { AbortError } from '../../utilities/abort-error';
import type { DownloadContext } from './download-context';
import { deleteFile, getStoredBytes } from './download-files';
import { selectDownloadFormat } from './download-format';
import { fetchOriginal } from './fetch-original';
import { fetchTranscode } from './fetch-transcode';
import { runWithRetries, type TransferOutcome } from './run-with-retries';
import { getFailureChanges, queryTrackFile, updateTrackFile } from './track-files';
import type { TrackTransfer } from './track-transfer';

/** Transfers one claimed track, and stores it as done, queued or failed. */
export async function downloadTrack(
  context: DownloadContext,
  trackId: string,
  onProgress: TrackTransfer['onProgress'],
): Promise<TransferOutcome> {
  const { database } = context.session;
  const { fileStore } = context.adapters;
  const track = await queryItem(database.reader, trackId);
  if (!track) {
    throw new AbortError();
  }
  const outcome = await transferTrack({ ...context, track, onProgress });

  const { path } = await queryTrackFile(database.reader, trackId);
  if (outcome === 'done' || outcome === 'interrupted') {
    const sizeBytes = await getStoredBytes(fileStore, path);
    await updateTrackFile(database, trackId, { state: outcome === 'done' ? 'done' : 'queued', sizeBytes });
  } else {
    // On a full disk, the database can write only after the file is gone.
    await deleteFile(fileStore, path);
    await updateTrackFile(database, trackId, getFailureChanges(outcome));
  }
  return outcome;
}

async function transferTrack(transfer: TrackTransfer): Promise<TransferOutcome> {
  const { adapters, session, track } = transfer;
  const { reader } = session.database;
  const { quality } = await queryTrackFile(reader, track.id);
  const format = selectDownloadFormat(track, quality, {
    supportedCodecs: await adapters.audioEngine.getSupportedCodecs(),
    serverKind: session.getServer().kind,
    canTranscode: session.connection.store.getState().policy?.canTranscode ?? false,
  });
  if (format === null) {
    return 'unsupportedFormat';
  }
  if (format === 'originalDownload') {
    const queryResumeOffset = async () => (await queryTrackFile(reader, track.id)).sizeBytes;
    return runWithRetries(transfer, () => fetchOriginal(transfer), queryResumeOffset);
  }
  return runWithRetries(transfer, () => fetchTranscode(transfer, format));
}
