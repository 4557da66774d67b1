import {nextOfferChange, type OfferWindow} from '@patli/domain';
import {useServerNow} from '../api/http/serverClock';
import {useDestination} from '../destination/useDestination';
import type {CartState} from '../redux/cartSlice';
import {useAppSelector} from '../redux/store';
import {useIsMember} from '../session/useUser';
import {type CartView, viewCart} from './cartView';

/** The times between which each of the cart's offers, and its coupon, hold. */
const windowsOf = ({products, coupon}: CartState): OfferWindow[] => {
  const offers = Object.values(products).flatMap(product => product.offers);
  if (!coupon?.terms) return offers;
  const liveUntil = new Date(Date.parse(coupon.terms.validTo) + 1).toISOString();
  return [...offers, {liveFrom: coupon.terms.validFrom, liveUntil}];
};

/** The cart with its prices, computed while rendering, so that they never lag a tap. */
export const usePricedCart = (): CartView => {
  const cart = useAppSelector(state => state.cart);
  const isMember = useIsMember();
  const {postcode, zone} = useDestination();
  const now = useServerNow(instant => nextOfferChange(windowsOf(cart), instant));
  return viewCart(cart, {now, isMember, postcode, zoneType: zone?.zoneType ?? null});
};
