import type { SignInResponse } from '@doorsill/domain';
import isEqual from 'fast-deep-equal';

import { createAuthStore } from '../../stores/authStore';
import type { ConnectivityStore } from '../../stores/connectivityStore';
import { deleteUser } from '../api/accountApi';
import { deleteSession, postCode, postCodeRequest } from '../api/authApi';
import { createHttpClient } from '../api/httpClient';
import type { Services } from '../services';
import { createCredentialStorage } from '../storage/credentialStorage';
import { openInstallation } from '../storage/installation';
import { createAppStorage } from '../storage/jsonStorage';
import { removeAccountData } from './accountData';
import { openSession, type Session } from './session';

/** Restores the stored session, if there is one, and manages sign-in and sign-out. */
export async function openAuthService(services: Services, connectivityStore: ConnectivityStore) {
  const credentialStorage = createCredentialStorage(services.storage);
  const { clientId } = await openInstallation(createAppStorage(services.storage), services.random);
  const publicHttp = createHttpClient(services.apiUrl, connectivityStore);
  const authStore = createAuthStore();

  async function expireSession(session: Session): Promise<void> {
    if (authStore.getState().session !== session) return;
    authStore.setState({ session: null, expiredUser: session.userStore.getState() });
    // If the token stays in storage, the next launch receives the same 401.
    await Promise.allSettled([session.closeSession(), credentialStorage.removeToken()]);
  }

  async function startSession(credentials: SignInResponse): Promise<void> {
    const session: Session = await openSession({
      ...credentials,
      services,
      clientId,
      connectivityStore,
      onUnauthorized: () => void expireSession(session),
    });
    session.userStore.subscribe((user, previousUser) => {
      if (session.signal.aborted || isEqual(user, previousUser)) return;
      // The stored balance is a cache for offline launches; every sync refreshes it.
      credentialStorage.writeUser(user).catch(() => undefined);
    });
    authStore.setState({ session, expiredUser: null });
    // If the picker's result cannot be read, the capture stays stored for the next launch.
    session.captures.recoverCapture().catch(() => undefined);
    session.resumeBackgroundWork();
  }

  function requestCode(email: string): Promise<void> {
    return postCodeRequest(publicHttp, email);
  }

  async function signIn(email: string, code: string): Promise<void> {
    const { token, user } = await postCode(publicHttp, email, code);
    const { expiredUser } = authStore.getState();
    // The same email with a new id means that the earlier account was deleted.
    if (expiredUser?.email === user.email && expiredUser.id !== user.id) {
      await removeAccountData(services, expiredUser.id);
    }
    await credentialStorage.writeCredentials({ token, user });
    await startSession({ token, user });
  }

  async function removeSession(session: Session): Promise<void> {
    await session.closeSession();
    try {
      await credentialStorage.removeCredentials();
      await session.thumbnails.waitForDownloads();
      await removeAccountData(services, session.userStore.getState().id);
    } finally {
      authStore.setState({ session: null, expiredUser: null });
    }
  }

  async function signOut(session: Session): Promise<void> {
    // Offline, the token cannot be revoked; its only copy is removed, and it expires unused.
    await deleteSession(session.http).catch(() => undefined);
    await removeSession(session);
  }

  async function deleteAccount(session: Session): Promise<void> {
    await session.sync.runExclusively(async () => {
      await deleteUser(session.http);
      await removeSession(session);
    });
  }

  const token = await credentialStorage.readToken();
  const user = await credentialStorage.readUser();
  if (token && user) await startSession({ token, user });
  else authStore.setState({ expiredUser: user });

  return { authStore, requestCode, signIn, signOut, deleteAccount };
}
