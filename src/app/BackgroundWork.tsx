import {useCartSync} from '../features/cart/useCartSync';
import {useFavouritesSync} from '../features/favourites/useFavouritesSync';
import {useSessionUpkeep} from '../features/session/useSessionUpkeep';

/** What runs whichever screen is open. It draws nothing, so its updates render nothing else. */
export const BackgroundWork = (): null => {
  useSessionUpkeep();
  useCartSync();
  useFavouritesSync();
  return null;
};
