import {closeOnSignals} from '../../server/src/shutdown.ts';
import {exitWithError} from '../../server/src/startupError.ts';
import {startDevServer} from './startDevServer.ts';

const server = await startDevServer().catch(exitWithError);
closeOnSignals(server.close);
console.log(`Patli API: ${server.url}`);
