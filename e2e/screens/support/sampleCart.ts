import {line} from '../../support/fixtures.ts';

/** Cart lines of seeded products, from `[sku, qty]` pairs. */
export const getSeededLines = (shop, pairs) =>
  Promise.all(pairs.map(async ([sku, qty]) => line(await shop.seeded(sku), qty)));

/** Like `getSeededLines`, and restocks each product, so that orders cannot sell it out. */
export const getOrderableLines = async (shop, pairs) => {
  const lines = await getSeededLines(shop, pairs);
  for (const {productId} of lines) await shop.setStock({id: productId}, 500);
  return lines;
};

/** A sunscreen, two boxes of paracetamol, and a vitamin with a member price. */
export const getSampleLines = shop =>
  getOrderableLines(shop, [
    ['2001', 1],
    ['1001', 2],
    ['3001', 1],
  ]);

/** A member who has earned one free box of paracetamol. */
export const createRewardedMember = async shop => {
  const member = await shop.customer({member: true});
  const order = await member.order(await getOrderableLines(shop, [['1001', 4]]));
  await shop.advanceOrder(order, 'delivered');
  return member;
};
