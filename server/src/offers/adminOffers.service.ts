import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {offerWindow, savingPercent, weekOf} from '@patli/domain';
import {
  type AdminOffer,
  type AdminOfferQuery,
  type CopyWeek,
  type CopyWeekResult,
  offerFault,
  type OfferInput,
  type OfferPatch,
  type Page,
} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {deletionOf} from '../audit/deletionOf.ts';
import {lockCatalogue} from '../catalogue/lockCatalogue.ts';
import {namedProduct, productLabel, whereProductIdMatches} from '../catalogue/productReferences.ts';
import type {Change} from '../catalogue/saveProducts.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {copyWeek} from './copyWeek.ts';
import {OfferEntity} from './offer.entity.ts';
import {type OfferRecord, saveOffers} from './saveOffers.ts';

const subject = 'offers';

const LIST: AdminListOptions = {
  sortable: {
    productName: 'product.sortName',
    offerPriceCents: 'offer.offerPriceCents',
    listPriceCents: 'offer.listPriceCents',
    savingPercent: '(1.0 * offer.list_price_cents / offer.offer_price_cents)',
    startsAt: 'offer.liveFrom',
    endsAt: 'offer.liveUntil',
    membersOnly: 'offer.membersOnly',
  },
  defaultSort: ['startsAt', 'desc'],
  relations: ['product'],
};

const toRecord = (offer: OfferRecord): OfferRecord => {
  const {id, productId, offerPriceCents, startsAt, endsAt, membersOnly} = offer;
  return {id, productId, offerPriceCents, startsAt, endsAt, membersOnly};
};

const toItem = (offer: OfferRecord & Pick<OfferEntity, 'product'>): AdminOffer => ({
  ...toRecord(offer),
  ...productLabel(offer.product),
  listPriceCents: offer.product.priceCents,
  savingPercent: savingPercent(offer.product.priceCents, offer.offerPriceCents),
});

const lockOffer = async (tx: Transaction, id: string): Promise<OfferRecord> => {
  await lockCatalogue(tx);
  return toRecord(found(await tx.manager.findOneBy(OfferEntity, {id})));
};

@Injectable()
export class AdminOffersService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  list(query: AdminOfferQuery): Promise<Page<AdminOffer>> {
    const {productId, membersOnly, week} = query;
    const builder = this.database.manager.createQueryBuilder(OfferEntity, 'offer');
    if (productId) builder.andWhere({productId});
    if (membersOnly !== undefined) builder.andWhere({membersOnly});
    if (week) {
      const {startsAt, endsAt} = weekOf(week);
      builder.andWhere(
        'offer.liveUntil > :liveFrom AND offer.liveFrom < :liveUntil',
        offerWindow(startsAt, endsAt),
      );
    }
    whereProductIdMatches(builder, query.q);
    return adminList(builder, query, LIST, toItem);
  }

  async get(id: string): Promise<AdminOffer> {
    const [offer] = await this.database.manager.find(OfferEntity, {
      where: {id},
      relations: {product: true},
    });
    return toItem(found(offer));
  }

  create(operator: Caller, input: OfferInput): Promise<AdminOffer> {
    return this.database.transaction(async tx => {
      await lockCatalogue(tx);
      return this.save(tx, operator, {after: {id: randomUUID(), membersOnly: false, ...input}});
    });
  }

  update(operator: Caller, id: string, patch: OfferPatch): Promise<AdminOffer> {
    return this.database.transaction(async tx => {
      const before = await lockOffer(tx, id);
      return this.save(tx, operator, {before, after: {...before, ...patch}});
    });
  }

  remove(operator: Caller, id: string): Promise<void> {
    return this.database.transaction(async tx => {
      const before = await lockOffer(tx, id);
      await tx.manager.delete(OfferEntity, {id});
      await this.audit.record(tx, operator, {subject, subjectId: id, ...deletionOf(before)});
    });
  }

  copyWeek(operator: Caller, weeks: CopyWeek): Promise<CopyWeekResult> {
    return this.database.transaction(async tx => {
      const result = await copyWeek(tx, weeks);
      await this.audit.record(tx, operator, {
        subject,
        action: 'copy',
        after: {...weeks, ...result},
      });
      return result;
    });
  }

  private async save(
    tx: Transaction,
    operator: Caller,
    {before, after}: Change<OfferRecord>,
  ): Promise<AdminOffer> {
    const product = await namedProduct(tx, after.productId);
    const fault = offerFault(after, product.priceCents);
    if (fault) throw new ApiError({status: 422, ...fault});
    await saveOffers(tx, [after]);
    await this.audit.record(tx, operator, {subject, subjectId: after.id, before, after});
    return toItem({...after, product});
  }
}
