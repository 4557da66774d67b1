import type {PaymentMethod} from '@patli/domain';
import type {SlotHold} from '@patli/domain/api';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `changeFor` is as typed. Empty means the exact amount. */
export type PaymentDraft = {method: PaymentMethod | null; changeFor: string};

export type HeldSlot = SlotHold & {addressId: string; postcode: string};

type CheckoutState = {
  wantsSlot: boolean;
  hold: HeldSlot | null;
  payment: PaymentDraft;
  /** The idempotency key of each request that has had no definite answer, by what it is for. */
  keys: Record<string, string>;
};

const initialState: CheckoutState = {
  wantsSlot: false,
  hold: null,
  payment: {method: null, changeFor: ''},
  keys: {},
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    slotWanted: (state, {payload}: PayloadAction<boolean>) => {
      state.wantsSlot = payload;
    },
    holdChanged: (state, {payload}: PayloadAction<HeldSlot | null>) => {
      state.hold = payload;
    },
    paymentEdited: (state, {payload}: PayloadAction<PaymentDraft>) => {
      state.payment = payload;
    },
    keyMade: (state, {payload}: PayloadAction<{purpose: string; key: string}>) => {
      state.keys[payload.purpose] = payload.key;
    },
    keySpent: (state, {payload: purpose}: PayloadAction<string>) => {
      delete state.keys[purpose];
    },
    /** The ways to deliver and to pay stay for the next order. */
    orderPlaced: state => {
      state.hold = null;
      state.payment.changeFor = '';
    },
  },
});

export const {slotWanted, holdChanged, paymentEdited, keyMade, keySpent, orderPlaced} =
  checkoutSlice.actions;
