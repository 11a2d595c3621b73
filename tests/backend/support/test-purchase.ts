import type { StoreName } from '../../../backend/src/subscription.ts';
import type { ApiClient, ApiResponse } from './api-client';
import { APPLE_STATUS } from './apple-stand-in';
import type { StoreStandIns } from './start-store-stand-ins';
import { NEXT_YEAR_MS, YESTERDAY_MS } from './test-product';

/** A free trial in either store, for the tests that apply to both. */
export interface TestPurchase {
  /** The receipt from the time of purchase. */
  receipt: string;
  refundPurchase: () => void;
  /** Makes the subscription paid and active until `expiresAtMs`. */
  renewSubscription: (expiresAtMs?: number) => void;
  /** Captures a notification about the current state, and returns the function that delivers it. */
  prepareNotification: () => (backend: ApiClient) => Promise<ApiResponse>;
}

function createApplePurchase({ apple, authority }: StoreStandIns): TestPurchase {
  const subscription = apple.createSubscription({ offerDiscountType: 'FREE_TRIAL' });
  return {
    receipt: apple.signTransaction(subscription),
    refundPurchase: () => Object.assign(subscription, { status: APPLE_STATUS.revoked, revocationDate: YESTERDAY_MS }),
    renewSubscription: (expiresDate = NEXT_YEAR_MS) =>
      Object.assign(subscription, {
        status: APPLE_STATUS.active,
        expiresDate,
        revocationDate: undefined,
        offerDiscountType: undefined,
      }),
    prepareNotification() {
      const notificationType = subscription.revocationDate ? 'REFUND' : 'DID_RENEW';
      const signedPayload = authority.signPayload(apple.createNotification(notificationType, subscription));
      return (backend) => backend.postAppleNotification(signedPayload);
    },
  };
}

function createGooglePurchase({ google }: StoreStandIns): TestPurchase {
  const subscription = google.createSubscription({ isTrial: true });
  return {
    receipt: subscription.token,
    refundPurchase: () => Object.assign(subscription, { state: 'EXPIRED', expiryMs: YESTERDAY_MS }),
    renewSubscription: (expiryMs = NEXT_YEAR_MS) =>
      Object.assign(subscription, { state: 'ACTIVE', expiryMs, isTrial: false }),
    prepareNotification() {
      const eventName = subscription.state === 'EXPIRED' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      const push = google.createPush(subscription, eventName);
      return (backend) => backend.postGoogleNotification(google.signPushToken(), push);
    },
  };
}

/** Delivers a notification about the current state of `purchase` to `backend`. */
export function sendNotification(purchase: TestPurchase, backend: ApiClient): Promise<ApiResponse> {
  const deliverNotification = purchase.prepareNotification();
  return deliverNotification(backend);
}

export function createTestPurchase(stores: StoreStandIns, store: StoreName): TestPurchase {
  return store === 'apple' ? createApplePurchase(stores) : createGooglePurchase(stores);
}
