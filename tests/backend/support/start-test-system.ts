import { randomUUID } from 'node:crypto';
import type { StoreName } from '../../../backend/src/subscription.ts';
import { registerCleanup } from '../../support/cleanup';
import { createApiClient } from './api-client';
import { createTestSchema } from './create-test-schema';
import { startBackendProcess } from './start-server-process';
import { startStoreStandIns } from './start-store-stand-ins';
import { createTestPurchase } from './test-purchase';

export type TestSystem = Awaited<ReturnType<typeof startTestSystem>>;

/** Starts a backend process with its own schema and stores. The tests of one file share it. */
export async function startTestSystem() {
  const schema = await createTestSchema();
  const stores = await startStoreStandIns();

  async function startBackend(environment: Record<string, string> = {}) {
    const serverProcess = await startBackendProcess(stores, { DATABASE_URL: schema.databaseUrl, ...environment });
    return { ...serverProcess, ...createApiClient(serverProcess.url) };
  }

  async function closeDependencies(): Promise<void> {
    await stores.close();
    await schema.drop();
  }

  const backend = await startBackend().catch(async (error: unknown) => {
    await closeDependencies();
    throw error;
  });

  return {
    backend,
    schema,
    stores,
    /** Starts another process on the same schema, until the end of the test. */
    async startReplica(environment?: Record<string, string>) {
      const replica = await startBackend(environment);
      registerCleanup(replica.stop);
      return replica;
    },
    /** Buys in `store` and registers the purchase for a new install. */
    async createSubscriber(store: StoreName) {
      const purchase = createTestPurchase(stores, store);
      const installId = randomUUID();
      const response = await backend.postPurchase(store, purchase.receipt, installId);
      expect(response).toMatchObject({ status: 200, body: { active: true } });
      return { ...purchase, installId };
    },
    /** Answers store requests whose URL contains `urlPart` with `status`, until the end of the test. */
    failStoreRequests(status: number, urlPart = '/') {
      stores.failureStatuses.set(urlPart, status);
      registerCleanup(() => stores.failureStatuses.clear());
    },
    /** Moves the stored times of the subscriptions of `installId` back, as if `dayCount` days had passed. */
    async ageSubscriptions(installId: string, dayCount: number) {
      await schema.client.query(
        `update subscriptions set "refreshAt" = "refreshAt" - $2::interval, "expiresAt" = "expiresAt" - $2::interval
         from installs where "subscriptionId" = id and "installId" = $1`,
        [installId, `${dayCount * 24} hours`],
      );
    },
    async stop() {
      await backend.stop();
      await closeDependencies();
    },
  };
}
