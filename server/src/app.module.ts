import {type DynamicModule, Module} from '@nestjs/common';
import {AccountsModule} from './accounts/accounts.module.ts';
import {AuditController} from './audit/audit.controller.ts';
import {CatalogueModule} from './catalogue/catalogue.module.ts';
import {CoreModule, type CoreOptions} from './core.module.ts';
import {HealthController} from './health/health.controller.ts';
import {OrdersModule} from './orders/orders.module.ts';
import {SettingsController} from './settings/settings.controller.ts';
import {SettingsService} from './settings/settings.service.ts';

@Module({
  imports: [AccountsModule, CatalogueModule, OrdersModule],
  controllers: [AuditController, HealthController, SettingsController],
  providers: [SettingsService],
})
export class AppModule {
  static register(options: CoreOptions): DynamicModule {
    return {module: AppModule, imports: [CoreModule.register(options)]};
  }
}
