import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, inject} from 'vitest';
import {createDatabase, dropDatabase} from '../../../dev/server/databases.ts';
import {GENEROUS_RATE_LIMITS} from '../../../dev/server/devConfig.ts';
import {UserEntity} from '../../src/accounts/user.entity.ts';
import {readConfig} from '../../src/config.ts';
import {createServer} from '../../src/createServer.ts';
import {Database} from '../../src/database/database.service.ts';
import {listen} from '../../src/listen.ts';
import {SessionsService} from '../../src/sessions/sessions.service.ts';
import {createClient} from './client.ts';
import {uniqueDatabaseUrl} from './templateDatabase.ts';

/** A Thursday, at noon in Mexico City. */
export const START_TIME = '2027-01-07T18:00:00.000Z';

export const ADDRESS = {
  label: 'Casa',
  street: 'Colima',
  extNo: '150',
  neighbourhood: 'Roma Norte',
  postcode: '06700',
  city: 'Ciudad de México',
  state: 'Ciudad de México',
  phone: '+525512345678',
};

const createStoppedClock = () => {
  let time = Date.parse(START_TIME);
  return {
    now: () => time,
    set: instant => void (time = new Date(instant).getTime()),
    advance: ms => void (time += ms),
  };
};

/**
 * The real server on a free port, with a database of its own unless `env.DATABASE_URL` names one.
 * It is also a guest's client.
 */
export const createTestServer = ({adapters = {}, env = {}} = {}) => {
  const clientFor = (token?) => createClient(() => server.url, token);

  /** A new user's client, whose session outlasts any move of the clock. */
  const signedIn = async fields => {
    const {app, database, clock} = server;
    const entity = database.manager.create(UserEntity, {
      email: `${randomUUID()}@example.com`,
      name: 'Cliente de prueba',
      phone: ADDRESS.phone,
      createdAt: new Date(clock.now()),
      ...fields,
    });
    await database.manager.save(entity);
    const {token, user} = await app.get(SessionsService).start(database, entity);
    await server.sql(`UPDATE sessions SET expires_at = '2999-01-01' WHERE user_id = $1`, [user.id]);
    return {...clientFor(token), id: user.id, token, user};
  };

  const server = {
    ...clientFor(),
    app: undefined,
    database: undefined,
    url: '',
    databaseUrl: env.DATABASE_URL ?? uniqueDatabaseUrl(),
    clock: adapters.clock ?? createStoppedClock(),
    as: clientFor,
    sql: async (text, values?) => (await server.database.pool.query(text, values)).rows,
    customer: (fields = {}) => signedIn(fields),
    member: (fields = {}) => signedIn({memberSince: new Date(server.clock.now()), ...fields}),
    operator: (fields = {}) => signedIn({role: 'operator', ...fields}),

    start: async () => {
      if (!env.DATABASE_URL)
        await createDatabase(server.databaseUrl, inject('templateDatabaseUrl'));
      const config = readConfig({
        ...GENEROUS_RATE_LIMITS,
        DATABASE_URL: server.databaseUrl,
        DATABASE_POOL_SIZE: '6',
        PORT: '0',
        LOG_LEVEL: 'error',
        ...env,
      });
      server.app = await createServer({
        config,
        adapters: {
          cardProcessor: null,
          pushSender: null,
          mailer: null,
          identityProviders: {apple: null, google: null},
          ...adapters,
          clock: server.clock,
        },
      });
      server.database = server.app.get(Database);
      server.url = await listen(server.app, config);
    },

    stop: async () => {
      await server.app?.close();
      if (!env.DATABASE_URL) await dropDatabase(server.databaseUrl);
    },
  };
  return server;
};

/** A test server that runs for the enclosing file or `describe`. */
export const useServer = (options?) => {
  const server = createTestServer(options);
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
};
