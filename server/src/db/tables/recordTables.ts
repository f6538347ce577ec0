import type {
  Contact,
  Inspection,
  Lease,
  Property,
  PropertySnapshot,
  Term,
  Tombstone,
} from '@doorsill/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineUserReference } from './accountTables';
import { defineCurrentInstant, defineInstant, defineVersion } from './columns';

/** `largestColumnName` is the jsonb column that dominates the size of a row. */
function defineRecordColumns(largestColumnName: string) {
  return {
    ownerId: defineUserReference(),
    id: uuid().notNull(),
    version: defineVersion(),
    lastClientId: uuid(),
    createdAt: defineCurrentInstant(),
    updatedAt: defineCurrentInstant(),
    /** Lets `GET /sync` bound the size of a page without reading the rows. */
    byteCount: integer()
      .notNull()
      .generatedAlwaysAs(sql.raw(`coalesce(octet_length(${largestColumnName}::text), 0)`)),
  };
}

export const properties = pgTable(
  'properties',
  {
    ...defineRecordColumns('spaces'),
    name: text().notNull(),
    addressLines: jsonb().$type<string[]>().notNull(),
    type: text().$type<Property['type']>().notNull(),
    notes: text().notNull(),
    spaces: jsonb().$type<Property['spaces']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.version),
  ]
);

export const templates = pgTable(
  'templates',
  {
    ...defineRecordColumns('terms'),
    name: text().notNull(),
    terms: jsonb().$type<Term[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.version),
  ]
);

// PostgreSQL uses leases_reminder_index only for a query that has these same two expressions.
export const reminderPeriod = sql`daterange(end_date - reminder_days, end_date, '[]')`;
export const isAwaitingReminder = sql`finalised_at is not null and termination_date is null and reminder_sent_at is null`;

export const leases = pgTable(
  'leases',
  {
    ...defineRecordColumns('template_snapshot'),
    propertyId: uuid().notNull(),
    /** No foreign key: a finalised lease keeps the id of a deleted template. */
    templateId: uuid(),
    landlord: jsonb().$type<Contact>().notNull(),
    tenants: jsonb().$type<Contact[]>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    rentAmount: numeric(),
    currency: text().notNull(),
    rentFrequency: text().$type<Lease['rentFrequency']>().notNull(),
    depositAmount: numeric(),
    reminderDays: integer().$type<Lease['reminderDays']>().notNull(),
    terminationDate: date(),
    finalisedAt: defineInstant(),
    creditTxnId: uuid(),
    templateSnapshot: jsonb().$type<Term[]>(),
    propertySnapshot: jsonb().$type<PropertySnapshot>(),
    reminderSentAt: defineInstant(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.version),
    index().on(table.propertyId),
    index().on(table.templateId),
    index('leases_reminder_index').using('gist', reminderPeriod).where(isAwaitingReminder),
    foreignKey({
      name: 'leases_property_fk',
      columns: [table.ownerId, table.propertyId],
      foreignColumns: [properties.ownerId, properties.id],
    }),
    check(
      'leases_finalised_check',
      sql`num_nulls(finalised_at, credit_txn_id, template_snapshot, property_snapshot) in (0, 4)`
    ),
  ]
);

export const inspections = pgTable(
  'inspections',
  {
    ...defineRecordColumns('items'),
    leaseId: uuid().notNull(),
    type: text().$type<Inspection['type']>().notNull(),
    date: date().notNull(),
    status: text().$type<Inspection['status']>().notNull(),
    /** Text, because timestamptz discards the UTC offset. */
    completedAt: text(),
    shareToken: text().notNull().unique('inspections_share_token_unique'),
    items: jsonb().$type<Inspection['items']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.version),
    // A photo upload finds its inspection with `items @> [{ id: itemId }]`.
    // Without fastupdate, that lookup scans no pending list.
    index('inspections_items_index')
      .using('gin', table.items.op('jsonb_path_ops'))
      .with({ fastupdate: 'off' }),
    unique('inspections_lease_type_unique').on(table.leaseId, table.ownerId, table.type),
    foreignKey({
      name: 'inspections_lease_fk',
      columns: [table.ownerId, table.leaseId],
      foreignColumns: [leases.ownerId, leases.id],
    }),
  ]
);

export const photos = pgTable(
  'photos',
  {
    ownerId: uuid().notNull(),
    id: uuid().notNull(),
    inspectionId: uuid().notNull(),
    itemId: uuid().notNull(),
    token: text().notNull().unique(),
    version: defineVersion(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.version),
    index().on(table.inspectionId),
    // No cascade, so that no row can be deleted without a job that deletes its files.
    foreignKey({
      name: 'photos_inspection_fk',
      columns: [table.ownerId, table.inspectionId],
      foreignColumns: [inspections.ownerId, inspections.id],
    }),
  ]
);

export const tombstones = pgTable(
  'tombstones',
  {
    ownerId: defineUserReference(),
    recordType: text().$type<Tombstone['recordType']>().notNull(),
    id: uuid().notNull(),
    version: defineVersion(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.recordType, table.id] }),
    index().on(table.ownerId, table.version),
  ]
);
