import type { FastifyInstance } from 'fastify';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { signJwt } from './sign-jwt';
import { APPLICATION_ID, NEXT_YEAR_MS, PRODUCT_ID } from './test-product';

export const PUSH_AUDIENCE = 'https://backend.example/v1/notifications/google';
export const PUSH_EMAIL = 'push@project.example';
export const GOOGLE_ACCESS_TOKEN = 'stand-in-access-token';

/** A test changes these fields in place. */
export interface GoogleSubscription {
  token: string;
  packageName: string;
  productId: string;
  /** The suffix of `SUBSCRIPTION_STATE_*`. */
  state: string;
  expiryMs: number | null;
  isAcknowledged?: boolean;
  isTestPurchase?: boolean;
  isTrial?: boolean;
  /** True from 60 days after expiry, when Google answers 410. */
  isGone?: boolean;
  linkedPurchaseToken?: string;
}

interface PurchaseRoute {
  Params: { packageName: string; token: string };
}

const PURCHASES_PATH = '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:packageName/purchases';

function serializeSubscription(subscription: GoogleSubscription) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${subscription.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    testPurchase: subscription.isTestPurchase ? {} : undefined,
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: subscription.expiryMs === null ? undefined : new Date(subscription.expiryMs).toISOString(),
        autoRenewingPlan: subscription.state === 'CANCELED' ? {} : { autoRenewEnabled: true },
        offerPhase: subscription.isTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

/** Serves Google's token endpoint, its signing keys and the Play Developer API's subscription routes. */
export function registerGoogleStandIn(server: FastifyInstance) {
  const subscriptions = new Map<string, GoogleSubscription>();
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  // The token expires at once, so that a test can make the next token request fail.
  server.post('/oauth2.googleapis.com/token', () => ({ access_token: GOOGLE_ACCESS_TOKEN, expires_in: 1 }));
  server.get('/www.googleapis.com/oauth2/v1/certs', () => ({ key: publicKey.export({ type: 'spki', format: 'pem' }) }));

  server.get<PurchaseRoute>(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, reply) => {
    const sendError = (code: number, reason: string) =>
      reply.code(code).send({ error: { code, message: reason, errors: [{ reason }] } });
    const subscription = subscriptions.get(request.params.token);
    if (request.headers.authorization !== `Bearer ${GOOGLE_ACCESS_TOKEN}`) {
      return sendError(401, 'authError');
    }
    if (request.params.packageName !== APPLICATION_ID) {
      return sendError(404, 'applicationNotFound');
    }
    if (subscription?.packageName !== APPLICATION_ID) {
      return sendError(400, 'invalid');
    }
    return subscription.isGone ? sendError(410, 'subscriptionNoLongerAvailable') : serializeSubscription(subscription);
  });

  server.post<PurchaseRoute>(`${PURCHASES_PATH}/subscriptions/${PRODUCT_ID}/tokens/:token`, (request, reply) => {
    const subscription = subscriptions.get(request.params.token.replace(/:acknowledge$/, ''));
    if (subscription) {
      subscription.isAcknowledged = true;
    }
    return reply.code(subscription ? 204 : 400).send();
  });

  return {
    serviceAccount: {
      client_email: 'backend@project.example',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    createSubscription(overrides: Partial<GoogleSubscription> = {}): GoogleSubscription {
      const subscription = {
        token: `token.${randomUUID()}`,
        packageName: APPLICATION_ID,
        productId: PRODUCT_ID,
        state: 'ACTIVE',
        expiryMs: NEXT_YEAR_MS,
        ...overrides,
      };
      subscriptions.set(subscription.token, subscription);
      return subscription;
    },
    /** Returns the ID token of a Pub/Sub push. */
    signPushToken(overrides: object = {}, signingKey = privateKey): string {
      const iat = Math.floor(Date.now() / 1000);
      const claims = {
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_EMAIL,
        email_verified: true,
      };
      return signJwt({ kid: 'key' }, { ...claims, iat, exp: iat + 3600, ...overrides }, signingKey);
    },
    createPush({ packageName, token }: GoogleSubscription, eventName = 'subscriptionNotification'): object {
      const notification = { version: '1.0', packageName, [eventName]: { purchaseToken: token } };
      return { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } };
    },
  };
}
