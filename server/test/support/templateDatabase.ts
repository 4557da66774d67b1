import {randomBytes} from 'node:crypto';
import {createDatabase, dropDatabase, siblingDatabaseUrl} from '../../../dev/server/databases.ts';
import {openDataSource} from '../../src/database/dataSource.ts';

export const uniqueDatabaseUrl = () =>
  siblingDatabaseUrl(`patli_test_${randomBytes(6).toString('hex')}`);

/** Migrates one database per run, which each suite then clones. */
export const setup = async project => {
  const url = uniqueDatabaseUrl();
  await createDatabase(url);
  try {
    await (await openDataSource(url)).destroy();
  } catch (error) {
    await dropDatabase(url);
    throw error;
  }
  project.provide('templateDatabaseUrl', url);
  return () => dropDatabase(url);
};
