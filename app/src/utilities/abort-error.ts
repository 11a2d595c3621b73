/** The rejection of an operation whose `AbortSignal` was aborted. It is not a failure and is never logged. */
export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('The operation was aborted');
  }
}

/** Also matches the `DOMException` that `AbortSignal.throwIfAborted` throws. */
export function isAbortError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError';
}
