import {
  cartClaimed,
  cartSlice,
  couponChosen,
  lineEdited,
  linesOrdered,
  priceAccepted,
  quoteReceived,
  rewardsChosen,
  stepAnswered,
} from '../../redux/cartSlice';
import {viewCart} from '../cartView';
import {nextStep} from '../syncRules';
import {at, NOW, offer, product, quantities, quote} from './fixtures';

const ROMA = '06700';
const TEN_PERCENT = {
  code: 'SALUD10',
  terms: {
    type: 'percent',
    value: 10,
    minSubtotalCents: 200_00,
    validFrom: at(-60),
    validTo: at(60),
    active: true,
    usesLeft: 1,
  },
};

const after = (...actions) => actions.reduce(cartSlice.reducer, undefined);
const set = (item, qty, unitPriceCents = item.priceCents) =>
  lineEdited({product: item, qty, unitPriceCents});
const quoted = (...details) => quoteReceived({quote: quote(...details), postcode: ROMA});
const view = (cart, more = {}) =>
  viewCart(cart, {now: NOW, isMember: false, postcode: ROMA, zoneType: 'express', ...more});
const codes = cart => cart.blockers.map(blocker => blocker.code);

const a = product('a');

test('a cart is priced with no quote at all', () => {
  expect(view(after(set(a, 3)))).toMatchObject({totalCents: 300_00, isComplete: true});
});

test('a quote refreshes prices and leaves quantities alone', () => {
  const cart = view(after(set(a, 3), quoted(1, [{...a, priceCents: 120_00}])));
  expect(cart.totalCents).toBe(360_00);
  expect(cart.items[0].formerPriceCents).toBe(100_00);
});

test('an accepted price is no longer news', () => {
  const accepted = priceAccepted({productId: 'a', unitPriceCents: 120_00});
  const cart = after(set(a, 1), quoted(1, [{...a, priceCents: 120_00}]), accepted);
  expect(view(cart).items[0].formerPriceCents).toBeNull();
});

test.each([
  ['an older quote', quoted(1, [{...a, availableQty: 0}])],
  ['a card from an older cache', set(a, 1)],
])('%s does not replace newer data', (_, late) => {
  const cart = view(after(set(a, 1), quoted(5, [{...a, priceCents: 120_00}]), late));
  expect(cart).toMatchObject({totalCents: 120_00, blockers: []});
});

test('a quote does not replace a newer card', () => {
  const newer = {...a, priceCents: 120_00, serverTime: at(5)};
  expect(view(after(set(newer, 1), quoted(1, [a]))).totalCents).toBe(120_00);
});

test("prices keep refreshing after the server's clock is set back", () => {
  const cart = after(set(a, 1), quoted(86_400, [a]), quoted(1, [{...a, priceCents: 80_00}]));
  expect(view(cart).totalCents).toBe(80_00);
});

test('a late quote brings back neither a removed line nor a removed coupon', () => {
  const late = quoted(1, [a], {coupon: TEN_PERCENT});
  const cart = after(set(a, 1), couponChosen(TEN_PERCENT), couponChosen(null), set(a, 0), late);
  expect([cart.lines, cart.products, cart.coupon]).toEqual([[], {}, null]);
});

test('stock counts only in the zone that it was quoted for', () => {
  const cart = after(set(a, 3), quoted(1, [{...a, availableQty: 2}]));
  expect(view(cart).items[0].problem.message).toBe('Only 2 available');
  expect(codes(view(cart, {postcode: '44100'}))).toEqual([]);
  expect(codes(view(cart, {postcode: null, zoneType: null}))).toEqual([]);
  expect(codes(view(after(set({...a, availableQty: 0}, 1))))).toEqual([]);
});

test('a product that the server no longer knows is flagged', () => {
  const cart = after(set(a, 1), quoted(1, [], {lines: [{productId: 'a', qty: 1}]}));
  expect(codes(view(cart))).toEqual(['product_unavailable']);
});

test('a held offer ends on the instant', () => {
  const cart = after(set({...a, offers: [offer(90_00)]}, 1, 90_00));
  const end = Date.parse('2027-01-11T06:00:00Z');
  expect(view(cart, {now: end - 1}).totalCents).toBe(90_00);
  expect(view(cart, {now: end})).toMatchObject({
    totalCents: 100_00,
    items: [{formerPriceCents: 90_00}],
  });
});

test('a coupon is checked again on every change', () => {
  const steps = [set(a, 2), couponChosen(TEN_PERCENT)];
  expect(view(after(...steps)).discountCents).toBe(20_00);
  expect(view(after(...steps, set(a, 1)))).toMatchObject({
    discountCents: 0,
    couponError: {message: 'Minimum MXN 200'},
  });
});

test('free units apply by default, for a member, until saved for later', () => {
  const steps = [set(a, 5), quoted(1, [a], {freeUnits: {a: 1}})];
  expect(view(after(...steps), {isMember: true}).totalCents).toBe(400_00);
  expect(view(after(...steps)).totalCents).toBe(500_00);
  expect(view(after(...steps, rewardsChosen(false)), {isMember: true}).totalCents).toBe(500_00);
});

test('a line from another phone leaves the cart incomplete until it is quoted', () => {
  const reply = {lines: [{productId: 'a', qty: 2, unitPriceCents: 100_00}]};
  const steps = [cartClaimed('ana'), stepAnswered({step: {kind: 'read', lines: []}, reply})];
  expect(view(after(...steps)).isComplete).toBe(false);
  expect(view(after(...steps, quoted(1, [a])))).toMatchObject({
    isComplete: true,
    totalCents: 200_00,
  });
});

test('an edit that was on its way does not bring an ordered line back', () => {
  const steps = [cartClaimed('ana'), set(a, 2), set(product('b'), 1), couponChosen(TEN_PERCENT)];
  const step = nextStep(after(...steps));
  const reply = {lines: [{productId: 'a', qty: 2, unitPriceCents: 100_00}]};
  const cart = after(...steps, linesOrdered(['a']), stepAnswered({step, reply}));
  expect(quantities(cart.lines)).toEqual({b: 1});
  expect(nextStep(cart).lines).toEqual([{productId: 'a', qty: 0}]);
  expect(cart.coupon).toBeNull();
});

test("a guest's coupon survives signing in", () => {
  const cart = after(set(a, 2), couponChosen(TEN_PERCENT), cartClaimed('ana'));
  expect(view(cart).totalCents).toBe(180_00);
});
