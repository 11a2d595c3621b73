import type { FastifyInstance } from 'fastify';
import { randomInt } from 'node:crypto';
import type { CertificateAuthority } from './certificate-authority';
import { APPLICATION_ID, NEXT_YEAR_MS, PRODUCT_ID } from './test-product';

export const APPLE_APP_ID = 1234567890;
export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

/** The fields of a status item, its transaction and its renewal info. A test changes them in place. */
export interface AppleSubscription {
  originalTransactionId: string;
  bundleId: string;
  productId: string;
  environment: string;
  status: number;
  expiresDate: number;
  autoRenewStatus: number;
  offerDiscountType?: string;
  gracePeriodExpiresDate?: number;
  revocationDate?: number;
}

const API_HOSTS = { Production: 'api.storekit.apple.com', Sandbox: 'api.storekit-sandbox.apple.com' };

/** Serves the App Store Server API's subscription statuses and the OCSP responder. */
export function registerAppleStandIn(server: FastifyInstance, getAuthority: () => CertificateAuthority) {
  const subscriptions = new Map<string, AppleSubscription>();

  function signTransaction({ status, autoRenewStatus, gracePeriodExpiresDate, ...transaction }: AppleSubscription) {
    return getAuthority().signPayload(transaction);
  }

  function createStatusItem(subscription: AppleSubscription) {
    const { originalTransactionId, status, environment, autoRenewStatus, gracePeriodExpiresDate } = subscription;
    return {
      originalTransactionId,
      status,
      signedTransactionInfo: signTransaction(subscription),
      signedRenewalInfo: getAuthority().signPayload({ environment, autoRenewStatus, gracePeriodExpiresDate }),
    };
  }

  server.post<{ Params: { name: string } }>(
    '/ocsp/:name',
    (request) => getAuthority().ocspResponses[request.params.name],
  );

  for (const [environment, host] of Object.entries(API_HOSTS)) {
    server.get<{ Params: { id: string } }>(`/${host}/inApps/v1/subscriptions/:id`, (request, reply) => {
      const subscription = subscriptions.get(request.params.id);
      if (subscription?.environment !== environment) {
        return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      }
      return { environment, bundleId: APPLICATION_ID, data: [{ lastTransactions: [createStatusItem(subscription)] }] };
    });
  }

  return {
    subscriptions,
    signTransaction,
    createSubscription(overrides: Partial<AppleSubscription> = {}): AppleSubscription {
      const subscription = {
        originalTransactionId: String(randomInt(2 ** 47)),
        bundleId: APPLICATION_ID,
        productId: PRODUCT_ID,
        environment: 'Production',
        status: APPLE_STATUS.active,
        expiresDate: NEXT_YEAR_MS,
        autoRenewStatus: 1,
        ...overrides,
      };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return subscription;
    },
    /** Returns an unsigned notification that carries the current state of `subscription`. */
    createNotification(notificationType: string, subscription: AppleSubscription): object {
      const { bundleId, environment } = subscription;
      const appAppleId = environment === 'Production' ? APPLE_APP_ID : undefined;
      return {
        notificationType,
        version: '2.0',
        data: { bundleId, environment, appAppleId, ...createStatusItem(subscription) },
      };
    },
  };
}
