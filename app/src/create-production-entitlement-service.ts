import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Adapters } from './adapters/adapters';
import type { EntitlementService } from './adapters/entitlement-service';
import { createNativePurchaseStore } from './adapters/native/create-native-purchase-store';
import type { AppDatabase } from './database/app-database';
import { createStoreEntitlementService } from './features/subscription/create-store-entitlement-service';
import { createUnconfiguredEntitlementService } from './features/subscription/create-unconfigured-entitlement-service';
import { parseSubscriptionConfiguration } from './features/subscription/subscription-configuration';

export async function createProductionEntitlementService(
  adapters: Adapters,
  appDatabase: AppDatabase,
): Promise<EntitlementService> {
  // Expo inlines a variable only where it is written as `process.env.NAME`.
  const configuration = parseSubscriptionConfiguration({
    backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
    productId: process.env.EXPO_PUBLIC_PRODUCT_ID,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
  if (!configuration) {
    return createUnconfiguredEntitlementService();
  }
  const storeName = Platform.OS === 'ios' ? 'apple' : 'google';
  const purchaseStore = createNativePurchaseStore({ iap, storeName, productId: configuration.productId });
  return createStoreEntitlementService({ adapters, appDatabase, purchaseStore, configuration });
}
