import type {
  ExpectedVersions,
  FinaliseResponse,
  PurchaseResponse,
  Receipt,
} from '@doorsill/domain';

import type { HttpClient } from './httpClient';

export async function postFinalise(
  http: HttpClient,
  leaseId: string,
  expectedVersions: ExpectedVersions
): Promise<FinaliseResponse> {
  const { data } = await http.post<FinaliseResponse>(`/leases/${leaseId}/finalise`, {
    expectedVersions,
  });
  return data;
}

export async function postReceipt(http: HttpClient, receipt: Receipt): Promise<PurchaseResponse> {
  const { data } = await http.post<PurchaseResponse>('/credits/purchase', { receipt });
  return data;
}
