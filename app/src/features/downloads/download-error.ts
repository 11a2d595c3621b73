import { NetworkError } from '../../adapters/fetch';
import { DiskFullError } from '../../adapters/file-store';
import type { DownloadFailureReason } from '../../database/schema/download-tables';
import { HttpError } from '../../media-server/media-server-errors';
import { ErrorWithReason } from '../../utilities/error-with-reason';
import { isServerFailure } from '../connectivity/is-server-failure';

/** A command is refused with `lowSpace`, `notAllowed`, `nothingToDownload` or `serverUnreachable`. */
export type DownloadErrorReason = DownloadFailureReason | 'nothingToDownload' | 'serverUnreachable';

/** A download command was refused, or a transfer has failed. */
export class DownloadError extends ErrorWithReason<DownloadErrorReason> {
  override readonly name = 'DownloadError';
}

/** Jellyfin also answers 401 for an item that the account may not access. */
const REASONS_BY_HTTP_STATUS: Partial<Record<number, DownloadFailureReason>> = {
  401: 'notAllowed',
  403: 'notAllowed',
  404: 'removedFromServer',
};

/** Classifies the `error` of a transfer from a server that is reachable and accepts the token. */
export function getFailureReason(error: unknown): DownloadFailureReason {
  if (error instanceof DownloadError && error.reason !== 'nothingToDownload' && error.reason !== 'serverUnreachable') {
    return error.reason;
  }
  if (error instanceof DiskFullError) {
    return 'diskFull';
  }
  if (error instanceof NetworkError) {
    return 'incomplete';
  }
  if (error instanceof HttpError) {
    return REASONS_BY_HTTP_STATUS[error.status] ?? 'serverError';
  }
  return isServerFailure(error) ? 'serverError' : 'unknown';
}
