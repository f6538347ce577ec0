import { openPreviewPage } from '@doorsill/dev/browser/previewPage';
import { startPreviewStack } from '@doorsill/dev/browser/previewStack';
import { DEMO_EMAIL } from '@doorsill/dev/demo/demoEmail';
import { beforeAll, describe, expect, it } from 'vitest';

let stack;

beforeAll(async () => {
  stack = await startPreviewStack();
  return stack.close;
});

it('signs a new user in to the preview without a console error', async () => {
  const preview = await openPreviewPage(stack);

  await preview.signIn('new.landlord@example.com');
  await preview.waitForText('No leases yet');

  expect(preview.consoleErrors).toEqual([]);
});

// These need hit testing, which the component tests do not have.
describe('a sheet', () => {
  async function openSignOutSheet() {
    const preview = await openPreviewPage(stack);
    await preview.signIn(DEMO_EMAIL);
    await preview.openTab('Account');
    await preview.page.clock.install();
    await preview.page.clock.pauseAt(Date.now() + 5_000);
    await preview.pressButton('Sign out');
    return preview.page;
  }

  it('ignores a tap straight after it opens', async () => {
    const page = await openSignOutSheet();

    await page.mouse.click(10, 10);
    await page.clock.runFor(1_000);

    expect(await page.getByRole('dialog').count()).toBe(1);
  });

  it('closes on a later tap on the backdrop', async () => {
    const page = await openSignOutSheet();
    await page.clock.resume();

    await page.getByLabel('Dismiss').click({ position: { x: 10, y: 10 } });

    await expect.poll(() => page.getByRole('dialog').count()).toBe(0);
  });
});

it('serves the dev entry to an Android phone', async () => {
  const headers = { 'expo-platform': 'android', accept: 'application/json' };
  const manifest = await (await fetch(stack.previewUrl, { headers })).json();

  const response = await fetch(manifest.launchAsset.url, {
    headers: { accept: 'multipart/mixed' },
  });

  expect((await response.text()).includes('function DevApp(')).toBe(true);
});
