import type {Cart, Product, Quote} from '@patli/domain/api';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {newerProduct, NO_FACTS, type PriceFacts, takeQuote} from '../cart/priceFacts';
import {
  adoptLines,
  claimLines,
  editLine,
  NO_LINES,
  qtyOf,
  settleStep,
  type SyncedLines,
  type SyncStep,
} from '../cart/syncRules';

export type CartState = SyncedLines & PriceFacts & {useRewards: boolean};

type LineEdit = {product: Product; qty: number; unitPriceCents: number; position?: number};
type QuoteReply = {quote: Quote; postcode: string | null};

const EMPTY_CART: CartState = {...NO_LINES, ...NO_FACTS, useRewards: true};

const dropUnusedProducts = (cart: CartState): void => {
  const used = new Set(cart.lines.map(line => line.productId));
  for (const id of Object.keys(cart.products)) if (!used.has(id)) delete cart.products[id];
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState: EMPTY_CART,
  reducers: {
    lineEdited: (cart, {payload: {product, position, ...line}}: PayloadAction<LineEdit>) => {
      Object.assign(cart, editLine(original(cart)!, {...line, productId: product.id}, position));
      cart.products[product.id] = newerProduct(cart.products[product.id], product);
      dropUnusedProducts(cart);
    },
    priceAccepted: (
      cart,
      {payload}: PayloadAction<{productId: string; unitPriceCents: number}>,
    ) => {
      const line = cart.lines.find(({productId}) => productId === payload.productId);
      if (line) line.unitPriceCents = payload.unitPriceCents;
    },
    cartClaimed: (cart, {payload: userId}: PayloadAction<string>) => {
      Object.assign(cart, claimLines(original(cart)!, userId));
    },
    /** `reply` is null when the server refused the step. */
    stepAnswered: (cart, {payload}: PayloadAction<{step: SyncStep; reply: Cart | null}>) => {
      const settled = settleStep(original(cart)!, payload.step);
      Object.assign(cart, payload.reply ? adoptLines(settled, payload.reply.lines) : settled);
      dropUnusedProducts(cart);
    },
    quoteReceived: (cart, {payload}: PayloadAction<QuoteReply>) => {
      Object.assign(cart, takeQuote(cart, payload.quote, payload.postcode));
      dropUnusedProducts(cart);
    },
    couponChosen: (cart, {payload}: PayloadAction<CartState['coupon']>) => {
      cart.coupon = payload;
    },
    freeUnitsReceived: (cart, {payload}: PayloadAction<CartState['freeUnits']>) => {
      cart.freeUnits = payload;
    },
    rewardsChosen: (cart, {payload}: PayloadAction<boolean>) => {
      cart.useRewards = payload;
    },
    // The server removes these lines itself. They are sent as removals all the same, to undo
    // any edit that reached it after the order.
    linesOrdered: (cart, {payload: productIds}: PayloadAction<string[]>) => {
      const left = productIds.reduce<SyncedLines>(
        (lines, productId) => editLine(lines, {productId, qty: 0, unitPriceCents: 0}),
        original(cart)!,
      );
      Object.assign(cart, left, {stock: null, coupon: null, freeUnits: {}, useRewards: true});
      dropUnusedProducts(cart);
    },
  },
  selectors: {
    selectCartCount: cart => cart.lines.reduce((count, line) => count + line.qty, 0),
    selectCartQty: qtyOf,
    selectHasPendingEdits: cart => Object.keys(cart.pending).length > 0,
  },
});

export const {selectCartCount, selectCartQty, selectHasPendingEdits} = cartSlice.selectors;
export const {
  lineEdited,
  priceAccepted,
  cartClaimed,
  stepAnswered,
  quoteReceived,
  couponChosen,
  freeUnitsReceived,
  rewardsChosen,
  linesOrdered,
} = cartSlice.actions;
