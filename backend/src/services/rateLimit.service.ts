import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { millisecondsInSecond } from 'date-fns/constants';
import { RATE_LIMIT_WINDOW_SECONDS, type RateLimitName } from '../config/limits.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../utils/apiError.ts';
import { computeSha256 } from '../utils/sha256.ts';

export interface RateLimitCharge {
  /** Reverses the charge, for an operation that turned out not to count. */
  refundPoint(): Promise<void>;
}

function createRateLimitError(limitName: RateLimitName, retryAfterMs: number): ApiError {
  const reason =
    limitName === 'freeScansPerAddress'
      ? 'This network has used its free scans for today.'
      : 'Too many attempts.';
  const delay = formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' });
  return new ApiError('rate_limited', `${reason} Try again in ${delay}.`, {
    retryAfterSeconds: Math.ceil(retryAfterMs / millisecondsInSecond),
  });
}

/** Counts one operation for `key`, or throws a 429. Keys are stored hashed, because they hold addresses. */
export async function consumeRateLimit(
  { database, limits }: Dependencies,
  limitName: RateLimitName,
  key: string,
): Promise<RateLimitCharge> {
  const points = limits[limitName];
  const limiter = database.getRateLimiter({
    keyPrefix: limitName,
    points,
    duration: RATE_LIMIT_WINDOW_SECONDS[limitName],
  });
  const keyHash = computeSha256(key);
  async function refundPoint(): Promise<void> {
    await limiter.reward(keyHash);
  }

  const { consumedPoints, msBeforeNext } = await limiter.penalty(keyHash);
  if (consumedPoints <= points) return { refundPoint };
  await refundPoint();
  throw createRateLimitError(limitName, msBeforeNext);
}
