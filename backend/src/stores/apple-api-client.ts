import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import { Response } from 'node-fetch';
import type { Configuration } from '../configuration.ts';
import { STORE_TIMEOUT_MS } from './store-gateway.ts';

/** Apple's library skips signature checks in its other environments. */
export type AppleEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

const API_ORIGINS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

/** Returns Apple's client over `storeFetch`. The library's own transport has no timeout. */
export function createAppleApiClient(
  configuration: Configuration,
  environment: AppleEnvironment,
  storeFetch: typeof fetch,
): AppStoreServerAPIClient {
  class ApiClient extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | undefined,
      headers: Record<string, string>,
    ): Promise<Response> {
      const url = `${API_ORIGINS[environment]}${path}?${query.toString()}`;
      const response = await storeFetch(url, { method, body, headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
      return new Response(await response.text(), { status: response.status });
    }
  }

  const { APPLE_PRIVATE_KEY, APPLE_KEY_ID, APPLE_ISSUER_ID, APPLICATION_ID } = configuration;
  return new ApiClient(APPLE_PRIVATE_KEY, APPLE_KEY_ID, APPLE_ISSUER_ID, APPLICATION_ID, environment);
}
