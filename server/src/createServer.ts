import 'reflect-metadata';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {Adapters} from './adapters.ts';
import {AppModule} from './app.module.ts';
import type {Config} from './config.ts';
import {openDataSource} from './database/dataSource.ts';
import {setBrowserPolicies} from './http/browserPolicies.ts';
import {createHttpAdapter} from './http/httpAdapter.ts';
import {serveOpenApi} from './http/openApi.ts';
import {asNestLogger, createLogger} from './logging.ts';
import {SocketAdapter} from './notifications/socketAdapter.ts';

export type ServerOptions = {config: Config; adapters: Adapters};

/** Migrates the database and builds the server. Nothing runs until the caller calls `listen`. */
export const createServer = async ({
  config,
  adapters,
}: ServerOptions): Promise<NestFastifyApplication> => {
  const logger = createLogger(config.logLevel);
  const dataSource = await openDataSource(config.databaseUrl, config.databasePoolSize);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register({config, adapters, dataSource}),
    createHttpAdapter(config, adapters.clock, logger),
    {logger: asNestLogger(logger), bodyParser: false, abortOnError: false},
  );
  app.useWebSocketAdapter(new SocketAdapter(app, config));
  setBrowserPolicies(app, config);
  serveOpenApi(app);
  return app;
};
