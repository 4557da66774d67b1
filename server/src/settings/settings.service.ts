import {Injectable} from '@nestjs/common';
import type {Settings, ShopDetails, ShopDetailsPatch} from '@patli/domain/api';
import {Adapters} from '../adapters.ts';
import {AuditService} from '../audit/audit.service.ts';
import {Database} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {SHOP_DETAILS_ID, ShopDetailsEntity} from './shopDetails.entity.ts';

const THE_ROW = {id: SHOP_DETAILS_ID};

const toDetails = ({id, ...details}: ShopDetailsEntity): ShopDetails => details;

@Injectable()
export class SettingsService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly audit: AuditService,
  ) {}

  async details(): Promise<ShopDetails> {
    return toDetails(await this.database.manager.findOneByOrFail(ShopDetailsEntity, THE_ROW));
  }

  async forShoppers(): Promise<Settings> {
    const {cardProcessor, identityProviders, mailer} = this.adapters;
    return {
      ...(await this.details()),
      cardFormUrl: cardProcessor?.formUrl ?? null,
      appleSignIn: identityProviders.apple !== null,
      googleSignIn: identityProviders.google !== null,
      passwordReset: mailer !== null,
    };
  }

  update(operator: Caller, changes: ShopDetailsPatch): Promise<ShopDetails> {
    return this.database.transaction(async tx => {
      const row = await tx.manager.findOneOrFail(ShopDetailsEntity, {
        where: THE_ROW,
        lock: {mode: 'pessimistic_write'},
      });
      await this.audit.record(tx, operator, {subject: 'settings', before: row, after: changes});
      return toDetails(await tx.manager.save(Object.assign(row, changes)));
    });
  }
}
