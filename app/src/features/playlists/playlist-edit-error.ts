import { NetworkError } from '../../adapters/fetch';
import { ConnectionError, HttpError } from '../../media-server/media-server-errors';
import { isAbortError } from '../../utilities/abort-error';
import { ErrorWithReason } from '../../utilities/error-with-reason';
import type { ServerSession } from '../servers/server-session';

export type PlaylistEditErrorReason =
  | 'offline'
  | 'signedOut'
  | 'notAllowed'
  /** The playlist has been deleted. */
  | 'notFound'
  /** The list has changed so that the edit is ambiguous. The stored list is now the server's. */
  | 'changedElsewhere'
  | 'emptyName'
  /** Over `MAX_PLAYLIST_NAME_LENGTH`. */
  | 'nameTooLong'
  /** Over `MAX_TRACKS_PER_ADD`. */
  | 'tooManyTracks'
  /** The server took only the first tracks of an add. They stay in the playlist. */
  | 'partiallyAdded'
  | 'serverError';

const REASONS_BY_STATUS: Partial<Record<number, PlaylistEditErrorReason>> = {
  // Jellyfin answers 401 to a forbidden deletion.
  401: 'notAllowed',
  403: 'notAllowed',
  404: 'notFound',
  502: 'offline',
  503: 'offline',
  504: 'offline',
};

/** A playlist edit was refused or has failed. */
export class PlaylistEditError extends ErrorWithReason<PlaylistEditErrorReason> {
  override readonly name = 'PlaylistEditError';
}

export function isPlaylistEditError(error: unknown, reason: PlaylistEditErrorReason): boolean {
  return error instanceof PlaylistEditError && error.reason === reason;
}

export function toPlaylistEditError(error: unknown): PlaylistEditError {
  return error instanceof PlaylistEditError ? error : new PlaylistEditError(getReason(error), String(error));
}

function getReason(error: unknown): PlaylistEditErrorReason {
  if (error instanceof HttpError) {
    return REASONS_BY_STATUS[error.status] ?? 'serverError';
  }
  if (error instanceof ConnectionError) {
    return error.reason === 'signedOut' ? 'signedOut' : 'offline';
  }
  return error instanceof NetworkError || isAbortError(error) ? 'offline' : 'serverError';
}

export function assertOnline({ connection, serverId }: ServerSession): void {
  const { status } = connection.store.getState();
  if (status !== 'online') {
    const reason = status === 'authFailed' ? 'signedOut' : 'offline';
    throw new PlaylistEditError(reason, `serverId ${serverId} has status ${status}`);
  }
}
