import { MINUTE_MS } from '../../utilities/time-units';
import type { PlaybackContext } from './playback-context';

/** After this long without audio, music that resumed by itself would be unexpected, and retries cost battery. */
const MAX_WAIT_MS = 15 * MINUTE_MS;

/**
 * Holds a background task while the phone buffers or reconnects, because iOS suspends a silent app. Pauses at the
 * position when the task expires or the wait reaches `MAX_WAIT_MS`.
 */
export function startBufferingBackgroundTask(context: PlaybackContext, pause: () => void): void {
  const { backgroundTaskRunner, clock } = context.adapters;
  let releaseTask: (() => void) | null = null;

  function beginWait(): () => void {
    const task = backgroundTaskRunner.beginTask('playback-buffering', pause);
    const cancelTimeout = clock.setTimer(pause, MAX_WAIT_MS);
    return () => {
      cancelTimeout();
      task.end();
    };
  }

  function endWait(): void {
    releaseTask?.();
    releaseTask = null;
  }

  context.addDisposer(endWait);
  context.addDisposer(
    context.store.subscribe(({ status, isOutputRemote }) => {
      if (!isOutputRemote && (status === 'buffering' || status === 'reconnecting')) {
        releaseTask ??= beginWait();
      } else {
        endWait();
      }
    }),
  );
}
