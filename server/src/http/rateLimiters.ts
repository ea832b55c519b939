import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { computeKeyedHash } from '../keyedHash.js';
import { ApiError } from './apiError.js';
import { RateLimit } from './rateLimit.entity.js';

const WINDOW_SECONDS = 60 * 60;

interface RateLimiter {
  /** Counts one request for `key`, and throws `rate_limited` when that exceeds the limit. */
  consumePoint(key: string): Promise<void>;
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;

export function createRateLimiters(dataSource: DataSource, secret: string) {
  function createRateLimiter(keyPrefix: string, requestsPerHour: number): RateLimiter {
    const limiter = new RateLimiterPostgres({
      storeClient: dataSource,
      storeType: 'typeorm',
      tableName: dataSource.getMetadata(RateLimit).tableName,
      tableCreated: true,
      keyPrefix,
      points: requestsPerHour,
      duration: WINDOW_SECONDS,
    });

    return {
      async consumePoint(key) {
        try {
          await limiter.consume(computeKeyedHash(secret, key));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
          throw new ApiError('rate_limited', {
            headers: { 'Retry-After': String(retryAfterSeconds) },
          });
        }
      },
    };
  }

  return {
    codeRequestsByEmail: createRateLimiter('code-email', 10),
    codeRequestsByNetwork: createRateLimiter('code-network', 100),
    verificationsByNetwork: createRateLimiter('verify-network', 200),
    shareWritesByAccount: createRateLimiter('share-account', 120),
  };
}
