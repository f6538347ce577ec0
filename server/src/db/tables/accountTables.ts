import type { CreditTxn } from '@doorsill/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCurrentInstant, defineInstant, defineVersion } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    notifyEmail: text().notNull(),
    credits: integer().notNull().default(0),
    syncVersion: defineVersion().default(0),
    createdAt: defineCurrentInstant(),
  },
  () => [check('users_credits_check', sql`credits >= 0`)]
);

export const defineUserReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: defineUserReference(),
    lastUsedAt: defineCurrentInstant(),
  },
  (table) => [index().on(table.userId)]
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstant().notNull(),
});

/** rate-limiter-flexible requires these columns in this order. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const creditTxns = pgTable(
  'credit_txns',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: defineUserReference(),
    delta: integer().notNull(),
    reason: text().$type<CreditTxn['reason']>().notNull(),
    /** The store's purchase id for `purchase`, the lease id for `finalise`. */
    externalRef: text(),
    description: text().notNull(),
    at: defineCurrentInstant(),
    version: defineVersion(),
  },
  (table) => [
    index().on(table.ownerId, table.version),
    uniqueIndex('credit_txns_free_unique')
      .on(table.ownerId)
      .where(sql`reason = 'free'`),
    uniqueIndex('credit_txns_purchase_unique')
      .on(table.externalRef)
      .where(sql`reason = 'purchase'`),
    uniqueIndex('credit_txns_finalise_unique')
      .on(table.ownerId, table.externalRef)
      .where(sql`reason = 'finalise'`),
    check('credit_txns_external_ref_check', sql`(reason = 'free') = (external_ref is null)`),
    check(
      'credit_txns_delta_check',
      sql`(reason, sign(delta)) in (('free', 1), ('purchase', 1), ('finalise', -1), ('refund', -1))`
    ),
  ]
);
