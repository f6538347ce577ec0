import { launchChromium } from '@doorsill/dev/browser/chromium';
import { readPdf, renderPdfInPage } from '@doorsill/dev/browser/pdf';
import { beforeAll } from 'vitest';

import type { HtmlDocument } from '../../services/device/types';
import type { PaperSize } from '../paper';

export const PAPER_SIZES: PaperSize[] = ['A4', 'Letter'];

/** Opens one Chromium page for the calling test file. */
export function setUpChromium() {
  let page: Parameters<typeof renderPdfInPage>[0];
  beforeAll(async () => {
    const browser = await launchChromium();
    page = await browser.newPage({ offline: true });
    return () => browser.close();
  });

  function printBytes({ html }: HtmlDocument, paperSize: PaperSize = 'A4') {
    return renderPdfInPage(page, html, paperSize);
  }

  async function printPages(document: HtmlDocument, paperSize?: PaperSize) {
    return readPdf(await printBytes(document, paperSize));
  }

  async function printText(document: HtmlDocument) {
    const pages = await printPages(document);
    return pages.map(({ text }) => text).join('\n');
  }

  async function openOnScreen({ html }: HtmlDocument, width: number) {
    await page.setViewportSize({ width, height: 600 });
    await page.setContent(html);
    return page;
  }

  return { printBytes, printPages, printText, openOnScreen };
}
