import type {FastifyInstance} from 'fastify';
import type {Config} from '../config.ts';
import {networkOf, perMinute, spend} from './allowance.ts';

const SESSION_KEY_LENGTH = 24;

/** Counts every request before its body is read or a query runs. */
export const limitFloods = (fastify: FastifyInstance, limits: Config['rateLimits']): void => {
  const addresses = perMinute(limits.requestsPerAddress);
  const sessions = perMinute(limits.requestsPerSession);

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
