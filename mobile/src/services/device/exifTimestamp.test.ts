import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { parseExifTimestamp } from './exifTimestamp';

const NOW = new Date('2027-08-01T12:00:00Z');

describe('parseExifTimestamp on a phone in Los Angeles', () => {
  beforeEach(() => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
  });

  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('keeps the UTC offset that iOS returns', () => {
    const exif = { DateTimeOriginal: '2027:01:31 10:21:07', OffsetTimeOriginal: '+05:30' };

    expect(parseExifTimestamp(exif, NOW)).toBe('2027-01-31T10:21:07+05:30');
  });

  it.each([
    ['2027:01:31 10:21:07', '2027-01-31T10:21:07-08:00'],
    ['2027:07:31 10:21:07', '2027-07-31T10:21:07-07:00'],
    ['2027-01-31 10:21:07', '2027-01-31T10:21:07-08:00'],
  ])(
    'gives %j without an offset the phone’s offset on that date',
    (DateTimeOriginal, expectedTimestamp) => {
      expect(parseExifTimestamp({ DateTimeOriginal }, NOW)).toBe(expectedTimestamp);
    }
  );

  it.each(['', '   :  ', '+99:00', 60])('ignores the invalid offset %j', (OffsetTimeOriginal) => {
    const exif = { DateTimeOriginal: '2027:01:31 10:21:07', OffsetTimeOriginal };

    expect(parseExifTimestamp(exif, NOW)).toBe('2027-01-31T10:21:07-08:00');
  });

  it.each([
    undefined,
    1801390867,
    '',
    '    :  :     :  :  ',
    '0000:00:00 00:00:00',
    '2027:02:30 10:21:07',
    '2027:01:31 25:21:07',
    '1970:01:01 00:00:00',
    '2036:01:01 00:00:00',
  ])('returns null for the time %j', (DateTimeOriginal) => {
    expect(parseExifTimestamp({ DateTimeOriginal }, NOW)).toBeNull();
  });

  it('does not read the modification time as the capture time', () => {
    expect(parseExifTimestamp({ DateTime: '2027:01:31 10:21:07' }, NOW)).toBeNull();
  });
});
