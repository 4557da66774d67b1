import type {FastifyInstance} from 'fastify';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Config} from '../config.ts';
import {networkOf, spend} from './allowance.ts';

const WINDOW_SECONDS = 60;
const SESSION_KEY_LENGTH = 24;

/** Counts every request in this process's memory, before its body is read or a query runs. */
export const limitFloods = (fastify: FastifyInstance, limits: Config['rateLimits']): void => {
  const limiter = (points: number) => new RateLimiterMemory({points, duration: WINDOW_SECONDS});
  const addresses = limiter(limits.requestsPerAddress);
  const sessions = limiter(limits.requestsPerSession);

  fastify.addHook('onRequest', async ({ip, headers: {authorization}}) => {
    const network = networkOf(ip);
    await spend(addresses, network);
    if (!authorization) return;
    try {
      await spend(sessions, authorization.slice(-SESSION_KEY_LENGTH));
    } catch (error) {
      // One runaway phone must not use up what its neighbours on a carrier's address share.
      await addresses.reward(network);
      throw error;
    }
  });
};
