import { registerRootComponent } from 'expo';
import { launchApp } from '../../app/src/launch-app';
import { createFakeEntitlementService, FAKE_ENTITLEMENT_STATES } from '../entitlement-fake';
import { createBrowserAdapters } from './create-browser-adapters';

/** Starts at the Paywall and remembers a purchase. `?entitlement=expired` selects a state. */
function createEntitlementService() {
  const stateName = new URLSearchParams(location.search).get('entitlement') ?? localStorage.getItem('entitlement');
  const service = createFakeEntitlementService(FAKE_ENTITLEMENT_STATES.find((state) => state === stateName) ?? 'none');
  service.subscribe(({ active, inTrial }) => {
    if (active) {
      localStorage.setItem('entitlement', inTrial ? 'trial' : 'active');
    }
  });
  return service;
}

/** A row that is swiped away updates its gesture after it unmounts. Only Gesture Handler's web build reports that. */
function ignoreMissingGestureErrors(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!String(values[0]).startsWith('Error: No handler for tag')) {
      logError(...values);
    }
  };
}

ignoreMissingGestureErrors();
registerRootComponent(launchApp({ adapters: createBrowserAdapters(), createEntitlementService }));
