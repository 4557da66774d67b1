import type {Address} from '@patli/domain/api';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type DestinationState = {addressId: string | null; postcode: string | null};

const initialState: DestinationState = {addressId: null, postcode: null};

export const destinationSlice = createSlice({
  name: 'destination',
  initialState,
  reducers: {
    addressChosen: (_, {payload}: PayloadAction<Pick<Address, 'id' | 'postcode'>>) => ({
      addressId: payload.id,
      postcode: payload.postcode,
    }),
    postcodeTyped: (_, {payload}: PayloadAction<string>) => ({addressId: null, postcode: payload}),
  },
});

export const {addressChosen, postcodeTyped} = destinationSlice.actions;
