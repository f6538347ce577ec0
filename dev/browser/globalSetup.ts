import { exitWithError } from '@doorsill/server/src/exitWithError';

import { launchChromium } from './chromium';

/** Ends a test run with one line if Chromium cannot start. */
export default async function checkChromium(): Promise<void> {
  const browser = await launchChromium().catch(exitWithError);
  await browser.close();
}
