import type { Entitlement } from '../../../app/src/adapters/entitlement-service';
import type { PurchaseStore } from '../../../app/src/adapters/purchase-store';
import { openAppDatabase } from '../../../app/src/database/app-database';
import { NO_ENTITLEMENT } from '../../../app/src/features/subscription/cached-entitlement';
import { createStoreEntitlementService } from '../../../app/src/features/subscription/create-store-entitlement-service';
import type { TestAdapters } from '../../support/create-test-adapters';
import { PRODUCT_ID } from './test-product';

/** Creates the production service as one launch of the app does, and records what it publishes. */
export async function launchEntitlementService(
  adapters: TestAdapters,
  purchaseStore: PurchaseStore,
  backendUrl: string,
) {
  const service = await createStoreEntitlementService({
    adapters,
    appDatabase: await openAppDatabase(adapters.openDatabase),
    purchaseStore,
    configuration: {
      backendUrl,
      productId: PRODUCT_ID,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
  });
  const entitlements: Entitlement[] = [];
  service.subscribe((entitlement) => entitlements.push(entitlement));
  return { adapters, service, entitlements, getEntitlement: () => entitlements.at(-1) ?? NO_ENTITLEMENT };
}
