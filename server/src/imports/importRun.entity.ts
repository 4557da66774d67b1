import type {ImportProgress} from '@patli/domain/api';
import {Column, Entity, PrimaryColumn} from 'typeorm';

/** How far an import has got, kept here so that any server instance can tell. */
@Entity('import_runs')
export class ImportRunEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  phase!: ImportProgress['phase'];

  @Column('int')
  done!: number;

  @Column('int')
  total!: number;

  @Column('timestamptz', {default: () => 'now()'})
  startedAt!: Date;
}
