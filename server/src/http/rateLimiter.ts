import { getTableName, inArray, lt, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database, Transaction } from '../db/database';
import { rateLimits } from '../db/schema';
import { computeSha256 } from '../hash';
import { ApiError } from './apiError';

interface RateLimit {
  /** Unique among all limiters, without a colon. */
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** A `subject` is an email, an IP address or a user id. Only its hash is stored. */
interface RateLimiter {
  /** Counts one request, and throws `rate_limited` past the limit. Call it outside transactions. */
  consume(subject: string): Promise<void>;
  /** Reverts one `consume`. */
  refund(subject: string): Promise<void>;
}

export function createRateLimiter(
  database: Database,
  { name, maxCount, windowSeconds }: RateLimit
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  return {
    async consume(subject) {
      try {
        await limiter.consume(computeSha256(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `Rate limit ${name} exceeded: ${maxCount} in ${windowSeconds} seconds`;
        const headers = { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) };
        throw new ApiError('rate_limited', message, { headers });
      }
    },
    async refund(subject) {
      await limiter.reward(computeSha256(subject));
    },
  };
}

export async function deleteRateLimits(
  transaction: Transaction,
  subjects: string[]
): Promise<void> {
  const subjectHash = sql`split_part(${rateLimits.key}, ':', 2)`;
  await transaction.delete(rateLimits).where(inArray(subjectHash, subjects.map(computeSha256)));
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
