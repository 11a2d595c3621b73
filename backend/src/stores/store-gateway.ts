import type { SubscriptionState } from '../subscription.ts';

/** Two consecutive store requests end within the app's timeout of 10 s. */
export const STORE_TIMEOUT_MS = 4000;

export interface StoreSubscription {
  state: SubscriptionState;
  /** The earlier purchase that this one supersedes. */
  replacedReference?: string | null;
}

/** Both calls reject with `ApiError` code `storeUnavailable` when the store gives no usable answer. */
export interface StoreGateway {
  /** Returns the purchase reference in `receipt`, or rejects with `ApiError` code `invalidReceipt`. */
  verifyReceipt: (receipt: string) => Promise<string>;
  /** Returns `null` when `reference` is not a subscription to our product in an accepted environment. */
  fetchSubscription: (reference: string) => Promise<StoreSubscription | null>;
}
