import { writeFile } from 'node:fs/promises';

import { renderPdf } from '../browser/pdf';
import type { PreviewPage } from '../browser/previewPage';
import type { PreviewStack } from '../browser/previewStack';
import { capturePage, OUTPUT_DIRECTORY } from './capture';

/** Presses Print, saves the document as an A4 and a Letter PDF, and resolves with its HTML. */
export async function capturePrintedDocument(
  preview: PreviewPage,
  { browser }: PreviewStack,
  name: string
) {
  await preview.pressButton('Print');
  const html = (await preview.page.getByTitle(/\.pdf$/).getAttribute('srcdoc')) ?? '';
  for (const paperSize of ['A4', 'Letter'] as const) {
    await writeFile(
      `${OUTPUT_DIRECTORY}/${name}-${paperSize}.pdf`,
      await renderPdf(browser, html, paperSize)
    );
  }
  await preview.pressButton('Close');
  return html;
}

export async function capturePhotoPage(
  { browser }: PreviewStack,
  reportHtml: string
): Promise<void> {
  const [url] = /http:[^"]+\/r\/[0-9a-f]{32}/.exec(reportHtml) ?? [];
  if (!url) throw new Error('reportHtml contains no photo page URL');
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.goto(url);
  await capturePage(page, 'photo-page');
  await page.close();
}

export async function captureMails({ browser, backend }: PreviewStack): Promise<void> {
  const response = await fetch(`${backend.inboxUrl}/email`);
  const mails = (await response.json()) as { subject: string; html: string }[];
  const htmlByName = new Map(
    mails.map(({ subject, html }) => [
      /^\d{6} /.test(subject) ? 'mail-sign-in' : 'mail-reminder',
      html,
    ])
  );
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const [name, html] of htmlByName) {
    await page.setContent(html);
    await capturePage(page, name);
  }
  await page.close();
}
