import {createSlice} from '@reduxjs/toolkit';

const initialState: {queries: string[]} = {queries: []};

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {},
});
