import type { SignInResponse, User } from '@doorsill/domain';

import type { KeyValueStorage } from '../device/types';
import { createAppStorage } from './jsonStorage';

const TOKEN_KEY = 'token';
const USER_KEY = 'user';

/** Stores who is signed in. A user without a token is one whose session expired. */
export function createCredentialStorage(keyValueStorage: KeyValueStorage) {
  const storage = createAppStorage(keyValueStorage);
  const readToken = () => storage.readValue<string>(TOKEN_KEY);
  const readUser = () => storage.readValue<User>(USER_KEY);
  const writeUser = (user: User) => storage.writeValue(USER_KEY, user);
  const removeToken = () => storage.writeValue(TOKEN_KEY, null);

  /** In this order, no interruption leaves a token beside another account's user. */
  async function writeCredentials({ token, user }: SignInResponse): Promise<void> {
    await removeToken();
    await writeUser(user);
    await storage.writeValue(TOKEN_KEY, token);
  }

  async function removeCredentials(): Promise<void> {
    await removeToken();
    await storage.writeValue(USER_KEY, null);
  }

  return { readToken, readUser, writeUser, removeToken, writeCredentials, removeCredentials };
}
