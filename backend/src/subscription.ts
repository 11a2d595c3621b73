export const STORE_NAMES = ['apple', 'google'] as const;

export type StoreName = (typeof STORE_NAMES)[number];

export interface PurchaseKey {
  store: StoreName;
  /** Google's purchase token, or Apple's `<environment>:<originalTransactionId>`. Renewals keep it. */
  reference: string;
}

/** The state of a subscription in its store's latest response. */
export interface SubscriptionState {
  hasAccess: boolean;
  inTrial: boolean;
  willRenew: boolean;
  expiresAt: Date;
}

export interface Entitlement {
  active: boolean;
  inTrial: boolean;
  willRenew: boolean;
  expiresAtMs: number | null;
  checkedAtMs: number;
}

export const REFRESH_RETRY_DELAY_MS = 5 * 60_000;
const INACTIVE_REFRESH_INTERVAL_MS = 60 * 60_000;
const ACTIVE_REFRESH_INTERVAL_MS = 24 * 60 * 60_000;

/** A renewing subscription stays active past `expiresAt` until its store says otherwise. */
function isActive(state: SubscriptionState, nowMs: number): boolean {
  return state.hasAccess && (state.willRenew || state.expiresAt.getTime() > nowMs);
}

/** Returns the time after which a read asks the store again, in case a notification was missed. */
export function getRefreshTime(state: SubscriptionState, nowMs: number): Date {
  if (!isActive(state, nowMs)) {
    return new Date(nowMs + INACTIVE_REFRESH_INTERVAL_MS);
  }
  const timeToExpiryMs = state.expiresAt.getTime() - nowMs;
  const delayMs = timeToExpiryMs > 0 ? Math.min(timeToExpiryMs, ACTIVE_REFRESH_INTERVAL_MS) : REFRESH_RETRY_DELAY_MS;
  return new Date(nowMs + delayMs);
}

/** Describes the active subscription that lasts longest, or else the last one to end. */
export function selectEntitlement(states: SubscriptionState[], nowMs: number): Entitlement {
  const latestFirst = states.toSorted((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
  const activeState = latestFirst.find((state) => isActive(state, nowMs));
  if (activeState) {
    const { inTrial, willRenew, expiresAt } = activeState;
    return { active: true, inTrial, willRenew, expiresAtMs: expiresAt.getTime(), checkedAtMs: nowMs };
  }
  const expiresAtMs = latestFirst[0] ? Math.min(latestFirst[0].expiresAt.getTime(), nowMs) : null;
  return { active: false, inTrial: false, willRenew: false, expiresAtMs, checkedAtMs: nowMs };
}
