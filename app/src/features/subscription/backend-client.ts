import * as v from 'valibot';
import type { Fetch, HttpResponse } from '../../adapters/fetch';
import type { PurchaseStore } from '../../adapters/purchase-store';

const TIMEOUT_MS = 10_000;
const MAX_BODY_BYTES = 16 * 1024;
const INVALID_RECEIPT_STATUS = 422;

export const ConfirmationSchema = v.object({
  active: v.boolean(),
  inTrial: v.boolean(),
  willRenew: v.boolean(),
  expiresAtMs: v.nullable(v.number()),
  checkedAtMs: v.number(),
});

/** The backend's answer. Its times are on the backend's clock. */
export type Confirmation = v.InferOutput<typeof ConfirmationSchema>;

export interface BackendClient {
  fetchConfirmation: () => Promise<Confirmation>;
  /** Returns `null` when the backend refuses `receipt`. */
  verifyReceipt: (store: PurchaseStore['name'], receipt: string) => Promise<Confirmation | null>;
}

function parseConfirmation({ status, body }: HttpResponse): Confirmation {
  if (status !== 200) {
    throw new Error(`The entitlement backend answered with status ${status}`);
  }
  return v.parse(ConfirmationSchema, JSON.parse(body));
}

export function createBackendClient(fetch: Fetch, backendUrl: string, installId: string): BackendClient {
  const baseUrl = backendUrl.replace(/\/$/, '');
  const limits = { timeoutMs: TIMEOUT_MS, maxBodyBytes: MAX_BODY_BYTES };
  const headers = { Authorization: `Bearer ${installId}` };

  return {
    async fetchConfirmation() {
      return parseConfirmation(await fetch({ method: 'GET', url: `${baseUrl}/v1/entitlement`, headers, ...limits }));
    },
    async verifyReceipt(store, receipt) {
      const response = await fetch({
        method: 'POST',
        url: `${baseUrl}/v1/purchases`,
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify({ store, receipt }),
        ...limits,
      });
      return response.status === INVALID_RECEIPT_STATUS ? null : parseConfirmation(response);
    },
  };
}
