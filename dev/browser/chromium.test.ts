import { afterEach, expect, it, vi } from 'vitest';

import { launchChromium } from './chromium';

afterEach(() => {
  vi.unstubAllEnvs();
});

it('rejects with one line of advice when CHROMIUM_PATH is not an executable', async () => {
  vi.stubEnv('CHROMIUM_PATH', '/missing/chromium');

  await expect(launchChromium()).rejects.toThrow(
    /^Chromium was not found at CHROMIUM_PATH \/missing\/chromium: install Chromium .+$/
  );
});
