import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE } from '@doorsill/domain';
import { and, eq, lt, not, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { signInCodes } from '../db/schema';
import { computeSha256 } from '../hash';

const { digitCount, lifetimeMinutes, maxAttempts } = SIGN_IN_CODE;

const isExpired = lt(signInCodes.expiresAt, sql`now()`);

function hashCode(email: string, code: string): string {
  return computeSha256(`${email}:${code}`);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Replaces the earlier code of `email`, if any. */
export async function storeSignInCode(
  database: Database,
  email: string,
  code: string
): Promise<void> {
  const values = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${lifetimeMinutes})`,
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/**
 * Counts one attempt and returns whether `code` is valid; a valid code is deleted. The UPDATE locks
 * the row, so parallel attempts run in sequence. `transaction` must also commit on false.
 */
export async function consumeSignInCode(
  transaction: Transaction,
  email: string,
  code: string
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.email, email);
  const [stored] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchesEmail, not(isExpired), lt(signInCodes.attemptCount, maxAttempts)))
    .returning({ codeHash: signInCodes.codeHash });
  if (stored?.codeHash !== hashCode(email, code)) return false;
  await transaction.delete(signInCodes).where(matchesEmail);
  return true;
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(isExpired);
}
