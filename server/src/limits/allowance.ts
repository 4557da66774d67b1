import ipaddr from 'ipaddr.js';
import {type RateLimiterAbstract, RateLimiterMemory, RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../http/apiError.ts';

/** One subscriber holds a whole IPv6 /64, so it counts as one address. */
export const networkOf = (ip: string | undefined = ''): string => {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
};

/** Counted in this process's memory, so it costs no query. */
export const perMinute = (points: number): RateLimiterMemory =>
  new RateLimiterMemory({points, duration: 60});

/** Takes one point, or refuses with a 429 that says how long to wait. */
export const spend = (limiter: RateLimiterAbstract, key: string): Promise<unknown> =>
  limiter.consume(key).catch((refusal: unknown) => {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    throw new ApiError('too_fast', {retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000)});
  });
