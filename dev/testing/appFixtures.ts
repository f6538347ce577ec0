import { createTestUser, type TestUser } from '@doorsill/server/src/testing/testUser';
import { afterAll, onTestFinished, test, vi } from 'vitest';

import { startPhoneServer } from './startPhoneServer';
import { startTestApp, type TestApp } from './testApp';
import { startTestPhone } from './testPhone';

/** Each test file that imports this module has its own server. */
export const server = await startPhoneServer();

// The app's debounce and retry timers fire only when a test advances the clock.
vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

afterAll(async () => {
  vi.useRealTimers();
  await server.close();
});

/** Opens the app on a new phone that has its own session of `user`, and waits for its first sync. */
export async function openApp(user: TestUser): Promise<TestApp> {
  const phone = await startTestPhone(server.url);
  await phone.signInAs(await createTestUser(server, user.email));
  const app = await startTestApp(phone);
  onTestFinished(async () => {
    await app.runtime.stopRuntime();
    await phone.close();
  });
  await app.syncRecords();
  return app;
}

/** `user` is a new account, whose requests act as another phone's. `app` is signed in to it. */
export const it = test.extend<{ user: TestUser; app: TestApp }>({
  user: async ({}, provide) => provide(await createTestUser(server)),
  app: async ({ user }, provide) => provide(await openApp(user)),
});
