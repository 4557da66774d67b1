import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {UserEntity} from '../accounts/user.entity.ts';

@Entity('addresses')
@Check('addresses_postcode_check', `postcode ~ '^[0-9]{5}$'`)
@Index('addresses_one_default_idx', ['userId'], {unique: true, where: 'is_default'})
export class AddressEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, {onDelete: 'CASCADE'})
  @Index()
  userId!: string;

  @Column('text')
  label!: string;

  @Column('text')
  street!: string;

  @Column('text')
  extNo!: string;

  @Column('text', {nullable: true})
  intNo!: string | null;

  @Column('text')
  neighbourhood!: string;

  @Column('text')
  postcode!: string;

  @Column('text')
  city!: string;

  @Column('text')
  state!: string;

  @Column('text')
  phone!: string;

  @Column('text', {nullable: true})
  references!: string | null;

  @Column('double precision', {nullable: true})
  lat!: number | null;

  @Column('double precision', {nullable: true})
  lng!: number | null;

  @Column('boolean', {default: false})
  isDefault!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
