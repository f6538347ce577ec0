import type { Route } from 'playwright-core';

import { openPreviewPage, type PreviewPage } from '../browser/previewPage';
import type { PreviewStack } from '../browser/previewStack';
import { createDeferred } from '../testing/deferred';
import { capturePage } from './capture';

const EMAIL = 'alex@example.com';
const LONG_PROPERTY_NAME =
  'The Old Coach House and Gardener’s Cottage at Wolstenholme-on-the-Marsh, Flat 2B';
const LONG_TENANT_NAME = 'Zoë Featherstonehaugh-O’Brien de la Cruz Montgomery';

async function captureFirstSync({ page, signIn, waitForText }: PreviewPage) {
  const heldRoute = createDeferred<Route>();
  await page.route('**/sync?*', heldRoute.resolve);
  await signIn(EMAIL);
  const route = await heldRoute.promise;
  await capturePage(page, 'leases-loading');
  await page.route('**/sync?*', (nextRoute) => nextRoute.fulfill({ status: 503 }));
  await route.fulfill({ status: 503 });
  await waitForText("Doorsill isn't responding");
  await capturePage(page, 'leases-error');
  await page.unrouteAll();
  await page.reload();
}

async function createAndFinaliseLease({ fillField, pressButton }: PreviewPage) {
  await pressButton('Create lease');
  await pressButton('Property: Add property');
  await fillField('Name', LONG_PROPERTY_NAME);
  await pressButton('Save');
  await fillField('Tenant name', LONG_TENANT_NAME);
  await pressButton('Finalise');
  await pressButton('Finalise anyway');
  await pressButton('Done');
}

async function capturePurchase({ page, pressButton, selectOption, waitForText }: PreviewPage) {
  await pressButton('More actions');
  await pressButton('Copy to new draft');
  await waitForText('Property and template');
  await pressButton('Finalise');
  await waitForText('No credits left');
  await capturePage(page, 'purchase');
  await selectOption(/^10 credits/);
  await page.route('**/credits/purchase', (route) => route.fulfill({ status: 503 }));
  await pressButton(/^Buy 10 credits/);
  await pressButton('Fail');
  await capturePage(page, 'purchase-declined');
  await pressButton(/^Buy 10 credits/);
  await pressButton('Pay');
  await capturePage(page, 'purchase-uncredited');
  await page.unrouteAll();
  await page.getByText('Credits added').waitFor({ timeout: 120_000 });
  await capturePage(page, 'purchase-credited');
  await pressButton('Close');
  await capturePage(page, 'lease-detail-long-name');
  await page.reload();
  await pressButton('10 credits');
  await pressButton(/^Buy 1 credit/);
  await pressButton('Leave pending');
  await capturePage(page, 'purchase-pending');
  await page.reload();
}

async function savePropertyNotes({ openTab, fillField, pressButton }: PreviewPage, notes: string) {
  await openTab('Properties');
  await pressButton(/No address yet/);
  await fillField('Notes', notes);
  await pressButton('Save');
}

async function captureConflict(preview: PreviewPage, stack: PreviewStack) {
  const { page, pressButton, openTab } = preview;
  await preview.waitForText('Draft');
  await page.context().setOffline(true);
  await savePropertyNotes(preview, 'Boiler serviced in May.');

  const otherPhone = await openPreviewPage(stack);
  await otherPhone.signIn(EMAIL);
  const savedResponse = otherPhone.page.waitForResponse('**/properties/*');
  await savePropertyNotes(otherPhone, 'New locks.');
  await savedResponse;
  await otherPhone.page.close();

  await capturePage(page, 'properties-offline');
  await openTab('Account');
  await pressButton('Sign out');
  await capturePage(page, 'account-sign-out-unsynced');
  await pressButton('Cancel');
  await openTab('Leases');
  await capturePage(page, 'leases-offline');
  await pressButton(/^\d+ credits$/);
  await capturePage(page, 'purchase-offline');
  await pressButton('Close');
  await page.context().setOffline(false);
  await preview.waitForText("Couldn't sync");
  await capturePage(page, 'leases-rejection');
  await pressButton(/Review$/);
  await capturePage(page, 'rejections');
}

/** Captures loading, a server error, purchases, long names, being offline and a sync conflict. */
export async function captureExceptionalStates(stack: PreviewStack): Promise<void> {
  const preview = await openPreviewPage(stack);
  await captureFirstSync(preview);
  await createAndFinaliseLease(preview);
  await capturePurchase(preview);
  await captureConflict(preview, stack);
  await preview.page.close();
}
