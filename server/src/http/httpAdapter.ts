import {FastifyAdapter} from '@nestjs/platform-fastify';
import type {FastifyInstance, FastifyReply} from 'fastify';
import type {Logger} from 'pino';
import type {Clock} from '../clock.ts';
import type {Config} from '../config.ts';
import {limitFloods} from '../limits/floodLimit.ts';
import {ApiError} from './apiError.ts';
import {sendError} from './error.filter.ts';
import {MAX_BODY_BYTES, parseJsonBodies} from './jsonBody.ts';

const RECEIVE_TIMEOUT_MS = 120_000;

export const createHttpAdapter = (config: Config, clock: Clock, logger: Logger): FastifyAdapter => {
  const stamp = (reply: FastifyReply): FastifyReply =>
    reply
      .header('X-Server-Time', new Date(clock.now()).toISOString())
      .header('Cache-Control', 'no-store');

  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    multipart: true,
    skipMiddie: true,
    // A path that cannot be decoded names nothing. No hook runs for it.
    frameworkErrors: (_error: unknown, _request: unknown, reply: FastifyReply) =>
      sendError(
        stamp(reply).header('X-Content-Type-Options', 'nosniff'),
        new ApiError('not_found'),
      ),
  });

  const fastify = adapter.getInstance<FastifyInstance>();
  fastify.decorateRequest('caller', null);
  parseJsonBodies(fastify);
  fastify.addHook('onRequest', (_request, reply, done) => {
    stamp(reply);
    done();
  });
  limitFloods(fastify, config.rateLimits);
  // The route's pattern, never its URL: ids and search words say what someone buys.
  fastify.addHook('onResponse', ({method, routeOptions}, {statusCode, elapsedTime}, done) => {
    logger.info({method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime)});
    done();
  });
  return adapter;
};
