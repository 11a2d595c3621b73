export interface Backoff {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Returns `firstDelayMs` doubled `retryCount` times, and at most `maxDelayMs`. */
export function getBackoffDelayMs({ firstDelayMs, maxDelayMs }: Backoff, retryCount: number): number {
  return Math.min(firstDelayMs * 2 ** retryCount, maxDelayMs);
}
