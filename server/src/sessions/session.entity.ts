import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {UserEntity} from '../accounts/user.entity.ts';

@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, {onDelete: 'CASCADE'})
  @Index()
  userId!: string;

  @Column('bytea', {unique: true})
  tokenHash!: Buffer;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  @Index()
  expiresAt!: Date;
}
