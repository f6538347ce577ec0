import { randomUUID } from 'node:crypto';

import type { FieldsByType, RecordsByType, RecordType } from '@doorsill/domain';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method rejects on a status other than 2xx. */
export function createApiClient(apiUrl: string, token: string) {
  const clientId = randomUUID();

  async function sendRequest(method: string, path: string, body: object = {}): Promise<Response> {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}` },
      body:
        body instanceof FormData
          ? body
          : new Blob([JSON.stringify(body)], { type: 'application/json' }),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  /** Creates a record, or updates the one that `fields.id` and `fields.version` identify. */
  async function saveRecord<Type extends RecordType>(
    type: Type,
    fields: FieldsByType[Type] & { id?: string; version?: number }
  ): Promise<RecordsByType[Type]> {
    const body = { ...fields, baseVersion: fields.version ?? 0, clientId };
    const response = await sendRequest('PUT', `/${type}/${fields.id ?? randomUUID()}`, body);
    return (await response.json()) as RecordsByType[Type];
  }

  async function uploadPhoto(itemId: string, photoId: string, jpeg: Buffer): Promise<void> {
    const form = new FormData();
    form.append('itemId', itemId);
    form.append('photoId', photoId);
    form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }));
    await sendRequest('POST', '/photos', form);
  }

  return { sendRequest, saveRecord, uploadPhoto };
}
