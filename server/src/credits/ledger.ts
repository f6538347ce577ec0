import type { CreditTxn } from '@doorsill/domain';
import { and, eq, gte, sql } from 'drizzle-orm';

import { getOnlyRow } from '../db/database';
import { creditTxns, users } from '../db/schema';
import type { WriteContext } from '../db/writeTransaction';
import { ApiError } from '../http/apiError';

/**
 * The only writer of `users.credits` and of `credit_txns`, so that the balance always equals the
 * sum of the deltas. Throws `no_credits` if `entry.delta` would make the balance negative.
 */
export async function recordCreditTxn(
  { transaction, ownerId, version }: WriteContext,
  entry: Pick<CreditTxn, 'delta' | 'reason' | 'externalRef' | 'description'>
): Promise<{ creditTxnId: string; credits: number }> {
  const newBalance = sql`${users.credits} + ${entry.delta}`;
  const [user] = await transaction
    .update(users)
    .set({ credits: newBalance })
    .where(and(eq(users.id, ownerId), gte(newBalance, 0)))
    .returning({ credits: users.credits });
  if (!user) throw new ApiError('no_credits', 'No credits left');
  const creditTxn = await transaction
    .insert(creditTxns)
    .values({ ...entry, ownerId, version })
    .returning({ id: creditTxns.id })
    .then(getOnlyRow);
  return { creditTxnId: creditTxn.id, credits: user.credits };
}

export function serialiseCreditTxn({ ownerId, ...row }: typeof creditTxns.$inferSelect): CreditTxn {
  return { ...row, userId: ownerId };
}
