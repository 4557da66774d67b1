import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {UserEntity} from '../accounts/user.entity.ts';
import type {ProviderName} from './identityProviders.ts';

/** An Apple or Google account that signs in to a user. */
@Entity('identities')
@Check('identities_provider_check', `provider IN ('apple', 'google')`)
export class IdentityEntity {
  @PrimaryColumn('text')
  provider!: ProviderName;

  @PrimaryColumn('text')
  subject!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, {onDelete: 'CASCADE'})
  @Index()
  userId!: string;

  /** Apple's, kept only to revoke it when the account is deleted. */
  @Column('text', {nullable: true})
  refreshToken!: string | null;
}
