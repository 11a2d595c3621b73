import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { JWT } from 'google-auth-library';
import * as v from 'valibot';
import { ApiError } from '../api-error.ts';
import type { Configuration } from '../configuration.ts';
import type { SubscriptionState } from '../subscription.ts';
import { STORE_TIMEOUT_MS, type StoreGateway } from './store-gateway.ts';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

/** Excludes dot segments, because the token becomes part of a URL path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;
const ACCESS_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

const HttpErrorSchema = v.object({ status: v.number() });
const PlayApiErrorSchema = v.object({
  status: v.number(),
  response: v.object({
    data: v.object({ error: v.object({ errors: v.optional(v.array(v.object({ reason: v.string() })), []) }) }),
  }),
});

/**
 * Google answers 400 or 404 to a forged or another app's token, and 410 from 60 days after expiry. Without the API's
 * error object, such a status is a proxy's or a front end's, and says nothing about the token.
 */
function isUnknownTokenError(error: unknown): boolean {
  const { success, output } = v.safeParse(PlayApiErrorSchema, error);
  return (
    success &&
    [400, 404, 410].includes(output.status) &&
    output.response.data.error.errors.every(({ reason }) => reason !== 'applicationNotFound')
  );
}

/** The library's error holds the request, with its access token and purchase token, so only the status is kept. */
function createUnavailableError(operation: string, error: unknown): ApiError {
  const reason = v.is(HttpErrorSchema, error) ? `status ${error.status}` : 'no valid response';
  return new ApiError('storeUnavailable', `Google's ${operation} request failed: ${reason}`);
}

function getSubscriptionState({ subscriptionState }: Purchase, lineItem: LineItem): SubscriptionState {
  return {
    hasAccess: ACCESS_STATES.includes(subscriptionState ?? ''),
    inTrial: Boolean(lineItem.offerPhase?.freeTrial),
    willRenew:
      subscriptionState === 'SUBSCRIPTION_STATE_ACTIVE' && lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    // A purchase that was never paid has no `expiryTime`.
    expiresAt: new Date(lineItem.expiryTime ?? Date.now()),
  };
}

export function createGoogleGateway(
  { ACCEPT_TEST_PURCHASES, APPLICATION_ID, GOOGLE_SERVICE_ACCOUNT, PRODUCT_ID }: Configuration,
  storeFetch: typeof fetch,
  logError: (error: unknown) => void,
): StoreGateway {
  const auth = new JWT({
    ...GOOGLE_SERVICE_ACCOUNT,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation: storeFetch, timeout: STORE_TIMEOUT_MS },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth, retry: false });

  async function fetchPurchase(token: string): Promise<Purchase | null> {
    // A separate step, because a refused service account key also has status 400.
    await auth.getAccessToken().catch((error: unknown) => {
      throw createUnavailableError('access token', error);
    });
    try {
      return (await purchases.subscriptionsv2.get({ packageName: APPLICATION_ID, token })).data;
    } catch (error) {
      if (isUnknownTokenError(error)) {
        return null;
      }
      throw createUnavailableError('subscription', error);
    }
  }

  /** Google refunds an unacknowledged purchase, and a pending payment can complete while the app is closed. */
  async function acknowledgePurchase(token: string): Promise<void> {
    await purchases.subscriptions
      .acknowledge({ packageName: APPLICATION_ID, subscriptionId: PRODUCT_ID, token, requestBody: {} })
      .catch((error: unknown) => logError(createUnavailableError('acknowledgement', error)));
  }

  return {
    verifyReceipt: (receipt) =>
      PURCHASE_TOKEN_PATTERN.test(receipt)
        ? Promise.resolve(receipt)
        : Promise.reject(new ApiError('invalidReceipt', `receipt does not match ${PURCHASE_TOKEN_PATTERN}`)),

    async fetchSubscription(token) {
      const purchase = await fetchPurchase(token);
      if (purchase !== null && !purchase.lineItems) {
        throw new ApiError('storeUnavailable', "Google's subscription response has no lineItems");
      }
      const lineItem = purchase?.lineItems?.find(({ productId }) => productId === PRODUCT_ID);
      if (!purchase || !lineItem || (purchase.testPurchase && !ACCEPT_TEST_PURCHASES)) {
        return null;
      }
      const state = getSubscriptionState(purchase, lineItem);
      if (state.hasAccess && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        await acknowledgePurchase(token);
      }
      // The earlier purchase stays valid while the payment for this one is pending, and if it is abandoned.
      const isUnpaid = purchase.subscriptionState?.startsWith('SUBSCRIPTION_STATE_PENDING');
      return { state, replacedReference: isUnpaid ? null : purchase.linkedPurchaseToken };
    },
  };
}
