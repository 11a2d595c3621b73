import { APPLE_APP_ID, APPLE_STATUS, type AppleSubscription } from './support/apple-stand-in';
import { createCertificateAuthority } from './support/certificate-authority';
import { encodeJwtSegment } from './support/sign-jwt';
import { startTestSystem, type TestSystem } from './support/start-test-system';
import { APPLICATION_ID, NEXT_WEEK_MS, NEXT_YEAR_MS, YESTERDAY_MS } from './support/test-product';

const REFUSAL = { status: 422, body: { code: 'invalidReceipt' } };

let system: TestSystem;

beforeAll(async () => {
  system = await startTestSystem();
});
afterAll(() => system?.stop());

function createReceipt(overrides?: Partial<AppleSubscription>): string {
  return system.stores.apple.signTransaction(system.stores.apple.createSubscription(overrides));
}

function createNotification(overrides?: Partial<AppleSubscription>): object {
  return system.stores.apple.createNotification('SUBSCRIBED', system.stores.apple.createSubscription(overrides));
}

describe('subscription states', () => {
  it.each<[string, Partial<AppleSubscription>, object]>([
    ['active', {}, { active: true, inTrial: false, willRenew: true, expiresAtMs: NEXT_YEAR_MS }],
    ['in a free trial', { offerDiscountType: 'FREE_TRIAL' }, { active: true, inTrial: true }],
    ['not renewing', { autoRenewStatus: 0 }, { active: true, willRenew: false }],
    ['not renewing and past its expiry', { autoRenewStatus: 0, expiresDate: YESTERDAY_MS }, { active: false }],
    [
      'in the billing grace period',
      { status: APPLE_STATUS.gracePeriod, expiresDate: YESTERDAY_MS, gracePeriodExpiresDate: NEXT_WEEK_MS },
      { active: true, willRenew: false, expiresAtMs: NEXT_WEEK_MS },
    ],
    ['in billing retry', { status: APPLE_STATUS.billingRetry }, { active: false }],
    [
      'expired',
      { status: APPLE_STATUS.expired, expiresDate: YESTERDAY_MS },
      { active: false, expiresAtMs: YESTERDAY_MS },
    ],
    [
      'revoked',
      { status: APPLE_STATUS.revoked, revocationDate: YESTERDAY_MS },
      { active: false, expiresAtMs: YESTERDAY_MS },
    ],
    ['in an unknown state', { status: 99 }, { active: false }],
  ])('reports a subscription that is %s', async (_description, overrides, expectedEntitlement) => {
    const response = await system.backend.postPurchase('apple', createReceipt(overrides));

    expect(response).toMatchObject({ status: 200, body: expectedEntitlement });
  });

  it('ends a subscription that Apple no longer knows', async () => {
    const { installId } = await system.createSubscriber('apple');
    system.stores.apple.subscriptions.clear();

    await system.ageSubscriptions(installId, 1);

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: false });
  });
});

describe('receipts', () => {
  it.each<[string, Partial<AppleSubscription>]>([
    ['another app', { bundleId: 'org.example.other' }],
    ['another product', { productId: 'other' }],
    ['the sandbox', { environment: 'Sandbox' }],
    ['Xcode', { environment: 'Xcode' }],
    ['local testing', { environment: 'LocalTesting' }],
  ])('refuses a receipt of %s', async (_description, overrides) => {
    expect(await system.backend.postPurchase('apple', createReceipt(overrides))).toMatchObject(REFUSAL);
  });

  it('refuses a receipt signed under another root certificate', async () => {
    const otherAuthority = await createCertificateAuthority(`${system.stores.origin}/ocsp`);
    const receipt = otherAuthority.signPayload(system.stores.apple.createSubscription());

    expect(await system.backend.postPurchase('apple', receipt)).toMatchObject(REFUSAL);
  });

  it('refuses a receipt signed with a revoked certificate', async () => {
    const receipt = system.stores.authority.signWithRevokedCertificate(system.stores.apple.createSubscription());

    expect(await system.backend.postPurchase('apple', receipt)).toMatchObject(REFUSAL);
  });

  it('refuses a receipt whose payload was replaced', async () => {
    const [header, , signature] = createReceipt().split('.');
    const receipt = `${header}.${encodeJwtSegment(system.stores.apple.createSubscription())}.${signature}`;

    expect(await system.backend.postPurchase('apple', receipt)).toMatchObject(REFUSAL);
  });

  it('refuses an unsigned receipt', async () => {
    const receipt = `${encodeJwtSegment({ alg: 'none' })}.${encodeJwtSegment(system.stores.apple.createSubscription())}.`;

    expect(await system.backend.postPurchase('apple', receipt)).toMatchObject(REFUSAL);
  });

  it('refuses text that is not a JWS', async () => {
    expect(await system.backend.postPurchase('apple', 'receipt')).toMatchObject(REFUSAL);
  });

  it('accepts a sandbox receipt when ACCEPT_TEST_PURCHASES is true', async () => {
    const replica = await system.startReplica({ ACCEPT_TEST_PURCHASES: 'true' });

    const response = await replica.postPurchase('apple', createReceipt({ environment: 'Sandbox' }));

    expect(response.body).toMatchObject({ active: true });
  });
});

describe('notifications', () => {
  it('refuses a notification signed under another root certificate', async () => {
    const otherAuthority = await createCertificateAuthority(`${system.stores.origin}/ocsp`);

    const response = await system.backend.postAppleNotification(otherAuthority.signPayload(createNotification()));

    expect(response.status).toBe(401);
  });

  it('refuses a notification for another app', async () => {
    const signedPayload = system.stores.authority.signPayload(createNotification({ bundleId: 'org.example.other' }));

    expect((await system.backend.postAppleNotification(signedPayload)).status).toBe(401);
  });

  it('accepts a notification without a transaction', async () => {
    const data = { bundleId: APPLICATION_ID, appAppleId: APPLE_APP_ID, environment: 'Production' };
    const signedPayload = system.stores.authority.signPayload({ notificationType: 'TEST', data });

    expect((await system.backend.postAppleNotification(signedPayload)).status).toBe(204);
  });

  it('accepts a sandbox notification when ACCEPT_TEST_PURCHASES is true', async () => {
    const replica = await system.startReplica({ ACCEPT_TEST_PURCHASES: 'true' });
    const signedPayload = system.stores.authority.signPayload(createNotification({ environment: 'Sandbox' }));

    expect((await replica.postAppleNotification(signedPayload)).status).toBe(204);
  });
});
