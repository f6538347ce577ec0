import { expect, it, onTestFinished } from 'vitest';

import { launchChromium } from './chromium';
import { readPdf, renderPdf } from './pdf';

it('reads the text and the links of each rendered page', async () => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const html = '<p style="break-after: page">One</p><a href="https://example.com/">Two</a>';

  const pages = await readPdf(await renderPdf(browser, html, 'A4'));

  expect(pages).toEqual([
    { text: 'One', links: [], imageCount: 0 },
    { text: 'Two', links: ['https://example.com/'], imageCount: 0 },
  ]);
});
