import {createSlice} from '@reduxjs/toolkit';

const initialState: {addressId: string | null; postcode: string | null} = {
  addressId: null,
  postcode: null,
};

export const destinationSlice = createSlice({name: 'destination', initialState, reducers: {}});
