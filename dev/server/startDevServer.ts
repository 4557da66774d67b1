import type {FastifyInstance} from 'fastify';
import {createServer} from '../../server/src/createServer.ts';
import {withConnectionAdvice} from '../../server/src/database/connectionAdvice.ts';
import {Database} from '../../server/src/database/database.service.ts';
import type {Environment} from '../../server/src/environment.ts';
import {initializeApp, listen} from '../../server/src/listen.ts';
import {seedShop} from '../seed/seedShop.ts';
import {consultationSite} from './consultationSite.ts';
import {createDatabaseIfMissing} from './databases.ts';
import {createDevClock} from './devClock.ts';
import {readDevConfig} from './devConfig.ts';
import {hastenJobs} from './hastenJobs.ts';
import {createIdentityIssuer} from './identityIssuer.ts';
import {createOutbox} from './outbox.ts';
import {createPaymentStandIn} from './payments/index.ts';
import {createPushStandIn} from './push.ts';

type DevServer = {url: string; close: () => Promise<void>};

/** The real server with stand-ins and seed data. `overrides` win over the environment. */
export const startDevServer = async (overrides: Environment = {}): Promise<DevServer> => {
  const config = readDevConfig(overrides);
  await createDatabaseIfMissing(config.databaseUrl);

  const clock = createDevClock(overrides.DEV_NOW ?? process.env.DEV_NOW, (ms): Promise<void> =>
    hastenJobs(app.get(Database).pool, ms),
  );
  const payments = await createPaymentStandIn(config.databaseUrl).catch(error => {
    throw withConnectionAdvice(error, config.databaseUrl);
  });
  const push = createPushStandIn();
  const outbox = createOutbox();
  const issuer = await createIdentityIssuer(clock);
  const app = await createServer({
    config,
    adapters: {
      clock,
      cardProcessor: payments.cardProcessor,
      pushSender: push.pushSender,
      mailer: outbox.mailer,
      identityProviders: issuer.providers,
    },
  });
  const fastify: FastifyInstance = app.getHttpAdapter().getInstance();
  for (const standIn of [clock, payments, push, outbox, issuer, consultationSite]) {
    standIn.routes(fastify);
  }

  await initializeApp(app);
  await seedShop(app);
  const url = await listen(app, config);
  await consultationSite.pointSettingAt(app.get(Database).manager, url);
  return {
    url,
    close: async () => {
      await app.close();
      await payments.close();
    },
  };
};
