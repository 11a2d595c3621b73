import { NetworkError } from '../../adapters/fetch';
import { ConnectionError, HttpError, InvalidResponseError } from '../../media-server/media-server-errors';

/** Returns whether `error` comes from the network or the server, and so is expected and is not logged. */
export function isServerFailure(error: unknown): boolean {
  return [NetworkError, HttpError, InvalidResponseError, ConnectionError].some((type) => error instanceof type);
}
