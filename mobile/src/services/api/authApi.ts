import type { SignInResponse } from '@doorsill/domain';

import type { HttpClient } from './httpClient';

export async function postCodeRequest(http: HttpClient, email: string): Promise<void> {
  await http.post('/auth/code', { email });
}

export async function postCode(http: HttpClient, email: string, code: string) {
  const { data } = await http.post<SignInResponse>('/auth/verify', { email, code });
  return data;
}

export async function deleteSession(http: HttpClient): Promise<void> {
  await http.delete('/auth/session');
}
