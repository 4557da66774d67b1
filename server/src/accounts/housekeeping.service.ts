import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {HOUR_MS} from '@patli/domain';
import {LessThan} from 'typeorm';
import {Clock} from '../clock.ts';
import {Database} from '../database/database.service.ts';
import {AppleTokensService} from '../identity/appleTokens.service.ts';
import {ResetCodeEntity} from '../passwords/resetCode.entity.ts';
import {SessionsService} from '../sessions/sessions.service.ts';

/** Hourly work that is harmless to repeat, so every instance does it. */
@Injectable()
export class HousekeepingService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(HousekeepingService.name);
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    private readonly appleTokens: AppleTokensService,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(
      () => this.run().catch(error => this.logger.warn('Housekeeping failed', error)),
      HOUR_MS,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async run(): Promise<void> {
    const expired = {expiresAt: LessThan(new Date(this.clock.now()))};
    await this.database.transaction(tx => this.sessions.end(tx, expired));
    await this.database.manager.delete(ResetCodeEntity, expired);
    await this.appleTokens.retryRevocations();
  }
}
