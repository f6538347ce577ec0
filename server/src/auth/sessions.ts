import { randomBytes } from 'node:crypto';

import { and, eq, lt, not, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { sessions } from '../db/schema';
import { computeSha256 } from '../hash';
import { ApiError } from '../http/apiError';
import { memoise } from '../memoise';

const TOKEN_BYTE_COUNT = 32;

const isExpired = lt(sessions.lastUsedAt, sql`now() - interval '90 days'`);
// `lastUsedAt` has a resolution of one hour, so that most requests write nothing.
const needsRenewal = sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`;

// Prepared, because every private request runs it.
const getSessionLookup = memoise((database: Database) =>
  database
    .select({ userId: sessions.userId, needsRenewal })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isExpired)))
    .prepare('find_session')
);

function matchToken(token: string) {
  return eq(sessions.tokenHash, computeSha256(token));
}

/** Returns the new session's token. */
export async function createSession(transaction: Transaction, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await transaction.insert(sessions).values({ tokenHash: computeSha256(token), userId });
  return token;
}

/** Extends the session's lifetime and returns its user id, or throws `unauthorized`. */
export async function resumeSession(database: Database, token: string): Promise<string> {
  const [session] = await getSessionLookup(database).execute({ tokenHash: computeSha256(token) });
  if (!session) throw new ApiError('unauthorized', 'Bearer token is unknown, revoked or expired');
  if (session.needsRenewal) {
    await database
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .where(matchToken(token));
  }
  return session.userId;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(matchToken(token));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.delete(sessions).where(isExpired);
}
