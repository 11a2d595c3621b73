import type { CancelTimer, Clock } from '../../../adapters/clock';
import { createEventEmitter, type EventSource } from '../../../utilities/event-emitter';
import { MINUTE_MS } from '../../../utilities/time-units';
import { HLS_BITRATES_KBPS } from './format-selection';
import { createStallDetector } from './stall-detector';

/** The time without a stall after which the network counts as healthy again. */
const HEALTHY_INTERVAL_MS = 5 * MINUTE_MS;

/** Adapts the bitrate to a weak network, because both servers offer one HLS variant. Emits when the limit ends. */
export interface BitrateLimiter extends EventSource<void> {
  /** Returns `null` while there is no limit. */
  getMaxBitrateKbps: () => number | null;
  /** Returns true if this stall lowered the limit. `streamBitrateKbps` is `null` for an original or lossless stream. */
  recordStall: (streamBitrateKbps: number | null) => boolean;
  /** Sets the limit one step below `streamBitrateKbps`. Returns false if no lower step exists. */
  lowerLimit: (streamBitrateKbps: number | null) => boolean;
  removeLimit: () => void;
}

export function createBitrateLimiter(clock: Clock): BitrateLimiter {
  const removals = createEventEmitter<void>();
  const stallDetector = createStallDetector(clock);
  let maxBitrateKbps: number | null = null;
  let cancelHealthyTimer: CancelTimer | undefined;

  function removeLimit(): void {
    cancelHealthyTimer?.();
    stallDetector.clearStalls();
    if (maxBitrateKbps !== null) {
      maxBitrateKbps = null;
      removals.emit();
    }
  }

  function restartHealthyTimer(): void {
    cancelHealthyTimer?.();
    cancelHealthyTimer = clock.setTimer(removeLimit, HEALTHY_INTERVAL_MS);
  }

  function lowerLimit(streamBitrateKbps: number | null): boolean {
    const lowerBitrateKbps = HLS_BITRATES_KBPS.find((bitrateKbps) => bitrateKbps < (streamBitrateKbps ?? Infinity));
    maxBitrateKbps = lowerBitrateKbps ?? streamBitrateKbps;
    restartHealthyTimer();
    return lowerBitrateKbps !== undefined;
  }

  return {
    subscribe: removals.subscribe,
    getMaxBitrateKbps: () => maxBitrateKbps,
    recordStall(streamBitrateKbps) {
      restartHealthyTimer();
      return stallDetector.recordStall() && lowerLimit(streamBitrateKbps);
    },
    lowerLimit,
    removeLimit,
  };
}
