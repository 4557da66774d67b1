import {type OpeningHours, SHOP_TIME_ZONE} from '@patli/domain';
import {Check, Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';
import {Violations} from '../database/violations.ts';

@Entity('branches')
@Check('branches_position', 'lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180')
@Check('branches_slot_capacity', 'slot_capacity >= 0')
@Index('branches_one_centre', ['isFulfilmentCentre'], {unique: true, where: 'is_fulfilment_centre'})
@Violations({
  branches_one_centre: {
    status: 409,
    code: 'centre_exists',
    field: 'isFulfilmentCentre',
    message: 'Another branch is already the fulfilment centre',
  },
})
export class BranchEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('text', {default: ''})
  address!: string;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Column('jsonb')
  hours!: OpeningHours;

  @Column('text', {default: SHOP_TIME_ZONE})
  timeZone!: string;

  @Column('text')
  phone!: string;

  @Column('int', {default: 6})
  slotCapacity!: number;

  @Column('boolean', {default: false})
  isFulfilmentCentre!: boolean;

  @Column('boolean', {default: true})
  active!: boolean;
}
