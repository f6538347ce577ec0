import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  addCalendarDays,
  addCalendarMonths,
  calendarDateSchema,
  countDaysBetween,
  formatDateRange,
  formatLongDate,
  formatMonth,
  getLocalDate,
  getTermEndDate,
  getUtcDate,
} from './calendarDate';

afterEach(() => vi.unstubAllEnvs());

describe('calendarDateSchema', () => {
  it.each(['1900-01-01', '2028-02-29', '2200-12-31'])('accepts %s', (date) => {
    expect(calendarDateSchema.parse(date)).toBe(date);
  });

  it.each([
    ['2027-02-30', 'Choose a valid date'],
    ['2100-02-29', 'Choose a valid date'],
    ['2027-03-01T00:00:00Z', 'Choose a valid date'],
    ['', 'Choose a valid date'],
    ['1899-12-31', 'Choose a year from 1900 to 2200'],
    ['2201-01-01', 'Choose a year from 1900 to 2200'],
  ])('rejects %j with "%s"', (date, expectedMessage) => {
    expect(calendarDateSchema.safeParse(date).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('getLocalDate', () => {
  it.each([
    ['2027-03-01T03:00:00Z', 'America/Los_Angeles', '2027-02-28'],
    ['2027-03-01T20:00:00Z', 'Pacific/Auckland', '2027-03-02'],
  ])('for %s in %s returns %s', (instant, timeZone, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    expect(getLocalDate(new Date(instant))).toBe(expectedDate);
  });
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in time zone %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it('formatLongDate keeps the day', () => {
    expect(formatLongDate('2027-03-01')).toBe('1 March 2027');
  });

  it('formatMonth keeps the month', () => {
    expect(formatMonth('2027-03-01')).toBe('March 2027');
  });

  it('addCalendarMonths clamps to the last day of a shorter month', () => {
    expect(addCalendarMonths('2027-03-31', -1)).toBe('2027-02-28');
  });

  it('formatDateRange keeps both days', () => {
    expect(formatDateRange('2027-03-01', '2028-02-29')).toBe('1 Mar 2027 – 29 Feb 2028');
  });

  it.each(['2027-03-01T00:00:00Z', '2027-03-01T23:59:59Z'])(
    'getUtcDate returns the date of %s',
    (instant) => {
      expect(getUtcDate(new Date(instant))).toBe('2027-03-01');
    }
  );

  it.each([
    ['2027-08-31', 6, '2028-02-29'],
    ['2027-03-01', 12, '2028-02-29'],
    ['2027-08-29', 6, '2028-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-01-31', 12, '2028-01-30'],
    ['2027-01-01', 24, '2028-12-31'],
  ])('getTermEndDate from %s for %i months returns %s', (startDate, monthCount, expectedDate) => {
    expect(getTermEndDate(startDate, monthCount)).toBe(expectedDate);
  });

  // The first two rows span a daylight saving change in both time zones.
  const intervals = [
    ['2027-03-01', 40, '2027-04-10'],
    ['2027-09-20', 60, '2027-11-19'],
    ['2028-03-01', -1, '2028-02-29'],
  ];

  it.each(intervals)('addCalendarDays from %s by %i returns %s', (fromDate, dayCount, toDate) => {
    expect(addCalendarDays(fromDate, dayCount)).toBe(toDate);
  });

  it.each(intervals)('countDaysBetween from %s counts %i to %s', (fromDate, dayCount, toDate) => {
    expect(countDaysBetween(fromDate, toDate)).toBe(dayCount);
  });
});
