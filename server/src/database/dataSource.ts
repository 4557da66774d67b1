import {DataSource} from 'typeorm';
import {ACCOUNT_ENTITIES} from '../accounts/entities.ts';
import {CATALOGUE_ENTITIES} from '../catalogue/entities.ts';
import {SALES_ENTITIES} from '../orders/entities.ts';
import {columnParsers} from './columnParsers.ts';
import {withConnectionAdvice} from './connectionAdvice.ts';
import {Accounts1799000000001} from './migrations/1799000000001-Accounts.ts';
import {Catalogue1799000000002} from './migrations/1799000000002-Catalogue.ts';
import {Sales1799000000003} from './migrations/1799000000003-Sales.ts';
import {PostgresNamingStrategy} from './namingStrategy.ts';
import {withStartupLock} from './startupLock.ts';

const CONNECT_TIMEOUT_MS = 10_000;

/** Connects, and brings the schema up to date. */
export const openDataSource = async (url: string, poolSize = 2): Promise<DataSource> => {
  const dataSource = new DataSource({
    type: 'postgres',
    url,
    poolSize,
    applicationName: 'patli',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    entities: [...ACCOUNT_ENTITIES, ...CATALOGUE_ENTITIES, ...SALES_ENTITIES],
    migrations: [Accounts1799000000001, Catalogue1799000000002, Sales1799000000003],
    namingStrategy: new PostgresNamingStrategy(),
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    extra: {
      types: columnParsers,
      // Compiling a list's plan takes longer than running it. The default `random_page_cost` is for
      // spinning disks, and makes the planner scan a whole table to join a few hundred rows.
      options: '-c jit=off -c random_page_cost=1.1',
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // A connection holds its prepared statements, so an idle one is worth keeping for a while.
      idleTimeoutMillis: 300_000,
    },
  });
  try {
    await dataSource.initialize();
    await withStartupLock(dataSource, () => dataSource.runMigrations({transaction: 'all'}));
    return dataSource;
  } catch (error) {
    if (dataSource.isInitialized) await dataSource.destroy();
    throw withConnectionAdvice(error, url);
  }
};
