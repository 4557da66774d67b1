import type {Product} from '@patli/domain/api';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {withoutStock} from '../catalogue/withoutStock';

type FavouritesState = {
  /** Newest first. */
  ids: string[];
  /** Copies of the newest ones, to show offline. */
  products: Record<string, Product>;
};

export const MAX_CACHED_FAVOURITES = 100;

const initialState: FavouritesState = {ids: [], products: {}};

const keepCopies = (state: FavouritesState, products: readonly Product[]): void => {
  for (const product of products) state.products[product.id] = withoutStock(product);
  const kept = new Set(state.ids.slice(0, MAX_CACHED_FAVOURITES));
  for (const id of Object.keys(state.products)) if (!kept.has(id)) delete state.products[id];
};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    heartSet: (state, {payload}: PayloadAction<{product: Product; isFavourite: boolean}>) => {
      const others = state.ids.filter(id => id !== payload.product.id);
      state.ids = payload.isFavourite ? [payload.product.id, ...others] : others;
      keepCopies(state, [payload.product]);
    },
    favouriteIdsReceived: (state, {payload}: PayloadAction<string[]>) => {
      state.ids = payload;
      keepCopies(state, []);
    },
    favouritesSeen: (state, {payload}: PayloadAction<Product[]>) => keepCopies(state, payload),
  },
  selectors: {selectIsFavourite: (state, id: string) => state.ids.includes(id)},
});

export const {heartSet, favouriteIdsReceived, favouritesSeen} = favouritesSlice.actions;
export const {selectIsFavourite} = favouritesSlice.selectors;
