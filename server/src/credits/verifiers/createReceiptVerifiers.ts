import type { Config } from '../../config';
import type { ReceiptVerifiers } from '../receiptVerifier';
import { createAppStoreClient } from './appStore';
import { createGooglePlayClient } from './googlePlay';
import { createStoreVerifier } from './storeRequest';

const LIVE_STORE_OPTIONS = {
  appStoreUrls: {
    Production: 'https://api.storekit.apple.com',
    Sandbox: 'https://api.storekit-sandbox.apple.com',
  },
  googlePlayUrl: 'https://androidpublisher.googleapis.com',
  // Shorter than the app's request timeout of 15 seconds.
  timeoutMs: 10_000,
};

/** Returns a verifier for each store that `config` has credentials for. */
export function createReceiptVerifiers(
  config: Pick<Config, 'appStore' | 'googlePlay'>,
  { appStoreUrls, googlePlayUrl, timeoutMs } = LIVE_STORE_OPTIONS
): ReceiptVerifiers {
  const verifiers: ReceiptVerifiers = {};
  if (config.appStore) {
    const fetchPurchase = createAppStoreClient(config.appStore, appStoreUrls);
    verifiers.ios = createStoreVerifier('App Store', fetchPurchase, timeoutMs);
  }
  if (config.googlePlay) {
    const fetchPurchase = createGooglePlayClient(config.googlePlay, googlePlayUrl);
    verifiers.android = createStoreVerifier('Google Play', fetchPurchase, timeoutMs);
  }
  return verifiers;
}
