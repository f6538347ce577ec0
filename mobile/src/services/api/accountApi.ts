import type { User } from '@doorsill/domain';

import type { HttpClient } from './httpClient';

export async function getUser(http: HttpClient): Promise<User> {
  const { data } = await http.get<User>('/me');
  return data;
}

export async function patchUser(http: HttpClient, notifyEmail: string): Promise<User> {
  const { data } = await http.patch<User>('/me', { notifyEmail });
  return data;
}

export async function deleteUser(http: HttpClient): Promise<void> {
  await http.delete('/account');
}
