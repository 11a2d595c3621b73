import { generateKeyPairSync } from 'node:crypto';
import type { GoogleSubscription } from './support/google-stand-in';
import { startTestSystem, type TestSystem } from './support/start-test-system';
import { NEXT_WEEK_MS, NEXT_YEAR_MS, YESTERDAY_MS } from './support/test-product';

let system: TestSystem;

beforeAll(async () => {
  system = await startTestSystem();
});
afterAll(() => system?.stop());

function createToken(overrides?: Partial<GoogleSubscription>): string {
  return system.stores.google.createSubscription(overrides).token;
}

function postNotification(subscription: GoogleSubscription, idToken = system.stores.google.signPushToken()) {
  return system.backend.postGoogleNotification(idToken, system.stores.google.createPush(subscription));
}

describe('subscription states', () => {
  it.each<[Partial<GoogleSubscription>, object]>([
    [{ state: 'ACTIVE' }, { active: true, inTrial: false, willRenew: true, expiresAtMs: NEXT_YEAR_MS }],
    [
      { state: 'ACTIVE', isTrial: true },
      { active: true, inTrial: true },
    ],
    [
      { state: 'IN_GRACE_PERIOD', expiryMs: NEXT_WEEK_MS },
      { active: true, willRenew: false, expiresAtMs: NEXT_WEEK_MS },
    ],
    [{ state: 'CANCELED' }, { active: true, willRenew: false }],
    [{ state: 'CANCELED', expiryMs: YESTERDAY_MS }, { active: false }],
    [{ state: 'ON_HOLD' }, { active: false }],
    [{ state: 'PAUSED' }, { active: false }],
    [{ state: 'PENDING', expiryMs: null }, { active: false }],
    [{ state: 'PENDING_PURCHASE_CANCELED', expiryMs: null }, { active: false }],
    [
      { state: 'EXPIRED', expiryMs: YESTERDAY_MS },
      { active: false, expiresAtMs: YESTERDAY_MS },
    ],
    [{ state: 'UNSPECIFIED' }, { active: false }],
  ])('reports the subscription %j', async (overrides, expectedEntitlement) => {
    const response = await system.backend.postPurchase('google', createToken(overrides));

    expect(response).toMatchObject({ status: 200, body: expectedEntitlement });
  });
});

describe('purchase tokens', () => {
  it.each<[string, Partial<GoogleSubscription>]>([
    ['another app', { packageName: 'org.example.other' }],
    ['another product', { productId: 'other' }],
    ['a test purchase', { isTestPurchase: true }],
    ['a subscription that expired long ago', { isGone: true }],
  ])('refuses the token of %s', async (_description, overrides) => {
    expect((await system.backend.postPurchase('google', createToken(overrides))).status).toBe(422);
  });

  it('refuses a token that Google did not issue', async () => {
    expect((await system.backend.postPurchase('google', 'forged')).status).toBe(422);
  });

  it.each(['..', 'a/b', 'a?b', 'a\0b'])('refuses the token %j without a request to Google', async (token) => {
    const requestCount = system.stores.requestUrls.length;

    const response = await system.backend.postPurchase('google', token);

    expect(response.status).toBe(422);
    expect(system.stores.requestUrls).toHaveLength(requestCount);
  });

  it('accepts a test purchase when ACCEPT_TEST_PURCHASES is true', async () => {
    const replica = await system.startReplica({ ACCEPT_TEST_PURCHASES: 'true' });

    const response = await replica.postPurchase('google', createToken({ isTestPurchase: true }));

    expect(response.body).toMatchObject({ active: true });
  });
});

describe('acknowledgement', () => {
  it('acknowledges a purchase that only a notification reports', async () => {
    const subscription = system.stores.google.createSubscription();

    await postNotification(subscription);

    expect(subscription.isAcknowledged).toBe(true);
  });

  it('does not acknowledge a pending purchase', async () => {
    const subscription = system.stores.google.createSubscription({ state: 'PENDING', isAcknowledged: false });

    await postNotification(subscription);

    expect(subscription.isAcknowledged).toBe(false);
  });

  it('grants access when the acknowledgement fails', async () => {
    system.failStoreRequests(500, ':acknowledge');

    expect((await system.backend.postPurchase('google', createToken())).body).toMatchObject({ active: true });
  });
});

describe('linkedPurchaseToken', () => {
  it('moves the installs of the old token to the new one', async () => {
    const { installId, receipt } = await system.createSubscriber('google');

    await postNotification(
      system.stores.google.createSubscription({ linkedPurchaseToken: receipt, expiryMs: NEXT_WEEK_MS }),
    );

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true, expiresAtMs: NEXT_WEEK_MS });
  });

  it('follows two replacements whose notifications arrive in reverse order', async () => {
    const { installId, receipt } = await system.createSubscriber('google');
    const second = system.stores.google.createSubscription({ linkedPurchaseToken: receipt, state: 'EXPIRED' });
    const third = system.stores.google.createSubscription({
      linkedPurchaseToken: second.token,
      expiryMs: NEXT_WEEK_MS,
    });

    await postNotification(third);
    await postNotification(second);

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true, expiresAtMs: NEXT_WEEK_MS });
  });

  it('grants nothing for an old token that arrives after its replacement', async () => {
    const oldToken = createToken();
    await postNotification(system.stores.google.createSubscription({ linkedPurchaseToken: oldToken }));

    expect((await system.backend.postPurchase('google', oldToken)).body).toMatchObject({ active: false });
  });

  it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])('keeps the old token when the new one is %s', async (state) => {
    const { installId, receipt } = await system.createSubscriber('google');

    await postNotification(system.stores.google.createSubscription({ linkedPurchaseToken: receipt, state }));

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true });
  });
});

describe('misconfiguration', () => {
  it('keeps access when Google refuses the service account key', async () => {
    const { installId } = await system.createSubscriber('google');
    system.failStoreRequests(400, 'oauth2.googleapis.com/token');

    await system.ageSubscriptions(installId, 1);

    expect(await system.backend.fetchEntitlement(installId)).toMatchObject({ active: true });
  });

  it('keeps access when Google does not know APPLICATION_ID', async () => {
    const { installId } = await system.createSubscriber('google');
    const replica = await system.startReplica({ APPLICATION_ID: 'org.example.misspelled' });

    await system.ageSubscriptions(installId, 1);

    expect(await replica.fetchEntitlement(installId)).toMatchObject({ active: true });
  });
});

describe('push authentication', () => {
  it.each([
    ['another audience', { aud: 'https://other.example' }],
    ['another service account', { email: 'other@project.example' }],
    ['an unverified email', { email_verified: false }],
    ['another issuer', { iss: 'https://other.example' }],
    ['a past expiry', { exp: Math.floor(YESTERDAY_MS / 1000) }],
  ])('refuses an ID token with %s', async (_description, claims) => {
    const { google } = system.stores;

    expect((await postNotification(google.createSubscription(), google.signPushToken(claims))).status).toBe(401);
  });

  it('refuses an ID token signed with another key', async () => {
    const { google } = system.stores;
    const idToken = google.signPushToken({}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey);

    expect((await postNotification(google.createSubscription(), idToken)).status).toBe(401);
  });

  it('refuses a push without an ID token', async () => {
    expect((await postNotification(system.stores.google.createSubscription(), '')).status).toBe(401);
  });

  it("accepts the Play Console's test notification", async () => {
    const { google } = system.stores;
    const push = google.createPush(google.createSubscription(), 'testNotification');

    expect((await system.backend.postGoogleNotification(google.signPushToken(), push)).status).toBe(204);
  });
});
