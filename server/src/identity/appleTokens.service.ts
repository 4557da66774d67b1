import {Injectable, Logger} from '@nestjs/common';
import {AccountEvents} from '../accounts/accountEvents.service.ts';
import {Adapters} from '../adapters.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import {AppleRevocationEntity} from './appleRevocation.entity.ts';
import {IdentityEntity} from './identity.entity.ts';
import type {AppleProvider} from './identityProviders.ts';

/** Apple requires revoking its token when an account goes. Apple being down stops neither step. */
@Injectable()
export class AppleTokensService {
  private readonly logger = new Logger(AppleTokensService.name);
  private readonly apple: AppleProvider | null;

  constructor(
    private readonly database: Database,
    adapters: Adapters,
    events: AccountEvents,
  ) {
    this.apple = adapters.identityProviders.apple;
    events.onDeleting((tx, userId) => this.queueRevocations(tx, userId));
  }

  async keepRefreshToken(subject: string, authorizationCode: string): Promise<void> {
    if (!this.apple) return;
    try {
      const refreshToken = await this.apple.exchangeCode(authorizationCode);
      await this.database.manager.update(
        IdentityEntity,
        {provider: 'apple', subject},
        {refreshToken},
      );
    } catch (error) {
      this.logger.warn('Apple gave no refresh token', error);
    }
  }

  async retryRevocations(): Promise<void> {
    const pending = await this.database.manager.find(AppleRevocationEntity);
    for (const {refreshToken} of pending) await this.revoke(refreshToken);
  }

  private async queueRevocations(tx: Transaction, userId: string): Promise<void> {
    for (const {refreshToken} of await tx.manager.findBy(IdentityEntity, {userId})) {
      if (!refreshToken) continue;
      await tx.manager.save(AppleRevocationEntity, {refreshToken});
      tx.afterCommit(() => this.revoke(refreshToken));
    }
  }

  private async revoke(refreshToken: string): Promise<void> {
    if (!this.apple) return;
    try {
      await this.apple.revoke(refreshToken);
      await this.database.manager.delete(AppleRevocationEntity, {refreshToken});
    } catch (error) {
      this.logger.warn('Apple did not revoke a token; it will be asked again', error);
    }
  }
}
