import {randomInt} from 'node:crypto';
import {Injectable, Logger} from '@nestjs/common';
import {type Language, MINUTE_MS, RESET_CODE_LENGTH} from '@patli/domain';
import type {ChangePasswordBody, ResetPasswordBody, Session} from '@patli/domain/api';
import {CredentialsService} from '../accounts/credentials.service.ts';
import {lockCaller, lockUser} from '../accounts/lockUser.ts';
import {Adapters} from '../adapters.ts';
import {Clock} from '../clock.ts';
import {Database, statement} from '../database/database.service.ts';
import {ApiError, type Caller} from '../http/index.ts';
import {SessionsService} from '../sessions/sessions.service.ts';
import {ResetCodeEntity} from './resetCode.entity.ts';
import {RESET_CODE_MINUTES, resetMail} from './resetMail.ts';
import {hashSecret, matchesSecret} from './secretHash.ts';

const ATTEMPTS_PER_CODE = 5;

// One statement each, so that an unknown address costs the same round trips as a known one.
const STORE_CODE = statement<{language: Language}>(`
  INSERT INTO reset_codes (user_id, code_hash, attempts_left, expires_at)
  SELECT id, $2, ${ATTEMPTS_PER_CODE}, $3 FROM users WHERE email = $1
  ON CONFLICT (user_id) DO UPDATE
    SET code_hash = $2, attempts_left = ${ATTEMPTS_PER_CODE}, expires_at = $3
  RETURNING (SELECT language FROM users WHERE id = user_id)`);

const SPEND_ATTEMPT = statement<{codeHash: string}>(`
  UPDATE reset_codes SET attempts_left = attempts_left - 1
  WHERE user_id = (SELECT id FROM users WHERE email = $1) AND attempts_left > 0 AND expires_at > $2
  RETURNING code_hash AS "codeHash"`);

@Injectable()
export class PasswordsService {
  private readonly logger = new Logger(PasswordsService.name);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly adapters: Adapters,
    private readonly credentials: CredentialsService,
    private readonly sessions: SessionsService,
  ) {}

  async mailCode(email: string): Promise<void> {
    const {mailer} = this.adapters;
    if (!mailer) throw new ApiError('provider_unavailable');
    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    const expiresAt = new Date(this.clock.now() + RESET_CODE_MINUTES * MINUTE_MS);
    const [user] = await this.database.query(STORE_CODE, [
      email,
      await hashSecret(code),
      expiresAt,
    ]);
    if (!user) return;
    // Not awaited: the mail server's delay or refusal would show that the account exists.
    mailer
      .send(resetMail(email, user.language, code))
      .catch(error => this.logger.error('A reset code was not sent', error));
  }

  async reset({email, code, password}: ResetPasswordBody): Promise<Session> {
    const [stored] = await this.database.query(SPEND_ATTEMPT, [email, new Date(this.clock.now())]);
    if (!(await matchesSecret(code, stored?.codeHash))) throw new ApiError('wrong_reset_code');
    const passwordHash = await hashSecret(password);
    return this.database.transaction(async tx => {
      const user = await lockUser(tx, {email});
      const unused =
        user && (await tx.manager.existsBy(ResetCodeEntity, {userId: user.id, ...stored}));
      if (!unused) throw new ApiError('wrong_reset_code');
      await this.credentials.proveEmail(tx, user);
      await this.credentials.replacePassword(tx, user, passwordHash);
      return this.sessions.start(tx, user);
    });
  }

  async change(caller: Caller, {currentPassword, newPassword}: ChangePasswordBody): Promise<void> {
    const passwordHash = await hashSecret(newPassword);
    await this.database.transaction(async tx => {
      const user = await lockCaller(tx, caller);
      if (!(await matchesSecret(currentPassword, user.passwordHash))) {
        throw new ApiError('wrong_password');
      }
      await this.credentials.replacePassword(tx, user, passwordHash, caller.sessionId);
    });
  }
}
