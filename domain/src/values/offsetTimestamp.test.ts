import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  createOffsetTimestamp,
  formatLongTimestamp,
  formatShortTimestamp,
  offsetTimestampSchema,
} from './offsetTimestamp';

afterEach(() => vi.unstubAllEnvs());

describe('offsetTimestampSchema', () => {
  it.each(['2027-01-31T10:48:00-08:00', '2027-01-31T10:48:00.123Z'])(
    'keeps %s unchanged',
    (timestamp) => {
      expect(offsetTimestampSchema.parse(timestamp)).toBe(timestamp);
    }
  );

  it.each(['2027-01-31T10:48:00', '2027-02-30T10:48:00Z', '0001-01-01T00:00:00Z'])(
    'rejects %s',
    (timestamp) => {
      expect(offsetTimestampSchema.safeParse(timestamp).success).toBe(false);
    }
  );
});

describe.each([
  ['America/Los_Angeles', '2027-01-31T10:48:00-08:00'],
  ['Pacific/Auckland', '2027-02-01T07:48:00+13:00'],
])('in time zone %s', (timeZone, expectedTimestamp) => {
  it('createOffsetTimestamp records the local offset', () => {
    vi.stubEnv('TZ', timeZone);

    expect(createOffsetTimestamp(new Date('2027-01-31T18:48:00Z'))).toBe(expectedTimestamp);
  });

  it('formatShortTimestamp uses the stored offset', () => {
    vi.stubEnv('TZ', timeZone);

    expect(formatShortTimestamp('2027-01-31T23:30:00+05:30')).toBe('31 Jan 2027, 23:30');
  });

  it('formatLongTimestamp uses the stored offset', () => {
    vi.stubEnv('TZ', timeZone);

    expect(formatLongTimestamp('2027-01-31T00:05:00+05:30')).toBe('31 January 2027, 00:05');
  });
});
