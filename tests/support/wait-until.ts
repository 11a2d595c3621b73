import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Polls `condition` in real time until it is true. */
export async function waitUntil(condition: () => boolean | Promise<boolean>, timeoutMs = 20_000): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`The condition was false after timeoutMs ${timeoutMs}: ${condition.toString()}`);
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}
