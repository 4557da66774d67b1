import type {LineQty} from '@patli/domain';
import {createSlice} from '@reduxjs/toolkit';

const initialState: {lines: LineQty[]} = {lines: []};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {},
  selectors: {selectCartCount: cart => cart.lines.reduce((count, line) => count + line.qty, 0)},
});

export const {selectCartCount} = cartSlice.selectors;
