import { fileURLToPath } from 'node:url';

import type { Page } from 'playwright-core';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('output', import.meta.url).href);

const TRANSITION_DURATION_MS = 600;
const LAYOUT_DURATION_MS = 400;
const HIDE_FOCUS_RING = '* { outline: none !important }';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
];

/** Saves `page` at both phone sizes in both colour schemes, and leaves it large and light. */
export async function capturePage(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${width}-${colorScheme}/${name}.png`,
        style: HIDE_FOCUS_RING,
      });
    }
  }
  console.log(name);
}
