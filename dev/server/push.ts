import {EventEmitter, once} from 'node:events';
import type {OrderNotification} from '@patli/domain';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {PushSender} from '../../server/src/notifications/pushSender.ts';

type PushStandIn = {pushSender: PushSender; routes: (fastify: FastifyInstance) => void};

const POLL_MS = 25_000;
const KEPT_MESSAGES = 1000;

const pollQuerySchema = z.object({
  token: z.string().catch(''),
  after: z.coerce.number().optional().catch(undefined),
});

/** Keeps what was sent until a phone collects it by long poll. */
export const createPushStandIn = (): PushStandIn => {
  const sent: {position: number; token: string; notification: OrderNotification}[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  // Starts above any cursor that a phone kept from before a restart.
  let cursor = Date.now();

  const inbox = (token: string, after: number): OrderNotification[] =>
    sent
      .filter(message => message.token === token && message.position > after)
      .map(message => message.notification);

  return {
    pushSender: {
      send: async ({token}, notification) => {
        sent.push({position: ++cursor, token, notification});
        if (sent.length > KEPT_MESSAGES) sent.shift();
        arrivals.emit(`for ${token}`);
        return 'sent';
      },
    },

    routes: fastify => {
      fastify.get('/dev/push', async request => {
        const {token, after} = pollQuerySchema.parse(request.query);
        if (after === undefined) return {items: [], cursor};
        if (inbox(token, after).length === 0) {
          await once(arrivals, `for ${token}`, {signal: AbortSignal.timeout(POLL_MS)}).catch(
            () => {},
          );
        }
        return {items: inbox(token, after), cursor};
      });
      fastify.addHook('preClose', async () => {
        for (const name of arrivals.eventNames()) arrivals.emit(name);
      });
    },
  };
};
