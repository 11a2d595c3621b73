import type { Entitlement } from '../../adapters/entitlement-service';
import { HOUR_MS } from '../../utilities/time-units';
import type { Confirmation } from './backend-client';
import { OFFLINE_GRACE_MS } from './offline-grace';

const ACTIVE_REFRESH_INTERVAL_MS = HOUR_MS;
const INACTIVE_REFRESH_INTERVAL_MS = 60_000;

export const NO_ENTITLEMENT: Entitlement = { active: false, inTrial: false, expiresAtMs: null, lastCheckedAtMs: null };

export interface CachedEntitlement extends Confirmation {
  /** The time that has passed since the confirmation. It never decreases. */
  ageMs: number;
  /** The phone's wall clock when `ageMs` was last updated. */
  observedAtMs: number;
}

/**
 * Adds the time since `observedAtMs` to `ageMs`. Only the wall clock covers the time while the app is closed or the
 * phone sleeps. A backward step hides an unknown duration, so it counts as elapsed time, except for the part that
 * corrects the clock toward the backend's.
 */
export function advanceAge(cached: CachedEntitlement, nowMs: number, monotonicElapsedMs: number): CachedEntitlement {
  const stepMs = nowMs - cached.observedAtMs;
  const backendClockOffsetMs = Math.abs(nowMs - (cached.checkedAtMs + cached.ageMs));
  const wallElapsedMs = stepMs >= 0 ? stepMs : Math.min(-stepMs, backendClockOffsetMs);
  return { ...cached, ageMs: cached.ageMs + Math.max(wallElapsedMs, monotonicElapsedMs), observedAtMs: nowMs };
}

function getTimeToExpiryMs({ expiresAtMs, checkedAtMs, ageMs }: CachedEntitlement): number {
  return (expiresAtMs ?? checkedAtMs) - (checkedAtMs + ageMs);
}

export function deriveEntitlement(cached: CachedEntitlement | null): Entitlement {
  if (!cached || cached.expiresAtMs === null) {
    return NO_ENTITLEMENT;
  }
  const { expiresAtMs } = cached;
  // On the phone's clock, because the screens compare it with that clock.
  const confirmedAtMs = cached.observedAtMs - cached.ageMs;
  const hasEnded = !cached.active || (!cached.willRenew && getTimeToExpiryMs(cached) <= 0);
  if (!hasEnded && cached.ageMs < OFFLINE_GRACE_MS) {
    return { active: true, inTrial: cached.inTrial, expiresAtMs, lastCheckedAtMs: confirmedAtMs };
  }
  // `isAwaitingConfirmation` reads the order of these two times, which a wrong clock must not reverse.
  const lastCheckedAtMs = hasEnded ? Math.max(confirmedAtMs, expiresAtMs) : Math.min(confirmedAtMs, expiresAtMs - 1);
  return { active: false, inTrial: false, expiresAtMs, lastCheckedAtMs };
}

export function isRefreshDue(cached: CachedEntitlement): boolean {
  if (!cached.active) {
    return cached.ageMs >= INACTIVE_REFRESH_INTERVAL_MS;
  }
  const timeToExpiryMs = getTimeToExpiryMs(cached);
  const hasExpiredSinceConfirmation = timeToExpiryMs <= 0 && timeToExpiryMs + cached.ageMs > 0;
  return hasExpiredSinceConfirmation || cached.ageMs >= ACTIVE_REFRESH_INTERVAL_MS;
}

/** Returns the time to the expiry or to the end of the offline grace, whichever is next, or `Infinity`. */
export function getTimeToDeadlineMs(cached: CachedEntitlement | null): number {
  const delaysMs = cached?.active ? [getTimeToExpiryMs(cached), OFFLINE_GRACE_MS - cached.ageMs] : [];
  return delaysMs
    .filter((delayMs) => delayMs > 0)
    .reduce((minDelayMs, delayMs) => Math.min(minDelayMs, delayMs), Infinity);
}
