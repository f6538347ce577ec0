import { sql } from 'drizzle-orm';
import { bigint, customType } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as an ISO 8601 string, as in the API. */
export const defineInstant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
export const defineCurrentInstant = () =>
  defineInstant()
    .notNull()
    .default(sql`now()`);
export const defineVersion = () => bigint({ mode: 'number' }).notNull();
