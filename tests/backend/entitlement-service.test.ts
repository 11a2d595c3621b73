import { STORE_NAMES, type StoreName } from '../../backend/src/subscription.ts';
import { createTestAdapters, type DeviceStorage } from '../support/create-test-adapters';
import { DAY_MS } from '../support/durations';
import { waitUntil } from '../support/wait-until';
import { createFakePurchaseStore, type StoreAccount } from './support/fake-purchase-store';
import { launchEntitlementService } from './support/launch-entitlement-service';
import { startTestSystem, type TestSystem } from './support/start-test-system';
import { NEXT_YEAR_MS } from './support/test-product';
import { createTestPurchase, sendNotification, type TestPurchase } from './support/test-purchase';

let system: TestSystem;

beforeAll(async () => {
  system = await startTestSystem();
});
afterAll(() => system?.stop());

function createAccount(storeName: StoreName): StoreAccount & TestPurchase {
  return { ...createTestPurchase(system.stores, storeName), storeName, purchaseState: 'none' };
}

function launchApp(account: StoreAccount, storage?: DeviceStorage) {
  return launchEntitlementService(
    createTestAdapters({ storage }),
    createFakePurchaseStore(account),
    system.backend.url,
  );
}

describe.each(STORE_NAMES)('the production EntitlementService with the backend and %s', (storeName) => {
  it('starts a trial', async () => {
    const account = createAccount(storeName);
    const app = await launchApp(account);

    expect(await app.service.startTrial()).toEqual({ type: 'purchased' });
    expect(app.getEntitlement()).toMatchObject({ active: true, inTrial: true, expiresAtMs: NEXT_YEAR_MS });
    expect(account.purchaseState).toBe('finished');
  });

  it('restores on a second device', async () => {
    const account = createAccount(storeName);
    await (await launchApp(account)).service.startTrial();
    const secondApp = await launchApp(account);

    expect(await secondApp.service.restore()).toEqual({ type: 'purchased' });
    expect(secondApp.getEntitlement().active).toBe(true);
  });

  it('leaves a purchase pending and unfinished while it cannot be verified', async () => {
    const account = createAccount(storeName);
    const app = await launchApp(account);
    system.failStoreRequests(500);

    expect(await app.service.startTrial()).toEqual({ type: 'pending' });
    expect(account.purchaseState).toBe('unfinished');
  });

  it('completes an interrupted purchase on the next launch', async () => {
    const account = createAccount(storeName);
    const app = await launchApp(account);
    system.failStoreRequests(500);
    await app.service.startTrial();
    await app.adapters.killProcess();
    system.stores.failureStatuses.clear();

    const relaunchedApp = await launchApp(account, app.adapters.storage);
    await waitUntil(() => account.purchaseState === 'finished');

    expect(relaunchedApp.getEntitlement().active).toBe(true);
  });

  it('ends access on the launch after a refund', async () => {
    const account = createAccount(storeName);
    const app = await launchApp(account);
    await app.service.startTrial();
    await app.adapters.killProcess();
    account.refundPurchase();
    await sendNotification(account, system.backend);

    const relaunchedApp = await launchApp(account, app.adapters.storage);
    await waitUntil(() => !relaunchedApp.getEntitlement().active);

    expect(await relaunchedApp.service.restore()).toEqual({ type: 'nothingToRestore' });
  });

  it('finds a newer purchase when the known subscription has ended', async () => {
    const account = createAccount(storeName);
    const app = await launchApp(account);
    await app.service.startTrial();
    account.refundPurchase();
    await sendNotification(account, system.backend);
    account.receipt = createAccount(storeName).receipt;

    app.adapters.clock.shiftWallClock(DAY_MS);
    app.entitlements.length = 0;
    app.adapters.appStateMonitor.setState('foreground');
    await waitUntil(() => app.getEntitlement().active);

    expect(app.adapters.requests.at(-1)?.body).toContain(account.receipt);
  });

  it('refuses a forged receipt', async () => {
    const app = await launchApp({ storeName, receipt: 'forged', purchaseState: 'none' });

    expect(await app.service.startTrial()).toMatchObject({ type: 'refused' });
    expect(app.getEntitlement().active).toBe(false);
  });
});
