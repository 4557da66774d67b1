import {randomBytes} from 'node:crypto';
import {createDatabase, dropDatabase, siblingDatabaseUrl} from '../../../dev/server/databases.ts';
import {openDataSource} from '../../src/database/dataSource.ts';
import {exitWithError} from '../../src/startupError.ts';

export const uniqueDatabaseUrl = () =>
  siblingDatabaseUrl(`patli_test_${randomBytes(6).toString('hex')}`);

const createTemplateDatabase = async () => {
  const url = uniqueDatabaseUrl();
  await createDatabase(url);
  try {
    await (await openDataSource(url)).destroy();
  } catch (error) {
    await dropDatabase(url);
    throw error;
  }
  return url;
};

/** Migrates one database per run, which each suite then clones. */
export const setup = async project => {
  // Vitest reports an error thrown here under the misleading heading "No test files found".
  const url = await createTemplateDatabase().catch(exitWithError);
  project.provide('templateDatabaseUrl', url);
  return () => dropDatabase(url);
};
