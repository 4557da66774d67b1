import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {Violations} from '../database/violations.ts';
import {BranchEntity} from '../places/branch.entity.ts';

@Entity('slots')
@Unique('slots_window', ['branchId', 'startsAt', 'endsAt'])
@Check('slots_length', 'starts_at < ends_at')
@Check('slots_places', 'ordered BETWEEN 0 AND coalesce(capacity, ordered)')
@Violations({
  slots_length: {
    status: 422,
    code: 'dates_reversed',
    field: 'end',
    message: 'A slot must end after it starts',
  },
})
export class SlotEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BranchEntity)
  branchId!: string;

  @Column('timestamptz')
  startsAt!: Date;

  @Column('timestamptz')
  @Index('slots_by_end')
  endsAt!: Date;

  /** Null follows the branch's. */
  @Column('int', {nullable: true})
  capacity!: number | null;

  /** Places taken by orders. Holds are counted when asked, so that they end on the instant. */
  @Column('int', {default: 0})
  ordered!: number;

  /** Added by an operator, and offered whatever the branch's hours. */
  @Column('boolean', {default: false})
  isExtra!: boolean;
}
