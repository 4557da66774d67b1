import {
  type EnteredCoupon,
  priceCart,
  type PricedCart,
  type PricedLine,
  type Problem,
  type Shopper,
  type ZoneType,
} from '@patli/domain';
import type {Product} from '@patli/domain/api';
import type {CartState} from '../redux/cartSlice';

export type CartItem = PricedLine & {
  product: Product;
  problem: Problem | null;
  /** The unit price when it was added, if that has changed. */
  formerPriceCents: number | null;
  /** Reward units that the shopper holds for this product, used or not. */
  earnedQty: number;
};

export type CartView = PricedCart & {
  items: CartItem[];
  coupon: EnteredCoupon | null;
  useRewards: boolean;
  zoneType: ZoneType | null;
  /** What joining would take off the total. */
  clubSavingCents: number;
  /** False while a line from another phone waits for its product, so the totals are short. */
  isComplete: boolean;
};

type Circumstances = Shopper & {postcode: string | null; zoneType: ZoneType | null};

/** Prices the cart from what the phone holds. */
export const viewCart = (cart: CartState, {postcode, ...given}: Circumstances): CartView => {
  const {coupon, useRewards} = cart;
  const stock = cart.stock?.postcode === postcode ? cart.stock : null;
  const zoneType = stock?.zoneType ?? given.zoneType;
  const freeUnits = given.isMember ? cart.freeUnits : {};
  const known = cart.lines.flatMap(line => {
    const product = cart.products[line.productId];
    return product ? {...line, product} : [];
  });

  const input = {
    ...given,
    zoneType,
    coupon,
    freeUnits,
    useRewards,
    lines: known,
    products: known.map(({product}) => ({
      ...product,
      availableQty: stock?.units[product.id] ?? null,
    })),
  };
  const priced = priceCart(input);
  const clubSavingCents = priced.totalCents - priceCart({...input, isMember: true}).totalCents;

  const items = priced.lines.map((line, index): CartItem => {
    const {product, unitPriceCents: addedAtCents} = known[index]!;
    return {
      ...line,
      product,
      problem: priced.blockers.find(blocker => blocker.productId === product.id) ?? null,
      formerPriceCents: addedAtCents === line.unitPriceCents ? null : addedAtCents,
      earnedQty: freeUnits[product.id] ?? 0,
    };
  });

  const isComplete = known.length === cart.lines.length;
  return {...priced, items, coupon, useRewards, zoneType, clubSavingCents, isComplete};
};
