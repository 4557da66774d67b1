import {type CalendarDate, instantInZone, shiftDate} from '../time.ts';

/** An offer is live from `liveFrom` up to, and not including, `liveUntil`. */
export type OfferWindow = {liveFrom: string; liveUntil: string};
export type OfferTerms = OfferWindow & {offerPriceCents: number; membersOnly: boolean};
export type Priceable = {priceCents: number; offers: readonly OfferTerms[]};
export type Shopper = {now: number; isMember: boolean};

export type ProductPrice = {
  unitPriceCents: number;
  /** The offer behind `unitPriceCents`. */
  offer: OfferTerms | null;
  /** A lower price that this shopper would get by joining. */
  memberOffer: OfferTerms | null;
};

/** Both dates are included, on the shop's calendar. */
export const offerWindow = (startsAt: CalendarDate, endsAt: CalendarDate): OfferWindow => ({
  liveFrom: new Date(instantInZone(startsAt, '00:00')).toISOString(),
  liveUntil: new Date(instantInZone(shiftDate(endsAt, 1), '00:00')).toISOString(),
});

const lowestBelow = (offers: readonly OfferTerms[], ceilingCents: number): OfferTerms | null =>
  offers.reduce<OfferTerms | null>(
    (best, offer) =>
      offer.offerPriceCents < (best?.offerPriceCents ?? ceilingCents) ? offer : best,
    null,
  );

export const priceProduct = (product: Priceable, {now, isMember}: Shopper): ProductPrice => {
  const live = product.offers.filter(
    offer => Date.parse(offer.liveFrom) <= now && now < Date.parse(offer.liveUntil),
  );
  const usable = isMember ? live : live.filter(offer => !offer.membersOnly);
  const offer = lowestBelow(usable, product.priceCents);
  const unitPriceCents = offer?.offerPriceCents ?? product.priceCents;
  return {unitPriceCents, offer, memberOffer: lowestBelow(live, unitPriceCents)};
};

/** Rounded down, so that it never overstates the saving. */
export const savingPercent = (listCents: number, paidCents: number): number =>
  listCents > paidCents ? Math.floor(((listCents - paidCents) * 100) / listCents) : 0;

/** The next instant at which one of these offers starts or ends. */
export const nextOfferChange = (offers: readonly OfferWindow[], now: number): number | null => {
  const ahead = offers
    .flatMap(offer => [Date.parse(offer.liveFrom), Date.parse(offer.liveUntil)])
    .filter(instant => instant > now);
  return ahead.length > 0 ? Math.min(...ahead) : null;
};
