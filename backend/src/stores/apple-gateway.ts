import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  type LastTransactionsItem,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError, type ApiErrorCode } from '../api-error.ts';
import type { Configuration } from '../configuration.ts';
import type { SubscriptionState } from '../subscription.ts';
import { type AppleEnvironment, createAppleApiClient } from './apple-api-client.ts';
import type { StoreGateway } from './store-gateway.ts';

export interface AppleGateway extends StoreGateway {
  /** Returns the purchase reference that `signedPayload` is about, or `null` if it has no transaction of `PRODUCT_ID`. */
  verifyNotification: (signedPayload: string) => Promise<string | null>;
}

const NOT_FOUND_ERRORS: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

/** A sandbox notification has no `appAppleId`, which the production verifier checks before the environment. */
const SANDBOX_DATA_STATUSES = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

function describeFailure(error: unknown): string {
  if (error instanceof VerificationException) {
    return VerificationStatus[error.status];
  }
  return error instanceof APIException
    ? `status ${error.httpStatusCode}, errorCode ${error.apiError}`
    : 'no valid response';
}

export function createAppleGateway(configuration: Configuration, storeFetch: typeof fetch): AppleGateway {
  const { ACCEPT_TEST_PURCHASES, APPLE_APP_ID, APPLE_ROOT_CERTIFICATES, APPLICATION_ID, PRODUCT_ID } = configuration;
  const createClients = (environment: AppleEnvironment) => ({
    environment,
    api: createAppleApiClient(configuration, environment, storeFetch),
    // `true` checks each certificate's revocation through OCSP.
    verifier: new SignedDataVerifier(APPLE_ROOT_CERTIFICATES, true, environment, APPLICATION_ID, APPLE_APP_ID),
  });
  const production = createClients(Environment.PRODUCTION);
  const sandbox = ACCEPT_TEST_PURCHASES ? createClients(Environment.SANDBOX) : null;

  /** Runs `verify` for production and then, if the data may be from there, for the sandbox. */
  async function verifySignedData<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
    refusalCode: ApiErrorCode,
  ): Promise<Result> {
    try {
      return await verify(production.verifier).catch((error: unknown) => {
        if (sandbox && error instanceof VerificationException && SANDBOX_DATA_STATUSES.includes(error.status)) {
          return verify(sandbox.verifier);
        }
        throw error;
      });
    } catch (error) {
      const isRetryable =
        error instanceof VerificationException && error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      const message = `Verification of Apple's signed data failed: ${describeFailure(error)}`;
      throw new ApiError(isRetryable ? 'storeUnavailable' : refusalCode, message);
    }
  }

  async function decodeReference(verifier: SignedDataVerifier, signedTransaction: string): Promise<string | null> {
    const { environment, originalTransactionId, productId } =
      await verifier.verifyAndDecodeTransaction(signedTransaction);
    return productId === PRODUCT_ID && originalTransactionId ? `${environment}:${originalTransactionId}` : null;
  }

  async function decodeState(
    verifier: SignedDataVerifier,
    item: LastTransactionsItem,
  ): Promise<SubscriptionState | null> {
    const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
    const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
    if (transaction.productId !== PRODUCT_ID) {
      return null;
    }
    const isInGracePeriod = item.status === Status.BILLING_GRACE_PERIOD;
    const periodEndMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
    return {
      hasAccess: item.status === Status.ACTIVE || isInGracePeriod,
      inTrial: item.status === Status.ACTIVE && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      willRenew: item.status === Status.ACTIVE && renewal.autoRenewStatus === AutoRenewStatus.ON,
      expiresAt: new Date(transaction.revocationDate ?? periodEndMs ?? Date.now()),
    };
  }

  return {
    async verifyReceipt(receipt) {
      const reference = await verifySignedData((verifier) => decodeReference(verifier, receipt), 'invalidReceipt');
      if (reference === null) {
        throw new ApiError('invalidReceipt', `The transaction's productId is not ${PRODUCT_ID}`);
      }
      return reference;
    },

    verifyNotification: (signedPayload) =>
      verifySignedData(async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        return data?.signedTransactionInfo ? decodeReference(verifier, data.signedTransactionInfo) : null;
      }, 'unauthenticated'),

    async fetchSubscription(reference) {
      const [environment, transactionId = ''] = reference.split(':');
      const clients = [production, sandbox].find((candidate) => candidate?.environment === environment);
      if (!clients) {
        return null;
      }
      try {
        const { data: groups = [] } = await clients.api.getAllSubscriptionStatuses(transactionId);
        const item = groups
          .flatMap((group) => group.lastTransactions ?? [])
          .find(({ originalTransactionId }) => originalTransactionId === transactionId);
        if (!item) {
          throw new Error('lastTransactions lacks the requested originalTransactionId');
        }
        const state = await decodeState(clients.verifier, item);
        return state ? { state } : null;
      } catch (error) {
        if (error instanceof APIException && NOT_FOUND_ERRORS.includes(error.apiError)) {
          return null;
        }
        throw new ApiError('storeUnavailable', `Apple's subscription status request failed: ${describeFailure(error)}`);
      }
    },
  };
}
