import {onTestFinished} from 'vitest';
import {createDatabase, dropDatabase} from '../../../dev/server/databases.ts';
import {uniqueDatabaseUrl} from '../support/templateDatabase.ts';

/** The address of a database without tables, which lasts until the test ends. */
export const emptyDatabase = async () => {
  const url = uniqueDatabaseUrl();
  await createDatabase(url);
  onTestFinished(() => dropDatabase(url));
  return url;
};
