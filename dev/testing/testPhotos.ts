import { randomUUID } from 'node:crypto';

import { createOffsetTimestamp } from '@doorsill/domain';
import type { PickedPhoto } from '@doorsill/mobile/src/services/device/types';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** 64 × 48 pixels. */
export const TEST_JPEG = Buffer.from(
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAQF/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AmAKmCAAAAAAAAAAAAAAAAAAAAAA//9k=',
  'base64'
);

/** Each photo has different bytes: decoders ignore the UUID after the end-of-image marker. */
export function buildPickedPhoto(overrides: Partial<PickedPhoto> = {}): PickedPhoto {
  const jpeg = Buffer.concat([TEST_JPEG, Buffer.from(randomUUID())]);
  return {
    uri: JPEG_URI_PREFIX + jpeg.toString('base64'),
    takenAt: createOffsetTimestamp(new Date()),
    timestampSource: 'camera',
    ...overrides,
  };
}

/** Throws for a `uri` that `buildPickedPhoto` did not create, as a decoder does for a bad file. */
export function readPickedPhotoBase64(uri: string): string {
  if (!uri.startsWith(JPEG_URI_PREFIX)) throw new Error(`uri ${uri} is not a JPEG data URI`);
  return uri.slice(JPEG_URI_PREFIX.length);
}
