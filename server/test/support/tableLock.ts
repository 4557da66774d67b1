import {Client} from 'pg';
import {expect} from 'vitest';

const WAITERS = `FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock' AND application_name = 'patli'`;

/** Holds up every request that touches a table, so that a test can catch them in flight. */
export const lockTable = async (databaseUrl, table) => {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${table}`);
  const countWaiters = async () => {
    // A transaction otherwise keeps seeing the activity that it saw first.
    await client.query('SELECT pg_stat_clear_snapshot()');
    return (await client.query(`SELECT ${WAITERS}`)).rowCount;
  };
  return {
    untilWaiting: count => expect.poll(countWaiters).toBeGreaterThanOrEqual(count),
    /** What PostgreSQL does to them when it shuts down. */
    terminateWaiters: () => client.query(`SELECT pg_terminate_backend(pid) ${WAITERS}`),
    release: () => client.end(),
  };
};
