import {DAY_MS, shiftDate, weekOf} from '@patli/domain';
import {type CopyWeek, type CopyWeekResult, offerFault} from '@patli/domain/api';
import {lockCatalogue, type Session} from '../catalogue/lockCatalogue.ts';
import {statement} from '../database/statement.ts';
import {type OfferRecord, saveOffers} from './saveOffers.ts';

const COPIES = statement<OfferRecord & {listPriceCents: number; isWanted: boolean}>(`
  SELECT gen_random_uuid() AS id, o.product_id AS "productId", o.members_only AS "membersOnly",
    o.offer_price_cents AS "offerPriceCents", p.price_cents AS "listPriceCents", copy.*,
    p.active AND NOT EXISTS (
      SELECT FROM offers other
      WHERE other.product_id = o.product_id AND other.members_only = o.members_only
        AND other.starts_at <= copy."endsAt" AND other.ends_at >= copy."startsAt"
    ) AS "isWanted"
  FROM offers o JOIN products p ON p.id = o.product_id, LATERAL (
    SELECT greatest(o.starts_at, $1::date) + $3::int AS "startsAt",
      least(o.ends_at, $2::date) + $3::int AS "endsAt") copy
  WHERE o.ends_at >= $1::date AND o.starts_at <= $2::date`);

/** Repeats one week's offers on the same weekdays of another. Running it again adds nothing. */
export const copyWeek = async (
  tx: Session,
  {to, from = shiftDate(to, -7)}: CopyWeek,
): Promise<CopyWeekResult> => {
  const {startsAt, endsAt} = weekOf(from);
  const days = (Date.parse(weekOf(to).startsAt) - Date.parse(startsAt)) / DAY_MS;
  await lockCatalogue(tx);
  const copies = await tx.query(COPIES, [startsAt, endsAt, days]);
  const kept = copies.filter(copy => copy.isWanted && !offerFault(copy, copy.listPriceCents));
  await saveOffers(tx, kept);
  return {created: kept.length, skipped: copies.length - kept.length};
};
