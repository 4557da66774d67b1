import {Injectable} from '@nestjs/common';
import type {LoginBody, RegisterBody, Session} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {Database} from '../database/database.service.ts';
import {ApiError, type Caller} from '../http/index.ts';
import {hashSecret, matchesSecret} from '../passwords/secretHash.ts';
import {SessionsService} from '../sessions/sessions.service.ts';
import {lockUser} from './lockUser.ts';
import {UserEntity} from './user.entity.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
  ) {}

  async register({email, password, acceptsPrivacy, language}: RegisterBody): Promise<Session> {
    if (!acceptsPrivacy) throw new ApiError('privacy_required');
    const passwordHash = await hashSecret(password);
    const now = new Date(this.clock.now());
    const fields = {email, passwordHash, language, privacyAcceptedAt: now, createdAt: now};
    return this.database.transaction(async tx =>
      this.sessions.start(tx, await tx.manager.save(tx.manager.create(UserEntity, fields))),
    );
  }

  async logIn({email, password}: LoginBody): Promise<Session> {
    const checked = (await this.database.manager.findOneBy(UserEntity, {email}))?.passwordHash;
    if (!(await matchesSecret(password, checked))) throw new ApiError('wrong_credentials');
    return this.database.transaction(async tx => {
      // A password that was replaced while it was being checked must not start a session.
      const user = await lockUser(tx, {email});
      if (!user || user.passwordHash !== checked) throw new ApiError('wrong_credentials');
      return this.sessions.start(tx, user);
    });
  }

  logOut({sessionId}: Caller): Promise<void> {
    return this.database.transaction(tx => this.sessions.end(tx, {id: sessionId}));
  }
}
