import { randomUUID } from 'node:crypto';

export interface ApiResponse {
  status: number;
  body: unknown;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string) {
  async function sendRequest(path: string, bearerToken?: string, body?: object): Promise<ApiResponse> {
    const response = await fetch(baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  return {
    sendRequest,
    fetchEntitlement: async (installId: string) => (await sendRequest('/v1/entitlement', installId)).body,
    postPurchase: (store: string, receipt: string, installId: string = randomUUID()) =>
      sendRequest('/v1/purchases', installId, { store, receipt }),
    postAppleNotification: (signedPayload: string) =>
      sendRequest('/v1/notifications/apple', undefined, { signedPayload }),
    postGoogleNotification: (idToken: string | undefined, push: object) =>
      sendRequest('/v1/notifications/google', idToken, push),
  };
}
