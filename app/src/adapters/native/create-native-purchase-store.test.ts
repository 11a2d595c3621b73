import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';
import { createNativePurchaseStore, type IapLibrary } from './create-native-purchase-store';

const PRODUCT = { id: 'yearly', type: 'subs', title: '', description: '', currency: 'EUR' } as const;

const APPLE_PRODUCT: ProductSubscription = {
  ...PRODUCT,
  platform: 'ios',
  displayPrice: '14,99 €',
  displayNameIOS: '',
  introductoryPricePaymentModeIOS: 'free-trial',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '',
  typeIOS: 'auto-renewable-subscription',
  subscriptionGroupIdIOS: 'group',
  subscriptionOffers: [
    {
      id: '',
      type: 'introductory',
      paymentMode: 'free-trial',
      period: { unit: 'week', value: 2 },
      displayPrice: '',
      price: 0,
    },
  ],
};

const PURCHASE: Purchase = {
  id: '1',
  productId: 'yearly',
  purchaseState: 'purchased',
  purchaseToken: 'receipt',
  isAutoRenewing: true,
  quantity: 1,
  store: 'google',
  transactionDate: 0,
};

function createGoogleOffer(trialPeriod?: string): SubscriptionOffer {
  const phase = { billingCycleCount: 1, priceCurrencyCode: 'EUR', recurrenceMode: 1 };
  const freePhases = trialPeriod
    ? [{ ...phase, billingPeriod: trialPeriod, formattedPrice: 'Free', priceAmountMicros: '0' }]
    : [];
  const paidPhase = { ...phase, billingPeriod: 'P1Y', formattedPrice: '14,99 €', priceAmountMicros: '14990000' };
  return {
    id: '',
    type: 'introductory',
    displayPrice: '',
    price: 0,
    offerTokenAndroid: trialPeriod ? 'trial' : 'base',
    pricingPhasesAndroid: { pricingPhaseList: [...freePhases, paidPhase] },
  };
}

function createGoogleProduct(trialPeriod?: string): ProductSubscription {
  const subscriptionOffers = [createGoogleOffer(), createGoogleOffer(trialPeriod)];
  return { ...PRODUCT, platform: 'android', displayPrice: 'Free', nameAndroid: '', subscriptionOffers };
}

function createStore(product: ProductSubscription, overrides: Partial<IapLibrary> = {}) {
  const iap: IapLibrary = {
    fetchProducts: () => Promise.resolve([product]),
    finishTransaction: () => Promise.resolve(),
    getAvailablePurchases: () => Promise.resolve([PURCHASE]),
    getPendingTransactionsIOS: () => Promise.resolve([]),
    initConnection: () => Promise.resolve(true),
    isEligibleForIntroOfferIOS: () => Promise.resolve(true),
    purchaseUpdatedListener: () => ({ remove: () => undefined }),
    requestPurchase: () => Promise.resolve(PURCHASE),
    restorePurchases: () => Promise.resolve(),
    ...overrides,
  };
  return createNativePurchaseStore({
    iap,
    storeName: product.platform === 'ios' ? 'apple' : 'google',
    productId: 'yearly',
  });
}

function createRejection(code: string): () => Promise<never> {
  return () => Promise.reject(Object.assign(new Error('Payment declined'), { code }));
}

describe('fetchOffer', () => {
  it.each([
    [true, { count: 2, unit: 'week' }],
    [false, null],
  ])('on iOS, with eligibility %s, has the trial %j', async (isEligible, trialPeriod) => {
    const store = createStore(APPLE_PRODUCT, { isEligibleForIntroOfferIOS: () => Promise.resolve(isEligible) });

    expect(await store.fetchOffer()).toEqual({ localizedPrice: '14,99 €', trialPeriod });
  });

  it.each([
    ['P1M', { count: 1, unit: 'month' }],
    ['P4W2D', { count: 30, unit: 'day' }],
    [undefined, null],
  ])('on Android, with free phase %s, has the yearly price and the trial %j', async (billingPeriod, trialPeriod) => {
    expect(await createStore(createGoogleProduct(billingPeriod)).fetchOffer()).toEqual({
      localizedPrice: '14,99 €',
      trialPeriod,
    });
  });

  it('connects again after a failed connection', async () => {
    const initConnection = jest
      .fn(() => Promise.resolve(true))
      .mockImplementationOnce(createRejection('init-connection'));
    const store = createStore(APPLE_PRODUCT, { initConnection });

    await expect(store.fetchOffer()).rejects.toMatchObject({ code: 'init-connection' });
    await expect(store.fetchOffer()).resolves.toMatchObject({ localizedPrice: '14,99 €' });
  });
});

describe('requestPurchase', () => {
  it.each([
    [{ apple: { sku: 'yearly', appAccountToken: 'install' } }, APPLE_PRODUCT],
    [
      {
        google: {
          skus: ['yearly'],
          obfuscatedAccountId: 'install',
          subscriptionOffers: [{ sku: 'yearly', offerToken: 'trial' }],
        },
      },
      createGoogleProduct('P2W'),
    ],
  ])('sends the request %j', async (request, product) => {
    const requestPurchase = jest.fn(() => Promise.resolve(PURCHASE));

    await createStore(product, { requestPurchase }).requestPurchase('install');

    expect(requestPurchase).toHaveBeenCalledWith({ type: 'subs', request });
  });

  it.each([
    ['user-cancelled', { type: 'cancelled' }],
    ['deferred-payment', { type: 'pending' }],
    ['network-error', { type: 'storeUnavailable' }],
    ['purchase-error', { type: 'refused', storeMessage: 'Payment declined' }],
    ['already-owned', { type: 'completed', purchases: [{ receipt: 'receipt' }] }],
  ])('maps the error code %s', async (code, expectedResult) => {
    const store = createStore(APPLE_PRODUCT, { requestPurchase: createRejection(code) });

    expect(await store.requestPurchase('install')).toMatchObject(expectedResult);
  });

  it('reports a payment that Google Play has not received as pending', async () => {
    const store = createStore(createGoogleProduct(), {
      requestPurchase: () => Promise.resolve([{ ...PURCHASE, purchaseState: 'pending' }]),
    });

    expect(await store.requestPurchase('install')).toEqual({ type: 'pending' });
  });
});

describe('fetchPurchases', () => {
  it.each([true, false])('on Android, takes isFinished %s from the acknowledgement', async (isAcknowledgedAndroid) => {
    const store = createStore(createGoogleProduct(), {
      getAvailablePurchases: () => Promise.resolve([{ ...PURCHASE, isAcknowledgedAndroid }]),
    });

    expect(await store.fetchPurchases()).toMatchObject([{ isFinished: isAcknowledgedAndroid }]);
  });

  it('on iOS, lists a current and unfinished transaction once', async () => {
    const store = createStore(APPLE_PRODUCT, {
      getPendingTransactionsIOS: () => Promise.resolve([{ ...PURCHASE, transactionId: '1' }]),
    });

    expect(await store.fetchPurchases()).toMatchObject([{ isFinished: false }]);
  });
});
