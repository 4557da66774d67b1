import type {FastifyInstance} from 'fastify';
import {createServer} from '../../server/src/createServer.ts';
import type {Environment} from '../../server/src/environment.ts';
import {listen} from '../../server/src/listen.ts';
import {createDatabaseIfMissing} from './databases.ts';
import {createDevClock} from './devClock.ts';
import {readDevConfig} from './devConfig.ts';
import {createPaymentStandIn} from './payments/index.ts';
import {createPushStandIn} from './push.ts';

export type DevServer = {url: string; close: () => Promise<void>};

/** The real server with stand-ins and seed data. `overrides` win over the environment. */
export const startDevServer = async (overrides: Environment = {}): Promise<DevServer> => {
  const config = readDevConfig(overrides);
  await createDatabaseIfMissing(config.databaseUrl);

  const clock = createDevClock(overrides.DEV_NOW ?? process.env.DEV_NOW);
  const payments = await createPaymentStandIn(config.databaseUrl);
  const push = createPushStandIn();
  const app = await createServer({
    config,
    adapters: {
      clock,
      cardProcessor: payments.cardProcessor,
      pushSender: push.pushSender,
      mailer: null,
      identityProviders: {apple: null, google: null},
    },
  });
  const fastify: FastifyInstance = app.getHttpAdapter().getInstance();
  for (const standIn of [clock, payments, push]) standIn.routes(fastify);

  return {
    url: await listen(app, config),
    close: async () => {
      await app.close();
      await payments.close();
    },
  };
};
