import type {Language} from '@patli/domain';
import type {Role} from '@patli/domain/api';
import {Check, Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';
import {Violations} from '../database/violations.ts';

@Entity('users')
@Check('users_email_check', 'email = lower(email)')
@Check('users_role_check', `role IN ('customer', 'operator')`)
@Check('users_language_check', `language IN ('es', 'en')`)
@Violations({users_email_key: 'email_taken'})
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', {unique: true})
  email!: string;

  /** Whether the account's holder has shown that they read this address. */
  @Column('boolean', {default: false})
  emailProven!: boolean;

  @Column('text', {nullable: true})
  passwordHash!: string | null;

  @Column('text', {nullable: true})
  name!: string | null;

  @Column('text', {nullable: true})
  @Index()
  phone!: string | null;

  @Column('text', {default: 'customer'})
  role!: Role;

  @Column('text', {default: 'es'})
  language!: Language;

  @Column('timestamptz', {nullable: true})
  memberSince!: Date | null;

  @Column('timestamptz', {nullable: true})
  privacyAcceptedAt!: Date | null;

  @Column('timestamptz')
  createdAt!: Date;
}
