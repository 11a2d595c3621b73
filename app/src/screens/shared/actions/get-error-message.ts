import type { TFunction } from 'i18next';
import { CastError } from '../../../features/casting/cast-error';
import { isServerFailure } from '../../../features/connectivity/is-server-failure';
import { DownloadError } from '../../../features/downloads/download-error';
import { PlaylistEditError } from '../../../features/playlists/playlist-edit-error';
import { MAX_TRACKS_PER_ADD } from '../../../features/playlists/playlist-limits';

/** Returns the user's message for a failure that the app expects, and `null` for any other. */
export function getErrorMessage(t: TFunction, error: unknown): string | null {
  if (error instanceof PlaylistEditError) {
    return t(`playlists.${error.reason}Error`, { maxTrackCount: MAX_TRACKS_PER_ADD });
  }
  if (error instanceof DownloadError) {
    return t(`downloads.${error.reason}Reason`);
  }
  if (error instanceof CastError) {
    return t(`casting.${error.reason}Error`);
  }
  return isServerFailure(error) ? t('common.serverUnreachable') : null;
}
