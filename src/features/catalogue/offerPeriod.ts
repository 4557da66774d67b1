import {
  type CalendarDate,
  dateInZone,
  DAY_MS,
  type OfferTerms,
  type Priceable,
  priceProduct,
} from '@patli/domain';

export type OfferPeriod = {startsAt: CalendarDate; endsAt: CalendarDate; daysLeft: number};

/** The best offer running now, a member's included, since everyone is shown those. */
export const liveOffer = (product: Priceable, now: number): OfferTerms | null =>
  priceProduct(product, {now, isMember: true}).offer;

/** The dates that most of these offers share. A shop's week need not start on Monday. */
export const offerPeriod = (products: readonly Priceable[], now: number): OfferPeriod | null => {
  const offers = products.flatMap(product => liveOffer(product, now) ?? []);
  const share = ({liveFrom, liveUntil}: OfferTerms): number =>
    offers.filter(other => other.liveFrom === liveFrom && other.liveUntil === liveUntil).length;
  const [usual] = [...offers].sort((a, b) => share(b) - share(a));
  if (!usual) return null;
  const endsAt = dateInZone(Date.parse(usual.liveUntil) - 1);
  return {
    startsAt: dateInZone(Date.parse(usual.liveFrom)),
    endsAt,
    daysLeft: (Date.parse(endsAt) - Date.parse(dateInZone(now))) / DAY_MS,
  };
};
