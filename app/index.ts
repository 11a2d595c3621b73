import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createNativeAdapters } from './src/adapters/native/create-native-adapters';
import { createProductionEntitlementService } from './src/create-production-entitlement-service';
import { launchApp } from './src/launch-app';

void SplashScreen.preventAutoHideAsync();

registerRootComponent(
  launchApp({
    adapters: createNativeAdapters(),
    createEntitlementService: createProductionEntitlementService,
    onReady: SplashScreen.hide,
  }),
);
