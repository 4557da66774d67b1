import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {SlotEntity} from './slot.entity.ts';

@Entity('slot_holds')
export class SlotHoldEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', 'id', {onDelete: 'CASCADE'})
  userId!: string;

  @Column('uuid')
  @Index('slot_holds_by_slot')
  @ForeignKey(() => SlotEntity)
  slotId!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
