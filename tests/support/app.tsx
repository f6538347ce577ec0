import { startTestPhone, type TestPhone } from '@doorsill/dev/testing/testPhone';
import { App } from '@doorsill/mobile/src/App';
import * as runtimeModule from '@doorsill/mobile/src/services/runtime';
import type { TestUser } from '@doorsill/server/src/testing/testUser';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';

import { createAccount, SERVER_URL } from './backend';
import { startClock, stopClock } from './clock';

configure({ asyncUtilTimeout: 10_000 });

// The spy calls the real function. It gives access to the runtime that App starts.
const startRuntimeSpy = jest.spyOn(runtimeModule, 'startRuntime');
const phones: TestPhone[] = [];
let runningApp: { unmount(): void; runtime: runtimeModule.Runtime | null } | null = null;

beforeEach(() => {
  // An act environment requires the test to cause every update. Here responses from a real server
  // cause them too, so React schedules its own work, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  startClock();
});

afterEach(async () => {
  await closeApp();
  await Promise.all(phones.splice(0).map((phone) => phone.close()));
  stopClock();
});

/** Creates a phone on which the app is not running. With `account`, it has its own session. */
export async function createPhone(account?: TestUser): Promise<TestPhone> {
  const phone = await startTestPhone(SERVER_URL);
  phones.push(phone);
  if (account) await phone.signInAs(await createAccount(account.email));
  return phone;
}

async function closeApp(): Promise<void> {
  const closedApp = runningApp;
  runningApp = null;
  closedApp?.unmount();
  await closedApp?.runtime?.stopRuntime();
}

/** Launches the app on `phone` without waiting for a sync. Closes the running app first. */
export async function launchApp(phone: TestPhone): Promise<void> {
  await closeApp();
  const { unmount } = render(<App services={phone.services} />);
  const runtime = await startRuntimeSpy.mock.results.at(-1)?.value.catch(() => null);
  startRuntimeSpy.mockClear();
  runningApp = { unmount, runtime };
  await waitFor(() => expect(screen.root).toBeDefined(), { interval: 10 });
}

/** Runs one sync and renders its result, which is an error state if the sync fails. */
export async function syncApp(): Promise<void> {
  const session = runningApp?.runtime?.auth.authStore.getState().session;
  await act(() => Promise.allSettled([session?.sync.syncNow()]));
}

/** Launches or restarts the app on `phone`, and waits for its first sync to end. */
export async function openApp(phone: TestPhone): Promise<void> {
  await launchApp(phone);
  await syncApp();
}

/** Opens the app on a new phone: signed in to `account`, or signed out without one. */
export async function renderApp(account?: TestUser): Promise<TestPhone> {
  const phone = await createPhone(account);
  await openApp(phone);
  return phone;
}
