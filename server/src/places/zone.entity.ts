import type {ZoneType} from '@patli/domain';
import {
  Check,
  Column,
  Entity,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import {Violations} from '../database/violations.ts';
import {BranchEntity} from './branch.entity.ts';

@Entity('zones')
@Unique('zones_postcode', ['postcode'])
@Check('zones_prefix', `postcode ~ '^[0-9]{1,5}$'`)
@Check('zones_type', `zone_type = CASE WHEN branch_id IS NULL THEN 'national' ELSE 'express' END`)
@Violations({
  zones_postcode: {
    status: 409,
    code: 'zone_exists',
    field: 'postcode',
    message: 'This postcode or prefix already has a zone',
  },
})
export class ZoneEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** A postcode or a prefix. */
  @Column({type: 'text', collation: 'C'})
  postcode!: string;

  @Column('text')
  zoneType!: ZoneType;

  @Column('uuid', {nullable: true})
  branchId!: string | null;

  @ManyToOne(() => BranchEntity)
  @JoinColumn({foreignKeyConstraintName: 'zones_branch'})
  branch!: BranchEntity | null;
}
