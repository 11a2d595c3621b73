import type { Entitlement } from '../../adapters/entitlement-service';
import { DAY_MS } from '../../utilities/time-units';

/** How long a confirmation by the backend grants access. */
export const OFFLINE_GRACE_MS = 7 * DAY_MS;

const WARNING_THRESHOLD_MS = 5 * DAY_MS;

/** Returns the days of access left, rounded up, after five days without a confirmation. Otherwise `null`. */
export function getDaysLeftToGoOnline({ active, lastCheckedAtMs }: Entitlement, nowMs: number): number | null {
  if (!active || lastCheckedAtMs === null || nowMs - lastCheckedAtMs < WARNING_THRESHOLD_MS) {
    return null;
  }
  return Math.max(Math.ceil((lastCheckedAtMs + OFFLINE_GRACE_MS - nowMs) / DAY_MS), 1);
}

/** Returns true when `entitlement` is inactive only because its last confirmation is too old. */
export function isAwaitingConfirmation(entitlement: Entitlement, nowMs: number): boolean {
  const { active, expiresAtMs, lastCheckedAtMs } = entitlement;
  if (active || expiresAtMs === null || lastCheckedAtMs === null) {
    return false;
  }
  return lastCheckedAtMs < expiresAtMs && nowMs - lastCheckedAtMs >= OFFLINE_GRACE_MS;
}
