import { ErrorWithReason } from '../../utilities/error-with-reason';

export type CastErrorReason =
  /** The track is downloaded, and the server is offline or no longer has it. */
  | 'offlineOnly'
  /** The track is not downloaded, and the server is offline. */
  | 'serverOffline'
  /** The track is not downloaded, and the server no longer has it. */
  | 'trackGone'
  /** The address in use needs custom headers, which a renderer cannot send. A local address solves it. */
  | 'customHeaders'
  /** The server's address makes the stream URL too long for renderers. A local address solves it. */
  | 'urlTooLong'
  /** The renderer could not fetch from the server's HTTPS address. A local HTTP address solves it. */
  | 'httpsOnly'
  /** The renderer could not fetch from the server's HTTP address, although the phone can. */
  | 'serverUnreachableFromRenderer'
  /** The renderer accepts none of the formats in which the server offers the track. */
  | 'unsupportedFormat'
  /** The renderer does not answer. */
  | 'rendererUnreachable'
  /** The renderer could not seek in this track. It is the only failure after which casting continues. */
  | 'seekUnsupported';

export class CastError extends ErrorWithReason<CastErrorReason> {
  override readonly name = 'CastError';
}
