import {expect, onTestFinished, test} from 'vitest';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
} from '../../../dev/server/databases.ts';
import {DatabaseError} from 'pg';
import {readConfig} from '../../src/config.ts';
import {withConnectionAdvice} from '../../src/database/connectionAdvice.ts';
import {openDataSource} from '../../src/database/dataSource.ts';
import {productionAdapters} from '../../src/productionAdapters.ts';
import {uniqueDatabaseUrl} from '../support/templateDatabase.ts';
import {startDatabaseProxy} from './databaseProxy.ts';

const DATABASE_URL = 'postgres://patli:secreto@db.example.com/patli';

test('by default the server listens on loopback and trusts no proxy or origin', () => {
  expect(readConfig({DATABASE_URL})).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    corsOrigins: [],
  });
});

test('every wrong setting is named at once, and no value is repeated', () => {
  const read = () =>
    readConfig({
      DATABASE_URL: 'mysql://patli:secreto@db/patli',
      PORT: 'http',
      TRUSTED_PROXIES: '10.0.0.0/8, true',
    });
  expect(read).toThrow(/DATABASE_URL: must be.*PORT: must be.*TRUSTED_PROXIES: must list/s);
  expect(read).not.toThrow('secreto');
});

test.each([
  [{SMTP_URL: 'smtps://mail.example.com'}, /MAIL_FROM: must be a sender/],
  [
    {APPLE_CLIENT_ID: 'mx.patli.app', APPLE_KEY_FILE: 'missing.p8'},
    /APPLE_TEAM_ID: is needed.*readable \.p8/s,
  ],
])('half a service is refused: %j', (environment, advice) => {
  expect(() => productionAdapters(environment)).toThrow(advice);
});

test('a PostgreSQL that does not answer gets advice', async () => {
  const proxy = await startDatabaseProxy(devDatabaseUrl());
  onTestFinished(proxy.close);
  proxy.cut();
  for (const open of [openDataSource, createDatabaseIfMissing]) {
    await expect(open(proxy.url)).rejects.toThrow(
      /No PostgreSQL server answers at 127.0.0.1:\d+.*DATABASE_URL/,
    );
  }
});

test('a missing Unix socket is reported as an unreachable server', async () => {
  const socketDirectory = import.meta.dirname;
  await expect(openDataSource(`postgres:///patli?host=${socketDirectory}`)).rejects.toThrow(
    `No PostgreSQL server answers at ${socketDirectory}`,
  );
});

test('a TLS failure names the DATABASE_URL parameters to correct', () => {
  const error = new Error('The server does not support SSL connections');
  expect(withConnectionAdvice(error, DATABASE_URL).message).toContain('sslmode or sslrootcert');
});

test.each([
  ['postgres://patli:se#creto@db/patli', 'percent-encoded'],
  ['postgres://patli:secreto@db:5432', 'must end with a database name'],
])('DATABASE_URL=%s is rejected with its cause', (url, expectedMessage) => {
  expect(() => readConfig({DATABASE_URL: url})).toThrow(expectedMessage);
});

test('concurrent dev servers all succeed in creating the same missing database', async () => {
  const url = uniqueDatabaseUrl();
  onTestFinished(() => dropDatabase(url));
  const results = await Promise.allSettled([url, url, url].map(createDatabaseIfMissing));
  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
});

test('a missing database gets the statement that creates it', async () => {
  await expect(openDataSource(uniqueDatabaseUrl())).rejects.toThrow(/CREATE DATABASE "patli_test_/);
});

test.each([
  [{code: '28P01'}, 'refused the login of "patli" (denied).\nSet DATABASE_URL'],
  [{code: '42501', routine: 'createdb'}, 'ALTER ROLE "patli" CREATEDB;'],
  [{code: '42501', routine: 'aclcheck_error'}, 'ALTER DATABASE "patli" OWNER TO "patli";'],
])('the refusal %j gets advice', (fields, advice) => {
  const refusal = Object.assign(new DatabaseError('denied', 0, 'error'), fields);
  const {message} = withConnectionAdvice(refusal, DATABASE_URL);
  expect(message).toContain(advice);
  expect(message).not.toContain('secreto');
});
