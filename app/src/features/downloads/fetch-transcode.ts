import { PROGRESSIVE_TRANSCODES } from '../../media-server/transcode-parameters';
import { logUnexpectedError } from '../connectivity/log-unexpected-error';
import { DownloadError } from './download-error';
import { fetchMediaFile } from './download-files';
import type { TranscodeType } from './download-format';
import { assertFullDuration, resetTrackFile, type TrackTransfer } from './track-transfer';

/** Downloads a new transcode of the track from its start, and verifies it. */
export async function fetchTranscode(transfer: TrackTransfer, type: TranscodeType): Promise<void> {
  const { adapters, session, track } = transfer;
  // The server would answer an earlier playSessionId with that session's truncated output.
  const playSessionId = adapters.generateId();
  const path = await resetTrackFile(transfer, PROGRESSIVE_TRANSCODES[type].fileExtension);
  const resource = await session.api.getAudioResource({ track, format: { type }, playSessionId });
  const onProgress = (receivedBytes: number) => transfer.onProgress({ receivedBytes, totalBytes: null });
  const request = { ...resource, path, shouldAppend: false, onProgress };
  try {
    const { sizeBytes } = await fetchMediaFile(transfer, request);
    if (type === 'progressiveFlac') {
      // Jellyfin sends the header before FFmpeg has written the sample count, which gives the duration and allows
      // seeking. A second request of the same session returns the finished file.
      const finishedFile = await fetchMediaFile(transfer, request);
      if (finishedFile.sizeBytes !== sizeBytes) {
        throw new DownloadError('incomplete', `${path} has sizeBytes ${finishedFile.sizeBytes}, expected ${sizeBytes}`);
      }
    }
    await assertFullDuration(transfer, path);
  } finally {
    session.api.stopTranscode(playSessionId).catch((error: unknown) => logUnexpectedError(adapters, error));
  }
}
