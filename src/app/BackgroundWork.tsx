import type {ReactNode} from 'react';
import {useCartSync} from '../features/cart/useCartSync';
import {useFavouritesSync} from '../features/favourites/useFavouritesSync';
import {useSessionUpkeep} from '../features/session/useSessionUpkeep';

/** A separate component, because it renders on every cart edit. */
const CartSync = (): null => {
  useCartSync();
  return null;
};

const AccountSync = (): null => {
  useSessionUpkeep();
  useFavouritesSync();
  return null;
};

/** Hooks that run on every screen. They draw nothing, so their updates render nothing else. */
export const BackgroundWork = (): ReactNode => (
  <>
    <AccountSync />
    <CartSync />
  </>
);
