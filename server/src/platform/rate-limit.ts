import { isIPv6, SocketAddress } from 'node:net';

import { MINUTE_MS, SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { refusal } from '@rumfa/contract/core/refusal';
import { countOf } from '@rumfa/contract/core/words';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { keyedDigest } from './secrets';

export interface RateLimit {
  name: string;
  times: number;
  perMinutes: number;
}

export interface RateLimiter {
  /** Counts one use across all processes, and refuses once the limit is passed. */
  spend(limit: RateLimit, key: string): Promise<void>;
}

const IPV6_GROUP_COUNT = 8;

/** The rate limit key for `ip`. An IPv6 subscriber can use every address of a /64, so those share one. */
export function getIpKey(ip: string): string {
  if (!isIPv6(ip)) return ip;
  const canonicalIp = new SocketAddress({ address: ip, family: 'ipv6' }).address;
  const isMappedIpv4 = canonicalIp.includes('.');
  if (isMappedIpv4) return canonicalIp.replace('::ffff:', '');

  const [leadingGroups = [], trailingGroups = []] = canonicalIp
    .split('::')
    .map((groups) => groups.split(':'));
  const zeroGroups = Array(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill(
    '0',
  );
  return [...leadingGroups, ...zeroGroups, ...trailingGroups]
    .slice(0, IPV6_GROUP_COUNT / 2)
    .join(':');
}

function describeWait(ms: number): string {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE_MS));
  return minutes < 90 ? countOf(minutes, 'minute') : countOf(Math.ceil(minutes / 60), 'hour');
}

export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  return {
    async spend(limit, key) {
      const counter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.times,
        duration: limit.perMinutes * 60,
      });
      try {
        // Keys are phone numbers and IP addresses, so only their digests are stored.
        await counter.consume(keyedDigest(secret, key));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw refusal(
          'too_many_requests',
          `That is too many tries. Try again in ${describeWait(outcome.msBeforeNext)}.`,
          { retryAfterSeconds: Math.ceil(outcome.msBeforeNext / SECOND_MS) },
        );
      }
    },
  };
}
