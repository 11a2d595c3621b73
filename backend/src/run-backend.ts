import { parseConfiguration } from './configuration.ts';
import { createEntitlementManager } from './create-entitlement-manager.ts';
import { connectDatabase } from './database/connect-database.ts';
import { runMigrations } from './database/run-migrations.ts';
import { createSubscriptionRepository } from './database/subscription-repository.ts';
import { createHttpServer } from './http/create-http-server.ts';
import { registerRoutes } from './http/register-routes.ts';
import { createAppleGateway } from './stores/apple-gateway.ts';
import { createGoogleGateway } from './stores/google-gateway.ts';
import { createGoogleNotificationVerifier } from './stores/google-notification-verifier.ts';

async function startBackend(storeFetch: typeof fetch): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const server = await createHttpServer(configuration);
  const logError = (error: unknown) => server.log.error({ err: error }, 'Operation failed');
  const database = connectDatabase(configuration.DATABASE_URL, logError);
  server.addHook('onClose', () => database.destroy());

  const gateways = {
    apple: createAppleGateway(configuration, storeFetch),
    google: createGoogleGateway(configuration, storeFetch, logError),
  };
  registerRoutes(server, {
    database,
    entitlements: createEntitlementManager({ repository: createSubscriptionRepository(database), gateways, logError }),
    verifyAppleNotification: gateways.apple.verifyNotification,
    verifyGoogleNotification: createGoogleNotificationVerifier(configuration, storeFetch),
    rateLimitPerMinute: configuration.RATE_LIMIT_PER_MINUTE,
  });

  await runMigrations(database);
  const address = await server.listen({ host: configuration.HOST, port: configuration.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.close().catch(logError);
    });
  }
  console.log(JSON.stringify({ msg: 'Listening', port: configuration.PORT || Number(new URL(address).port) }));
}

/** Serves until SIGINT or SIGTERM, then completes the requests in flight. `storeFetch` reaches the stores' APIs. */
export async function runBackend(storeFetch: typeof fetch): Promise<void> {
  try {
    await startBackend(storeFetch);
  } catch (error) {
    console.error(`The backend failed to start. ${String(error)}`);
    process.exit(1);
  }
}
