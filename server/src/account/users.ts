import type { User } from '@doorsill/domain';
import { eq } from 'drizzle-orm';

import { recordCreditTxn } from '../credits/ledger';
import { type Database, getOnlyRow, type Transaction } from '../db/database';
import { users } from '../db/schema';
import { lockAccount } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';

const FREE_CREDIT = {
  delta: 1,
  reason: 'free',
  externalRef: null,
  description: 'Free credit',
} as const;

function serialiseUser(row: typeof users.$inferSelect): User {
  const { id, email, notifyEmail, credits, createdAt } = row;
  return { id, email, notifyEmail, credits, createdAt };
}

/** A new user gets the free credit. Concurrent calls for one `email` create one user. */
export async function findOrCreateUser(transaction: Transaction, email: string): Promise<User> {
  const [newUser] = await transaction
    .insert(users)
    .values({ email, notifyEmail: email })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (newUser) await recordCreditTxn(await lockAccount(transaction, newUser.id), FREE_CREDIT);
  const rows = await transaction.select().from(users).where(eq(users.email, email));
  return serialiseUser(getOnlyRow(rows));
}

export async function getUserRow(database: Database | Transaction, userId: string) {
  const [row] = await database.select().from(users).where(eq(users.id, userId));
  if (!row) throw new ApiError('unauthorized', `userId ${userId} was deleted`);
  return row;
}

export async function getUser(database: Database | Transaction, userId: string): Promise<User> {
  return serialiseUser(await getUserRow(database, userId));
}

export async function setNotifyEmail(
  database: Database,
  userId: string,
  notifyEmail: string
): Promise<void> {
  await database.update(users).set({ notifyEmail }).where(eq(users.id, userId));
}
