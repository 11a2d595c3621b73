import { type HttpResponse, NetworkError } from '../../app/src/adapters/fetch';
import { DAY_MS } from '../../app/src/utilities/time-units';
import { createFakePurchaseStore, type StoreAccount } from '../backend/support/fake-purchase-store';
import { launchEntitlementService } from '../backend/support/launch-entitlement-service';
import { createTestAdapters, type DeviceStorage, NO_NETWORK } from './create-test-adapters';

export const START_MS = Date.UTC(2027, 0, 1);

export interface FakeBackend {
  mode: 'online' | 'unreachable' | 'hanging' | 'captivePortal';
  active: boolean;
  willRenew: boolean;
  expiresAtMs: number;
  requestCount: number;
}

interface LaunchOptions {
  backend?: Partial<FakeBackend>;
  purchaseState?: StoreAccount['purchaseState'];
  storage?: DeviceStorage;
  /** What the phone's clock shows at launch, in days after `START_MS`. */
  clockDay?: number;
}

export async function launchSubscriptionApp({
  purchaseState = 'none',
  storage,
  clockDay = 0,
  ...options
}: LaunchOptions = {}) {
  const adapters = createTestAdapters({ storage, isClockFrozen: true });
  const { clock } = adapters;
  clock.shiftWallClock(START_MS + clockDay * DAY_MS - clock.getNowMs());
  const backend: FakeBackend = {
    mode: 'online',
    active: true,
    willRenew: true,
    expiresAtMs: START_MS + 365 * DAY_MS,
    requestCount: 0,
    ...options.backend,
  };

  function fetchFromBackend(): Promise<HttpResponse> {
    backend.requestCount += 1;
    const confirmation = { ...backend, inTrial: false, checkedAtMs: START_MS + clock.getMonotonicMs() };
    switch (backend.mode) {
      case 'online':
        return Promise.resolve({ status: 200, getHeader: () => null, body: JSON.stringify(confirmation) });
      case 'captivePortal':
        return Promise.resolve({ status: 200, getHeader: () => null, body: '<html>' });
      case 'unreachable':
        return Promise.reject(new NetworkError('unreachable', 'The backend is unreachable'));
      case 'hanging':
        return new Promise(() => undefined);
    }
  }

  const purchaseStore = createFakePurchaseStore({ storeName: 'apple', receipt: 'receipt', purchaseState });
  const app = await launchEntitlementService(
    { ...adapters, fetch: fetchFromBackend },
    purchaseStore,
    'https://backend.example',
  );
  await adapters.waitForIdle();
  return { ...app, backend, clock, purchaseStore };
}

type SubscriptionApp = Awaited<ReturnType<typeof launchSubscriptionApp>>;

export function launchSubscribedApp(options?: LaunchOptions): Promise<SubscriptionApp> {
  return launchSubscriptionApp({ purchaseState: 'finished', ...options });
}

/** Returns an app whose backend became unreachable just after it confirmed the subscription. */
export async function launchUnreachableApp(options?: LaunchOptions): Promise<SubscriptionApp> {
  const app = await launchSubscribedApp(options);
  app.backend.mode = 'unreachable';
  return app;
}

/** Like `launchUnreachableApp`, in airplane mode. */
export async function launchOfflineApp(options?: LaunchOptions): Promise<SubscriptionApp> {
  const app = await launchUnreachableApp(options);
  app.adapters.networkMonitor.setState(NO_NETWORK);
  await app.adapters.waitForIdle();
  return app;
}

export async function relaunchApp({ adapters, backend }: SubscriptionApp, clockDay: number): Promise<SubscriptionApp> {
  await adapters.killProcess();
  return launchSubscribedApp({ storage: adapters.storage, backend, clockDay });
}

/** Returns to the foreground after a suspension, during which only the wall clock moved. */
export async function resumeApp({ adapters }: SubscriptionApp, clockStepMs: number): Promise<void> {
  adapters.appStateMonitor.setState('background');
  adapters.clock.shiftWallClock(clockStepMs);
  adapters.appStateMonitor.setState('foreground');
  await adapters.waitForIdle();
}
