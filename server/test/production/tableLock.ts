import {Client} from 'pg';
import {expect} from 'vitest';

/** Holds up every request that touches a table, so that a test can catch them in flight. */
export const lockTable = async (databaseUrl, table) => {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${table}`);
  const waiters = `FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
  return {
    untilWaiting: count =>
      expect.poll(async () => (await client.query(`SELECT ${waiters}`)).rowCount).toBe(count),
    /** What PostgreSQL does to them when it shuts down. */
    terminateWaiters: () => client.query(`SELECT pg_terminate_backend(pid) ${waiters}`),
    release: () => client.end(),
  };
};
