import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import { parseConfiguration } from '../../backend/src/configuration.ts';
import { STORE_NAMES } from '../../backend/src/subscription.ts';
import { registerCleanup } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import { createTestSchema } from './support/create-test-schema';
import { GOOGLE_ACCESS_TOKEN } from './support/google-stand-in';
import { startServerProcess } from './support/start-server-process';
import { startTestSystem, type TestSystem } from './support/start-test-system';
import { createTestPurchase } from './support/test-purchase';

const MAIN_PATH = path.resolve(__dirname, '../../backend/src/main.ts');

let system: TestSystem;

beforeAll(async () => {
  system = await startTestSystem();
});
afterAll(() => system?.stop());

describe('configuration', () => {
  it('exits with the name of every missing variable', async () => {
    await expect(startServerProcess([MAIN_PATH], {})).rejects.toThrow(
      /code 1:.*DATABASE_URL is required.*GOOGLE_PUSH_EMAIL is required/s,
    );
  });

  it.each([
    ['DATABASE_URL', 'mysql://127.0.0.1/music'],
    ['PORT', '70000'],
    ['ACCEPT_TEST_PURCHASES', 'yes'],
    ['APPLE_APP_ID', 'org.example.music'],
    ['APPLE_PRIVATE_KEY', MAIN_PATH],
    ['APPLE_ROOT_CERTIFICATES', __dirname],
    ['GOOGLE_SERVICE_ACCOUNT', path.join(__dirname, 'missing.json')],
  ])('names an invalid %s', (name, value) => {
    const environment = { ...system.stores.backendEnvironment, DATABASE_URL: system.schema.databaseUrl, [name]: value };

    expect(() => parseConfiguration(environment)).toThrow(`${name} must`);
  });
});

describe('process lifecycle', () => {
  it.each(['/health/live', '/health/ready'])('answers %s', async (route) => {
    expect(await system.backend.sendRequest(route)).toEqual({ status: 200, body: { status: 'ok' } });
  });

  it('migrates once when two processes start on an empty schema', async () => {
    const schema = await createTestSchema();
    registerCleanup(() => schema.drop());
    const environment = { DATABASE_URL: schema.databaseUrl };

    await Promise.all([system.startReplica(environment), system.startReplica(environment)]);

    expect((await schema.client.query('select name from kysely_migration')).rows).toEqual([
      { name: '001-create-tables' },
    ]);
  });

  it('completes a request in flight before it exits on SIGTERM', async () => {
    const replica = await system.startReplica();
    const heldResponse = system.stores.holdNextResponse();
    const response = replica.postPurchase('google', createTestPurchase(system.stores, 'google').receipt);
    const sendStoreResponse = await heldResponse;

    const exitCode = replica.stop();
    await waitUntil(async () => (await replica.sendRequest('/health/ready').catch(() => null))?.status !== 200);
    sendStoreResponse();

    expect((await response).body).toMatchObject({ active: true });
    expect(await exitCode).toBe(0);
  });

  it('closes a connection that has sent nothing on SIGTERM', async () => {
    const replica = await system.startReplica();
    const socket = connect(Number(new URL(replica.url).port), '127.0.0.1').resume();
    await once(socket, 'connect');
    // The server accepts connections in order, so it has accepted `socket` when this returns.
    await replica.sendRequest('/health/live');

    const exitCode = replica.stop();
    await waitUntil(() => socket.closed, 10_000);

    expect(await exitCode).toBe(0);
  });

  it('reconnects after PostgreSQL closes its connections', async () => {
    const { installId } = await system.createSubscriber('google');

    await system.schema.client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = $1 and pid <> pg_backend_pid()',
      [system.schema.name],
    );
    await waitUntil(async () => (await system.backend.sendRequest('/health/ready')).status === 200);

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true });
  });
});

describe('requests', () => {
  it('reports no subscription for an unknown install', async () => {
    expect(await system.backend.fetchEntitlement(randomUUID())).toMatchObject({ active: false, expiresAtMs: null });
  });

  it.each([undefined, "'or'1'='1"])('refuses the install id %s', async (installId) => {
    expect((await system.backend.sendRequest('/v1/entitlement', installId)).status).toBe(401);
  });

  it('names the invalid field of a body', async () => {
    expect(await system.backend.postPurchase('amazon', 'receipt')).toEqual({
      status: 400,
      body: { code: 'invalidRequest', message: 'store is missing or invalid' },
    });
  });

  it('refuses a body over 64 KB', async () => {
    expect((await system.backend.postPurchase('apple', 'a'.repeat(64 * 1024))).status).toBe(413);
  });

  it('answers 404 to an unknown route', async () => {
    expect(await system.backend.sendRequest('/v2')).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });
});

describe('rate limit', () => {
  /** Sends one request more than the limit, each with another X-Forwarded-For, and counts the refusals. */
  async function countRefusals(environment: Record<string, string>): Promise<number> {
    const replica = await system.startReplica({ RATE_LIMIT_PER_MINUTE: '10', ...environment });
    const requests = Array.from({ length: 11 }, (_value, index) =>
      fetch(`${replica.url}/v1/entitlement`, {
        headers: { Authorization: `Bearer ${randomUUID()}`, 'X-Forwarded-For': `192.0.2.${index}` },
      }),
    );
    return (await Promise.all(requests)).filter((response) => response.status === 429).length;
  }

  it('limits a client whatever install ids and forwarded addresses it sends', async () => {
    expect(await countRefusals({})).toBe(1);
  });

  it('counts the clients of a trusted proxy separately', async () => {
    expect(await countRefusals({ TRUSTED_PROXIES: '127.0.0.1' })).toBe(0);
  });
});

describe('privacy', () => {
  it.each(STORE_NAMES)('logs a failure of %s without an address, an install id or a token', async (store) => {
    const { installId, receipt } = await system.createSubscriber(store);
    system.failStoreRequests(500, '/subscriptions');

    await system.backend.postPurchase(store, receipt, installId);
    await waitUntil(() => system.backend.getOutput().toLowerCase().includes(`${store}'s subscription`));

    for (const privateValue of ['127.0.0.1', installId, receipt, GOOGLE_ACCESS_TOKEN]) {
      expect(system.backend.getOutput()).not.toContain(privateValue);
    }
  });

  it('stores nothing for an install without a valid purchase', async () => {
    const installId = randomUUID();

    await system.backend.fetchEntitlement(installId);
    await system.backend.postPurchase('google', 'forged', installId);

    expect(
      (await system.schema.client.query('select from installs where "installId" = $1', [installId])).rowCount,
    ).toBe(0);
  });
});
