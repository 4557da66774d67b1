import {Logger} from '@nestjs/common';
import {readConfig} from './config.ts';
import {createServer} from './createServer.ts';
import {loadEnvironment} from './environment.ts';
import {serveBackOffice} from './http/backOffice.ts';
import {listen} from './listen.ts';
import {productionAdapters} from './productionAdapters.ts';
import {closeOnSignals} from './shutdown.ts';
import {exitWithError} from './startupError.ts';

const start = async (): Promise<void> => {
  const environment = loadEnvironment();
  const config = readConfig(environment);
  const app = await createServer({config, adapters: productionAdapters(environment)});
  serveBackOffice(app.getHttpAdapter().getInstance());
  const url = await listen(app, config);
  closeOnSignals(() => app.close());
  new Logger('Patli').log(`Listening on ${url}`);
};

await start().catch(exitWithError);
