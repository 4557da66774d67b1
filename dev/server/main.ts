import {exitWithError} from '../../server/src/startupError.ts';
import {startDevServer} from './startDevServer.ts';

const server = await startDevServer().catch(exitWithError);
console.log(`Patli API: ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
