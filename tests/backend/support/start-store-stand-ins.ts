import fastify from 'fastify';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APPLE_APP_ID, registerAppleStandIn } from './apple-stand-in';
import { type CertificateAuthority, createCertificateAuthority } from './certificate-authority';
import { PUSH_AUDIENCE, PUSH_EMAIL, registerGoogleStandIn } from './google-stand-in';
import { APPLICATION_ID, PRODUCT_ID } from './test-product';

export type StoreStandIns = Awaited<ReturnType<typeof startStoreStandIns>>;

/** Starts both stores on loopback, and writes the keys and certificates of a backend that trusts them. */
export async function startStoreStandIns() {
  const server = fastify({ forceCloseConnections: true });
  const requestUrls: string[] = [];
  const failureStatuses = new Map<string, number>();
  let delayResponse: (() => Promise<void>) | null = null;

  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  server.addHook('onRequest', async (request, reply) => {
    requestUrls.push(request.url);
    const status = [...failureStatuses].find(([urlPart]) => request.url.includes(urlPart))?.[1];
    return status === undefined ? undefined : reply.code(status).send({});
  });
  server.addHook('onSend', async (request) => {
    if (request.method === 'GET' && request.url.includes('/subscriptions')) {
      await delayResponse?.();
    }
  });
  const apple = registerAppleStandIn(server, () => authority);
  const google = registerGoogleStandIn(server);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const authority: CertificateAuthority = await createCertificateAuthority(`${origin}/ocsp`);

  const directory = await mkdtemp(path.join(tmpdir(), 'music-player-stores-'));
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
  const backendEnvironment = {
    APPLICATION_ID,
    PRODUCT_ID,
    ACCEPT_TEST_PURCHASES: 'false',
    APPLE_APP_ID: String(APPLE_APP_ID),
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY: path.join(directory, 'apple.p8'),
    APPLE_ROOT_CERTIFICATES: directory,
    GOOGLE_SERVICE_ACCOUNT: path.join(directory, 'google.json'),
    GOOGLE_PUSH_AUDIENCE: PUSH_AUDIENCE,
    GOOGLE_PUSH_EMAIL: PUSH_EMAIL,
  };
  await writeFile(path.join(directory, 'root.pem'), authority.rootCertificatePem);
  await writeFile(backendEnvironment.APPLE_PRIVATE_KEY, appleKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(backendEnvironment.GOOGLE_SERVICE_ACCOUNT, JSON.stringify(google.serviceAccount));

  return {
    apple,
    google,
    authority,
    origin,
    backendEnvironment,
    requestUrls,
    /** A request whose URL contains a key is answered with that key's status and an empty object. */
    failureStatuses,
    /** Resolves when the next subscription response is computed, with the function that sends it. */
    holdNextResponse: () =>
      new Promise<() => void>((resolve) => {
        delayResponse = () => {
          delayResponse = null;
          return new Promise((sendResponse) => resolve(sendResponse));
        };
      }),
    async close() {
      await server.close();
      await rm(directory, { recursive: true });
    },
  };
}
