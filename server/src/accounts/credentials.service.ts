import {Injectable} from '@nestjs/common';
import {Not} from 'typeorm';
import type {Transaction} from '../database/database.service.ts';
import {IdentityEntity} from '../identity/identity.entity.ts';
import {ResetCodeEntity} from '../passwords/resetCode.entity.ts';
import {SessionsService} from '../sessions/sessions.service.ts';
import type {UserEntity} from './user.entity.ts';

/** Changes to how a user gets in. The caller holds the user's lock. */
@Injectable()
export class CredentialsService {
  constructor(private readonly sessions: SessionsService) {}

  async replacePassword(
    tx: Transaction,
    user: UserEntity,
    passwordHash: string | null,
    keptSessionId?: string,
  ): Promise<void> {
    await tx.manager.save(Object.assign(user, {passwordHash}));
    await tx.manager.delete(ResetCodeEntity, {userId: user.id});
    await this.sessions.end(tx, {userId: user.id, ...(keptSessionId && {id: Not(keptSessionId)})});
  }

  /** Anyone can sign up with another's address, so its first proof closes every earlier way in. */
  async proveEmail(tx: Transaction, user: UserEntity): Promise<void> {
    if (user.emailProven) return;
    user.emailProven = true;
    await tx.manager.delete(IdentityEntity, {userId: user.id});
    await this.replacePassword(tx, user, null);
  }
}
