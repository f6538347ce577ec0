import { randomBytes, randomUUID } from 'node:crypto';

import type { PhotoFiles, RandomSource } from '@doorsill/mobile/src/services/device/types';
import type { Services } from '@doorsill/mobile/src/services/services';
import { createCredentialStorage } from '@doorsill/mobile/src/services/storage/credentialStorage';
import type { TestUser } from '@doorsill/server/src/testing/testUser';
import { createElement } from 'react';

import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { startFaultProxy } from './faultProxy';
import { createMemoryStorage } from './memoryStorage';
import { createTestAppStore } from './testAppStore';
import { createTestDeviceEvents } from './testDeviceEvents';
import { createTestMailComposer, createTestPrinter } from './testDocumentServices';
import { createTestLinkOpener } from './testLinkOpener';
import { createTestPhotoPicker } from './testPhotoPicker';
import { readPickedPhotoBase64 } from './testPhotos';

const random: RandomSource = {
  createUuid: () => randomUUID(),
  createShareToken: () => randomBytes(16).toString('hex'),
};

/**
 * Creates the `services` of one phone, and the controls of their fakes. The state belongs to the
 * phone, so an app that starts again with the same `services` finds it unchanged.
 */
export async function startTestPhone(serverUrl: string) {
  const network = await startFaultProxy(serverUrl);
  const { deviceEvents, ...eventControls } = createTestDeviceEvents();
  const appStore = createTestAppStore(random);
  const printer = createTestPrinter();
  const fakes = {
    storage: createMemoryStorage(),
    photoPicker: createTestPhotoPicker(),
    printer,
    mailComposer: createTestMailComposer(printer),
    linkOpener: createTestLinkOpener(),
  };
  const credentialStorage = createCredentialStorage(fakes.storage);
  const photoFilesByUserId: Record<string, PhotoFiles> = {};

  async function readImageBase64(uri: string): Promise<string> {
    if (!uri.startsWith(serverUrl)) return readPickedPhotoBase64(uri);
    // A photo link names the server, so it is rewritten for network faults to apply.
    const response = await fetch(uri.replace(serverUrl, network.url));
    if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
    return Buffer.from(await response.arrayBuffer()).toString('base64');
  }

  function getPhotoFiles(userId: string): PhotoFiles {
    return (photoFilesByUserId[userId] ??= createFakePhotoFiles(readImageBase64));
  }

  function setConnected(isConnected: boolean): void {
    network.isReachable = isConnected;
    eventControls.setConnected(isConnected);
  }

  /** Stores the session of `testUser`, so that the next launch starts signed in. */
  async function signInAs({ api, token }: TestUser): Promise<void> {
    const { body: user } = await api.get('/me').expect(200);
    await credentialStorage.writeCredentials({ token, user });
  }

  /** Makes the server reject the phone's token, as it does an expired one. */
  async function revokeToken(): Promise<void> {
    const headers = { Authorization: `Bearer ${await credentialStorage.readToken()}` };
    const response = await fetch(`${serverUrl}/auth/session`, { method: 'DELETE', headers });
    if (!response.ok) throw new Error(`DELETE /auth/session returned ${response.status}`);
  }

  const services: Services = {
    ...fakes,
    apiUrl: network.url,
    deviceCurrency: 'USD',
    deviceEvents,
    random,
    HtmlView: (props) => createElement('HtmlView', props),
    createPhotoFiles: getPhotoFiles,
    createBilling: appStore.getBilling,
  };

  return {
    ...fakes,
    ...eventControls,
    services,
    network,
    appStore,
    getPhotoFiles,
    setConnected,
    signInAs,
    revokeToken,
    close: network.close,
  };
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;
