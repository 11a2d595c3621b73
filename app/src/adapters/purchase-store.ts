import type { EventSource } from '../utilities/event-emitter';
import type { Offer } from './entitlement-service';

/** A purchase of the subscription whose payment is no longer pending. */
export interface StorePurchase {
  /** Apple's signed transaction or Google's purchase token. It is never stored on the phone or logged. */
  receipt: string;
  isFinished: boolean;
  /** Tells the store that the purchase was delivered. Until then, `fetchPurchases` returns it as unfinished. */
  finishTransaction: () => Promise<void>;
}

export type StoreResult =
  | { type: 'completed'; purchases: StorePurchase[] }
  | { type: 'cancelled' | 'pending' | 'storeUnavailable' }
  | { type: 'refused'; storeMessage: string };

/** The App Store or Google Play, for one product. Emits when a purchase changes, such as an approved payment. */
export interface PurchaseStore extends EventSource<void> {
  name: 'apple' | 'google';
  manageUrl: string;
  /** Rejects when the store is unavailable. */
  fetchOffer: () => Promise<Offer>;
  /** Returns the current and the unfinished purchases without a prompt. Rejects when the store is unavailable. */
  fetchPurchases: () => Promise<StorePurchase[]>;
  requestPurchase: (installId: string) => Promise<StoreResult>;
  /** Like `fetchPurchases`, but the store may ask the user to sign in. */
  restorePurchases: () => Promise<StoreResult>;
}
