import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from './types';

const SHARE_TOKEN_BYTE_COUNT = 16;

export const randomSource: RandomSource = {
  createUuid: randomUUID,

  createShareToken() {
    const bytes = getRandomValues(new Uint8Array(SHARE_TOKEN_BYTE_COUNT));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
