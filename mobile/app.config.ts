// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import { existsSync } from 'node:fs';

import { PALETTES } from '@doorsill/domain';
import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { parseApiUrl } from './src/services/device/apiUrl';

const APPLICATION_ID = 'com.doorsill.app';

/** Expo resolves paths from the project root; `../mobile` works from a sibling workspace too. */
export const BASE_CONFIG: ExpoConfig = {
  name: 'Doorsill',
  slug: 'doorsill',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../mobile/assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: ['tel'],
      // A development build loads its bundle from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would contain the session token.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: '../mobile/assets/adaptive-icon.png',
      monochromeImage: '../mobile/assets/monochrome-icon.png',
      backgroundColor: PALETTES.light.primary,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: '../mobile/assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: {
          image: '../mobile/assets/splash-dark.png',
          backgroundColor: PALETTES.dark.background,
        },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Doorsill uses the camera to photograph each space during an inspection.',
        photosPermission: 'Doorsill adds the photos that you choose to an inspection.',
        microphonePermission: false,
      },
    ],
    '../mobile/plugins/withAsyncStorageSize.ts',
    '../mobile/plugins/withDiallerQuery.ts',
  ],
};

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Prebuild, Gradle and Xcode each evaluate this file beside a native project, and the build embeds
  // the result. A JavaScript bundle does not contain API_URL, so exporting one works without it.
  const hasNativeProject = ['android', 'ios'].some((name) => existsSync(`${projectRoot}/${name}`));
  if (process.env.API_URL === undefined && !hasNativeProject) return BASE_CONFIG;
  return { ...BASE_CONFIG, extra: { apiUrl: parseApiUrl(process.env.API_URL) } };
}
