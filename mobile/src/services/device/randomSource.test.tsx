import { getRandomValues } from 'expo-crypto';

import { randomSource } from './randomSource';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

describe('createShareToken', () => {
  it.each([
    [0x0a, '0a'],
    [0xff, 'ff'],
  ])('encodes each of 16 random bytes with the value %i as %s', (byte, expectedDigits) => {
    getRandomValues.mockImplementation((bytes) => bytes.fill(byte));

    expect(randomSource.createShareToken()).toBe(expectedDigits.repeat(16));
  });
});
