import { parseSubscriptionConfiguration } from './subscription-configuration';

const BUILD_SETTINGS = {
  EXPO_PUBLIC_BACKEND_URL: 'https://backend.example',
  EXPO_PUBLIC_PRODUCT_ID: 'yearly',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

function loadAppConfig(environment: Record<string, string>): Promise<void> {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
  return jest.isolateModulesAsync(async () => {
    await import('../../../app.config');
  });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, ' '])('has no configuration when a setting is %j', (backendUrl) => {
  expect(parseSubscriptionConfiguration({ backendUrl, productId: 'a', termsUrl: 'b', privacyUrl: 'c' })).toBeNull();
});

it('fails a store build without the settings', async () => {
  await expect(loadAppConfig({ EAS_BUILD_PROFILE: 'production' })).rejects.toThrow('EXPO_PUBLIC_PRODUCT_ID must be');
});

it('fails any build whose backend URL is not https', async () => {
  const environment = { ...BUILD_SETTINGS, EXPO_PUBLIC_BACKEND_URL: 'http://backend.example' };

  await expect(loadAppConfig(environment)).rejects.toThrow('EXPO_PUBLIC_BACKEND_URL must be an https URL');
});

it('accepts a store build with the settings', async () => {
  await expect(loadAppConfig({ ...BUILD_SETTINGS, EAS_BUILD_PROFILE: 'production' })).resolves.toBeUndefined();
});

it('accepts another build without the settings', async () => {
  await expect(loadAppConfig({})).resolves.toBeUndefined();
});
