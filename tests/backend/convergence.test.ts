import { randomUUID } from 'node:crypto';
import { STORE_NAMES } from '../../backend/src/subscription.ts';
import { createSeededRandom } from '../../dev/seeded-random';
import { DAY_MS } from '../support/durations';
import { startTestSystem, type TestSystem } from './support/start-test-system';
import { NEXT_YEAR_MS, YESTERDAY_MS } from './support/test-product';
import { sendNotification } from './support/test-purchase';

let system: TestSystem;

beforeAll(async () => {
  system = await startTestSystem();
});
afterAll(() => system?.stop());

describe.each(STORE_NAMES)('%s', (store) => {
  it('restores on a second install and keeps the first', async () => {
    const { installId, receipt } = await system.createSubscriber(store);
    const secondInstallId = randomUUID();

    await system.backend.postPurchase(store, receipt, secondInstallId);

    expect(await system.backend.fetchEntitlement(secondInstallId)).toMatchObject({ active: true });
    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true });
  });

  it('applies a renewal or an extension', async () => {
    const subscriber = await system.createSubscriber(store);

    subscriber.renewSubscription(NEXT_YEAR_MS + DAY_MS);
    await sendNotification(subscriber, system.backend);

    expect(await system.backend.fetchEntitlement(subscriber.installId)).toMatchObject({
      inTrial: false,
      expiresAtMs: NEXT_YEAR_MS + DAY_MS,
    });
  });

  it('keeps a refund when an earlier notification arrives late and twice', async () => {
    const subscriber = await system.createSubscriber(store);
    const deliverRenewal = subscriber.prepareNotification();
    subscriber.refundPurchase();
    await sendNotification(subscriber, system.backend);

    await deliverRenewal(system.backend);
    await deliverRenewal(system.backend);

    expect(await system.backend.fetchEntitlement(subscriber.installId)).toMatchObject({ active: false });
  });

  it('grants access again when a refund is reversed', async () => {
    const subscriber = await system.createSubscriber(store);
    subscriber.refundPurchase();
    await sendNotification(subscriber, system.backend);

    subscriber.renewSubscription();
    await sendNotification(subscriber, system.backend);

    expect(await system.backend.fetchEntitlement(subscriber.installId)).toMatchObject({ active: true });
  });

  it('grants nothing for a receipt that is replayed after a refund', async () => {
    const { receipt, refundPurchase } = await system.createSubscriber(store);

    refundPurchase();

    expect((await system.backend.postPurchase(store, receipt)).body).toMatchObject({ active: false });
  });

  it('keeps an active subscription when the install also sends an ended one', async () => {
    const { installId } = await system.createSubscriber(store);
    const { receipt, refundPurchase } = await system.createSubscriber(store);
    refundPurchase();

    expect((await system.backend.postPurchase(store, receipt, installId)).body).toMatchObject({ active: true });
  });

  it('finds a refund a day after its notification was missed', async () => {
    const { installId, refundPurchase } = await system.createSubscriber(store);
    refundPurchase();

    await system.ageSubscriptions(installId, 1);

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: false });
  });

  it('finds a renewal whose notification was missed', async () => {
    const { installId } = await system.createSubscriber(store);

    await system.ageSubscriptions(installId, 366);

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true, expiresAtMs: NEXT_YEAR_MS });
  });

  it('asks the store once for concurrent reads of a stale subscription', async () => {
    const { installId } = await system.createSubscriber(store);
    await system.ageSubscriptions(installId, 1);
    system.stores.requestUrls.length = 0;

    await Promise.all(Array.from({ length: 10 }, () => system.backend.fetchEntitlement(installId)));

    expect(system.stores.requestUrls.filter((url) => url.includes('/subscriptions'))).toHaveLength(1);
  });

  it.each([200, 400, 401, 404, 429, 500])(
    'keeps access past the renewal date on an empty response with status %i',
    async (status) => {
      const { installId } = await system.createSubscriber(store);
      system.failStoreRequests(status, '/subscriptions');

      await system.ageSubscriptions(installId, 366);

      expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true });
    },
  );

  it('answers 503 to a notification during an outage, so that the store repeats it', async () => {
    const subscriber = await system.createSubscriber(store);
    system.failStoreRequests(500, '/subscriptions');

    expect((await sendNotification(subscriber, system.backend)).status).toBe(503);
  });

  it('does not call a receipt invalid during an outage', async () => {
    const { receipt } = await system.createSubscriber(store);
    system.failStoreRequests(500, '/subscriptions');

    expect(await system.backend.postPurchase(store, receipt)).toMatchObject({
      status: 503,
      body: { code: 'storeUnavailable' },
    });
  });

  it("does not let one process's slow store response undo a refund that another process applied", async () => {
    const replica = await system.startReplica();
    const subscriber = await system.createSubscriber(store);
    const heldResponse = system.stores.holdNextResponse();
    const slowDelivery = sendNotification(subscriber, replica);
    const sendActiveState = await heldResponse;

    subscriber.refundPurchase();
    await sendNotification(subscriber, system.backend);
    sendActiveState();

    expect((await slowDelivery).status).toBe(204);
    expect(await replica.fetchEntitlement(subscriber.installId)).toMatchObject({ active: false });
  });
});

it('keeps access when neither store answers before the timeout', async () => {
  const subscribers = await Promise.all(STORE_NAMES.map((store) => system.createSubscriber(store)));
  const reads = [];
  for (const { installId } of subscribers) {
    await system.ageSubscriptions(installId, 366);
    const heldResponse = system.stores.holdNextResponse();
    reads.push(system.backend.fetchEntitlement(installId));
    await heldResponse;
  }

  expect(await Promise.all(reads)).toMatchObject([{ active: true }, { active: true }]);
});

it("ends in the stores' state on two processes under concurrent notifications", async () => {
  const backends = [system.backend, await system.startReplica()];
  const subscribers = await Promise.all(
    [...STORE_NAMES, ...STORE_NAMES].map((store) => system.createSubscriber(store)),
  );

  const checks = subscribers.map(async (subscriber, subscriberIndex) => {
    const getRandom = createSeededRandom(subscriberIndex + 1);
    const deliveries = [];
    let expectedEntitlement = {};
    for (let changeIndex = 0; changeIndex < 10; changeIndex += 1) {
      if (getRandom() < 0.5) {
        subscriber.refundPurchase();
        expectedEntitlement = { active: false, expiresAtMs: YESTERDAY_MS };
      } else {
        subscriber.renewSubscription(NEXT_YEAR_MS + changeIndex);
        expectedEntitlement = { active: true, expiresAtMs: NEXT_YEAR_MS + changeIndex };
      }
      const changeDeliveries = backends.map(subscriber.prepareNotification());
      deliveries.push(...changeDeliveries);
      // The slower delivery overlaps the next change.
      await Promise.race(changeDeliveries);
    }
    await Promise.all(deliveries);

    const entitlements = await Promise.all(backends.map((backend) => backend.fetchEntitlement(subscriber.installId)));
    expect(entitlements).toMatchObject([expectedEntitlement, expectedEntitlement]);
  });
  await Promise.all(checks);
});
