import {Injectable} from '@nestjs/common';
import type {IdentityBody, Session} from '@patli/domain/api';
import {CredentialsService} from '../accounts/credentials.service.ts';
import {lockUser} from '../accounts/lockUser.ts';
import {UserEntity} from '../accounts/user.entity.ts';
import {Adapters} from '../adapters.ts';
import {Clock} from '../clock.ts';
import {Database, statement, type Transaction} from '../database/database.service.ts';
import {ApiError} from '../http/index.ts';
import {SessionsService} from '../sessions/sessions.service.ts';
import {AppleTokensService} from './appleTokens.service.ts';
import {IdentityEntity} from './identity.entity.ts';
import type {ProviderName} from './identityProviders.ts';
import {type VerifiedIdentity, verifyIdentityToken} from './verifyIdentityToken.ts';

// A first sign-in has no row to lock, and a double tap must still make one account.
const TAKE_TURN = statement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))');

@Injectable()
export class IdentityService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly adapters: Adapters,
    private readonly sessions: SessionsService,
    private readonly credentials: CredentialsService,
    private readonly appleTokens: AppleTokensService,
  ) {}

  async signIn(provider: ProviderName, body: IdentityBody): Promise<Session> {
    const adapter = this.adapters.identityProviders[provider];
    if (!adapter) throw new ApiError('provider_unavailable');
    const identity = await verifyIdentityToken(provider, adapter, body, this.clock.now());
    const {subject} = identity;

    const session = await this.database.transaction(async tx => {
      await tx.query(TAKE_TURN, [`${provider} ${subject}`]);
      const link = await tx.manager.findOneBy(IdentityEntity, {provider, subject});
      const user = link && (await lockUser(tx, {id: link.userId}));
      // The address's owner may have cut the link while this waited for the lock.
      const linked = user && (await tx.manager.existsBy(IdentityEntity, {provider, subject}));
      return linked ? this.sessions.start(tx, user) : this.signInFirstTime(tx, identity, body);
    });
    if (provider === 'apple' && body.authorizationCode) {
      await this.appleTokens.keepRefreshToken(subject, body.authorizationCode);
    }
    return session;
  }

  private async signInFirstTime(
    tx: Transaction,
    {provider, subject, email, emailProven, name}: VerifiedIdentity,
    body: IdentityBody,
  ): Promise<Session> {
    if (!email) throw new ApiError('identity_refused');
    const existing = await lockUser(tx, {email});
    const hadPassword = Boolean(existing?.passwordHash);
    if (existing) {
      if (!emailProven) throw new ApiError('email_taken');
      await this.credentials.proveEmail(tx, existing);
    } else if (!body.acceptsPrivacy) {
      throw new ApiError('privacy_required');
    }

    const now = new Date(this.clock.now());
    const fields = {
      email,
      emailProven,
      language: body.language,
      privacyAcceptedAt: now,
      createdAt: now,
    };
    const user = existing ?? tx.manager.create(UserEntity, fields);
    user.name ??= body.name || name || null;
    await tx.manager.save(user);
    await tx.manager.insert(IdentityEntity, {provider, subject, userId: user.id});
    const session = await this.sessions.start(tx, user);
    return hadPassword && !user.passwordHash ? {...session, passwordRevoked: true} : session;
  }
}
