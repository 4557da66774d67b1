import type {Pool} from 'pg';

/** pg-boss counts delays in real time, so jobs have to be told that a clock skipped `ms` ahead. */
export const hastenJobs = async (pool: Pool, ms: number): Promise<void> => {
  await pool.query(
    `UPDATE pgboss.job SET start_after = start_after - $1 * interval '1 ms' WHERE state < 'active'`,
    [Math.max(0, ms)],
  );
};
