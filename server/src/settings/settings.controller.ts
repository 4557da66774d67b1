import {Body, Controller, Get, Patch} from '@nestjs/common';
import {
  type Settings,
  settingsSchema,
  type ShopDetails,
  type ShopDetailsPatch,
  shopDetailsPatchSchema,
  shopDetailsSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {SettingsService} from './settings.service.ts';

@Controller()
export class SettingsController {
  constructor(private readonly settings: SettingsService) {}

  @Get('settings')
  @Endpoint('public', settingsSchema)
  forShoppers(): Promise<Settings> {
    return this.settings.forShoppers();
  }

  @Get('admin/settings')
  @Endpoint('operator', shopDetailsSchema)
  details(): Promise<ShopDetails> {
    return this.settings.details();
  }

  @Patch('admin/settings')
  @Endpoint('operator', shopDetailsSchema)
  update(
    @CurrentCaller() operator: Caller,
    @Body({schema: shopDetailsPatchSchema}) body: ShopDetailsPatch,
  ): Promise<ShopDetails> {
    return this.settings.update(operator, body);
  }
}
