import type { PaperSize } from '@doorsill/mobile/src/documents/paper';
import type { Browser, Page } from 'playwright-core';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

export interface PdfPage {
  /** One line for each printed line. */
  text: string;
  /** The URL of each link annotation. */
  links: string[];
  imageCount: number;
}

/** Replaces the content of `page`, which is quicker than opening a page for each document. */
export async function renderPdfInPage(
  page: Page,
  html: string,
  paperSize: PaperSize
): Promise<Uint8Array> {
  await page.setContent(html);
  return page.pdf({ format: paperSize });
}

/** Prints `html` with Chromium, which is also Android's print engine. */
export async function renderPdf(
  browser: Browser,
  html: string,
  paperSize: PaperSize
): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    return await renderPdfInPage(page, html, paperSize);
  } finally {
    await page.close();
  }
}

export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const { OPS } = await getResolvedPDFJS();
  // PDF.js detaches the buffer that it receives, so it gets a copy.
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  return Promise.all(
    pageTexts.map(async (text, index) => {
      const page = await pdf.getPage(index + 1);
      const annotations = (await page.getAnnotations()) as { url?: string }[];
      const { fnArray: operators } = await page.getOperatorList();
      return {
        text,
        links: annotations.flatMap(({ url }) => url ?? []),
        imageCount: operators.filter((operator) => operator === OPS.paintImageXObject).length,
      };
    })
  );
}
