import { OAuth2Client } from 'google-auth-library';
import * as v from 'valibot';
import { ApiError } from '../api-error.ts';
import type { Configuration } from '../configuration.ts';
import { parseBody } from '../parse-body.ts';
import { STORE_TIMEOUT_MS } from './store-gateway.ts';

/** Returns the purchase token that a Pub/Sub push is about, or `null` if it names no purchase of `APPLICATION_ID`. */
export type VerifyGoogleNotification = (idToken: string, body: unknown) => Promise<string | null>;

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

const PurchaseEventSchema = v.optional(v.object({ purchaseToken: v.string() }));
const PushSchema = v.object({
  message: v.object({
    data: v.pipe(
      v.string(),
      v.transform((data) => Buffer.from(data, 'base64').toString()),
      v.parseJson(),
      v.object({
        packageName: v.string(),
        subscriptionNotification: PurchaseEventSchema,
        voidedPurchaseNotification: PurchaseEventSchema,
      }),
    ),
  }),
});

export function createGoogleNotificationVerifier(
  { APPLICATION_ID, GOOGLE_PUSH_AUDIENCE, GOOGLE_PUSH_EMAIL }: Configuration,
  storeFetch: typeof fetch,
): VerifyGoogleNotification {
  const client = new OAuth2Client({
    transporterOptions: { fetchImplementation: storeFetch, timeout: STORE_TIMEOUT_MS },
  });

  /** The library's errors quote the token, so none is passed on. */
  async function authenticatePush(idToken: string): Promise<void> {
    const { certs } = await client.getFederatedSignonCertsAsync().catch(() => {
      throw new ApiError('storeUnavailable', "The request for Google's signing certificates failed");
    });
    const ticket = await client
      .verifySignedJwtWithCertsAsync(idToken, certs, GOOGLE_PUSH_AUDIENCE, ISSUERS)
      .catch(() => null);
    const claims = ticket?.getPayload();
    if (claims?.email !== GOOGLE_PUSH_EMAIL || claims.email_verified !== true) {
      throw new ApiError('unauthenticated', 'The bearer token is not a valid ID token of the push service account');
    }
  }

  return async (idToken, body) => {
    await authenticatePush(idToken);
    const notification = parseBody(PushSchema, body).message.data;
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event && notification.packageName === APPLICATION_ID ? event.purchaseToken : null;
  };
}
