import proxyAddr from '@fastify/proxy-addr';
import type {Server} from 'socket.io';
import type {Config} from '../config.ts';
import {networkOf, perMinute} from './allowance.ts';

/** Socket.IO answers outside Fastify's hooks, and each handshake costs a query. */
export const limitHandshakes = (server: Server, {rateLimits, trustedProxies}: Config): Server => {
  const addresses = perMinute(rateLimits.requestsPerAddress);
  const isTrusted = proxyAddr.compile(trustedProxies);
  return server.use(({request}, next) => {
    addresses.consume(networkOf(proxyAddr(request, isTrusted))).then(
      () => next(),
      () => next(new Error('too_fast')),
    );
  });
};
