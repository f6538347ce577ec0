import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkOpener } from './types';

function hasDialler(): Promise<boolean> {
  // canOpenURL rejects in an iOS host app that does not declare the scheme, such as Expo Go.
  return canOpenURL('tel:0').catch(() => false);
}

async function openUrl(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch (error) {
    // iOS asks before it dials, and can reject if the user cancels.
    const isCancelledCall = Platform.OS === 'ios' && url.startsWith('tel:') && (await hasDialler());
    if (!isCancelledCall) throw error;
  }
}

export const linkOpener: LinkOpener = { hasDialler, openUrl, openSettings };
