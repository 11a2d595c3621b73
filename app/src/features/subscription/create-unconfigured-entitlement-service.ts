import type { EntitlementService } from '../../adapters/entitlement-service';
import { NO_ENTITLEMENT } from './cached-entitlement';

/** The service of a build without subscription settings. It contacts no host and grants no access. */
export function createUnconfiguredEntitlementService(): EntitlementService {
  return {
    links: { termsUrl: '', privacyUrl: '', manageUrl: '' },
    getOffer: () => Promise.reject(new Error('This build lacks the EXPO_PUBLIC_* settings of docs/building.md')),
    startTrial: () => Promise.resolve({ type: 'storeUnavailable' }),
    restore: () => Promise.resolve({ type: 'storeUnavailable' }),
    subscribe(listener) {
      listener(NO_ENTITLEMENT);
      return () => undefined;
    },
  };
}
