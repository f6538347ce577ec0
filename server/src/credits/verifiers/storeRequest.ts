import { ApiError } from '../../http/apiError';
import type { ReceiptVerifier, StorePurchase } from '../receiptVerifier';

/** `signal` aborts all requests of one verification. */
export type FetchPurchase = (purchaseToken: string, signal: AbortSignal) => Promise<StorePurchase>;

export interface StoreResponse {
  status: number;
  /** Undefined if the response is not JSON. */
  body: unknown;
}

export async function sendStoreRequest(url: string, options: RequestInit): Promise<StoreResponse> {
  const response = await fetch(url, { ...options, redirect: 'error' });
  const body: unknown = await response.json().catch((error: unknown) => {
    if (!(error instanceof SyntaxError)) throw error;
  });
  return { status: response.status, body };
}

/**
 * Reports every failure other than the store's verdict on the receipt as `store_unavailable`:
 * a timeout, a 429, a 5xx, rejected credentials or an unexpected body. The app then retries.
 */
export function createStoreVerifier(
  storeName: string,
  fetchPurchase: FetchPurchase,
  timeoutMs: number
): ReceiptVerifier {
  return {
    async getPurchase(purchaseToken) {
      try {
        return await fetchPurchase(purchaseToken, AbortSignal.timeout(timeoutMs));
      } catch (cause) {
        if (cause instanceof ApiError) throw cause;
        throw new ApiError('store_unavailable', `${storeName} request failed`, { cause });
      }
    },
  };
}
