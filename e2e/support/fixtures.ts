import {randomBytes} from 'node:crypto';
import {test as base, type BrowserContext, expect} from '@playwright/test';
import {createDatabase, dropDatabase, siblingDatabaseUrl} from '../../dev/server/databases.ts';
import {spawnDevServer} from './devServer.ts';
import {createPhone} from './phone.ts';
import {openShop} from './shop.ts';

export {expect};
export {EXPRESS_ADDRESS, line, NATIONAL_ADDRESS, uniqueEmail} from './customer.ts';
export {START_TIME} from './devServer.ts';

export type Phone = ReturnType<typeof createPhone>;

type Fixtures = {
  /** Set by `screenshots.config.ts`. */
  savesScreenshots: boolean;
  shop: Awaited<ReturnType<typeof openShop>>;
  app: Phone;
  otherPhone: Phone;
  /** Errors and warnings so far. A test that expects one removes it. */
  consoleProblems: string[];
};

// Chromium itself logs every refused or failed request, which the app may well have handled.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

const watchConsole = (context: BrowserContext, problems: string[]) => {
  context.on('weberror', failure => problems.push(String(failure.error().stack)));
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text())) {
      problems.push(message.text());
    }
  });
};

const PER_WORKER = {scope: 'worker', timeout: 300_000} as const;

export const test = base.extend<Fixtures, {databaseUrl: string; apiUrl: string}>({
  savesScreenshots: [false, {option: true}],

  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const url = siblingDatabaseUrl(`patli_e2e_${randomBytes(6).toString('hex')}`);
      await createDatabase(url, process.env.E2E_TEMPLATE_URL);
      await use(url);
      await dropDatabase(url);
    },
    PER_WORKER,
  ],

  apiUrl: [
    async ({databaseUrl}, use) => {
      const server = await spawnDevServer(databaseUrl);
      await use(server.url);
      await server.stop();
    },
    PER_WORKER,
  ],

  shop: async ({apiUrl}, use) => use(await openShop(apiUrl)),

  app: ({page, shop}, use) => use(createPhone(page, shop.url)),

  otherPhone: async ({browser, shop, consoleProblems}, use) => {
    const context = await browser.newContext();
    watchConsole(context, consoleProblems);
    await use(createPhone(await context.newPage(), shop.url));
    await context.close();
  },

  consoleProblems: [
    async ({context}, use) => {
      const problems: string[] = [];
      watchConsole(context, problems);
      await use(problems);
      expect(problems, 'The console must stay clean').toEqual([]);
    },
    {auto: true},
  ],
});
