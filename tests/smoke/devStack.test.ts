import { openPreviewPage } from '@doorsill/dev/browser/previewPage';
import { startPreviewStack } from '@doorsill/dev/browser/previewStack';
import { beforeAll, expect, it } from 'vitest';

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

it('serves the dev entry to an Android phone', async () => {
  const headers = { 'expo-platform': 'android', accept: 'application/json' };
  const manifest = await (await fetch(stack.previewUrl, { headers })).json();

  const response = await fetch(manifest.launchAsset.url, {
    headers: { accept: 'multipart/mixed' },
  });

  expect((await response.text()).includes('function DevApp(')).toBe(true);
});
