import { getLocales } from 'expo-localization';

import { createDeviceServices } from './deviceServices';

// With no exports, any use of the file system throws.
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ currencyCode: 'USD' }]) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const API_URL = 'https://api.example.com';

describe('createDeviceServices', () => {
  it.each([
    ['EUR', 'EUR'],
    ['XXX', null],
    [null, null],
  ])('maps the locale’s currency %s to %s', (currencyCode, expectedCurrency) => {
    getLocales.mockReturnValueOnce([{ currencyCode }]);

    expect(createDeviceServices(API_URL).deviceCurrency).toBe(expectedCurrency);
  });

  it('constructs every adapter without using the file system', () => {
    expect(() => createDeviceServices(API_URL).createPhotoFiles('user-1')).not.toThrow();
  });
});
