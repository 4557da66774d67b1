import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {UserEntity} from '../accounts/user.entity.ts';

@Entity('audit_entries')
@Index(['subject', 'subjectId'])
export class AuditEntryEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Orders the entries of one instant. */
  @Column({type: 'bigint', generated: 'increment', unique: true})
  position!: number;

  @Column('timestamptz')
  at!: Date;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => UserEntity, {onDelete: 'SET NULL'})
  @Index()
  operatorId!: string | null;

  @Column('text')
  operatorEmail!: string;

  @Column('text')
  subject!: string;

  @Column('text', {nullable: true})
  subjectId!: string | null;

  @Column('text')
  action!: string;

  @Column('jsonb')
  changes!: object;
}
