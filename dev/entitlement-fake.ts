import type { Entitlement, EntitlementService, PurchaseResult } from '../app/src/adapters/entitlement-service';
import { createEventEmitter } from '../app/src/utilities/event-emitter';

export const FAKE_ENTITLEMENT_STATES = ['none', 'trial', 'active', 'expired'] as const;
export type FakeEntitlementState = (typeof FAKE_ENTITLEMENT_STATES)[number];

export interface FakeEntitlementService extends EntitlementService {
  setState: (state: FakeEntitlementState) => void;
}

const DAY_MS = 24 * 60 * 60_000;
const TRIAL_DAY_COUNT = 14;
const DAYS_UNTIL_EXPIRY = { trial: TRIAL_DAY_COUNT, active: 365, expired: -1 };

function createEntitlement(state: FakeEntitlementState): Entitlement {
  return {
    active: state === 'trial' || state === 'active',
    inTrial: state === 'trial',
    expiresAtMs: state === 'none' ? null : Date.now() + DAYS_UNTIL_EXPIRY[state] * DAY_MS,
    lastCheckedAtMs: Date.now(),
  };
}

/** An `EntitlementService` without a store or a backend. Starting the trial and restoring always succeed. */
export function createFakeEntitlementService(initialState: FakeEntitlementState): FakeEntitlementService {
  const changes = createEventEmitter<Entitlement>();
  let entitlement = createEntitlement(initialState);

  function setState(state: FakeEntitlementState): void {
    entitlement = createEntitlement(state);
    changes.emit(entitlement);
  }

  function completePurchase(state: FakeEntitlementState): Promise<PurchaseResult> {
    setState(state);
    return Promise.resolve({ type: 'purchased' });
  }

  return {
    setState,
    links: {
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      manageUrl: 'https://example.com/subscription',
    },
    getOffer: () => Promise.resolve({ localizedPrice: '€14.99', trialPeriod: { count: TRIAL_DAY_COUNT, unit: 'day' } }),
    startTrial: () => completePurchase('trial'),
    restore: () => completePurchase('active'),
    subscribe(listener) {
      listener(entitlement);
      return changes.subscribe(listener);
    },
  };
}
