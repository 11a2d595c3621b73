import { registerRootComponent } from 'expo';
import { createNativeAdapters } from '../../app/src/adapters/native/create-native-adapters';
import { launchApp } from '../../app/src/launch-app';
import { createFakeEntitlementService } from '../entitlement-fake';

registerRootComponent(
  launchApp({
    adapters: createNativeAdapters(),
    createEntitlementService: () => createFakeEntitlementService('trial'),
  }),
);
