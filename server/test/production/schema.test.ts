import {DataSource} from 'typeorm';
import {expect, onTestFinished, test} from 'vitest';
import {openDataSource} from '../../src/database/dataSource.ts';
import {createTestServer, useServer} from '../support/server.ts';
import {emptyDatabase} from './emptyDatabase.ts';

const server = useServer();

test('the migrations build exactly what the entities describe', async () => {
  const {upQueries} = await server.app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries.map(({query}) => query)).toEqual([]);
});

test('instances that start together on an empty database all come up', async () => {
  const env = {DATABASE_URL: await emptyDatabase()};
  const instances = [1, 2, 3].map(() => createTestServer({env}));
  for (const {stop} of instances) onTestFinished(stop);
  await Promise.all(instances.map(instance => instance.start()));
  for (const instance of instances) expect((await instance.get('/health')).status).toBe(200);
});

test('each migration can be undone and run again', async () => {
  const source = await openDataSource(await emptyDatabase());
  onTestFinished(() => source.destroy());
  for (let left = source.migrations.length; left > 0; left--) await source.undoLastMigration();
  const tables = await source.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  expect(tables).toEqual([{tablename: 'migrations'}]);
  expect(await source.runMigrations()).toHaveLength(source.migrations.length);
});
