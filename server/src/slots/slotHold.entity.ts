import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {SlotEntity} from './slot.entity.ts';

@Entity('slot_holds')
export class SlotHoldEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', 'id', {name: 'slot_holds_user', onDelete: 'CASCADE'})
  userId!: string;

  @Column('uuid')
  @Index('slot_holds_by_slot')
  @ForeignKey(() => SlotEntity, {name: 'slot_holds_slot'})
  slotId!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
