import type {ZoneType} from '@patli/domain';
import {Check, Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {BranchEntity} from './branch.entity.ts';

@Entity('zones')
@Unique('zones_postcode', ['postcode'])
@Check('zones_prefix', `postcode ~ '^[0-9]{1,5}$'`)
@Check('zones_type', `zone_type = CASE WHEN branch_id IS NULL THEN 'national' ELSE 'express' END`)
export class ZoneEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** A postcode or a prefix. */
  @Column({type: 'text', collation: 'C'})
  postcode!: string;

  @Column('text')
  zoneType!: ZoneType;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => BranchEntity, {name: 'zones_branch'})
  branchId!: string | null;
}
