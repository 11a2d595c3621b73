import type { CancelTimer } from '../../adapters/clock';
import { MINUTE_MS } from '../../utilities/time-units';
import type { PlaybackContext } from './playback-context';
import type { PlaybackService } from './playback-service';

/** An `endOfTrack` timer is only state: the preloader withholds the next track, and the controller pauses. */
export function createSleepTimer(context: PlaybackContext, pause: () => void): Pick<PlaybackService, 'setSleepTimer'> {
  const { clock } = context.adapters;
  let cancelTimer: CancelTimer | undefined;

  function handleExpiry(): void {
    pause();
    context.updateState({ sleepTimer: null });
  }

  context.addDisposer(() => cancelTimer?.());

  return {
    setSleepTimer(request) {
      cancelTimer?.();
      if (request?.type === 'duration') {
        const durationMs = request.durationMinutes * MINUTE_MS;
        cancelTimer = clock.setTimer(handleExpiry, durationMs);
        context.updateState({ sleepTimer: { type: 'duration', endsAtMs: clock.getNowMs() + durationMs } });
      } else {
        context.updateState({ sleepTimer: request });
      }
    },
  };
}
