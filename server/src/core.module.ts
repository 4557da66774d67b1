import {type DynamicModule, Module} from '@nestjs/common';
import {APP_FILTER, APP_GUARD, APP_PIPE} from '@nestjs/core';
import {DataSource} from 'typeorm';
import {AccountEvents} from './accounts/accountEvents.service.ts';
import {Adapters} from './adapters.ts';
import {AuditService} from './audit/audit.service.ts';
import {Clock} from './clock.ts';
import {Config} from './config.ts';
import {Database} from './database/database.service.ts';
import {AccessGuard} from './http/access.guard.ts';
import {ErrorFilter} from './http/error.filter.ts';
import {ValidationPipe} from './http/validation.pipe.ts';
import {SessionsService} from './sessions/sessions.service.ts';

export type CoreOptions = {config: Config; adapters: Adapters; dataSource: DataSource};

/** What every subject can inject without importing a module, and what every request goes through. */
@Module({
  providers: [
    {provide: APP_GUARD, useClass: AccessGuard},
    {provide: APP_PIPE, useValue: new ValidationPipe()},
    {provide: APP_FILTER, useClass: ErrorFilter},
  ],
})
export class CoreModule {
  static register({config, adapters, dataSource}: CoreOptions): DynamicModule {
    const providers = [
      {provide: Config, useValue: config},
      {provide: Adapters, useValue: adapters},
      {provide: Clock, useValue: adapters.clock},
      {provide: DataSource, useValue: dataSource},
      AccountEvents,
      AuditService,
      Database,
      SessionsService,
    ];
    return {module: CoreModule, global: true, providers, exports: providers};
  }
}
