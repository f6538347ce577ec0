import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { LIMITS } from '../limits';

/** A date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export const MIN_DATE: CalendarDate = `${LIMITS.minYear}-01-01`;
export const MAX_DATE: CalendarDate = `${LIMITS.maxYear}-12-31`;

/** Checks the year of a string that starts with `YYYY`. */
export const yearRangeCheck = z.refine<string>((value) => {
  const year = Number(value.slice(0, 4));
  return year >= LIMITS.minYear && year <= LIMITS.maxYear;
}, `Choose a year from ${LIMITS.minYear} to ${LIMITS.maxYear}`);

export const calendarDateSchema = z.iso.date('Choose a valid date').check(yearRangeCheck);

/** Returns the date of `instant` in the time zone of this process. */
export function getLocalDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

export function getUtcDate(instant: Date): CalendarDate {
  return instant.toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getLocalDate(addMonths(parseISO(date), monthCount));
}

/** Returns the number of days from `fromDate` to `toDate`; negative if `toDate` is earlier. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  // Date.parse reads both as UTC midnight, so daylight saving time has no effect.
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/**
 * Returns the last day of a term of `monthCount` months: the day before the anniversary of
 * `startDate`, or the last day of the month if that month has no such anniversary.
 */
export function getTermEndDate(startDate: CalendarDate, monthCount: number): CalendarDate {
  const start = parseISO(startDate);
  const anniversary = addMonths(start, monthCount);
  const isClampedToMonthEnd = anniversary.getDate() !== start.getDate();
  return getLocalDate(isClampedToMonthEnd ? anniversary : addDays(anniversary, -1));
}

/** Formats "1 Mar 2027". */
export function formatShortDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Formats "1 March 2027". */
export function formatLongDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

/** Formats "March 2027". */
export function formatMonth(date: CalendarDate): string {
  return format(parseISO(date), 'MMMM yyyy');
}

/** Formats "1 Mar 2027 – 29 Feb 2028". */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}
