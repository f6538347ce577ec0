import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { linkOpener } from './linkOpener';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
});

describe('hasDialler', () => {
  it.each([true, false])('resolves with %s when canOpenURL does', async (canOpen) => {
    canOpenURL.mockResolvedValue(canOpen);

    expect(await linkOpener.hasDialler()).toBe(canOpen);
  });

  it('resolves with false when canOpenURL rejects', async () => {
    canOpenURL.mockRejectedValue(new Error('Add tel to LSApplicationQueriesSchemes'));

    expect(await linkOpener.hasDialler()).toBe(false);
  });
});

describe('openUrl', () => {
  it('opens the URL', async () => {
    await linkOpener.openUrl('mailto:maya@example.com');

    expect(openURL).toHaveBeenLastCalledWith('mailto:maya@example.com');
  });

  it.each([
    { url: 'mailto:maya@example.com', hasDialler: true },
    { url: 'tel:5550100', hasDialler: false },
  ])('rejects when no app handles $url', async ({ url, hasDialler }) => {
    canOpenURL.mockResolvedValue(hasDialler);
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(linkOpener.openUrl(url)).rejects.toThrow('Unable to open URL');
  });

  it('resolves when the user cancels a call on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    canOpenURL.mockResolvedValue(true);
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(linkOpener.openUrl('tel:5550100')).resolves.toBeUndefined();
  });
});
