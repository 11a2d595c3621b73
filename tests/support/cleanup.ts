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
  for (const callback of cleanupCallbacks.splice(0).reverse()) {
    await callback();
  }
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'music-player-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
