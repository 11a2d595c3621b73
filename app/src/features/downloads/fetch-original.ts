import { isNetworkError, type HttpResource } from '../../adapters/fetch';
import type { FileTransferResult } from '../../adapters/file-store';
import { DownloadError } from './download-error';
import { assertMediaResponse, deleteFile, fetchMediaFile, getStoredBytes } from './download-files';
import { getOriginalFileExtension } from './download-format';
import { queryTrackFile, updateTrackFile } from './track-files';
import { assertFullDuration, resetTrackFile, type TrackTransfer } from './track-transfer';

/** Allows for a server whose disks must spin up. */
const PROBE_TIMEOUT_MS = 30_000;
const MAX_PROBE_BODY_BYTES = 16_384;

/** What a 206 response says about the server's file. */
interface SourceRange {
  offset: number;
  totalBytes: number;
  /** `null` without a validator header, because a retagged file can keep its size. */
  version: string | null;
}

/** Downloads the track's original file, or the rest of it, and verifies it. */
export async function fetchOriginal(transfer: TrackTransfer): Promise<void> {
  const { adapters, session, track } = transfer;
  const format = { type: 'originalDownload' } as const;
  const resource = await session.api.getAudioResource({ track, format, playSessionId: adapters.generateId() });
  const source = await fetchSourceRange(transfer, resource);
  if (source) {
    await fetchRemainingBytes(transfer, resource, source);
    return;
  }
  const path = await resetTrackFile(transfer, getOriginalFileExtension(track));
  await fetchMediaFile(transfer, {
    ...resource,
    path,
    shouldAppend: false,
    onProgress: (receivedBytes, totalBytes) => transfer.onProgress({ receivedBytes, totalBytes }),
  });
  await assertFullDuration(transfer, path);
}

/**
 * Requests the first byte, because an interrupted transfer returns no headers and Jellyfin refuses HEAD on this route.
 * Returns `null` when the server or a proxy ignores Range.
 */
async function fetchSourceRange(
  { adapters, signal }: TrackTransfer,
  { url, headers }: HttpResource,
): Promise<SourceRange | null> {
  try {
    const response = await adapters.fetch({
      method: 'GET',
      url,
      headers: { ...headers, Range: 'bytes=0-0' },
      timeoutMs: PROBE_TIMEOUT_MS,
      maxBodyBytes: MAX_PROBE_BODY_BYTES,
      signal,
    });
    assertMediaResponse(response);
    return parseSourceRange(response);
  } catch (error) {
    if (isNetworkError(error, 'responseTooLarge')) {
      return null;
    }
    throw error;
  }
}

function parseSourceRange({ status, getHeader }: FileTransferResult): SourceRange | null {
  const match = /^bytes (\d+)-\d+\/(\d+)$/.exec(getHeader('Content-Range') ?? '');
  if (status !== 206 || !match) {
    return null;
  }
  const totalBytes = Number(match[2]);
  const validators = [getHeader('ETag'), getHeader('Last-Modified')].filter((value) => value !== null);
  const version = validators.length > 0 ? JSON.stringify([totalBytes, validators]) : null;
  return { offset: Number(match[1]), totalBytes, version };
}

/** Returns the partial file when it is known to be the start of `source`, else a new path. */
async function prepareFile(transfer: TrackTransfer, source: SourceRange): Promise<{ path: string; offset: number }> {
  const { adapters, session, track } = transfer;
  const { path, sourceVersion, maxResumeOffset } = await queryTrackFile(session.database.reader, track.id);
  const offset = await getStoredBytes(adapters.fileStore, path);
  if (source.version !== null && source.version === sourceVersion && offset > 0 && offset <= maxResumeOffset) {
    await updateTrackFile(session.database, track.id, { sizeBytes: offset, maxResumeOffset: offset });
    return { path, offset };
  }
  return { path: await resetTrackFile(transfer, getOriginalFileExtension(track), source.version), offset: 0 };
}

async function fetchRemainingBytes(
  transfer: TrackTransfer,
  { url, headers }: HttpResource,
  source: SourceRange,
): Promise<void> {
  const { adapters, session, track } = transfer;
  const { totalBytes } = source;
  const { path, offset } = await prepareFile(transfer, source);
  if (offset === totalBytes) {
    return;
  }
  const isResumed = offset > 0;
  let resumeOffsetUpdate: Promise<void> | undefined;

  function handleProgress(receivedBytes: number, contentLength: number | null): void {
    // The body is written whatever the status, which stays unknown if the transfer is interrupted. Only the length
    // distinguishes the requested bytes from an error page or from the answer to an ignored Range.
    if (contentLength === totalBytes - offset) {
      const changes = { maxResumeOffset: totalBytes };
      resumeOffsetUpdate ??= updateTrackFile(session.database, track.id, changes).catch(adapters.logError);
      transfer.onProgress({ receivedBytes: offset + receivedBytes, totalBytes });
    }
  }

  const result = await fetchMediaFile(transfer, {
    url,
    headers: isResumed ? { ...headers, Range: `bytes=${offset}-` } : headers,
    path,
    shouldAppend: isResumed,
    onProgress: handleProgress,
  }).finally(() => resumeOffsetUpdate);

  const range = parseSourceRange(result);
  const isRequestedRange = !isResumed || (range?.offset === offset && range.version === source.version);
  if (!isRequestedRange || result.sizeBytes !== totalBytes) {
    await deleteFile(adapters.fileStore, path);
    throw new DownloadError('incomplete', `The response for ${path} was not bytes ${offset} to ${totalBytes}`);
  }
}
