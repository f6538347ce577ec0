import type { ComponentType } from 'react';

import type { Billing } from './credits/billing';
import type {
  DeviceEvents,
  HtmlViewProps,
  KeyValueStorage,
  LinkOpener,
  MailComposer,
  PhotoFiles,
  PhotoPicker,
  Printer,
  RandomSource,
} from './device/types';

/** The app's external dependencies, which an entry point passes to `App`. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** The ISO 4217 code of the phone's currency, if it has one. */
  deviceCurrency: string | null;
  storage: KeyValueStorage;
  deviceEvents: DeviceEvents;
  random: RandomSource;
  photoPicker: PhotoPicker;
  printer: Printer;
  mailComposer: MailComposer;
  linkOpener: LinkOpener;
  HtmlView: ComponentType<HtmlViewProps>;
  createPhotoFiles(userId: string): PhotoFiles;
  /** Null in a build that cannot sell credits. */
  createBilling: ((userId: string) => Billing) | null;
}
