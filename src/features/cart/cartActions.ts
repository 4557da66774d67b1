import {
  availabilityProblem,
  type LineQty,
  MAX_CART_LINES,
  MAX_LINE_QTY,
  priceProduct,
} from '@patli/domain';
import type {Product, Quote, Reward} from '@patli/domain/api';
import {serverNow} from '../api/http/serverClock';
import {describeProblem} from '../localisation/describeError';
import {i18n} from '../localisation/i18n';
import {
  lineEdited,
  linesOrdered,
  quoteReceived,
  rewardsChosen,
  selectCartQty,
} from '../redux/cartSlice';
import {store} from '../redux/store';
import {selectUser} from '../session/sessionSlice';
import {showToast} from '../toasts/toasts';
import {refreshCart} from './cartQueries';

type Wanted = {product: Product; qty: number};

const heldQty = (product: Product): number => selectCartQty(store.getState(), product.id);

const hasRoomFor = (product: Product): boolean =>
  heldQty(product) > 0 || store.getState().cart.lines.length < MAX_CART_LINES;

const removeWithUndo = (product: Product): void => {
  const {lines, ownerId} = store.getState().cart;
  const position = lines.findIndex(line => line.productId === product.id);
  if (position < 0) return;
  const {qty, unitPriceCents} = lines[position]!;
  store.dispatch(lineEdited({product, qty: 0, unitPriceCents}));
  const undo = (): void => {
    if (store.getState().cart.ownerId !== ownerId || !hasRoomFor(product)) return;
    store.dispatch(lineEdited({product, qty, unitPriceCents, position}));
  };
  showToast({
    text: i18n.t('cart:removed', {name: product.name}),
    action: {label: i18n.t('cart:undo'), onPress: undo},
  });
};

/** A quantity of 0 removes the line and offers Undo. */
export const setCartQty = (product: Product, qty: number): void => {
  if (qty === 0) return removeWithUndo(product);
  const isMember = Boolean(selectUser(store.getState())?.memberSince);
  const {unitPriceCents} = priceProduct(product, {now: serverNow(), isMember});
  store.dispatch(lineEdited({product, qty, unitPriceCents}));
};

/** Raises a line towards `qty`, as far as stock and the cart's limits allow, and gives its size. */
const raiseLine = ({product, qty}: Wanted): number => {
  const limit = product.active && hasRoomFor(product) ? (product.availableQty ?? MAX_LINE_QTY) : 0;
  const possible = Math.min(qty, limit, MAX_LINE_QTY);
  if (possible > heldQty(product)) setCartQty(product, possible);
  return heldQty(product);
};

const whyNotAll = ({product, qty}: Wanted): string => {
  if (!hasRoomFor(product)) return describeProblem({code: 'cart_full'});
  const problem = availabilityProblem(product, Math.min(qty, MAX_LINE_QTY), null);
  return problem ? describeProblem(problem) : i18n.t('cart:lineLimit', {qty: MAX_LINE_QTY});
};

/** Gives the units added. When that is fewer than asked, a toast has said why. */
export const addToCart = (product: Product, units: number): number => {
  const before = heldQty(product);
  const wanted = {product, qty: before + units};
  const after = raiseLine(wanted);
  if (after < wanted.qty) showToast({text: whyNotAll(wanted)});
  return after - before;
};

/** For Reorder: gives what the cart then holds of each. Doing it twice doubles nothing. */
export const fillCart = (lines: readonly Wanted[]): number[] => lines.map(raiseLine);

export const addFreeUnits = ({product, freeAvailable}: Reward): void => {
  store.dispatch(rewardsChosen(true));
  addToCart(product, freeAvailable);
};

/** Takes the quote that came with a refused order, so that the cart shows the new total. */
export const acceptQuote = (quote: Quote, postcode: string): void => {
  store.dispatch(quoteReceived({quote, postcode}));
};

export const removeOrdered = (order: {lines: readonly LineQty[]}): void => {
  store.dispatch(linesOrdered(order.lines.map(line => line.productId)));
  void refreshCart();
};
