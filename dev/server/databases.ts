import {Client, escapeIdentifier} from 'pg';
import {readConfig} from '../../server/src/config.ts';
import {withConnectionAdvice} from '../../server/src/database/connectionAdvice.ts';
import {postgresError} from '../../server/src/database/databaseErrors.ts';
import {loadEnvironment} from '../../server/src/environment.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/patli';

export const devDatabaseUrl = (): string =>
  readConfig({DATABASE_URL: loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL}).databaseUrl;

/** Another database on the same PostgreSQL server. */
export const siblingDatabaseUrl = (name: string, url = devDatabaseUrl()): string =>
  Object.assign(new URL(url), {pathname: name}).href;

const quotedName = (url: string): string =>
  escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const runSql = async (url: string, sql: string): Promise<void> => {
  const client = new Client({connectionString: url, connectionTimeoutMillis: 10_000});
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
};

const administer = (url: string, sql: string): Promise<void> =>
  runSql(siblingDatabaseUrl('postgres', url), sql).catch(error => {
    throw withConnectionAdvice(error, url);
  });

export const createDatabase = (url: string, templateUrl?: string): Promise<void> => {
  const template = templateUrl ? quotedName(templateUrl) : `template0 ENCODING 'UTF8'`;
  return administer(url, `CREATE DATABASE ${quotedName(url)} TEMPLATE ${template}`);
};

export const dropDatabase = (url: string): Promise<void> =>
  administer(url, `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`);

/** PostgreSQL gives 23505 instead of 42P04 when the other CREATE DATABASE is still running. */
const ignoreDuplicateDatabase = (error: unknown): void => {
  if (!['42P04', '23505'].includes(postgresError(error)?.code ?? '')) throw error;
};

export const createDatabaseIfMissing = (url: string): Promise<void> =>
  runSql(url, 'SELECT 1').catch(error => {
    if (postgresError(error)?.code === '3D000') {
      return createDatabase(url).catch(ignoreDuplicateDatabase);
    }
    throw withConnectionAdvice(error, url);
  });
