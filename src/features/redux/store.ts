import {combineSlices, configureStore, createAction, type UnknownAction} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {sessionSlice, signedOut} from '../session/sessionSlice';
import {cartSlice} from './cartSlice';
import {checkoutSlice} from './checkoutSlice';
import {destinationSlice} from './destinationSlice';
import {favouritesSlice} from './favouritesSlice';
import {preferencesSlice} from './preferencesSlice';
import {recentSearchesSlice} from './recentSearchesSlice';

const slices = combineSlices(
  sessionSlice,
  preferencesSlice,
  cartSlice,
  destinationSlice,
  favouritesSlice,
  checkoutSlice,
  recentSearchesSlice,
);

export type RootState = ReturnType<typeof slices>;

export const stateRestored = createAction<Partial<RootState>>('stateRestored');

const reducer = (state: RootState | undefined, action: UnknownAction): RootState => {
  if (stateRestored.match(action)) return slices(action.payload, action);
  // Everything but the phone's own preferences belongs to the account.
  if (signedOut.match(action)) return slices({preferences: state?.preferences}, action);
  return slices(state, action);
};

export const store = configureStore({reducer});

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
