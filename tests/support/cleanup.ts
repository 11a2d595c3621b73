import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanupCallbacks: (() => unknown)[] = [];

/** Schedules `callback` for the end of the current test. Callbacks run in reverse order. */
export function registerCleanup(callback: () => unknown): void {
  cleanupCallbacks.push(callback);
}

/** Runs after each test. A property test also calls it after each of its runs. */
export async function runCleanups(): Promise<void> {
  const callback = cleanupCallbacks.pop();
  if (callback) {
    try {
      await callback();
    } finally {
      await runCleanups();
    }
  }
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'music-player-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
