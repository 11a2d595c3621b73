import type { PurchaseStore, StorePurchase, StoreResult } from '../../../app/src/adapters/purchase-store';
import { createEventEmitter } from '../../../app/src/utilities/event-emitter';

/** A store account, which outlives the app's process and can be on several phones. */
export interface StoreAccount {
  storeName: PurchaseStore['name'];
  receipt: string;
  purchaseState: 'none' | 'unfinished' | 'finished';
}

export interface FakePurchaseStore extends PurchaseStore {
  /** Completes the payment outside the app, as a parent's approval does. */
  approvePurchase: () => void;
}

export function createFakePurchaseStore(account: StoreAccount): FakePurchaseStore {
  const updates = createEventEmitter<void>();

  function getPurchases(): StorePurchase[] {
    const purchase = {
      receipt: account.receipt,
      isFinished: account.purchaseState === 'finished',
      finishTransaction() {
        account.purchaseState = 'finished';
        return Promise.resolve();
      },
    };
    return account.purchaseState === 'none' ? [] : [purchase];
  }

  function approvePurchase(): void {
    account.purchaseState = 'unfinished';
    updates.emit();
  }

  const restorePurchases = () => Promise.resolve<StoreResult>({ type: 'completed', purchases: getPurchases() });

  return {
    name: account.storeName,
    manageUrl: 'https://store.example/subscriptions',
    approvePurchase,
    restorePurchases,
    subscribe: updates.subscribe,
    fetchOffer: () => Promise.resolve({ localizedPrice: '€14.99', trialPeriod: { count: 2, unit: 'week' } }),
    fetchPurchases: () => Promise.resolve(getPurchases()),
    requestPurchase() {
      approvePurchase();
      return restorePurchases();
    },
  };
}
