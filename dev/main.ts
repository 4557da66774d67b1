import {fileURLToPath} from 'node:url';
import getPort from 'get-port';
import {createServer, type ViteDevServer} from 'vite';
import {loadEnvironment} from '../server/src/environment.ts';
import {closeOnSignals} from '../server/src/shutdown.ts';
import {exitWithError} from '../server/src/startupError.ts';
import logins from './accounts.json' with {type: 'json'};
import {startDevServer} from './server/startDevServer.ts';

/** Where one is busy, another is taken. */
const USUAL_PORTS = {api: 3000, app: 5173, backOffice: 5174};

const serveSite = async (config: string, port: number): Promise<ViteDevServer> => {
  const configFile = fileURLToPath(new URL(config, import.meta.url));
  const site = await createServer({
    configFile,
    logLevel: 'warn',
    clearScreen: false,
    server: {port},
  });
  return site.listen();
};

const PORT = loadEnvironment().PORT ?? String(await getPort({port: USUAL_PORTS.api}));
const api = await startDevServer({PORT}).catch(exitWithError);
process.env.VITE_API_URL = api.url;
const backOffice = await serveSite('../backoffice/vite.config.ts', USUAL_PORTS.backOffice);
process.env.VITE_BACK_OFFICE_URL = backOffice.resolvedUrls?.local[0];
const app = await serveSite('./browser/vite.config.ts', USUAL_PORTS.app);

closeOnSignals(async () => {
  await Promise.all([app.close(), backOffice.close(), api.close()]);
});

console.log(`
Patli is running. Ctrl-C stops it.

  App          ${app.resolvedUrls?.local[0]}
  Back office  ${process.env.VITE_BACK_OFFICE_URL}
  API          ${api.url}

${logins.map(({role, email, password}) => `  ${role}     ${email}  ${password}`).join('\n')}
`);
