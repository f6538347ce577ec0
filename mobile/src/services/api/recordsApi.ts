import type {
  FieldsByType,
  RecordsByType,
  RecordType,
  SyncPage,
  WriteMetadata,
} from '@doorsill/domain';

import type { HttpClient } from './httpClient';

// A page is much larger than any other response.
const SYNC_PAGE_TIMEOUT_MS = 30_000;

export async function getSyncPage(http: HttpClient, since: number): Promise<SyncPage> {
  const { data } = await http.get<SyncPage>('/sync', {
    params: { since },
    timeout: SYNC_PAGE_TIMEOUT_MS,
  });
  return data;
}

export async function putRecord<Type extends RecordType>(
  http: HttpClient,
  type: Type,
  id: string,
  body: FieldsByType[Type] & WriteMetadata
): Promise<RecordsByType[Type]> {
  const { data } = await http.put<RecordsByType[Type]>(`/${type}/${id}`, body);
  return data;
}

export async function deleteServerRecord(http: HttpClient, type: RecordType, id: string) {
  await http.delete(`/${type}/${id}`);
}
