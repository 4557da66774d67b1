import {type CalendarDate, dateInZone, shiftDate, weekOf} from '@patli/domain';
import type {OfferInput} from '@patli/domain/api';
import {MoreThan} from 'typeorm';
import {z} from 'zod';
import {ProductEntity} from '../../../server/src/catalogue/product.entity.ts';
import {OfferEntity} from '../../../server/src/offers/offer.entity.ts';
import {pesosAsCents, readTable} from '../readTable.ts';
import type {Shop} from '../shop.ts';

const offerRow = z.object({
  week: z.enum(['this', 'next']),
  sku: z.string(),
  price: pesosAsCents,
  for: z.enum(['everyone', 'members']),
});
type OfferRow = z.infer<typeof offerRow>;

export const readOffers = (week: OfferRow['week']): OfferRow[] =>
  readTable('offers', offerRow).filter(row => row.week === week);

/** Adds offers until the week has a full set: an earlier start may have filled it as next week. */
const topUpWeek = async ({tables, send}: Shop, day: CalendarDate, rows: OfferRow[]) => {
  const week = weekOf(day);
  const onOffer = new Set((await tables.findBy(OfferEntity, week)).map(offer => offer.productId));
  for (const row of rows) {
    if (onOffer.size >= rows.length) return;
    const product = await tables.findOneBy(ProductEntity, {
      sku: row.sku,
      active: true,
      priceCents: MoreThan(row.price),
    });
    if (!product || onOffer.has(product.id)) continue;
    const offer: OfferInput = {
      ...week,
      productId: product.id,
      offerPriceCents: row.price,
      membersOnly: row.for === 'members',
    };
    await send('POST', '/admin/offers', offer);
    onOffer.add(product.id);
  }
};

export const renewOffers = async (shop: Shop): Promise<void> => {
  const today = dateInZone(shop.now);
  await topUpWeek(shop, today, readOffers('this'));
  await topUpWeek(shop, shiftDate(today, 7), readOffers('next'));
};
