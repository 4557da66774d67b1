import {type EnteredCoupon, MINUTE_MS, type ZoneType} from '@patli/domain';
import type {Product, Quote} from '@patli/domain/api';
import {withoutStock} from '../catalogue/withoutStock';

/** What the phone keeps so that it can price the cart without the server. */
export type PriceFacts = {
  /** By id, without their stock, which means nothing apart from its postcode. */
  products: Record<string, Product>;
  stock: {postcode: string; zoneType: ZoneType; units: Record<string, number | null>} | null;
  coupon: EnteredCoupon | null;
  freeUnits: Record<string, number>;
  /** The server's time of the newest quote taken. */
  quotedAt: string | null;
};

export const NO_FACTS: PriceFacts = {
  products: {},
  stock: null,
  coupon: null,
  freeUnits: {},
  quotedAt: null,
};

// Calls time out well within a minute. A wider gap means that the server's clock was set back,
// and waiting for it to catch up would freeze the prices.
const isOvertaken = (replyTime: string, heldTime: string | null | undefined): boolean => {
  const lead = heldTime ? Date.parse(heldTime) - Date.parse(replyTime) : 0;
  return lead > 0 && lead < MINUTE_MS;
};

/** A card may come from a cache of any age, so the newer of the two copies is kept. */
export const newerProduct = (held: Product | undefined, offered: Product): Product =>
  held && Date.parse(held.serverTime) >= Date.parse(offered.serverTime)
    ? held
    : withoutStock(offered);

/** A quote gives facts only. Lines and the choice of coupon stay the shopper's. */
export const takeQuote = (facts: PriceFacts, quote: Quote, postcode: string | null): PriceFacts => {
  if (isOvertaken(quote.serverTime, facts.quotedAt)) return facts;
  const products = {...facts.products};
  for (const {productId} of quote.lines) {
    const held = products[productId];
    if (isOvertaken(quote.serverTime, held?.serverTime)) continue;
    const quoted = quote.products.find(product => product.id === productId);
    if (quoted) products[productId] = withoutStock(quoted);
    else if (held) products[productId] = {...held, active: false};
  }
  const units = Object.fromEntries(quote.products.map(({id, availableQty}) => [id, availableQty]));
  return {
    products,
    stock: postcode && quote.zoneType ? {postcode, zoneType: quote.zoneType, units} : null,
    coupon: quote.coupon?.code === facts.coupon?.code ? quote.coupon : facts.coupon,
    freeUnits: quote.freeUnits,
    quotedAt: quote.serverTime,
  };
};
