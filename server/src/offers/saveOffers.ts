import {offerWindow, type OfferWindow} from '@patli/domain';
import type {OfferFields} from '@patli/domain/api';
import type {Session} from '../catalogue/lockCatalogue.ts';
import {statement} from '../database/statement.ts';

export type OfferRecord = OfferFields & {id: string};

const UPSERT = statement(`
  INSERT INTO offers
    (id, product_id, offer_price_cents, starts_at, ends_at, members_only, live_from, live_until)
  SELECT * FROM json_to_recordset($1) AS given (id uuid, "productId" uuid, "offerPriceCents" int,
    "startsAt" date, "endsAt" date, "membersOnly" boolean, "liveFrom" timestamptz,
    "liveUntil" timestamptz)
  ON CONFLICT (id) DO UPDATE SET product_id = excluded.product_id,
    offer_price_cents = excluded.offer_price_cents, members_only = excluded.members_only,
    starts_at = excluded.starts_at, ends_at = excluded.ends_at,
    live_from = excluded.live_from, live_until = excluded.live_until`);

/** The only writer of offers: it gives their dates the instants that prices go by. */
export const saveOffers = async (tx: Session, offers: OfferRecord[]): Promise<void> => {
  const windows: Record<string, OfferWindow> = {};
  const rows = offers.map(offer => ({
    ...offer,
    ...(windows[offer.startsAt + offer.endsAt] ??= offerWindow(offer.startsAt, offer.endsAt)),
  }));
  await tx.query(UPSERT, [JSON.stringify(rows)]);
};
