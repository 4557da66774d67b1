import {Injectable, Logger, type OnApplicationShutdown} from '@nestjs/common';
import type {Pool} from 'pg';
import {DataSource, type EntityManager} from 'typeorm';
import {isDeadlock} from './databaseErrors.ts';
import {queryOn, type RunStatement} from './statement.ts';

export {type Statement, statement} from './statement.ts';

/** What the database and a transaction have in common, for code that can run in either. */
export type Queryable = {
  manager: EntityManager;
  query: RunStatement;
};

export type Transaction = Queryable & {
  /** Runs once the work is committed, never after a rollback. A failure is only logged. */
  afterCommit: (callback: () => unknown) => void;
};

const DEADLOCK_RETRIES = 2;

@Injectable()
export class Database implements Queryable, OnApplicationShutdown {
  readonly manager: EntityManager;
  /** TypeORM's own pool, for libraries that speak node-postgres. */
  readonly pool: Pool;
  readonly query: RunStatement;
  private readonly logger = new Logger(Database.name);

  constructor(private readonly dataSource: DataSource) {
    this.manager = dataSource.manager;
    this.pool = (dataSource.driver as DataSource['driver'] & {master: Pool}).master;
    this.query = queryOn(this.pool);
  }

  /** A deadlock's loser runs again, so `work` leaves its other effects to `afterCommit`. */
  async transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    for (let retries = 0; ; retries++) {
      try {
        return await this.attempt(work);
      } catch (error) {
        if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    if (this.dataSource.isInitialized) await this.dataSource.destroy();
  }

  private async attempt<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const callbacks: (() => unknown)[] = [];
    const result = await this.dataSource.transaction(async manager =>
      work({
        manager,
        query: queryOn(await manager.queryRunner?.connect()),
        afterCommit: callback => void callbacks.push(callback),
      }),
    );
    for (const callback of callbacks) {
      try {
        await callback();
      } catch (error) {
        this.logger.error('An after-commit callback failed', error);
      }
    }
    return result;
  }
}
