// On a phone, this defines window.location as the address of Metro.
import '@expo/metro-runtime';

import { App } from '@doorsill/mobile/src/App';
import type { Product } from '@doorsill/mobile/src/services/credits/billing';
import { createDeviceServices } from '@doorsill/mobile/src/services/device/deviceServices';
import type { Services } from '@doorsill/mobile/src/services/services';
import { Platform } from 'react-native';

import { type CheckoutChoice, createFakeAppStore } from '../fakes/fakeAppStore';
import { createPreviewServices } from '../preview/previewServices';
import { DevSheet, showDevSheet } from './DevSheet';

const PENDING_PAYMENT_DURATION_MS = 10_000;

const isBrowserPreview = Platform.OS === 'web';
// The API runs on the same host as Metro.
const deviceServices = createDeviceServices(
  `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`
);

async function openCheckout(product: Product): Promise<CheckoutChoice> {
  const choice = await showDevSheet({
    title: 'Test checkout',
    lines: [`${product.id} for ${product.displayPrice}`, 'No money is taken.'],
    choices: ['Pay', 'Fail', 'Leave pending', 'Cancel'],
  });
  if (choice === 'Leave pending') {
    setTimeout(() => void appStore.approvePendingPayments(), PENDING_PAYMENT_DURATION_MS);
  }
  return choice ?? 'Cancel';
}

const appStore = createFakeAppStore({ ...deviceServices, openCheckout });
// A payment that was pending when the app closed has completed in the meantime.
void appStore.approvePendingPayments();

const services: Services = {
  ...deviceServices,
  ...(isBrowserPreview && createPreviewServices(deviceServices)),
  createBilling: appStore.createBilling,
};

export function DevApp() {
  return (
    <>
      <App services={services} />
      <DevSheet />
    </>
  );
}
