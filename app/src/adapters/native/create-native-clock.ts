import type { Adapters } from '../adapters';
import { type Clock, systemClock } from '../clock';
import type { LocalModule } from './require-local-module';

interface BackgroundTimerModule {
  startTimer: (timerId: number, delayMs: number) => Promise<void>;
  /** Does nothing when `timerId` has fired. */
  cancelTimer: (timerId: number) => Promise<void>;
}

export interface BackgroundTimerEvent {
  timerId: number;
}

/**
 * Returns a clock with native timers. React Native runs `setTimeout` on display frames, so it stops in the background
 * on Android, and on iOS while CarPlay shows the app and the phone's display is off.
 */
export function createNativeClock(
  { nativeModule, subscribe }: LocalModule<BackgroundTimerModule, BackgroundTimerEvent>,
  logError: Adapters['logError'],
): Clock {
  const callbacksByTimerId = new Map<number, () => void>();
  let lastTimerId = 0;

  subscribe(({ timerId }) => {
    const callback = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    callback?.();
  });

  return {
    ...systemClock,
    setTimer(callback, delayMs) {
      lastTimerId += 1;
      const timerId = lastTimerId;
      callbacksByTimerId.set(timerId, callback);
      nativeModule.startTimer(timerId, delayMs).catch(logError);
      return () => {
        if (callbacksByTimerId.delete(timerId)) {
          nativeModule.cancelTimer(timerId).catch(logError);
        }
      };
    },
  };
}
