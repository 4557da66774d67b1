import {Client} from 'pg';

type Stage = 'started' | 'finished';

type SeedProgress = {stage: Stage | null; reach: (stage: Stage) => Promise<unknown>};

/** Tells `work` how far the seed got in this database. Servers that start together take turns. */
export const withSeedProgress = async (
  databaseUrl: string,
  work: (progress: SeedProgress) => Promise<void>,
): Promise<void> => {
  const client = new Client({connectionString: databaseUrl});
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('dev_seed'))`);
    await client.query(`
      CREATE SCHEMA IF NOT EXISTS dev_seed;
      CREATE TABLE IF NOT EXISTS dev_seed.stages (id serial PRIMARY KEY, stage text NOT NULL)`);
    const {rows} = await client.query<{stage: Stage}>(
      'SELECT stage FROM dev_seed.stages ORDER BY id DESC LIMIT 1',
    );
    await work({
      stage: rows[0]?.stage ?? null,
      reach: stage => client.query('INSERT INTO dev_seed.stages (stage) VALUES ($1)', [stage]),
    });
  } finally {
    await client.end();
  }
};
