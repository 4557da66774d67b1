import {DataSource} from 'typeorm';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabase, dropDatabase} from '../../../dev/server/databases.ts';
import {openDataSource} from '../../src/database/dataSource.ts';
import {useServer} from '../support/server.ts';
import {uniqueDatabaseUrl} from '../support/templateDatabase.ts';

const server = useServer();

test('the migrations build exactly what the entities describe', async () => {
  const {upQueries} = await server.app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries.map(({query}) => query)).toEqual([]);
});

test('instances that start together migrate once, and each migration can be undone', async () => {
  const url = uniqueDatabaseUrl();
  await createDatabase(url);
  onTestFinished(() => dropDatabase(url));
  const sources = await Promise.all([1, 2, 3].map(() => openDataSource(url)));
  onTestFinished(() => Promise.all(sources.map(source => source.destroy())));

  const [source] = sources;
  expect(await source.query('SELECT name FROM migrations')).toHaveLength(source.migrations.length);
  for (let left = source.migrations.length; left > 0; left--) await source.undoLastMigration();
  expect(await source.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)).toEqual(
    [{tablename: 'migrations'}],
  );
  expect(await source.runMigrations()).toHaveLength(source.migrations.length);
});
