import {foldText} from '@patli/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const MOST_QUERIES = 6;

/** Newest first. They stay on the phone, and leave it with the account. */
const initialState: {queries: string[]} = {queries: []};

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchRemembered: (state, {payload}: PayloadAction<string>) => {
      if (state.queries[0] === payload) return;
      const others = state.queries.filter(query => foldText(query) !== foldText(payload));
      state.queries = [payload, ...others].slice(0, MOST_QUERIES);
    },
    searchesCleared: () => initialState,
  },
});

export const {searchRemembered, searchesCleared} = recentSearchesSlice.actions;
