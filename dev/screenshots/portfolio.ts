import { openPreviewPage, type PreviewPage } from '../browser/previewPage';
import type { PreviewStack } from '../browser/previewStack';
import { DEMO_EMAIL } from '../demo/demoEmail';
import { capturePage } from './capture';
import { captureMails, capturePhotoPage, capturePrintedDocument } from './documents';

async function captureLeases({ page, pressButton, waitForText }: PreviewPage) {
  await waitForText('Elm House');
  await capturePage(page, 'leases');
  await page.getByRole('button', { name: 'Call tenant' }).first().click();
  await capturePage(page, 'leases-call');
  await page.keyboard.press('Escape');
  await page.getByRole('searchbox').fill('zoe');
  await capturePage(page, 'leases-no-results');
  await pressButton('Show all leases');
  await pressButton(/Maya Okafor/);
  await capturePage(page, 'lease-detail');
  await pressButton('Email');
  await waitForText('Lease only');
  await capturePage(page, 'lease-attachments');
  await page.keyboard.press('Escape');
  await pressButton('More actions');
  await capturePage(page, 'lease-menu');
  await pressButton('Delete');
  await waitForText('Delete this lease?');
  await capturePage(page, 'lease-delete');
  await pressButton('Cancel');
  await pressButton('Edit');
  await capturePage(page, 'lease-contacts');
  await pressButton('Close');
  await pressButton(/^Move-out/);
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await capturePage(page, 'move-out');
  await pressButton('Photo 1, uploaded');
  await capturePage(page, 'photo-viewer');
  await page.reload();
}

async function captureDocuments(preview: PreviewPage, stack: PreviewStack) {
  const { page, pressButton } = preview;
  await page.getByRole('searchbox').fill('daniel');
  await pressButton(/Daniel Brooks/);
  await capturePrintedDocument(preview, stack, 'lease');
  await pressButton(/^Move-out/);
  await page.getByTitle('Report preview').waitFor();
  await capturePage(page, 'report');
  await capturePhotoPage(stack, await capturePrintedDocument(preview, stack, 'report'));
  await captureMails(stack);
  await page.reload();
}

async function captureTabs({ page, pressButton, openTab, waitForText }: PreviewPage) {
  await openTab('Properties');
  await capturePage(page, 'properties');
  await pressButton(/^Harbour Studio/);
  await pressButton('Delete property');
  await waitForText('This property is in use');
  await capturePage(page, 'property-in-use');
  await page.reload();
  await openTab('Account');
  await capturePage(page, 'account');
  await pressButton(/^Send reminders to/);
  await capturePage(page, 'account-email');
  await page.keyboard.press('Escape');
  await pressButton('Delete account');
  await waitForText('Delete your account?');
  await capturePage(page, 'account-delete');
  await pressButton('Cancel');
  await pressButton('See all');
  await capturePage(page, 'credit-history');
  await pressButton('Back');
  await openTab('Templates');
  await capturePage(page, 'templates');
  await pressButton(/^Standard residential lease/);
  await capturePage(page, 'template-default');
  await pressButton('Duplicate');
  await pressButton('2. Property');
  await capturePage(page, 'template-editor');
  await pressButton('Insert placeholder');
  await capturePage(page, 'template-placeholders');
}

export async function capturePortfolio(stack: PreviewStack): Promise<void> {
  const preview = await openPreviewPage(stack);
  await preview.signIn(DEMO_EMAIL);
  await captureLeases(preview);
  await captureDocuments(preview, stack);
  await captureTabs(preview);
  await preview.page.close();
}
