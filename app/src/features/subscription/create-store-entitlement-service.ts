import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/adapters';
import type { EntitlementService, PurchaseResult } from '../../adapters/entitlement-service';
import type { PurchaseStore, StorePurchase } from '../../adapters/purchase-store';
import type { AppDatabase } from '../../database/app-database';
import { createTaskQueue } from '../../utilities/task-queue';
import { type Confirmation, createBackendClient } from './backend-client';
import { deriveEntitlement, getTimeToDeadlineMs, isRefreshDue } from './cached-entitlement';
import { createCheckScheduler } from './check-scheduler';
import { loadEntitlementCache } from './entitlement-cache';
import type { SubscriptionConfiguration } from './subscription-configuration';

interface StoreEntitlementServiceOptions {
  adapters: Pick<Adapters, 'appStateMonitor' | 'clock' | 'fetch' | 'generateId' | 'logError' | 'networkMonitor'>;
  appDatabase: AppDatabase;
  purchaseStore: PurchaseStore;
  configuration: SubscriptionConfiguration;
}

/** Buys through `purchaseStore`, and grants what the backend confirms. Creation waits only for the database. */
export async function createStoreEntitlementService({
  adapters,
  appDatabase,
  purchaseStore,
  configuration,
}: StoreEntitlementServiceOptions): Promise<EntitlementService> {
  const cache = await loadEntitlementCache(adapters, appDatabase);
  const backend = createBackendClient(adapters.fetch, configuration.backendUrl, cache.installId);
  const entitlementStore = createStore(() => deriveEntitlement(cache.getEntry()));
  const enqueueRequest = createTaskQueue();
  let isConfirmedSinceLaunch = false;

  function publishEntitlement(): void {
    const entitlement = deriveEntitlement(cache.getEntry());
    if (!shallow(entitlement, entitlementStore.getState())) {
      entitlementStore.setState(entitlement);
    }
  }

  /** Requests are serialized, so that an older answer never replaces a newer one. */
  function requestConfirmation(sendRequest: () => Promise<Confirmation | null>): Promise<Confirmation | null> {
    return enqueueRequest(async () => {
      const confirmation = await sendRequest();
      if (confirmation) {
        isConfirmedSinceLaunch = true;
        await cache.saveConfirmation(confirmation);
        publishEntitlement();
      }
      return confirmation;
    });
  }

  /** Asks the backend before it publishes an expiry, so that a renewal or a wrong clock does not stop playback. */
  async function refreshEntitlement(): Promise<void> {
    cache.saveAge();
    const entry = cache.getEntry();
    try {
      if (entry && adapters.networkMonitor.getState().isConnected && (!isConfirmedSinceLaunch || isRefreshDue(entry))) {
        await requestConfirmation(backend.fetchConfirmation);
      }
    } finally {
      publishEntitlement();
    }
  }

  async function verifyPurchases(purchases: StorePurchase[]): Promise<void> {
    for (const purchase of purchases) {
      const confirmation = await requestConfirmation(() => backend.verifyReceipt(purchaseStore.name, purchase.receipt));
      // Moves the timer to the new expiry.
      refreshScheduler.requestCheck();
      if (confirmation && !purchase.isFinished) {
        // After a failure the purchase stays unfinished, so `recoverPurchases` repeats this.
        await purchase.finishTransaction().catch(adapters.logError);
      }
    }
  }

  /** Completes purchases that were interrupted, approved later, or made outside this install. */
  async function recoverPurchases(): Promise<void> {
    if (adapters.networkMonitor.getState().isConnected) {
      const purchases = await purchaseStore.fetchPurchases();
      const { active } = entitlementStore.getState();
      await verifyPurchases(purchases.filter((purchase) => !active || !purchase.isFinished));
    }
  }

  // Two schedulers, so that a store call that never returns cannot delay an expiry.
  const refreshScheduler = createCheckScheduler({
    adapters,
    runCheck: refreshEntitlement,
    getMaxDelayMs: () => getTimeToDeadlineMs(cache.getEntry()),
  });
  const recoveryScheduler = createCheckScheduler({
    adapters,
    runCheck: recoverPurchases,
    getMaxDelayMs: () => Infinity,
  });

  async function completePurchases(
    purchases: StorePurchase[],
    results: { whenInactive: PurchaseResult; whenUnverified: PurchaseResult },
  ): Promise<PurchaseResult> {
    try {
      await verifyPurchases(purchases);
      return purchases.length > 0 && entitlementStore.getState().active ? { type: 'purchased' } : results.whenInactive;
    } catch (error) {
      adapters.logError(error);
      recoveryScheduler.requestCheck();
      return results.whenUnverified;
    }
  }

  function requestChecks(): void {
    refreshScheduler.requestCheck();
    recoveryScheduler.requestCheck();
  }

  adapters.appStateMonitor.subscribe((appState) => {
    if (appState === 'foreground') {
      requestChecks();
    } else {
      cache.saveAge();
    }
  });
  adapters.networkMonitor.subscribe(requestChecks);
  purchaseStore.subscribe(recoveryScheduler.requestCheck);
  // When access ends, the store account may already hold a newer purchase.
  entitlementStore.subscribe((entitlement, previousEntitlement) => {
    if (previousEntitlement.active && !entitlement.active) {
      recoveryScheduler.requestCheck();
    }
  });
  requestChecks();

  return {
    links: {
      termsUrl: configuration.termsUrl,
      privacyUrl: configuration.privacyUrl,
      manageUrl: purchaseStore.manageUrl,
    },
    getOffer: purchaseStore.fetchOffer,
    async startTrial() {
      const result = await purchaseStore.requestPurchase(cache.installId);
      if (result.type !== 'completed') {
        return result;
      }
      return completePurchases(result.purchases, {
        whenInactive: { type: 'refused', storeMessage: '' },
        whenUnverified: { type: 'pending' },
      });
    },
    async restore() {
      const result = await purchaseStore.restorePurchases();
      if (result.type !== 'completed') {
        return result;
      }
      return completePurchases(result.purchases, {
        whenInactive: { type: 'nothingToRestore' },
        whenUnverified: { type: 'storeUnavailable' },
      });
    },
    subscribe(listener) {
      listener(entitlementStore.getState());
      return entitlementStore.subscribe((entitlement) => listener(entitlement));
    },
  };
}
