import { ApiError } from '@guidetally/domain/apiErrors';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { hashToken } from './secrets';

const QUARTER_HOUR_S = 15 * 60;
const HOUR_S = 60 * 60;

/** The limits by network leave room for 50 guides behind one address. */
const RATE_LIMITS = {
  signUpByNetwork: { points: 200, duration: HOUR_S },
  signInByNetwork: { points: 500, duration: QUARTER_HOUR_S },
  signInByEmailAndNetwork: { points: 10, duration: QUARTER_HOUR_S },
  signInByEmail: { points: 100, duration: HOUR_S },
  passwordChangeByUser: { points: 10, duration: QUARTER_HOUR_S },
  resetRequestByNetwork: { points: 200, duration: HOUR_S },
  resetRequestByEmail: { points: 5, duration: HOUR_S },
  resetByNetwork: { points: 500, duration: HOUR_S },
};

type LimitName = keyof typeof RATE_LIMITS;
/** The key to count under, for each limit that applies. They are checked in order. */
type LimitKeys = Partial<Record<LimitName, string>>;

/** Returns the client's IPv4 address, or its IPv6 /64, all of which one subscriber controls. */
export function getNetworkKey({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Counts attempts in PostgreSQL, so that the limits hold across instances. */
export function createAttemptLimiter(dataSource: DataSource) {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([keyPrefix, limit]) => [
      keyPrefix,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix,
        storeClient: dataSource,
        storeType: 'typeorm',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    ]),
  ) as Record<LimitName, RateLimiterPostgres>;

  // Keys are hashed so that the table holds no e-mail or network address.
  const listCounters = (keys: LimitKeys) =>
    Object.entries(keys).map(([name, key]) => ({
      limiter: limiters[name as LimitName],
      key: hashToken(key),
    }));

  async function countAttempt(keys: LimitKeys): Promise<void> {
    try {
      for (const { limiter, key } of listCounters(keys)) await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const waitMin = Math.ceil(error.msBeforeNext / 60_000);
      throw new ApiError('rate_limited', `Too many attempts. Try again in ${waitMin} min.`);
    }
  }

  /** Counts before `attempt` runs and refunds on success, so parallel guesses count too. */
  async function countFailure<Result>(keys: LimitKeys, attempt: () => Promise<Result>) {
    await countAttempt(keys);
    const result = await attempt();
    for (const { limiter, key } of listCounters(keys)) await limiter.reward(key);
    return result;
  }

  return { countAttempt, countFailure };
}
