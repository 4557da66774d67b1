import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {UserEntity} from '../accounts/user.entity.ts';

@Entity('reset_codes')
export class ResetCodeEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, {onDelete: 'CASCADE'})
  userId!: string;

  @Column('text')
  codeHash!: string;

  @Column('integer')
  attemptsLeft!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
