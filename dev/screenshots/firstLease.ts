import { openPreviewPage, type PreviewPage } from '../browser/previewPage';
import type { PreviewStack } from '../browser/previewStack';
import { capturePage } from './capture';

const EMAIL = 'sam@example.com';

async function captureSignIn(
  { page, fillField, pressButton, waitForText }: PreviewPage,
  stack: PreviewStack
) {
  await fillField('Email', EMAIL);
  await capturePage(page, 'sign-in');
  await pressButton('Send code');
  await fillField('Code', await stack.backend.waitForSignInCode(EMAIL));
  await capturePage(page, 'sign-in-code');
  await pressButton('Sign in');
  await waitForText('No leases yet');
  await capturePage(page, 'leases-empty');
}

async function captureProperty({ page, fillField, pressButton, selectOption }: PreviewPage) {
  await pressButton('Property: Add property');
  await fillField('Name', 'Mill Lane, Flat 2');
  await fillField('Address', '8 Mill Lane\nSpringfield');
  await pressButton('Add spaces');
  await selectOption('Kitchen');
  await pressButton('Add 1 space');
  await pressButton('Add spaces');
  await pressButton('One more');
  await capturePage(page, 'property-add-spaces');
  await pressButton('Add 2 spaces');
  await capturePage(page, 'property-editor');
  await pressButton('Save');
}

async function captureFinalise({ page, fillField, pressButton, waitForText }: PreviewPage) {
  await fillField('Rent', '1250');
  await fillField('Deposit', '1440');
  await pressButton(/^Start:/);
  await capturePage(page, 'lease-date-sheet');
  await page.keyboard.press('Escape');
  await pressButton(/^Currency:/);
  await capturePage(page, 'lease-currency-sheet');
  await page.keyboard.press('Escape');
  await fillField('Tenant email', 'priya@example');
  await pressButton('Save draft');
  await capturePage(page, 'lease-editor-errors');
  await fillField('Tenant name', 'Priya Nair');
  await fillField('Tenant email', 'priya@example.com');
  await pressButton('Finalise');
  await waitForText('Finalise anyway');
  await capturePage(page, 'finalise-missing-value');
  await pressButton('Not yet');
  await capturePage(page, 'lease-detail-draft');
  await pressButton(/Landlord name is missing/);
  await fillField('Landlord name', 'Sam Carter');
  await capturePage(page, 'lease-editor-landlord');
  await pressButton('Finalise');
  await waitForText('Finalise this lease?');
  await capturePage(page, 'finalise');
  await pressButton('Finalise lease');
  await waitForText('Email to tenant');
  await capturePage(page, 'finalised');
}

async function captureMoveIn({ page, fillField, pressButton, selectOption }: PreviewPage) {
  await pressButton(/Start move-in/);
  await page.context().setOffline(true);
  await selectOption('Good');
  await fillField('Comment', 'New worktop, no marks.');
  await pressButton('Take photo');
  await capturePage(page, 'move-in-offline');
  await page.route('**/photos', (route) => route.abort());
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capturePage(page, 'move-in-upload-failed');
  await pressButton('More actions');
  await capturePage(page, 'move-in-menu');
  await pressButton('Complete');
  await capturePage(page, 'move-in-unrated');
  await pressButton('Go to Bedroom 1');
  await selectOption('Good');
  await pressButton('Next: Bedroom 2');
  await selectOption('Fair');
  await pressButton('Complete');
  await page.getByRole('dialog').getByRole('button', { name: 'Complete' }).click();
  await pressButton('Email');
  await capturePage(page, 'report-uploading');
}

export async function captureFirstLease(stack: PreviewStack): Promise<void> {
  const preview = await openPreviewPage(stack);
  await captureSignIn(preview, stack);
  await preview.openTab('Properties');
  await capturePage(preview.page, 'properties-empty');
  await preview.openTab('Leases');
  await preview.pressButton('Create lease');
  await capturePage(preview.page, 'lease-editor');
  await captureProperty(preview);
  await captureFinalise(preview);
  await captureMoveIn(preview);
  await preview.page.close();
}
