import { isCurrencyCode } from '@doorsill/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { Services } from '../services';
import { createDeviceEvents } from './deviceEvents';
import { HtmlView } from './HtmlView';
import { linkOpener } from './linkOpener';
import { mailComposer } from './mailComposer';
import { createPhotoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { randomSource } from './randomSource';

function getDeviceCurrency(): string | null {
  const [{ currencyCode }] = getLocales();
  return currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : null;
}

export function createDeviceServices(apiUrl: string): Omit<Services, 'createBilling'> {
  return {
    apiUrl,
    deviceCurrency: getDeviceCurrency(),
    storage: AsyncStorage,
    deviceEvents: createDeviceEvents(apiUrl),
    random: randomSource,
    photoPicker,
    printer,
    mailComposer,
    linkOpener,
    HtmlView,
    createPhotoFiles,
  };
}
