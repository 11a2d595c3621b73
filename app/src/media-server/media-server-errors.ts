import { ErrorWithReason } from '../utilities/error-with-reason';

/** The server answered with a status outside 200 to 299. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** The server answered with a success status and a body that the client cannot parse. */
export class InvalidResponseError extends Error {
  override readonly name = 'InvalidResponseError';
}

export type ConnectionErrorReason =
  | 'invalidAddress'
  | 'unreachable'
  | 'untrustedCertificate'
  | 'starting'
  | 'notMusicServer'
  | 'unsupportedVersion'
  | 'proxyLogin'
  | 'differentServer'
  | 'wrongCredentials'
  | 'accountNotAllowed'
  | 'signedOut'
  | 'quickConnectUnavailable'
  | 'quickConnectExpired';

/** A probe or a sign-in failed. */
export class ConnectionError extends ErrorWithReason<ConnectionErrorReason> {
  override readonly name = 'ConnectionError';
}

export function isConnectionError(error: unknown, reason: ConnectionErrorReason): boolean {
  return error instanceof ConnectionError && error.reason === reason;
}
