import { WIFI } from '../../../../tests/support/create-test-adapters';
import { HOUR_MS } from '../../../../tests/support/durations';
import {
  type FakeBackend,
  launchOfflineApp,
  launchSubscribedApp,
  launchSubscriptionApp,
  launchUnreachableApp,
  relaunchApp,
  resumeApp,
  START_MS,
} from '../../../../tests/support/launch-subscription-app';
import type { StoreResult } from '../../adapters/purchase-store';
import { DAY_MS } from '../../utilities/time-units';
import { getDaysLeftToGoOnline, isAwaitingConfirmation } from './offline-grace';

describe('purchases', () => {
  it('does not contact the backend before a purchase', async () => {
    expect((await launchSubscriptionApp()).backend.requestCount).toBe(0);
  });

  it.each<StoreResult>([
    { type: 'cancelled' },
    { type: 'pending' },
    { type: 'storeUnavailable' },
    { type: 'refused', storeMessage: 'Your card was declined.' },
  ])("returns the store's result $type", async (result) => {
    const app = await launchSubscriptionApp();
    app.purchaseStore.requestPurchase = () => Promise.resolve(result);

    expect(await app.service.startTrial()).toEqual(result);
  });

  it('grants access when a pending payment is approved', async () => {
    const app = await launchSubscriptionApp();

    app.purchaseStore.approvePurchase();
    await app.adapters.waitForIdle();

    expect(app.getEntitlement().active).toBe(true);
  });

  it('retries the verification of a purchase', async () => {
    const app = await launchSubscriptionApp({ backend: { mode: 'unreachable' } });
    await app.service.startTrial();
    await app.adapters.waitForIdle();

    app.backend.mode = 'online';
    await app.clock.advanceTime(60_000);

    expect(app.getEntitlement().active).toBe(true);
  });

  it('has nothing to restore for an account without purchases', async () => {
    expect(await (await launchSubscriptionApp()).service.restore()).toEqual({ type: 'nothingToRestore' });
  });

  it('reports an outage instead of nothing to restore', async () => {
    const app = await launchSubscribedApp({ backend: { mode: 'unreachable' } });

    expect(await app.service.restore()).toEqual({ type: 'storeUnavailable' });
  });
});

describe('offline grace', () => {
  it.each(['unreachable', 'hanging', 'captivePortal'] as const)(
    'launches with access on day 6 in mode %s',
    async (mode) => {
      const app = await launchSubscribedApp();
      app.backend.mode = mode;

      expect((await relaunchApp(app, 6)).entitlements).toMatchObject([{ active: true }]);
    },
  );

  it('ends after exactly 7 days while the app runs', async () => {
    const app = await launchOfflineApp();
    await resumeApp(app, 7 * DAY_MS - HOUR_MS - 1);

    await app.clock.advanceTime(HOUR_MS);
    expect(app.getEntitlement().active).toBe(true);
    await app.clock.advanceTime(1);
    expect(app.getEntitlement().active).toBe(false);
  });

  it('continues across a renewal date', async () => {
    const app = await launchUnreachableApp({ backend: { expiresAtMs: START_MS + DAY_MS } });

    expect((await relaunchApp(app, 6)).getEntitlement().active).toBe(true);
  });

  it('ends at the expiry of a subscription that does not renew', async () => {
    const app = await launchOfflineApp({ backend: { expiresAtMs: START_MS + 60_000, willRenew: false } });

    await app.clock.advanceTime(60_000);

    expect(app.getEntitlement().active).toBe(false);
  });

  it.each([
    [4.9, null],
    [5, 2],
    [6.5, 1],
    [7, null],
  ])('after %d days, gives %s as the days left to go online', async (clockDay, expectedDayCount) => {
    const app = await relaunchApp(await launchUnreachableApp(), clockDay);

    expect(getDaysLeftToGoOnline(app.getEntitlement(), app.clock.getNowMs())).toBe(expectedDayCount);
  });

  it.each<[string, boolean, Partial<FakeBackend>]>([
    ['has months left', true, {}],
    ['was due to renew', true, { expiresAtMs: START_MS + DAY_MS }],
    ['was confirmed during a store outage', true, { expiresAtMs: START_MS - DAY_MS }],
    ['was cancelled and has expired', false, { expiresAtMs: START_MS + DAY_MS, willRenew: false }],
    ['had already ended', false, { expiresAtMs: START_MS, active: false }],
  ])(
    'after 8 days, for a subscription that %s, isAwaitingConfirmation is %s',
    async (_description, expected, backend) => {
      const app = await relaunchApp(await launchUnreachableApp({ backend }), 8);

      expect(isAwaitingConfirmation(app.getEntitlement(), app.clock.getNowMs())).toBe(expected);
    },
  );

  it('grants access again when the network returns', async () => {
    const app = await launchOfflineApp();
    await resumeApp(app, 8 * DAY_MS);

    app.backend.mode = 'online';
    app.adapters.networkMonitor.setState(WIFI);
    await app.adapters.waitForIdle();

    expect(app.entitlements.slice(-2)).toMatchObject([{ active: false }, { active: true }]);
  });
});

describe('clock changes', () => {
  it.each([[[8, 1]], [[6, 3]], [[2, 0, 2, 0]], [[-365]]])(
    'has no access after launches on clock days %j',
    async (clockDays) => {
      let app = await launchUnreachableApp();

      for (const clockDay of clockDays) {
        app = await relaunchApp(app, clockDay);
      }

      expect(app.getEntitlement().active).toBe(false);
    },
  );

  it('counts running time while the clock is set back by the same amount', async () => {
    const app = await launchOfflineApp();
    await resumeApp(app, 7 * DAY_MS - HOUR_MS);

    for (let minute = 0; minute < 60; minute += 1) {
      app.clock.shiftWallClock(-60_000);
      await app.clock.advanceTime(60_000);
    }

    expect(app.getEntitlement().active).toBe(false);
  });

  it('keeps access when an offline traveller sets the clock back 9 hours', async () => {
    const app = await launchOfflineApp();

    await resumeApp(app, -9 * HOUR_MS);

    expect(app.getEntitlement().active).toBe(true);
  });

  it.each([3650, -3650])('never interrupts an online user whose clock moves by %i days', async (dayCount) => {
    const app = await launchSubscribedApp({ backend: { willRenew: false } });
    app.entitlements.length = 0;

    await resumeApp(app, dayCount * DAY_MS);

    expect(app.entitlements).toMatchObject([{ active: true, lastCheckedAtMs: app.clock.getNowMs() }]);
  });

  it('keeps access offline when a clock that was far ahead is corrected', async () => {
    const app = await launchUnreachableApp({ clockDay: 3650 });

    expect((await relaunchApp(app, 1)).getEntitlement().active).toBe(true);
  });
});

describe('refresh', () => {
  it('asks the backend at the renewal date', async () => {
    const app = await launchSubscribedApp({ backend: { expiresAtMs: START_MS + 60_000 } });
    app.backend.active = false;

    await app.clock.advanceTime(60_000);

    expect(app.getEntitlement().active).toBe(false);
  });

  it('sends one request an hour however often the app is resumed', async () => {
    const app = await launchSubscribedApp();
    app.backend.requestCount = 0;

    for (let resumeCount = 0; resumeCount < 12; resumeCount += 1) {
      await resumeApp(app, 5 * 60_000);
    }

    expect(app.backend.requestCount).toBe(1);
  });

  it('backs off while the backend is unreachable', async () => {
    const app = await relaunchApp(await launchUnreachableApp(), 1);
    app.backend.requestCount = 0;

    await app.clock.advanceTime(HOUR_MS);

    expect(app.backend.requestCount).toBe(8);
  });
});
