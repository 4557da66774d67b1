import {Injectable, Logger} from '@nestjs/common';
import type {ImportKind, ImportOptions, ImportProgress, ImportResult} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {Database, statement} from '../database/database.service.ts';
import {type Caller, found} from '../http/index.ts';
import {ImportRunEntity} from './importRun.entity.ts';
import {SheetWorkers} from './sheetWorkers.service.ts';

const NOTE_PROGRESS = statement(`
  WITH old AS (DELETE FROM import_runs WHERE started_at < now() - interval '1 day' AND id <> $1)
  INSERT INTO import_runs (id, phase, done, total) VALUES ($1, $2, $3, $4)
  ON CONFLICT (id) DO UPDATE SET phase = $2, done = $3, total = $4`);

@Injectable()
export class ImportsService {
  private readonly logger = new Logger(ImportsService.name);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly workers: SheetWorkers,
  ) {}

  async load(
    operator: Caller,
    kind: ImportKind,
    bytes: Buffer,
    options: ImportOptions,
  ): Promise<ImportResult> {
    const report = this.reporter(options.runId);
    await report({phase: 'waiting', done: 0, total: 0});
    try {
      const result = await this.workers.run(
        {type: 'import', kind, bytes, options, operator, now: this.clock.now()},
        report,
      );
      const total = result.created + result.updated;
      await report({phase: 'done', done: total, total});
      return result;
    } catch (error) {
      await report({phase: 'failed', done: 0, total: 0});
      throw error;
    }
  }

  async progress(id: string): Promise<ImportProgress> {
    const {phase, done, total} = found(
      await this.database.manager.findOneBy(ImportRunEntity, {id}),
    );
    return {phase, done, total};
  }

  /** Notes are written in order, and one that fails does not fail the import. */
  private reporter(runId?: string): (progress: ImportProgress) => Promise<unknown> {
    let last: Promise<unknown> = Promise.resolve();
    return ({phase, done, total}) =>
      (last = last
        .then(() =>
          runId ? this.database.query(NOTE_PROGRESS, [runId, phase, done, total]) : null,
        )
        .catch(error => this.logger.warn("An import's progress was not noted", error)));
  }
}
