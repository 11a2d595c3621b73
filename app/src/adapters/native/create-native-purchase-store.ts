import type * as ExpoIap from 'expo-iap';
import * as v from 'valibot';
import type { Offer } from '../entitlement-service';
import type { PurchaseStore, StorePurchase, StoreResult } from '../purchase-store';
import { getAppleTrialPeriod, selectGoogleOffer } from './store-offer';

export type IapLibrary = Pick<
  typeof ExpoIap,
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'initConnection'
  | 'isEligibleForIntroOfferIOS'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

interface NativePurchaseStoreOptions {
  iap: IapLibrary;
  storeName: PurchaseStore['name'];
  productId: string;
}

const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Any other error code is a refusal. */
const RESULT_TYPES_BY_ERROR_CODE: Partial<Record<string, 'cancelled' | 'pending' | 'storeUnavailable'>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'connection-closed': 'storeUnavailable',
  'iap-not-available': 'storeUnavailable',
  'init-connection': 'storeUnavailable',
  'network-error': 'storeUnavailable',
  'not-prepared': 'storeUnavailable',
  'query-product': 'storeUnavailable',
  'remote-error': 'storeUnavailable',
  'service-disconnected': 'storeUnavailable',
  'service-error': 'storeUnavailable',
  'service-timeout': 'storeUnavailable',
  'sync-error': 'storeUnavailable',
} as const satisfies Partial<Record<`${ExpoIap.ErrorCode}`, string>>;

const StoreErrorSchema = v.object({ code: v.string(), message: v.string() });

function getFailureResult(error: unknown): StoreResult {
  if (!v.is(StoreErrorSchema, error)) {
    return { type: 'storeUnavailable' };
  }
  const type = RESULT_TYPES_BY_ERROR_CODE[error.code];
  return type ? { type } : { type: 'refused', storeMessage: error.message };
}

export function createNativePurchaseStore({ iap, storeName, productId }: NativePurchaseStoreOptions): PurchaseStore {
  let connection: Promise<boolean> | null = null;

  /** Connects on first use, and again after a failure, because Google Play drops its connection when it updates. */
  async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= iap.initConnection();
      await connection;
      return await operation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function fetchProduct(): Promise<ExpoIap.ProductSubscription> {
    const product = (await iap.fetchProducts({ skus: [productId], type: 'subs' }))?.[0];
    if (product?.type !== 'subs') {
      throw new Error(`The store has no subscription with productId ${productId}`);
    }
    return product;
  }

  async function fetchOffer(): Promise<Offer> {
    const product = await fetchProduct();
    if (product.platform === 'android') {
      return selectGoogleOffer(product).offer;
    }
    const groupId = product.subscriptionGroupIdIOS;
    const isEligible = groupId ? await iap.isEligibleForIntroOfferIOS(groupId) : false;
    return { localizedPrice: product.displayPrice, trialPeriod: isEligible ? getAppleTrialPeriod(product) : null };
  }

  function createResult(purchases: ExpoIap.Purchase[], unfinishedPurchases: ExpoIap.Purchase[]): StoreResult {
    const productPurchases = purchases.filter((purchase) => purchase.productId === productId);
    const paidPurchases = productPurchases.flatMap((purchase): StorePurchase[] => {
      if (purchase.purchaseState === 'pending' || !purchase.purchaseToken) {
        return [];
      }
      const isFinished = !unfinishedPurchases.includes(purchase);
      const finishTransaction = () => iap.finishTransaction({ purchase, isConsumable: false });
      return [{ receipt: purchase.purchaseToken, isFinished, finishTransaction }];
    });
    const isPending = productPurchases.length > 0 && paidPurchases.length === 0;
    return isPending ? { type: 'pending' } : { type: 'completed', purchases: paidPurchases };
  }

  async function fetchOwnedPurchases(): Promise<StoreResult> {
    const purchases = await iap.getAvailablePurchases();
    if (storeName === 'google') {
      const unacknowledgedPurchases = purchases.filter(
        (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
      );
      return createResult(purchases, unacknowledgedPurchases);
    }
    const unfinishedPurchases = await iap.getPendingTransactionsIOS();
    const finishedPurchases = purchases.filter((purchase) => !unfinishedPurchases.some(({ id }) => id === purchase.id));
    return createResult([...unfinishedPurchases, ...finishedPurchases], unfinishedPurchases);
  }

  async function requestPurchase(installId: string): Promise<StoreResult> {
    const request = createPurchaseRequest(await fetchProduct(), installId);
    try {
      const purchases = [(await iap.requestPurchase({ type: 'subs', request })) ?? []].flat();
      // Without a purchase or an error, the outcome arrives later through `purchaseUpdatedListener`.
      return purchases.length === 0 ? { type: 'pending' } : createResult(purchases, purchases);
    } catch (error) {
      if (v.is(StoreErrorSchema, error) && error.code === 'already-owned') {
        return fetchOwnedPurchases();
      }
      throw error;
    }
  }

  async function restorePurchases(): Promise<StoreResult> {
    await iap.restorePurchases();
    return fetchOwnedPurchases();
  }

  return {
    name: storeName,
    manageUrl: MANAGE_URLS[storeName],
    fetchOffer: () => runConnected(fetchOffer),
    async fetchPurchases() {
      const result = await runConnected(fetchOwnedPurchases);
      return result.type === 'completed' ? result.purchases : [];
    },
    requestPurchase: (installId) => runConnected(() => requestPurchase(installId)).catch(getFailureResult),
    restorePurchases: () => runConnected(restorePurchases).catch(getFailureResult),
    subscribe(listener) {
      const subscription = iap.purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
  };
}

function createPurchaseRequest(
  product: ExpoIap.ProductSubscription,
  installId: string,
): ExpoIap.RequestSubscriptionPropsByPlatforms {
  if (product.platform === 'ios') {
    return { apple: { sku: product.id, appAccountToken: installId } };
  }
  const subscriptionOffers = [{ sku: product.id, offerToken: selectGoogleOffer(product).offerToken }];
  return { google: { skus: [product.id], obfuscatedAccountId: installId, subscriptionOffers } };
}
