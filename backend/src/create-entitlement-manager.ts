import { ApiError } from './api-error.ts';
import type { SubscriptionRepository } from './database/subscription-repository.ts';
import type { StoreGateway } from './stores/store-gateway.ts';
import { type Entitlement, type PurchaseKey, selectEntitlement, type StoreName } from './subscription.ts';

export interface EntitlementManager {
  getEntitlement: (installId: string) => Promise<Entitlement>;
  /** Verifies `receipt` and links its subscription to `installId`. Buying and restoring are both this call. */
  registerPurchase: (installId: string, store: StoreName, receipt: string) => Promise<Entitlement>;
  /** Copies the store's current state. Returns the subscription's id, or `null` if the store has none for `key`. */
  syncSubscription: (key: PurchaseKey) => Promise<string | null>;
}

interface EntitlementManagerOptions {
  repository: SubscriptionRepository;
  gateways: Record<StoreName, StoreGateway>;
  logError: (error: unknown) => void;
}

/** A receipt or a notification only names a subscription. Its state always comes from the store's API. */
export function createEntitlementManager({
  repository,
  gateways,
  logError,
}: EntitlementManagerOptions): EntitlementManager {
  async function syncSubscription(key: PurchaseKey): Promise<string | null> {
    // Allocated before the request, so that a slow answer cannot replace the answer to a later request.
    const revision = await repository.allocateRevision();
    const subscription = await gateways[key.store].fetchSubscription(key.reference);
    if (!subscription) {
      await repository.endSubscription(key, revision);
      return null;
    }
    return repository.saveSubscription(key, subscription, revision);
  }

  /** Keeps the stored state when the store fails. */
  async function refreshSubscription(key: PurchaseKey): Promise<void> {
    if (await repository.claimRefresh(key)) {
      await syncSubscription(key).catch(logError);
    }
  }

  async function getEntitlement(installId: string): Promise<Entitlement> {
    const subscriptions = await repository.querySubscriptions(installId);
    const staleSubscriptions = subscriptions.filter(({ refreshAt }) => refreshAt.getTime() <= Date.now());
    if (staleSubscriptions.length === 0) {
      return selectEntitlement(subscriptions, Date.now());
    }
    await Promise.all(staleSubscriptions.map(({ store, reference }) => refreshSubscription({ store, reference })));
    return selectEntitlement(await repository.querySubscriptions(installId), Date.now());
  }

  return {
    getEntitlement,
    syncSubscription,
    async registerPurchase(installId, store, receipt) {
      const reference = await gateways[store].verifyReceipt(receipt);
      const subscriptionId = await syncSubscription({ store, reference });
      if (subscriptionId === null) {
        throw new ApiError('invalidReceipt', `Store ${store} has no subscription to this product for the receipt`);
      }
      await repository.linkInstall(installId, subscriptionId);
      return getEntitlement(installId);
    },
  };
}
