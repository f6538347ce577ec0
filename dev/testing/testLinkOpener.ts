import type { LinkOpener } from '@doorsill/mobile/src/services/device/types';

interface TestLinkOpener extends LinkOpener {
  /** The URL schemes that no installed app handles, such as `tel` or `mailto`. */
  unhandledSchemes: string[];
  openedUrls: string[];
  settingsOpenCount: number;
}

export function createTestLinkOpener(): TestLinkOpener {
  const opener: TestLinkOpener = {
    unhandledSchemes: [],
    openedUrls: [],
    settingsOpenCount: 0,
    hasDialler: async () => !opener.unhandledSchemes.includes('tel'),
    async openUrl(url) {
      if (opener.unhandledSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`No app handles url ${url}`);
      }
      opener.openedUrls.push(url);
    },
    async openSettings() {
      opener.settingsOpenCount += 1;
    },
  };
  return opener;
}
