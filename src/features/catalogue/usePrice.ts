import {
  nextOfferChange,
  type Priceable,
  priceProduct,
  type ProductPrice,
  savingPercent,
} from '@patli/domain';
import {useServerNow} from '../api/http/serverClock';
import {useIsMember} from '../session/useUser';

export type ShownPrice = ProductPrice & {listPriceCents: number; percent: number};

/** What this shopper pays now. It changes on the instant an offer starts or ends, offline too. */
export const usePrice = (product: Priceable): ShownPrice => {
  const now = useServerNow(instant => nextOfferChange(product.offers, instant));
  const price = priceProduct(product, {now, isMember: useIsMember()});
  const listPriceCents = product.priceCents;
  return {...price, listPriceCents, percent: savingPercent(listPriceCents, price.unitPriceCents)};
};
