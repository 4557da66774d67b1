import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {UserEntity} from '../accounts/user.entity.ts';
import {Violations} from '../database/violations.ts';
import {SessionEntity} from './session.entity.ts';

@Entity('push_tokens')
@Violations({push_tokens_session_id_fkey: 'no_session'})
export class PushTokenEntity {
  @PrimaryColumn('text')
  token!: string;

  @Column('text')
  platform!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, {onDelete: 'CASCADE'})
  @Index()
  userId!: string;

  @Column('uuid')
  @ForeignKey(() => SessionEntity, {onDelete: 'CASCADE'})
  @Index()
  sessionId!: string;
}
