import { describe, expect, it } from 'vitest';

import { formatPhotoTime } from './photo';

describe('formatPhotoTime', () => {
  it.each([
    ['camera', '31 Jan 2027, 10:21'],
    ['exif', '31 Jan 2027, 10:21'],
    ['import', 'Added 31 Jan 2027, 10:21'],
  ])('formats timestampSource %s as "%s"', (timestampSource, expectedText) => {
    expect(formatPhotoTime({ takenAt: '2027-01-31T10:21:00-08:00', timestampSource })).toBe(
      expectedText
    );
  });
});
