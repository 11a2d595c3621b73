import { registerRootComponent } from 'expo';
import type { Adapters } from '../../app/src/adapters/adapters';
import { createNativeAdapters } from '../../app/src/adapters/native/create-native-adapters';
import { launchApp } from '../../app/src/launch-app';
import { createFakeEntitlementService } from '../entitlement-fake';

/** The native player outlives a JavaScript reload, and would go on playing a track that nothing controls. */
async function createReloadableAdapters(): Promise<Adapters> {
  const adapters = await createNativeAdapters();
  await adapters.audioEngine.unloadTracks();
  return adapters;
}

registerRootComponent(
  launchApp({
    adapters: createReloadableAdapters(),
    createEntitlementService: () => createFakeEntitlementService('trial'),
  }),
);
