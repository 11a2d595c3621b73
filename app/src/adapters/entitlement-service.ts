import type { Unsubscribe } from '../utilities/event-emitter';

export interface Entitlement {
  active: boolean;
  inTrial: boolean;
  /** `null` when this install never had a subscription. */
  expiresAtMs: number | null;
  /** When the backend last confirmed this state. */
  lastCheckedAtMs: number | null;
}

export interface Offer {
  /** The store's price for one year, formatted by the store. */
  localizedPrice: string;
  /** `null` when the user is not eligible for a trial. */
  trialPeriod: { count: number; unit: 'day' | 'week' | 'month' | 'year' } | null;
}

export type PurchaseResult =
  | { type: 'purchased' | 'cancelled' | 'pending' | 'storeUnavailable' | 'nothingToRestore' }
  | { type: 'refused'; storeMessage: string };

export interface EntitlementService {
  /** The pages that store review requires, and the store's page for cancelling or changing the subscription. */
  links: { termsUrl: string; privacyUrl: string; manageUrl: string };
  /** Rejects when the store is unavailable. */
  getOffer: () => Promise<Offer>;
  startTrial: () => Promise<PurchaseResult>;
  restore: () => Promise<PurchaseResult>;
  /** Calls `listener` synchronously with the current entitlement, then on every change. */
  subscribe: (listener: (entitlement: Entitlement) => void) => Unsubscribe;
}
