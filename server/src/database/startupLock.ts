import type {DataSource} from 'typeorm';

/** Instances that start together take turns at `work`, so the later ones find the tables made. */
export const withStartupLock = async (
  dataSource: DataSource,
  work: () => Promise<unknown>,
): Promise<void> => {
  await dataSource.transaction(async holder => {
    await holder.query(`SELECT pg_advisory_xact_lock(hashtext('patli start-up'))`);
    await work();
  });
};
