import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { formatLongDate, formatShortDate, yearRangeCheck } from './calendarDate';

/**
 * An ISO 8601 timestamp that keeps the UTC offset at which it was recorded, such as
 * `2027-01-31T10:48:00-08:00`. Its date and time fields are the local time at the property.
 */
export type OffsetTimestamp = string;

export const offsetTimestampSchema = z.iso
  .datetime({
    offset: true,
    error: 'Expected an ISO 8601 timestamp with a UTC offset',
  })
  .max(40)
  .check(yearRangeCheck);

/** Returns `instant` with the UTC offset of this process. */
export function createOffsetTimestamp(instant: Date): OffsetTimestamp {
  return formatISO(instant);
}

/** Formats "31 Jan 2027, 10:48" at the stored offset. */
export function formatShortTimestamp(timestamp: OffsetTimestamp): string {
  return `${formatShortDate(timestamp.slice(0, 10))}, ${timestamp.slice(11, 16)}`;
}

/** Formats "31 January 2027, 10:48" at the stored offset. */
export function formatLongTimestamp(timestamp: OffsetTimestamp): string {
  return `${formatLongDate(timestamp.slice(0, 10))}, ${timestamp.slice(11, 16)}`;
}
