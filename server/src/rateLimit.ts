import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import { SECOND_MS } from './durations.js';
import { ProblemError } from './problem.js';

interface RateLimitOptions {
  /** Completes "too many …" in the error message. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

/** Returns a function that counts one use by `key`, and throws `rate_limited` past the limit. */
export function createRateLimit({ subject, maxCount, windowMs }: RateLimitOptions) {
  const limiter = new RateLimiterMemory({ points: maxCount, duration: windowMs / SECOND_MS });

  return async (key: string): Promise<void> => {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
      const message = `too many ${subject}; retry after ${retryAfterSeconds} s`;
      throw new ProblemError('rate_limited', message, { retryAfterSeconds });
    }
  };
}
