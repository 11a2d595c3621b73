import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { ApiError } from '../api-error.ts';
import type { EntitlementManager } from '../create-entitlement-manager.ts';
import type { Database } from '../database/connect-database.ts';
import { parseBody } from '../parse-body.ts';
import type { AppleGateway } from '../stores/apple-gateway.ts';
import type { VerifyGoogleNotification } from '../stores/google-notification-verifier.ts';
import { STORE_NAMES, type StoreName } from '../subscription.ts';

interface RouteDependencies {
  database: Database;
  entitlements: EntitlementManager;
  verifyAppleNotification: AppleGateway['verifyNotification'];
  verifyGoogleNotification: VerifyGoogleNotification;
  rateLimitPerMinute: number;
}

/** A purchase spends the stores' API quota. */
const PURCHASE_RATE_FACTOR = 0.1;
/** A store sends every user's notifications from a few addresses. */
const NOTIFICATION_RATE_FACTOR = 10;

const InstallIdSchema = v.pipe(v.string(), v.uuid());
const PurchaseSchema = v.object({ store: v.picklist(STORE_NAMES), receipt: v.pipe(v.string(), v.nonEmpty()) });
const AppleNotificationSchema = v.object({ signedPayload: v.string() });

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new ApiError('unauthenticated', 'The Authorization header must hold a bearer token');
  }
  return token;
}

/** The id travels in a header, because proxies log paths. */
function getInstallId(request: FastifyRequest): string {
  const installId = getBearerToken(request);
  if (!v.is(InstallIdSchema, installId)) {
    throw new ApiError('unauthenticated', 'The bearer token must be the install id, a UUID');
  }
  return installId;
}

export function registerRoutes(server: FastifyInstance, dependencies: RouteDependencies): void {
  const { database, entitlements, verifyAppleNotification, verifyGoogleNotification, rateLimitPerMinute } =
    dependencies;
  const scaleRateLimit = (factor: number) => ({
    config: { rateLimit: { max: Math.ceil(rateLimitPerMinute * factor) } },
  });

  /** A failure answers 5xx, so the store sends the notification again. */
  async function applyNotification(reply: FastifyReply, store: StoreName, reference: string | null) {
    if (reference !== null) {
      await entitlements.syncSubscription({ store, reference });
    }
    return reply.code(204).send();
  }

  server.get('/health/live', { config: { rateLimit: false } }, () => ({ status: 'ok' }));

  server.get('/health/ready', async () => {
    await sql`select 1`.execute(database).catch((error: unknown) => {
      server.log.error({ err: error }, 'Readiness query failed');
      throw new ApiError('databaseUnavailable', 'PostgreSQL did not answer');
    });
    return { status: 'ok' };
  });

  server.get('/v1/entitlement', (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    return entitlements.getEntitlement(getInstallId(request));
  });

  server.post('/v1/purchases', scaleRateLimit(PURCHASE_RATE_FACTOR), (request) => {
    const installId = getInstallId(request);
    const { store, receipt } = parseBody(PurchaseSchema, request.body);
    return entitlements.registerPurchase(installId, store, receipt);
  });

  server.post('/v1/notifications/apple', scaleRateLimit(NOTIFICATION_RATE_FACTOR), async (request, reply) => {
    const { signedPayload } = parseBody(AppleNotificationSchema, request.body);
    return applyNotification(reply, 'apple', await verifyAppleNotification(signedPayload));
  });

  server.post('/v1/notifications/google', scaleRateLimit(NOTIFICATION_RATE_FACTOR), async (request, reply) =>
    applyNotification(reply, 'google', await verifyGoogleNotification(getBearerToken(request), request.body)),
  );
}
