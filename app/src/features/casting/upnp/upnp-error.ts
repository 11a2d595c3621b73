import { NetworkError } from '../../../adapters/fetch';

export const UPNP_ERROR_CODES = {
  transitionNotAvailable: 701,
  transportLocked: 705,
  illegalMimeType: 714,
};

/** A renderer answered, but not with the response to the action. `code` is `null` unless it sent a UPnP fault. */
export class UpnpError extends Error {
  override readonly name = 'UpnpError';
  readonly code: number | null;

  constructor(code: number | null, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasUpnpErrorCode(error: unknown, code: number): boolean {
  return error instanceof UpnpError && error.code === code;
}

export function isRendererError(error: unknown): error is UpnpError | NetworkError {
  return error instanceof UpnpError || error instanceof NetworkError;
}

/** A `catch` handler for a request that the renderer may refuse. */
export function ignoreUpnpError(error: unknown): null {
  if (error instanceof UpnpError) {
    return null;
  }
  throw error;
}

/** A `catch` handler for a request that the renderer may refuse or leave unanswered. */
export function ignoreRendererError(error: unknown): null {
  return error instanceof NetworkError ? null : ignoreUpnpError(error);
}
